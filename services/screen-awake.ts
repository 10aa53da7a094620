import { Mutex } from 'async-mutex';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type NativeEventSubscription } from 'react-native';

const TAG = 'forestry';
const mutex = new Mutex();
let holders = 0;
let returns: NativeEventSubscription | undefined;

/** Either call may be refused, as in the background or to save battery, and no work depends on it. */
function renewLock(): void {
  void mutex.runExclusive(async () => {
    await deactivateKeepAwake(TAG).catch(() => undefined);
    if (holders > 0) await activateKeepAwakeAsync(TAG).catch(() => undefined);
  });
}

/**
 * Keeps the screen on until every holder has let go. A hidden page and a re-created Android
 * activity both lose the lock, so it is taken anew whenever the app comes to the front.
 */
export function holdScreenAwake(): () => void {
  if (holders++ === 0) {
    returns = AppState.addEventListener('change', (state) => state === 'active' && renewLock());
    renewLock();
  }
  return () => {
    if (--holders > 0) return;
    returns?.remove();
    renewLock();
  };
}

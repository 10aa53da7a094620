import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const summaryOf = ({ type, isConnected, isInternetReachable }: NetworkState): string =>
  [type, isConnected, isInternetReachable].join();

/**
 * Calls back when the app comes to the front, and when the connection comes, goes or changes kind
 * while it is there. Android also reports each change of bandwidth, which must not cut a back-off.
 */
export function onWakeUp(listener: () => void): () => void {
  let known: string | undefined;
  void getNetworkStateAsync().then((state) => (known ??= summaryOf(state)));
  const subscriptions = [
    addNetworkStateListener((state) => {
      const hasChanged = summaryOf(state) !== known;
      known = summaryOf(state);
      if (hasChanged && isInFront()) listener();
    }),
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

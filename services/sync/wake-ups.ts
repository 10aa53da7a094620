import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the connection comes or goes, and when the app comes to the front. */
export function onWakeUp(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(listener),
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Reports what the operating system says, now and on every change. Nothing is pinged. */
export function watchConnection(listener: (connected: boolean) => void): void {
  const report = (state: { isConnected?: boolean }): void => listener(state.isConnected !== false);
  void getNetworkStateAsync().then(report);
  addNetworkStateListener(report);
}

import * as network from 'expo-network';
import { AppState } from 'react-native';

import { onWakeUp } from './wake-ups';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

it('wakes for a changed connection in front, not for bandwidth or in the background', async () => {
  const wake = jest.fn();
  network.getNetworkStateAsync.mockResolvedValue(CELLULAR);
  onWakeUp(wake);
  await Promise.resolve();
  const [report] = network.addNetworkStateListener.mock.lastCall;
  function countWakes(appState, states) {
    wake.mockClear();
    AppState.currentState = appState;
    states.forEach((state) => report({ ...state }));
    return wake.mock.calls.length;
  }

  expect(countWakes('active', [CELLULAR, CELLULAR, CELLULAR])).toBe(0);
  expect(countWakes('background', [NONE, CELLULAR, NONE])).toBe(0);
  expect(countWakes('active', [CELLULAR, CELLULAR])).toBe(1);
  expect(countWakes('active', [{ ...CELLULAR, type: 'WIFI' }])).toBe(1);
});

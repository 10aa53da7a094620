import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { useMapStore } from '@/store/MapStore';
import { openDemoPlan, press } from '@/testing/phone-app';

const mockLocks = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockLocks.add(tag),
  deactivateKeepAwake: async (tag) => void mockLocks.delete(tag),
}));

async function isAwakeAfter(step) {
  await act(async () => void step?.());
  await act(() => jest.advanceTimersByTimeAsync(0));
  return mockLocks.size > 0;
}

it('keeps the screen on while the planner draws, and while a map is arriving', async () => {
  await openDemoPlan();
  expect(await isAwakeAfter()).toBe(false);
  await press('Draw stand');
  expect(await isAwakeAfter()).toBe(true);

  // The system takes the lock from an app that leaves the front.
  mockLocks.clear();
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  expect(await isAwakeAfter(() => onAppState('active'))).toBe(true);
  expect(await isAwakeAfter(() => router.navigate('/settings'))).toBe(false);

  const county = (halt, problem) => () =>
    useMapStore.setState({ problem, stored: { county: { download: { halt } } } });
  expect(await isAwakeAfter(county(null, null))).toBe(true);
  expect(await isAwakeAfter(county(null, 'connection'))).toBe(false);
  expect(await isAwakeAfter(county('paused', null))).toBe(false);
});

import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LocationPrompt } from '@/components/Location/LocationPrompt';
import { freshFix } from '@/hooks/useLocation';
import { gps } from '@/testing/fake-location';

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.useFakeTimers();

const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(async () => {
  Object.assign(gps, {
    status: 'granted',
    isPrecise: true,
    canAskAgain: false,
    answer: {},
    requests: 0,
  });
  render(<LocationPrompt />);
  await wait(1);
});

it('asks again when a one-time permission has run out, but not over and over', async () => {
  const runOut = { status: Platform.OS === 'ios' ? 'undetermined' : 'denied', canAskAgain: true };
  Object.assign(gps, runOut, { answer: { status: 'granted' } });
  await wait(3);
  expect([gps.requests, gps.isWatched()]).toEqual([1, true]);

  Object.assign(gps, runOut, { answer: { status: 'denied' } });
  await wait(10);
  expect([gps.requests, gps.isWatched()]).toEqual([2, false]);
  expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
});

it('asks for precise location when it has only the approximate', async () => {
  Object.assign(gps, { isPrecise: false, canAskAgain: true });
  await wait(5);
  expect([gps.requests, gps.isWatched()]).toEqual([1, false]);
  expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  gps.isPrecise = true;
  await wait(1);
  expect(gps.isWatched()).toBe(true);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('gets fresh fixes on a device whose clock is a minute fast', async () => {
  for (const longitude of [15, 15.0001]) {
    await wait(1);
    act(() => gps.send([longitude, 60], { ageMs: 60_000 }));
  }
  expect(freshFix()?.position).toEqual([15.0001, 60]);
  await wait(11);
  expect(freshFix()).toBeNull();
});

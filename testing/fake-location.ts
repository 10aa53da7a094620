import { Platform } from 'react-native';

/** expo-location for `.spec.tsx` tests. They play the device through `gps`. */
const watchers = new Set<(location: object) => void>();

export const gps = {
  status: 'granted',
  isPrecise: true,
  canAskAgain: false,
  /** What the user's answer to the system's question changes. */
  answer: {},
  requests: 0,
  switchedOn: true,
  isWatched: () => watchers.size > 0,
  send([longitude, latitude], { accuracy = 5, ageMs = 0 } = {}) {
    const location = { coords: { longitude, latitude, accuracy }, timestamp: Date.now() - ageMs };
    watchers.forEach((watcher) => watcher(location));
  },
};

export const Accuracy = { Highest: 5 };

export const getForegroundPermissionsAsync = async () => ({
  status: gps.status,
  granted: gps.status === 'granted',
  canAskAgain: gps.canAskAgain,
  ...Platform.select({
    ios: { ios: { accuracy: gps.isPrecise ? 'full' : 'reduced' } },
    android: { android: { accuracy: gps.isPrecise ? 'fine' : 'coarse' } },
  }),
});
export function requestForegroundPermissionsAsync() {
  Object.assign(gps, gps.answer, { requests: gps.requests + 1 });
  return getForegroundPermissionsAsync();
}
export const hasServicesEnabledAsync = async () => gps.switchedOn;

export async function watchPositionAsync(_options, watcher) {
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
}

/** expo-location for `.spec.tsx` tests. They play the device through `gps`. */
const watchers = new Set<(location: object) => void>();

export const gps = {
  status: 'granted',
  switchedOn: true,
  isWatched: () => watchers.size > 0,
  send([longitude, latitude], { accuracy = 5, ageMs = 0 } = {}) {
    const location = { coords: { longitude, latitude, accuracy }, timestamp: Date.now() - ageMs };
    watchers.forEach((watcher) => watcher(location));
  },
};

export const Accuracy = { Highest: 5 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };

export const getForegroundPermissionsAsync = async () => ({
  status: gps.status,
  granted: gps.status === 'granted',
});
export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const hasServicesEnabledAsync = async () => gps.switchedOn;

export async function watchPositionAsync(_options, watcher) {
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
}

import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationOptions,
  type LocationSubscription,
} from 'expo-location';

import type { LocationSensor, ReportLocation } from '@/types/location.types';

const OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  // By time alone, so that a planner who stands still keeps getting fixes.
  timeInterval: 1000,
  distanceInterval: 0,
  // That dialog turns on Google's network location.
  mayShowUserSettingsDialog: false,
};

let asked = false;

async function isAllowed(): Promise<boolean> {
  let permission = await getForegroundPermissionsAsync();
  if (permission.status === PermissionStatus.UNDETERMINED && !asked) {
    asked = true;
    permission = await requestForegroundPermissionsAsync();
  }
  return permission.granted && hasServicesEnabledAsync();
}

export function createLocationSensor(report: ReportLocation): LocationSensor {
  let watch: LocationSubscription | undefined;

  function stop(): void {
    watch?.remove();
    watch = undefined;
  }

  return {
    stop,
    async refresh() {
      if (!(await isAllowed())) {
        stop();
        return report({ permission: 'denied', fix: null });
      }
      watch ??= await watchPositionAsync(OPTIONS, ({ coords, timestamp }) =>
        report({
          fix: {
            position: [coords.longitude, coords.latitude],
            accuracyM: coords.accuracy,
            takenAtMs: timestamp,
          },
        }),
      );
      report({ permission: 'granted' });
    },
  };
}

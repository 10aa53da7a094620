import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationOptions,
  type LocationPermissionResponse,
  type LocationSubscription,
} from 'expo-location';

import type { LocationSensor, ReportLocation } from '@/types/location.types';

import { createFixClock } from './fix-clock';

const OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  // By time alone, so that a planner who stands still keeps getting fixes.
  timeInterval: 1000,
  distanceInterval: 0,
  // That dialog turns on Google's network location.
  mayShowUserSettingsDialog: false,
};

const toDeviceTime = createFixClock();

/** A refusal is not asked about again until the next start; a permission that runs out is. */
let hasAsked = false;

const isApproximate = ({ granted, android, ios }: LocationPermissionResponse): boolean =>
  granted && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced');
const isPrecise = (permission: LocationPermissionResponse): boolean =>
  permission.granted && !isApproximate(permission);

/** On Android, "Only this time" runs out as a denial, and asking again also offers precision. */
async function obtainPermission(): Promise<LocationPermissionResponse> {
  const permission = await getForegroundPermissionsAsync();
  if (isPrecise(permission)) hasAsked = false;
  else if (permission.canAskAgain && !hasAsked) {
    hasAsked = true;
    return requestForegroundPermissionsAsync();
  }
  return permission;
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
      const permission = await obtainPermission();
      if (!isPrecise(permission) || !(await hasServicesEnabledAsync())) {
        stop();
        return report({
          permission: 'denied',
          isApproximate: isApproximate(permission),
          fix: null,
        });
      }
      watch ??= await watchPositionAsync(OPTIONS, ({ coords, timestamp }) =>
        report({
          fix: {
            position: [coords.longitude, coords.latitude],
            accuracyM: coords.accuracy,
            takenAtMs: toDeviceTime(timestamp, Date.now()),
          },
        }),
      );
      report({ permission: 'granted', isApproximate: false });
    },
  };
}

import type { LocationSensor, ReportLocation } from '@/types/location.types';

import { createFixClock } from './fix-clock';

// expo-location's web watcher drops errors and goes quiet while the device is at rest, so the
// browser is asked directly, each time for a position that is not from its cache.
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 10_000 };

/** A refusal is not asked about again; only a change in the browser's settings lifts it. */
let refused = false;
let lastTimestamp: number | undefined;
const toDeviceTime = createFixClock();

function readPosition(): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, OPTIONS),
  );
}

export function createLocationSensor(report: ReportLocation): LocationSensor {
  return {
    stop: () => undefined,
    async refresh() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      if (refused && state !== 'granted') return;

      const answer = await readPosition();
      refused = 'code' in answer && answer.code === answer.PERMISSION_DENIED;
      if (refused) return report({ permission: 'denied', fix: null });
      if ('code' in answer) return report({ permission: 'granted' });

      // A browser whose position has not changed confirms its last reading, time and all.
      const { coords, timestamp } = answer;
      const takenAtMs =
        timestamp === lastTimestamp ? Date.now() : toDeviceTime(timestamp, Date.now());
      lastTimestamp = timestamp;
      report({
        permission: 'granted',
        fix: {
          position: [coords.longitude, coords.latitude],
          accuracyM: coords.accuracy,
          takenAtMs,
        },
      });
    },
  };
}

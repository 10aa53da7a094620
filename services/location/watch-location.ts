import type { ReportLocation } from '@/types/location.types';

import { createLocationSensor } from './location-sensor';

const REFRESH_MS = 1000;

/**
 * Reports permission and fixes until it is stopped. It keeps looking, since a phone sends no
 * event when location is allowed or switched on in its settings.
 */
export function watchLocation(report: ReportLocation): () => void {
  const sensor = createLocationSensor(report);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function refresh(): Promise<void> {
    await sensor.refresh().catch(() => report({ permission: 'denied', fix: null }));
    if (stopped) sensor.stop();
    else timer = setTimeout(refresh, REFRESH_MS);
  }

  void refresh();
  return () => {
    stopped = true;
    clearTimeout(timer);
    sensor.stop();
  };
}

import throttle from 'lodash/throttle';

import type { MapPackage } from '@/domain/schema/map-package';
import { onWakeUp } from '@/services/sync/wake-ups';
import { MapDownloader } from '@/services/tiles/map-downloader';
import { tileStore } from '@/services/tiles/tile-store';

import { useMapStore } from './MapStore';
import { usePlanStore } from './PlanStore';
import { useSyncStore } from './SyncStore';
import { workspace } from './workspace';

/** A sync may have moved a plan's edge, but most do not, so the list is asked for this seldom. */
const REFRESH_AFTER_SYNC_MS = 60_000;

let downloader: MapDownloader;

function planIds(): string[] {
  const { plans } = usePlanStore.getState();
  return plans.flatMap(({ plan, wanted, cursor }) => (wanted || cursor ? [plan.id] : [])).sort();
}

/** Keeps the signed-in user's maps coming until the returned function is called. */
export function startMapDownloads(): () => void {
  const { db, userId, api } = workspace();
  const onStatus = useMapStore.setState;
  const own = new MapDownloader({ db, userId, api, tiles: tileStore, planIds, onStatus });
  downloader = own;
  useMapStore.setState({ userId });

  const refresh = (): void => void own.refresh();
  const refreshSoon = throttle(refresh, REFRESH_AFTER_SYNC_MS);
  let followed = planIds().join();
  const cleanUps = [
    onWakeUp(refresh),
    usePlanStore.subscribe(() => {
      if (followed === planIds().join()) return;
      followed = planIds().join();
      refresh();
    }),
    useSyncStore.subscribe((status, before) => {
      if (status.finishedAt !== before.finishedAt) refreshSoon();
    }),
    refreshSoon.cancel,
    () => own.stop(),
    () => useMapStore.setState(useMapStore.getInitialState()),
  ];
  refreshSoon();
  return () => cleanUps.forEach((cleanUp) => cleanUp());
}

export const refreshMaps = (): void => void downloader.refresh();
export const downloadMap = (listed: MapPackage): Promise<void> => downloader.start(listed);
export const pauseMap = (id: string): Promise<void> => downloader.pause(id);
export const deleteMap = (id: string): Promise<void> => downloader.remove(id);

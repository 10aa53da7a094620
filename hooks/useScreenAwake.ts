import { useEffect } from 'react';

import { stateOf } from '@/domain/tiles/stored-map';
import { holdScreenAwake } from '@/services/screen-awake';
import { useMapStore } from '@/store/MapStore';
import { useSyncStore } from '@/store/SyncStore';

/** Keeps the screen from locking while `isNeeded`. A locked phone stops downloads and the GPS. */
export function useScreenAwake(isNeeded: boolean): void {
  useEffect(() => (isNeeded ? holdScreenAwake() : undefined), [isNeeded]);
}

/** A download that waits for coverage may wait for days, so it lets the screen sleep. */
export function useAwakeWhileDownloading(): void {
  const isPlanComing = useSyncStore(({ download }) => download !== null);
  const isMapComing = useMapStore(
    ({ stored, problem }) => !problem && Object.values(stored).map(stateOf).includes('downloading'),
  );
  useScreenAwake(isPlanComing || isMapComing);
}

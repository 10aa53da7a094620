import { useShallow } from 'zustand/react/shallow';

import type { MapPackage, MapPackageState } from '@/domain/schema/map-package';
import { stateOf, type Download } from '@/domain/tiles/stored-map';
import { useMapStore } from '@/store/MapStore';
import { usePlanStore } from '@/store/PlanStore';

export interface MapProgress {
  readonly state: MapPackageState;
  readonly progressPct: number;
  readonly halt: Download['halt'];
  /** It goes on by itself when this is back. */
  readonly waitsFor: 'connection' | 'server' | null;
  /** The stored tiles still work, but the server has newer ones. */
  readonly outdated: boolean;
}

export function useMapProgress({ id, revision }: MapPackage): MapProgress {
  return useMapStore(
    useShallow(({ stored, arriving, problem }) => {
      const { complete, download } = stored[id] ?? {};
      const state = stateOf(stored[id]);
      const bytes = Math.max(download?.storedBytes ?? 0, arriving?.id === id ? arriving.bytes : 0);
      return {
        state,
        progressPct: download ? Math.floor((100 * bytes) / download.of.sizeBytes) : 0,
        halt: download?.halt ?? null,
        waitsFor: state === 'downloading' && problem !== 'storage' ? problem : null,
        outdated: state === 'ready' && complete?.revision !== revision,
      };
    }),
  );
}

/** The counties, and the packages of the plans on this device. */
export function useOfferedMaps(): MapPackage[] {
  return useMapStore(
    useShallow(({ listed, stored }) => listed.filter(({ id, planId }) => !planId || id in stored)),
  );
}

/**
 * Only the counties and the open plan's own package belong on the map. iOS fills a package's gaps
 * with its enlarged tiles, so a nearby plan's would cover this plan's sharp ones.
 */
export function useBelongsOnMap(): (mapPackage: MapPackage) => boolean {
  const openPlanId = usePlanStore((state) => state.view.planId);
  return ({ planId }) => !planId || planId === openPlanId;
}

/** The packages on the map, whose tiles are all on the device. */
export function useCompleteMaps(): MapPackage[] {
  const belongsOnMap = useBelongsOnMap();
  return useMapStore(
    useShallow(({ stored }) =>
      Object.values(stored)
        .flatMap(({ complete }) => complete ?? [])
        .filter(belongsOnMap),
    ),
  );
}

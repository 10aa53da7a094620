import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import { pathOf } from '@/domain/tiles/tile-grid';
import { folderOf } from '@/services/tiles/map-library';
import { tileStore } from '@/services/tiles/tile-store';
import { useMapStore } from '@/store/MapStore';
import type { ReadTile, TileLayer } from '@/types/map-scene.types';

import { useCompleteMaps } from './useOfflineMaps';

const readTile: ReadTile = (layerId, z, x, y) =>
  tileStore.read(layerId.split('#')[0], pathOf({ z, x, y }));

/** The stored tiles as layers, in drawing order: the deepest come last. */
export function useBaseMap(): { tileLayers: readonly TileLayer[]; readTile: ReadTile } {
  const userId = useMapStore((state) => state.userId);
  const packages = useCompleteMaps();
  return useMemo(() => {
    const layers = packages.flatMap((mapPackage) => {
      const folder = folderOf(userId, mapPackage);
      const directory = tileStore.directoryOf(folder);
      return mapPackage.layers.map((layer) => ({
        ...layer,
        id: `${folder}#${layer.maxZoom}`,
        directory,
      }));
    });
    return { tileLayers: sortBy(layers, ['maxZoom', 'id']), readTile };
  }, [packages, userId]);
}

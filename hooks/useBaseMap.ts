import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import { isChosen, layerNamesFor, layersToShow } from '@/domain/tiles/layer-choice';
import { pathOf } from '@/domain/tiles/tile-grid';
import { pathIn } from '@/domain/tiles/tile-tar';
import { folderOf } from '@/services/tiles/map-library';
import { tileStore } from '@/services/tiles/tile-store';
import { useMapStore } from '@/store/MapStore';
import { useSettingsStore } from '@/store/SettingsStore';
import type { ReadTile, TileLayer } from '@/types/map-scene.types';

import { useCompleteMaps } from './useOfflineMaps';

const readTile: ReadTile = (layerId, z, x, y) => {
  const [packageFolder, layerFolder] = layerId.split('#');
  return tileStore.read(packageFolder, pathIn(layerFolder, pathOf({ z, x, y })));
};

/** The layers to choose from. A plan that lacks the planner's last choice shows its first. */
export function useLayerChoice(): { names: readonly string[]; chosen: string | undefined } {
  const packages = useCompleteMaps();
  const wanted = useSettingsStore((settings) => settings.baseLayer);
  return useMemo(() => {
    const names = layerNamesFor(packages);
    return { names, chosen: names.find((name) => name === wanted) ?? names[0] };
  }, [packages, wanted]);
}

/** The stored tiles as layers, in drawing order: the chosen and the deepest come last. */
export function useBaseMap(): { tileLayers: readonly TileLayer[]; readTile: ReadTile } {
  const userId = useMapStore((state) => state.userId);
  const packages = useCompleteMaps();
  const { chosen } = useLayerChoice();
  return useMemo(() => {
    const layers = packages.flatMap((mapPackage) => {
      const folder = folderOf(userId, mapPackage);
      const directory = tileStore.directoryOf(folder);
      return layersToShow(mapPackage, chosen).map((layer) => ({
        ...layer,
        id: [folder, layer.folder, layer.maxZoom].join('#'),
        isOnTop: isChosen(layer, chosen),
        directory: directory && `${directory.replace(/\/$/, '')}/${layer.folder ?? ''}`,
      }));
    });
    return { tileLayers: sortBy(layers, ['isOnTop', 'maxZoom', 'id']), readTile };
  }, [packages, userId, chosen]);
}

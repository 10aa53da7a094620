import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';

import { levelOf } from '@/components/Map/scene/tile-layers';
import { MAX_ZOOM } from '@/components/Map/scene/viewport';
import { TILE_PIXELS } from '@/domain/tiles/tile-grid';
import type { TileLayer } from '@/types/map-scene.types';

/** The library enlarges by cutting out whole pixels, and has none left after eight halvings. */
const MAX_ENLARGEMENT = Math.log2(TILE_PIXELS);

/** Only `UrlTile` enlarges stored tiles. It demands an address, which offline mode never fetches. */
const OFFLINE = {
  urlTemplate: 'file:///{z}/{x}/{y}',
  offlineMode: true,
  tileSize: TILE_PIXELS,
  // At zero, iOS rewrites each file's date whenever it reads it.
  tileCacheMaxAge: 1,
} as const;

const pathOf = (directory: string): string =>
  decodeURIComponent(directory.replace(/^file:\/\//, '')).replace(/\/$/, '');

/** iOS stacks layers in the order they were mounted, and Android by `zIndex`. */
export function NativeTiles({ layers }: { readonly layers: readonly TileLayer[] }): ReactElement {
  return (
    <>
      {/* iOS has no map type "none": an empty layer takes the place of Apple's map. */}
      <UrlTile
        {...OFFLINE}
        shouldReplaceMapContent
        maximumNativeZ={MAX_ZOOM}
        zIndex={-layers.length - 1}
      />
      {sortBy(layers, levelOf).map(
        ({ id, directory, minZoom, maxZoom }, index) =>
          directory && (
            <UrlTile
              {...OFFLINE}
              key={id}
              tileCachePath={pathOf(directory)}
              minimumZ={minZoom}
              maximumNativeZ={maxZoom}
              maximumZ={maxZoom + MAX_ENLARGEMENT}
              zIndex={index - layers.length}
            />
          ),
      )}
    </>
  );
}

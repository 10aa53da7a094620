import { ImageData } from '@napi-rs/canvas';
import chunk from 'lodash/chunk';
import range from 'lodash/range';

import type { Box } from '@/domain/geometry/box';
import { EQUATOR_M, TILE_PIXELS, type Tile } from '@/domain/tiles/tile-grid';
import { gdalwarp, type Input } from '@/server/gdal/programs';
import type { LayerDraft } from '@/server/maps/layer-draft';
import { blankTile, paintTile, TILES_AT_ONCE } from '@/server/maps/tile-painting';

import { colourViewOf } from './colour-view';
import { unpackSheet } from './packed-sheet';
import { readPixels, type Workshop } from './raster-info';
import type { Sheet } from './sheets';

const TILE_ROW_BYTES = 4 * TILE_PIXELS;

export const tileCountOf = ([left, top, right, bottom]: Box): number =>
  (right + 1 - left) * (bottom + 1 - top);

function warpBlock(workshop: Workshop, view: Input, z: number, block: Box): Buffer {
  const [left, top, right, bottom] = block;
  const east = (column: number): number => (column / 2 ** z - 0.5) * EQUATOR_M;
  const options = [
    ...['-overwrite', '-t_srs', 'EPSG:3857', '-dstalpha', '-r', 'bilinear'],
    ...['-te', east(left), -east(bottom + 1), east(right + 1), -east(top)],
    ...['-ts', (right + 1 - left) * TILE_PIXELS, (bottom + 1 - top) * TILE_PIXELS],
    // The two grids are near in scale, where four neighbours suffice and take half the time.
    ...['-wo', 'XSCALE=1', '-wo', 'YSCALE=1'],
    // A pixel lacks data only if all its bands do: a deep shadow may have no red.
    ...['-wo', 'UNIFIED_SRC_NODATA=YES'],
  ].map(String);
  return readPixels(workshop, (target, format) =>
    gdalwarp(workshop.gdal, view, target, [...format, ...options]),
  );
}

/** Has GDAL move a sheet to the map's grid, a block at a time, and cuts that into tiles. */
export async function paintSheet(
  workshop: Workshop,
  draft: LayerDraft,
  { path, input, isPacked, zoom: z, blocks }: Sheet,
  onTiles: (count: number) => void,
): Promise<void> {
  const view = colourViewOf(workshop, isPacked ? await unpackSheet(workshop, path) : input);
  for (const block of blocks) {
    const [left, top, right, bottom] = block;
    const pixels = warpBlock(workshop, view, z, block);
    const columns = right + 1 - left;

    function paint(tile: Tile): Promise<void> {
      const cut = new Uint8ClampedArray(TILE_ROW_BYTES * TILE_PIXELS);
      for (let row = 0; row < TILE_PIXELS; row++) {
        const start =
          (((tile.y - top) * TILE_PIXELS + row) * columns + tile.x - left) * TILE_ROW_BYTES;
        cut.set(pixels.subarray(start, start + TILE_ROW_BYTES), row * TILE_ROW_BYTES);
      }
      const picture = blankTile();
      picture.getContext('2d').putImageData(new ImageData(cut, TILE_PIXELS), 0, 0);
      return paintTile(draft, tile, picture);
    }

    const tiles = range(top, bottom + 1).flatMap((y) =>
      range(left, right + 1).map((x) => ({ z, x, y })),
    );
    for (const some of chunk(tiles, TILES_AT_ONCE)) await Promise.all(some.map(paint));
    onTiles(tiles.length);
  }
}

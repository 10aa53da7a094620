import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadImage } from '@napi-rs/canvas';

import { TILE_PIXELS, toGrid } from '@/domain/tiles/tile-grid';
import { gdalTranslate } from '@/server/gdal/programs';
import { startGdal } from '@/server/gdal/start-gdal';
import { blankTile } from '@/server/maps/tile-painting';

export const FOREST = [40, 70, 45];
/** The fixtures' origin, 15° E 60° N, in SWEREF 99 TM. */
export const ORIGIN = [500_000, 6_651_411.19];

/**
 * A square GeoTIFF in SWEREF 99 TM, whose north-west corner lies `east` and `north` of `origin`.
 * `paint` gives the bands of the pixel so many metres east and north of it.
 */
export async function writeSheet(folder, sheet = {}) {
  const { origin = ORIGIN, east = -100, north = 100, sizeM = 200, pixelM = 0.5 } = sheet;
  const { paint = () => FOREST, options = [], ending = 'tif', isPlaced = true } = sheet;
  const [side, bands] = [sizeM / pixelM, paint(0, 0).length];
  const pixels = Buffer.alloc(side * side * bands);
  for (let y = 0; y < side; y++)
    for (let x = 0; x < side; x++) {
      const colour = paint(east + (x + 0.5) * pixelM, north - (y + 0.5) * pixelM);
      pixels.set(colour, (y * side + x) * bands);
    }
  const name = join(folder, randomUUID());
  writeFileSync(`${name}.raw`, pixels);
  const header = `samples = ${side}\nlines = ${side}\nbands = ${bands}\ndata type = 1\ninterleave = bip`;
  writeFileSync(`${name}.hdr`, `ENVI\n${header}\n${sheet.header ?? ''}`);

  const gdal = await startGdal();
  const [left, top] = [origin[0] + east, origin[1] + north];
  const place = ['-a_srs', 'EPSG:3006', '-a_ullr', left, top, left + sizeM, top - sizeM];
  gdalTranslate(
    gdal,
    { path: gdal.pathOf(`${name}.raw`), drivers: ['ENVI'] },
    gdal.pathOf(`${name}.${ending}`),
    [...(isPlaced ? place : []), ...options].map(String),
  );
  for (const part of ['raw', 'hdr']) rmSync(`${name}.${part}`);
  return `${name}.${ending}`;
}

/** Red, green, blue and alpha of each pixel of a tile. One that is missing is clear. */
export async function pixelsOfTile(bytes) {
  const context = blankTile().getContext('2d');
  if (bytes) context.drawImage(await loadImage(bytes), 0, 0);
  return context.getImageData(0, 0, TILE_PIXELS, TILE_PIXELS).data;
}

export async function colourAt(source, position, z) {
  const [east, south] = toGrid(position, z);
  const pixels = await pixelsOfTile(
    await source.read({ z, x: Math.floor(east), y: Math.floor(south) }),
  );
  const [x, y] = [east, south].map((tiles) => Math.floor((tiles % 1) * TILE_PIXELS));
  const start = 4 * (y * TILE_PIXELS + x);
  return [...pixels.subarray(start, start + 4)];
}

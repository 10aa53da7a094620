import range from 'lodash/range';

import type { Box } from '@/domain/geometry/box';
import type { Position } from '@/domain/schema/polygon';

export const TILE_PIXELS = 256;
/** The grid's width and height in its own metres. */
export const EQUATOR_M = 2 * Math.PI * 6_378_137;

/** A Web Mercator tile, with rows counted from the north. */
export interface Tile {
  readonly z: number;
  readonly x: number;
  readonly y: number;
}

export const pathOf = ({ z, x, y }: Tile): string => `${z}/${x}/${y}`;

/** East and south of the world's north-west corner, in tiles. */
export function toGrid([lon, lat]: Position, z: number): Position {
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return [((lon + 180) / 360) * 2 ** z, ((1 - northing) / 2) * 2 ** z];
}

export function fromGrid([x, y]: readonly [number, number], z: number): Position {
  const radians = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z)));
  return [(x / 2 ** z) * 360 - 180, (radians * 180) / Math.PI];
}

export function boxOfTile({ z, x, y }: Tile): Box {
  return [...fromGrid([x, y + 1], z), ...fromGrid([x + 1, y], z)];
}

/** The first and last column and row of the tiles that a box reaches. */
export function gridRangeOf(
  [west, south, east, north]: Box,
  z: number,
): Record<'left' | 'top' | 'right' | 'bottom', number> {
  const [left, top] = toGrid([west, north], z).map(Math.floor);
  const [right, bottom] = toGrid([east, south], z).map(Math.floor);
  return { left, top, right, bottom };
}

export function tilesIn(box: Box, z: number): Tile[] {
  const { left, top, right, bottom } = gridRangeOf(box, z);
  return range(left, right + 1).flatMap((x) => range(top, bottom + 1).map((y) => ({ z, x, y })));
}

/** The tile that holds this one at a shallower zoom. */
export function ancestorOf({ z, x, y }: Tile, zoom: number): Tile {
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

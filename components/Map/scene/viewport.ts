import clamp from 'lodash/clamp';

import type { Box } from '@/domain/geometry/box';
import type { Position } from '@/domain/schema/polygon';
import { EQUATOR_M, fromGrid, TILE_PIXELS, toGrid } from '@/domain/tiles/tile-grid';
import type { Camera, CameraTarget } from '@/types/map-scene.types';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 21;
/** A box around one point or a tiny stand still shows its surroundings. */
const MAX_FIT_ZOOM = 18;
const DEFAULT_ZOOM = 16;
const RADIANS = Math.PI / 180;

export type Pixel = readonly [x: number, y: number];

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** What a north-up Web Mercator map shows. */
export interface Viewport extends Size {
  readonly box: Box;
}

/** The world as a unit square, from its north-west corner. */
const toWorld = (position: Position): Pixel => toGrid(position, 0);
const fromWorld = (place: Pixel): Position => fromGrid(place, 0);

const worldWidthOf = ({ box, width }: Viewport): number => (width * 360) / (box[2] - box[0]);

export const zoomOf = (viewport: Viewport): number =>
  Math.log2(worldWidthOf(viewport) / TILE_PIXELS);

export interface Projection {
  toPixel(position: Position): Pixel;
  toPosition(pixel: Pixel): Position;
}

export function projectionOf(viewport: Viewport): Projection {
  const [left, top] = toWorld([viewport.box[0], viewport.box[3]]);
  const scale = worldWidthOf(viewport);
  return {
    toPixel(position) {
      const [x, y] = toWorld(position);
      return [(x - left) * scale, (y - top) * scale];
    },
    toPosition: ([x, y]) => fromWorld([left + x / scale, top + y / scale]),
  };
}

export function cameraOf(viewport: Viewport): Camera {
  const centre = projectionOf(viewport).toPosition([viewport.width / 2, viewport.height / 2]);
  const metresPerPixel = (EQUATOR_M * Math.cos(centre[1] * RADIANS)) / worldWidthOf(viewport);
  return { centre, box: viewport.box, metresPerPixel };
}

/** Padding that would leave less than a tenth of the map is shrunk. */
function freeSpan(length: number, before = 0, after = 0): { length: number; middle: number } {
  const share = Math.min(1, (length * 0.9) / (before + after));
  const free = length - (before + after) * share;
  return { length: free, middle: before * share + free / 2 };
}

function aimAt(target: CameraTarget, free: Size, zoom: number): { middle: Pixel; zoom: number } {
  if ('centre' in target) {
    const { centre, metresPerPixel } = target;
    const worldM = EQUATOR_M * Math.cos(centre[1] * RADIANS);
    return {
      middle: toWorld(centre),
      zoom: metresPerPixel ? Math.log2(worldM / metresPerPixel / TILE_PIXELS) : zoom,
    };
  }
  const [left, top] = toWorld([target.box[0], target.box[3]]);
  const [right, bottom] = toWorld([target.box[2], target.box[1]]);
  const scale = Math.min(free.width / (right - left), free.height / (bottom - top));
  return {
    middle: [(left + right) / 2, (top + bottom) / 2],
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(scale / TILE_PIXELS)),
  };
}

/** The view that puts a target in the middle of the part of the map that is not covered. */
export function viewportFor(target: CameraTarget, size: Size, present?: Viewport): Viewport {
  const { width, height } = size;
  const across = freeSpan(width, target.padding?.left, target.padding?.right);
  const down = freeSpan(height, target.padding?.top, target.padding?.bottom);
  const { middle, zoom } = aimAt(
    target,
    { width: across.length, height: down.length },
    present ? zoomOf(present) : DEFAULT_ZOOM,
  );
  const scale = TILE_PIXELS * 2 ** clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const [left, top] = [middle[0] - across.middle / scale, middle[1] - down.middle / scale];
  const [west, north] = fromWorld([left, top]);
  const [east, south] = fromWorld([left + width / scale, top + height / scale]);
  return { width, height, box: [west, south, east, north] };
}

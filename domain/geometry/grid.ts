import type { Path64, Point64 } from 'clipper2-ts';

import type { Position, Ring } from '@/domain/schema/polygon';
import { localPlaneAt } from './local-plane';

const UNITS_PER_METRE = 10_000;

/** Clipper works in whole numbers: here tenths of a millimetre from an origin. */
export interface Grid {
  toPoint(position: Position): Point64;
  toPath(ring: Ring): Path64;
  toPosition(point: Point64): Position;
}

export function gridAt(origin: Position): Grid {
  const plane = localPlaneAt(origin);
  const toPoint = (position: Position): Point64 => ({
    x: Math.round((position[0] - origin[0]) * plane.metresPerLon * UNITS_PER_METRE),
    y: Math.round((position[1] - origin[1]) * plane.metresPerLat * UNITS_PER_METRE),
  });
  return {
    toPoint,
    toPath: (ring) => ring.map(toPoint),
    toPosition: ({ x, y }) => plane.toDegrees([x / UNITS_PER_METRE, y / UNITS_PER_METRE]),
  };
}

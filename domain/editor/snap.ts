import type { Polygon, Position } from '@/domain/schema/polygon';

import { nearestCorner, nearestOnEdge, pathsOfPolygon } from './paths';

const REACH_PX = 16;
/** Zoomed far out, a fingertip covers whole stands. */
const LONGEST_REACH_M = 25;
/** A GPS position only snaps to what it cannot be told apart from. */
export const GPS_REACH_M = 3;

/** A position, and how far from it something still counts as meant. */
export interface Aim {
  readonly position: Position;
  readonly reachM: number;
}

export function aimByEye(position: Position, metresPerPixel: number): Aim {
  return { position, reachM: Math.min(REACH_PX * metresPerPixel, LONGEST_REACH_M) };
}

/** The nearest corner within reach, else the nearest place on an edge, else the position itself. */
export function snap({ position, reachM }: Aim, outlines: readonly Polygon[]): Position {
  const paths = outlines.flatMap(pathsOfPolygon);
  for (const find of [nearestCorner, nearestOnEdge]) {
    const found = find(paths, position);
    if (found && found.distanceM <= reachM) return found.position;
  }
  return position;
}

import sortBy from 'lodash/sortBy';

import { rulerAt } from '@/domain/geometry/ruler';
import type { Position } from '@/domain/schema/polygon';

/** A held marker that is dropped nearer than this has only slipped under a glove. */
const LEAST_MOVE_PX = 14;
/** Signs nearer than this hide each other, and a finger cannot tell them apart. */
const STACKED_PX = 24;
const MOST_OFFERED = 12;

export function isSlip(from: Position, to: Position, metresPerPixel: number): boolean {
  return rulerAt(from).distanceM(from, to) < LEAST_MOVE_PX * metresPerPixel;
}

/** The points that a tap at `position` may mean, the nearest first. */
export function stackedAt<Point extends { readonly position: Position }>(
  points: readonly Point[],
  position: Position,
  metresPerPixel: number,
): Point[] {
  const { distanceM } = rulerAt(position);
  const awayM = (point: Point): number => distanceM(position, point.position);
  const near = points.filter((point) => awayM(point) <= STACKED_PX * metresPerPixel);
  return sortBy(near, awayM).slice(0, MOST_OFFERED);
}

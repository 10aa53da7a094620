import meanBy from 'lodash/meanBy';

import type { Polygon } from '@/domain/schema/polygon';

import { innerPoint } from './inner-point';
import { localPlaneAt } from './local-plane';

// prettier-ignore
const DIRECTIONS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** Where each part lies among the others. */
export function listDirections(parts: readonly Polygon[]): Direction[] {
  const plane = localPlaneAt(parts[0].coordinates[0][0]);
  const points = parts.map((part) => plane.toMetres(innerPoint(part)));
  const [middleX, middleY] = [meanBy(points, ([x]) => x), meanBy(points, ([, y]) => y)];
  return points.map(([x, y]) => {
    const turns = Math.atan2(x - middleX, y - middleY) / (2 * Math.PI);
    return DIRECTIONS[Math.round((turns + 1) * DIRECTIONS.length) % DIRECTIONS.length];
  });
}

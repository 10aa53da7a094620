import type { BBox } from 'rbush';

import { LIMITS } from '@/domain/schema/limits';
import type { LineString } from '@/domain/schema/plan-line';
import type { Polygon, Position } from '@/domain/schema/polygon';
import { localPlaneAt } from './local-plane';

/** West, south, east, north. */
export type Box = [number, number, number, number];

export function boxAround(positions: readonly Position[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    if (position[0] < box[0]) box[0] = position[0];
    if (position[1] < box[1]) box[1] = position[1];
    if (position[0] > box[2]) box[2] = position[0];
    if (position[1] > box[3]) box[3] = position[1];
  }
  return box;
}

const boxes = new WeakMap<Polygon | LineString, Box>();

export function boxOf(geometry: Polygon | LineString): Box {
  let box = boxes.get(geometry);
  if (!box) {
    const { type, coordinates } = geometry;
    box = boxAround(type === 'LineString' ? coordinates : (coordinates[0] ?? []));
    boxes.set(geometry, box);
  }
  return box;
}

export function boxAroundBoxes(all: readonly Box[]): Box {
  return boxAround(
    all.flatMap((box): Position[] => [
      [box[0], box[1]],
      [box[2], box[3]],
    ]),
  );
}

/** As RBush takes a box. */
export function boundsOf([minX, minY, maxX, maxY]: Box): BBox {
  return { minX, minY, maxX, maxY };
}

export function boxesMeet(a: Box, b: Box): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function boxHolds(box: Box, position: Position): boolean {
  return (
    box[0] <= position[0] && position[0] <= box[2] && box[1] <= position[1] && position[1] <= box[3]
  );
}

/** What two boxes that meet have in common. */
export function commonBox(a: Box, b: Box): Box {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

/** For one stand or line, which the plan's map is to cover. */
export function isTooWide([west, south, east, north]: Box): boolean {
  const sides = localPlaneAt([west, south]).toMetres([east, north]);
  return Math.max(...sides) > LIMITS.standWidthKm * 1000;
}

export function centreOf(box: Box): Position {
  return [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];
}

import { FillRule, intersect, type Paths64 } from 'clipper2-ts';

import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { assemblePolygons } from './assemble';
import { boxesMeet, boxOf, centreOf, commonBox, type Box } from './box';
import { gridAreaM2, gridAt, type Grid } from './grid';
import { innerPoint } from './inner-point';

/** One bit for each side of the box that the position lies beyond. */
function sidesBeyond(box: Box, position: Position): number {
  return (
    (position[0] < box[0] ? 1 : position[0] > box[2] ? 2 : 0) |
    (position[1] < box[1] ? 4 : position[1] > box[3] ? 8 : 0)
  );
}

/** The same ring as seen inside the box, with short cuts where it stays beyond one side. */
function shortenedOutside(box: Box, ring: Ring): Ring {
  const sides = ring.map((position) => sidesBeyond(box, position));
  let lastKept = 0;
  return ring.filter((_, index) => {
    if (lastKept & sides[index] & (sides[index + 1] ?? 0)) return false;
    lastKept = sides[index];
    return true;
  });
}

function sharedPaths(a: Polygon, b: Polygon, grid: Grid): Paths64 {
  if (!boxesMeet(boxOf(a), boxOf(b))) return [];
  const box = commonBox(boxOf(a), boxOf(b));
  const pathsOf = ({ coordinates }: Polygon): Paths64 =>
    coordinates.map((ring) => grid.toPath(shortenedOutside(box, ring)));
  return intersect(pathsOf(a), pathsOf(b), FillRule.EvenOdd);
}

function gridBetween(a: Polygon, b: Polygon): Grid {
  return gridAt(centreOf(commonBox(boxOf(a), boxOf(b))));
}

export function overlapM2(a: Polygon, b: Polygon): number {
  return gridAreaM2(sharedPaths(a, b, gridBetween(a, b)));
}

/** A point inside the largest piece that two overlapping outlines share. */
export function placeOfOverlap(a: Polygon, b: Polygon): Position {
  const grid = gridBetween(a, b);
  const walks = sharedPaths(a, b, grid).map((path) => path.map(grid.toPosition));
  return innerPoint(assemblePolygons(walks)[0]);
}

/** How much of the overlap of `a` and `b` lies where one of the other `pairs` overlaps too. */
export function overlapWithinM2(
  a: Polygon,
  b: Polygon,
  pairs: readonly (readonly [Polygon, Polygon])[],
): number {
  const grid = gridBetween(a, b);
  const others = pairs.flatMap((pair) => sharedPaths(...pair, grid));
  return gridAreaM2(intersect(sharedPaths(a, b, grid), others, FillRule.NonZero));
}

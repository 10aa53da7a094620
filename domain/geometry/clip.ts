import { booleanOp, FillRule, type ClipType, type Point64 } from 'clipper2-ts';

import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { flatAreaM2, flatRingAreaM2, MIN_AREA_M2 } from './area';
import { assemblePolygons } from './assemble';
import { gridAt } from './grid';
import { dissolve } from './pieces';
import { polygonOf, ringThrough } from './ring';

const pointKey = ({ x, y }: Point64): string => `${x},${y}`;

/**
 * The pieces, largest first, of a union or difference of rings that have their inside on the
 * left. Corners that remain get their exact coordinates back.
 */
export function overlay(
  operation: ClipType,
  subject: readonly Ring[],
  other: readonly Ring[] = [],
): Polygon[] {
  if (subject.length === 0) return [];
  const grid = gridAt(subject[0][0]);
  const corners = new Map<string, Position>(
    [...other, ...subject].flat().map((corner) => [pointKey(grid.toPoint(corner)), corner]),
  );
  const cornerAt = (point: Point64): Position => {
    const corner = corners.get(pointKey(point));
    if (corner) return corner;
    const made = grid.toPosition(point);
    corners.set(pointKey(point), made);
    return made;
  };
  const walks = booleanOp(
    operation,
    subject.map(grid.toPath),
    other.map(grid.toPath),
    FillRule.Positive,
  ).map((path) => path.map(cornerAt));
  // Where paths touch, Clipper may leave one piece as two, or two as one.
  const passed = walks.flat();
  const hasTouch = new Set(passed).size < passed.length;
  return hasTouch ? dissolve(walks.map(ringThrough)) : assemblePolygons(walks);
}

/** Without pieces and holes of less than a square metre. */
export function withoutSpecks(pieces: readonly Polygon[]): Polygon[] {
  return pieces
    .map(({ coordinates: [shell, ...holes] }) =>
      polygonOf([shell, ...holes.filter((hole) => flatRingAreaM2(hole) >= MIN_AREA_M2)]),
    )
    .filter((piece) => flatAreaM2(piece) >= MIN_AREA_M2);
}

export function clip(
  operation: ClipType,
  subject: readonly Ring[],
  other: readonly Ring[],
): Polygon[] {
  return withoutSpecks(overlay(operation, subject, other));
}

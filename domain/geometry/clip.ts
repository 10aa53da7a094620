import { booleanOp, FillRule, type ClipType, type Point64 } from 'clipper2-ts';

import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { flatAreaM2, flatRingAreaM2, MIN_AREA_M2 } from './area';
import { assemblePolygons } from './assemble';
import { gridAt } from './grid';
import { polygonOf } from './ring';

const pointKey = ({ x, y }: Point64): string => `${x},${y}`;

function withoutSpecks({ coordinates: [shell, ...holes] }: Polygon): Polygon {
  return polygonOf([shell, ...holes.filter((hole) => flatRingAreaM2(hole) >= MIN_AREA_M2)]);
}

/**
 * The pieces, largest first, of a union or difference of rings that have their inside on the
 * left. Corners that remain get their exact coordinates back; specks and pinholes are dropped.
 */
export function clip(
  operation: ClipType,
  subject: readonly Ring[],
  other: readonly Ring[],
): Polygon[] {
  const grid = gridAt(subject[0][0]);
  const originals = new Map<string, Position>(
    [...other, ...subject].flat().map((corner) => [pointKey(grid.toPoint(corner)), corner]),
  );
  const walks = booleanOp(
    operation,
    subject.map(grid.toPath),
    other.map(grid.toPath),
    FillRule.Positive,
  ).map((path) => path.map((point) => originals.get(pointKey(point)) ?? grid.toPosition(point)));
  return assemblePolygons(walks)
    .map(withoutSpecks)
    .filter((piece) => flatAreaM2(piece) >= MIN_AREA_M2);
}

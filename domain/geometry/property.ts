import { ClipType } from 'clipper2-ts';

import type { PlanLine } from '@/domain/schema/plan-line';
import type { Polygon } from '@/domain/schema/polygon';
import { flatAreaM2 } from './area';
import { boxesMeet, boxOf } from './box';
import { clip } from './clip';
import { isClosed } from './line';
import { overlapM2 } from './overlap';
import { polygonOf } from './ring';
import { weld } from './weld';

/** Two boundaries that have this much of their ground in common are the same. */
const SAME_SHARE = 0.98;

/** The ground inside a closed property boundary. */
export function findEnclosed({ kind, geometry }: PlanLine): Polygon | undefined {
  const isBoundary = kind === 'propertyBoundary' && isClosed(geometry.coordinates);
  return isBoundary ? polygonOf([geometry.coordinates]) : undefined;
}

function liesWithin(inner: Polygon, outer: Polygon): boolean {
  const innerM2 = flatAreaM2(inner);
  return innerM2 < SAME_SHARE * flatAreaM2(outer) && overlapM2(inner, outer) > SAME_SHARE * innerM2;
}

/**
 * The pieces of an outline that lie within the closed property boundaries, the largest first.
 * A boundary inside another goes round somebody else's ground.
 */
export function clipToProperty(outline: Polygon, lines: readonly PlanLine[]): Polygon[] {
  const near = lines
    .flatMap((line) => findEnclosed(line) ?? [])
    .filter((enclosed) => boxesMeet(boxOf(outline), boxOf(enclosed)));
  if (near.length === 0) return [];
  // Last, so that it is the outline that gives way.
  const welded = weld([...near, outline]);
  const rings = near.map((enclosed, index) => {
    const [ring] = welded[index];
    const depth = near.filter((other) => liesWithin(enclosed, other)).length;
    return depth % 2 === 0 ? ring : [...ring].reverse();
  });
  return clip(ClipType.Intersection, welded[near.length], rings);
}

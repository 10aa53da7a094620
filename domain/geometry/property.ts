import { ClipType } from 'clipper2-ts';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';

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

const isMostlyIn = (inner: Polygon, outer: Polygon): boolean =>
  overlapM2(inner, outer) > SAME_SHARE * flatAreaM2(inner);

const liesWithin = (inner: Polygon, outer: Polygon): boolean =>
  inner !== outer &&
  boxesMeet(boxOf(inner), boxOf(outer)) &&
  flatAreaM2(inner) < SAME_SHARE * flatAreaM2(outer) &&
  isMostlyIn(inner, outer);

/** The ground that the areas inside `outer` cover without reaching its edge. */
function findEnclaves(outer: Polygon, all: readonly Polygon[]): Polygon[] {
  const [own, ...inner] = weld([outer, ...all.filter((other) => liesWithin(other, outer))]);
  return clip(ClipType.Difference, own, inner.flat())
    .flatMap(({ coordinates }) => coordinates.slice(1).map((hole) => polygonOf([hole])))
    .filter((enclave) => liesWithin(enclave, outer));
}

/** Which side of a closed boundary the property lies on. A subdivision has it on both. */
export type BoundaryRole = 'outer' | 'enclave' | 'subdivision';

/**
 * The roles of the `asked` among all enclosed areas. One inside another goes round somebody else's
 * ground, unless it reaches the other's edge, alone or through its neighbours.
 */
export function judgeBoundaries(
  asked: readonly Polygon[],
  all: readonly Polygon[],
): BoundaryRole[] {
  const enclavesOf = memoize((outer: Polygon) => findEnclaves(outer, all));
  const roleOf: (area: Polygon) => BoundaryRole = memoize((area) => {
    const around = all.filter((other) => liesWithin(area, other));
    const outer = minBy(around, flatAreaM2);
    if (!outer) return 'outer';
    if (!enclavesOf(outer).some((enclave) => isMostlyIn(area, enclave))) return 'subdivision';
    const borders = around.filter((other) => roleOf(other) !== 'subdivision');
    return roleOf(minBy(borders, flatAreaM2)!) === 'outer' ? 'enclave' : 'outer';
  });
  return asked.map(roleOf);
}

/** The pieces of an outline that lie within the closed property boundaries, the largest first. */
export function clipToProperty(outline: Polygon, lines: readonly PlanLine[]): Polygon[] {
  const all = lines.flatMap((line) => findEnclosed(line) ?? []);
  const near = all.filter((enclosed) => boxesMeet(boxOf(outline), boxOf(enclosed)));
  if (near.length === 0) return [];
  // Last, so that it is the outline that gives way.
  const welded = weld([...near, outline]);
  const rings = judgeBoundaries(near, all).flatMap((role, index) => {
    const [ring] = welded[index];
    return role === 'subdivision' ? [] : [role === 'outer' ? ring : [...ring].reverse()];
  });
  return clip(ClipType.Intersection, welded[near.length], rings);
}

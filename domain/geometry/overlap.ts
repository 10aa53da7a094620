import { FillRule, intersect, type Paths64 } from 'clipper2-ts';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { boxesMeet, boxOf, centreOf, commonBox } from './box';
import { commonArea, commonPoint, slopesBetween } from './common-ground';
import { gridAreaM2, gridAt } from './grid';
import { localPlaneAt } from './local-plane';

/** Less than this is rounding along a shared border. */
const NOISE_M2 = 1e-4;

export function overlapM2(a: Polygon, b: Polygon): number {
  if (!boxesMeet(boxOf(a), boxOf(b))) return 0;
  const box = commonBox(boxOf(a), boxOf(b));
  const [west, , east] = box;
  const { metresPerLon, metresPerLat } = localPlaneAt(centreOf(box));
  const area = commonArea(slopesBetween([a, b], west, east), west, east);
  const areaM2 = area * metresPerLon * metresPerLat;
  return areaM2 < NOISE_M2 ? 0 : areaM2;
}

/** A point inside what two overlapping outlines share. */
export function placeOfOverlap(a: Polygon, b: Polygon): Position {
  const [west, , east] = commonBox(boxOf(a), boxOf(b));
  return commonPoint(slopesBetween([a, b], west, east), west, east);
}

/** How much of the overlap of `a` and `b` lies where one of the other `pairs` overlaps too. */
export function overlapWithinM2(
  a: Polygon,
  b: Polygon,
  pairs: readonly (readonly [Polygon, Polygon])[],
): number {
  const overlapping = pairs.filter((pair) => overlapM2(...pair) > 0);
  if (overlapping.length === 0) return 0;
  const { toPath } = gridAt(centreOf(commonBox(boxOf(a), boxOf(b))));
  const shared = (first: Polygon, second: Polygon): Paths64 =>
    intersect(first.coordinates.map(toPath), second.coordinates.map(toPath), FillRule.EvenOdd);
  const others = overlapping.flatMap((pair) => shared(...pair));
  return gridAreaM2(intersect(shared(a, b), others, FillRule.NonZero));
}

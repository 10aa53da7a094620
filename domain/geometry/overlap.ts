import noop from 'lodash/noop';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { boxesMeet, boxOf, centreOf, commonBox } from './box';
import { commonArea, commonPoint, runsBetween, type Spend } from './common-ground';
import { localPlaneAt } from './local-plane';

/** Less than this is rounding along a shared border. */
const NOISE_M2 = 1e-4;

export function overlapM2(a: Polygon, b: Polygon, spend: Spend = noop): number {
  if (!boxesMeet(boxOf(a), boxOf(b))) return 0;
  const box = commonBox(boxOf(a), boxOf(b));
  const [west, , east] = box;
  const { metresPerLon, metresPerLat } = localPlaneAt(centreOf(box));
  const area = commonArea(runsBetween([a, b], west, east), west, east, spend);
  const areaM2 = area * metresPerLon * metresPerLat;
  return areaM2 < NOISE_M2 ? 0 : areaM2;
}

/** A point inside what two overlapping outlines share. */
export function placeOfOverlap(a: Polygon, b: Polygon, spend: Spend = noop): Position {
  const [west, , east] = commonBox(boxOf(a), boxOf(b));
  return commonPoint(runsBetween([a, b], west, east), west, east, spend);
}

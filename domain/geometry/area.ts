import { Geodesic } from 'geographiclib-geodesic';
import round from 'lodash/round';

import { LIMITS } from '@/domain/schema/limits';
import type { Polygon, Ring } from '@/domain/schema/polygon';
import { boxAround, centreOf } from './box';
import { localPlaneAt } from './local-plane';
import { cornerCount, signedArea } from './ring';

export const MIN_AREA_M2 = 1;

function geodesicRingAreaM2(ring: Ring): number {
  const outline = Geodesic.WGS84.Polygon(false);
  for (const [lon, lat] of ring) outline.AddPoint(lat, lon);
  return Math.abs(outline.Compute(false, true).area ?? 0);
}

export function flatRingAreaM2(ring: Ring): number {
  if (ring.length === 0) return 0;
  const { metresPerLon, metresPerLat } = localPlaneAt(centreOf(boxAround(ring)));
  return Math.abs(signedArea(ring)) * metresPerLon * metresPerLat;
}

function lessHoles([shell = 0, ...holes]: number[]): number {
  return holes.reduce((rest, hole) => rest - hole, shell);
}

const areas = new WeakMap<Polygon, number>();

/**
 * On the WGS84 ellipsoid, holes subtracted. A sphere would read about 0.6% low in Sweden.
 * An outline with too many corners reads 0, so that its refusal does not wait for this.
 */
export function areaM2(polygon: Polygon): number {
  let area = areas.get(polygon);
  if (area === undefined) {
    const rings = cornerCount(polygon) > LIMITS.cornersPerStand ? [] : polygon.coordinates;
    areas.set(polygon, (area = lessHoles(rings.map(geodesicRingAreaM2))));
  }
  return area;
}

export function areaHa(polygon: Polygon): number {
  return round(areaM2(polygon) / 10_000, 2);
}

/** Within about 0.01% of `areaM2` for a stand, and cheap enough for every frame of a drag. */
export function flatAreaM2(polygon: Polygon): number {
  return lessHoles(polygon.coordinates.map(flatRingAreaM2));
}

import { Geodesic } from 'geographiclib-geodesic';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { LIMITS } from '@/domain/schema/limits';
import type { Polygon, Ring } from '@/domain/schema/polygon';
import { boxAround, centreOf } from './box';
import { localPlaneAt } from './local-plane';
import { cornerCount, signedArea } from './ring';

export const MIN_AREA_M2 = 1;
/** Well above what rounding does to either way of measuring a ring. */
const ROUNDING_M2 = 0.05;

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

/** The correction for curvature is right to a hundredth of its terms. This leaves a margin. */
const SHARE_UNCORRECTED = 0.1;

/**
 * A ring's flat area, corrected for curvature, and the most by which that can differ from the
 * geodesic one. Meridians converge by tan(latitude) / radius a metre, which both shrinks the
 * ground northwards and bows each edge.
 */
function estimateRing(ring: Ring): { areaM2: number; errorM2: number } {
  const [, south, , north] = boxAround(ring);
  const lat = (south + north) / 2;
  const { metresPerLon, metresPerLat } = localPlaneAt([0, lat]);
  let [doubled, curved, terms] = [0, 0, 0];
  for (let index = 0; index < ring.length; index++) {
    const from = ring[(index || ring.length) - 1];
    const to = ring[index];
    const east = (to[0] - from[0]) * metresPerLon;
    const first = (from[1] - lat) * metresPerLat;
    const last = (to[1] - lat) * metresPerLat;
    const shrunk = (first * first + first * last + last * last) / 6;
    const bowed = (east * east + 2 * (last - first) * (last - first)) / 12;
    doubled -= east * (first + last);
    curved += east * (shrunk - bowed);
    terms += (east < 0 ? -east : east) * (shrunk + bowed);
  }
  const [tangent, radius] = [Math.tan((lat * Math.PI) / 180), Geodesic.WGS84.a];
  return {
    areaM2: Math.abs(doubled / 2 + (curved * tangent) / radius),
    errorM2: ROUNDING_M2 + (SHARE_UNCORRECTED * terms * (1 + Math.abs(tangent))) / radius,
  };
}

/** A hundredth of a hectare. */
const STEP_M2 = 100;

/** `areaM2`, rounded. An estimate is many times as quick, and decides unless the call is close. */
export function areaHa(polygon: Polygon): number {
  const rings = polygon.coordinates.map(estimateRing);
  const area = lessHoles(rings.map((ring) => ring.areaM2));
  const error = sumBy(rings, 'errorM2');
  const steps = Math.round((area - error) / STEP_M2);
  const isClear =
    cornerCount(polygon) <= LIMITS.cornersPerStand &&
    area > error &&
    steps === Math.round((area + error) / STEP_M2);
  return isClear ? steps / 100 : round(areaM2(polygon) / 10_000, 2);
}

/** Within about 0.01% of `areaM2` for a stand, and cheap enough for every frame of a drag. */
export function flatAreaM2(polygon: Polygon): number {
  return lessHoles(polygon.coordinates.map(flatRingAreaM2));
}

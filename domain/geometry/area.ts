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

/**
 * The most by which a ring's flat area can differ from its geodesic one. Meridians converge by
 * tan(latitude) / radius a metre, which both shrinks the ground northwards and bows each edge.
 */
function flatErrorM2(ring: Ring): number {
  const [, south, , north] = boxAround(ring);
  const lat = (south + north) / 2;
  const { metresPerLon, metresPerLat } = localPlaneAt([0, lat]);
  let sum = 0;
  for (let index = 0; index < ring.length; index++) {
    const from = ring[(index || ring.length) - 1];
    const to = ring[index];
    const east = (to[0] - from[0]) * metresPerLon;
    const first = (from[1] - lat) * metresPerLat;
    const last = (to[1] - lat) * metresPerLat;
    const squares = first * first + last * last + east * east + (last - first) * (last - first);
    sum += (east < 0 ? -east : east) * squares;
  }
  const convergence = (1 + Math.tan((Math.max(north, -south) * Math.PI) / 180)) / Geodesic.WGS84.a;
  return ROUNDING_M2 + (sum * Math.abs(convergence)) / 4;
}

const hectaresOf = (area: number): number => round(area / 10_000, 2);

/** `areaM2`, rounded. The flat area is many times as quick, and decides unless the call is close. */
export function areaHa(polygon: Polygon): number {
  const flat = flatAreaM2(polygon);
  const error = sumBy(polygon.coordinates, flatErrorM2);
  const isClear =
    cornerCount(polygon) <= LIMITS.cornersPerStand &&
    flat > error &&
    hectaresOf(flat - error) === hectaresOf(flat + error);
  return hectaresOf(isClear ? flat : areaM2(polygon));
}

/** Within about 0.01% of `areaM2` for a stand, and cheap enough for every frame of a drag. */
export function flatAreaM2(polygon: Polygon): number {
  return lessHoles(polygon.coordinates.map(flatRingAreaM2));
}

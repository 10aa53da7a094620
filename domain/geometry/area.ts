import { Geodesic } from 'geographiclib-geodesic';
import round from 'lodash/round';

import type { Polygon, Ring } from '@/domain/schema/polygon';

function ringAreaM2(ring: Ring): number {
  const outline = Geodesic.WGS84.Polygon(false);
  for (const [lon, lat] of ring) outline.AddPoint(lat, lon);
  return Math.abs(outline.Compute(false, true).area ?? 0);
}

const areas = new WeakMap<Polygon, number>();

/** On the WGS84 ellipsoid, holes subtracted. A sphere would read about 0.6% low in Sweden. */
export function areaM2(polygon: Polygon): number {
  let area = areas.get(polygon);
  if (area === undefined) {
    const [shell, ...holes] = polygon.coordinates.map(ringAreaM2);
    areas.set(polygon, (area = holes.reduce((rest, hole) => rest - hole, shell)));
  }
  return area;
}

export function areaHa(polygon: Polygon): number {
  return round(areaM2(polygon) / 10_000, 2);
}

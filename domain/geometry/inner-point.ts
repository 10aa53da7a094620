import polylabel from 'polylabel';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { localPlaneAt } from './local-plane';

const PRECISION_M = 5;
const innerPoints = new WeakMap<Polygon, Position>();

/** A point well inside the polygon, also when it is concave or has holes. */
export function innerPoint(polygon: Polygon): Position {
  let point = innerPoints.get(polygon);
  if (!point) {
    const plane = localPlaneAt(polygon.coordinates[0][0]);
    const [x, y] = polylabel(
      polygon.coordinates.map((ring) => ring.map(plane.toMetres)),
      PRECISION_M,
    );
    innerPoints.set(polygon, (point = plane.toDegrees([x, y])));
  }
  return point;
}

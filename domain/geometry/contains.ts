import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Polygon, Position } from '@/domain/schema/polygon';

/** True on the border too, and false in a hole. */
export function contains(polygon: Polygon, position: Position): boolean {
  return booleanPointInPolygon(position, polygon);
}

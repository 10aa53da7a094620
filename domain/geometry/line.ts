import { Geodesic } from 'geographiclib-geodesic';

import type { LineString } from '@/domain/schema/plan-line';
import type { Position } from '@/domain/schema/polygon';
import { samePosition } from './segment';

export function lineThrough(coordinates: readonly Position[]): LineString {
  return { type: 'LineString', coordinates: [...coordinates] };
}

/** Whether the line ends where it starts, around some ground. */
export function isClosed(positions: readonly Position[]): boolean {
  return positions.length > 3 && samePosition(positions[0], positions[positions.length - 1]);
}

/** On the WGS84 ellipsoid. */
export function lengthM(positions: readonly Position[]): number {
  const line = Geodesic.WGS84.Polygon(true);
  for (const [lon, lat] of positions) line.AddPoint(lat, lon);
  return line.Compute(false, true).perimeter;
}

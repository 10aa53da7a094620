import clamp from 'lodash/clamp';

import type { Position } from '@/domain/schema/polygon';
import { boxAround, type Box } from './box';
import { localPlaneAt } from './local-plane';
import { pointBetween } from './segment';

/** Two sides this close are one border. It covers coordinates rounded to six decimals. */
export const BORDER_TOLERANCE_M = 0.15;

/** The point of a segment that is nearest to some position. */
export interface Foot {
  readonly position: Position;
  /** 0 at the segment's start, 1 at its end. */
  readonly fraction: number;
  readonly distanceM: number;
}

/** Measures in metres between positions in degrees, near one place. */
export interface Ruler {
  distanceM(a: Position, b: Position): number;
  footOn(a: Position, b: Position, position: Position): Foot;
  boxNear(positions: readonly Position[], marginM: number): Box;
}

export function rulerAt(origin: Position): Ruler {
  const { metresPerLon, metresPerLat } = localPlaneAt(origin);
  const distanceM = (a: Position, b: Position): number =>
    Math.hypot((a[0] - b[0]) * metresPerLon, (a[1] - b[1]) * metresPerLat);
  return {
    distanceM,
    footOn(a, b, from) {
      const east = (b[0] - a[0]) * metresPerLon;
      const north = (b[1] - a[1]) * metresPerLat;
      const along =
        (from[0] - a[0]) * metresPerLon * east + (from[1] - a[1]) * metresPerLat * north;
      const fraction = clamp(along / (east * east + north * north) || 0, 0, 1);
      const position = pointBetween(a, b, fraction);
      return { position, fraction, distanceM: distanceM(position, from) };
    },
    boxNear(positions, marginM) {
      const box = boxAround(positions);
      const lon = marginM / metresPerLon;
      const lat = marginM / metresPerLat;
      return [box[0] - lon, box[1] - lat, box[2] + lon, box[3] + lat];
    },
  };
}

import { kinks } from '@turf/kinks';
import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

import { LIMITS } from '@/domain/schema/limits';
import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { areaM2 } from './area';
import { contains } from './contains';
import swedenExtent from './sweden-extent.json';

export type OutlineFault =
  | 'tooFewCorners'
  | 'tooManyCorners'
  | 'notClosed'
  | 'selfIntersection'
  | 'holeOutside'
  | 'tooSmall'
  | 'outsideSweden';

export interface FoundFault {
  readonly fault: OutlineFault;
  readonly at?: Position;
}

const withoutRepeats = (ring: Ring): Ring =>
  ring.filter((position, index) => !isEqual(position, ring[index - 1]));

/** What, if anything, keeps a polygon from being a stand's outline, and where. */
export function findOutlineFault(polygon: Polygon): FoundFault | undefined {
  if (sumBy(polygon.coordinates, (ring) => ring.length - 1) > LIMITS.cornersPerStand) {
    return { fault: 'tooManyCorners' };
  }
  const rings = polygon.coordinates.map(withoutRepeats);
  for (const ring of rings) {
    if (!isEqual(ring[0], ring.at(-1))) return { fault: 'notClosed', at: ring[0] };
    if (ring.length < 4) return { fault: 'tooFewCorners', at: ring[0] };
  }
  const abroad = rings[0].find((position) => !contains(swedenExtent as Polygon, position));
  if (abroad) return { fault: 'outsideSweden', at: abroad };

  const [crossing] = kinks({ type: 'Polygon', coordinates: rings }).features;
  if (crossing) return { fault: 'selfIntersection', at: crossing.geometry.coordinates as Position };

  const shell: Polygon = { type: 'Polygon', coordinates: [rings[0]] };
  const strayHole = rings.slice(1).find((hole) => !contains(shell, hole[0]));
  if (strayHole) return { fault: 'holeOutside', at: strayHole[0] };
  return areaM2(polygon) < 1 ? { fault: 'tooSmall', at: rings[0][0] } : undefined;
}

import { LIMITS } from '@/domain/schema/limits';
import type { Polygon, Position } from '@/domain/schema/polygon';
import { flatAreaM2, MIN_AREA_M2 } from './area';
import { boxHolds, boxOf, isTooWide } from './box';
import { cornerCount, withoutRepeats } from './ring';
import { samePosition } from './segment';
import { findPlaceAbroad } from './sweden';
import { findRingFault } from './sweep';

export type OutlineFault =
  | 'tooFewCorners'
  | 'tooManyCorners'
  | 'notClosed'
  | 'selfIntersection'
  | 'holeOutside'
  | 'tooSmall'
  | 'tooWide'
  /** Of an action's outlines and their neighbours together. */
  | 'tooIntricate'
  | 'outsideSweden';

export interface FoundFault {
  readonly fault: OutlineFault;
  readonly at?: Position;
}

/** What, if anything, keeps a polygon from being a stand's outline, and where. */
export function findOutlineFault(polygon: Polygon): FoundFault | undefined {
  if (cornerCount(polygon) > LIMITS.cornersPerStand) return { fault: 'tooManyCorners' };

  const [shell = [], ...holes] = polygon.coordinates.map(withoutRepeats);
  const rings = [shell, ...holes];
  for (const ring of rings) {
    const at = ring[0];
    if (ring.length >= 3 && !samePosition(at, ring[ring.length - 1])) {
      return { fault: 'notClosed', at };
    }
    if (ring.length < 4) return { fault: 'tooFewCorners', at };
  }

  const abroad = findPlaceAbroad(shell);
  if (abroad) return { fault: 'outsideSweden', at: abroad };
  if (isTooWide(boxOf(polygon))) return { fault: 'tooWide' };
  // This also keeps absurd coordinates, which would overflow, out of the sweep.
  const stray = holes.flat().find((corner) => !boxHolds(boxOf(polygon), corner));
  if (stray) return { fault: 'holeOutside', at: stray };

  return (
    findRingFault(rings) ??
    (flatAreaM2(polygon) < MIN_AREA_M2 ? { fault: 'tooSmall', at: shell[0] } : undefined)
  );
}

import { boxesMeet, boxOf } from '@/domain/geometry/box';
import { overlapM2, placeOfOverlap } from '@/domain/geometry/overlap';
import { cornerCount } from '@/domain/geometry/ring';
import { LIMITS } from '@/domain/schema/limits';
import type { Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

/** What it takes to set two outlines up, in the time of one pair of edges. */
const STEPS_PER_COMPARISON = 20;
/** Low, so that a road or a mire may have hundreds of neighbours. */
const STEPS_PER_CORNER = 0.1;

export class TooIntricate extends Error {}

/**
 * Measures one action's overlaps, and throws `TooIntricate` once they have taken too much work.
 * It counts steps rather than time, so that a slow phone refuses just what the server does.
 */
export class OverlapMeter {
  private steps = 0;

  private readonly spend = (steps: number): void => {
    if ((this.steps += steps) > LIMITS.overlapSteps) throw new TooIntricate();
  };

  areaM2({ geometry: a }: Stand, { geometry: b }: Stand): number {
    this.spend(1);
    if (!boxesMeet(boxOf(a), boxOf(b))) return 0;
    this.spend(STEPS_PER_COMPARISON + STEPS_PER_CORNER * (cornerCount(a) + cornerCount(b)));
    return overlapM2(a, b, this.spend);
  }

  placeOf(a: Stand, b: Stand): Position {
    return placeOfOverlap(a.geometry, b.geometry, this.spend);
  }
}

import { rulerAt } from '@/domain/geometry/ruler';
import { pointBetween } from '@/domain/geometry/segment';
import { isAccurate, type Fix } from '@/domain/rules/gps-fix';
import type { Position } from '@/domain/schema/polygon';

/** Faster than anyone moves through a forest, even on a quad bike. */
const FASTEST_M_PER_S = 6;
/** How far one good fix may stray from the next. */
const JITTER_M = 6;
/** So many impossible fixes in a row mean that the one before them was the wrong one. */
const MOST_STRAYS = 5;
/** Fixes are averaged over about this long. */
const SMOOTHING_MS = 2_500;
/** Less than this is the drift of someone who stands still. */
export const STEP_M = 5;
/** Longer than this with no good fix, and the way between is a guess. */
const GAP_MS = 15_000;

export interface Step {
  readonly position: Position;
  /** Nothing is known about the way from the step before. */
  readonly isAfterGap: boolean;
}

/** Turns one unbroken run of GPS fixes into steps along the way that was walked. */
export class StepDetector {
  private last?: Fix;
  private smoothed?: Position;
  private stepped?: Position;
  private strays = 0;
  private hasGap = true;

  /** Undefined for a fix that is poor, impossible, or too near the last step. */
  read(fix: Fix): Step | undefined {
    const { last, smoothed } = this;
    const elapsedMs = last ? fix.takenAtMs - last.takenAtMs : Infinity;
    if (!isAccurate(fix.accuracyM) || elapsedMs === 0) return undefined;
    const { distanceM } = rulerAt(fix.position);
    const reachM = JITTER_M + (FASTEST_M_PER_S * Math.abs(elapsedMs)) / 1000;
    const isStray = !!last && distanceM(last.position, fix.position) > reachM;
    if (isStray && ++this.strays < MOST_STRAYS) return undefined;

    this.strays = 0;
    this.last = fix;
    if (isStray || Math.abs(elapsedMs) > GAP_MS || !smoothed) {
      // A lone fix may be wild, so the next has to bear it out.
      this.smoothed = fix.position;
      this.hasGap = true;
      return undefined;
    }
    const weight = 1 - Math.exp(-Math.abs(elapsedMs) / SMOOTHING_MS);
    const position = (this.smoothed = pointBetween(smoothed, fix.position, weight));
    const isAfterGap = this.hasGap;
    this.hasGap = false;
    if (this.stepped && distanceM(this.stepped, position) < STEP_M) return undefined;
    this.stepped = position;
    return { position, isAfterGap };
  }
}

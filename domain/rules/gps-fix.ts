import type { Position } from '@/domain/schema/polygon';

export const FRESH_FOR_MS = 10_000;
export const ACCURATE_WITHIN_M = 20;

export interface Fix {
  readonly position: Position;
  /** Null when the device does not say. */
  readonly accuracyM: number | null;
  readonly takenAtMs: number;
}

/** An older fix tells where the planner was, however accurate it is. */
export function isFresh(fix: Fix | null, nowMs: number): boolean {
  return fix !== null && nowMs - fix.takenAtMs <= FRESH_FOR_MS;
}

export function isAccurate(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM <= ACCURATE_WITHIN_M;
}

import type { Entity, Entry, RecordOf } from '@/domain/schema/entities';

import type { Doubt } from './doubts';

export interface ReadContext {
  readonly planId: string;
  readonly now: string;
  readonly newId: () => string;
}

/** What one feature gave. */
export interface Reading {
  readonly entries?: readonly Entry[];
  /** Any of these refuses the whole file. */
  readonly problems?: readonly string[];
  /** Why a planner should look at its stands. */
  readonly doubts?: readonly Doubt[];
  /** What was put right or left out, for the operator. */
  readonly remarks?: readonly string[];
}

export function recordsAmong<E extends Entity>(
  entity: E,
  entries: readonly Entry[],
): RecordOf<E>[] {
  return entries.flatMap((entry) => (entry.entity === entity ? [entry.record as RecordOf<E>] : []));
}

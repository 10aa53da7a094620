import { applyChanges, type Change } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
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

/** The records that these changes make in an empty plan. */
export function makeEntries(
  changes: readonly Change[],
  { planId, now }: Pick<ReadContext, 'planId' | 'now'>,
): Entry[] {
  return applyChanges(new PlanRecords(planId), changes, now).ownEntries();
}

export function recordsAmong<E extends Entity>(
  entity: E,
  entries: readonly Entry[],
): RecordOf<E>[] {
  return entries.flatMap((entry) => (entry.entity === entity ? [entry.record as RecordOf<E>] : []));
}

import sortBy from 'lodash/sortBy';

import { PlanRecords } from '@/domain/records/plan-records';
import type { Plan } from '@/domain/schema/plan';
import type { Stand } from '@/domain/schema/stand';
import type { Bundle } from '@/domain/schema/wire';
import { byStandNumber } from '@/domain/stand-list/stand-number';
import { entriesOf } from '@/domain/sync/bundle';
import { readBundleJson } from '@/server/plans/bundle-json';
import { noSuchPlan } from '@/server/plans/plans';
import type { Database } from '@/server/storage/tables';

export interface LoadedPlan {
  readonly plan: Plan;
  readonly records: PlanRecords;
  /** In the order of their numbers. */
  readonly stands: readonly Stand[];
}

export async function loadPlan(db: Database, planId: string): Promise<LoadedPlan> {
  const json = await readBundleJson(db, { planId });
  if (!json) throw noSuchPlan(planId);
  return parsePlan(json);
}

export function parsePlan(bundleJson: string): LoadedPlan {
  const bundle: Bundle = JSON.parse(bundleJson);
  const records = new PlanRecords(bundle.plan.id);
  records.putAll(entriesOf(bundle));
  return { plan: bundle.plan, records, stands: byStandNumber(bundle.stands) };
}

/** The texts of a plan's, stand's or marker's notes, the oldest first. */
export function listNotes(records: PlanRecords, parentId: string): string[] {
  return sortBy(records.children('note', parentId), 'createdAt').map(({ text }) => text);
}

import mapValues from 'lodash/mapValues';

import type { AnyRecord, Entry } from '@/domain/schema/entities';
import { parseKnownFields } from '@/domain/schema/payload';
import { LocalView } from '@/domain/sync/local-view';
import type { PlanWork } from '@/domain/sync/work-file';
import { derivedId } from '@/server/derived-id';
import { assignPlan, createPlan, findPlans } from '@/server/plans/plans';
import type { Database } from '@/server/storage/tables';
import { UserError } from '@/server/user-error';

function shownEntries({ local, copy, queue }: PlanWork, newIdOf: (id: string) => string): Entry[] {
  const view = new LocalView(local.plan.id);
  view.rebase(copy, queue);
  const entries = view.records.everyEntry().filter(({ record }) => !record.deleted);
  const ids = new Set<unknown>([local.plan.id, ...entries.map(({ record }) => record.id)]);
  return entries.map(({ entity, record }) => {
    const parsed = parseKnownFields(entity, { ...record });
    if ('problem' in parsed) throw new UserError(`The file is damaged: ${parsed.problem}`);
    const renamed = mapValues(record, (value) => (ids.has(value) ? newIdOf(`${value}`) : value));
    return { entity, record: renamed as unknown as AnyRecord };
  });
}

/**
 * Makes a new plan of what a device shows of one that the server has lost. Its ids are new, or
 * devices would send their old work over it, and derived, so that it is made only once.
 */
export async function remakePlan(db: Database, accountId: string, work: PlanWork): Promise<string> {
  const newIdOf = (id: string): string => derivedId(accountId, work.local.plan.id, id);
  const { name, propertyDesignation, ownerRef } = work.local.plan;
  const id = newIdOf(work.local.plan.id);
  const [made] = await findPlans(db, { planId: id });
  if (made) return `was made again earlier, as ${id}`;
  const entries = shownEntries(work, newIdOf);
  await db.transaction().execute(async (trx) => {
    await createPlan(trx, { id, name, propertyDesignation, ownerRef, entries });
    await assignPlan(trx, id, accountId);
  });
  return `was not on this server. Made it again from the device's copy, as ${id}`;
}

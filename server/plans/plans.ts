import { randomUUID } from 'node:crypto';

import chunk from 'lodash/chunk';

import { API_LEVEL } from '@/domain/schema/api-level';
import type { Entry } from '@/domain/schema/entities';
import { LIMITS } from '@/domain/schema/limits';
import type { Plan } from '@/domain/schema/plan';
import { writeRecords } from '@/server/storage/records';
import type { Database } from '@/server/storage/tables';
import { UserError } from '@/server/user-error';

export interface NewPlan {
  readonly id?: string;
  readonly name: string;
  readonly propertyDesignation?: string;
  readonly ownerRef?: string;
  readonly entries?: readonly Entry[];
}

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;
const RECORDS_PER_COMMIT = 3000;

/** Clears away what killed imports left behind. */
async function dropAbandonedPlans(db: Database): Promise<void> {
  const abandoned = await db
    .selectFrom('plan')
    .select('id')
    .where('unfinished_since', '<', Date.now() - ABANDONED_AFTER_MS)
    .execute();
  for (const { id } of abandoned) {
    for (const table of ['record', 'geometry'] as const)
      await db.deleteFrom(table).where('plan_id', '=', id).execute();
    await db.deleteFrom('plan').where('id', '=', id).execute();
  }
}

/**
 * Stores a plan, which shows with all its records or not at all. They are committed a few
 * thousand at a time, since one long transaction would keep a running server from writing.
 */
export async function createPlan(db: Database, plan: NewPlan): Promise<string> {
  const { id = randomUUID(), propertyDesignation = '', ownerRef = '', entries = [] } = plan;
  const name = plan.name.trim();
  if (!name) throw new UserError('A plan needs a name');
  if ([name, propertyDesignation, ownerRef].some((text) => text.length > LIMITS.labelLength)) {
    throw new UserError(`A plan's name and property may have ${LIMITS.labelLength} characters`);
  }
  await dropAbandonedPlans(db);
  const server = await db.selectFrom('server').select('version_floor').executeTakeFirstOrThrow();
  const version = server.version_floor;
  await db
    .insertInto('plan')
    .values({
      id,
      name,
      property_designation: propertyDesignation,
      owner_ref: ownerRef,
      version,
      unfinished_since: Date.now(),
    })
    .execute();
  for (const part of chunk(entries, RECORDS_PER_COMMIT)) {
    const stamped = part.map(({ entity, record }) => ({
      entity,
      record: { ...record, version },
      planId: id,
      stamp: version,
    }));
    const write = (trx: Database): Promise<void> => writeRecords(trx, stamped);
    await (db.isTransaction ? write(db) : db.transaction().execute(write));
  }
  await db.updateTable('plan').set({ unfinished_since: null }).where('id', '=', id).execute();
  return id;
}

export async function findPlans(
  db: Database,
  filter: { accountId?: string; planId?: string },
): Promise<Plan[]> {
  let query = db
    .selectFrom(['plan', 'server'])
    .select((eb) => [
      'plan.id',
      'name',
      'property_designation as propertyDesignation',
      'owner_ref as ownerRef',
      'version',
      'changed_at as changedAt',
      eb
        .selectFrom('record')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('record.plan_id', '=', 'plan.id')
        .where((inner) => inner.and({ entity: 'stand', deleted: 0 }))
        .$asScalar()
        .$notNull()
        .as('standCount'),
      'epoch',
    ])
    .where('unfinished_since', 'is', null)
    .orderBy('name')
    .orderBy('plan.id');
  if (filter.planId !== undefined) query = query.where('plan.id', '=', filter.planId);
  if (filter.accountId !== undefined) {
    const assigned = db
      .selectFrom('assignment')
      .select('plan_id')
      .where('account_id', '=', filter.accountId)
      .where('active', '=', 1);
    query = query.where('plan.id', 'in', assigned);
  }
  return (await query.execute()).map((plan) => ({ ...plan, apiLevel: API_LEVEL }));
}

export async function isAssigned(
  db: Database,
  planId: string,
  accountId: string,
): Promise<boolean> {
  const assignment = await db
    .selectFrom('assignment')
    .select('active')
    .where((eb) => eb.and({ plan_id: planId, account_id: accountId }))
    .executeTakeFirst();
  return !!assignment?.active;
}

export const noSuchPlan = (planId: string): UserError =>
  new UserError(`There is no plan with the id ${planId}`);

async function requirePlan(db: Database, planId: string): Promise<Plan> {
  const [plan] = await findPlans(db, { planId });
  if (!plan) throw noSuchPlan(planId);
  return plan;
}

export async function assignPlan(db: Database, planId: string, accountId: string): Promise<void> {
  await requirePlan(db, planId);
  await db
    .insertInto('assignment')
    .values({ plan_id: planId, account_id: accountId, active: 1 })
    .onConflict((conflict) =>
      conflict.columns(['account_id', 'plan_id']).doUpdateSet({ active: 1 }),
    )
    .execute();
}

/** False if the planner did not have the plan. */
export async function unassignPlan(
  db: Database,
  planId: string,
  accountId: string,
): Promise<boolean> {
  await requirePlan(db, planId);
  const { numUpdatedRows } = await db
    .updateTable('assignment')
    .set({ active: 0 })
    .where((eb) => eb.and({ plan_id: planId, account_id: accountId, active: 1 }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function listAssignments(db: Database): Promise<{ planId: string; email: string }[]> {
  return db
    .selectFrom('assignment')
    .innerJoin('account', 'account.id', 'assignment.account_id')
    .where('active', '=', 1)
    .select(['plan_id as planId', 'email'])
    .orderBy('email')
    .execute();
}

import { randomUUID } from 'node:crypto';

import type { Entry } from '@/domain/schema/entities';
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

/** Stores a plan with all its records, or nothing. */
export async function createPlan(db: Database, plan: NewPlan): Promise<string> {
  const { id = randomUUID(), propertyDesignation = '', ownerRef = '', entries = [] } = plan;
  const name = plan.name.trim();
  if (!name) throw new UserError('A plan needs a name');
  await db.transaction().execute(async (trx) => {
    const { version_floor: version } = await trx
      .selectFrom('server')
      .selectAll()
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('plan')
      .values({ id, name, property_designation: propertyDesignation, owner_ref: ownerRef, version })
      .execute();
    await writeRecords(
      trx,
      entries.map(({ entity, record }) => ({
        entity,
        record: { ...record, version },
        planId: id,
        stamp: version,
      })),
    );
  });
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
  return query.execute();
}

export async function requirePlan(db: Database, planId: string): Promise<Plan> {
  const [plan] = await findPlans(db, { planId });
  if (!plan) throw new UserError(`There is no plan with the id ${planId}`);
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

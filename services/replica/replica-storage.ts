import chunk from 'lodash/chunk';

import type { LocalPlan } from '@/domain/schema/plan';
import type { CopyEntry } from '@/domain/sync/local-view';
import type { QueuedAction } from '@/domain/sync/queued-action';
import type { Database } from '@/services/database/tables';
import { userItems } from '@/services/database/user-items';

const ROWS_PER_STATEMENT = 500;
export const DRAFT_ITEMS = 'draft';

export interface CopyWrite {
  readonly planId: string;
  readonly entries: readonly CopyEntry[];
  /** Replaces the plan's copy instead of adding to it. */
  readonly whole?: boolean;
}

/** One step from one consistent state of the device to the next. */
export interface ReplicaWrite {
  readonly plans?: readonly LocalPlan[];
  readonly removedPlanIds?: readonly string[];
  readonly copies?: readonly CopyWrite[];
  /** New actions, and new states of queued ones. */
  readonly actions?: readonly QueuedAction[];
  readonly removedActions?: readonly QueuedAction[];
  /** The draft that this write turns into saved work. */
  readonly finishedDraftKey?: string;
}

export class ReplicaStorage {
  constructor(
    private readonly db: Database,
    private readonly userId: string,
  ) {}

  async readPlans(): Promise<LocalPlan[]> {
    const rows = await this.db
      .selectFrom('plan')
      .select('json')
      .where('user_id', '=', this.userId)
      .execute();
    return rows.map((row) => JSON.parse(row.json));
  }

  async readQueue(): Promise<QueuedAction[]> {
    const rows = await this.db
      .selectFrom('action')
      .select('json')
      .where('user_id', '=', this.userId)
      .orderBy('seq')
      .execute();
    return rows.map((row) => JSON.parse(row.json));
  }

  async readCopy(planId: string): Promise<CopyEntry[]> {
    const rows = await this.db
      .selectFrom('record')
      .select(['entity', 'foreign_version', 'json'])
      .where((eb) => eb.and({ user_id: this.userId, plan_id: planId }))
      .execute();
    return rows.map((row) => ({
      entity: row.entity,
      record: JSON.parse(row.json),
      foreignVersion: row.foreign_version,
    }));
  }

  /** Whole or not at all, and on disk before it resolves. */
  write(write: ReplicaWrite): Promise<void> {
    const user_id = this.userId;
    return this.db.transaction().execute(async (trx) => {
      for (const copy of write.copies ?? []) await this.writeCopy(trx, copy);
      for (const part of chunk(write.removedActions, ROWS_PER_STATEMENT)) {
        const seqs = part.map((action) => action.seq);
        await trx
          .deleteFrom('action')
          .where('user_id', '=', user_id)
          .where('seq', 'in', seqs)
          .execute();
      }
      for (const part of chunk(write.actions, ROWS_PER_STATEMENT)) {
        const rows = part.map((action) => ({
          user_id,
          seq: action.seq,
          json: JSON.stringify(action),
        }));
        await trx.replaceInto('action').values(rows).execute();
      }
      for (const part of chunk(write.plans, ROWS_PER_STATEMENT)) {
        const rows = part.map((local) => ({
          user_id,
          id: local.plan.id,
          json: JSON.stringify(local),
        }));
        await trx.replaceInto('plan').values(rows).execute();
      }
      for (const id of write.removedPlanIds ?? []) {
        await trx
          .deleteFrom('plan')
          .where((eb) => eb.and({ user_id, id }))
          .execute();
      }
      if (write.finishedDraftKey)
        await userItems(trx, user_id, DRAFT_ITEMS).remove(write.finishedDraftKey);
    });
  }

  private async writeCopy(trx: Database, { planId, entries, whole }: CopyWrite): Promise<void> {
    const owner = { user_id: this.userId, plan_id: planId };
    if (whole)
      await trx
        .deleteFrom('record')
        .where((eb) => eb.and(owner))
        .execute();
    for (const part of chunk(entries, ROWS_PER_STATEMENT)) {
      const rows = part.map(({ entity, record, foreignVersion }) => ({
        ...owner,
        entity,
        id: record.id,
        version: record.version,
        foreign_version: foreignVersion,
        json: JSON.stringify(record),
      }));
      await trx.replaceInto('record').values(rows).execute();
    }
  }
}

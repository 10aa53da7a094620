import chunk from 'lodash/chunk';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { geometryOf, jsonWithoutGeometry } from '@/domain/records/geometry-apart';
import type { Entry } from '@/domain/schema/entities';
import type { LocalPlan } from '@/domain/schema/plan';
import type { CopyEntry } from '@/domain/sync/local-view';
import type { QueuedAction, SentAction } from '@/domain/sync/queued-action';
import { ROWS_PER_STATEMENT, type Database } from '@/services/database/tables';
import { userItems } from '@/services/database/user-items';
import { withRows } from '@/utils/with-rows';

import { forgetSentActions, keepSentActions, readSentActions } from './sent-actions';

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
  readonly sent?: readonly SentAction[];
  readonly forgottenSent?: readonly SentAction[];
  /** The draft that this write turns into saved work. */
  readonly finishedDraftKey?: string;
}

/** Whether the plan's stored copy of the record has this very geometry. */
export type HoldsGeometry = (planId: string, entry: Entry) => boolean;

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

  /** As one text, since each row that leaves SQLite costs more than parsing it. */
  async readQueue(): Promise<QueuedAction[]> {
    const { joined } = await this.db
      .selectFrom('action')
      .select((eb) => eb.fn<string | null>('group_concat', ['json']).as('joined'))
      .where('user_id', '=', this.userId)
      .executeTakeFirstOrThrow();
    return sortBy<QueuedAction>(JSON.parse(`[${joined ?? ''}]`), 'seq');
  }

  readSent(planId: string, limit?: number): Promise<SentAction[]> {
    return readSentActions(this.db, { user_id: this.userId, plan_id: planId }, limit);
  }

  /** The highest key that has left the queue. */
  async readLastRemovedSeq(): Promise<number> {
    const row = await this.db
      .selectFrom('queue_counter')
      .select('last_seq')
      .where('user_id', '=', this.userId)
      .executeTakeFirst();
    return row?.last_seq ?? 0;
  }

  async readCopy(planId: string): Promise<CopyEntry[]> {
    const rows = await this.db
      .selectFrom('record')
      .leftJoin('geometry', (join) =>
        join
          .onRef('geometry.user_id', '=', 'record.user_id')
          .onRef('geometry.plan_id', '=', 'record.plan_id')
          .onRef('geometry.id', '=', 'record.id'),
      )
      .select(['entity', 'foreign_version', 'record.json', 'geometry.json as geometry'])
      .where((eb) => eb.and({ 'record.user_id': this.userId, 'record.plan_id': planId }))
      .execute();
    return rows.map((row) => {
      const record = JSON.parse(row.json);
      if (row.geometry) record.geometry = JSON.parse(row.geometry);
      return { entity: row.entity, record, foreignVersion: row.foreign_version };
    });
  }

  /** Whole or not at all, and on disk before it resolves. */
  write(write: ReplicaWrite, holdsGeometry: HoldsGeometry): Promise<void> {
    const user_id = this.userId;
    return this.db.transaction().execute(async (trx) => {
      for (const copy of write.copies ?? []) await this.writeCopy(trx, copy, holdsGeometry);
      for (const part of chunk(write.removedActions, ROWS_PER_STATEMENT)) {
        const seqs = part.map((action) => action.seq);
        await trx
          .deleteFrom('action')
          .where('user_id', '=', user_id)
          .where('seq', 'in', seqs)
          .execute();
        await trx
          .insertInto('queue_counter')
          .values({ user_id, last_seq: max(seqs) as number })
          .onConflict((conflict) =>
            conflict.column('user_id').doUpdateSet((eb) => ({
              last_seq: eb.fn('max', ['last_seq', 'excluded.last_seq']),
            })),
          )
          .execute();
      }
      for (const part of chunk(write.actions, ROWS_PER_STATEMENT)) {
        const rows = part.map((action) => ({
          user_id,
          seq: action.seq,
          json: JSON.stringify(action),
        }));
        await withRows(trx.replaceInto('action'), rows).execute();
      }
      await forgetSentActions(trx, user_id, write.forgottenSent ?? []);
      await keepSentActions(trx, user_id, write.sent ?? []);
      for (const part of chunk(write.plans, ROWS_PER_STATEMENT)) {
        const rows = part.map((local) => ({
          user_id,
          id: local.plan.id,
          json: JSON.stringify(local),
        }));
        await withRows(trx.replaceInto('plan'), rows).execute();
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

  private async writeCopy(
    trx: Database,
    { planId, entries, whole }: CopyWrite,
    holdsGeometry: HoldsGeometry,
  ): Promise<void> {
    const owner = { user_id: this.userId, plan_id: planId };
    for (const table of whole ? (['record', 'geometry'] as const) : []) {
      await trx
        .deleteFrom(table)
        .where((eb) => eb.and(owner))
        .execute();
    }
    for (const part of chunk(entries, ROWS_PER_STATEMENT)) {
      const rows = part.map((entry) => ({
        ...owner,
        entity: entry.entity,
        id: entry.record.id,
        version: entry.record.version,
        foreign_version: entry.foreignVersion,
        json: jsonWithoutGeometry(entry),
      }));
      // A replacement would move the row, and so write its index too.
      await withRows(trx.insertInto('record'), rows)
        .onConflict((conflict) =>
          conflict.doUpdateSet((eb) => ({
            entity: eb.ref('excluded.entity'),
            version: eb.ref('excluded.version'),
            foreign_version: eb.ref('excluded.foreign_version'),
            json: eb.ref('excluded.json'),
          })),
        )
        .execute();
    }
    const reshaped = entries.filter(
      (entry) => geometryOf(entry) && (whole || !holdsGeometry(planId, entry)),
    );
    for (const part of chunk(reshaped, ROWS_PER_STATEMENT)) {
      const rows = part.map((entry) => ({
        ...owner,
        id: entry.record.id,
        json: JSON.stringify(geometryOf(entry)),
      }));
      await withRows(trx.replaceInto('geometry'), rows).execute();
    }
  }
}

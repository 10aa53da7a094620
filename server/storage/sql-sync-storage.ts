import { sql } from 'kysely';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';

import type { SyncStorage } from '@/domain/sync/server/sync-storage';
import { holdAccount } from '@/server/accounts/accounts';
import { withRows } from '@/utils/with-rows';

import { writeHistory } from './history';
import { inChunks } from './in-chunks';
import { entryOf, selectRecords, writeRecords } from './records';
import type { Database } from './tables';

const WHOLE_WORLD_DEG = 360;

// A change's id is any text, but no database keeps a NUL or half a surrogate pair as it came.
const escaped = (changeId: string): string => JSON.stringify(changeId).slice(1, -1);
const unescaped = (stored: string): string => JSON.parse(`"${stored}"`);

/** `trx` must be a write transaction. */
export async function sqlSyncStorage(trx: Database, accountId: string): Promise<SyncStorage> {
  const server = await trx
    .selectFrom(['server', 'account'])
    .select(['version_floor', 'epoch', 'email'])
    .where('account.id', '=', accountId)
    .executeTakeFirstOrThrow();
  const records = selectRecords(trx);
  const heldPlanIds = new Set<string>();
  // Filtered here rather than in SQL, where it tempts the planner to scan whole plans.
  const isHeld = (row: { plan_id: string }): boolean => heldPlanIds.has(row.plan_id);

  const searchedPlanIds = new Set<string>();
  /** In degrees, with room for rounding. It lets the index skip the stands far to the west. */
  const widestIn = memoize(async (planId: string): Promise<number> => {
    const { widest } = await trx
      .selectFrom('record')
      .select(sql<number | null>`max(east - west)`.as('widest'))
      .where((eb) => eb.and({ plan_id: planId, entity: 'stand', deleted: 0 }))
      .executeTakeFirstOrThrow();
    return 1.01 * (widest ?? 0);
  });

  return {
    versionFloor: server.version_floor,
    epoch: server.epoch,
    author: server.email,

    async holdPlans() {
      // A repeated request must find the first one's receipts, even if the user has no plan.
      await holdAccount(trx, accountId);
      const rows = await trx
        .selectFrom('plan')
        .innerJoin('assignment', 'assignment.plan_id', 'plan.id')
        .where('account_id', '=', accountId)
        .select(['plan.id', 'plan.version', 'changed_at as changedAt', 'assignment.active'])
        .orderBy('plan.id')
        .forNoKeyUpdate('plan')
        .execute();
      rows.forEach((row) => heldPlanIds.add(row.id));
      return rows.map(({ active, ...plan }) => ({ ...plan, assigned: active === 1 }));
    },

    async findRecords(ids) {
      const rows = await inChunks(ids, (part) => records.where('id', 'in', part).execute());
      return rows.filter(isHeld).map(entryOf);
    },

    async findChildren(parentIds) {
      const rows = await inChunks(parentIds, (part) =>
        records.where('parent_id', 'in', part).where('deleted', '=', 0).execute(),
      );
      return rows.filter(isHeld).map(entryOf);
    },

    async findStands(planId, [west, south, east, north]) {
      // One look-up is quicker than finding the widest stand first.
      const reach = searchedPlanIds.has(planId) ? await widestIn(planId) : WHOLE_WORLD_DEG;
      searchedPlanIds.add(planId);
      const rows = await records
        .where((eb) => eb.and({ plan_id: planId, entity: 'stand', deleted: 0 }))
        .where('west', '>=', west - reach)
        .where('west', '<=', east)
        .where('east', '>=', west)
        .where('south', '<=', north)
        .where('north', '>=', south)
        .execute();
      return rows.filter(isHeld).map(entryOf);
    },

    async findReceipts(changeIds) {
      const rows = await inChunks(changeIds, (part) =>
        trx
          .selectFrom('receipt')
          .selectAll()
          .where('account_id', '=', accountId)
          .where('change_id', 'in', part.map(escaped))
          .execute(),
      );
      return rows.map((row) => ({
        changeId: unescaped(row.change_id),
        entity: row.entity,
        entityId: row.entity_id,
        version: row.version,
        at: row.at ?? undefined,
        refusal: row.refusal ? JSON.parse(row.refusal) : undefined,
      }));
    },

    async write({ entries, receipts, history }) {
      await writeRecords(trx, entries);
      const receiptRows = receipts.map((receipt) => ({
        account_id: accountId,
        change_id: escaped(receipt.changeId),
        entity: receipt.entity,
        entity_id: receipt.entityId,
        version: receipt.version,
        at: receipt.at ?? null,
        refusal: receipt.refusal ? JSON.stringify(receipt.refusal) : null,
      }));
      await inChunks(receiptRows, (part) => withRows(trx.insertInto('receipt'), part).execute());
      await writeHistory(trx, history, { account_id: accountId, epoch: server.epoch });
      for (const { planId, version, at } of Object.values(keyBy(history, 'planId'))) {
        await trx
          .updateTable('plan')
          .set({ version, changed_at: at })
          .where('id', '=', planId)
          .execute();
      }
    },
  };
}

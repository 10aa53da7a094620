import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';

import type { SentAction } from '@/domain/sync/queued-action';
import { ROWS_PER_STATEMENT, type Database } from '@/services/database/tables';
import { withRows } from '@/utils/with-rows';

const KEPT_MS = 90 * 24 * 60 * 60 * 1000;

/** Oldest first. With `limit`, the newest so many. */
export async function readSentActions(
  db: Database,
  owner: { user_id: string; plan_id: string },
  limit = -1,
): Promise<SentAction[]> {
  const rows = await db
    .selectFrom('sent_action')
    .select('json')
    .where((eb) => eb.and(owner))
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => JSON.parse(row.json)).reverse();
}

/** Age goes by the server's clock, so a wrong one on the device cannot end the 90 days early. */
export async function keepSentActions(
  trx: Database,
  user_id: string,
  actions: readonly SentAction[],
): Promise<void> {
  const newest = maxBy(actions, 'applied.at');
  if (!newest) return;
  for (const part of chunk(actions, ROWS_PER_STATEMENT)) {
    const rows = part.map((action) => ({
      user_id,
      plan_id: action.planId,
      at: action.applied.at,
      seq: action.seq,
      json: JSON.stringify(action),
    }));
    await withRows(trx.replaceInto('sent_action'), rows).execute();
  }
  await trx
    .deleteFrom('sent_action')
    .where((eb) => eb.and({ user_id, plan_id: newest.planId }))
    .where('at', '<', new Date(Date.parse(newest.applied.at) - KEPT_MS).toISOString())
    .execute();
}

export async function forgetSentActions(
  trx: Database,
  user_id: string,
  actions: readonly SentAction[],
): Promise<void> {
  for (const part of chunk(actions, ROWS_PER_STATEMENT)) {
    const seqs = part.map(({ seq }) => seq);
    await trx
      .deleteFrom('sent_action')
      .where('user_id', '=', user_id)
      .where('seq', 'in', seqs)
      .execute();
  }
}

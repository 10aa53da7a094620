import type { Point } from '@/domain/schema/standing';
import { HISTORY_PAGE, type HistoryQuery } from '@/domain/schema/history';
import type { HistoryWrite } from '@/domain/sync/server/sync-storage';
import { withRows } from '@/utils/with-rows';

import { inChunks } from './in-chunks';
import type { Database } from './tables';

export async function writeHistory(
  trx: Database,
  writes: readonly HistoryWrite[],
  author: { account_id: string; epoch: string },
): Promise<void> {
  const rows = writes.map(({ planId, version, at, action }) => ({
    ...author,
    plan_id: planId,
    version,
    at,
    json: JSON.stringify(action),
  }));
  await inChunks(rows, (part) => withRows(trx.insertInto('history'), part).execute());
  const links = writes.flatMap(({ planId, version, standIds }) =>
    standIds.map((stand_id) => ({ stand_id, plan_id: planId, version })),
  );
  await inChunks(links, (part) => withRows(trx.insertInto('stand_history'), part).execute());
}

/** One page, newest first, joined from the stored JSON without parsing it. */
export async function readHistoryJson(
  db: Database,
  planId: string,
  { standId, before = Number.MAX_SAFE_INTEGER, limit = HISTORY_PAGE.usual }: HistoryQuery,
): Promise<string> {
  let page = db
    .selectFrom('history')
    .select((eb) => ['version', eb.fn<number>('length', ['json']).as('bytes')])
    .where('plan_id', '=', planId)
    .where('version', '<', before)
    .orderBy('version', 'desc')
    .limit(limit);
  if (standId !== undefined) {
    const ofStand = db.selectFrom('stand_history').select('stand_history.version');
    page = page.where(
      'version',
      'in',
      ofStand.where('stand_id', '=', standId).where('stand_history.plan_id', '=', planId),
    );
  }

  // Outlines make some entries large, so a page also ends at a size.
  const sizes = await page.execute();
  let bytes = 0;
  const fitting = sizes.filter(
    (size, index) => (bytes += size.bytes) <= HISTORY_PAGE.bytes || index === 0,
  );
  if (fitting.length === 0) return '[]';
  const rows = await db
    .selectFrom('history')
    .innerJoin('account', 'account.id', 'history.account_id')
    .select(['version', 'at', 'email as by', 'epoch', 'json'])
    .where('plan_id', '=', planId)
    .where(
      'version',
      'in',
      fitting.map(({ version }) => version),
    )
    .orderBy('version', 'desc')
    .execute();
  const entries = rows.map(
    ({ json, ...about }) => `${JSON.stringify(about).slice(0, -1)},${json.slice(1)}`,
  );
  return `[${entries.join()}]`;
}

/** Whether the plan's history passes through the point. */
export async function holdsPoint(
  db: Database,
  plan: { readonly id: string; readonly version: number },
  { version, changedAt }: Point,
): Promise<boolean> {
  if (version > plan.version) return false;
  if (changedAt === undefined) return true;
  const latest = await db
    .selectFrom('history')
    .select(['version', 'at'])
    .where('plan_id', '=', plan.id)
    .where('version', '<=', version)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ? latest.version === version && latest.at === changedAt : changedAt === null;
}

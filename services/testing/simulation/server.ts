import { Kysely } from 'kysely';

import { joinedJson } from '@/domain/records/geometry-apart';
import { minimalResults } from '@/domain/sync/server/minimal-results';
import { accountOfAccessToken, refreshSignIn, startSignIn } from '@/server/accounts/tokens';
import { applySync } from '@/server/plans/apply-sync';
import { readBundleJson } from '@/server/plans/bundle-json';
import { assignPlan, createPlan, findPlans, isAssigned, unassignPlan } from '@/server/plans/plans';
import { requireReached, standingOf } from '@/server/plans/standing';
import { HttpError } from '@/server/routes/errors';
import { reachedIn } from '@/server/routes/reached-header';
import { startEpoch } from '@/server/storage/epoch';
import { readHistoryJson } from '@/server/storage/history';
import { migrate } from '@/server/storage/migrations';
import { selectRecords } from '@/server/storage/records';
import { sqliteDialect } from '@/server/storage/sqlite-dialect';

const PLAN_TABLES = ['record', 'geometry', 'receipt', 'history', 'stand_history'];

const refusal = (status, error) => ({ status, data: JSON.stringify({ error, message: error }) });
const answer = (body) => ({ status: 200, data: JSON.stringify(body) });

/** The server's own storage, tokens and sync logic on SQLite in memory, without HTTP. */
export async function simulatedServer(plan, onSync = async () => {}) {
  const db = new Kysely({ dialect: sqliteDialect(':memory:') });
  await migrate(db);
  await createPlan(db, plan);
  const time = { ms: Date.parse('2027-05-03T08:00:00Z') };

  async function route(accountId, { url, data, params, headers }, dies) {
    const reached = reachedIn({ headers });
    if (url === '/plans') return answer(await findPlans(db, { accountId }));
    if (url === '/sync') {
      const changes = JSON.parse(data);
      const results = await db.transaction().execute(async (trx) => {
        const applied = await applySync(trx, { accountId, changes, reached, clock: () => time.ms });
        if (dies) throw dies;
        return applied;
      });
      await onSync(accountId, changes, results);
      return answer(headers.Prefer ? minimalResults(results) : results);
    }
    if (url.endsWith('standing'))
      return answer({ standing: await standingOf(db, accountId, reached) });
    await requireReached(db, accountId, reached);
    const json = url.endsWith('history')
      ? (await isAssigned(db, plan.id, accountId)) && (await readHistoryJson(db, plan.id, params))
      : await readBundleJson(db, { planId: plan.id, accountId, since: params.since });
    return json ? { status: 200, data: json } : refusal(404, 'notFound');
  }

  const server = {
    db,
    time,
    close: () => db.destroy(),
    assign: (accountId, assigned) => (assigned ? assignPlan : unassignPlan)(db, plan.id, accountId),

    async addUser(id) {
      const account = { id, email: `${id}@example.com`, password_hash: '' };
      await db.insertInto('account').values(account).execute();
      await server.assign(id, true);
      return startSignIn(db, id, time.ms);
    },

    async entries() {
      const rows = await selectRecords(db).execute();
      // Copied, since under jest the driver's arrays are of another realm and equal none of ours.
      return [...rows].map(({ entity, fields, geometry }) => ({
        entity,
        record: JSON.parse(joinedJson(fields, geometry)),
      }));
    },

    /** Takes a backup, and answers the function that restores it, with or without a new epoch. */
    async backUp() {
      const point = await db
        .selectFrom('plan')
        .select(['version', 'changed_at'])
        .executeTakeFirst();
      const epoch = await db.selectFrom('server').selectAll().executeTakeFirst();
      const copies = await Promise.all(
        PLAN_TABLES.map((table) => db.selectFrom(table).selectAll().execute()),
      );
      return async ({ isAnnounced = true } = {}) => {
        time.ms += 1;
        // First, so that the floor lies above every version issued, however fast this runs.
        await (isAnnounced
          ? startEpoch(db)
          : db
              .updateTable('server')
              .set({ ...epoch })
              .execute());
        await db
          .updateTable('plan')
          .set({ ...point })
          .execute();
        for (const [index, table] of PLAN_TABLES.entries()) {
          await db.deleteFrom(table).execute();
          if (copies[index].length > 0) await db.insertInto(table).values(copies[index]).execute();
        }
      };
    },

    /** Answers an axios request. `dies` is thrown just before the commit. */
    async handle(request, dies) {
      const { url, data, headers } = request;
      time.ms += 1;
      if (url === '/auth/refresh') {
        const tokens = await refreshSignIn(db, JSON.parse(data).refreshToken, time.ms);
        return tokens ? answer(tokens) : refusal(401, 'unauthorized');
      }
      const token = headers.Authorization.replace('Bearer ', '');
      const accountId = await accountOfAccessToken(db, token, time.ms);
      if (!accountId) return refusal(401, 'unauthorized');
      return route(accountId, request, dies).catch((error) => {
        if (error instanceof HttpError) return refusal(error.statusCode, error.code);
        throw error;
      });
    },
  };
  return server;
}

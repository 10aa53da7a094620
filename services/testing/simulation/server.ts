import { Kysely } from 'kysely';

import { joinedJson } from '@/domain/records/geometry-apart';
import { minimalResults } from '@/domain/sync/server/minimal-results';
import { processSync } from '@/domain/sync/server/process-sync';
import { accountOfAccessToken, refreshSignIn, startSignIn } from '@/server/accounts/tokens';
import { readBundleJson } from '@/server/plans/bundle-json';
import { assignPlan, createPlan, findPlans, unassignPlan } from '@/server/plans/plans';
import { startEpoch } from '@/server/storage/epoch';
import { migrate } from '@/server/storage/migrations';
import { selectRecords } from '@/server/storage/records';
import { sqlSyncStorage } from '@/server/storage/sql-sync-storage';
import { sqliteDialect } from '@/server/storage/sqlite-dialect';

const refusal = (status, error) => ({ status, data: JSON.stringify({ error, message: error }) });
const answer = (body) => ({ status: 200, data: JSON.stringify(body) });

/** The server's own storage, tokens and sync logic on SQLite in memory, without HTTP. */
export async function simulatedServer(plan, onSync = async () => {}) {
  const db = new Kysely({ dialect: sqliteDialect(':memory:') });
  await migrate(db);
  await createPlan(db, plan);
  const time = { ms: Date.parse('2027-05-03T08:00:00Z') };

  const sync = (accountId, changes, dies) =>
    db.transaction().execute(async (trx) => {
      const storage = await sqlSyncStorage(trx, accountId);
      const results = await processSync(storage, changes, new Date(time.ms).toISOString());
      if (dies) throw dies;
      return results;
    });

  const server = {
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

    /** Takes a backup, and answers the function that restores it. */
    async backUp() {
      const { version } = await db.selectFrom('plan').select('version').executeTakeFirst();
      const record = await db.selectFrom('record').selectAll().execute();
      const geometry = await db.selectFrom('geometry').selectAll().execute();
      const receipt = await db.selectFrom('receipt').selectAll().execute();
      return async () => {
        // First, so that the floor lies above every version issued, however fast this runs.
        await startEpoch(db);
        await db.updateTable('plan').set({ version }).execute();
        for (const [table, rows] of Object.entries({ record, geometry, receipt })) {
          await db.deleteFrom(table).execute();
          if (rows.length > 0) await db.insertInto(table).values(rows).execute();
        }
      };
    },

    /** Answers an axios request. `dies` is thrown just before the commit. */
    async handle({ url, data, params, headers }, dies) {
      time.ms += 1;
      if (url === '/auth/refresh') {
        const tokens = await refreshSignIn(db, JSON.parse(data).refreshToken, time.ms);
        return tokens ? answer(tokens) : refusal(401, 'unauthorized');
      }
      const token = headers.Authorization.replace('Bearer ', '');
      const accountId = await accountOfAccessToken(db, token, time.ms);
      if (!accountId) return refusal(401, 'unauthorized');
      if (url === '/plans') return answer(await findPlans(db, { accountId }));
      if (url === '/sync') {
        const changes = JSON.parse(data);
        const results = await sync(accountId, changes, dies);
        await onSync(accountId, changes, results);
        return answer(headers.Prefer ? minimalResults(results) : results);
      }
      const json = await readBundleJson(db, { planId: plan.id, accountId, since: params.since });
      return json ? { status: 200, data: json } : refusal(404, 'notFound');
    },
  };
  return server;
}

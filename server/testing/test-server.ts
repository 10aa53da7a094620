import { randomUUID } from 'node:crypto';

import { hashPassword } from '@/server/accounts/passwords';
import { buildApp } from '@/server/app';
import { assignPlan, createPlan } from '@/server/plans/plans';
import { openDatabase } from '@/server/storage/open-database';
import { createApiClient } from '@/services/api/api-client';

import { testStorage } from './test-storage';

export const PASSWORD = 'a long test password';

/** A hash names its own cost, so the server checks this one in a moment instead of 0.2 s. */
export const cheapHashOf = (password) => hashPassword(password, { N: 16, r: 1, p: 1 });

/** The real server, on loopback, with a database of its own. */
export async function startTestServer(options = {}, givenStorage) {
  const storage = givenStorage ?? (await testStorage());
  const { dataDir } = storage;
  const db = await openDatabase(storage);
  const time = { offsetMs: 0 };
  const app = await buildApp({ db, dataDir, clock: () => Date.now() + time.offsetMs }, options);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function signIn(email, password = PASSWORD) {
    const client = createApiClient(url);
    const holder = {
      tokens: await client.logIn({ email, password }),
      replace: async (tokens) => void (holder.tokens = tokens),
    };
    return { holder, userId: holder.tokens.userId, api: client.signedIn(holder) };
  }

  return {
    url,
    app,
    db,
    dataDir,
    storage,
    time,
    signIn,
    addPlan: (plan) => createPlan(db, plan),
    async addPlanner(email, planIds = []) {
      const account = { id: randomUUID(), email, password_hash: await cheapHashOf(PASSWORD) };
      await db.insertInto('account').values(account).execute();
      for (const planId of planIds) await assignPlan(db, planId, account.id);
      return signIn(email);
    },
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await db.destroy();
      await storage.remove();
    },
  };
}

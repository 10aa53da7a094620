import { randomUUID } from 'node:crypto';

import { upsert } from '@/domain/commands/command';
import { rowOfStands, treatment } from '@/domain/testing/fixtures';
import { addAccount } from '@/server/accounts/accounts';
import { assignPlan, createPlan } from '@/server/plans/plans';
import { openDatabase } from '@/server/storage/open-database';
import { createApiClient } from '@/services/api/api-client';

import { startServerProcess } from './processes';
import { PASSWORD } from './test-server';
import { testStorage } from './test-storage';

const plan = rowOfStands(40);
const EMAILS = ['a@example.com', 'b@example.com'];

let storage, servers, db, colleagues, onePlanner;
beforeAll(async () => {
  storage = await testStorage();
  expect(storage.databaseUrl).toBeDefined();
  servers = await Promise.all(EMAILS.map(() => startServerProcess(storage.environment)));
  db = await openDatabase(storage);
  await createPlan(db, plan);
  for (const email of EMAILS) {
    await assignPlan(db, plan.id, await addAccount(db, { email, password: PASSWORD }));
  }
  async function signIn({ url }, email) {
    const client = createApiClient(url);
    return client.signedIn({ tokens: await client.logIn({ email, password: PASSWORD }) });
  }
  colleagues = await Promise.all(servers.map((server, index) => signIn(server, EMAILS[index])));
  onePlanner = await Promise.all(servers.map((server) => signIn(server, EMAILS[0])));
});
afterAll(async () => {
  await Promise.all([...servers.map((server) => server.stop()), db.destroy()]);
  await storage.remove();
});

/** Sends one change to each server at once. */
async function race(apis, changeOf) {
  const results = await Promise.all(apis.map((api, index) => api.postChanges([changeOf(index)])));
  return results.map(([result]) => result.reason ?? result.status).sort();
}

it('accepts exactly one of two edits from the same base', async () => {
  for (const id of plan.standIds) {
    const edit = (ageYears) => ({ ...upsert('stand', id, { ageYears }), baseVersion: 1 });
    expect(await race(colleagues, edit)).toEqual(['ok', 'stale']);
  }
});

it('never admits "No action" beside a thinning', async () => {
  for (const id of plan.standIds) {
    const fields = [treatment(id, { category: 'noAction' }), treatment(id)];
    const add = (index) => ({
      ...upsert('treatment', randomUUID(), fields[index]),
      baseVersion: 0,
    });
    expect(await race(colleagues, add)).toEqual(['ok', 'rule']);
  }
  expect((await colleagues[0].fetchBundle(plan.id)).treatments).toHaveLength(plan.standIds.length);
});

it('applies a request once when it reaches both servers', async () => {
  for (const targetId of plan.standIds) {
    const note = upsert('note', randomUUID(), { targetType: 'stand', targetId, text: 'Once' });
    expect(await race(onePlanner, () => ({ ...note, id: targetId, baseVersion: 0 }))).toEqual([
      'ok',
      'ok',
    ]);
  }
  expect((await onePlanner[0].fetchBundle(plan.id)).notes).toHaveLength(plan.standIds.length);
});

it('sets up an empty database once when many open it together', async () => {
  const empty = await testStorage();
  const opened = await Promise.all(Array.from({ length: 6 }, () => openDatabase(empty)));
  expect(await opened[0].selectFrom('server').selectAll().execute()).toHaveLength(1);
  await Promise.all(opened.map((each) => each.destroy()));
  await empty.remove();
});

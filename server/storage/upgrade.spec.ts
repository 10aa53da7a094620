import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';

import { editStand } from '@/domain/commands/edit-stand';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { entriesOf } from '@/domain/sync/bundle';
import { cardsOf } from '@/domain/sync/conflicts/cards';
import { square } from '@/domain/testing/fixtures';
import { startTestServer } from '@/server/testing/test-server';
import { createApiClient } from '@/services/api/api-client';
import { sqliteFile } from '@/services/testing/sqlite-file';
import { testDevice } from '@/services/testing/test-device';
import { releasedDevice, releasedServer, SHOWN } from '@/testing/format-1/open';

import { openDatabase } from './open-database';

const { tokens, standIds, bundle } = SHOWN;
const planId = bundle.plan.id;
const inOrder = (entries) => sortBy(entries, 'record.id');

let storage, server;
beforeEach(async () => (storage = await releasedServer()));
afterEach(async () => {
  await (server ? server.stop() : storage.remove());
  server = undefined;
});

/** Starts the server on the old database, for a planner who signed in before the upgrade. */
async function upgraded() {
  server = await startTestServer({}, storage);
  const holder = { tokens, replace: async (next) => void (holder.tokens = next) };
  return createApiClient(server.url).signedIn(holder);
}

async function expectWhole(api) {
  const fetched = await api.fetchBundle(planId, { since: 0 });
  expect(fetched.plan).toMatchObject(bundle.plan);
  expect(inOrder(entriesOf(fetched))).toEqual(inOrder(entriesOf(bundle)));
}

it("opens the first release's database whole, with its sign-ins and passwords", async () => {
  await expectWhole(await upgraded());
  await expectWhole((await server.signIn('bo@example.com')).api);
});

it("syncs the first release's queue, and applies nothing twice", async () => {
  const api = await upgraded();
  const file = await releasedDevice(sqliteFile());
  const device = await testDevice({ api, planId, userId: tokens.userId, file });

  const { stands, notes } = await api.fetchBundle(planId);
  const stand = (index) => stands.find(({ id }) => id === standIds[index]);
  expect(stand(0)).toMatchObject({ meanHeightM: 19, version: 3 });
  expect(stand(1).ageYears).toBe(50);
  expect(stands.map(({ areaHa }) => areaHa).sort()).toEqual([0.5, 0.5, 1, 1]);
  expect(notes.map(({ text }) => text)).toContain('Bommen är låst');
  expect(cardsOf(await device.view(), device.replica.queue)).toMatchObject([
    { kind: 'conflict', actions: [{ changes: [{ payload: { ageYears: 60 } }] }] },
  ]);
  expect(device.replica.queue).toHaveLength(1);
});

it("writes a stand's outline only when it changes, on device and server", async () => {
  const api = await upgraded();
  const device = await testDevice({ api, planId, userId: tokens.userId });
  const [id] = standIds;
  // Space that JSON allows marks the stored text, and a rewrite would take it away.
  const databases = [server.db, device.db];
  for (const db of databases) await sql`update geometry set json = ' ' || json`.execute(db);
  async function countRewritten() {
    await device.sync();
    const rewritten = sql`select id from geometry where json not like ' %'`;
    return Promise.all(databases.map(async (db) => (await rewritten.execute(db)).rows.length));
  }

  await device.run(editStand(id, { ageYears: 80 }));
  expect(await countRewritten()).toEqual([0, 0]);
  await device.run(reshapeStands({ [id]: square(0, 0, 90) }));
  expect(await countRewritten()).toEqual([1, 1]);
  await device.restart();
  const onServer = (await api.fetchBundle(planId)).stands.find((stand) => stand.id === id);
  expect(onServer).toMatchObject({ ageYears: 80, geometry: square(0, 0, 90) });
  expect((await device.records()).get('stand', id)).toEqual(onServer);
});

it('refuses a database from a newer release, and leaves it as it is', async () => {
  const db = await openDatabase(storage);
  await sql`insert into migration values (1000)`.execute(db);
  await db.updateTable('server').set({ is_backup: 1 }).execute();
  const before = await db.selectFrom('server').selectAll().execute();
  await expect(openDatabase(storage)).rejects.toThrow('newer release');
  expect(await db.selectFrom('server').selectAll().execute()).toEqual(before);
  await db.destroy();
});

it('loses nothing when it is killed halfway through the upgrade', async () => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/testing/die-migrating.ts'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, ...storage.environment },
  });
  const [[, signal], [output]] = await Promise.all([
    once(child, 'exit'),
    once(child.stdout, 'data'),
  ]);
  expect([signal, String(output)]).toEqual(['SIGKILL', 'halfway']);
  // Migration 2 would fail on a table or column that the killed run had left behind.
  await expectWhole(await upgraded());
});

import { copyFileSync, cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { sql } from 'kysely';

import { editStand } from '@/domain/commands/edit-stand';
import { rowOfStands } from '@/domain/testing/fixtures';
import { addAccount, disableAccount, setPassword } from '@/server/accounts/accounts';
import { unassignPlan } from '@/server/plans/plans';
import { runProgram } from '@/server/testing/processes';
import { PASSWORD, startTestServer } from '@/server/testing/test-server';
import { testStorage } from '@/server/testing/test-storage';
import { createApiClient } from '@/services/api/api-client';
import { testDevice } from '@/services/testing/test-device';

import { backUp } from './backup';
import { refuseDamaged } from './damage';
import { openDatabase, sqlitePathIn } from './open-database';
import { restore } from './restore';

let storage, shelf, server, plan, anna, bo, file, path;
const start = async () => (server = await startTestServer({}, { ...storage, remove: () => {} }));
async function stop() {
  await server?.stop();
  server = undefined;
}

beforeEach(async () => {
  [storage, shelf] = [await testStorage(''), await testStorage('')];
  [path, file] = [sqlitePathIn(storage.dataDir), join(shelf.dataDir, 'backup.sqlite')];
  await start();
  plan = rowOfStands();
  await server.addPlan(plan);
  anna = await server.addPlanner('anna@example.com', [plan.id]);
  bo = await server.addPlanner('bo@example.com', [plan.id]);
  await backUp(storage, file);
});
afterEach(async () => {
  await stop();
  await Promise.all([storage.remove(), shelf.remove()]);
});

async function deviceWithLaterEdit() {
  const api = { ...anna.api };
  const device = await testDevice({ api, userId: anna.userId, planId: plan.id });
  await device.run(editStand(plan.standIds[0], { ageYears: 70 }));
  await device.sync();
  /** Signs in again, syncs, and answers with the server's ages. */
  return async () => {
    Object.assign(api, (await server.signIn('anna@example.com')).api);
    await device.sync();
    return (await api.fetchBundle(plan.id)).stands.map(({ ageYears }) => ageYears).sort();
  };
}

it('restores by command, sets the old files aside, and gets later work from a device', async () => {
  const syncAgain = await deviceWithLaterEdit();
  const run = () => runProgram('server/admin/main.ts', ['restore', file], storage.environment);
  expect(await run()).toMatchObject({ code: 1, stderr: expect.stringMatching('Stop the server') });
  await stop();
  const old = readFileSync(path);
  expect(await run()).toMatchObject({ code: 0, stdout: expect.stringMatching('old files are in') });

  const [, aside, ...others] = readdirSync(storage.dataDir).sort();
  expect(others).toEqual([]);
  expect(readFileSync(sqlitePathIn(join(storage.dataDir, aside))).equals(old)).toBe(true);
  expect(statSync(path).mode & 0o777).toBe(0o600);
  await start();
  const { api } = await server.signIn('bo@example.com');
  expect(await api.fetchHistory(plan.id)).toEqual([]);
  expect(await syncAgain()).toEqual([45, 45, 70]);
});

it('keeps later passwords, accounts and assignments, and ends every sign-in', async () => {
  const cleo = await server.addPlanner('cleo@example.com', [plan.id]);
  await server.addPlan({ name: 'Later' });
  await setPassword(server.db, anna.userId, 'a newer password');
  await unassignPlan(server.db, plan.id, anna.userId);
  await disableAccount(server.db, bo.userId);
  await stop();
  const report = (await restore(storage, file)).join('\n');
  expect(report).toMatch(/"Test plan" was taken from anna@.*\n"Later" is not in the backup/);

  await start();
  for (const email of ['anna@example.com', 'bo@example.com'])
    await expect(server.signIn(email)).rejects.toMatchObject({ status: 401 });
  const { api } = await server.signIn('anna@example.com', 'a newer password');
  expect(await api.listPlans()).toEqual([]);
  const again = await server.signIn('cleo@example.com');
  expect([again.userId, (await again.api.listPlans()).length]).toEqual([cleo.userId, 1]);
  const old = createApiClient(server.url).signedIn(anna.holder);
  await expect(old.listPlans()).rejects.toMatchObject({ status: 401 });
});

it('restores over a database that cannot be read, where a lost account keeps its id', async () => {
  const credentials = { email: 'cleo@example.com', password: PASSWORD };
  const id = await addAccount(server.db, credentials);
  await stop();
  writeFileSync(path, 'x'.repeat(8192));
  expect((await restore(storage, file)).join()).toMatch('No earlier database could be read');
  await start();
  expect(await addAccount(server.db, credentials)).toBe(id);
});

it.each([
  ['cut short', /no sound backup/, () => writeFileSync(file, readFileSync(file).subarray(0, 9000))],
  ['empty', /not from this server/, () => writeFileSync(file, '')],
  ['no database', /not a database/, () => writeFileSync(file, 'number;age\n'.repeat(100))],
  [
    'from a newer release',
    /newer release/,
    () => {
      const database = new DatabaseSync(file);
      database.exec('insert into migration values (1000)');
      database.close();
    },
  ],
])('changes nothing when the backup is %s', async (_, message, spoil) => {
  await stop();
  const old = readFileSync(path);
  spoil();
  await expect(restore(storage, file)).rejects.toThrow(message);
  expect(readFileSync(path).equals(old)).toBe(true);
  expect(readdirSync(storage.dataDir).filter((name) => !/-(wal|shm)$/.test(name))).toHaveLength(1);
});

it('ends every sign-in when the backup is copied into place by hand', async () => {
  await stop();
  copyFileSync(file, path);
  await start();
  const old = createApiClient(server.url).signedIn(anna.holder);
  await expect(old.listPlans()).rejects.toMatchObject({ status: 401 });
});

it('gets later work back when the data folder is copied back with no other step', async () => {
  await stop();
  cpSync(storage.dataDir, shelf.dataDir, { recursive: true });
  await start();
  anna = await server.signIn('anna@example.com');
  const syncAgain = await deviceWithLaterEdit();
  await stop();
  cpSync(shelf.dataDir, storage.dataDir, { recursive: true });
  await start();
  expect(await syncAgain()).toEqual([45, 45, 70]);
});

describe('a -wal file that is left from another database', () => {
  async function leaveWalBeside(database) {
    await server.addPlan(rowOfStands(300));
    await sql`pragma wal_checkpoint(truncate)`.execute(server.db);
    await server.addPlan(rowOfStands(30));
    const wal = readFileSync(`${path}-wal`);
    await stop();
    writeFileSync(path, database);
    writeFileSync(`${path}-wal`, wal);
  }

  it('is refused before it can damage a backup', async () => {
    await leaveWalBeside(readFileSync(file));
    await expect(openDatabase(storage)).rejects.toThrow('left from another database');
    expect(readFileSync(path).equals(readFileSync(file))).toBe(true);
    await restore(storage, file);
    expect(() => refuseDamaged(path)).not.toThrow();
  });

  it('keeps the server from starting on a copy that it has damaged', async () => {
    await stop();
    const copy = readFileSync(path);
    await start();
    await leaveWalBeside(copy);
    const { code, stderr } = await runProgram('server/serve.ts', [], storage.environment);
    expect([code, stderr]).toEqual([1, expect.stringMatching('forestry-admin restore')]);
  });
});

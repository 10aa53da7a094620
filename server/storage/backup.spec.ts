import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { upsert } from '@/domain/commands/command';
import { editStand } from '@/domain/commands/edit-stand';
import { rowOfStands } from '@/domain/testing/fixtures';
import { runProgram } from '@/server/testing/processes';
import { startTestServer } from '@/server/testing/test-server';
import { testStorage } from '@/server/testing/test-storage';
import { testDevice } from '@/services/testing/test-device';

import { backUp } from './backup';
import { sqlitePathIn } from './open-database';

const EMAIL = 'a@example.com';
const embedded = () => testStorage('');

let servers, plan, api, file;
beforeEach(async () => {
  servers = [await startTestServer({}, await embedded())];
  plan = rowOfStands();
  await servers[0].addPlan(plan);
  ({ api } = await servers[0].addPlanner(EMAIL, [plan.id]));
  file = join(servers[0].dataDir, 'backup.sqlite');
});
afterEach(() => Promise.all(servers.map((server) => server.stop())));

async function restored() {
  const storage = await embedded();
  copyFileSync(file, sqlitePathIn(storage.dataDir));
  servers.push(await startTestServer({}, storage));
  return (await servers.at(-1).signIn(EMAIL)).api;
}

/** Sets the first two stands' age in one group, and answers with their new version. */
async function setAges(on, baseVersion, ageYears) {
  const changes = plan.standIds
    .slice(0, 2)
    .map((id) => ({ ...upsert('stand', id, { ageYears }), baseVersion, groupId: 'both' }));
  const results = await on.postChanges(changes);
  expect(results).toMatchObject([{ status: 'ok' }, { status: 'ok' }]);
  return results[0].serverVersion;
}

it('restores a backup taken amid changes, and a device ahead of it keeps its queue', async () => {
  let done = false;
  let version = await setAges(api, 1, 1);
  const backup = runProgram(
    'server/admin/main.ts',
    ['backup', file],
    servers[0].storage.environment,
  );
  backup.finally(() => (done = true));
  while (!done) version = await setAges(api, version, version % 900);
  expect(await backup).toMatchObject({ code: 0 });
  await setAges(api, version, 999);

  const link = { ...api };
  const device = await testDevice({ api: link, planId: plan.id });
  await device.run(editStand(plan.standIds[2], { ageYears: 70 }));
  Object.assign(link, await restored());
  await device.sync();

  const { stands } = await link.fetchBundle(plan.id);
  const ages = plan.standIds.map((id) => stands.find((stand) => stand.id === id).ageYears);
  expect(ages).toEqual([ages[0], ages[0], 70]);
  expect(ages[0]).toBeLessThan(999);
  const records = await device.records();
  expect(plan.standIds.map((id) => records.get('stand', id).ageYears)).toEqual(ages);
});

it('gives each restore of one backup its own epoch and higher versions', async () => {
  await backUp(servers[0].storage, file);
  const [epochs, versions] = [new Set(), []];
  for (const start of [() => api, restored, restored]) {
    const on = await start();
    epochs.add((await on.listPlans())[0].epoch);
    versions.push(await setAges(on, 1, 50));
  }
  expect(epochs.size).toBe(3);
  expect(versions[1]).toBeGreaterThan(1e12);
  expect(versions[2]).toBeGreaterThan(versions[1]);
});

it('writes over no file, and does not back up a folder that has no database', async () => {
  const { storage, dataDir } = servers[0];
  await expect(backUp(storage, sqlitePathIn(dataDir))).rejects.toThrow('exists already');
  await expect(backUp({ dataDir: join(dataDir, 'typo') }, file)).rejects.toThrow('no database');
});

import { join } from 'node:path';

import { DEMO_EMAILS, DEMO_PASSWORD } from '@/server/demo/demo-accounts';
import { backUp } from '@/server/storage/backup';
import { restore } from '@/server/storage/restore';
import { applyWork } from '@/server/work-file/apply-work';
import { readWorkFile } from '@/server/work-file/read-work-file';
import { rowOfStands } from '@/domain/testing/fixtures';
import { accountIdOf } from '@/server/accounts/accounts';
import { assignPlan } from '@/server/plans/plans';

import { expect, test } from './support/fixtures';

async function enter(planner, stand, label, value) {
  await planner.tapStand(stand);
  await planner.tap(/^Age/);
  await planner.page.getByLabel(label).fill(value);
  await planner.tap('Save');
}

/** Takes a backup, and answers the function that restores it as the operator's command does. */
async function backUpServer(server) {
  const file = join(server.dataDir, 'backup.sqlite');
  await backUp(server.storage, file);
  return () => server.restart(() => restore(server.storage, file));
}

async function comeBack(planner, email) {
  await planner.goOnline();
  await planner.signIn(email);
}

test('two devices bring their work back to a restored server, and only a real clash is shown', async ({
  planner,
  page,
  newPlanner,
  server,
  demo,
}) => {
  const stand = await demo.stand('2');
  const colleague = await newPlanner();
  const restoreBackup = await backUpServer(server);
  await planner.start();
  await enter(planner, stand, 'Age (years)', '150');
  await planner.tap(/^Age/);
  await page.getByLabel('Mean height (m)').fill('21');
  await planner.tap('Save');
  await expect.poll(async () => (await demo.stand('2')).meanHeightM).toBe(21);
  await planner.goOffline();
  await colleague.start(demo.plan.name, DEMO_EMAILS[1]);
  await enter(colleague, stand, 'Age (years)', '160');
  await expect.poll(async () => (await demo.stand('2')).ageYears).toBe(160);
  await colleague.goOffline();
  await restoreBackup();
  const { api } = await server.signIn(DEMO_EMAILS[1], DEMO_PASSWORD);
  const onServer = async () =>
    (await api.fetchBundle(demo.plan.id)).stands.find(({ id }) => id === stand.id);
  expect(await onServer()).toEqual(stand);

  await comeBack(colleague, DEMO_EMAILS[1]);
  await expect.poll(async () => (await onServer()).ageYears).toBe(160);
  const { version } = await onServer();
  const payload = { meanHeightM: 25 };
  await api.postChanges([
    { entity: 'stand', entityId: stand.id, op: 'upsert', payload, baseVersion: version },
  ]);

  await comeBack(planner, DEMO_EMAILS[0]);
  await planner.tap(/^Sync/, 'tab');
  const notice = page.getByText('had lost 2 of your changes').filter({ visible: true });
  await expect(notice.first()).toBeVisible();
  await expect(page.getByLabel('Mean height (m): Mine 21, Server 25')).toBeVisible();
  await expect(page.getByLabel(/^Age \(years\): Mine/)).toHaveCount(0);
  await planner.tap('Keep mine');
  await expect(page.getByText('Nothing is waiting to sync')).toBeVisible();
  await planner.tap('OK');
  await expect(notice).toHaveCount(0);
  expect(await onServer()).toMatchObject({ ageYears: 160, meanHeightM: 21 });

  await colleague.tap(/^Sync/, 'tab');
  await colleague.tap('Sync now');
  await colleague.tap(/^Map/, 'tab');
  await colleague.tapStand(stand);
  await expect(colleague.page.getByRole('button', { name: /^Mean height/ })).toContainText('21');
});

test('a plan that the server has lost stays, and goes to the office in a file', async ({
  planner,
  page,
  server,
}) => {
  const restoreBackup = await backUpServer(server);
  const plan = rowOfStands();
  await server.addPlan(plan);
  await assignPlan(server.db, plan.id, await accountIdOf(server.db, DEMO_EMAILS[0]));
  await planner.start(plan.name);
  await planner.goOffline();
  await enter(planner, plan.records.get('stand', plan.standIds[1]), 'Age (years)', '150');
  await restoreBackup();
  await comeBack(planner, DEMO_EMAILS[0]);
  await planner.tap('Plans', 'tab');
  const card = page.getByRole('group', { name: plan.name });
  await expect(card).toContainText('The server no longer has this plan');
  await expect(card).toContainText('Read-only');

  await planner.goOffline();
  await planner.tap(/^Sync/, 'tab');
  const download = page.waitForEvent('download');
  await planner.tap('Save unsynced work to a file');
  await applyWork(server.db, await readWorkFile(await (await download).path()));
  const { api } = await server.signIn(DEMO_EMAILS[0], DEMO_PASSWORD);
  const remade = (await api.listPlans()).find(({ name }) => name === plan.name);
  const { stands } = await api.fetchBundle(remade.id);
  expect(stands.map(({ ageYears }) => ageYears).sort()).toEqual([150, 45, 45]);

  await planner.tap('Plans', 'tab');
  await planner.tap('Remove from device');
  await expect(page.getByText('Its unsynced changes (1) go with it')).toBeVisible();
  await planner.tap('Remove');
  await expect(card).toHaveCount(0);
  await planner.goOnline();
  await planner.tap('Refresh plans');
  await expect(card).not.toContainText('Read-only');
});

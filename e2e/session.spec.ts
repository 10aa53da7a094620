import { accountIdOf } from '@/server/accounts/accounts';
import { ACCESS_TOKEN_LIFETIME_MS } from '@/server/accounts/tokens';
import { DEMO_EMAILS } from '@/server/demo/demo-accounts';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ planner, demo }) => {
  await planner.start();
  await planner.goOffline();
  await planner.tapStand(await demo.stand('2'));
  await planner.tap('Needs review', 'radio');
  await planner.expectBanner('Offline – 1 changes pending');
});

const expectSynced = (demo) =>
  expect.poll(async () => (await demo.stand('2')).status).toBe('needsReview');

test('an expired access token is refreshed unseen', async ({ planner, server, demo }) => {
  server.time.offsetMs = 5 * 24 * ACCESS_TOKEN_LIFETIME_MS;
  await planner.goOnline();
  await expectSynced(demo);
  await planner.expectBanner(/^Synced/);
});

test('an ended sign-in leads to Sign-in with the queue kept', async ({
  planner,
  page,
  server,
  demo,
}) => {
  const { userId } = await server.signIn(DEMO_EMAILS[0], 'demo-forest');
  await server.db.deleteFrom('token').where('account_id', '=', userId).execute();
  await planner.goOnline();
  await expect(page.getByText('Sign in again to sync')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Your changes are kept on this device')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(DEMO_EMAILS[0]);
  await planner.signIn();
  await expectSynced(demo);
});

test("sign-out asks first, and the next user neither sees nor sends the first one's work", async ({
  planner,
  page,
  demo,
}) => {
  await planner.tap('Settings', 'tab');
  await planner.tap(/^Sign out/);
  await expect(page.getByRole('alertdialog')).toContainText('1 change has not reached the server');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Connect to sign in the first time')).toBeVisible();
  await planner.goOnline();

  await planner.signIn(DEMO_EMAILS[1]);
  await expect(page.getByRole('group', { name: demo.plan.name })).toContainText('Unsynced0');
  await planner.openPlan(demo.plan.name);
  await planner.expectBanner(/^Synced/);
  await planner.tapStand(await demo.stand('2'));
  await expect(page.getByRole('radio', { name: 'Needs review' })).not.toBeChecked();
  expect((await demo.stand('2')).version).toBe(1);

  await planner.tap('Settings', 'tab');
  await planner.tap(/^Sign out/);
  await planner.signIn();
  await expectSynced(demo);
});

test('signing out offline asks first, and ends the token when coverage returns', async ({
  planner,
  page,
  server,
}) => {
  const accountId = await accountIdOf(server.db, DEMO_EMAILS[0]);
  const tokens = () =>
    server.db.selectFrom('token').selectAll().where('account_id', '=', accountId).execute();
  await planner.goOnline();
  await planner.expectBanner(/^Synced/);
  await planner.goOffline();
  await planner.tap('Settings', 'tab');
  await planner.tap(/^Sign out/);
  await expect(page.getByRole('alertdialog')).toContainText(
    'You need a connection to sign in again',
  );
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('E-mail')).toBeVisible();
  expect(await tokens()).toHaveLength(2);

  await planner.goOnline();
  await expect.poll(tokens).toEqual([]);
});

import { accountIdOf } from '@/server/accounts/accounts';
import { assignPlan } from '@/server/plans/plans';
import { PASSWORD } from '@/server/testing/test-server';

import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh sign-in shows the assigned plans, or that there are none @quick', async ({
  planner,
  page,
  server,
  demo,
  newPlanner,
}) => {
  await planner.signIn();
  await expect(page.getByRole('group', { name: 'Tjäderåsen' })).toContainText(
    /Exempelby 1:4.*Stands80/,
  );
  await expect(page.getByRole('group', { name: 'Lillmossen' })).toBeVisible();

  await server.addPlanner('new@example.com');
  const newcomer = await newPlanner({ hasTouch: true });
  await newcomer.signIn('new@example.com', PASSWORD);
  await expect(newcomer.page.getByText('No plans assigned yet')).toBeVisible();

  await assignPlan(server.db, demo.plan.id, await accountIdOf(server.db, 'new@example.com'));
  const cdp = await newcomer.page.context().newCDPSession(newcomer.page);
  const touch = (type, ...ys) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: ys.map((y) => ({ x: 20, y })) });
  await touch('touchStart', 400);
  for (const y of [450, 550]) await touch('touchMove', y);
  await touch('touchEnd');
  // Sooner than the app would look by itself.
  await expect(newcomer.page.getByText('Lillmossen')).toBeVisible({ timeout: 20_000 });
});

test('edits made offline survive reloads and reach the server by themselves @quick', async ({
  planner,
  page,
  demo,
}) => {
  const stand = await demo.stand('2');
  await planner.start();
  await planner.goOffline();
  await page.reload();

  await planner.tapStand(stand);
  await planner.tap(/^Age/);
  await page.getByLabel('Age (years)').fill('131');
  await planner.tap('Save');
  await planner.tap('Needs review', 'radio');
  await planner.expectBanner('Offline – 2 changes pending');

  await page.reload();
  await planner.expectBanner('Offline – 2 changes pending');
  await planner.goOnline();
  await planner.expectBanner(/^Synced \d\d:\d\d$/);
  expect(await demo.stand('2')).toMatchObject({ ageYears: 131, status: 'needsReview' });
});

test('a refused or unreachable sign-in says why, and keeps what was typed', async ({
  planner,
  page,
}) => {
  await planner.signIn('planner@demo.example', 'wrong');
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password');

  await page.context().route('**/auth/login', (route) => route.abort());
  await planner.tap('Sign in');
  await expect(page.getByRole('alert')).toContainText('The server could not be reached');
  await expect(page.getByLabel('E-mail')).toHaveValue('planner@demo.example');

  await planner.goOffline();
  await page.reload();
  await expect(page.getByText('Connect to sign in the first time', { exact: true })).toBeVisible();
});

test('a half-filled form asks before it is left, and is offered again after a kill', async ({
  planner,
  page,
  demo,
}) => {
  await planner.start();
  await planner.tapStand(await demo.stand('2'));
  await planner.tap(/^Mean height/);
  await page.getByLabel('Mean height (m)').pressSequentially('12,5');
  await planner.tap('Back');
  await planner.tap('Keep editing');
  await planner.tap('Back');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeHidden();

  await page.goto('/');
  await planner.tap('Continue');
  await planner.tap('Save');
  await expect.poll(async () => (await demo.stand('2')).meanHeightM).toBe(12.5);
  await expect(page.getByText(/^Not saved/)).toHaveCount(0);
});

test('a second tab says why it waits, and takes over when the first closes', async ({
  planner,
  page,
  context,
}) => {
  await planner.startSignedIn();
  await expect(page.getByText('Lillmossen')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByText('Lillmossen')).toBeVisible();
});

test('an idle page looks its files up, or a private window would drop the database', async ({
  planner,
  page,
}) => {
  await page.clock.install();
  await planner.startSignedIn();
  await expect(page.getByText('Lillmossen')).toBeVisible();
  await page.evaluate(() => {
    const { prototype } = FileSystemDirectoryHandle;
    const lookUp = prototype.getDirectoryHandle;
    prototype.getDirectoryHandle = async function (name) {
      return (window.found = await lookUp.call(this, name));
    };
  });
  await page.clock.fastForward('05:00');
  await expect.poll(() => page.evaluate(() => window.found?.name)).toBe('expo-sqlite');
});

test('a failing server reads neither as no plans nor as no connection', async ({
  planner,
  page,
}) => {
  const fail = (route) => route.fulfill({ status: 502, body: 'Bad Gateway' });
  await page.route('**/plans', fail);
  await planner.startSignedIn();
  await expect(page.getByText('Your plans could not be fetched')).toBeVisible();
  await expect(page.getByText('No plans assigned yet')).toHaveCount(0);

  await page.unroute('**/plans');
  await page.route(/\/(bundle|tiles)/, fail);
  await planner.tap('Refresh plans');
  await page.getByRole('group', { name: 'Lillmossen' }).getByRole('switch').click();
  await expect(page.getByText('The download failed')).toBeVisible();
  await expect(page.getByText('Waiting for the server')).toBeVisible();
  await expect(page.getByText(/connection|could not be reached/)).toHaveCount(0);
});

import { innerPoint } from '@/domain/geometry/inner-point';
import { writeRecords } from '@/server/storage/records';

import { expect, test } from './support/fixtures';

const PLAIN_HTTP_HEADERS =
  /^(accept.*|connection|content-(type|length)|host|origin|referer|user-agent|sec-.*|range|if-match|prefer|api-level|plan-reached)$/;

test('calls to the API carry no identifier, and no position that was not saved @quick', async ({
  planner,
  page,
  context,
  demo,
}) => {
  const stand = await demo.stand('2');
  const [longitude, latitude] = innerPoint(stand.geometry);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude, latitude, accuracy: 5 });
  const calls = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && calls.push(request));

  await planner.signIn();
  await planner.openPlan(demo.plan.name);
  await planner.tapStand(stand);
  await planner.tap('Needs review', 'radio');
  await expect.poll(async () => (await demo.stand('2')).status).toBe('needsReview');

  const headers = calls.flatMap((call) => Object.keys(call.headers()));
  expect([...new Set(headers.filter((name) => !PLAIN_HTTP_HEADERS.test(name)))]).toEqual([
    'authorization',
  ]);
  expect(calls.map((call) => call.url() + call.postData()).join()).not.toContain(
    String(latitude).slice(0, 6),
  );
  expect(await context.cookies()).toEqual([]);
});

test('the page is held to its own origin', async ({ page }) => {
  const headers = (await page.goto('/map')).headers();
  expect(headers['content-security-policy']).toMatch(
    /^default-src 'self';script-src 'self' 'wasm-unsafe-eval';/,
  );
  expect(headers['content-security-policy']).not.toMatch(/https?:|\*/);
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'x-frame-options': 'DENY',
  });
});

test('Settings says what is kept and sent', async ({ planner, page, server }) => {
  await planner.signIn();
  await planner.tap('Settings', 'tab');
  await planner.tap('Privacy');
  await expect(
    page.getByText('no analytics, crash reporting or advertising identifiers'),
  ).toBeVisible();
  await expect(page.getByText(server.url)).toBeVisible();
});

test('a screen that breaks shows a way on, and the queue is intact', async ({
  planner,
  page,
  server,
  demo,
}) => {
  // No screen can draw a note whose text is an object.
  const record = {
    id: 'broken',
    version: 1,
    deleted: false,
    targetType: 'plan',
    targetId: demo.plan.id,
    text: {},
  };
  await writeRecords(server.db, [{ entity: 'note', record, planId: demo.plan.id, stamp: 1 }]);
  await planner.signIn();
  await planner.openPlan(demo.plan.name);
  await planner.goOffline();
  await planner.tapStand(await demo.stand('2'));
  await planner.tap('Needs review', 'radio');
  await planner.expectBanner('Offline – 1 changes pending');

  await page.goto('/plan-notes');
  await expect(page.getByText('Something went wrong on this screen')).toBeVisible();
  await planner.tap('Go to Plans');
  await expect(page.getByRole('group', { name: demo.plan.name })).toContainText('Unsynced1');
  await planner.goOnline();
  await expect.poll(async () => (await demo.stand('2')).status).toBe('needsReview');
});

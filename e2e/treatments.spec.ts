import { treatment } from '@/domain/testing/fixtures';

import { expect, test } from './support/fixtures';
import { openRowPlan } from './support/row-plan';

const withTreatment =
  (fields = {}) =>
  ([standId]) => [{ entity: 'treatment', payload: treatment(standId, fields) }];
const like = (...records) => expect.arrayContaining(records.map(expect.objectContaining));

test('acceptance 7: a frozen-ground treatment takes 5 taps offline, and syncs @quick', async ({
  planner,
  page,
  server,
}) => {
  const plan = await openRowPlan(server, planner);
  await planner.goOffline();

  planner.taps = 0;
  await plan.tapFirstStand();
  await planner.tap('Add treatment');
  for (const name of ['No action', 'Other', 'Frozen ground']) {
    await expect(page.getByRole('radio', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
  await planner.tap('Thinning', 'radio');
  await planner.tap('Frozen ground', 'radio');
  await planner.tap('Save');
  await planner.expectBanner('Offline – 1 changes pending');
  expect(planner.taps).toBe(5);

  await planner.goOnline();
  await planner.expectBanner(/^Synced/);
  await plan
    .expectOnServer('treatments')
    .toMatchObject([{ category: 'thinning', season: 'frozenGround', areaSharePct: 100 }]);
});

test('acceptance 6: "No action" prompts to remove the thinning, and gives way in turn @quick', async ({
  planner,
  page,
  server,
}) => {
  const plan = await openRowPlan(server, planner, withTreatment({ plannedYear: 2031 }));
  const prompt = page.getByRole('alertdialog');
  await plan.tapFirstStand();
  await planner.tap('Add treatment');
  await planner.tap('No action', 'radio');
  await planner.tap('Save');
  await expect(prompt).toContainText('Thinning 2031');
  await prompt.getByRole('button', { name: 'Cancel' }).click();
  await plan.expectOnServer('treatments').toMatchObject([{ category: 'thinning' }]);

  await planner.tap('Save');
  await planner.tap('Remove and save');
  await plan.expectOnServer('treatments').toMatchObject([{ category: 'noAction' }]);

  await planner.tap('Add treatment');
  await planner.tap('Planting', 'radio');
  await planner.tap('Save');
  await expect(prompt).toContainText('Remove “No action”?');
  await planner.tap('Remove and save');
  await plan
    .expectOnServer('treatments')
    .toMatchObject([{ category: 'planting', areaSharePct: 100 }]);
});

test('a full stand makes room for another treatment, by a prompt or by hand', async ({
  planner,
  page,
  server,
}) => {
  const plan = await openRowPlan(server, planner, withTreatment());
  await plan.tapFirstStand();
  await planner.tap('Add treatment');
  await planner.tap('Conservation', 'radio');
  await planner.tap('On another part');
  await planner.tap('25%', 'radio');
  await expect(page.getByText('Together 125% of the stand')).toBeVisible();
  await planner.tap('Save');
  await expect(page.getByRole('alertdialog')).toContainText('Thinning: 100% → 75%');
  await planner.tap('Lower and save');
  await plan
    .expectOnServer('treatments')
    .toEqual(like({ category: 'thinning', areaSharePct: 75 }, { areaSharePct: 25 }));

  await planner.tap('Add treatment');
  await planner.tap('Cleaning', 'radio');
  await planner.tap('On another part');
  await page.getByLabel('Area share (%)').fill('10');
  await page.getByLabel('Thinning (%)').fill('65');
  await planner.tap('Save');
  await plan
    .expectOnServer('treatments')
    .toEqual(like({ areaSharePct: 65 }, { areaSharePct: 25 }, { areaSharePct: 10 }));
});

test('a treatment is changed, refuses a bad year without losing the rest, and is deleted', async ({
  planner,
  page,
  server,
}) => {
  const plan = await openRowPlan(server, planner, withTreatment());
  const href = `/treatment?id=${(await plan.bundle()).treatments[0].id}`;
  await page.goto(href);
  await page.getByLabel('Comment').fill('Spare the aspens');
  await page.getByLabel('Other year').fill('41');
  await planner.tap('Save');
  await expect(page.getByText('Enter a whole number from 1900 to 2200')).toBeVisible();
  await page.getByLabel('Other year').fill('2041');
  await planner.tap('1 High', 'radio');
  await planner.tap('Save');
  await plan
    .expectOnServer('treatments')
    .toMatchObject([{ plannedYear: 2041, priority: 1, comment: 'Spare the aspens' }]);

  await page.goto(href);
  await planner.tap('Delete');
  await plan.expectOnServer('treatments').toEqual([]);
});

test('an edit of a treatment that a colleague deletes meanwhile is kept as a conflict', async ({
  planner,
  page,
  server,
}) => {
  const plan = await openRowPlan(server, planner, withTreatment());
  const [{ id, version }] = (await plan.bundle()).treatments;
  await page.goto(`/treatment?id=${id}`);
  await page.getByLabel('Comment').fill('Wet in the south');

  await plan.post([{ entity: 'treatment', entityId: id, op: 'delete', baseVersion: version }]);
  await planner.goOffline();
  const fetched = page.waitForResponse(/\/bundle/);
  await planner.goOnline();
  await fetched;

  await expect(page.getByLabel('Comment')).toHaveValue('Wet in the south');
  await planner.tap('Save');
  await planner.tap(/^Sync/, 'tab');
  await expect(page.getByText(/has deleted this on the server/)).toBeVisible();
  await planner.tap('Keep mine');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Keep mine' }).click();
  await plan.expectOnServer('treatments').toMatchObject([{ id, comment: 'Wet in the south' }]);
});

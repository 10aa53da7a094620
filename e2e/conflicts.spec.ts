import { DEMO_EMAILS } from '@/server/demo/demo-accounts';

import { expect, test } from './support/fixtures';

async function editStand(planner, stand, values) {
  await planner.tapStand(stand);
  await planner.tap(/^Age/);
  for (const [label, value] of Object.entries(values))
    await planner.page.getByLabel(label).fill(value);
  await planner.tap('Save');
}

/** Two planners edit stand 2, one of them offline, who then looks at the conflict. */
test.beforeEach(async ({ planner, page, newPlanner, demo }) => {
  const stand = await demo.stand('2');
  const colleague = await newPlanner();
  await planner.start();
  await planner.goOffline();
  await colleague.start(demo.plan.name, DEMO_EMAILS[1]);
  await editStand(colleague, stand, { 'Age (years)': '170', 'Mean height (m)': '33' });
  await expect.poll(async () => (await demo.stand('2')).ageYears).toBe(170);

  await editStand(planner, stand, { 'Age (years)': '150' });
  await planner.tap('Offline – 1 changes pending');
  await expect(page.getByText(`Stand 2: age ${stand.ageYears} → 150`)).toBeVisible();
  await planner.tap(/^Map/, 'tab');
  await planner.goOnline();
  await planner.expectBanner('1 change needs your attention');
  await planner.tap('Resolve');
  await expect(page.getByLabel('Age (years): Mine 150, Server 170')).toBeVisible();
  await expect(page.getByText(/kept either way: mean height .* → 33/)).toBeVisible();
});

async function expectOnMap(planner, age) {
  await expect(planner.page.getByText('Nothing is waiting to sync')).toBeVisible();
  await planner.tap(/^Map/, 'tab');
  await planner.expectBanner(/^Synced \d\d:\d\d$/);
  await expect(planner.page.getByRole('button', { name: /^Age/ })).toContainText(age);
  await expect(planner.page.getByRole('button', { name: /^Mean height/ })).toContainText('33');
}

test('acceptance 8: the same stand edited twice conflicts, and "Use server" shows its values @quick', async ({
  planner,
  demo,
}) => {
  await planner.tap('Use server');
  await expectOnMap(planner, '170');
  expect((await demo.stand('2')).ageYears).toBe(170);
});

test('"Keep mine" writes my field, and the colleague\'s other field survives', async ({
  planner,
  demo,
}) => {
  await planner.tap('Keep mine');
  await expectOnMap(planner, '150');
  expect(await demo.stand('2')).toMatchObject({ ageYears: 150, meanHeightM: 33 });
});

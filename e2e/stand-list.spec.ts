import sumBy from 'lodash/sumBy';

import { expect, test } from './support/fixtures';

const rowsOf = (page) => page.getByRole('button', { name: /^Stand \d/ });

async function openList(planner, planName) {
  await planner.start(planName);
  await planner.page.goto('/stands');
}

test('the list totals the plan, is searched and filtered, and leads to the map', async ({
  planner,
  page,
  demo,
}) => {
  const { stands } = await demo.bundle();
  const done = stands.filter((stand) => stand.status === 'done');
  await openList(planner, demo.plan.name);
  await expect(page.getByText(`${done.length} of ${stands.length} done`)).toBeVisible();
  await expect(page.getByText(`${sumBy(stands, 'areaHa').toFixed(2)} ha`)).toBeVisible();

  await planner.tap(`Done ${done.length}`, 'checkbox');
  await expect(rowsOf(page)).toHaveCount(done.length);
  await page.getByLabel('Search stands').pressSequentially('99');
  await expect(page.getByText('No stand matches')).toBeVisible();
  await planner.tap('Clear filters');
  await page.getByLabel('Search stands').pressSequentially('2');
  await expect(rowsOf(page)).toHaveText([/^Stand 2\D/, /^Stand 12\D/]);

  await planner.tap(/^Stand 12 /);
  await expect(page.getByRole('region', { name: 'Stand 12' })).toBeVisible();
  await expect(page.getByTestId('map')).toBeVisible();
});

test('what can be done on frozen ground in one year is one look', async ({
  planner,
  page,
  demo,
}) => {
  const plan = (await demo.api.listPlans()).find(({ name }) => name === 'Tjäderåsen');
  const { landUseAreas, treatments } = await demo.api.fetchBundle(plan.id);
  const frozen = treatments.filter(({ season }) => season === 'frozenGround');
  const wanted = frozen.filter(({ plannedYear }) => plannedYear === frozen[0].plannedYear);
  const forests = landUseAreas.filter((row) => row.class === 'productiveForest');
  const coveredHa = sumBy(
    wanted,
    ({ standId, areaSharePct }) =>
      Math.round(forests.find((row) => row.standId === standId).areaHa * areaSharePct) / 100,
  );

  await openList(planner, 'Tjäderåsen');
  await planner.tap('More filters');
  await planner.tap('Frozen ground', 'checkbox');
  await planner.tap(String(frozen[0].plannedYear), 'checkbox');
  await planner.tap(/^Show \d+ stands?$/);
  await expect(page.getByText(`The treatments cover ${coveredHa.toFixed(2)} ha`)).toBeInViewport();
  await expect(rowsOf(page)).toHaveCount(wanted.length);
});

test('on a tablet, the list and the detail sit beside the map', async ({ planner, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await planner.start();
  await planner.tap(/^Stand 3 /);
  const detail = page.getByRole('region', { name: 'Stand 3' });
  await planner.tap('Needs review', 'radio');
  const { x, width } = await detail.boundingBox();
  expect((await page.getByTestId('map').boundingBox()).x).toBeGreaterThanOrEqual(x + width);

  await planner.tap('Close');
  await expect(page.getByRole('button', { name: /^Stand 3 .*Needs review/ })).toBeVisible();
});

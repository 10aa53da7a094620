import { expect } from './support/fixtures';
import { installLegs, walk } from './support/legs';
import { tapAt, test } from './support/square-plan';

test.beforeEach(async ({ planner, page, squares }) => {
  await squares.openOn(planner);
  await planner.goOffline();
  await page.evaluate(installLegs);
  await tapAt(planner, [50, 50]);
});

test.use({ permissions: ['geolocation'] });

test('an outline is walked in at most 5 taps from a selected stand, past its start', async ({
  planner,
  page,
  squares,
}) => {
  planner.taps = 0;
  await planner.startTool('Draw stand');
  await planner.tap('Walk');
  await walk(page, [0, 120], [100, 120], [100, 220], [0, 220], [0, 120], [30, 121]);
  await expect(page.getByText(/^Recording, 4[12]\d\sm$/)).toBeVisible();
  await planner.tap('Save');
  expect(planner.taps).toBeLessThanOrEqual(5);
  await planner.goOnline();
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1, 4: 1 });
});

test('a walk takes a marker on the way, survives a kill, and shows the gap after it', async ({
  planner,
  page,
  squares,
}) => {
  await planner.startTool('Draw stand');
  await planner.tap('Walk');
  await walk(page, [0, 120], [100, 120]);
  await planner.tap('Marker');
  await walk(page, [100, 120], [100, 220]);
  await planner.tap('Save');
  await expect(page.getByText(/^Recording, 19\d\sm$/)).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^Paused, 19\d\sm$/)).toBeVisible();
  await page.evaluate(installLegs);
  await planner.tap('Resume');
  await walk(page, [50, 220], [0, 220], [0, 125]);
  await planner.tap('Finish');
  await expect(page.getByText(/1 gap of 5\d\sm/)).toBeVisible();
  await planner.tap('Save');
  await planner.goOnline();
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1, 4: 1 });
  expect((await squares.bundle()).markers).toHaveLength(1);
});

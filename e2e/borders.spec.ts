import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

test.beforeEach(({ planner, squares }) => squares.openOn(planner));

test('a stretch is redrawn offline in 3 taps plus its points, as one change with Undo', async ({
  planner,
  page,
  squares,
}) => {
  await planner.goOffline();
  await tapAt(planner, [150, 50]);
  planner.taps = 0;
  await planner.startTool('Redraw border');
  await tapAt(planner, [103, 10], [140, 10], [140, 90], [97, 90]);
  await expect(page.getByRole('region', { name: 'Redraw border' })).toContainText(
    /Stand 2 0\.6\d ha \(−0\.3\d ha\)Stand 1 1\.3\d ha \(\+0\.3\d ha\)/,
  );
  await planner.tap('Save');
  expect(planner.taps).toBe(3 + 4);
  await planner.expectBanner('Offline – 1 changes pending');

  await planner.goOnline();
  await squares.expectHectares({ 1: 1.32, 2: 0.68, 3: 1 });
  await planner.tap('Undo');
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1 });
});

test('a patch is cut out offline in 4 taps plus its corners, as one change with Undo', async ({
  planner,
  page,
  squares,
}) => {
  await planner.goOffline();
  await tapAt(planner, [150, 50]);
  planner.taps = 0;
  await planner.startTool('Draw stand');
  await tapAt(planner, [70, 25], [170, 25], [170, 75], [70, 75]);
  await planner.tap('Save');
  await expect(page.getByRole('alert')).toContainText(
    /overlaps 2 stands \(., .\) by 0\.(49|5\d) ha/,
  );
  await planner.tap('Cut out of them');
  await expect(page.getByText('starts with stand 2’s figures')).toBeVisible();
  await planner.tap('Save');
  expect(planner.taps).toBe(4 + 4);
  await planner.expectBanner('Offline – 1 changes pending');

  await planner.goOnline();
  await squares.expectHectares({ 1: 0.85, 2: 0.65, 3: 1, 4: 0.5 });
  await planner.tap('Undo');
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1 });
});

import { randomUUID } from 'node:crypto';

import { deleteStand } from '@/domain/commands/delete-stand';
import { treatment } from '@/domain/testing/fixtures';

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
    /overlaps 2 stands \(1, 2\) by 0\.(49|5\d) ha/,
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

test('a merge shows its figures and losses first, and can keep the kept stand’s figures', async ({
  planner,
  page,
  squares,
}) => {
  const standNumbered = async (wanted) =>
    (await squares.bundle()).stands.find(({ number }) => number === wanted);
  const second = await standNumbered('2');
  await squares.change('stand', second, { ageYears: 95 });
  await squares.change('treatment', { id: randomUUID(), version: 0 }, treatment(second.id));
  await planner.goOffline();
  await planner.goOnline();

  await tapAt(planner, [50, 50]);
  await planner.startTool('Merge');
  await tapAt(planner, [150, 50]);
  const figures = page.getByRole('group', { name: 'Figures after the merge' });
  await expect(figures).toHaveText('Age 45 → 70 years');
  await expect(page.getByText('Stand 2’s treatments are deleted: Thinning')).toBeVisible();
  await planner.tap('Keep stand 1’s figures', 'switch');
  await expect(figures).toHaveText('Age 45 years');
  await planner.tap('Save');
  await expect.poll(() => standNumbered('1')).toMatchObject({ areaHa: 2, ageYears: 45 });
});

test('a tool closes, and says why, when a colleague deletes its stand', async ({
  planner,
  page,
  squares,
}) => {
  await tapAt(planner, [50, 50]);
  await planner.startTool('Split stand');
  await tapAt(planner, [50, 30]);
  await squares.run(deleteStand(squares.plan.standIds[0]));
  await planner.goOffline();
  await planner.goOnline();
  await expect(page.getByText('The stand has been deleted, so the tool was closed.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Split stand' })).toHaveCount(0);
});

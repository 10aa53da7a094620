import sumBy from 'lodash/sumBy';

import { areaM2 } from '@/domain/geometry/area';
import { at } from '@/domain/testing/fixtures';

import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

// prettier-ignore
const NORTH_SQUARE = [[50, 130], [150, 130], [150, 230], [50, 230]];
const problemMark = (page) => page.getByLabel('The problem is here');

test.beforeEach(({ planner, squares }) => squares.openOn(planner));

test('acceptance 2: a stand drawn offline saves, shows its area and counts as one change @quick', async ({
  planner,
  page,
  squares,
}) => {
  await planner.goOffline();
  await planner.startTool('Draw stand');
  await tapAt(planner, ...NORTH_SQUARE);
  await expect(page.getByRole('region', { name: 'Draw stand' })).toContainText(
    /4 corners\d\.\d\d ha/,
  );
  await planner.tap('Save');

  await expect(page.getByRole('region', { name: 'Stand 4' })).toContainText(/\d\.\d\d ha/);
  await planner.expectBanner('Offline – 1 changes pending');
  await planner.goOnline();
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1, 4: 1 });
});

test('acceptance 3: a self-intersecting outline is refused, marked and kept @quick', async ({
  planner,
  page,
  squares,
}) => {
  await planner.goOffline();
  await planner.startTool('Draw stand');
  await tapAt(planner, [50, 130], [150, 230], [150, 130], [50, 230]);
  await planner.tap('Save');
  await expect(page.getByRole('alert')).toContainText('The outline crosses or touches itself.');
  await expect(problemMark(page)).toBeVisible();

  await planner.tap('Undo step');
  await expect(problemMark(page)).toHaveCount(0);
  await planner.tap('Save');
  await planner.goOnline();
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1, 4: 0.5 });
});

test('an outline that runs into its neighbour is trimmed with one tap', async ({
  planner,
  page,
  squares,
}) => {
  await planner.startTool('Draw stand');
  await tapAt(planner, [130, 50], [170, 50], [170, 200], [130, 200]);
  await planner.tap('Save');
  await expect(page.getByRole('alert')).toContainText(/overlaps stand 2 by 0\.\d\d ha/);
  await planner.tap('Trim to neighbours');
  await planner.tap('Save');
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1, 4: 0.4 });
});

test('dragging a shared border moves it in both stands, as one change', async ({
  planner,
  squares,
}) => {
  await planner.goOffline();
  await tapAt(planner, [150, 50]);
  await planner.startTool('Edit geometry');
  await planner.drag(at(100, 50), at(140, 50));
  await planner.tap('Save');
  await planner.expectBanner('Offline – 1 changes pending');

  await planner.goOnline();
  await squares.expectHectares({ 1: 1.2, 2: 0.8, 3: 1 });
  const { stands } = await squares.bundle();
  expect(sumBy(stands, ({ geometry }) => areaM2(geometry))).toBeCloseTo(30_000, -1);
});

test('a split explains a line that stops short, and previews both parts', async ({
  planner,
  page,
  squares,
}) => {
  await planner.startTool('Split stand');
  await tapAt(planner, [150, 50]);
  await expect(page.getByText('Tap a line right across the stand')).toBeVisible();
  await tapAt(planner, [130, -10], [130, 50]);
  await planner.tap('Save');
  await expect(page.getByRole('alert')).toContainText('The line stops inside the stand');

  await tapAt(planner, [130, 110]);
  await expect(page.getByRole('region', { name: 'Split stand' })).toContainText(
    /Stand 2 0\.(69|7\d) ha \(−.+\)New stand 0\.(29|3\d) ha/,
  );
  await planner.tap('Save');
  await squares.expectHectares({ 1: 1, 2: 0.7, 3: 1, 4: 0.3 });
});

test('a merge keeps the chosen number, and can be undone from its toast', async ({
  planner,
  page,
  squares,
}) => {
  await planner.startTool('Merge');
  await tapAt(planner, [50, 50], [250, 50]);
  await expect(page.getByRole('alert')).toContainText('do not share a border');
  await tapAt(planner, [150, 50]);
  await planner.tap('Stand 2', 'radio');
  await planner.tap('Save');
  await squares.expectHectares({ 2: 2, 3: 1 });
  await planner.tap('Undo');
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1 });
});

test('a half-drawn outline asks before it is left, and survives a reload and a pull', async ({
  planner,
  page,
  squares,
}) => {
  await planner.startTool('Draw stand');
  await tapAt(planner, ...NORTH_SQUARE.slice(0, 3));
  await planner.tap('Cancel');
  await planner.tap('Keep editing');

  const [first] = (await squares.bundle()).stands;
  await squares.change('stand', first, { number: '9' });
  await page.goto('/');
  await planner.tap('Continue');
  await expect(page.getByTestId('map').getByText('9', { exact: true })).toBeVisible();
  await expect(page.getByText('3 corners')).toBeVisible();
  await tapAt(planner, NORTH_SQUARE[3]);
  await planner.tap('Save');
  await expect.poll(async () => (await squares.bundle()).stands).toHaveLength(4);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Draw stand' })).toBeVisible();
});

test("a colleague's edit that arrives while a border is being moved becomes a conflict", async ({
  planner,
  page,
  squares,
}) => {
  await tapAt(planner, [150, 50]);
  await planner.startTool('Edit geometry');
  await planner.drag(at(100, 50), at(140, 50));
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();

  const neighbour = (await squares.bundle()).stands.find(({ number }) => number === '1');
  await squares.change('stand', neighbour, { number: '9' });
  await planner.goOffline();
  await planner.goOnline();
  await planner.tap('Zoom to plan');
  await expect(page.getByTestId('map').getByText('9', { exact: true })).toBeVisible();
  await planner.tap('Save');

  await planner.tap('Close');
  await planner.tap('Legend');
  await expect(page.getByText('In conflict: see Sync (2)')).toBeVisible();
  await squares.expectHectares({ 9: 1, 2: 1, 3: 1 });
});

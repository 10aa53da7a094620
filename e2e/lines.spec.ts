import { addLine, editLine } from '@/domain/commands/edit-line';
import { lineThrough } from '@/domain/geometry/line';
import { at } from '@/domain/testing/fixtures';
import { line, shape } from '@/domain/testing/shapes';
import { boundaryEntries } from '@/server/import/read-boundary';

import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

const liveLines = async (squares) => (await squares.bundle()).lines.filter((each) => !each.deleted);

test('draws, changes and deletes a line offline, each with Undo', async ({ planner, squares }) => {
  const { page } = planner;
  await squares.openOn(planner);
  await planner.goOffline();
  await planner.startTool('Draw line');
  await planner.tap('Type: Road');
  await planner.tap('Ditch');
  await tapAt(planner, [40, 50], [240, 50]);
  await expect(page.getByText(/^(199|200|201)\sm$/)).toBeVisible();
  await planner.tap('Save');

  await tapAt(planner, [130, 52]);
  await planner.tap(/^Ditch/);
  await planner.tap('Stream', 'radio');
  await page.getByLabel('Label (optional)').fill('Mill brook');
  await planner.tap('Change corners');
  await planner.drag(at(240, 50), at(280, 50));
  await planner.tap('Save');
  await expect(page.getByTestId('line-label')).toHaveText('Mill brook');

  await tapAt(planner, [265, 50]);
  await planner.tap(/^Mill brook/);
  await expect(page.getByText(/^(239|240|241)\sm$/)).toBeVisible();
  await planner.tap('Delete');
  await expect(page.getByTestId('line-label')).toHaveCount(0);
  await planner.tap('Undo');
  await planner.goOnline();
  await expect
    .poll(() => liveLines(squares))
    .toMatchObject([{ kind: 'stream', label: 'Mill brook' }]);
});

test('shows both courses of a line that a colleague redrew meanwhile', async ({
  planner,
  squares,
}) => {
  const { page } = planner;
  await squares.run(addLine({ kind: 'road', geometry: lineThrough(line('40,50 240,50')) }));
  const [{ id }] = await liveLines(squares);
  await squares.openOn(planner);
  await planner.goOffline();
  await tapAt(planner, [130, 50]);
  await planner.tap(/^Road/);
  await planner.tap('Change corners');
  await planner.drag(at(240, 50), at(280, 50));
  await planner.tap('Save');
  await squares.run(editLine(id, { geometry: lineThrough(line('40,50 140,20')) }));
  await planner.goOnline();

  await planner.tap('1 change needs your attention');
  await expect(
    page.getByRole('group', { name: /^Course: Mine 2\d\d\sm, Server 104\sm$/ }),
  ).toBeVisible();
  await planner.tap('Keep mine');
  await expect
    .poll(async () => (await liveLines(squares))[0].geometry.coordinates[1][0])
    .toBeCloseTo(at(280, 50)[0], 4);
});

test('opens a new plan on its boundary, and trims stands to it', async ({ planner, server }) => {
  const id = crypto.randomUUID();
  const entries = boundaryEntries(id, [
    lineThrough(shape('0,0 200,0 200,200 100,200').coordinates[0]),
  ]);
  await server.addPlan({ id, name: 'New land', entries });
  const { api } = await server.addPlanner('new@example.com', [id]);
  await planner.start('New land', 'new@example.com');

  await planner.startTool('Draw stand');
  await tapAt(planner, [20, 100], [150, 100], [150, 160], [20, 160]);
  await expect(
    planner.page.getByText(/^0\.2[678] ha lies outside the property boundary/),
  ).toBeVisible();
  await planner.tap('Trim');
  await planner.tap('Save');
  await expect
    .poll(async () => (await api.fetchBundle(id)).stands)
    .toMatchObject([{ areaHa: expect.closeTo(0.51, 1) }]);
});

import { expect, test } from './support/fixtures';
import { field, fillRows, gpsAt, group, seedPlot, startPlot } from './support/plots';
import { openRowPlan } from './support/row-plan';

const tapOutside = (page) => page.getByTestId('modal-backdrop').click({ position: { x: 5, y: 5 } });
const factor = (page) =>
  page.getByRole('radiogroup', { name: 'Relascope factor' }).getByRole('radio', { checked: true });

async function expectRows(page, ...values) {
  for (const [index, species] of ['Pine', 'Spruce', 'Birch'].entries())
    await expect(field(page, species)).toHaveValue(values[index]);
}

test.use({ permissions: ['geolocation'], geolocation: gpsAt(40, 60) });

test('a plot keeps its own factor, and one without makes no claim', async ({
  planner,
  page,
  server,
}) => {
  const plan = await startPlot(server, planner, ([standId]) => [seedPlot(standId, 30)]);
  await fillRows(page, '22', '5', '1');
  await planner.tap('× 2', 'radio');
  await tapOutside(page);
  await expect(factor(page)).toHaveText('× 1');
  for (const [chip, ...rows] of [
    ['× 4', '88', '20', '4'],
    ['× 1', '22', '5', '1'],
  ]) {
    await planner.tap(chip, 'radio');
    await planner.tap('Recalculate');
    await expectRows(page, ...rows);
  }

  await planner.tap('× 2', 'radio');
  await planner.tap('Keep the values');
  await expect(page.getByRole('button', { name: 'Count one Pine' })).toHaveText('+2');
  await planner.tap('Save and next');
  await expectRows(page, '', '', '');
  await expect(factor(page)).toHaveText('× 2');
  await planner.tap('× 0.5', 'radio');
  await planner.tap('Count one Pine');
  await planner.tap('Save');
  await plan.expectOnServer('samplePlots').toHaveLength(3);

  const { samplePlots } = await plan.bundle();
  const open = (pine) =>
    page.goto(`/plot?id=${samplePlots.find((plot) => plot.basalAreas[0].basalAreaM2 === pine).id}`);
  await open(22);
  await expect(factor(page)).toHaveText('× 2');
  await open(30);
  await expect(page.getByText('Relascope factor (none was recorded)')).toBeVisible();
  await expect(factor(page)).toHaveCount(0);
  await planner.tap('× 2', 'radio');
  await expect(factor(page)).toHaveText('× 2');
  await expect(field(page, 'Pine')).toHaveValue('30');
});

test('saving asks about a blank plot and an unlikely total, and only a typed 0 counts', async ({
  planner,
  page,
  server,
}) => {
  const plan = await startPlot(server, planner, ([standId]) => [seedPlot(standId, null)]);
  const question = page.getByRole('alertdialog');
  await expect(page.getByText('GPS ±5 m')).toBeVisible();
  await planner.tap('Save and next');
  await expect(question).toContainText('Save a plot with nothing measured?');
  await planner.tap('Keep editing');
  await field(page, 'Pine').fill('0');
  await planner.tap('Save and next');
  await expectRows(page, '', '', '');

  await fillRows(page, '60', '40', '2');
  await planner.tap('Save');
  await expect(question).toContainText('Basal area: 102.0 m²/ha');
  await planner.tap('Keep editing');
  await expectRows(page, '60', '40', '2');
  await expect(page.getByText('Mean of 2 plots: 51.0 m²/ha')).toBeVisible();
  await plan.expectOnServer('samplePlots').toHaveLength(2);
  await planner.tap('Save');
  await planner.tap('Save anyway');
  await plan.expectOnServer('samplePlots').toHaveLength(3);
});

test('old plots, and those from before a thinning, start left out', async ({
  planner,
  page,
  server,
}) => {
  const year = new Date().getFullYear();
  const plan = await startPlot(server, planner, ([standId]) => {
    const takenAt = new Date(year, 0, 1).toISOString();
    const work = {
      standId,
      category: 'thinning',
      year,
      areaHa: 1,
      recordedAt: new Date().toISOString(),
    };
    return [
      seedPlot(standId, 8, { takenAt: '2016-05-03T10:00:00Z' }),
      seedPlot(standId, 32, { takenAt }),
      { entity: 'completedTreatment', payload: work },
    ];
  });
  await field(page, 'Pine').fill('20');
  await planner.tap('Apply to stand');
  const plots = page.getByRole('dialog').getByRole('group', { name: 'Sample plots' });
  await expect(plots.getByRole('checkbox', { checked: false })).toContainText([
    '2016-05-03',
    `Taken before thinning ${year} was recorded`,
  ]);
  await expect(group(page, 'The stand now → after')).toContainText('– → 20.0 m²/ha');
  await plots.getByRole('checkbox', { name: /^Plot 2/ }).click();
  await planner.tap('Apply the mean');
  await plan.expectOnServer('stands').toContainEqual(expect.objectContaining({ basalAreaM2: 26 }));

  await test.step('from the stand’s list too, and a deleted plot leaves its figures', async () => {
    await planner.tap('Show all details');
    await planner.tap('Apply to stand');
    await expect(plots.getByRole('checkbox', { checked: true })).toHaveText([/Plot 3/]);
    await planner.tap('Apply this plot');
    await plan
      .expectOnServer('stands')
      .toContainEqual(expect.objectContaining({ basalAreaM2: 20 }));
    await planner.tap(/^Plot 3/);
    await planner.tap('Delete');
    await expect(page.getByText('Deleted. Stand 1 keeps the figures from it.')).toBeVisible();
  });
});

test('moving a done stand’s only plot edits both stands', async ({
  planner,
  page,
  context,
  server,
}) => {
  const plan = await openRowPlan(server, planner, ([standId]) => [seedPlot(standId, 20)]);
  const { samplePlots } = await plan.bundle();
  const statuses = async () => {
    const { stands } = await plan.bundle();
    return plan.standIds.map((id) => stands.find((stand) => stand.id === id).status);
  };
  await plan.tapFirstStand();
  await planner.tap('Done', 'radio');
  await expect.poll(statuses).toEqual(['done', 'unvisited', 'unvisited']);
  await context.setGeolocation(gpsAt(150, 50));
  await page.goto(`/plot?id=${samplePlots[0].id}`);
  await planner.tap('Use my position ±5 m');
  await planner.tap('Use stand 2');
  await planner.tap('Save');
  await expect.poll(statuses).toEqual(['inProgress', 'inProgress', 'unvisited']);
});

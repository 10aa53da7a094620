import { at } from '@/domain/testing/fixtures';

import { expect, test } from './support/fixtures';
import { field, fillRows, gpsAt, group, seedPlot, startPlot } from './support/plots';
import { openRowPlan } from './support/row-plan';

async function typeKeys(page, species, text) {
  await field(page, species).clear();
  await field(page, species).pressSequentially(text);
}

async function expectPercents(page, ...percents) {
  for (const [index, name] of ['Pine', 'Spruce', 'Birch', 'Total'].entries()) {
    await expect(group(page, name).getByText(percents[index], { exact: true })).toBeVisible();
  }
}

test.describe('with GPS in stand 1', () => {
  test.use({ permissions: ['geolocation'], geolocation: gpsAt(40, 60) });

  test('acceptance 4: 12, 6 and 2 show 60/30/10, and the mean is applied with the plot @quick', async ({
    planner,
    page,
    server,
  }) => {
    const plan = await startPlot(server, planner, ([standId]) => [seedPlot(standId, 10)]);
    await expectPercents(page, '–', '–', '–', '–');
    await expect(page.getByRole('button', { name: 'Apply to stand' })).toBeDisabled();
    await fillRows(page, '12', '6', '2');
    await expectPercents(page, '60%', '30%', '10%', '100%');

    await expect(page.getByText('GPS ±5 m')).toBeVisible();
    await planner.tap('Apply to stand');
    await expect(page.getByRole('dialog').getByRole('checkbox', { checked: true })).toContainText([
      /Plot 1.*10\.0 m²\/ha/,
      /This plot.*20\.0 m²\/ha/,
      'Pine 73%, Spruce 20%, Birch 7%',
      '– → 15.0 m²/ha',
    ]);
    await planner.tap('Apply the mean');
    await plan.expectOnServer('samplePlots').toHaveLength(2);
    expect((await plan.bundle()).stands.find(({ number }) => number === '1')).toMatchObject({
      basalAreaM2: 15,
      speciesMix: [{ percent: 73 }, { percent: 20 }, { percent: 7 }],
    });
  });

  test('acceptance 5: one tree each shows 34/33/33, and survives a kill with its position @quick', async ({
    planner,
    page,
    context,
    server,
  }) => {
    const plan = await startPlot(server, planner);
    await expect(page.getByText('GPS ±5 m')).toBeVisible();
    for (const species of ['Pine', 'Spruce', 'Birch']) await planner.tap(`Count one ${species}`);
    await expectPercents(page, '34%', '33%', '33%', '100%');

    await context.setGeolocation(gpsAt(90, 90, 3));
    await expect(page.getByRole('button', { name: 'Use my position ±3 m' })).toBeEnabled();
    await page.goto('/');
    await planner.tap('Continue');
    await expectPercents(page, '34%', '33%', '33%', '100%');
    await planner.tap('Save');
    await plan.expectOnServer('samplePlots').toMatchObject([{ lon: at(40, 60)[0], radiusM: 10 }]);
  });

  test('acceptance 10: a new plot starts with the default species @quick', async ({
    planner,
    page,
    server,
  }) => {
    await openRowPlan(server, planner);
    await page.goto('/settings');
    await planner.tap('Birch', 'checkbox');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Pine/, /Spruce/]);

    await page.goto('/plot');
    await expect(page.getByRole('heading', { name: 'Sample plot · Stand 1' })).toBeVisible();
    await expect(page.getByLabel(/ \(m²\/ha\)$/)).toHaveCount(2);
    await expect(field(page, 'Pine')).toBeVisible();
    await expect(field(page, 'Spruce')).toBeVisible();

    // A fix alone is no unsaved work, so nothing asks.
    await planner.tap('Back');
    await expect(field(page, 'Pine')).toHaveCount(0);
  });

  for (const [locale, pine, spruce, note, refusal, save] of [
    ['en-GB', 'Pine', 'Spruce', 'Note', 'Enter a number from 0 to 80', 'Save'],
    ['sv-SE', 'Tall', 'Gran', 'Anteckning', 'Ange ett tal från 0 till 80', 'Spara'],
  ]) {
    test.describe(locale, () => {
      test.use({ locale });
      test('both decimal signs store 12.5, and bad numbers lose nothing', async ({
        planner,
        page,
        server,
      }) => {
        const plan = await startPlot(server, planner);
        await expect(page.getByText('GPS ±5 m')).toBeVisible();
        await page.getByRole('textbox', { name: note }).fill('Windthrow');
        await typeKeys(page, pine, '12,5');
        for (const bad of ['80,1', '-1', '1,2,3']) {
          await typeKeys(page, spruce, bad);
          await planner.tap(save);
          await expect(group(page, spruce)).toContainText(refusal);
          await expect(field(page, spruce)).toHaveValue(bad);
        }
        await typeKeys(page, spruce, '12.5');
        await planner.tap(save);
        await plan
          .expectOnServer('samplePlots')
          .toMatchObject([
            { note: 'Windthrow', basalAreas: [{ basalAreaM2: 12.5 }, { basalAreaM2: 12.5 }] },
          ]);
      });
    });
  }

  test('a poor fix outside the stand warns, and offers the stand that it lies in', async ({
    planner,
    page,
    context,
    server,
  }) => {
    await context.setGeolocation(gpsAt(150, 50, 35));
    const plan = await startPlot(server, planner);
    await expect(page.getByText('Accuracy is worse than 20 m.')).toBeVisible();
    await expect(page.getByText('The plot lies outside stand 1.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Move to stand 2' })).toBeVisible();
    await planner.tap('Count one Pine');
    await planner.tap('Apply to stand');
    await expect(page.getByRole('dialog')).toContainText('The plot lies outside stand 1.');
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
    await planner.tap('Use stand 2');

    await context.setGeolocation(gpsAt(160, 50, 20));
    await planner.tap('Use my position ±20 m');
    await expect(page.getByText(/^Accuracy is|lies outside/)).toHaveCount(0);
    await planner.tap('Save');
    await plan
      .expectOnServer('samplePlots')
      .toMatchObject([{ standId: plan.standIds[1], lon: at(160, 50)[0] }]);
  });
});

test('without location a plot is placed on the map, then changed and deleted', async ({
  planner,
  page,
  context,
  server,
}) => {
  const plan = await startPlot(server, planner);
  await planner.tap('Count one Pine');
  await expect(page.getByRole('button', { name: 'Use my position' })).toBeDisabled();
  await planner.tap('Save');
  await expect(page.getByText('The plot needs a position')).toBeVisible();
  await expect(page.getByTestId('plot-map')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('plot-map').click();
  await page.getByLabel('Radius (m)').fill('7,98');
  await page.getByLabel('Date').fill('2026-10-05');
  await planner.tap('Save');
  await plan
    .expectOnServer('samplePlots')
    .toMatchObject([
      { standId: plan.standIds[0], radiusM: 7.98, takenAt: expect.stringMatching(/^2026-10-0/) },
    ]);

  await page.goto('/plot');
  await expect(page.getByLabel('Radius (m)')).toHaveValue('7.98');
  await planner.tap('How to change settings');
  await expect(page.getByText('open the site settings')).toBeVisible();
  await context.setGeolocation(gpsAt(250, 50));
  await context.grantPermissions(['geolocation']);
  await expect(page.getByRole('heading', { name: 'Sample plot · Stand 3' })).toBeVisible();

  const [{ id, lon }] = (await plan.bundle()).samplePlots;
  await page.goto(`/plot?id=${id}`);
  await planner.tap('Add species');
  await planner.tap('Oak');
  await planner.tap('Count one Oak');
  await planner.tap('Remove Pine');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await planner.tap('Save');
  await plan
    .expectOnServer('samplePlots')
    .toMatchObject([{ lon, basalAreas: [{ species: 'oak', basalAreaM2: 1 }] }]);

  await page.goto(`/plot?id=${id}`);
  await planner.tap('Delete');
  await plan.expectOnServer('samplePlots').toEqual([]);
});

import { at } from '@/domain/testing/fixtures';

import { expect, test } from './support/fixtures';
import { field, fillRows, gpsAt, group, startPlot } from './support/plots';

const line = (page, name) => page.getByRole('dialog').getByRole('checkbox', { name });
const firstStand = async (plan) =>
  (await plan.bundle()).stands.find(({ number }) => number === '1');

// North of 60° N.
test.use({ permissions: ['geolocation'], geolocation: gpsAt(40, 60) });

test('three plots with heights and their mean take 17 taps, and a correction is applied again', async ({
  planner,
  page,
  context,
  server,
}) => {
  const plan = await startPlot(server, planner);
  planner.taps = 1;
  async function typePlot(counts, height) {
    await fillRows(page, ...counts);
    await page.getByLabel('Mean height (m)').fill(height);
    planner.taps += counts.length + 1;
  }
  async function goOnTo(x, accuracy) {
    await planner.tap('Save and next');
    await expect(field(page, 'Pine')).toHaveValue('');
    await context.setGeolocation(gpsAt(x, 60, accuracy));
    await expect(page.getByText(`GPS ±${accuracy} m`)).toBeVisible();
  }

  await expect(page.getByText('GPS ±5 m')).toBeVisible();
  await typePlot(['12', '6', '2'], '20');
  await expect(group(page, 'Estimated volume')).toContainText('189');
  await goOnTo(60, 4);
  await typePlot(['16', '6', '2'], '21');
  await goOnTo(80, 3);
  await typePlot(['10', '4', '2'], '18');
  await expect(
    page.getByText('Mean of 3 plots: 20.0 m²/ha · 19.9 m · standard error 12%'),
  ).toBeVisible();
  await planner.tap('Apply to stand');
  await planner.tap('Apply the mean');
  expect(planner.taps).toBe(17);

  await plan.expectOnServer('samplePlots').toHaveLength(3);
  const { samplePlots } = await plan.bundle();
  expect(samplePlots.map(({ lon }) => lon).sort()).toEqual([40, 60, 80].map((x) => at(x, 60)[0]));
  expect(await firstStand(plan)).toMatchObject({
    basalAreaM2: 20,
    meanHeightM: 19.9,
    volumeM3ha: 188,
    speciesMix: [{ percent: 63 }, { percent: 27 }, { percent: 10 }],
    inventoryYear: new Date().getFullYear(),
  });

  await page.goto(`/plot?id=${samplePlots.find((plot) => plot.meanHeightM === 20).id}`);
  await field(page, 'Pine').fill('15');
  await planner.tap('Save');
  await planner.tap('Apply again');
  await expect(line(page, 'Basal area')).toContainText('20.0 → 21.0 m²/ha');
  await line(page, 'Volume').click();
  await planner.tap('Apply the mean');
  await expect.poll(() => firstStand(plan)).toMatchObject({ basalAreaM2: 21, volumeM3ha: 188 });
});

test('estimates follow the typing, and say why there is none', async ({
  planner,
  page,
  server,
}) => {
  const plan = await startPlot(server, planner);
  await fillRows(page, '12', '6', '2');
  await page.getByLabel('Mean height (m)').fill('4');
  await expect(page.getByText('The functions hold for heights of 6–40 m.')).toBeVisible();
  await page.getByLabel('Mean height (m)').fill('20');
  await planner.tap('Diameter, top height and age');
  await page.getByLabel('Mean diameter (cm)').fill('25');
  await expect(group(page, 'Estimated volume')).toContainText('187');

  await page.getByLabel('Top height (m)').fill('20');
  await page.getByLabel('Total age (years)').fill('150');
  await expect(page.getByText('Pine: the curve holds for ages of 10–120 years.')).toBeVisible();
  await page.getByLabel('Total age (years)').fill('50');
  await expect(group(page, 'Estimated site index')).toContainText('T28');
  await planner.tap('Spruce', 'radio');
  await expect(group(page, 'Estimated site index')).toContainText('G31');
  await planner.tap('Apply to stand');
  await planner.tap('Apply this plot');
  await expect
    .poll(() => firstStand(plan))
    .toMatchObject({ volumeM3ha: 187, siteIndex: 'G31', ageYears: 50, meanDiameterCm: 25 });

  await test.step('the stand form points out a volume that its other figures do not give', async () => {
    await page.goto(`/stand?id=${plan.standIds[0]}`);
    const volume = page.getByLabel(/^Volume/);
    await page.getByLabel('Basal area (m²/ha)').fill('22');
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.getByLabel('Basal area (m²/ha)').fill('40');
    await expect(page.getByRole('alert')).toContainText('The volume is 187');
    await expect(volume).toHaveValue('187');
    await planner.tap(/^Use 37\d m³/);
    await expect(volume).toHaveValue(/^37\d$/);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

test('a young stand gets stems and their mix, and the next plot is counted alike', async ({
  planner,
  page,
  server,
}) => {
  const plan = await startPlot(server, planner);
  await planner.tap('Count stems');
  await planner.tap('Count one Pine stem');
  await page.goto('/map');
  await plan.tapFirstStand();
  await page.getByRole('region').getByRole('button', { name: 'Add sample plot' }).click();
  await planner.tap('Start anew');
  await planner.tap('Count stems');
  await expect(page.getByRole('radio', { name: '2.82 m' })).toBeChecked();
  for (const species of ['Pine', 'Pine', 'Spruce']) await planner.tap(`Count one ${species} stem`);
  await page.getByLabel('Birch (stems)').fill('4');
  await expect(group(page, 'Stems')).toContainText('2 802');
  await planner.tap('Save and next');

  await expect(page.getByLabel('Birch (stems)')).toHaveValue('');
  await planner.tap('5.64 m', 'radio');
  await page.getByLabel('Pine (stems)').fill('12');
  await planner.tap('Apply to stand');
  await expect(line(page, 'Basal area')).toHaveCount(0);
  await planner.tap('Apply the mean');
  // (2,802 + 1,201) / 2, and 20 : 4 : 16 for each 100 m²
  await expect
    .poll(() => firstStand(plan))
    .toMatchObject({
      stemsPerHa: 2001,
      speciesMix: [{ percent: 50 }, { percent: 10 }, { percent: 40 }],
    });
});

import { upsert } from '@/domain/commands/command';
import { editStand } from '@/domain/commands/edit-stand';
import { USUAL_CHAIN } from '@/domain/rules/treatment-steps';
import { treatment } from '@/domain/testing/fixtures';

import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

const YEAR = new Date().getFullYear();
const OLD = {
  inventoryYear: YEAR - 10,
  ageYears: 60,
  meanHeightM: 18,
  volumeM3ha: 200,
  siteIndex: 'T24',
};

/** Selects the middle stand, after giving it these figures and this proposal. */
async function select({ planner, squares }, figures, proposal?) {
  const standId = squares.plan.standIds[1];
  await squares.run((records, environment) => {
    const edit = editStand(standId, figures)(records, environment);
    const added = proposal
      ? [upsert('treatment', environment.newId(), treatment(standId, proposal))]
      : [];
    return { ...edit, changes: [...edit.changes, ...added] };
  });
  await squares.openOn(planner);
  await tapAt(planner, [150, 50]);
  planner.taps = 0;
  return (key, number = '2') =>
    expect.poll(async () => {
      const bundle = await squares.bundle();
      const stand = bundle.stands.find((each) => each.number === number);
      if (key === 'stand') return stand;
      return bundle[key].filter((each) => !each.deleted && each.standId === stand?.id);
    });
}

test('a felling with its chain takes 4 taps, and more goes after it on the same ground', async ({
  planner,
  page,
  squares,
}) => {
  const onServer = await select({ planner, squares }, { volumeM3ha: 300 });
  await planner.tap('Add treatment');
  await planner.tap('Final felling', 'radio');
  await planner.tap(/^Add scarification/);
  await planner.tap('Save');
  await onServer('treatments').toMatchObject([
    { areaSharePct: 100, removalPct: 95, followUps: USUAL_CHAIN },
  ]);
  expect(planner.taps).toBe(4);

  await planner.tap('Add treatment');
  await planner.tap('Cleaning', 'radio');
  await planner.tap('Save');
  await planner.tap('Before: Final felling');
  await planner.tap(/^Show/);
  await expect(
    page.getByText('→ Final felling +1 year · 1.00 ha · Removal 95% · 285 m³'),
  ).toBeVisible();

  await planner.tap(/^Cleaning/);
  await planner.tap('Planting +3 years');
  await page.getByLabel(/^Time after/).fill('4');
  await planner.tap('Soil scarification +2 years');
  await planner.tap('Remove follow-up');
  await planner.tap('Save');
  await onServer('treatments').toMatchObject([
    {
      category: 'cleaning',
      followUps: [{ yearsAfter: 1 }, { category: 'planting', yearsAfter: 4 }, { yearsAfter: 11 }],
    },
  ]);
});

test('figures are brought forward in 2 taps, and a thinning marked as carried out in 2', async ({
  planner,
  page,
  squares,
}) => {
  const figures = { ...OLD, volumeM3ha: 150, growthM3ha: 5, stemsPerHa: 1000, status: 'unvisited' };
  const onServer = await select({ planner, squares }, figures, {
    plannedYear: YEAR - 2,
    removalPct: 30,
  });
  await expect(
    page.getByText(/Thinning \d+ · Overdue|Thinning · \d+ · Overdue/).first(),
  ).toBeVisible();
  await planner.tap(/Bring up to this year$/);
  await planner.tap('Save');
  await onServer('stand').toMatchObject({
    ageYears: 70,
    meanHeightM: 20,
    volumeM3ha: 200,
    stemsPerHa: null,
    earlierFigures: `${YEAR - 10}: 1000 st/ha`,
    inventoryYear: YEAR,
    status: 'unvisited',
  });
  expect(planner.taps).toBe(2);

  await planner.tap(/Carried out\?$/);
  await planner.tap('Save');
  await onServer('completedTreatments').toMatchObject([{ year: YEAR, areaHa: 1, removedM3: 60 }]);
  await onServer('stand').toMatchObject({ volumeM3ha: 140 });
  await onServer('treatments').toEqual([]);
  expect(planner.taps).toBe(2 + 2);
  await planner.tap('Undo');
  await onServer('stand').toMatchObject({ volumeM3ha: 200, status: 'unvisited' });

  // Work from before the figures' year may be in them already. A typed figure is not overwritten.
  await planner.tap(/Carried out\?$/);
  await planner.tap(String(YEAR - 2), 'radio');
  await planner.tap('Save');
  await expect(page.getByText('Were they measured after this work?')).toBeVisible();
  await planner.tap('Yes, keep them', 'radio');
  await expect(page.getByLabel('Volume (m³/ha)')).toHaveValue('200');
  await planner.tap('No, change them', 'radio');
  await page.getByLabel(/^Stems \(/).fill('650');
  await page.getByLabel('Removal (%)').fill('40');
  await planner.tap('Save');
  // Two years ago 190 m³/ha stood there.
  await onServer('stand').toMatchObject({ volumeM3ha: 124, stemsPerHa: 650 });
  await onServer('completedTreatments').toMatchObject([{ year: YEAR - 2, removedM3: 76 }]);
});

test('a partial felling takes 4 taps plus its points offline, and survives a restart', async ({
  planner,
  page,
  squares,
}) => {
  const felling = { category: 'finalFelling', removalPct: 95, followUps: USUAL_CHAIN };
  const onServer = await select({ planner, squares }, OLD, felling);
  await planner.goOffline();
  await planner.tap(/Carried out\?$/);
  await planner.tap('Only a part');
  await tapAt(planner, [130, 3], [130, 97]);
  await planner.tap(/^East part/);
  await expect(page.getByText(/This part \(0\.\d\d ha\) becomes stand 4/)).toBeVisible();
  await page.reload();
  await planner.tap('Save');
  expect(planner.taps).toBe(4 + 2);

  await planner.goOnline();
  await onServer('stand', '4').toMatchObject({
    areaHa: expect.closeTo(0.7, 1),
    cuttingClass: 'K1',
    volumeM3ha: 0,
    siteIndex: 'T24',
  });
  await onServer('completedTreatments', '4').toMatchObject([{ areaHa: expect.closeTo(0.7, 1) }]);
  await onServer('treatments', '4').toMatchObject([{ category: 'soilScarification' }]);
  await onServer('stand').toMatchObject({ volumeM3ha: 200 });
  await onServer('treatments').toMatchObject([felling]);
});

test('unknown growth is asked for, and so are a new figure’s year and NO', async ({
  planner,
  page,
  squares,
}) => {
  const onServer = await select({ planner, squares }, OLD, { plannedYear: YEAR + 2 });
  await planner.tap(/Bring up to this year$/);
  await planner.tap('Save');
  await expect(page.getByText('Enter a number from 0 to 100')).toBeVisible();
  await planner.tap('Cancel');

  await planner.tap(/^Volume/);
  await page.getByLabel('Volume (m³/ha)').fill('255');
  await planner.tap('NO', 'radio');
  await planner.tap('Save');
  await planner.tap('From this year');
  await expect(page.getByRole('alertdialog')).toContainText(`Thinning ${YEAR + 2}`);
  await planner.tap('Remove and save');
  await onServer('stand').toMatchObject({
    volumeM3ha: 255,
    ageYears: 70,
    inventoryYear: YEAR,
    goalClass: 'NO',
  });
  await onServer('treatments').toEqual([]);
});

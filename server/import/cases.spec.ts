import { join } from 'node:path';

import { imported, mixOf } from './testing/files';

const caseOf = (name) => imported(join(__dirname, 'testing/cases', name));
const flagged = ({ stands }) =>
  stands.filter(({ status }) => status === 'needsReview').map(({ number }) => number);

it('counts unlisted species as other deciduous, on the scale of the whole file', async () => {
  const plan = await caseOf('unlisted-species.geojson');
  expect(plan.stands.map(mixOf)).toEqual([
    { pine: 10, otherDeciduous: 90 },
    { spruce: 10, otherDeciduous: 90 },
    { pine: 60, spruce: 30, otherDeciduous: 10 },
  ]);
  expect(flagged(plan)).toEqual(['1']);
});

it('marks a row that totals ten among percentages, and says why in a note', async () => {
  const plan = await caseOf('one-row-totals-ten.geojson');
  expect(flagged(plan)).toEqual(['2']);
  expect(plan.notes).toMatchObject([{ targetType: 'stand', targetId: plan.stands[1].id }]);
  expect(plan.notes[0].text).toMatch(/summan 10, inte 100[^]*total 10, not 100/);
});

it.each([
  ['names-cut-at-ten-bytes.zip', { siteIndex: 'G28', ageYears: 57, volumeM3ha: 210 }, {}],
  ['name-cut-in-a-letter.zip', { ageYears: 50, goalClass: 'PG' }, { pine: 90, otherDeciduous: 10 }],
  ['dos-code-page.zip', { number: '1Ö', ageYears: 50 }, { pine: 90, otherDeciduous: 10 }],
])('reads every column of %s', async (name, values, mix) => {
  const { stands, ignoredColumns, warnings } = await caseOf(name);
  expect(stands).toMatchObject([values]);
  expect([mixOf(stands[0]), ignoredColumns, warnings]).toEqual([mix, [], []]);
});

it('gives a hole to the part that it lies in', async () => {
  const { stands } = await caseOf('hole-in-second-part.zip');
  expect(stands.map(({ geometry }) => geometry.coordinates.length)).toEqual([1, 2, 2, 1]);
});

it('repairs a ring that touches itself', async () => {
  const { stands, warnings } = await caseOf('ring-touches-itself.zip');
  // 234 by 223 m, less a triangle of 59 by 111 m.
  expect(stands).toMatchObject([{ areaHa: 4.89, status: 'unvisited' }]);
  expect(warnings).toEqual([expect.stringMatching(/touches itself.*Repaired, with the same area/)]);
});

it.each([
  ['sliver-part.geojson', ['1'], 'Feature 1 (stand 1): A part under 1 m² was left out'],
  ['empty-row.zip', ['1', '2å', '3'], 'Feature 4: The row is empty, and was skipped'],
  ['lake-without-number.geojson', ['1', '2'], 'Feature 2: It has no number, and became stand 2'],
])('lists what it did with %s', async (name, numbers, line) => {
  const { stands, warnings, notes } = await caseOf(name);
  expect([stands.map(({ number }) => number), warnings, notes]).toEqual([numbers, [line], []]);
});

it('reads classes as they are typed, and keeps an unknown one in a note', async () => {
  const plan = await caseOf('classes-as-typed.geojson');
  expect(plan.stands.slice(0, 3).map((stand) => [stand.goalClass, stand.cuttingClass])).toEqual([
    ['PF', 'G1'],
    ['PF', undefined],
    ['NO', 'S1'],
  ]);
  expect(plan.landUse.slice(3).map((row) => row.class)).toEqual([
    'mire',
    'other',
    'rock',
    'productiveForest',
  ]);
  expect(flagged(plan)).toEqual(['2']);
  expect(plan.notes).toMatchObject([{ text: expect.stringContaining('HKL "ÖF"') }]);
});

it('takes the volume per hectare over the total', async () => {
  const { stands, ignoredColumns } = await caseOf('total-and-per-hectare.geojson');
  expect([stands[0].volumeM3ha, ignoredColumns]).toEqual([200, ['AREAL', 'VOLYM']]);
});

it('reads a GeoPackage', async () => {
  const { stands } = await caseOf('three-stands.gpkg');
  expect(stands.map(({ areaHa }) => areaHa)).toEqual([1, 1, 1]);
});

it('reads an old plan’s proposals, descriptions, parcels, growth and inventory year', async () => {
  const plan = await caseOf('plan-with-proposals.geojson');
  expect([plan.ignoredColumns, plan.warnings]).toEqual([[], []]);
  expect(plan.stands[0]).toMatchObject({
    parcel: '1',
    growthM3ha: 6.1,
    inventoryYear: 2017,
    status: 'unvisited',
  });
  expect(plan.notes).toMatchObject([
    { targetId: plan.stands[0].id, text: 'Grov gran, fuktigt i söder' },
  ]);
  expect(plan.treatments.map(({ standId }) => standId)).toEqual(plan.stands.map(({ id }) => id));
  expect(plan.treatments).toMatchObject([
    {
      category: 'finalFelling',
      priority: 1,
      removalPct: 95,
      areaSharePct: 100,
      followUps: [
        { category: 'soilScarification', yearsAfter: 1 },
        { category: 'planting', yearsAfter: 2 },
      ],
    },
    { category: 'thinning', plannedYear: 2029, removalPct: 30 },
    { category: 'noAction' },
    { category: 'other', priority: 2, comment: 'Stamkvistning' },
  ]);
});

import { formValuesOf } from '@/domain/forms/stand-form';
import { proposeFigures } from '@/domain/plots/propose-figures';

import { dateTypedFigures } from './typed-figures';

/** Ten years on, the curve gives 20 m and the growth 250 m³sk. */
const PINE = {
  siteIndex: 'T24',
  inventoryYear: 2017,
  ageYears: 60,
  meanHeightM: 18,
  basalAreaM2: 22,
  volumeM3ha: 200,
  growthM3ha: 5,
};
const type = (changed, stand = PINE) =>
  dateTypedFigures(stand, 1, 2027, { values: { ...formValuesOf(stand), ...changed }, changed });

it('dates a stand’s first figures to this year, and asks nothing when the year is typed too', () => {
  expect(type({ ageYears: 40 }, {})).toMatchObject({ values: { inventoryYear: 2027 } });
  expect(type({ ageYears: 40, inventoryYear: 2020 }).type).toBe('dated');
  expect(type({ terrain: '1-2-1' }).type).toBe('dated');
});

it('brings the other figures up with a typed one, unless the volume lacks its growth', () => {
  expect(type({ ageYears: 71 })).toMatchObject({
    oldYear: 2017,
    lacking: [],
    ofThisYear: { ageYears: 71, meanHeightM: 20, volumeM3ha: 250, basalAreaM2: 24.8 },
  });
  expect(type({ ageYears: 71, growthM3ha: null }).lacking).toEqual(['volumeM3ha']);
});

it.each([
  // (22 × 18 + 50 / 0.5) / 22
  [{ meanHeightM: 22 }, 22.5],
  // (22 × 18 + 120 / 0.5) / 20
  [{ volumeM3ha: 320 }, 31.8],
  [{ volumeM3ha: 320, growthM3ha: null }, 31.8],
  // Something has been cut since, and nobody knows which trees.
  [{ volumeM3ha: 150 }, null],
])('gives a basal area that fits the measured %j, not the estimate', (changed, basalAreaM2) => {
  expect(type(changed).ofThisYear).toMatchObject({ ...changed, basalAreaM2 });
});

it('does the same for a height that a plot measured', () => {
  const plot = { id: 'a', takenAt: '2027-06-01T10:00:00Z', basalAreas: [], meanHeightM: 22 };
  expect(proposeFigures(PINE, [plot]).chosen).toMatchObject({ meanHeightM: 22, basalAreaM2: 22.5 });
});

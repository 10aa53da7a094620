import range from 'lodash/range';

import { CATALOGUE } from '@/constants/translations/catalogue';
import { suggestFigures } from '@/domain/rules/figures-after-work';
import { forecastFigures } from '@/domain/rules/figures-this-year';
import { measureSteps } from '@/domain/rules/treatment-steps';
import { listProposedSteps } from '@/domain/summary/proposed-work';
import { treatment } from '@/domain/testing/fixtures';

import { createFormat } from './create-format';
import { describeAmounts } from './describe-treatment';

// Floating point puts some exact halves just below the half. Whole numbers are the oracle.
const halfUp = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));
const ARES = range(1, 400);

it('words a treatment on the sheet with the figures that the summary counts', () => {
  const format = createFormat('en', true);
  const stand = { volumeM3ha: 250 };
  for (const areaSharePct of [25, 50, 100]) {
    const cut = treatment('s', { areaSharePct, removalPct: 20 });
    for (const ares of ARES) {
      const productiveHa = ares / 100;
      const areaHa = halfUp(ares * areaSharePct, 100) / 100;
      const removedM3 = halfUp(ares * areaSharePct * 250 * 20, 100 ** 3);
      expect(listProposedSteps([{ stand, productiveHa, treatments: [cut] }])).toMatchObject([
        { areaHa, removedM3 },
      ]);
      expect(describeAmounts(measureSteps(cut, stand, productiveHa)[0], CATALOGUE.en, format)).toBe(
        `${areaHa.toFixed(2)} ha · Removal 20% · ${removedM3}\u00a0m³`,
      );
    }
  }
});

it('rounds a thinned basal area as a hand calculation does', () => {
  const work = { category: 'thinning', year: 2027, areaSharePct: 100, removalPct: 25 };
  const tenths = range(100, 400);
  expect(
    tenths.map((each) => suggestFigures({ basalAreaM2: each / 10 }, work).basalAreaM2),
  ).toEqual(tenths.map((each) => halfUp(each * 75, 100) / 10));
});

it('rounds a grown volume as a hand calculation does', () => {
  const grow = (growthM3ha) =>
    forecastFigures({ volumeM3ha: 0, growthM3ha, inventoryYear: 2012 }, 1, 2027).figures;
  const tenths = range(1, 200);
  expect(tenths.map((each) => grow(each / 10).volumeM3ha)).toEqual(
    tenths.map((each) => halfUp(each * 15, 10)),
  );
});

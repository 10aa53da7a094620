import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { SPECIES } from '@/domain/schema/species';
import { CUTTING_CLASSES, GOAL_CLASSES } from '@/domain/schema/stand';
import { listStands, listStandsOf } from '@/domain/stand-list/listed-stand';
import { WORKED, workedPlan } from '@/domain/testing/worked-plan';

import { ageClassOf } from './age-class';
import { summarisePlan } from './summarise-plan';

describe('the plan worked on paper', () => {
  const { records } = workedPlan();
  const summary = summarisePlan(listStandsOf(records));
  const numbers = (ids) => ids.map((id) => records.get('stand', id).number).join(' ');

  it('has the totals, with means over the forest where the figure is known', () => {
    const { areaHa, productiveHa, volume, growth, setAside, work } = WORKED;
    expect(summary).toMatchObject({ areaHa, productiveHa, volume, growth, setAside, work });
  });

  it.each(['landUse', 'species'])('has the shares of %s', (name) => {
    expect(summary[name].map(({ key, amount, pct }) => [key, amount, pct])).toEqual(WORKED[name]);
  });

  it.each(['ageClasses', 'cuttingClasses', 'goalClasses'])('has the %s', (name) => {
    const held = summary[name].filter(({ amount }) => amount > 0);
    expect(held.map((row) => [row.key, row.amount, row.pct, row.volume.total])).toEqual(
      WORKED[name],
    );
  });

  it('has the work, follow-ups included and "No action" left out', () => {
    const cells = (rows, key) => rows.map((row) => [row[key], row.areaHa, row.removedM3]);
    expect(cells(summary.work.byCategory, 'category')).toEqual(WORKED.workByCategory);
    expect(cells(summary.work.byYear, 'year')).toEqual(WORKED.workByYear);
  });

  it('names the stands that lack data, and never the mire', () => {
    expect(numbers(summary.withoutLandUse)).toBe('5');
    expect(numbers(summary.volume.lacking)).toBe('5');
    expect(numbers(summary.growth.lacking)).toBe('5 6');
    expect(numbers(summary.species.at(-1).standIds)).toBe('6');
    expect(numbers(summary.work.lacking)).toBe('5');
    expect(numbers(summary.withoutProposal)).toBe('6');
  });
});

it.each([
  [{ ageYears: 9 }, 0],
  [{ ageYears: 10 }, 10],
  [{ ageYears: 119 }, 110],
  [{ ageYears: 300 }, 120],
  [{ ageYears: 0 }, 'bare'],
  [{ ageYears: 0, cuttingClass: 'R1' }, 0],
  [{ ageYears: 130, cuttingClass: 'K2' }, 'bare'],
  [{}, null],
])('puts %j in age class %s', (stand, ageClass) => {
  expect(ageClassOf(stand)).toBe(ageClass);
});

it('gives no figure, rather than 0, for a plan without one', () => {
  expect(summarisePlan([]).volume).toMatchObject({ total: null, perHa: null });
});

it('makes every table add up to its total, and its shares to 100', () => {
  const stand = fc.record({
    id: fc.uuid(),
    number: fc.constant('1'),
    areaHa: fc.integer({ min: 1, max: 3000 }).map((ares) => ares / 100),
    ageYears: fc.option(fc.nat(200)),
    volumeM3ha: fc.integer({ min: 100, max: 700 }),
    cuttingClass: fc.option(fc.constantFrom(...CUTTING_CLASSES, 'newer')),
    goalClass: fc.option(fc.constantFrom(...GOAL_CLASSES)),
    speciesMix: fc
      .tuple(fc.nat(100), fc.constantFrom(...SPECIES.slice(1)))
      .map(([share, species]) => [
        { species: 'pine', percent: share },
        { species, percent: 100 - share },
      ]),
  });
  const property = fc.property(fc.array(stand, { minLength: 1, maxLength: 40 }), (stands) => {
    const summary = summarisePlan(listStands(stands, [], []));
    const classes = [summary.ageClasses, summary.cuttingClasses, summary.goalClasses];
    for (const rows of [...classes, summary.landUse, summary.species])
      expect(sumBy(rows, 'pct')).toBeCloseTo(100, 9);
    for (const rows of classes) {
      expect(sumBy(rows, 'amount')).toBeCloseTo(summary.productiveHa, 9);
      expect(sumBy(rows, (row) => row.volume.total ?? 0)).toBe(summary.volume.total);
    }
    expect(sumBy(summary.species, 'amount')).toBe(summary.volume.total);
  });
  fc.assert(property, { seed: 19, numRuns: 500 });
});

it('counts a clear-cut as growing nothing, not as lacking its growth', () => {
  const stands = [
    { id: 'a', number: '1', areaHa: 3, volumeM3ha: 100, growthM3ha: 8 },
    { id: 'b', number: '2', areaHa: 1, volumeM3ha: 0, cuttingClass: 'K1' },
  ];
  const { growth } = summarisePlan(listStands(stands, [], []));
  expect(growth).toMatchObject({ total: 24, perHa: 6, lacking: [] });
});

it('gives no growth, rather than 0, where only a clear-cut’s is known', () => {
  const forest = { id: 'a', number: '1', areaHa: 3, volumeM3ha: 100 };
  const clearCut = { id: 'b', number: '2', areaHa: 1, volumeM3ha: 0, cuttingClass: 'K1' };
  const growthOf = (...stands) => summarisePlan(listStands(stands, [], [])).growth;
  expect(growthOf(forest, clearCut)).toMatchObject({ total: null, knownHa: 0, lacking: ['a'] });
  expect(growthOf(clearCut)).toMatchObject({ total: 0, perHa: 0 });
});

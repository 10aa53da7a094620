import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { areaHa } from '@/domain/geometry/area';
import { applyChanges } from '@/domain/records/apply-changes';
import { scaledToHa } from '@/domain/rules/land-use';
import { listStands } from '@/domain/stand-list/listed-stand';
import { totalsOf } from '@/domain/stand-list/stand-totals';
import { environment, NOW } from '@/domain/testing/fixtures';
import { line, planOf, shape } from '@/domain/testing/shapes';

import { upsert } from './command';
import { mergeStands } from './merge-stand';
import { splitStand } from './split-stand';

const strip = (from, to) => shape(`${from},0 ${to},0 ${to},100 ${from},100`);

/** Stands a and b side by side, each a hectare unless its `width` says otherwise. */
function pair(...described) {
  const [first, second] = described.map(({ width = 100 }) => width);
  const outlines = { a: strip(0, first), b: strip(first, first + second) };
  const changes = described.flatMap(({ width, landUse = {}, ...fields }, index) => [
    upsert('stand', 'ab'[index], fields),
    ...Object.entries(landUse).map(([name, hectares]) =>
      upsert('landUseArea', randomUUID(), { standId: 'ab'[index], class: name, areaHa: hectares }),
    ),
  ]);
  return planOf(outlines, changes);
}

const run = (records, command) => applyChanges(records, command(records, environment).changes, NOW);
const merged = (records, answer) => run(records, mergeStands('a', 'b', answer)).get('stand', 'a');
const totals = (records) =>
  totalsOf(listStands(records.all('stand'), [], records.all('landUseArea')), true);

it('weighs figures by productive area', () => {
  const records = pair(
    { volumeM3ha: 300, meanHeightM: 24, landUse: { productiveForest: 0.25, mire: 0.75 } },
    { volumeM3ha: 100, meanHeightM: 12 },
  );
  expect(merged(records)).toMatchObject({ volumeM3ha: 140, meanHeightM: 14.4 });
});

it('keeps each species’ volume, and weighs seedlings by area', () => {
  const pure = (species, volumeM3ha) => ({ volumeM3ha, speciesMix: [{ species, percent: 100 }] });
  const percents = (...stands) => merged(pair(...stands)).speciesMix.map(({ percent }) => percent);
  expect(percents(pure('spruce', 380), pure('birch', 20))).toEqual([95, 5]);
  expect(percents(pure('spruce', 380), pure('birch', 0))).toEqual([50, 50]);
});

it('describes mire and forest by the forest alone, whichever is kept', () => {
  const mire = { volumeM3ha: 20, ageYears: 150, siteIndex: 'T10', landUse: { mire: 1 } };
  const forest = { volumeM3ha: 330, siteIndex: 'G28', landUse: { productiveForest: 1 } };
  for (const records of [pair(mire, forest), pair(forest, mire)]) {
    expect(merged(records)).toMatchObject({ volumeM3ha: 330, siteIndex: 'G28' });
    expect(merged(records).ageYears ?? null).toBeNull();
    expect(totals(run(records, mergeStands('a', 'b'))).volumeM3).toBe(330);
  }
});

it('asks about a figure that only one of two forest stands has', () => {
  const records = pair({ volumeM3ha: 200, ageYears: 60 }, { ageYears: 20, stemsPerHa: 0 });
  expect(mergeStands('a', 'b')(records, environment)).toMatchObject({
    type: 'loneFigures',
    figures: [
      { name: 'volumeM3ha', stand: { id: 'a' } },
      { name: 'stemsPerHa', stand: { id: 'b' } },
    ],
  });
  expect(merged(records, 'spread')).toMatchObject({ volumeM3ha: 200, stemsPerHa: 0, ageYears: 40 });
  expect(merged(records, 'clear')).toMatchObject({ volumeM3ha: null, ageYears: 40 });
});

it('leaves the kept stand’s figures as they are when told to, and then asks nothing', () => {
  const records = pair(
    { ageYears: 7, volumeM3ha: 0 },
    { ageYears: 90, volumeM3ha: 300, meanHeightM: 25, status: 'needsReview' },
  );
  expect(merged(records, 'keep')).toMatchObject({
    ageYears: 7,
    volumeM3ha: 0,
    areaHa: 2,
    status: 'needsReview',
  });
  expect(merged(records, 'keep').meanHeightM).toBeUndefined();
});

describe('the plan’s volume', () => {
  const CLASSES = ['productiveForest', 'mire', 'rock'];
  const anyStand = fc
    .record({
      width: fc.integer({ min: 20, max: 900 }),
      volumeM3ha: fc.integer({ min: 0, max: 700 }),
      ares: fc.dictionary(fc.constantFrom(...CLASSES), fc.integer({ min: 1, max: 500 })),
      isAddingUp: fc.boolean(),
    })
    .map(({ ares, isAddingUp, ...stand }) => {
      const rows = Object.values(ares).map((each) => ({ areaHa: each / 100 }));
      const hectares = isAddingUp
        ? scaledToHa(rows, areaHa(strip(0, stand.width)))
        : rows.map((row) => row.areaHa);
      const landUse = Object.keys(ares).map((name, index) => [name, hectares[index]]);
      return { ...stand, landUse: Object.fromEntries(landUse) };
    });

  /** Areas are stored to the are, and volumes to the whole m³ per hectare. */
  function expectSame(before, after) {
    const most = Math.max(...before.all('stand').map((stand) => stand.volumeM3ha));
    const rounding = 0.02 * most + (0.5 * totals(after).productiveM2) / 10_000 + 1e-6;
    expect(Math.abs(totals(after).volumeM3 - totals(before).volumeM3)).toBeLessThanOrEqual(
      rounding,
    );
  }
  const OPTIONS = { seed: 12, numRuns: 300 };

  it('is not changed by a merge', () => {
    const holds = fc.property(anyStand, anyStand, (a, b) => {
      const records = pair(a, b);
      expectSame(records, run(records, mergeStands('a', 'b')));
    });
    fc.assert(holds, OPTIONS);
  });

  it('is not changed by a split', () => {
    const holds = fc.property(anyStand, fc.integer({ min: 3, max: 97 }), (a, pct) => {
      const records = pair(a, { volumeM3ha: 0 });
      const x = (a.width * pct) / 100;
      expectSame(records, run(records, splitStand('a', line(`${x},-10 ${x},110`))));
    });
    fc.assert(holds, OPTIONS);
  });
});

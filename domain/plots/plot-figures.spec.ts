import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { isAccurate, isFresh } from '@/domain/rules/gps-fix';
import { countTree, RELASCOPE_FACTORS, recount } from '@/domain/rules/relascope';
import { SPECIES } from '@/domain/schema/species';

import { figuresOf } from './plot-figures';

const plot = (...values) =>
  values.map((basalAreaM2, index) => ({ species: SPECIES[index], basalAreaM2 }));
const percents = (...plots) => figuresOf(...plots).speciesMix.map((share) => share.percent);

const anyPlot = fc.uniqueArray(
  fc.record({
    species: fc.constantFrom(...SPECIES),
    basalAreaM2: fc.oneof(
      fc.nat(3),
      fc.nat(800).map((tenths) => tenths / 10),
    ),
  }),
  { selector: (row) => row.species },
);

it('gives the worked examples', () => {
  expect(percents(plot(12, 6, 2))).toEqual([60, 30, 10]);
  expect(percents(plot(1, 1, 1))).toEqual([34, 33, 33]);
  expect(percents(plot(12, 6, 2), plot(10))).toEqual([73, 20, 7]);
  expect(figuresOf(plot(12, 6, 2), plot(10)).basalAreaM2).toBe(15);
  expect(figuresOf(plot(0.1, 0.2)).basalAreaM2).toBe(0.3);
  expect(figuresOf(plot(0, 0))).toEqual({ speciesMix: [], basalAreaM2: 0 });
});

it('counts a species from a newer server', () => {
  expect(percents([{ species: 'aspen', basalAreaM2: 1 }, ...plot(3)])).toEqual([75, 25]);
});

it('totals 100, with each share within a point of its exact value, in any row order', () => {
  const plotAndShuffled = anyPlot.chain((rows) =>
    fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
  );
  const property = fc.property(plotAndShuffled, ([rows, shuffled]) => {
    const total = sumBy(rows, 'basalAreaM2');
    fc.pre(total > 0);
    const { speciesMix } = figuresOf(rows);
    expect(sumBy(speciesMix, 'percent')).toBe(100);
    for (const { species, basalAreaM2 } of rows) {
      const percent = speciesMix.find((share) => share.species === species)?.percent ?? 0;
      expect(Math.abs(percent - (100 * basalAreaM2) / total)).toBeLessThan(1);
    }
    expect(figuresOf(shuffled)).toEqual(figuresOf(rows));
  });
  fc.assert(property, { seed: 4, numRuns: 2000 });
});

it('counts trees by the factor, from 0 to 80', () => {
  expect([countTree(0.1, 1, 0.5), countTree(76, 1, 4), countTree(1, -1, 2)]).toEqual([0.6, 80, 0]);
  expect([countTree(77, 1, 4), countTree(0, -1, 1)]).toEqual([undefined, undefined]);
});

it('recounts with another factor, and comes back to the very same rows', () => {
  const counts = { pine: 22, spruce: 5, birch: 0.1, oak: null, beech: '1,2,' };
  expect(recount(counts, 1, 4).counts).toEqual({ ...counts, pine: 88, spruce: 20, birch: 0.4 });
  for (const from of RELASCOPE_FACTORS) {
    for (const to of RELASCOPE_FACTORS) {
      const there = recount(counts, from, to);
      expect(recount(there.counts, to, from, there).counts).toEqual(counts);
    }
  }
  expect(recount({ pine: 3 }, 0.5, 4, recount(counts, 4, 0.5)).counts).toEqual({ pine: 24 });
});

it('takes a fix up to 10 s old, and warns past 20 m', () => {
  const fix = { position: [15, 60] as [number, number], accuracyM: 1, takenAtMs: 0 };
  expect([isFresh(fix, 10_000), isFresh(fix, 10_001), isFresh(null, 0)]).toEqual([
    true,
    false,
    false,
  ]);
  expect([20, 20.1, null].map(isAccurate)).toEqual([true, false, false]);
});

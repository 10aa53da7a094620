import fc from 'fast-check';

import { SPECIES, type Species } from '@/domain/schema/species';

import { estimateHeightAt, HEIGHT_CURVES } from './height-curve';
import { estimateSiteIndex, writeSiteIndex } from './site-index';
import { toStemsPerHa } from './stems';
import { findTreeVolume } from './tree-volume';
import { estimateStandVolume, estimateVolume, findDisagreeingEstimate } from './volume';

const [SOUTH, NORTH] = [59, 61];
const tree = (meanHeightM, meanDiameterCm?) => ({ meanHeightM, meanDiameterCm });
const only = (species, basalAreaM2 = 25) => [{ species, basalAreaM2 }];
const mixed = [...only('pine', 12), ...only('spruce', 6), ...only('birch', 2)];
const RUNS = { seed: 17, numRuns: 1000 };

describe('volume', () => {
  it.each([
    ['pine', SOUTH, 223.6],
    ['pine', NORTH, 236.1],
    ['spruce', SOUTH, 238.4],
    ['spruce', NORTH, 238.0],
    ['birch', SOUTH, 202.9],
    ['birch', NORTH, 211.3],
    ['otherDeciduous', SOUTH, 202.9],
    ['otherDeciduous', NORTH, 211.3],
    ['oak', SOUTH, 230.9],
    ['beech', SOUTH, 212.1],
    ['larch', SOUTH, 234.0],
    ['contorta', NORTH, 250.9],
  ])('of %s at %d° N, with 25 m²/ha, 20 m and 25 cm, is %d', (species, latitude, expected) => {
    expect(estimateVolume(only(species), tree(20, 25), latitude).m3ha).toBeCloseTo(expected, 1);
  });

  it('changes functions above 60° N', () => {
    const at = (latitude) => Math.round(estimateVolume(mixed, tree(20, 25), latitude).m3ha!);
    expect([SOUTH, 60, 60.001, NORTH].map(at)).toEqual([181, 181, 187, 187]);
  });

  it('adds a term for oaks under 10 m', () => {
    // 30.2886 + 0.04 · 5.3786
    expect(findTreeVolume('oak', SOUTH)!(10, 8)).toBeCloseTo(30.5037, 3);
  });

  it('takes 1.2 cm for each metre where there is no diameter', () => {
    const expected = estimateVolume(mixed, tree(20, 24), SOUTH);
    for (const none of [undefined, null, 0])
      expect(estimateVolume(mixed, tree(20, none), SOUTH)).toEqual(expected);
  });

  it.each([
    [tree(null), 'noHeight'],
    [tree(5.9), 'heightM'],
    [tree(40.1), 'heightM'],
    [tree(6, 4.9), 'diameterCm'],
    [tree(30, 60.1), 'diameterCm'],
    [tree(20, 11.9), 'diameterPerHeight'],
    [tree(20, 50.1), 'diameterPerHeight'],
    [tree(6, 5), undefined],
    [tree(40, 60), undefined],
    [tree(8.5, 5.1), undefined],
    [tree(20, 50), undefined],
  ])('of %j has the gap %s', (meanTree, gap) => {
    expect(estimateVolume(mixed, meanTree, SOUTH).gap).toBe(gap);
  });

  it('is not guessed with no trees, or for a species from a newer release', () => {
    expect(estimateVolume(only('pine', 0), tree(20), SOUTH).gap).toBe('noBasalArea');
    expect(estimateVolume(only('aspen'), tree(20), SOUTH).gap).toBe('unknownSpecies');
  });

  it('is positive in range, rises with basal area, and ignores the order of rows', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const inRange = between(6, 40).chain((h) =>
      between(Math.max(5, 0.6 * h), Math.min(60, 2.5 * h)).map((d) => tree(h, d)),
    );
    const anyRows = fc.uniqueArray(
      fc.record({ species: fc.constantFrom(...SPECIES), basalAreaM2: between(0.1, 80) }),
      { selector: (row) => row.species, minLength: 1 },
    );
    const property = fc.property(anyRows, inRange, between(55, 69), (rows, meanTree, latitude) => {
      const volumeOf = (each) => estimateVolume(each, meanTree, latitude).m3ha!;
      const [first, ...rest] = rows;
      const denser = [{ ...first, basalAreaM2: first.basalAreaM2 + 0.1 }, ...rest];
      expect(volumeOf(rows)).toBeGreaterThan(0);
      expect(volumeOf(denser)).toBeGreaterThan(volumeOf(rows));
      expect(volumeOf([...rest.reverse(), first])).toBe(volumeOf(rows));
    });
    fc.assert(property, RUNS);
  });
});

describe("a stand's volume", () => {
  const speciesMix = mixed.map((row) => ({ species: row.species, percent: row.basalAreaM2 * 5 }));
  const stock = { ...tree(20, 25), basalAreaM2: 20, speciesMix };

  it('comes from its basal area, height, diameter and mix', () => {
    expect([SOUTH, NORTH].map((at) => estimateStandVolume(stock, at))).toEqual([181, 187]);
    for (const missing of ['meanHeightM', 'basalAreaM2', 'speciesMix'])
      expect(estimateStandVolume({ ...stock, [missing]: null }, SOUTH)).toBeUndefined();
  });

  it('disagrees when more than 15% from the estimate', () => {
    const found = [null, 0, 153, 154, 208, 209].map((volumeM3ha) =>
      findDisagreeingEstimate({ ...stock, volumeM3ha }, SOUTH),
    );
    expect(found).toEqual([undefined, 181, 181, undefined, undefined, 181]);
  });
});

describe('site index', () => {
  it.each<[Species, number, number, number, string]>([
    ['pine', 18, 60, 23.96, 'T24'],
    ['spruce', 20, 50, 30.76, 'G31'],
    ['beech', 24, 80, 27.24, 'F27'],
    ['oak', 20, 70, 23.65, 'E24'],
    ['larch', 20, 35, 25.08, 'L25'],
    ['contorta', 14, 30, 23.32, 'C23'],
    ['pine', 24.5, 100, 24.5, 'T25'],
  ])('of %s of %d m at %d years is %d', (species, topHeightM, ageYears, expected, code) => {
    const { heightM } = estimateSiteIndex(species, topHeightM, ageYears);
    expect(heightM).toBeCloseTo(expected, 2);
    expect(writeSiteIndex(species, heightM!)).toBe(code);
  });

  it('says why there is none', () => {
    expect(estimateSiteIndex('birch', 18, 60).gap).toBe('noCurve');
    expect([9, 10, 120, 121].map((age) => estimateSiteIndex('pine', age / 5, age).gap)).toEqual([
      'ageRange',
      undefined,
      undefined,
      'ageRange',
    ]);
    expect(estimateSiteIndex('pine', 28, 16).gap).toBe('unlikely');
    expect(estimateSiteIndex('pine', 2, 90).gap).toBe('unlikely');
  });

  it("is a tree's own height at the reference age", () => {
    const anyCurve = fc.constantFrom(...Object.entries(HEIGHT_CURVES));
    const property = fc.property(
      anyCurve,
      fc.integer({ min: 60, max: 490 }),
      ([name, curve], dm) => {
        const { heightM } = estimateSiteIndex(name as Species, dm / 10, curve.referenceAge);
        expect(heightM).toBeCloseTo(dm / 10, 9);
      },
    );
    fc.assert(property, RUNS);
  });
});

it('grows a tree along its curve, and no further than the curve holds', () => {
  expect(estimateHeightAt('pine', { heightM: 18, ageYears: 60 }, 70)).toBeCloseTo(20.0, 1);
  expect(estimateHeightAt('spruce', { heightM: 20, ageYears: 50 }, 60)).toBeCloseTo(23.1, 1);
  expect(estimateHeightAt('pine', { heightM: 24, ageYears: 115 }, 125)).toBeUndefined();
  expect(estimateHeightAt('pine', { heightM: 0, ageYears: 60 }, 70)).toBeUndefined();
  expect(estimateHeightAt('birch', { heightM: 18, ageYears: 60 }, 70)).toBeUndefined();
});

it('gives 2,802 stems per hectare for seven within 2.82 m', () => {
  expect(Math.round(toStemsPerHa(7, 2.82))).toBe(2802);
});

import fc from 'fast-check';

import { forecastFigures } from '@/domain/rules/figures-this-year';
import type { CompletedTreatment } from '@/domain/schema/completed-treatment';
import { SPECIES } from '@/domain/schema/species';

import { chooseUsualPlots, findAppliedPlots } from './choose-plots';
import { combinePlots } from './combine-plots';
import { proposeFigures } from './propose-figures';
import { isApplicable } from './read-plot';

const rows = (key, values) =>
  values.map((value, index) => ({ species: SPECIES[index], [key]: value }));
const plot = (id, basalAreas: number[], rest = {}) => ({
  id,
  lat: 59,
  radiusM: 10,
  takenAt: '2026-06-10T10:00:00Z',
  basalAreas: rows('basalAreaM2', basalAreas),
  ...rest,
});
const stemPlot = (id, radiusM, stems, rest = {}) =>
  plot(id, [], { radiusM, stemCounts: rows('stems', stems), ...rest });
const figures = (...plots) => combinePlots(plots).figures;
const percents = (...plots) => figures(...plots).speciesMix!.map((share) => share.percent);
const idsOf = (plots) => plots?.map(({ id }) => id).sort();
/** Pine of this size holds 8.944 m³sk for each m² of basal area. */
const TREE = { meanHeightM: 20, meanDiameterCm: 25 };

describe('the mean of plots', () => {
  it('counts a typed 0, and not a blank plot', () => {
    const [a, b] = [plot('a', [20], TREE), plot('b', [21.6], TREE)];
    expect(figures(a, b, plot('c', []))).toMatchObject({ basalAreaM2: 20.8, volumeM3ha: 186 });
    expect(figures(a, b, plot('c', [0]))).toMatchObject({ basalAreaM2: 13.9, volumeM3ha: 124 });
  });

  it('gives nothing from a total of 0', () => {
    expect(figures(plot('a', [0, 0]), plot('b', []))).toEqual({});
    const plots = [plot('a', [0], TREE), plot('b', []), plot('c', [], TREE), plot('d', [1])];
    expect(plots.map(isApplicable)).toEqual([false, false, true, true]);
  });

  it('weighs height, diameter and age by basal area', () => {
    const a = plot('a', [30], { meanHeightM: 22, meanDiameterCm: 28, ageYears: 80 });
    const b = plot('b', [10], { meanHeightM: 14, meanDiameterCm: 15, ageYears: 42 });
    expect(figures(a, b, plot('c', [20]))).toMatchObject({
      meanHeightM: 20,
      meanDiameterCm: 24.8,
      ageYears: 71,
    });
    // (30 · 22 + 10 · 14 + 20 · 17) / 60
    expect(figures(a, b, plot('c', [], { meanHeightM: 17 })).meanHeightM).toBe(19);
  });

  it("takes the mean of the plots' volumes, each with its own latitude", () => {
    // (223.6 + 236.1) / 2
    expect(figures(plot('a', [25], TREE), plot('b', [25], { ...TREE, lat: 61 })).volumeM3ha).toBe(
      230,
    );
  });

  it("lends a plot the other plots' height, or else the stand's, and says so", () => {
    const bare = plot('b', [25], { meanDiameterCm: 25 });
    expect(combinePlots([plot('a', [25], TREE), bare], 9)).toMatchObject({
      figures: { volumeM3ha: 224 },
      remarks: [{ type: 'borrowedHeight', plotIds: ['b'], heightM: 20, from: 'plots' }],
    });
    const fromStand = combinePlots([bare], 20);
    expect(fromStand).toMatchObject({ figures: { volumeM3ha: 224 }, remarks: [{ from: 'stand' }] });
    expect(fromStand.figures).not.toHaveProperty('meanHeightM');
    expect(combinePlots([bare]).remarks).toEqual([
      { type: 'noVolume', plotIds: ['b'], gap: 'noHeight' },
    ]);
  });

  it('gives no volume if one plot is out of range', () => {
    const found = combinePlots([plot('a', [25], TREE), plot('b', [4], { meanHeightM: 5 })]);
    expect(found.figures).not.toHaveProperty('volumeM3ha');
    expect(found.remarks).toEqual([{ type: 'noVolume', plotIds: ['b'], gap: 'heightM' }]);
  });

  it('has a standard error from three counted plots on', () => {
    const errorOf = (...totals) =>
      combinePlots(totals.map((total, id) => plot(id, total))).standardErrorPct;
    // 4 / √3 / 20
    expect(errorOf([16], [20], [24])).toBe(12);
    expect([errorOf([16], [20], []), errorOf([0], [0], [0])]).toEqual([undefined, undefined]);
  });

  it('averages site indexes within the species that most plots have', () => {
    const pine = plot('a', [20, 5], { topHeightM: 18, ageYears: 60 });
    const spruce = plot('b', [5, 30], { topHeightM: 20, ageYears: 50 });
    const picked = plot('c', [5, 30], { topHeightM: 28, ageYears: 100, siteIndexSpecies: 'pine' });
    expect(figures(pine, spruce).siteIndex).toBe('G31');
    expect(combinePlots([pine, spruce, picked])).toMatchObject({
      figures: { siteIndex: 'T26' },
      remarks: expect.arrayContaining([
        { type: 'otherIndexSpecies', plotIds: ['b'], species: 'pine' },
      ]),
    });
  });

  it('counts stems per hectare whatever the radius, and leaves basal area and volume alone', () => {
    const small = stemPlot('a', 2.82, [7], { meanHeightM: 2 });
    const wide = stemPlot('b', 5.64, [0, 14], { meanHeightM: 3.5 });
    // 2,802 and 1,401 stems
    expect(figures(small, wide)).toEqual({
      stemsPerHa: 2101,
      meanHeightM: 2.5,
      speciesMix: expect.anything(),
    });
    expect(percents(small, wide)).toEqual([67, 33]);
    expect(percents(stemPlot('a', 1.78, [1, 1, 1]))).toEqual([34, 33, 33]);
    expect(figures(wide, plot('c', [25], TREE))).toMatchObject({
      basalAreaM2: 25,
      meanHeightM: 20,
      speciesMix: [{ species: 'pine' }],
    });
  });

  it('is the same in any order of rows and plots', () => {
    const maybe = (min, max) => fc.option(fc.integer({ min, max }));
    const anyRows = (key) =>
      fc.uniqueArray(fc.record({ species: fc.constantFrom(...SPECIES), [key]: fc.nat(12) }), {
        selector: (row) => row.species,
        maxLength: 4,
      });
    const anyPlot = fc.record({
      basalAreas: anyRows('basalAreaM2'),
      stemCounts: anyRows('stems'),
      radiusM: fc.constantFrom(1.78, 2.82, 10),
      meanHeightM: maybe(12, 24),
      meanDiameterCm: maybe(15, 30),
      topHeightM: maybe(12, 28),
      ageYears: maybe(30, 110),
    });
    const property = fc.property(fc.array(anyPlot, { maxLength: 5 }), (all) => {
      const turned = [...all].reverse().map((each) => ({
        ...each,
        basalAreas: [...each.basalAreas].reverse(),
        stemCounts: [...each.stemCounts].reverse(),
      }));
      const combine = (list) => figures(...list.map((each, id) => plot(id, [], each)));
      expect(combine(turned)).toEqual(combine(all));
    });
    fc.assert(property, { seed: 17, numRuns: 300 });
  });
});

describe('the plots that start chosen', () => {
  const on = (day) => plot(day, [20], { takenAt: `${day}T10:00:00Z` });
  const [old, spring, summer, autumn] = [
    '2016-05-03',
    '2026-04-01',
    '2026-07-01',
    '2026-09-01',
  ].map(on);
  const all = [old, spring, summer, autumn, plot('blank', [], { takenAt: '2027-02-01T10:00:00Z' })];
  const done = (category, year, recordedAt) =>
    [
      { id: 'w', category, year, recordedAt, updatedAt: '2026-12-01T00:00:00Z' },
    ] as CompletedTreatment[];

  it('are of one year, and have something measured', () => {
    expect(chooseUsualPlots(all, [])).toEqual([spring, summer, autumn]);
    expect(chooseUsualPlots(all, [], autumn)).toEqual([spring, summer, autumn]);
    expect(chooseUsualPlots(all, [], old)).toEqual([old]);
  });

  it('have no felling or thinning between them', () => {
    const chosen = (category, year, inHand?) =>
      chooseUsualPlots(all, done(category, year, '2026-06-01T00:00:00Z'), inHand);
    for (const category of ['thinning', 'finalFelling', 'preCommercialThinning'])
      expect(chosen(category, 2026, autumn)).toEqual([summer, autumn]);
    expect(chosen('thinning', 2026, spring)).toEqual([spring]);
    expect(chosen('thinning', 2025)).toEqual([spring, summer, autumn]);
    expect(chosen('planting', 2026)).toEqual([spring, summer, autumn]);
    expect(chosen('thinning', 2027)).toEqual([]);
  });
});

it("finds the plots that a stand's figures came from", () => {
  const all = [plot('a', [12, 6, 2], TREE), plot('b', [10, 14]), plot('c', [31, 3], TREE)];
  const [a, b, c] = all;
  const applied = (stand, each) => idsOf(findAppliedPlots(stand, each, all, []));
  expect(applied(figures(a, b, c), b)).toEqual(['a', 'b', 'c']);
  expect(applied({ ...figures(a, c), volumeM3ha: 1 }, a)).toEqual(['a', 'c']);
  expect(applied(figures(a), a)).toEqual(['a']);
  expect(applied({ ...figures(a), meanHeightM: 9, meanDiameterCm: 9 }, b)).toBeUndefined();
  expect(applied(figures(a, c), b)).toBeUndefined();
  expect(applied({ basalAreaM2: 20 }, a)).toBeUndefined();
});

describe('applying', () => {
  const stand = { ageYears: 60, inventoryYear: 2016 };

  it('sets the inventory year, and moves an unmeasured age with it', () => {
    const chosen = (plots, left?) => proposeFigures(stand, plots, left).chosen;
    expect(chosen([plot('a', [20])])).toMatchObject({ inventoryYear: 2026, ageYears: 70 });
    expect(chosen([plot('a', [20], { ageYears: 55 })])).toMatchObject({ ageYears: 55 });
    expect(chosen([plot('a', [20])], ['inventoryYear', 'speciesMix'])).toEqual({ basalAreaM2: 20 });
    expect(chosen([])).toEqual({});
  });

  it('leaves no old height or volume under the new year', () => {
    const old = { ...stand, meanHeightM: 18, volumeM3ha: 200, siteIndex: 'T24' };
    const measured = proposeFigures(old, [plot('a', [20], { meanHeightM: 20 })]);
    const borrowed = proposeFigures(old, [plot('a', [20])]);
    expect(borrowed.chosen).toEqual(measured.chosen);
    expect(borrowed.carried).toEqual(['meanHeightM', 'ageYears']);

    const withoutCurve = (rest) =>
      proposeFigures({ ...old, siteIndex: 'B22', ...rest }, [plot('a', [20])]).chosen;
    expect(withoutCurve({ growthM3ha: 5 })).toMatchObject({ meanHeightM: null, volumeM3ha: 250 });
    expect(withoutCurve({})).toMatchObject({ meanHeightM: null, volumeM3ha: null });
  });

  it('leaves no newer figure under an older plot’s year, where it would grow twice', () => {
    const newer = { ageYears: 45, inventoryYear: 2031, meanHeightM: 18, siteIndex: 'T28' };
    const { chosen } = proposeFigures(newer, [plot('a', [20])]);
    expect(chosen).toMatchObject({ inventoryYear: 2026, ageYears: 40, meanHeightM: 16.2 });
    expect(forecastFigures({ ...newer, ...chosen }, 1, 2031).figures.meanHeightM).toBe(18);

    const birch = { ...newer, siteIndex: 'B22', volumeM3ha: 200, growthM3ha: 6 };
    expect(proposeFigures(birch, [plot('a', [20])]).chosen).toMatchObject({
      volumeM3ha: 170,
      meanHeightM: null,
      earlierFigures: '2031: 18 m',
    });
  });

  it('leaves the age of a stand with no inventory year', () => {
    expect(proposeFigures({ ageYears: 60 }, [plot('a', [20])]).chosen).not.toHaveProperty(
      'ageYears',
    );
  });
});

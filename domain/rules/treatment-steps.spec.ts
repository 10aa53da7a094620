import { filterChoices } from '@/domain/stand-list/filter-choices';
import { filterStands, NO_FILTER } from '@/domain/stand-list/filter-stands';
import { listStands } from '@/domain/stand-list/listed-stand';
import { totalsOf } from '@/domain/stand-list/stand-totals';
import { square, treatment } from '@/domain/testing/fixtures';

import { suggestFigures } from './figures-after-work';
import { forecastFigures } from './figures-this-year';
import { joinChains } from './join-chains';
import { isOverdue, listSteps, measureSteps, USUAL_CHAIN } from './treatment-steps';

const FELLING = treatment('s', {
  category: 'finalFelling',
  plannedYear: 2029,
  removalPct: 95,
  followUps: USUAL_CHAIN,
});
const step = (category, yearsAfter, removalPct?) => ({
  category,
  yearsAfter,
  season: 'any',
  removalPct,
});
const years = (chain) =>
  chain && listSteps(chain).map(({ category, year }) => `${category} ${year}`);

describe('steps', () => {
  it('count a felling with its chain on 2.74 ha as 2.74 ha each, in the list too', () => {
    const stand = { id: 's', number: '1', areaHa: 2.74, volumeM3ha: 300, geometry: square(0, 0) };
    expect(measureSteps(FELLING, stand, 2.74)).toMatchObject([
      { year: 2029, areaHa: 2.74, removedM3: expect.closeTo(780.9) },
      ...[2030, 2031, 2039].map((year) => ({ year, areaHa: 2.74, removedM3: null })),
    ]);

    const listed = listStands([stand], [FELLING], []);
    const treated = (filter) =>
      Object.fromEntries(
        totalsOf(filterStands(listed, { ...NO_FILTER, ...filter }), true).treatedM2,
      );
    expect(Object.values(treated({}))).toEqual([27_400, 27_400, 27_400, 27_400]);
    expect(treated({ years: [2031] })).toEqual({ planting: 27_400 });
    expect(treated({ years: [2029], categories: ['planting'] })).toEqual({});
    expect(filterChoices(listed, NO_FILTER).years).toEqual([2029, 2030, 2031, 2039]);
  });

  it('never take the same wood twice, and give none where it is unknown', () => {
    const wood = (fields, volumeM3ha = 200) =>
      measureSteps(treatment('s', fields), { volumeM3ha }, 4).map((each) => each.removedM3);
    const followUps = [step('finalFelling', 10, 100), step('thinning', 45, 30)];
    expect(wood({ areaSharePct: 50, removalPct: 30, followUps })).toEqual([120, 280, null]);
    expect(wood({ followUps })).toEqual([null, null, null]);
    expect(wood({ removalPct: 30 }, null)).toEqual([null]);
    expect(wood({ category: 'planting', removalPct: 30 })).toEqual([null]);
  });

  it('are overdue once their year has passed', () => {
    expect([2029, 2030].map((year) => isOverdue(FELLING, year))).toEqual([false, true]);
    expect(isOverdue({ ...FELLING, category: 'noAction' }, 2030)).toBe(false);
    expect(isOverdue({ ...FELLING, plannedYear: null }, 2030)).toBe(false);
  });
});

describe('two treatments on the same ground', () => {
  const held = { ...FELLING, followUps: [], comment: 'Wet' };
  const join = (order, fields, onto = held) =>
    joinChains(onto, treatment('s', fields), order, 2027);

  it('keep every year that was given, and both comments', () => {
    const planting = { category: 'planting', plannedYear: 2032, comment: 'Pine' };
    expect(years(join('after', planting))).toEqual(['finalFelling 2029', 'planting 2032']);
    expect(join('after', planting)).toMatchObject({ comment: 'Wet\nPine', removalPct: 95 });
    expect(years(join('after', planting, { ...held, plannedYear: null }))[1]).toBe('planting 2032');
    expect(years(join('before', { category: 'cleaning' }, FELLING))).toEqual([
      'cleaning 2028',
      ...years(FELLING),
    ]);
  });

  it('are not made overdue by a year that is only worked out', () => {
    expect(years(join('before', { category: 'thinning' }))).toEqual([
      'thinning 2027',
      'finalFelling 2029',
    ]);
  });

  it('move an overdue treatment to after the work that is put before it', () => {
    const overdue = { ...held, plannedYear: 2019 };
    for (const plannedYear of [2027, null])
      expect(years(join('before', { category: 'cleaning', plannedYear }, overdue))).toEqual([
        'cleaning 2027',
        'finalFelling 2028',
      ]);
  });

  it('are not joined against their years, or past six follow-ups', () => {
    expect(join('after', { plannedYear: 2028 })).toBeUndefined();
    expect(join('before', { plannedYear: 2030 })).toBeUndefined();
    expect(join('before', { plannedYear: 2028, followUps: USUAL_CHAIN })).toBeUndefined();
    expect(join('after', { followUps: USUAL_CHAIN }, FELLING)).toBeUndefined();
  });
});

describe('the stand after work', () => {
  const stand = {
    volumeM3ha: 200,
    basalAreaM2: 25,
    stemsPerHa: 1200,
    speciesMix: [{ species: 'pine', percent: 100 }],
  };
  const after = (work, before = stand) =>
    suggestFigures(before, { year: 2025, areaSharePct: 100, ...work });

  it('loses its removal times its share', () => {
    expect(after({ category: 'thinning', removalPct: 30 })).toEqual({
      volumeM3ha: 140,
      basalAreaM2: 17.5,
      stemsPerHa: 840,
    });
    expect(after({ category: 'finalFelling', removalPct: 95, areaSharePct: 40 })).toEqual({
      volumeM3ha: 124,
      basalAreaM2: 15.5,
      stemsPerHa: 744,
    });
    expect(after({ category: 'thinning', removalPct: 30 }, {})).toEqual({});
    expect(after({ category: 'preCommercialThinning', removalPct: 30 })).toEqual({});
  });

  it('is bare after a felling, and ages from its planting', () => {
    const old = { ...stand, siteIndex: 'T24', growthM3ha: 6, inventoryYear: 2017 };
    const bare = { ...old, ...after({ category: 'finalFelling', year: 2019 }) };
    expect(bare).toMatchObject({
      cuttingClass: 'K1',
      ageYears: 0,
      volumeM3ha: 0,
      basalAreaM2: null,
      growthM3ha: null,
      speciesMix: [],
      siteIndex: 'T24',
    });
    expect(forecastFigures(bare, 1, 2027)).toMatchObject({
      figures: { ageYears: 0, volumeM3ha: 0 },
      lacksGrowth: false,
    });

    const planted = {
      ...bare,
      ...after({ category: 'planting', year: 2021, species: ['spruce'] }, bare),
    };
    expect(planted).toMatchObject({
      cuttingClass: 'K2',
      speciesMix: [{ species: 'spruce', percent: 100 }],
    });
    expect(forecastFigures(planted, 1, 2027)).toMatchObject({
      figures: { ageYears: 6 },
      lacksGrowth: true,
    });
  });

  it('does not name a standing forest of unknown mix after what was planted in a gap', () => {
    const gap = { category: 'planting', areaSharePct: 20, species: ['spruce'] };
    expect(after(gap, { volumeM3ha: 200 })).toEqual({});
    expect(after(gap, { volumeM3ha: 0 }).speciesMix).toEqual([{ species: 'spruce', percent: 100 }]);
  });

  it('keeps the mix of the ground that was not planted', () => {
    const { speciesMix } = after({
      category: 'planting',
      areaSharePct: 40,
      species: ['spruce', 'birch'],
    });
    expect(speciesMix.map(({ percent }) => percent)).toEqual([60, 20, 20]);
  });
});

it('gives no wood for a cut so far ahead that today’s volume says nothing of it', () => {
  const followUps = [10, 15].map((yearsAfter) => ({
    category: 'thinning',
    yearsAfter,
    season: 'any',
    removalPct: 30,
  }));
  const chain = { category: 'preCommercialThinning', season: 'any', areaSharePct: 100, followUps };
  const steps = measureSteps(chain, { volumeM3ha: 50 }, 2);
  expect(steps.map(({ removedM3 }) => removedM3)).toEqual([null, 30, null]);
});

import { areaM2 } from '@/domain/geometry/area';
import { square, treatment } from '@/domain/testing/fixtures';

import { filterChoices } from './filter-choices';
import { filterStands, narrowsList, NO_FILTER } from './filter-stands';
import { listStands } from './listed-stand';
import { byStandNumber, isNumberRepeated } from './stand-number';
import { doneCountOf, totalsOf } from './stand-totals';

const stand = (number, fields = {}) => ({
  id: number,
  number,
  status: 'unvisited',
  areaHa: 1,
  ...fields,
});

const listed = listStands(
  [
    stand('16b', { areaHa: 4, volumeM3ha: 100, status: 'done', siteIndex: 'G28' }),
    stand('2', { areaHa: 10, volumeM3ha: 250, siteIndex: 'T24', cuttingClass: 'G2' }),
    stand('16', { areaHa: 2.5, status: 'needsReview' }),
    stand('7', { volumeM3ha: 0, status: 'done' }),
  ],
  [
    treatment('2', { season: 'frozenGround', plannedYear: 2028, areaSharePct: 30 }),
    treatment('2', {
      category: 'planting',
      season: 'spring',
      plannedYear: 2029,
      areaSharePct: 50,
      priority: 1,
    }),
    treatment('16b', { category: 'finalFelling', season: 'frozenGround', plannedYear: 2028 }),
    treatment('16', { category: 'noAction' }),
  ],
  [],
);
const found = (filter) => filterStands(listed, { ...NO_FILTER, ...filter });
const numbers = (filter) => found(filter).map((each) => each.stand.number);

describe('stand numbers', () => {
  it('sort as a planner counts', () => {
    const ordered = ['1', '2', '2:9', '2:10', '09', '16', '16a', '16 B', '16c', '100', 'A2', 'a10'];
    const stands = [...ordered].reverse().map((number) => stand(number));
    expect(byStandNumber(stands).map(({ number }) => number)).toEqual(ordered);
  });

  it('are repeated only when another stand has them, whatever the case and spaces', () => {
    const stands = [stand('16b'), stand('2')];
    expect(isNumberRepeated(stands, { id: '2', number: ' 16 B' })).toBe(true);
    expect(isNumberRepeated(stands, { id: '2', number: '2' })).toBe(false);
    expect(isNumberRepeated(stands, { id: '2', number: '16' })).toBe(false);
  });
});

describe('the filter', () => {
  it.each([
    [{}, ['2', '7', '16', '16b']],
    [{ search: '16' }, ['16', '16b']],
    [{ search: ' 16 B' }, ['16b']],
    [{ search: 'Stand 16' }, ['16', '16b']],
    [{ search: 'avdelning 16b' }, ['16b']],
    [{ search: 'Avd. 16b' }, ['16b']],
    [{ search: 't 24' }, ['2']],
    [{ search: 'g2' }, ['2']],
    [{ search: '.*' }, []],
    [{ statuses: ['done', 'needsReview'] }, ['7', '16', '16b']],
    [{ seasons: ['frozenGround'], years: [2028] }, ['2', '16b']],
    [{ seasons: ['frozenGround'], statuses: ['done'] }, ['16b']],
    [{ categories: ['noAction'] }, ['16']],
  ])('%j finds %j', (filter, expected) => {
    expect(numbers(filter)).toEqual(expected);
  });

  it('wants season and year from the same treatment', () => {
    expect(numbers({ seasons: ['frozenGround'], years: [2029] })).toEqual([]);
  });

  it('does not offer "No action" as work for a season or year', () => {
    expect(numbers({ seasons: ['any'] })).toEqual([]);
    expect(numbers({ years: [null] })).toEqual([]);
  });

  it('puts the most urgent treatment first, unless another was asked for', () => {
    expect(found({})[0].treatments[0].category).toBe('planting');
    expect(found({ years: [2028] })[0].treatments).toMatchObject([{ category: 'thinning' }]);
  });

  it('knows when there is something to clear', () => {
    expect(narrowsList({ ...NO_FILTER, search: ' ' })).toBe(false);
    expect(narrowsList({ ...NO_FILTER, years: [null] })).toBe(true);
  });

  it("offers the plan's values, a newer server's among them, and what is still chosen", () => {
    const burnt = listStands([stand('9')], [treatment('9', { category: 'burning' })], []);
    expect(filterChoices([...burnt, ...listed], { ...NO_FILTER, years: [2027] })).toMatchObject({
      categories: ['noAction', 'thinning', 'finalFelling', 'planting', 'burning'],
      seasons: ['any', 'spring', 'summer', 'autumn', 'winter', 'frozenGround'],
      years: [2027, 2028, 2029, null],
    });
  });
});

describe('totals', () => {
  it('add up area and volume, and count the stands whose volume is unknown', () => {
    expect(totalsOf(listed, true)).toMatchObject({
      areaM2: 175_000,
      volumeM3: 2900,
      unknownVolumeCount: 1,
    });
    expect(doneCountOf(listed)).toBe(2);
  });

  it('give no volume, rather than 0, when no forest has one recorded', () => {
    const stands = [stand('1', { volumeM3ha: null }), stand('2')];
    const mire = { standId: '2', class: 'mire', areaHa: 1 };
    expect(totalsOf(listStands(stands, [], [mire]), true).volumeM3).toBeNull();
    expect(totalsOf(listStands(stands.slice(1), [], [mire]), true).volumeM3).toBe(0);
  });

  it('count only the share of a stand that the matching treatments cover', () => {
    const { treatedM2 } = totalsOf(found({ seasons: ['frozenGround'] }), true);
    expect(Object.fromEntries(treatedM2)).toEqual({ thinning: 30_000, finalFelling: 40_000 });
  });

  it('count volume and treatments on the productive forest alone', () => {
    const row = (standId, landUse, areaHa) => ({ standId, class: landUse, areaHa });
    const partly = listStands(
      [
        stand('1', { areaHa: 2.12, volumeM3ha: 330 }),
        stand('2', { volumeM3ha: 40 }),
        stand('3', { volumeM3ha: null }),
      ],
      [treatment('1', { areaSharePct: 50 })],
      [
        row('1', 'productiveForest', 1.52),
        row('1', 'mire', 0.6),
        row('2', 'rock', 1),
        row('3', 'mire', 1),
      ],
    );
    const totals = totalsOf(partly, true);
    expect(totals).toMatchObject({ areaM2: 41_200, productiveM2: 15_200, unknownVolumeCount: 0 });
    expect(totals.volumeM3).toBeCloseTo(501.6);
    expect(totals.treatedM2.get('thinning')).toBe(7_600);
  });

  it('are exact when areas are shown in square metres', () => {
    const geometry = square(0, 0, 100.2);
    const one = listStands([stand('1', { geometry })], [], []);
    expect(totalsOf(one, true).areaM2).toBe(10_000);
    expect(totalsOf(one, false).areaM2).toBe(Math.round(areaM2(geometry)));
  });
});

import { summarisePlan } from '@/domain/summary/summarise-plan';
import { workedPlan } from '@/domain/testing/worked-plan';

import { filterChoices } from './filter-choices';
import { filterStands, narrowsList, NO_FILTER } from './filter-stands';
import { listStandsOf } from './listed-stand';
import { addFlag, filterByReview, reviewStands } from './review-stands';
import { BY_NUMBER, nextOrder, sortStands } from './sort-stands';
import { totalsOf } from './stand-totals';

const { records, standIds } = workedPlan();
const listed = listStandsOf(records);
const numbers = (some) => some.map(({ stand }) => stand.number).join(' ');

/** In May 2027, by the device's clock. The 3rd is a Monday. */
const on = (day, hour, minute = 0) => new Date(2027, 4, day, hour, minute);
const change = (by, date) => ({ by, at: date.toISOString() });
const theirs = (date) => ({ last: change('eva', date), byColleague: change('eva', date) });
const reviewed = reviewStands(
  listed,
  new Map([
    [standIds[0], theirs(on(2, 23, 59))],
    [standIds[1], theirs(on(3, 0))],
    [standIds[2], { ...theirs(on(8, 23, 59)), last: change(null, on(9, 8)) }],
    [standIds[4], theirs(on(9, 0))],
    [standIds[5], { last: change('me', on(9, 7)) }],
  ]),
  2027,
);

it.each([
  [['attention'], '5 6'],
  [['today'], '3 5 6'],
  [['thisWeek'], '2 3 5 6'],
  [['colleague'], '1 2 3 5'],
  [['today', 'colleague'], '5'],
  [['attention', 'colleague'], '5'],
])('finds %j on a Sunday', (flags, expected) => {
  expect(numbers(filterByReview(reviewed, flags, on(9, 12)))).toBe(expected);
});

it('takes one period at a time', () => {
  expect(addFlag(['colleague', 'today'], 'thisWeek')).toEqual(['colleague', 'thisWeek']);
});

it('marks both stands that share a number', () => {
  const twins = listed.slice(0, 3).map((each, index) => ({
    ...each,
    stand: { ...each.stand, number: ['4b', '4 B', '4'][index] },
  }));
  const counts = reviewStands(twins, new Map(), 2027).map(({ concerns }) => concerns.length);
  expect(counts).toEqual([1, 1, 0]);
});

it.each([
  [{ goalClasses: ['NS', 'NO'] }, '3 6'],
  [{ goalClasses: [null] }, '5 7'],
  [{ cuttingClasses: ['G1'], parcels: ['1'] }, '2'],
  [{ group: { label: '', standIds: standIds.slice(1, 4) }, parcels: ['2'] }, '3 4'],
])('filters by %j', (filter, expected) => {
  expect(narrowsList({ ...NO_FILTER, ...filter })).toBe(true);
  expect(numbers(filterStands(listed, { ...NO_FILTER, ...filter }))).toBe(expected);
});

it('offers the plan’s own classes and parcels, in order', () => {
  expect(filterChoices(listed, NO_FILTER)).toMatchObject({
    cuttingClasses: ['K1', 'G1', 'S2', 'S3', null],
    parcels: ['1', '2', null],
  });
});

it.each([
  ['ageYears', '4 2 6 1 3 5 7', '3 1 6 2 4 5 7'],
  ['cuttingClass', '4 2 6 1 3 5 7', '3 1 2 6 4 5 7'],
  ['treatment', '2 1 4 5 3 6 7', '3 5 4 1 2 6 7'],
  ['changed', '3 6 5 2 1 4 7', '1 2 5 6 3 4 7'],
])('sorts by %s both ways, with the unknown last', (by, first, second) => {
  const order = nextOrder(BY_NUMBER, by);
  expect(numbers(sortStands(reviewed, order, []))).toBe(first);
  expect(numbers(sortStands(reviewed, nextOrder(order, by), []))).toBe(second);
});

it('lists, behind each of the summary’s treatment rows, the same stands and area', () => {
  const rows = summarisePlan(listed).work.byYear.flatMap(({ year, byCategory }) =>
    byCategory.map((row) => ({ ...row, year })),
  );
  expect(rows).toHaveLength(6);
  for (const { year, category, areaHa, standIds: ids } of rows) {
    const found = filterStands(listed, { ...NO_FILTER, years: [year], categories: [category] });
    expect(found.map(({ stand }) => stand.id)).toEqual(ids);
    expect(totalsOf(found, true).treatedM2.get(category)).toBe(areaHa * 10_000);
  }
});

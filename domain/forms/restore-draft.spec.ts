import fc from 'fast-check';

import { restoreDraft } from './restore-draft';

const ON_RECORDS = { showsRecords: true, yielding: ['otherShares'] };
const restore = (initial, values, current) =>
  restoreDraft({ initial, values }, current, ON_RECORDS);

it('takes from the draft only what the planner changed', () => {
  expect(
    restore({ age: 40, height: 12 }, { age: 45, height: 12 }, { age: 40, height: 14 }),
  ).toEqual({ values: { age: 45, height: 14 }, hasClash: false });
});

it('keeps a field that the planner emptied, and tells when it has also changed in the plan', () => {
  expect(restore({ age: 40 }, { age: null }, { age: 50 })).toEqual({
    values: { age: null },
    hasClash: true,
  });
});

it('shows the other treatments with the shares that they have now', () => {
  const shares = (otherShares) => ({ otherShares });
  const restored = restore(
    shares({ untouched: 80, lowered: 80, loweredSince: 80, gone: 10 }),
    shares({ untouched: 80, lowered: 70, loweredSince: 70, gone: 5 }),
    shares({ untouched: 40, lowered: 80, loweredSince: 40, added: 20 }),
  );
  expect(restored).toStrictEqual({
    values: shares({ untouched: 40, lowered: 70, loweredSince: 40, added: 20 }),
    hasClash: false,
  });
});

it('follows rows by their records', () => {
  const row = (recordId, areaHa) => ({ recordId, areaHa });
  const { values } = restore(
    { rows: [row('same', 1), row('edited', 2), row('removed', 3), row('gone', 4), row('back', 5)] },
    { rows: [row('same', 1), row('edited', 2.5), row('gone', 4), row('back', 6), row(null, 7)] },
    { rows: [row('same', 1.5), row('edited', 2), row('removed', 3), row('arrived', 8)] },
  );
  expect(values.rows).toEqual([
    row('same', 1.5),
    row('edited', 2.5),
    row('arrived', 8),
    row(null, 6),
    row(null, 7),
  ]);
});

it('keeps the date and rows that a new plot began with, and adds fields that are new since', () => {
  const initial = { takenAt: 'Monday', species: ['pine'], counts: { pine: null } };
  const draft = { initial, values: { ...initial, counts: { pine: 12 } } };
  const current = { takenAt: 'Friday', species: ['oak'], counts: { oak: null }, heightM: null };
  expect(restoreDraft(draft, current, { showsRecords: false }).values).toEqual({
    takenAt: 'Monday',
    species: ['pine'],
    counts: { pine: 12, oak: null },
    heightM: null,
  });
});

it('gives the draft back whole when nothing has changed, and the plan when nothing was typed', () => {
  const figure = fc.option(fc.nat(3));
  const form = fc.record({ a: figure, list: fc.array(figure), mix: fc.record({ b: figure }) });
  fc.assert(
    fc.property(form, form, (initial, other) => {
      expect(restore(initial, other, initial)).toEqual({ values: other, hasClash: false });
      expect(restore(initial, initial, other)).toEqual({ values: other, hasClash: false });
    }),
    { seed: 12 },
  );
});

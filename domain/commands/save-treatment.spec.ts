import fc from 'fast-check';

import { applyChanges } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import { shareTotal } from '@/domain/rules/treatment-rules';
import { startingShare } from '@/domain/rules/treatment-shares';
import { TREATMENT_CATEGORIES } from '@/domain/schema/treatment';
import { environment, NOW, rowOfStands, treatment } from '@/domain/testing/fixtures';
import { upsert } from './command';
import { deleteTreatment, saveTreatment } from './save-treatment';

/** A stand that takes every proposal unchecked, so that only the commands keep it sound. */
function standWith(fieldsById = {}) {
  const { records, standIds } = rowOfStands(1);
  const [standId] = standIds;
  const apply = (changes) => records.putAll(applyChanges(records, changes, NOW).ownEntries());
  apply(
    Object.keys(fieldsById).map((id) =>
      upsert('treatment', id, treatment(standId, fieldsById[id])),
    ),
  );
  return {
    standId,
    treatments: () => records.children('treatment', standId),
    run(command) {
      const outcome = command(records, environment);
      if (outcome.type !== 'action') return outcome;
      expect(findViolation(records, applyChanges(records, outcome.changes, NOW))).toBeUndefined();
      apply(outcome.changes);
      return outcome;
    },
  };
}

it('asks again when a treatment has come that the user did not agree to remove', () => {
  const stand = standWith({ a: { areaSharePct: 50 }, b: { areaSharePct: 50 } });
  const values = treatment(stand.standId, { category: 'noAction' });
  expect(stand.run(saveTreatment({ values, mayRemove: ['a'] }))).toMatchObject({
    type: 'removeOthers',
    others: [{ id: 'a' }, { id: 'b' }],
  });
  expect(stand.treatments()).toHaveLength(2);
});

it('asks when a category is changed to "No action", which then covers the stand', () => {
  const stand = standWith({ a: { areaSharePct: 30 }, b: { areaSharePct: 50 } });
  const input = { id: 'a', values: { category: 'noAction' as const } };
  expect(stand.run(saveTreatment(input))).toMatchObject({ others: [{ id: 'b' }] });
  stand.run(saveTreatment({ ...input, mayRemove: ['b'] }));
  expect(stand.treatments()).toMatchObject([{ id: 'a', category: 'noAction', areaSharePct: 100 }]);
});

it('lets a comment be edited on a stand that was imported with a clash', () => {
  const stand = standWith({ a: {}, b: { category: 'noAction' } });
  expect(stand.run(saveTreatment({ id: 'a', values: { comment: 'Wet' } })).changes).toEqual([
    upsert('treatment', 'a', { comment: 'Wet' }),
  ]);
});

it('starts at the share that is left, or at an even part of a full stand', () => {
  const startOn = (fields) => startingShare(standWith({ a: fields }).treatments());
  expect([{ areaSharePct: 70 }, { category: 'noAction' }, {}].map(startOn)).toEqual([30, 100, 50]);
});

it('never leaves "No action" beside another treatment or shares above 100, nor a dead end', () => {
  const step = fc.record({
    kind: fc.constantFrom('add', 'add', 'change', 'delete'),
    pick: fc.nat(),
    category: fc.constantFrom(...TREATMENT_CATEGORIES),
    areaSharePct: fc.integer({ min: 1, max: 100 }),
    agrees: fc.boolean(),
  });
  const property = fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
    const stand = standWith();
    for (const { kind, pick, agrees, ...fields } of steps) {
      const before = stand.treatments();
      const id = kind === 'add' ? undefined : before[pick % before.length]?.id;
      const values = treatment(stand.standId, fields);
      const outcome = stand.run(
        kind === 'delete' && id
          ? deleteTreatment(id)
          : saveTreatment({ id, values, placement: 'apart' }),
      );

      if (outcome.type !== 'action') expect(stand.treatments()).toEqual(before);
      if (outcome.type !== 'action' && agrees) {
        const answer = outcome.fit
          ? {
              values: { ...values, areaSharePct: outcome.fit.ownPct },
              otherShares: outcome.fit.shares,
            }
          : { values, mayRemove: outcome.others.map((other) => other.id) };
        expect(stand.run(saveTreatment({ id, ...answer })).type).toBe('action');
      }

      const after = stand.treatments();
      expect(shareTotal(after)).toBeLessThanOrEqual(100);
      expect(after.filter((each) => each.areaSharePct < 1)).toEqual([]);
      if (after.some((each) => each.category === 'noAction')) expect(after).toHaveLength(1);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});

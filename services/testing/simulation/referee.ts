import assert from 'node:assert/strict';

import { PlanRecords } from '@/domain/records/plan-records';
import { findViolation } from '@/domain/rules/find-violation';

/** Derived by the server, so no change accounts for them. */
const DERIVED = [
  'status',
  'updatedAt',
  'areaHa',
  'areaSharePct',
  'deletedWith',
  'createdAt',
  'version',
];
const written = (record) =>
  JSON.stringify(
    Object.entries(record)
      .filter(([field]) => !DERIVED.includes(field))
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );

/** Keeps its own account of what was saved and applied, and holds the server and devices to it. */
export function createReferee(plan) {
  const saved = new Map();
  const actions = new Map();
  let applied = new Map();
  let expected = new Map(plan.entries.map(({ record }) => [record.id, { record, version: 1 }]));

  function apply(change, version) {
    const { userId, order, shownVersion, withdrawn } = saved.get(change.id);
    const last = expected.get(change.entityId) ?? {
      record: { id: change.entityId, deleted: false },
    };
    assert(!withdrawn(), '2: a discarded change applied');
    assert(
      !last.userId || last.order < order || last.userId !== userId,
      '6: an older edit beat a newer',
    );
    const colleagues = Object.entries(last.versionsBy ?? {}).filter(([id]) => id !== userId);
    assert(
      colleagues.every(([, made]) => made <= shownVersion),
      '5: overwrote what was never shown',
    );
    const record = {
      ...last.record,
      ...(change.op === 'delete' ? { deleted: true } : change.payload),
    };
    const versionsBy = { ...last.versionsBy, [userId]: version };
    expected.set(change.entityId, { record, version, userId, order, versionsBy });
    applied.set(change.id, version);
  }

  return {
    /** `shownVersionOf` gives the server version of a record that the user had in front of them. */
    saved(userId, action, shownVersionOf) {
      const entry = { userId, action, withdrawn: false, confirmed: false };
      actions.set(action.id, entry);
      for (const { id, entityId, entity } of action.changes) {
        const shownVersion = shownVersionOf(entity, entityId);
        saved.set(id, {
          userId,
          entry,
          order: actions.size,
          shownVersion,
          withdrawn: () => entry.withdrawn,
        });
      }
    },

    withdrawn(action) {
      assert(!applied.has(action.changes[0].id), '2: an applied change was discarded');
      actions.get(action.id).withdrawn = true;
    },

    /** Takes note of the present, and answers the function that goes back to it. */
    backUp() {
      const copies = [new Map(applied), new Map(expected)];
      return () => ([applied, expected] = copies.map((copy) => new Map(copy)));
    },

    answered({ userId, assigned }, changes, results, entries) {
      changes.forEach((change, index) => {
        const { status, serverVersion, serverRecord } = results[index];
        assert.equal(saved.get(change.id)?.userId, userId, '8: sent as another user');
        assert(assigned || !serverRecord, '8: a record was shown without access');
        if (applied.has(change.id))
          assert.deepEqual(
            [status, serverVersion],
            ['ok', applied.get(change.id)],
            '2: a repeat was judged anew',
          );
        else if (status === 'ok') apply(change, serverVersion);
      });
      for (const { id } of changes) {
        const { entry } = saved.get(id);
        const outcomes = new Set(entry.action.changes.map((change) => applied.has(change.id)));
        assert.equal(outcomes.size, 1, '3: a group applied in part');
        entry.confirmed ||= applied.has(id);
      }

      assert.equal(entries.length, expected.size, '2: a record came from no change');
      for (const { record } of entries) {
        const wanted = expected.get(record.id);
        assert.equal(record.version, wanted.version, '2: a version came from no change');
        assert.equal(written(record), written(wanted.record), '5: a field came from no change');
      }
      const empty = new PlanRecords(plan.id);
      const whole = empty.layer();
      whole.putAll(entries);
      assert.equal(
        findViolation(empty, whole)?.rule,
        undefined,
        '4: a rule is broken on the server',
      );
    },

    checkQueue(userId, queue) {
      const held = new Set(queue.map((action) => action.id));
      for (const id of held) assert.equal(actions.get(id)?.userId, userId, '8: holds foreign work');
      for (const [id, entry] of actions) {
        if (entry.userId === userId)
          assert(held.has(id) || entry.withdrawn || entry.confirmed, '1: saved work is gone');
      }
    },
  };
}

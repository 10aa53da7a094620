import assert from 'node:assert/strict';

import isEqual from 'lodash/isEqual';

import { PlanRecords } from '@/domain/records/plan-records';
import { findViolation } from '@/domain/rules/find-violation';
import { withSettledShare } from '@/domain/rules/treatment-rules';
import { firstIdOf } from '@/domain/sync/restore/attempt-ids';

/** Derived by the server, so no change accounts for them. */
const DERIVED = [
  'status',
  'updatedAt',
  'updatedBy',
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
const valuesOf = ({ op, payload }) => (op === 'delete' ? { deleted: true } : payload);
/** Versions recur after a restore, but not at the same time. */
const stateKey = ({ id, version, updatedAt }) => `${id} ${version} ${updatedAt}`;

/** Keeps its own account of what was saved and applied, and holds the server and devices to it. */
export function createReferee(plan) {
  const saved = new Map();
  const actions = new Map();
  /** The writes that each state of a record was made by, in every history that there has been. */
  const writesBehind = new Map();
  let applied = new Map();
  let expected = new Map(plan.entries.map(({ record }) => [record.id, { record, version: 1 }]));

  /** Work that is sent again may pass over unseen writes that agree with it or with its base. */
  function overwrites(write, change, { record, origin, before }) {
    if (!origin) return true;
    if (change.op === 'delete') return !record.deleted;
    return Object.entries(change.payload).some(
      ([field, value]) =>
        field !== 'status' &&
        field in write.values &&
        ![value, before?.[field]].some((each) => isEqual(each ?? null, record[field] ?? null)),
    );
  }

  function judgeOrder(change, own, { record, writes }, origin) {
    const { userId, order, known, entry, before } = own;
    assert(!entry.withdrawn, '2: a discarded change applied');
    assert(!writes.some(({ id }) => id === firstIdOf(change.id)), '2: a change applied twice');
    for (const write of writes) {
      const isUnseen = write.userId === userId ? write.order > order : !known.has(write.id);
      assert(
        !isUnseen || !overwrites(write, change, { record, origin, before }),
        write.userId === userId
          ? '6: an older edit beat a newer'
          : '5: overwrote what was never shown',
      );
    }
  }

  function apply(change, { serverVersion: version, at }, origin) {
    const { entityId } = change;
    const last = {
      record: { id: entityId, deleted: false },
      writes: [],
      ...expected.get(entityId),
    };
    const own = saved.get(firstIdOf(change.id));
    const values = valuesOf(change);
    // An action that is sent again may add a change that keeps a stand's status as it is.
    if (own) judgeOrder(change, own, last, origin);
    else assert(origin && isEqual(values, { status: 'done' }), '2: a change came from no save');
    if (own) last.writes.forEach(({ id }) => own.known.add(id));
    const write = own && { id: firstIdOf(change.id), userId: own.userId, order: own.order, values };
    const writes = write ? [...last.writes, write] : last.writes;
    expected.set(entityId, {
      record: withSettledShare({ ...last.record, ...values }),
      version,
      writes,
    });
    writesBehind.set(stateKey({ id: entityId, version, updatedAt: at }), writes);
    applied.set(change.id, version);
  }

  const writesTo = (entityId) => expected.get(entityId)?.writes ?? [];

  return {
    /** `shownCopyOf` gives the server's copy of a record that the user had in front of them. */
    saved(userId, action, shownCopyOf) {
      const entry = { userId, action, withdrawn: false, confirmed: false };
      actions.set(action.id, entry);
      for (const change of action.changes) {
        const shown = shownCopyOf(change.entity, change.entityId);
        const known = new Set(
          (writesBehind.get(shown && stateKey(shown)) ?? []).map(({ id }) => id),
        );
        saved.set(change.id, { ...change, userId, entry, order: actions.size, known });
      }
    },

    withdrawn(action) {
      assert(!applied.has(action.changes[0].id), '2: an applied change was discarded');
      actions.get(firstIdOf(action.id)).withdrawn = true;
    },

    /** Takes note of the present, and answers the function that goes back to it. */
    backUp() {
      const copies = [new Map(applied), new Map(expected)];
      return () => ([applied, expected] = copies.map((copy) => new Map(copy)));
    },

    answered({ userId, assigned }, changes, results, entries) {
      const groups = Object.values(Object.groupBy(changes, ({ groupId, id }) => groupId ?? id));
      const origins = new Map(
        groups.flatMap((group) => group.map(({ id }) => [id, group[0].origin])),
      );
      changes.forEach((change, index) => {
        const { status, serverVersion, serverRecord } = results[index];
        assert.equal(
          saved.get(firstIdOf(change.id))?.userId ?? userId,
          userId,
          '8: sent as another user',
        );
        assert(assigned || !serverRecord, '8: a record was shown without access');
        if (applied.has(change.id))
          assert.deepEqual(
            [status, serverVersion],
            ['ok', applied.get(change.id)],
            '2: a repeat was judged anew',
          );
        else if (status === 'ok') apply(change, results[index], origins.get(change.id));
      });
      for (const group of groups) {
        const { entry } = group.map(({ id }) => saved.get(firstIdOf(id))).find(Boolean) ?? {};
        const whole = group[0].origin ? group : entry.action.changes;
        assert(whole.length <= group.length, '3: a group was sent in part');
        const outcomes = new Set(group.map(({ id }) => applied.has(id)));
        assert.equal(outcomes.size, 1, '3: a group applied in part');
        if (entry) entry.confirmed ||= outcomes.has(true);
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

    checkHeld(userId, queue, sent) {
      const held = new Set(queue.map((action) => firstIdOf(action.id)));
      for (const id of [...held, ...sent.map((action) => firstIdOf(action.id))])
        assert.equal(actions.get(id)?.userId, userId, '8: holds foreign work');
      for (const [id, entry] of actions) {
        if (entry.userId === userId)
          assert(held.has(id) || entry.withdrawn || entry.confirmed, '1: saved work is gone');
      }
    },

    /** Once all is calm: each saved value is on the server, or someone who saw it replaced it. */
    checkNothingLost() {
      for (const [id, change] of saved) {
        if (change.entry.withdrawn) continue;
        const kept = writesTo(change.entityId).find((write) => write.id === id)?.values ?? {};
        const replacers = [...saved.values()].filter(
          (other) => other.entityId === change.entityId && other.known.has(id),
        );
        for (const field of Object.keys(valuesOf(change))) {
          const isReplaced = replacers.some(
            (other) => other.op === 'delete' || field in other.payload,
          );
          assert(field in kept || isReplaced, '10: a restore lost work that a device still had');
        }
      }
    },
  };
}

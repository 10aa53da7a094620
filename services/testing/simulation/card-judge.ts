import assert from 'node:assert/strict';

import isEqual from 'lodash/isEqual';

import { parentOf } from '@/domain/schema/entities';
import { changesOf } from '@/domain/sync/queued-action';

/** Follow from other fields, or from the action as a whole. */
const DERIVED = [
  'updatedAt',
  'updatedBy',
  'version',
  'status',
  'deletedWith',
  'createdAt',
  'areaHa',
];

const live = (records) =>
  new Map(
    records
      .everyEntry()
      .filter(({ record }) => !record.deleted)
      .map((entry) => [entry.record.id, entry]),
  );

const differing = (a, b) =>
  Object.keys({ ...a, ...b }).filter(
    (field) => !DERIVED.includes(field) && !isEqual(a[field] ?? null, b[field] ?? null),
  );

/** Worked out apart from the app's own sum. */
function totalVolume(records) {
  let total = 0;
  for (const stand of records.all('stand')) {
    const rows = records.children('landUseArea', stand.id);
    const forest = rows.filter((row) => row.class === 'productiveForest');
    for (const { areaHa } of rows.length > 0 ? forest : [stand])
      total += areaHa * (stand.volumeM3ha ?? 0);
  }
  return total;
}

function isTrue(consequence, records, isLastWord) {
  const { type, entity, id } = consequence;
  const record = records.get(entity, id);
  if (['remove', 'staysIn', 'loseMine', 'loseTheirs'].includes(type)) return !record;
  if (type === 'join' || !isLastWord) return true;
  if (type === 'move') return parentOf(entity, record ?? {})?.id === consequence.standId;
  if (type === 'review') return record?.status === 'needsReview';
  if (type === 'renumber') return record?.number === consequence.to;
  return (
    !!record &&
    (type === 'restore' || differing(record, { ...record, ...consequence.to }).length === 0)
  );
}

/** `before` and `after` are the plan that the server will have, without and with my choice. */
export function judgeKeepMine({ preview, question, before, after }) {
  const consequences = question?.consequences ?? [];
  const comparisons = [
    ...preview.comparisons,
    ...consequences.flatMap((each) => each.comparison ?? []),
  ];
  const toldIds = new Set(consequences.map(({ id }) => id));
  const isTold = (entity, id) =>
    toldIds.has(id) ||
    [before, after].some((records) =>
      records.ancestors(entity, id).some(({ record }) => toldIds.has(record.id)),
    );

  consequences.forEach((each, index) => {
    const isLastWord = !consequences
      .slice(index + 1)
      .some(({ id, type }) => id === each.id && type === each.type);
    assert(isTrue(each, after, isLastWord), `11: untrue: ${JSON.stringify(each)}`);
  });
  for (const { entity, id, mine, server, fields, serverBefore, theirs } of preview.comparisons) {
    const record = after.get(entity, id);
    if (theirs === 'kept') {
      for (const field of Object.keys(serverBefore))
        if (!isTold(entity, id))
          assert.deepEqual(record?.[field], server[field], '11: not kept either way');
    }
    if (isTold(entity, id)) continue;
    assert.equal(!!record, !!mine, `11: a ${entity} was not kept or dropped as shown`);
    for (const field of fields)
      assert.deepEqual(record[field] ?? null, mine[field] ?? null, `11: ${field} is not as shown`);
  }

  const [was, is] = [before, after].map(live);
  for (const [id, { entity }] of new Map([...was, ...is])) {
    const shown = comparisons.find((each) => each.id === id);
    const changed =
      was.has(id) && is.has(id) ? differing(was.get(id).record, is.get(id).record) : undefined;
    const isFieldShown = (field) =>
      shown?.fields.includes(field) ||
      // A record that the server lacks is shown whole, and "No action" is always the whole stand.
      (shown?.mine && !shown.server && isEqual(shown.mine[field], is.get(id).record[field])) ||
      (field === 'areaSharePct' && shown?.mine?.category === 'noAction');
    const isShown = changed ? changed.every(isFieldShown) : !!shown;
    assert(isShown || isTold(entity, id), `11: a ${entity} changed unannounced (${changed})`);
  }

  const announced = (question ?? preview).volumes?.mine ?? totalVolume(before);
  assert(Math.abs(totalVolume(after) - announced) <= 1, '12: the volume changed unannounced');
}

/** `before` and `after` are the screen. What the server never had must be named before it goes. */
export function judgeUseServer({ namedIds, before, after, copy }) {
  for (const [id, { entity }] of live(before)) {
    const isLost = !after.get(entity, id) && !copy.getEvenIfDeleted(entity, id);
    assert(!isLost || namedIds.has(id), `11: a ${entity} was dropped unnamed`);
  }
}

const isWorkedOut = ({ kind }) =>
  ['merge', 'split', 'splitOffWork', 'bringForward', 'reshape'].includes(kind);
const ownActionsIn = (actions) => actions.flatMap((action) => [action, ...(action.kept ?? [])]);

/** A card may go by itself only if the server already has all that its planner changed. */
export function judgeAgreed(removed, copy) {
  const actions = removed.flatMap((action) => action.kept ?? action);
  const changesById = Object.groupBy(changesOf(actions), ({ entityId }) => entityId);
  for (const [id, changes] of Object.entries(changesById)) {
    const { entity, op, payload } = changes.at(-1);
    const record = copy.get(entity, id);
    const isDeleted = op === 'delete' || payload.deleted;
    const first = Object.assign({}, ...changes.map(({ before }) => before).reverse());
    const last = Object.assign({}, ...changes.map((change) => change.payload));
    // A forecast yields to this year's figures, and what was undone is nobody's wish.
    const isForecast = actions.some(({ kind }) => kind === 'bringForward');
    const isUndone = changes[0].op === 'delete' ? !isDeleted : first.deleted && isDeleted;
    const changed = differing(first, last).filter((field) => field in last && field !== 'deleted');
    if (isUndone || (isForecast && entity === 'stand')) continue;
    const isThere = isDeleted
      ? !record
      : changed.every((field) => isEqual(record?.[field] ?? null, last[field] ?? null));
    assert(isThere, `1: a change to a ${entity} was dropped unasked`);
  }
}

/** Of the user's own records, only the fields that they changed are written unasked. */
export function judgeOnlyMyFields({ removed: chosen, added }, question) {
  const removed = ownActionsIn(chosen);
  if (removed.some(isWorkedOut)) return;
  // A patch is cut out of the stands that lie under it now, which the card shows.
  const isCutOut = removed.some(
    ({ kind, changes }) =>
      kind === 'draw' && changes.some(({ entity, before }) => entity === 'stand' && before),
  );
  for (const { entity, entityId, payload, before } of changesOf(added)) {
    const isTold = question?.consequences.some(({ id }) => id === entityId);
    if (!before || entity === 'landUseArea' || isTold) continue;
    // My record of work is written onto a colleague's record of the same.
    if (payload?.recordedAt) continue;
    const mine = changesOf(removed).filter((change) => change.entityId === entityId);
    const allowed = [
      'deleted',
      'standId',
      ...(isCutOut ? ['geometry'] : []),
      ...mine.flatMap((each) => Object.keys(each.payload ?? {})),
    ];
    assert(
      Object.keys(payload ?? {}).every((field) => allowed.includes(field)),
      '5: wrote a field of its own accord',
    );
  }
}

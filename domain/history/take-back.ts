import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import {
  changedFields,
  moveToStand,
  propose,
  release,
  remove,
  type Command,
} from '@/domain/commands/command';
import { followGround } from '@/domain/commands/follow-ground';
import { reverseAction } from '@/domain/commands/undo';
import { standAt } from '@/domain/geometry/stand-at';
import { applyChanges, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, type Entity, type Entry, type Payload } from '@/domain/schema/entities';
import { writableFields } from '@/domain/schema/payload';
import type { Polygon } from '@/domain/schema/polygon';
import type { Consequence } from '@/domain/sync/consequence';
import { markForReview } from '@/domain/sync/crossed-work';

import { listMisdescribed } from './misdescribed-stands';
import { concernsStand, type PastAction, type PastChange } from './past-action';

export type TakeBackStop =
  /** Later work that would be written over or removed. Answered by passing it as `agreed`. */
  | { readonly type: 'laterWork'; readonly consequences: readonly Consequence[] }
  /** Putting it back would leave a gap or an orphan, so that later work has to go first. */
  | { readonly type: 'builtOn'; readonly entity: Entity; readonly id: string }
  | { readonly type: 'alreadyBack' };

function isAsBefore({ entity, entityId, op, before }: PastChange, records: PlanRecords): boolean {
  const record = records.get(entity, entityId);
  if (op === 'delete') return !!record;
  if (!before || before.deleted) return !record;
  return !!record && isEmpty(changedFields(record, before));
}

/** The record that has since gone, or got another outline, so that the change cannot be reversed. */
function findBuiltOn(change: PastChange, records: PlanRecords): TakeBackStop | undefined {
  const { entity, entityId: id, op, payload, before } = change;
  const held: Payload | undefined = records.getEvenIfDeleted(entity, id);
  if (op === 'delete') return held ? undefined : { type: 'builtOn', entity, id };
  const isRedrawn = payload?.geometry && !isEqual(payload.geometry, held?.geometry);
  const isGone = (!held || held.deleted) && (before || payload?.geometry);
  return isRedrawn || isGone ? { type: 'builtOn', entity, id } : undefined;
}

function findOverwritten(change: PastChange, records: PlanRecords): Consequence[] {
  const { entity, entityId: id, op, payload, before } = change;
  const record = records.get(entity, id);
  if (op === 'delete' || !record) return [];
  const left = omit(payload, 'deleted');
  if (!before) {
    const later = changedFields(left, omit(writableFields(entity, record), 'status', 'deleted'));
    return isEmpty(later) ? [] : [{ type: 'remove', entity, id }];
  }
  const to = changedFields(record, pick(before, Object.keys(changedFields(record, left))));
  return isEmpty(to) ? [] : [{ type: 'set', entity, id, from: pick(record, Object.keys(to)), to }];
}

/** A status that moved by itself goes back only if nothing has happened in the stand since. */
function keepUntouched(
  { statusesBefore, at }: PastAction,
  newer: readonly PastAction[],
  records: PlanRecords,
): PastAction['statusesBefore'] {
  const since = newer.flatMap(({ changes }) => changes);
  return pickBy(statusesBefore, (_, standId) => {
    if (since.some((change) => concernsStand(change, standId, records))) return false;
    // Offline, colleagues' actions are not listed.
    const stand = records.get('stand', standId);
    const all = [stand, ...records.childEntries(standId).map(({ record }) => record)];
    return all.every((record) => record && record.updatedAt <= at);
  });
}

function listOrphans(changes: readonly Change[], after: PlanRecords): Entry[] {
  return changes
    .filter(({ entity, entityId }) => !after.get(entity, entityId))
    .flatMap(({ entityId }) => after.childrenOfAnyKind(entityId));
}

function settleOrphan({ entity, record }: Entry, after: PlanRecords): Change {
  const holder = 'lon' in record && standAt(after, [record.lon, record.lat]);
  if (holder) return moveToStand(entity, record.id, holder.id);
  return (ENTITIES[entity].inStand?.onDelete === 'release' ? release : remove)(entity, record.id);
}

/** Plots and markers that came later follow the ground, and then what has no parent left goes. */
function tidy(reversed: readonly Change[], records: PlanRecords, now: string): Change[] {
  const outlines = reversed.flatMap(({ entity, entityId, op, payload }) => {
    if (entity !== 'stand' || op === 'delete') return [];
    const restored = payload?.deleted === false && records.getEvenIfDeleted(entity, entityId);
    const outline = payload?.geometry ?? (restored && restored.geometry);
    return outline ? [[entityId, outline as Polygon]] : [];
  });
  const ownIds = new Set(reversed.map(({ entityId }) => entityId));
  const moves = followGround(records, Object.fromEntries(outlines)).filter(
    ({ entityId }) => !ownIds.has(entityId),
  );
  const after = applyChanges(records, [...reversed, ...moves], now);
  return [...moves, ...listOrphans(reversed, after).map((orphan) => settleOrphan(orphan, after))];
}

/** A new action that restores what a past one changed. `newer` are those listed above it. */
export function takeBack(
  action: PastAction,
  newer: readonly PastAction[],
  agreed: readonly Consequence[] = [],
): Command<TakeBackStop> {
  return (records, { now }) => {
    const standing = action.changes.filter((change) => !isAsBefore(change, records));
    if (standing.length === 0) return { type: 'alreadyBack' };
    const builtOn = action.changes
      .map(
        (change) =>
          (standing.includes(change) || change.entity === 'stand') && findBuiltOn(change, records),
      )
      .find(Boolean);
    if (builtOn) return builtOn;

    const statusesBefore = keepUntouched(action, newer, records);
    const reversed = reverseAction({ changes: standing, statusesBefore }, records);
    const tidied = tidy(reversed, records, now());
    const marks = listMisdescribed(standing, newer, records).flatMap(markForReview);
    const changes = [...reversed, ...tidied, ...marks.map(({ change }) => change)];
    const after = applyChanges(records, changes, now());
    const lostParent = changes
      .filter(({ entity, entityId }) => after.get(entity, entityId))
      .flatMap(({ entity, entityId }) => after.ancestors(entity, entityId))
      .find(({ record }) => record.deleted);
    if (lostParent) return { type: 'builtOn', entity: lostParent.entity, id: lostParent.record.id };

    const consequences = [
      ...standing.flatMap((change) => findOverwritten(change, records)),
      ...tidied.flatMap(({ entity, entityId: id, op, payload }): Consequence[] => {
        if (op === 'delete') return [{ type: 'remove', entity, id }];
        return payload?.standId
          ? [{ type: 'move', entity, id, standId: String(payload.standId) }]
          : [];
      }),
      ...marks.map(({ consequence }) => consequence),
    ];
    if (consequences.length > 0 && !isEqual(consequences, agreed))
      return { type: 'laterWork', consequences };
    return propose('takeBack', changes);
  };
}

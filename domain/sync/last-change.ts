import maxBy from 'lodash/maxBy';

import { parentOf, type AnyRecord } from '@/domain/schema/entities';

import type { LocalView } from './local-view';

export interface LastChange {
  readonly at: string;
  /** An e-mail address; null for this planner's own work that has not been synced. */
  readonly by: string | null;
}

function pickLastSynced(records: readonly AnyRecord[]): LastChange | undefined {
  const latest = maxBy(
    records.filter(({ updatedBy }) => updatedBy),
    'updatedAt',
  );
  return latest && { at: latest.updatedAt, by: latest.updatedBy ?? null };
}

function pickLast(records: readonly AnyRecord[], view: LocalView): LastChange | undefined {
  const unsynced = maxBy(
    records.filter(({ id }) => view.lastChangeTo(id)),
    'updatedAt',
  );
  return unsynced ? { at: unsynced.updatedAt, by: null } : pickLastSynced(records);
}

/** Who last changed a stand or anything in it. Undefined if nobody has since history began. */
export function lastChangeOf(standId: string, view: LocalView): LastChange | undefined {
  const { records } = view;
  const stand = records.getEvenIfDeleted('stand', standId);
  const children = records.childEntries(standId).map(({ record }) => record);
  return pickLast(stand ? [stand, ...children] : children, view);
}

export interface StandChanges {
  readonly last?: LastChange;
  /** It stays when this planner then changes another of the stand's records. */
  readonly byColleague?: LastChange;
}

/** The same for every stand that has been changed, in one pass over the plan. */
export function indexChanges(view: LocalView, myEmail: string): Map<string, StandChanges> {
  const changed = new Map<string, { shown: AnyRecord[]; theirs: AnyRecord[] }>();
  for (const { entity, record } of view.records.everyEntry()) {
    const isQueued = !!view.lastChangeTo(record.id);
    if (!isQueued && !record.updatedBy) continue;
    const standId = entity === 'stand' ? record.id : parentOf(entity, record)?.id;
    if (!standId) continue;
    const own = changed.get(standId) ?? { shown: [], theirs: [] };
    changed.set(standId, own);
    own.shown.push(record);
    const synced = isQueued ? view.copy.getEvenIfDeleted(entity, record.id) : record;
    if (synced && synced.updatedBy !== myEmail) own.theirs.push(synced);
  }
  return new Map(
    [...changed].map(([standId, { shown, theirs }]) => [
      standId,
      { last: pickLast(shown, view), byColleague: pickLastSynced(theirs) },
    ]),
  );
}

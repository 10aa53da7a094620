import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import type { ActionKind } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, type AnyRecord, type Payload } from '@/domain/schema/entities';
import type { HistoryChange, HistoryEntry } from '@/domain/schema/history';
import type { StandStatus } from '@/domain/schema/stand';
import type { CopyEntry } from '@/domain/sync/local-view';
import type { ActionState, QueuedAction, SentAction } from '@/domain/sync/queued-action';
import { firstIdOf } from '@/domain/sync/restore/attempt-ids';

export interface PastChange extends Change {
  readonly id?: string;
  /** The old values of the fields in `payload`; null for a new record. */
  readonly before: Payload | null;
}

/** An action in History, whether the server told of it or the device kept it. */
export interface PastAction {
  readonly key: string;
  /** When the server applied it, which gives the order. Until then, when it was made. */
  readonly at: string;
  /** When it was made, if its device's clock puts that well before `at`. */
  readonly madeAt?: string;
  /** An e-mail address; null for the planner's own. */
  readonly by: string | null;
  readonly state: ActionState | 'synced';
  readonly kind: ActionKind;
  readonly changes: readonly PastChange[];
  readonly statusesBefore: Readonly<Record<string, StandStatus>>;
}

export interface Sources {
  /** The pages that have been fetched, newest first. */
  readonly entries: readonly HistoryEntry[];
  /** Whether those are all that the server has. */
  readonly isWhole: boolean;
  readonly sent: readonly SentAction[];
  readonly queue: readonly QueuedAction[];
  readonly myEmail: string;
}

/** An action that is synced within this time was made in coverage. */
const AT_ONCE_MS = 2 * 60 * 1000;

const ifEarlier = (madeAt: string | undefined, at: string): string | undefined =>
  Date.parse(at) - Date.parse(madeAt ?? '') > AT_ONCE_MS ? madeAt : undefined;

const isKnown = ({ entity }: HistoryChange): boolean => Object.hasOwn(ENTITIES, entity);

function fromEntry(entry: HistoryEntry, myEmail: string): PastAction {
  const { version, at, madeAt, by, kind, changes } = entry;
  const known = changes.filter(isKnown);
  const statuses = known.flatMap(({ entity, entityId, before, after }) =>
    entity === 'stand' && before?.status && after ? [[entityId, before.status]] : [],
  );
  return {
    key: `version ${version}`,
    at,
    madeAt: ifEarlier(madeAt, at),
    by: by === myEmail ? null : by,
    state: 'synced',
    kind: (kind ?? 'edit') as ActionKind,
    changes: known.flatMap(({ after, before, derived = [], ...change }) => {
      const payload = after && omit(after, derived);
      const isOnlyDerived = before && payload && Object.keys(payload).length === 0;
      return isOnlyDerived ? [] : { ...change, payload, before: before && omit(before, derived) };
    }),
    statusesBefore: Object.fromEntries(statuses),
  };
}

const fromOwn = (action: QueuedAction, at: string, state: PastAction['state']): PastAction => ({
  ...action,
  key: action.id,
  at,
  madeAt: ifEarlier(action.createdAt, at),
  by: null,
  state,
});

/** Newest first, with unsynced work on top. The device's own copies fill in for the server. */
export function listPastActions({ entries, isWhole, sent, queue, myEmail }: Sources): PastAction[] {
  const told = new Set(
    entries.flatMap(({ changes }) => changes.flatMap(({ id }) => (id ? firstIdOf(id) : []))),
  );
  const isUntold = ({ changes }: QueuedAction): boolean =>
    !changes.some(({ id }) => told.has(firstIdOf(id)));
  const oldest = isWhole ? '' : (entries.at(-1)?.at ?? '');
  const synced = [
    ...entries.map((entry) => fromEntry(entry, myEmail)).reverse(),
    ...sent
      .filter((action) => isUntold(action) && action.applied.at >= oldest)
      .map((action) => fromOwn(action, action.applied.at, 'synced')),
  ];
  const unsynced = queue.filter(isUntold).map((each) => fromOwn(each, each.createdAt, each.state));
  return [...sortBy(synced, 'at'), ...unsynced].reverse();
}

export function concernsStand(change: PastChange, standId: string, records: PlanRecords): boolean {
  const { entity, entityId, before, payload } = change;
  return (
    [entityId, before?.standId, payload?.standId, before?.targetId].includes(standId) ||
    records.ancestors(entity, entityId).some(({ record }) => record.id === standId)
  );
}

/**
 * A first download leaves out deleted records. History has their last values, which name them and
 * let them be restored.
 */
export function findMissingDeleted(
  entries: readonly HistoryEntry[],
  copy: PlanRecords,
): CopyEntry[] {
  const missing = new Map<string, CopyEntry>();
  for (const { at: updatedAt, by: updatedBy, changes } of entries) {
    for (const { entity, entityId: id, op, before, version } of changes.filter(isKnown)) {
      if (op !== 'delete' || !version || missing.has(id) || copy.getEvenIfDeleted(entity, id))
        continue;
      const record = { ...before, id, version, deleted: true, updatedAt, updatedBy } as AnyRecord;
      missing.set(id, { entity, record, foreignVersion: version });
    }
  }
  return [...missing.values()];
}

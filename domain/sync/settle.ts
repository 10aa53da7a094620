import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';

import { changedFields } from '@/domain/commands/command';
import { applyChanges } from '@/domain/records/apply-changes';
import type { AnyRecord, Payload } from '@/domain/schema/entities';
import { writableFields } from '@/domain/schema/payload';
import type { ChangeResult, Refusal } from '@/domain/schema/wire';
import { asLost } from './bundle';
import { isRepairable } from './conflicts/repairs';
import type { CopyEntry, LocalView } from './local-view';
import {
  asSent,
  BLOCKED,
  changesOf,
  isRefused,
  listBaseTimes,
  withRefusal,
  type QueuedAction,
  type QueuedChange,
  type SentAction,
} from './queued-action';

/** What the server's answer does to one plan's copy and queue. */
export interface Settlement {
  readonly entries: CopyEntry[];
  readonly applied: QueuedAction[];
  readonly refused: QueuedAction[];
  /** Those applied that can be told from a restore's losses. The first release's cannot. */
  readonly kept: SentAction[];
}

function refusalOf(result: ChangeResult | undefined): Refusal {
  if (result?.status !== 'conflict') return BLOCKED;
  const { reason = 'stale', message = '', violation } = result as Partial<Refusal>;
  return { reason, message, violation };
}

/** Whether choosing between mine and the server's can deal with it. Anything else has failed. */
function isConflict({ reason, violation }: Refusal): boolean {
  return (
    reason === 'stale' || reason === 'blocked' || (reason === 'rule' && isRepairable(violation))
  );
}

function earlierValues(
  { entity }: QueuedChange,
  held: AnyRecord | undefined,
  current: AnyRecord | null | undefined,
): Payload | undefined {
  if (!held || !current || held.version === current.version) return undefined;
  const changed = changedFields(held, writableFields(entity, current));
  return isEmpty(changed)
    ? undefined
    : mapValues(changed, (_, field) => (held as Payload)[field] ?? null);
}

export function settle(
  view: LocalView,
  sent: readonly QueuedAction[],
  results: ReadonlyMap<string, ChangeResult>,
): Settlement {
  const copy = view.copy.layer();
  const foreignVersions = new Map<string, number>();
  const answered = results.get(sent[0].changes[0].id)?.plan;
  const kept: SentAction[] = [];

  /**
   * The copy moves only to the version that the action made. A record that has moved further
   * may hold this device's later changes or a colleague's; their answers or the pull tell which.
   */
  function apply(action: QueuedAction): void {
    const at = results.get(action.changes[0].id)?.at;
    if (at && answered) {
      const follows = listBaseTimes(action, copy).filter((time) => time < at);
      kept.push(asSent(action, { at, epoch: answered.epoch, follows }, answered));
    }
    copy.putAll(applyChanges(copy, action.changes, at ?? action.createdAt).ownEntries());
    for (const { id, entity, entityId } of action.changes) {
      const { serverVersion: version, serverRecord } = results.get(id) as ChangeResult;
      const made = {
        ...(copy.getEvenIfDeleted(entity, entityId) as AnyRecord),
        version,
        updatedBy: answered?.by,
      };
      copy.put(entity, serverRecord?.version === version ? serverRecord : made);
    }
  }

  function refuse(change: QueuedChange): QueuedChange & { refusal: Refusal } {
    const { entity, entityId } = change;
    const result = results.get(change.id);
    const refusal = refusalOf(result);
    const held = copy.getEvenIfDeleted(entity, entityId);
    // A large answer may leave out a record that the server has; the pull then brings it.
    const isAbsent = refusal.reason === 'stale' && !result?.serverVersion;
    const lost = held && isAbsent && asLost(held);
    const current = result?.serverRecord ?? lost;
    if (current && current.version !== held?.version) {
      foreignVersions.set(entityId, view.foreignVersionWith(current));
      copy.put(entity, current);
    }
    return { ...change, refusal, serverBefore: earlierValues(change, held, result?.serverRecord) };
  }

  const applied: QueuedAction[] = [];
  const refused: QueuedAction[] = [];
  for (const action of sent) {
    if (action.changes.every((change) => results.get(change.id)?.status === 'ok')) {
      apply(action);
      applied.push(action);
    } else {
      const changes = action.changes.map(refuse);
      const conflicts = changes.every((change) => isConflict(change.refusal));
      refused.push({ ...action, changes, state: conflicts ? 'conflict' : 'failed' });
    }
  }

  const entries = copy.ownEntries().map((entry) => ({
    ...entry,
    foreignVersion: foreignVersions.get(entry.record.id) ?? view.foreignVersionOf(entry.record.id),
  }));
  return { entries, applied, refused, kept };
}

/** The pending actions that build on newly refused ones. The server would block them all. */
export function blockedBy(
  refused: readonly QueuedAction[],
  queue: readonly QueuedAction[],
): QueuedAction[] {
  if (refused.length === 0) return [];
  const refusedIds = new Set(changesOf(refused).map((change) => change.id));
  const blocked: QueuedAction[] = [];
  for (const action of queue) {
    if (isRefused(action) || refusedIds.has(action.changes[0].id)) continue;
    if (!action.changes.some((change) => change.after?.some((id) => refusedIds.has(id)))) continue;
    action.changes.forEach((change) => refusedIds.add(change.id));
    blocked.push({ ...action, state: 'conflict', changes: action.changes.map(withRefusal) });
  }
  return blocked;
}

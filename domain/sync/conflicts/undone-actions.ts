import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';

import { reverseAction } from '@/domain/commands/undo';
import type { PlanRecords } from '@/domain/records/plan-records';
import { changesOf, type QueuedAction, type QueuedChange } from '@/domain/sync/queued-action';

function isReversedBy({ changes }: QueuedAction, next: QueuedAction, base: PlanRecords): boolean {
  if (next.kind !== 'undo' && next.kind !== 'takeBack') return false;
  const byId = new Map(next.changes.map((change) => [change.entityId, change]));
  const ids = new Set(changes.map(({ entityId }) => entityId));
  const isOnlyReversal = next.changes.every(
    ({ entityId, payload }) => ids.has(entityId) || Object.keys(payload ?? {}).join() === 'status',
  );
  return (
    isOnlyReversal &&
    reverseAction({ changes, statusesBefore: {} }, base).every(({ entityId, op, payload }) => {
      const reversal = byId.get(entityId);
      return reversal?.op === op && isMatch(reversal.payload ?? {}, omit(payload, 'status'));
    })
  );
}

/**
 * Leaves out each action that I undid, and its undoing. That restores the values that I saw, and
 * after a redo it would put them in place of a colleague's.
 */
export function dropUndone(actions: readonly QueuedAction[], base: PlanRecords): QueuedAction[] {
  const standing: QueuedAction[] = [];
  actions.forEach((action, index) => {
    const last = standing.at(-1);
    const isStillNeeded = ({ entity, entityId, before }: QueuedChange): boolean =>
      !before &&
      (!!base.get(entity, entityId) ||
        changesOf(actions.slice(index + 1)).some((later) => later.entityId === entityId));
    if (last && isReversedBy(last, action, base) && !last.changes.some(isStillNeeded))
      standing.pop();
    else standing.push(action);
  });
  return standing;
}

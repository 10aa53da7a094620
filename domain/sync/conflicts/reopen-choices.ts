import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';

import type { PlanRecords } from '@/domain/records/plan-records';
import { parentOf } from '@/domain/schema/entities';
import { changesOf, type QueuedAction, type QueuedChange } from '@/domain/sync/queued-action';
import { dropUndone } from './undone-actions';

const listNewIds = (changes: readonly QueuedChange[]): string[] =>
  changes.flatMap(({ entityId, before }) => (before ? [] : entityId));

/** Whether the kept actions give every record that they, or later work, need from the choice. */
function canStandIn({ changes, kept = [] }: QueuedAction, later: readonly QueuedAction[]): boolean {
  const keptIds = new Set(listNewIds(changesOf(kept)));
  const ownIds = new Set(listNewIds(changes).filter((id) => !keptIds.has(id)));
  return !changesOf([...kept, ...later]).some(
    ({ entity, entityId, payload }) =>
      ownIds.has(entityId) || ownIds.has(parentOf(entity, payload ?? {})?.id ?? ''),
  );
}

/** The kept actions, with what has been learnt about their records since the choice. */
function reopen({ changes, kept = [] }: QueuedAction): QueuedAction[] {
  const chosen = groupBy(changes, 'entityId');
  const update = (change: QueuedChange): QueuedChange => {
    const [{ serverBefore, payload } = change] = chosen[change.entityId] ?? [];
    return {
      ...change,
      serverBefore: { ...serverBefore, ...change.serverBefore },
      payload: change.before ? change.payload : { ...change.payload, ...pick(payload, 'deleted') },
    };
  };
  return kept.map((action) => ({ ...action, changes: action.changes.map(update) }));
}

/**
 * Puts the planner's own actions in place of each "Keep mine" that was refused in turn. What that
 * wrote was worked out from values that a colleague has changed again.
 */
export function reopenChoices(actions: readonly QueuedAction[], base: PlanRecords): QueuedAction[] {
  const standing = new Set(dropUndone(actions, base));
  return actions.flatMap((action, index) =>
    action.kept && standing.has(action) && canStandIn(action, actions.slice(index + 1))
      ? reopen(action)
      : action,
  );
}

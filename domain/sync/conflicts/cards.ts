import findLastIndex from 'lodash/findLastIndex';
import groupBy from 'lodash/groupBy';

import type { Refusal } from '@/domain/schema/wire';
import type { LocalView } from '@/domain/sync/local-view';
import {
  changesOf,
  isRefused,
  type QueuedAction,
  type QueuedChange,
} from '@/domain/sync/queued-action';

/** Queued actions that stand or fall together, of which at least one was refused. */
export interface ConflictCard {
  /** The id of its first action. */
  readonly id: string;
  readonly planId: string;
  readonly actions: readonly QueuedAction[];
  /** Failed work is retried or discarded; a conflict is a choice between mine and the server's. */
  readonly kind: 'conflict' | 'failed';
  /** What the card is about. Absent if it only follows work that the server no longer knows of. */
  readonly cause?: Refusal;
  /** True while a member's outcome is unknown. */
  readonly waiting: boolean;
  /** Changes whenever what the card shows does, so that a choice is about what was shown. */
  readonly revision: string;
}

/** Actions that share any key belong on one card. */
function linksOf(action: QueuedAction, view: LocalView, queuedIds: ReadonlySet<string>): string[] {
  return action.changes.flatMap(({ id, entity, entityId, after = [], refusal }) => {
    const links = [entityId, id, ...after.filter((each) => queuedIds.has(each))];
    if (!refusal) return links;
    const deletedAbove = view.records
      .ancestors(entity, entityId)
      .filter((above) => view.copy.getEvenIfDeleted(above.entity, above.record.id)?.deleted)
      .map((above) => above.record.id);
    return [...links, ...deletedAbove, ...(refusal.reason === 'forbidden' ? [view.planId] : [])];
  });
}

function linkedActions(queue: readonly QueuedAction[], view: LocalView): QueuedAction[][] {
  const queuedIds = new Set(changesOf(queue).map((change) => change.id));
  const leaders = queue.map((_, index) => index);
  function leaderOf(index: number): number {
    let at = index;
    while (leaders[at] !== at) at = leaders[at] = leaders[leaders[at]];
    return at;
  }
  const firstWithLink = new Map<string, number>();
  queue.forEach((action, index) => {
    for (const link of linksOf(action, view, queuedIds)) {
      const first = firstWithLink.get(link) ?? index;
      firstWithLink.set(link, first);
      const both = [leaderOf(first), leaderOf(index)];
      leaders[Math.max(...both)] = Math.min(...both);
    }
  });
  const indexes = queue.map((_, index) => index);
  return Object.values(groupBy(indexes, leaderOf)).map((group) => group.map((at) => queue[at]));
}

/** Whether the user has edited an invalid record again, so that the sum may now be valid. */
function isCorrected(failed: QueuedAction, actions: readonly QueuedAction[]): boolean {
  const faults = failed.changes.filter((change) => change.refusal?.reason !== 'blocked');
  return faults.every(
    ({ refusal, entityId }) =>
      refusal?.reason !== 'forbidden' &&
      findLastIndex(actions, ({ changes }) => changes.some((each) => each.entityId === entityId)) >
        actions.indexOf(failed),
  );
}

function cardOf(actions: readonly QueuedAction[], view: LocalView): ConflictCard {
  const failed = actions.find((each) => each.state === 'failed' && !isCorrected(each, actions));
  const causes = changesOf(failed ? [failed] : actions).flatMap(({ refusal }) =>
    refusal && refusal.reason !== 'blocked' ? refusal : [],
  );
  const versions = changesOf(actions).map(
    ({ entity, entityId }) => view.copy.getEvenIfDeleted(entity, entityId)?.version,
  );
  return {
    id: actions[0].id,
    planId: view.planId,
    actions,
    kind: failed ? 'failed' : 'conflict',
    cause: causes.find((cause) => !failed || cause.reason !== 'stale'),
    waiting: !actions.every(isRefused),
    revision: `${actions.at(-1)?.id}:${versions.join()}`,
  };
}

/** One plan's cards, oldest first. `queue` is that plan's. */
export function cardsOf(view: LocalView, queue: readonly QueuedAction[]): ConflictCard[] {
  if (view.refused.length === 0) return [];
  return linkedActions(queue, view)
    .filter((actions) => actions.some(isRefused))
    .map((actions) => cardOf(actions, view));
}

/**
 * Whether dropping the card loses more than the disputed values: a new record, such as a plot, or
 * work on other records that only built on them.
 */
export function holdsOtherWork({ actions }: ConflictCard): boolean {
  const disputedIds = new Set(actions[0].changes.map((change) => change.entityId));
  return changesOf(actions).some(({ entityId, before }) => !before || !disputedIds.has(entityId));
}

/** The stand that a change is to, or lies under. */
export function standIdOf({ entity, entityId }: QueuedChange, view: LocalView): string | undefined {
  if (entity === 'stand') return entityId;
  return view.records.ancestors(entity, entityId).find((above) => above.entity === 'stand')?.record
    .id;
}

import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { changesOf, type QueuedAction, type QueuedChange } from '@/domain/sync/queued-action';
import { cardsOf, type ConflictCard } from './cards';
import { asPending, reissued, type Resolution, type Situation } from './resolve';

// Bringing a plan forward is one action on hundreds of stands, and all later work builds on it.
// A colleague's edit to one of them must not put the whole day on one card.

const isDisputed = ({ refusal, serverBefore }: QueuedChange): boolean =>
  refusal?.reason !== 'blocked' || !!serverBefore;

export const isSweeping = ({ kind, changes, origin }: QueuedAction): boolean =>
  kind === 'bringForward' && changes.length > 1 && !origin;

/** Whether all that is left on the card is stands that were brought forward with many others. */
export function isRestOfSweep({ actions: [first, ...others] }: ConflictCard): boolean {
  return others.length === 0 && isSweeping(first);
}

function divide(card: ConflictCard, situation: Situation): QueuedAction[] | undefined {
  const { view, nextSeq, environment } = situation;
  const sweeping = card.actions.find(isSweeping);
  if (!sweeping || card.waiting || card.kind === 'failed') return undefined;
  const singles = sweeping.changes.map((change) => ({ ...sweeping, changes: [change] }));
  const queue = card.actions.flatMap((action) => (action === sweeping ? singles : action));
  const [disputed, free] = partition(
    cardsOf(view, queue).map(({ actions }) => actions),
    (actions) => changesOf(actions).some(isDisputed),
  );
  if (disputed.length === 0 || free.length === 0) return undefined;

  const rejoin = (actions: readonly QueuedAction[]): QueuedAction[] => {
    const [parts, others] = partition(actions, ({ id }) => id === sweeping.id);
    const joined = parts.length > 0 ? [{ ...sweeping, changes: changesOf(parts) }] : [];
    return sortBy([...joined, ...others], 'seq');
  };
  const sentAgain = reissued(rejoin(free.flat()), situation).map(asPending);
  // Stands with no other work share a card. They keep their refusals, which tell what has changed.
  const [alone, builtOn] = partition(disputed, (actions) => actions.length === 1);
  const kept = [...builtOn.flat(), ...rejoin(alone.flat())].map((action, index) => ({
    ...action,
    id: environment.newId(),
    seq: nextSeq + sentAgain.length + index,
  }));
  return [...sentAgain, ...kept];
}

/** Frees the work that was refused only for sharing an action with a disputed stand. */
export function takeApart(situation: Situation): Resolution {
  for (const card of cardsOf(situation.view, situation.queue)) {
    const added = divide(card, situation);
    if (added) return { type: 'resolved', removed: card.actions, added };
  }
  return { type: 'changed' };
}

import { useEffect, useMemo, useState } from 'react';

import type { LocalPlan } from '@/domain/schema/plan';
import { cardsOf, type ConflictCard } from '@/domain/sync/conflicts/cards';
import type { LocalView } from '@/domain/sync/local-view';
import type { QueuedAction } from '@/domain/sync/queued-action';
import { loadView } from '@/store/plan-actions';
import { usePlanStore } from '@/store/PlanStore';

import { usePlans } from './usePlans';

export type QueueItem = {
  readonly key: string;
  readonly local: LocalPlan;
  readonly view: LocalView;
} & (
  | { readonly type: 'plan'; readonly count: number }
  | { readonly type: 'card'; readonly card: ConflictCard }
  | { readonly type: 'action'; readonly action: QueuedAction }
);

function itemsOf(local: LocalPlan, view: LocalView, queue: readonly QueuedAction[]): QueueItem[] {
  const cards = cardsOf(view, queue);
  const onCards = new Set(cards.flatMap((card) => card.actions));
  const newestFirst = queue.filter((action) => !onCards.has(action)).reverse();
  return [
    { type: 'plan', key: view.planId, local, view, count: queue.length },
    ...cards.map((card): QueueItem => ({ type: 'card', key: card.id, local, view, card })),
    ...newestFirst.map((action): QueueItem => ({
      type: 'action',
      key: action.id,
      local,
      view,
      action,
    })),
  ];
}

/** Each plan that has unsynced work, then its cards and its pending changes. Nothing is worded yet. */
export function useQueueItems(): QueueItem[] {
  const plans = usePlans();
  const queue = usePlanStore((state) => state.queue);
  const [views, setViews] = useState<Readonly<Record<string, LocalView>>>({});
  const unloadedId = queue.find((action) => !views[action.planId])?.planId;

  useEffect(() => {
    if (unloadedId)
      void loadView(unloadedId).then((view) =>
        setViews((loaded) => ({ ...loaded, [unloadedId]: view })),
      );
  }, [unloadedId]);

  return useMemo(
    () =>
      plans.flatMap((local) => {
        const view = views[local.plan.id];
        const actions = queue.filter((action) => action.planId === local.plan.id);
        return view && actions.length > 0 ? itemsOf(local, view, actions) : [];
      }),
    [plans, queue, views],
  );
}

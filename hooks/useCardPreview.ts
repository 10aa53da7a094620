import { useMemo } from 'react';

import type { ConflictCard } from '@/domain/sync/conflicts/cards';
import { previewCard, type CardPreview } from '@/domain/sync/conflicts/preview';
import type { LocalView } from '@/domain/sync/local-view';
import { environment } from '@/services/environment';
import { usePlanStore } from '@/store/PlanStore';

/** Undefined for failed work, where there is nothing to choose between. */
export function useCardPreview(card: ConflictCard, view: LocalView): CardPreview | undefined {
  const queue = usePlanStore((state) => state.queue);
  return useMemo(() => {
    if (card.kind === 'failed') return undefined;
    const own = queue.filter(({ planId }) => planId === view.planId);
    return previewCard(card, view, own, environment);
  }, [card, view, queue]);
}

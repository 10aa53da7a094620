import { useMemo } from 'react';

import { filterStands } from '@/domain/stand-list/filter-stands';
import { listStandsOf } from '@/domain/stand-list/listed-stand';
import {
  filterByReview,
  reviewStands,
  type ReviewedStand,
} from '@/domain/stand-list/review-stands';
import { sortStands } from '@/domain/stand-list/sort-stands';
import { indexChanges } from '@/domain/sync/last-change';
import { usePlanStore } from '@/store/PlanStore';
import { useSessionStore } from '@/store/SessionStore';
import { useStandFilterStore, useStandOrderStore } from '@/store/StandFilterStore';

/** By the store's state, so that the panel, the table and the summary share one pass over the plan. */
const reviewed = new WeakMap<object, readonly ReviewedStand[]>();

/** The open plan's stands in number order. */
export function useReviewedStands(): readonly ReviewedStand[] {
  return usePlanStore((state) => {
    const { view } = state;
    const all =
      reviewed.get(state) ??
      reviewStands(
        listStandsOf(view.records),
        indexChanges(view, useSessionStore.getState().email),
        new Date().getFullYear(),
      );
    reviewed.set(state, all);
    return all;
  });
}

export interface StandList {
  readonly all: readonly ReviewedStand[];
  /** Those that the filter lets through, in the chosen order. */
  readonly found: readonly ReviewedStand[];
}

export function useStandList(): StandList {
  const all = useReviewedStands();
  const filter = useStandFilterStore();
  const order = useStandOrderStore();
  const found = useMemo(() => {
    const matching = filterStands(filterByReview(all, filter.review, new Date()), filter);
    return sortStands(matching, order, filter.review);
  }, [all, filter, order]);
  return { all, found };
}

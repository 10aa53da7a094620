import { create } from 'zustand';

import { NO_FILTER, type StandFilter } from '@/domain/stand-list/filter-stands';

import { usePlanStore } from './PlanStore';

/** Outlives the list, so that a planner can work through its stands one by one on the map. */
export const useStandFilterStore = create<StandFilter>(() => NO_FILTER);

export function changeStandFilter(change: Partial<StandFilter>): void {
  useStandFilterStore.setState(change);
}

usePlanStore.subscribe(({ view }, before) => {
  if (view.planId !== before.view.planId) changeStandFilter(NO_FILTER);
});

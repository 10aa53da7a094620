import sortBy from 'lodash/sortBy';
import { useShallow } from 'zustand/react/shallow';

import type { LocalPlan } from '@/domain/schema/plan';
import { usePlanStore } from '@/store/PlanStore';

export function usePlans(): LocalPlan[] {
  return usePlanStore(useShallow((state) => sortBy(state.plans, ['plan.name', 'plan.id'])));
}

/** The plan on the map, if it is on the device. */
export function useOpenPlan(): LocalPlan | undefined {
  return usePlanStore(({ plans, view }) =>
    plans.find((local) => local.plan.id === view.planId && local.cursor),
  );
}

/** Unsynced actions, in one plan or in all. */
export function useQueueLength(planId?: string): number {
  return usePlanStore(
    ({ queue }) => (planId ? queue.filter((action) => action.planId === planId) : queue).length,
  );
}

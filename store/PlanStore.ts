import { create } from 'zustand';

import type { LocalPlan } from '@/domain/schema/plan';
import { LocalView } from '@/domain/sync/local-view';
import type { QueuedAction } from '@/domain/sync/queued-action';

interface PlanState {
  readonly plans: readonly LocalPlan[];
  readonly queue: readonly QueuedAction[];
  /** The open plan; an empty one when none is open. It changes in place, so select from it. */
  readonly view: LocalView;
}

export const usePlanStore = create<PlanState>(() => ({
  plans: [],
  queue: [],
  view: new LocalView(''),
}));

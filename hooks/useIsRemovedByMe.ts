import { useState } from 'react';

import type { Entity } from '@/domain/schema/entities';
import { usePlanStore } from '@/store/PlanStore';

/** Whether the planner had removed the record before its form opened, as a draft's may be. */
export function useIsRemovedByMe(entity: Entity, id: string | undefined): boolean {
  return useState(() => !!id && usePlanStore.getState().view.isRemovedByMe(entity, id))[0];
}

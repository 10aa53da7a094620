import { useMemo } from 'react';

import { standIdOf } from '@/domain/sync/conflicts/cards';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, type ActionState, type QueuedAction } from '@/domain/sync/queued-action';
import { usePlanStore } from '@/store/PlanStore';

/** The open plan's refused actions. The list changes whenever what they touch does. */
function useRefused(): { view: LocalView; refused: readonly QueuedAction[] } {
  const view = usePlanStore((state) => state.view);
  const refused = usePlanStore((state) => state.view.refused);
  return { view, refused };
}

/** The stands in the open plan that have a change in conflict or failed, on them or under them. */
export function useConflictedStandIds(): ReadonlySet<string> {
  const { view, refused } = useRefused();
  return useMemo(
    () => new Set(changesOf(refused).flatMap((change) => standIdOf(change, view) ?? [])),
    [view, refused],
  );
}

export function useRefusedOnStand(standId: string): QueuedAction[] {
  const { view, refused } = useRefused();
  return useMemo(
    () =>
      refused.filter(({ changes }) => changes.some((each) => standIdOf(each, view) === standId)),
    [view, refused, standId],
  );
}

/** Whether a change to this record is in conflict or has failed. */
export function useRefusalOf(recordId: string): ActionState | undefined {
  return usePlanStore(
    ({ view }) =>
      view.refused.find(({ changes }) => changes.some((each) => each.entityId === recordId))?.state,
  );
}

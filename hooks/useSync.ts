import { usePlanStore } from '@/store/PlanStore';
import { useConnectionStore } from '@/store/ConnectionStore';
import { useSyncStore } from '@/store/SyncStore';

import { useOpenPlan, useQueueLength } from './usePlans';
import { useFormat, useTexts } from './useTexts';

export { syncNow } from '@/store/plan-actions';
export { useSyncStore as useSyncStatus } from '@/store/SyncStore';

export interface SyncSummary {
  readonly state: 'attention' | 'offline' | 'pending' | 'synced';
  readonly text: string;
}

export function useSyncSummary(): SyncSummary {
  const texts = useTexts().sync;
  const format = useFormat();
  const queued = useQueueLength();
  const refused = usePlanStore(
    ({ queue }) => queue.filter((action) => action.state !== 'pending').length,
  );
  const connected = useConnectionStore((state) => state.connected);
  const failure = useSyncStore((status) => status.problem?.failure);
  const finishedAt = useSyncStore((status) => status.finishedAt);
  const lastSyncedAt = useOpenPlan()?.lastSyncedAt ?? finishedAt;

  if (refused > 0) return { state: 'attention', text: texts.needAttention(refused) };
  if (!connected || failure === 'network' || failure === 'timeout')
    return { state: 'offline', text: texts.offline(queued) };
  if (queued > 0) return { state: 'pending', text: texts.pending(queued) };
  if (!lastSyncedAt) return { state: 'pending', text: texts.syncing };
  return { state: 'synced', text: texts.synced(format.moment(lastSyncedAt)) };
}

import { isUnreachable } from '@/services/api/api-error';
import { syncStateOf, type SyncState } from '@/services/sync/sync-state';
import { isRefused } from '@/domain/sync/queued-action';
import { usePlanStore } from '@/store/PlanStore';
import { useConnectionStore } from '@/store/ConnectionStore';
import { useSyncStore } from '@/store/SyncStore';

import { useOpenPlan, useQueueLength } from './usePlans';
import { useFormat, useTexts } from './useTexts';

export interface SyncSummary {
  readonly state: SyncState;
  readonly text: string;
}

/** Whether the device has no network, or its last try got no answer. */
export function useIsOffline(): boolean {
  const connected = useConnectionStore((state) => state.connected);
  return useSyncStore(({ problem }) => isUnreachable(problem?.failure)) || !connected;
}

export function useSyncSummary(): SyncSummary {
  const texts = useTexts().sync;
  const format = useFormat();
  const queued = useQueueLength();
  const refused = usePlanStore(({ queue }) => queue.filter(isRefused).length);
  const connected = useConnectionStore((state) => state.connected);
  const failure = useSyncStore((status) => status.problem?.failure);
  const finishedAt = useSyncStore((status) => status.finishedAt);
  const syncedAt = useOpenPlan()?.lastSyncedAt ?? finishedAt;

  const state = syncStateOf({ queued, refused, connected, failure, syncedAt });
  const text = {
    attention: texts.needAttention(refused),
    offline: texts.offline(queued),
    failing: texts.notSynced(queued),
    pending: queued > 0 ? texts.pending(queued) : texts.syncing,
    synced: texts.synced(syncedAt ? format.lately(syncedAt) : ''),
  }[state];
  return { state, text };
}

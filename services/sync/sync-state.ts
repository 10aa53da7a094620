import { isUnreachable } from '@/services/api/api-error';

import type { SyncProblem } from './sync-runner';

export type SyncState = 'attention' | 'offline' | 'failing' | 'pending' | 'synced';

interface Facts {
  readonly queued: number;
  readonly refused: number;
  readonly connected: boolean;
  readonly failure: SyncProblem['failure'] | undefined;
  readonly syncedAt: string | null;
}

/** What the banner says. "Synced" needs an empty queue and a last round that went well. */
export function syncStateOf({ queued, refused, connected, failure, syncedAt }: Facts): SyncState {
  if (refused > 0) return 'attention';
  if (!connected || isUnreachable(failure)) return 'offline';
  if (failure) return 'failing';
  return queued > 0 || !syncedAt ? 'pending' : 'synced';
}

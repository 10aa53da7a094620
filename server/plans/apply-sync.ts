import type { Reached } from '@/domain/schema/standing';
import type { ChangeResult } from '@/domain/schema/wire';
import type { Pace } from '@/domain/sync/server/pace';
import { processSync } from '@/domain/sync/server/process-sync';
import { sqlSyncStorage } from '@/server/storage/sql-sync-storage';
import type { Database } from '@/server/storage/tables';

import { requireReached } from './standing';

export interface SyncRequest {
  readonly accountId: string;
  readonly changes: readonly unknown[];
  readonly reached?: Reached;
  /** Milliseconds since 1970. */
  readonly clock: () => number;
}

/** Applies one planner's changes. `trx` must be a write transaction. */
export async function applySync(
  trx: Database,
  { accountId, changes, reached, clock }: SyncRequest,
  pace?: Pace,
): Promise<ChangeResult[]> {
  await requireReached(trx, accountId, reached);
  const storage = await sqlSyncStorage(trx, accountId);
  return processSync(storage, changes, new Date(clock()).toISOString(), reached?.planId, pace);
}

import type { SignedInApi } from '@/services/api/api-client';
import type { Database } from '@/services/database/tables';
import type { Replica } from '@/services/replica/replica';
import type { SyncRunner } from '@/services/sync/sync-runner';

/** The services of the signed-in user. */
export interface Workspace {
  readonly db: Database;
  readonly userId: string;
  readonly api: SignedInApi;
  readonly replica: Replica;
  readonly runner: SyncRunner;
}

let current: Workspace | null = null;

export function setWorkspace(next: Workspace | null): void {
  current = next;
}

export function workspace(): Workspace {
  if (!current) throw new Error('Nobody is signed in');
  return current;
}

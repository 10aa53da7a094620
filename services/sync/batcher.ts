import { LIMITS } from '@/domain/schema/limits';
import type { WireChange } from '@/domain/schema/wire';
import { isRefused, wireChangesOf, type QueuedAction } from '@/domain/sync/queued-action';
import { ApiError } from '@/services/api/api-error';
import { TIMEOUT_MS } from '@/services/api/until-stalled';

const FIRST_BYTES = 16 * 1024;
/** Below the 1 MB that reverse proxies allow by default. */
const MOST_BYTES = 512 * 1024;
const QUICK_MS = 3_000;
/** On a fast link, a batch grows at once to what takes this long. */
const AIMED_MS = 1_000;
/** 16 kbit/s, the slowest link on which an action that goes alone must still get through. */
const SLOWEST_BYTES_PER_MS = 2;

export interface Batch {
  readonly actions: readonly QueuedAction[];
  readonly changes: readonly WireChange[];
  readonly bytes: number;
  readonly timeoutMs: number;
}

export function exceedsLimits({ changes, bytes }: Batch): boolean {
  return changes.length > LIMITS.changesPerRequest || bytes > LIMITS.requestBytes;
}

/** Cuts the queue into requests of whole actions, sized to what the link has managed so far. */
export class Batcher {
  private budget = FIRST_BYTES;

  next(queue: readonly QueuedAction[], planId: string): Batch | undefined {
    const actions: QueuedAction[] = [];
    const changes: WireChange[] = [];
    let bytes = 0;
    for (const action of queue) {
      if (action.planId !== planId || isRefused(action)) continue;
      const own = wireChangesOf(action);
      const size = JSON.stringify(own).length;
      if (actions.length > 0 && bytes + size > this.budget) break;
      actions.push(action);
      own.forEach((change) => changes.push(change));
      bytes += size;
    }
    if (actions.length === 0) return undefined;
    const huge = actions.length === 1 && bytes > FIRST_BYTES;
    const timeoutMs = TIMEOUT_MS + (huge ? Math.ceil(bytes / SLOWEST_BYTES_PER_MS) : 0);
    return { actions, changes, bytes, timeoutMs };
  }

  answered({ bytes }: Batch, elapsedMs: number): void {
    if (elapsedMs >= QUICK_MS || bytes <= this.budget / 2) return;
    this.resize(Math.max(this.budget * 2, (bytes * AIMED_MS) / elapsedMs));
  }

  failed({ actions, bytes }: Batch, elapsedMs: number, error: unknown): void {
    // Having no coverage at all says nothing about what the link can carry.
    const noLink = error instanceof ApiError && error.failure === 'network' && elapsedMs < QUICK_MS;
    if (!noLink && actions.length > 1) this.resize(bytes / 2);
  }

  private resize(bytes: number): void {
    this.budget = Math.min(bytes, MOST_BYTES);
  }
}

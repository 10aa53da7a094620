import type { Environment } from '@/domain/commands/command';
import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';
import { reachedOf } from '@/domain/schema/plan';
import { ApiError } from '@/services/api/api-error';
import type { PlanApi } from '@/services/api/plan-api';
import { queueUndisputed } from '@/services/replica/queue-decision';
import type { Replica } from '@/services/replica/replica';
import { storeResults, storeUnsendable } from '@/services/replica/store-answers';

import { Batcher, exceedsLimits, type Batch } from './batcher';

/** An action that the server fails on in this many rounds is marked failed. */
const MOST_TRIES = 3;

interface Dependencies extends Environment {
  readonly replica: Replica;
  readonly api: PlanApi;
  readonly isStopped: () => boolean;
}

/** Sends a plan's pending actions in batches, and stores the answers. */
export class Pusher {
  private readonly batcher = new Batcher();
  /** By action, the tries that the server has failed on. */
  private readonly tries = new Map<string, number>();

  constructor(private readonly dependencies: Dependencies) {}

  private get stopped(): boolean {
    return this.dependencies.isStopped();
  }

  async push(planId: string): Promise<void> {
    const { replica } = this.dependencies;
    let batch: Batch | undefined;
    while (!this.stopped && (batch = this.batcher.next(replica.queue, planId))) {
      if (exceedsLimits(batch))
        await storeUnsendable(replica, batch.actions[0], FIXED_MESSAGES.tooLarge);
      else await this.send(batch);
    }
    if (!this.stopped && (await queueUndisputed(replica, planId, this.dependencies)))
      await this.push(planId);
  }

  private async send(batch: Batch): Promise<void> {
    const { api, replica } = this.dependencies;
    const { actions, changes, timeoutMs } = batch;
    const local = replica.plan(actions[0].planId);
    const reached = local && reachedOf(local);
    const startedAt = Date.now();
    let results;
    try {
      results = await api.postChanges(changes, { timeoutMs, reached, minimal: true });
    } catch (error) {
      this.batcher.failed(batch, Date.now() - startedAt, error);
      if (!(await this.isToBlame(batch, error)) || this.stopped) throw error;
      // Halving narrows such a request down to the one action at fault.
      if (actions.length === 1)
        await storeUnsendable(replica, actions[0], (error as Error).message);
      return;
    }
    this.batcher.answered(batch, Date.now() - startedAt);
    if (!this.stopped) await storeResults(replica, actions, results);
  }

  /** Whether something in the batch, and not the link or the server as a whole, made it fail. */
  private async isToBlame({ actions }: Batch, error: unknown): Promise<boolean> {
    if (this.stopped || !(error instanceof ApiError)) return false;
    if (error.status !== 500) return error.failure === 'rejected';
    // This throws in turn if the server fails whatever it is sent.
    await this.dependencies.api.postChanges([]);
    if (actions.length > 1) return true;
    const tries = (this.tries.get(actions[0].id) ?? 0) + 1;
    this.tries.set(actions[0].id, tries);
    return tries >= MOST_TRIES;
  }
}

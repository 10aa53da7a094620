import type { LocalPlan } from '@/domain/schema/plan';
import { wireChangesOf, type QueuedAction } from '@/domain/sync/queued-action';
import { ApiError, type ApiFailure } from '@/services/api/api-error';
import type { PlanApi } from '@/services/api/plan-api';
import type { Replica } from '@/services/replica/replica';
import {
  dropUnusedPlans,
  isUpToDate,
  storeBundle,
  storePlanList,
  storeResults,
} from '@/services/replica/store-answers';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const ACTIONS_PER_BATCH = 50;

export interface SyncProblem {
  /** `storage` is this device's own database. */
  readonly failure: ApiFailure | 'storage';
  readonly detail: string;
}

export interface SyncStatus {
  readonly running: boolean;
  /** Why the last round stopped; null once one has finished. */
  readonly problem: SyncProblem | null;
  readonly finishedAt: string | null;
  readonly download: { readonly planId: string; readonly receivedBytes: number } | null;
}

export const IDLE: SyncStatus = { running: false, problem: null, finishedAt: null, download: null };

interface Dependencies {
  readonly replica: Replica;
  readonly api: PlanApi;
  readonly now: () => string;
  readonly onStatus: (status: SyncStatus) => void;
}

/** One loop, one request at a time: push the queue, then pull the plans that changed. */
export class SyncRunner {
  private status = IDLE;
  private loop?: Promise<void>;
  private wanted = false;
  private stopped = false;
  private failedRounds = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves, and never rejects, when a round that began after this call has ended. */
  syncNow(): Promise<void> {
    this.wanted = true;
    return (this.loop ??= this.run().finally(() => (this.loop = undefined)));
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retryTimer);
  }

  private async run(): Promise<void> {
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      clearTimeout(this.retryTimer);
      this.report({ running: true });
      try {
        await this.push();
        await this.pull();
        this.failedRounds = 0;
        this.report({ ...IDLE, finishedAt: this.dependencies.now() });
      } catch (error) {
        const failure = error instanceof ApiError ? error.failure : 'storage';
        this.report({
          running: false,
          download: null,
          problem: { failure, detail: (error as Error).message },
        });
        const delay = RETRY_DELAYS_MS[Math.min(this.failedRounds++, RETRY_DELAYS_MS.length - 1)];
        if (!this.stopped) this.retryTimer = setTimeout(() => void this.syncNow(), delay);
      }
    }
  }

  private nextBatch(): QueuedAction[] {
    const pending = this.dependencies.replica.queue.filter((action) => action.state === 'pending');
    return pending
      .filter((action) => action.planId === pending[0].planId)
      .slice(0, ACTIONS_PER_BATCH);
  }

  private async push(): Promise<void> {
    const { api, replica } = this.dependencies;
    for (
      let batch = this.nextBatch();
      batch.length > 0 && !this.stopped;
      batch = this.nextBatch()
    ) {
      await storeResults(replica, batch, await api.postChanges(batch.flatMap(wireChangesOf)));
    }
  }

  private async pull(): Promise<void> {
    const { api, replica, now } = this.dependencies;
    await storePlanList(replica, await api.listPlans(), now());
    await dropUnusedPlans(replica);
    for (const local of replica.plans) {
      if (local.assigned && (local.wanted || local.cursor) && !isUpToDate(local))
        await this.pullPlan(local);
    }
  }

  private async pullPlan({ plan, cursor }: LocalPlan): Promise<void> {
    const { api, replica, now } = this.dependencies;
    const since = cursor?.epoch === plan.epoch ? cursor.version : undefined;
    const onProgress = (receivedBytes: number): void =>
      this.report({ download: { planId: plan.id, receivedBytes } });
    if (since === undefined) onProgress(0);
    const bundle = await api.fetchBundle(plan.id, since === undefined ? { onProgress } : { since });
    // A restore between the two calls makes `since` meaningless, so the next round starts over.
    if (bundle.plan.epoch === plan.epoch)
      await storeBundle(replica, bundle, since === undefined, now());
    else this.wanted = true;
  }

  private report(change: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...change };
    if (!this.stopped) this.dependencies.onStatus(this.status);
  }
}

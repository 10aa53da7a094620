import sortBy from 'lodash/sortBy';

import { reachedOf, type LocalPlan } from '@/domain/schema/plan';
import { canContinueFrom } from '@/domain/sync/bundle';
import { isRefused } from '@/domain/sync/queued-action';
import { ApiError, type ApiFailure } from '@/services/api/api-error';
import type { PlanApi } from '@/services/api/plan-api';
import { dropUnusedPlans, isUpToDate, storePlanList } from '@/services/replica/held-plans';
import { dropAgreedWork } from '@/services/replica/queue-decision';
import type { Replica } from '@/services/replica/replica';
import { storeBundle } from '@/services/replica/store-answers';

import { HeldWork } from './held-work';
import { Pusher } from './pusher';
import { Recovery } from './recovery';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const POLL_MS = 30_000;
/** After these, a call about another plan would fare no better. */
const LINK_FAILURES = ['network', 'unauthorized', 'rateLimited', 'badAnswer', 'appTooOld'];

export interface SyncProblem {
  /** `storage` is this device's own database. */
  readonly failure: ApiFailure | 'storage';
  readonly detail: string;
  readonly at: string;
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
  readonly newId: () => string;
  /** While this is true, the runner also looks for colleagues' edits by itself. */
  readonly isInFront?: () => boolean;
  readonly onStatus: (status: SyncStatus) => void;
}

/** One part of a round for one plan. It answers true if it has queued something to send. */
type Step = () => Promise<boolean | void>;

/** One loop, one request at a time: push the queue, then pull the plans that changed. */
export class SyncRunner {
  private status = IDLE;
  private loop?: Promise<void>;
  private wanted = false;
  private stopped = false;
  private failedRounds = 0;
  private timer?: ReturnType<typeof setTimeout>;

  private readonly pusher: Pusher;
  private readonly recovery: Recovery;
  private readonly heldWork: HeldWork;
  private readonly weighedCards = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {
    const isStopped = (): boolean => this.stopped;
    this.pusher = new Pusher({ ...dependencies, isStopped });
    this.recovery = new Recovery({ ...dependencies, isStopped });
    this.heldWork = new HeldWork(dependencies.replica, dependencies, isStopped);
  }

  /** Resolves, and never rejects, when a round that began after this call has ended. */
  syncNow(): Promise<void> {
    this.failedRounds = 0;
    return this.start();
  }

  /** An answer that is still on its way is left to the next runner, which asks again. */
  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private start(): Promise<void> {
    this.wanted = true;
    return (this.loop ??= Promise.resolve().then(() => this.run()));
  }

  private async run(): Promise<void> {
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      clearTimeout(this.timer);
      this.report({ running: true });
      const { now } = this.dependencies;
      try {
        await this.round();
        this.failedRounds = 0;
        this.report({ ...IDLE, finishedAt: now() });
        this.schedulePoll();
      } catch (error) {
        const failure = error instanceof ApiError ? error.failure : 'storage';
        const problem = { failure, detail: (error as Error).message, at: now() } as const;
        this.report({ running: false, download: null, problem });
        const delay = RETRY_DELAYS_MS[Math.min(this.failedRounds++, RETRY_DELAYS_MS.length - 1)];
        this.schedule(delay, () => void this.start());
      }
    }
    this.loop = undefined;
  }

  private schedule(delayMs: number, task: () => void): void {
    if (!this.stopped) this.timer = setTimeout(task, delayMs);
  }

  /** Coming to the front starts a round, and with it the polling again. */
  private schedulePoll(): void {
    const { isInFront } = this.dependencies;
    if (isInFront) this.schedule(POLL_MS, () => isInFront() && void this.start());
  }

  /** A plan that fails is left for the next round, and the others go on. */
  private async round(): Promise<void> {
    const { api, replica, now } = this.dependencies;
    const errors = new Map<string, unknown>();
    const attempt = async (planId: string, step: Step): Promise<void> => {
      // Pulling past an unanswered change would take this device's own edit for a colleague's.
      if (this.stopped || errors.has(planId)) return;
      const hasMore = await step()
        .catch((error) => this.recovery.recoverFrom(error, planId))
        .catch((error) => {
          if (error instanceof ApiError && LINK_FAILURES.includes(error.failure)) throw error;
          errors.set(planId, error);
        });
      if (hasMore) this.wanted = true;
    };

    for (const { plan, isLost } of replica.plans)
      if (!isLost) await attempt(plan.id, () => this.pusher.push(plan.id));
    if (this.stopped) return;
    const assigned = await api.listPlans();
    await this.recovery.keepLostPlans(assigned);
    if (this.stopped) return;
    await storePlanList(replica, assigned, now());
    await dropUnusedPlans(replica);
    for (const local of replica.plans.filter(({ cursor }) => !cursor))
      await attempt(local.plan.id, () => this.recovery.checkSwitchedOff(local));
    const behind = replica.plans.filter(
      (local) => local.assigned && (local.wanted || local.cursor) && !isUpToDate(local),
    );
    // Small updates go before whole downloads.
    for (const local of sortBy(behind, ({ cursor }) => !cursor))
      await attempt(local.plan.id, () => this.pull(local));
    for (const local of replica.plans.filter((each) => each.assigned)) {
      const { id } = local.plan;
      await attempt(id, () => this.recovery.weighClashes(local));
      await attempt(id, () => dropAgreedWork(replica, id, this.dependencies, this.weighedCards));
    }
    for (const local of replica.plans)
      await attempt(local.plan.id, () => this.heldWork.release(local));
    if (errors.size > 0) throw [...errors.values()][0];
  }

  private async pull(local: LocalPlan): Promise<void> {
    const { plan, cursor } = local;
    const { api, replica } = this.dependencies;
    const whole = !canContinueFrom(cursor, plan);
    const onProgress = (receivedBytes: number): void =>
      this.report({ download: { planId: plan.id, receivedBytes } });
    if (whole) onProgress(0);
    // From a restored server, `since=0` also tells deleted records from those that it has lost.
    const options = whole
      ? { since: cursor ? 0 : undefined, onProgress }
      : { since: cursor.version };
    const bundle = await api.fetchBundle(plan.id, { ...options, reached: reachedOf(local) });
    // A restore between the two calls makes `since` meaningless, so the next round starts over.
    if (bundle.plan.epoch !== plan.epoch) this.wanted = true;
    else if (!this.stopped) await storeBundle(replica, bundle, whole, this.dependencies);
    // A pull can find work that crossed a colleague's, and queue what sets it right.
    if (replica.queueOf(plan.id).some((action) => !isRefused(action))) this.wanted = true;
    if (whole) this.report({ download: null });
  }

  private report(change: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...change };
    if (!this.stopped) this.dependencies.onStatus(this.status);
  }
}

import { reachedOf, type LocalPlan, type Plan } from '@/domain/schema/plan';
import { isSamePoint, pointOf, type Reached, type Standing } from '@/domain/schema/standing';
import { cursorAt } from '@/domain/sync/bundle';
import type { LocalView } from '@/domain/sync/local-view';
import { isRefused } from '@/domain/sync/queued-action';
import { readHistoryFor } from '@/domain/sync/restore/read-history';
import { originsOf, recover, weighAgain, type Held } from '@/domain/sync/restore/recover';
import { ApiError } from '@/services/api/api-error';
import type { PlanApi } from '@/services/api/plan-api';
import { changePlan, isUpToDate } from '@/services/replica/held-plans';
import type { Replica } from '@/services/replica/replica';

interface Dependencies {
  readonly replica: Replica;
  readonly api: PlanApi;
  readonly now: () => string;
  readonly isStopped: () => boolean;
}

/** The runner's steps after a restore of the server. Each answers whether there is more to send. */
export class Recovery {
  constructor(private readonly dependencies: Dependencies) {}

  /** Deals with a call's failure if a restore caused it, and otherwise throws it on. */
  async recoverFrom(error: unknown, planId: string): Promise<boolean> {
    const local = this.dependencies.replica.plan(planId);
    if (!(local && error instanceof ApiError && error.failure === 'restored')) throw error;
    const standing = await this.standingOf(reachedOf(local));
    if (standing !== 'restored' && standing !== 'lost') throw error;
    return this.follow(local, standing);
  }

  /** Marks the downloaded plans that the list lacks because the server has lost them. */
  async keepLostPlans(listed: readonly Plan[]): Promise<void> {
    for (const local of this.dependencies.replica.plans) {
      const isMissing = local.assigned && !listed.some(({ id }) => id === local.plan.id);
      if (isMissing && local.cursor && (await this.standingOf(reachedOf(local))) === 'lost')
        await this.follow(local, 'lost');
    }
  }

  /** A plan that is switched off has no pull to notice a restore, yet its sent work is still here. */
  async checkSwitchedOff(local: LocalPlan): Promise<boolean> {
    const { replica, isStopped } = this.dependencies;
    const { plan, reached } = local;
    if (!reached || isSamePoint(reached, plan)) return false;
    if ((await replica.readSent(plan.id, 1)).length === 0) return false;
    const standing = await this.standingOf(reachedOf(local));
    if (standing === 'held' && !isStopped())
      await changePlan(replica, plan.id, () => ({ reached: pointOf(plan) }));
    return this.follow(local, standing);
  }

  /** Lost work that clashed is weighed again whenever the plan has moved on. */
  async weighClashes(local: LocalPlan): Promise<boolean> {
    const { api, replica, isStopped } = this.dependencies;
    const { plan, weighedAtVersion } = local;
    const queue = replica.queueOf(plan.id).filter(({ origin }) => origin);
    const isDue = weighedAtVersion !== plan.version && isUpToDate(local);
    if (!isDue || queue.length === 0 || !queue.every(isRefused)) return false;
    const origins = queue.flatMap(({ origin }) => origin ?? []);
    const entries = await readHistoryFor(origins, plan, (query) =>
      api.fetchHistory(plan.id, query),
    );
    return replica.exclusively(async (access) => {
      const current = replica.plan(plan.id);
      if (isStopped() || !current?.cursor) return false;
      const held = await this.heldOf(current, await access.view(plan.id));
      const { actions, replaced, sent } = weighAgain(held, plan, entries);
      const plans = [{ ...current, weighedAtVersion: plan.version }];
      await access.write({ actions, removedActions: replaced, sent, plans });
      return actions.some(({ state }) => state === 'pending');
    });
  }

  private async follow(local: LocalPlan, standing: Standing): Promise<boolean> {
    const { replica, isStopped } = this.dependencies;
    if (standing === 'restored') await this.recover(local);
    if (standing === 'lost' && !isStopped())
      await changePlan(replica, local.plan.id, () => ({ assigned: false, isLost: true }));
    return standing === 'restored';
  }

  private async recover(local: LocalPlan): Promise<void> {
    const { api, replica, now, isStopped } = this.dependencies;
    const planId = local.plan.id;
    const bundle = await api.fetchBundle(planId, { since: 0 });
    const { plan } = bundle;
    const origins = originsOf(await this.heldOf(local, await replica.view(planId)));
    const entries = await readHistoryFor(origins, plan, (query) => api.fetchHistory(planId, query));
    await replica.exclusively(async (access) => {
      const current = replica.plan(planId);
      if (isStopped() || !current) return;
      const held = await this.heldOf(current, await access.view(planId));
      const { forgotten, lostCount, replaced, actions, sent, ...copy } = recover(
        held,
        bundle,
        entries,
      );
      const notice = { type: 'restored', at: now(), lostCount } as const;
      const isNews = lostCount > 0 || !!current.cursor;
      const recovered: LocalPlan = {
        ...current,
        plan,
        assigned: true,
        cursor: cursorAt(plan),
        reached: pointOf(plan),
        awaitsPull: false,
        downloadedAt: current.downloadedAt ?? now(),
        weighedAtVersion: plan.version,
        notices: isNews ? [...(current.notices ?? []), notice] : current.notices,
      };
      await access.write({
        copies: [{ planId, entries: copy.entries, whole: true }],
        removedActions: replaced,
        actions,
        forgottenSent: forgotten,
        sent,
        plans: [recovered],
      });
    });
  }

  private async heldOf({ plan, cursor }: LocalPlan, view: LocalView): Promise<Held> {
    const { replica } = this.dependencies;
    return { view, cursor, sent: await replica.readSent(plan.id), queue: replica.queueOf(plan.id) };
  }

  private async standingOf(reached: Reached): Promise<Standing> {
    try {
      return await this.dependencies.api.fetchStanding(reached);
    } catch (error) {
      // The first release has no such call, and cannot tell a lost plan from one taken back.
      if (error instanceof ApiError && error.failure === 'notFound') return 'unassigned';
      throw error;
    }
  }
}

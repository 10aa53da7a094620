import type { LocalPlan, Plan } from '@/domain/schema/plan';
import { isSamePoint } from '@/domain/schema/standing';
import { canContinueFrom } from '@/domain/sync/bundle';

import type { Replica } from './replica';

const NOT_DOWNLOADED = { cursor: null, downloadedAt: null, lastSyncedAt: null } as const;

export function isUpToDate({ plan, cursor, reached }: LocalPlan): boolean {
  return (
    canContinueFrom(cursor, plan) &&
    isSamePoint(cursor, plan) &&
    isSamePoint(reached ?? cursor, plan)
  );
}

/** A plan that is no longer assigned stays, read-only, until its queue is empty. */
export function storePlanList(
  replica: Replica,
  assigned: readonly Plan[],
  now: string,
): Promise<void> {
  return replica.exclusively(async ({ write }) => {
    // A plan that was taken back has left its sent work here, which a restore may since have lost.
    const newIds = assigned.map(({ id }) => id).filter((id) => !replica.plan(id));
    const lastSent = (await Promise.all(newIds.map((id) => replica.readSent(id, 1)))).flat();
    const listed = assigned.map((plan): LocalPlan => {
      const local = {
        wanted: false,
        reached: lastSent.find(({ planId }) => planId === plan.id)?.reached,
        ...NOT_DOWNLOADED,
        ...replica.plan(plan.id),
        plan,
        assigned: true,
        isLost: false,
      };
      return isUpToDate(local) ? { ...local, awaitsPull: false, lastSyncedAt: now } : local;
    });
    const unassigned = replica.plans
      .filter((local) => !assigned.some((plan) => plan.id === local.plan.id))
      .map((local) => ({ ...local, assigned: false }));
    return write({ plans: [...listed, ...unassigned] });
  });
}

/** Frees plans that are switched off or unassigned, once they hold no queued work. */
export function dropUnusedPlans(replica: Replica): Promise<void> {
  return replica.exclusively(async ({ write }) => {
    for (const local of replica.plans) {
      const planId = local.plan.id;
      const unused = local.assigned ? !local.wanted && local.cursor : !local.isLost;
      if (!unused || replica.queueOf(planId).length > 0) continue;
      const copies = [{ planId, entries: [], whole: true }];
      await write(
        local.assigned
          ? { copies, plans: [{ ...local, ...NOT_DOWNLOADED }] }
          : { copies, removedPlanIds: [planId] },
      );
    }
  });
}

export function changePlan(
  replica: Replica,
  planId: string,
  changeOf: (local: LocalPlan) => Partial<LocalPlan>,
): Promise<void> {
  return replica.exclusively(async ({ write }) => {
    const local = replica.plan(planId);
    if (local) await write({ plans: [{ ...local, ...changeOf(local) }] });
  });
}

/** Takes a plan that the server has lost off the device, with its unsynced work. */
export function removeLostPlan(replica: Replica, planId: string): Promise<void> {
  return replica.exclusively(async ({ write }) => {
    if (!replica.plan(planId)?.isLost) return;
    await write({
      copies: [{ planId, entries: [], whole: true }],
      removedActions: replica.queueOf(planId),
      removedPlanIds: [planId],
    });
  });
}

export async function setPlanWanted(
  replica: Replica,
  planId: string,
  wanted: boolean,
): Promise<void> {
  await changePlan(replica, planId, () => ({ wanted }));
  await dropUnusedPlans(replica);
}

import type { Environment } from '@/domain/commands/command';
import type { LocalPlan, Plan, PlanNotice } from '@/domain/schema/plan';
import { isSamePoint, pointOf } from '@/domain/schema/standing';
import type { Bundle, ChangeResult } from '@/domain/schema/wire';
import { canContinueFrom, copyEntriesOf, cursorAt, entriesLostFrom } from '@/domain/sync/bundle';
import type { QueuedAction } from '@/domain/sync/queued-action';
import { reconcilePull } from '@/domain/sync/reconcile';
import { blockedBy, settle } from '@/domain/sync/settle';

import type { Replica } from './replica';

const NOT_DOWNLOADED = { cursor: null, downloadedAt: null, lastSyncedAt: null } as const;

export function isUpToDate({ plan, cursor, reached }: LocalPlan): boolean {
  return (
    canContinueFrom(cursor, plan) &&
    isSamePoint(cursor, plan) &&
    isSamePoint(reached ?? cursor, plan)
  );
}

/** `sent` holds one plan's actions. */
export function storeResults(
  replica: Replica,
  sent: readonly QueuedAction[],
  results: readonly ChangeResult[],
): Promise<void> {
  const byChangeId = new Map(results.map((result) => [result.id ?? '', result]));
  return replica.exclusively(async (access) => {
    const { planId } = sent[0];
    const { entries, applied, refused, kept } = settle(await access.view(planId), sent, byChangeId);
    const local = replica.plan(planId);
    const reached = results[0].plan ? pointOf(results[0].plan) : local?.reached;
    await access.write({
      copies: [{ planId, entries }],
      removedActions: applied,
      actions: [...refused, ...blockedBy(refused, replica.queue)],
      sent: kept,
      plans: local
        ? [{ ...local, reached, awaitsPull: local.awaitsPull || refused.length > 0 }]
        : [],
    });
  });
}

/** Marks an action as failed that no request can carry, so that it does not hold up the queue. */
export function storeUnsendable(
  replica: Replica,
  action: QueuedAction,
  message: string,
): Promise<void> {
  const refusal = { status: 'conflict', reason: 'invalid', message } as const;
  const results = action.changes.map(({ id }) => ({
    ...refusal,
    id,
    serverVersion: 0,
    serverRecord: null,
  }));
  return storeResults(replica, [action], results);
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

async function readSentSincePull(replica: Replica, local: LocalPlan): Promise<QueuedAction[]> {
  const pulled = local.cursor?.version ?? 0;
  // Each action makes a version, so there are at most this many.
  const most = Math.max((local.reached?.version ?? 0) - pulled, 0);
  const sent = await replica.readSent(local.plan.id, most);
  return sent.filter(({ reached }) => reached.version > pulled);
}

/** Replaces only the server copy, so a download can never erase an edit. */
export function storeBundle(
  replica: Replica,
  bundle: Bundle,
  whole: boolean,
  environment: Environment,
): Promise<void> {
  const { plan } = bundle;
  const now = environment.now();
  return replica.exclusively(async (access) => {
    const local = replica.plan(plan.id);
    // The plan may have been switched off while the bundle was on its way.
    if (!local || (!local.cursor && !(whole && local.wanted))) return;
    const view = await access.view(plan.id);
    const incoming = copyEntriesOf(bundle, view);
    const lost = whole ? entriesLostFrom(incoming, view) : [];
    const reconciled = whole
      ? undefined
      : await reconcilePull({
          view,
          incoming,
          readSent: () => readSentSincePull(replica, local),
          queue: replica.queueOf(plan.id),
          nextSeq: replica.nextSeq,
          environment,
        });
    const notices: PlanNotice[] = reconciled
      ? [{ type: 'reconciled', at: now, consequences: reconciled.consequences }]
      : [];
    await access.write({
      copies: [{ planId: plan.id, entries: [...incoming, ...lost] }],
      actions: reconciled ? [reconciled.action] : [],
      plans: [
        {
          ...local,
          plan,
          cursor: cursorAt(plan),
          reached: pointOf(plan),
          awaitsPull: false,
          notices: [...(local.notices ?? []), ...notices],
          downloadedAt: local.downloadedAt ?? now,
          lastSyncedAt: now,
        },
      ],
    });
  });
}

import type { Environment } from '@/domain/commands/command';
import type { LocalPlan, PlanNotice } from '@/domain/schema/plan';
import { pointOf } from '@/domain/schema/standing';
import type { Bundle, ChangeResult } from '@/domain/schema/wire';
import { copyEntriesOf, cursorAt, entriesLostFrom } from '@/domain/sync/bundle';
import type { QueuedAction } from '@/domain/sync/queued-action';
import { reconcilePull } from '@/domain/sync/reconcile';
import { blockedBy, settle } from '@/domain/sync/settle';

import type { Replica } from './replica';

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
          isAfterRestore: local.weighedAtVersion === local.cursor?.version,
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

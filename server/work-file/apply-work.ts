import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';

import { reachedOf, type Plan } from '@/domain/schema/plan';
import type { Bundle } from '@/domain/schema/wire';
import { LocalView } from '@/domain/sync/local-view';
import {
  changesOf,
  isRefused,
  wireChangesOf,
  withChangeIds,
  type QueuedAction,
} from '@/domain/sync/queued-action';
import { nextIdOf } from '@/domain/sync/restore/attempt-ids';
import { readHistoryFor } from '@/domain/sync/restore/read-history';
import { originsOf, recover } from '@/domain/sync/restore/recover';
import { hasOwnFault } from '@/domain/sync/restore/send-again';
import type { PlanWork, WorkFile } from '@/domain/sync/work-file';
import { accountIdOf } from '@/server/accounts/accounts';
import { applySync } from '@/server/plans/apply-sync';
import { readBundleJson } from '@/server/plans/bundle-json';
import { findPlans, isAssigned } from '@/server/plans/plans';
import { standingOf } from '@/server/plans/standing';
import { readHistoryJson } from '@/server/storage/history';
import type { Database } from '@/server/storage/tables';

import { remakePlan } from './remake-plan';

const ACTIONS_PER_TRANSACTION = 200;

export interface WorkReport {
  readonly lines: readonly string[];
  /** False if anything in the file is still not on the server. */
  readonly isComplete: boolean;
}

/** What the device itself would queue on meeting this restored server. */
async function recovered(db: Database, work: PlanWork): Promise<readonly QueuedAction[]> {
  const { local, queue, sent, copy } = work;
  const planId = local.plan.id;
  const bundle: Bundle = JSON.parse((await readBundleJson(db, { planId, since: 0 })) as string);
  const view = new LocalView(planId);
  view.rebase(copy, queue);
  const held = { view, queue, sent, cursor: local.cursor };
  const entries = await readHistoryFor(originsOf(held), bundle.plan, async (query) =>
    JSON.parse(await readHistoryJson(db, planId, query)),
  );
  return recover(held, bundle, entries).actions;
}

/** Pending changes keep their ids, so the receipts stop a second run, and the device's own sync. */
function withFreshIdsIfRefused(queue: readonly QueuedAction[]): QueuedAction[] {
  const refusedIds = new Set(changesOf(queue.filter(isRefused)).map(({ id }) => id));
  const renamed = (id: string): string => (refusedIds.has(id) ? nextIdOf(id) : id);
  return queue.map((action) => withChangeIds(action, renamed));
}

function describeLeft({ createdAt, changes }: QueuedAction, why: string, work: PlanWork): string {
  const parts = changes.map(({ entity, entityId, op, payload }) => {
    const { number } = { ...work.copy.find(({ record }) => record.id === entityId)?.record } as {
      number?: string;
    };
    const what = op === 'delete' ? 'deleted' : JSON.stringify(omit(payload, 'geometry', 'planId'));
    return `${entity} ${JSON.stringify(number ?? entityId)} ${what}`;
  });
  return `  Not applied (${why}), from ${JSON.stringify(createdAt)}: ${parts.join(', ')}`;
}

async function applyActions(
  db: Database,
  accountId: string,
  actions: readonly QueuedAction[],
  work: PlanWork,
): Promise<string[]> {
  const isInConflict = ({ changes }: QueuedAction): boolean => changes.some(hasOwnFault);
  const left = actions
    .filter(isInConflict)
    .map((action) => describeLeft(action, 'in conflict', work));
  const sendable = actions.filter((action) => !isInConflict(action));
  for (const part of chunk(sendable, ACTIONS_PER_TRANSACTION)) {
    const request = { accountId, changes: part.flatMap(wireChangesOf), clock: Date.now };
    const results = keyBy(await db.transaction().execute((trx) => applySync(trx, request)), 'id');
    for (const action of part) {
      const refusals = action.changes
        .map(({ id }) => results[id])
        .filter((each) => each.status === 'conflict');
      const cause = refusals.find(({ reason }) => reason !== 'blocked') ?? refusals[0];
      if (cause) left.push(describeLeft(action, cause.message, work));
    }
  }
  return left;
}

async function countApplied(db: Database, accountId: string, { id }: Plan): Promise<number> {
  const { count } = await db
    .selectFrom('history')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ plan_id: id, account_id: accountId }))
    .executeTakeFirstOrThrow();
  return count;
}

async function applyPlanWork(db: Database, accountId: string, work: PlanWork): Promise<WorkReport> {
  const { plan, isLost, cursor } = work.local;
  const report = (text: string, isComplete: boolean, more: string[] = []): WorkReport => ({
    lines: [`${JSON.stringify(plan.name)} ${text}`, ...more],
    isComplete,
  });
  const [stored] = await findPlans(db, { planId: plan.id });
  if (!stored && isLost && cursor) return report(await remakePlan(db, accountId, work), true);
  if (!stored)
    return report('is not on this server. Let the device sync, then save the file again', false);
  if (!(await isAssigned(db, plan.id, accountId)))
    return report(
      `is not assigned to this planner. Run "plan assign ${plan.id} EMAIL" first`,
      false,
    );

  const standing = await standingOf(db, accountId, reachedOf(work.local));
  const actions =
    standing === 'held' ? withFreshIdsIfRefused(work.queue) : await recovered(db, work);
  const before = await countApplied(db, accountId, plan);
  const left = await applyActions(db, accountId, actions, work);
  const applied = (await countApplied(db, accountId, plan)) - before;
  const rest = left.length > 0 ? `${left.length} could not be applied` : 'nothing is left to apply';
  return report(
    `took ${applied} ${applied === 1 ? 'change' : 'changes'}; ${rest}`,
    left.length === 0,
    left,
  );
}

/** Applies a file of unsynced work as its planner. Running it again applies nothing more. */
export async function applyWork(db: Database, file: WorkFile): Promise<WorkReport> {
  const accountId = await accountIdOf(db, file.email);
  const reports: WorkReport[] = [];
  for (const work of file.plans) reports.push(await applyPlanWork(db, accountId, work));
  return {
    lines: [`Work of ${file.email}`, ...reports.flatMap(({ lines }) => lines)],
    isComplete: reports.every(({ isComplete }) => isComplete),
  };
}

import uniq from 'lodash/uniq';

import type { PlanRecords } from '@/domain/records/plan-records';
import type { WireChange, ChangeResult, Refusal } from '@/domain/schema/wire';
import { historyOf } from './history-of';
import { judgeAction, type JudgeContext } from './judge-action';
import { UNHURRIED, type Pace } from './pace';
import { readActions, type ReceivedChange } from './read-actions';
import type { HeldPlan, HistoryWrite, Receipt, StampedEntry, SyncStorage } from './sync-storage';
import { WorkingSet } from './working-set';

const BLOCKED: Refusal = {
  reason: 'blocked',
  message: 'Another change in its group did not apply',
};

type Outcome = Pick<Receipt, 'version' | 'at' | 'refusal'>;
const refusedAs = (refusal: Refusal): Outcome => ({ version: 0, refusal });

/** Why a received change cannot be judged at all. Such a refusal leaves no receipt. */
function problemOf(
  received: ReceivedChange,
  repeatedId: boolean,
  receipt: Receipt | undefined,
): string | undefined {
  if (repeatedId) return 'id is used twice in one group';
  if (receipt && receipt.entityId !== received.change?.entityId) {
    return received.problem ?? 'id was already used for a change to another record';
  }
  return received.problem;
}

/** The outcomes of an action that is malformed or was judged before; otherwise undefined. */
function knownOutcomes(
  action: readonly ReceivedChange[],
  receipts: ReadonlyMap<string, Receipt>,
): Outcome[] | undefined {
  const ids = new Set<string>();
  const known = action.map((received): Outcome | undefined => {
    const receipt = received.id ? receipts.get(received.id) : undefined;
    const message = problemOf(received, !!received.id && ids.has(received.id), receipt);
    if (received.id) ids.add(received.id);
    return message ? refusedAs({ reason: 'invalid', message }) : receipt;
  });
  return known.some(Boolean) ? known.map((outcome) => outcome ?? refusedAs(BLOCKED)) : undefined;
}

function resultOf(
  { id, change }: ReceivedChange,
  { version, at, refusal }: Outcome,
  context: JudgeContext,
): ChangeResult {
  const planId = change && context.workingSet.planOf(change.entityId);
  const visible = change && planId && context.plans.get(planId)?.assigned;
  const serverRecord =
    (visible &&
      context.workingSet.recordsOf(planId).getEvenIfDeleted(change.entity, change.entityId)) ||
    null;
  return refusal
    ? {
        id,
        status: 'conflict',
        serverVersion: serverRecord?.version ?? 0,
        serverRecord,
        ...refusal,
      }
    : { id, status: 'ok', serverVersion: version, serverRecord, at };
}

/**
 * Answers one `POST /sync`. The real server and the in-memory stand-in both call this, within
 * one transaction. Each action applies whole or not at all, and a repeat applies nothing.
 * With `reachedPlanId`, the first result also tells where that plan now stands.
 */
export async function processSync(
  storage: SyncStorage,
  body: readonly unknown[],
  now: string,
  reachedPlanId?: string,
  pace: Pace = UNHURRIED,
): Promise<ChangeResult[]> {
  const actions = await readActions(body, pace);
  const changes = actions.flat().flatMap((received) => received.change ?? []);
  const plans = new Map((await storage.holdPlans()).map((plan) => [plan.id, plan]));
  const changeIds = uniq(changes.flatMap((change) => [change.id ?? [], change.after ?? []].flat()));
  const receipts = new Map(
    (await storage.findReceipts(changeIds)).map((receipt) => [receipt.changeId, receipt]),
  );
  const workingSet = new WorkingSet(storage, plans);
  await workingSet.loadRecords(changes);

  const { versionFloor, epoch, author } = storage;
  const context: JudgeContext = { workingSet, plans, receipts, versionFloor, now, pace };
  const written = new Map<string, StampedEntry>();
  const newReceipts: Receipt[] = [];
  const history: HistoryWrite[] = [];

  function apply(action: readonly WireChange[], after: PlanRecords): void {
    const { planId } = after;
    const plan = plans.get(planId) as HeldPlan;
    const version = Math.max(plan.version + 1, versionFloor);
    plans.set(planId, { ...plan, version, changedAt: now });
    history.push({
      planId,
      version,
      at: now,
      ...historyOf(action, workingSet.recordsOf(planId), after),
    });
    const changedIds = new Set(action.map((change) => change.entityId));
    for (const { entity, record } of after.ownEntries()) {
      const signed = changedIds.has(record.id) ? { ...record, updatedBy: author } : record;
      const stamped = { entity, record: signed, planId, stamp: version };
      workingSet.put(stamped);
      written.set(`${planId}/${record.id}`, stamped);
    }
  }

  async function judge(action: readonly WireChange[]): Promise<Outcome[]> {
    const verdict = await judgeAction(action, context);
    await pace.giveWay();
    if ('after' in verdict) apply(action, verdict.after);
    await pace.giveWay();
    return action.map((change, index) => {
      const outcome =
        'after' in verdict
          ? { version: verdict.versions[index], at: now }
          : refusedAs(verdict.refusals.get(change) ?? BLOCKED);
      if (change.id) {
        const receipt = {
          changeId: change.id,
          entity: change.entity,
          entityId: change.entityId,
          ...outcome,
        };
        receipts.set(change.id, receipt);
        newReceipts.push(receipt);
      }
      return outcome;
    });
  }

  const outcomes: [ReceivedChange, Outcome][] = [];
  for (const action of actions) {
    const judged =
      knownOutcomes(action, receipts) ??
      (await judge(action.flatMap((received) => received.change ?? [])));
    action.forEach(
      (received, position) => (outcomes[received.index] = [received, judged[position]]),
    );
    if (pace.isTurnOver()) break;
  }
  await storage.write({ entries: [...written.values()], receipts: newReceipts, history });
  const results = outcomes.map(([received, outcome]) => resultOf(received, outcome, context));
  const plan = plans.get(reachedPlanId ?? '');
  if (plan && results[0]) {
    const { version, changedAt } = plan;
    results[0] = { ...results[0], plan: { version, changedAt, epoch, by: author } };
  }
  return results;
}

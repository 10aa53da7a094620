import uniq from 'lodash/uniq';

import type { Change, ChangeResult, Refusal } from '@/domain/schema/wire';
import { judgeGroup, type JudgeContext } from './judge-group';
import { readGroups, type Item } from './read-groups';
import type { Receipt, StampedEntry, SyncStorage } from './sync-storage';
import { WorkingSet } from './working-set';

const BLOCKED: Refusal = {
  reason: 'blocked',
  message: 'Another change in its group did not apply',
};

type Outcome = Pick<Receipt, 'version' | 'refusal'>;
const refusedAs = (refusal: Refusal): Outcome => ({ version: 0, refusal });

/** Why an item cannot be judged at all. Such a refusal leaves no receipt. */
function problemOf(
  item: Item,
  repeatedId: boolean,
  receipt: Receipt | undefined,
): string | undefined {
  if (repeatedId) return 'id is used twice in one group';
  if (receipt && receipt.entityId !== item.change?.entityId) {
    return item.problem ?? 'id was already used for a change to another record';
  }
  return item.problem;
}

/** The outcomes of a group that is malformed or was judged before; otherwise undefined. */
function knownOutcomes(
  group: readonly Item[],
  receipts: ReadonlyMap<string, Receipt>,
): Outcome[] | undefined {
  const ids = new Set<string>();
  const known = group.map((item): Outcome | undefined => {
    const receipt = item.id ? receipts.get(item.id) : undefined;
    const message = problemOf(item, !!item.id && ids.has(item.id), receipt);
    if (item.id) ids.add(item.id);
    return message ? refusedAs({ reason: 'invalid', message }) : receipt;
  });
  return known.some(Boolean) ? known.map((outcome) => outcome ?? refusedAs(BLOCKED)) : undefined;
}

function resultOf(
  { id, change }: Item,
  { version, refusal }: Outcome,
  context: JudgeContext,
): ChangeResult {
  const planId = change && context.workingSet.planOf(change.entityId);
  const visible = change && planId && context.plans.get(planId)?.assigned;
  const serverRecord =
    (visible && context.workingSet.recordsOf(planId).find(change.entity, change.entityId)) || null;
  return refusal
    ? {
        id,
        status: 'conflict',
        serverVersion: serverRecord?.version ?? 0,
        serverRecord,
        ...refusal,
      }
    : { id, status: 'ok', serverVersion: version, serverRecord };
}

/**
 * Answers one `POST /sync`. The real server and the in-memory stand-in both call this, within
 * one transaction. Each group applies whole or not at all, and a repeat applies nothing.
 */
export async function processSync(
  storage: SyncStorage,
  body: readonly unknown[],
  now: string,
): Promise<ChangeResult[]> {
  const groups = readGroups(body);
  const changes = groups.flat().flatMap((item) => item.change ?? []);
  const plans = new Map((await storage.holdPlans()).map((plan) => [plan.id, plan]));
  const changeIds = uniq(changes.flatMap((change) => [change.id ?? [], change.after ?? []].flat()));
  const receipts = new Map(
    (await storage.findReceipts(changeIds)).map((receipt) => [receipt.changeId, receipt]),
  );
  const workingSet = new WorkingSet(storage, plans);
  await workingSet.loadRecords(changes);

  const { versionFloor } = storage;
  const context: JudgeContext = { workingSet, plans, receipts, versionFloor, now };
  const written = new Map<string, StampedEntry>();
  const newReceipts: Receipt[] = [];
  const planVersions = new Map<string, number>();

  async function judge(group: readonly Change[]): Promise<Outcome[]> {
    const verdict = await judgeGroup(group, context);
    if ('after' in verdict) {
      const { planId } = verdict.after;
      const previous = planVersions.get(planId) ?? plans.get(planId)?.version ?? 0;
      const stamp = Math.max(previous + 1, versionFloor);
      planVersions.set(planId, stamp);
      for (const entry of verdict.after.ownEntries()) {
        const stamped = { ...entry, planId, stamp };
        workingSet.put(stamped);
        written.set(`${planId}/${entry.record.id}`, stamped);
      }
    }
    return group.map((change, index) => {
      const outcome =
        'after' in verdict
          ? { version: verdict.versions[index] }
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

  const outcomes: [Item, Outcome][] = [];
  for (const group of groups) {
    const judged =
      knownOutcomes(group, receipts) ?? (await judge(group.flatMap((item) => item.change ?? [])));
    group.forEach((item, position) => (outcomes[item.index] = [item, judged[position]]));
  }
  await storage.write({ entries: [...written.values()], receipts: newReceipts, planVersions });
  return outcomes.map(([item, outcome]) => resultOf(item, outcome, context));
}

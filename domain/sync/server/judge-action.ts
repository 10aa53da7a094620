import { applyChanges } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { findViolation } from '@/domain/rules/find-violation';
import { findCornerExcess } from '@/domain/rules/outline-rules';
import { describeViolation, type Violation } from '@/domain/rules/violation';
import { parentOf, type AnyRecord, type Entry } from '@/domain/schema/entities';
import { FIELD_TABLES } from '@/domain/schema/field-tables';
import { parsePayload } from '@/domain/schema/payload';
import type { Polygon } from '@/domain/schema/polygon';
import { findUnknownValues } from '@/domain/schema/unknown-values';
import type { WireChange, Refusal, RefusalReason } from '@/domain/schema/wire';
import type { Pace } from './pace';
import type { HeldPlan, Receipt } from './sync-storage';
import type { WorkingSet } from './working-set';

export interface JudgeContext {
  readonly workingSet: WorkingSet;
  readonly plans: ReadonlyMap<string, HeldPlan>;
  readonly receipts: ReadonlyMap<string, Receipt>;
  readonly versionFloor: number;
  readonly now: string;
  readonly pace: Pace;
}

export type Verdict =
  /** The layer to commit, and the version that each change made. */
  | { readonly after: PlanRecords; readonly versions: readonly number[] }
  /** The changes at fault. The rest of the action is blocked by them. */
  | { readonly refusals: ReadonlyMap<WireChange, Refusal> };

const refuse = (reason: RefusalReason, message: string): Refusal => ({ reason, message });
const FORBIDDEN = refuse('forbidden', 'This plan is not assigned to you');
const UNKNOWN_RECORD = refuse('stale', 'The server has no such record');

function blame(action: readonly WireChange[], violation: Violation): Verdict {
  const culprit = action.find((change) => change.entityId === violation.entityId) ?? action[0];
  const refusal = { ...refuse('rule', describeViolation(violation)), violation };
  return { refusals: new Map([[culprit, refusal]]) };
}

function namedPlanId(
  { entity, entityId, payload }: WireChange,
  workingSet: WorkingSet,
): string | undefined {
  const owner = workingSet.ownersOf(entityId)[0];
  if (owner) return owner.planId;
  const parent = parentOf(entity, payload ?? {});
  if (typeof payload?.planId === 'string') return payload.planId;
  return parent && (parent.entity === 'plan' ? parent.id : workingSet.planOf(parent.id));
}

/** The version that a change builds on, or a refusal if what it follows did not apply. */
function baseOf(
  change: WireChange,
  earlier: ReadonlyMap<string, Receipt>,
  context: JudgeContext,
): number | Refusal {
  let base: number | undefined;
  for (const id of change.after ?? []) {
    const receipt = earlier.get(id) ?? context.receipts.get(id);
    if (!receipt || receipt.refusal)
      return refuse('blocked', 'It builds on a change that did not apply');
    if (receipt.entityId === change.entityId) base = Math.max(base ?? 0, receipt.version);
  }
  return base ?? change.baseVersion;
}

/** The change with its payload tidied, or the reason why it cannot apply to `current`. */
function checked(
  change: WireChange,
  base: number,
  current: AnyRecord | undefined,
  planId: string | undefined,
  sources: readonly Entry[],
): WireChange | Refusal {
  if (!current && (base > 0 || change.op === 'delete')) return UNKNOWN_RECORD;
  if (current && current.version !== base) {
    return refuse('stale', `The server has version ${current.version}, not ${base}`);
  }
  if (change.op === 'delete') return change;
  if (current?.deleted && change.payload?.deleted !== false) {
    return refuse('stale', 'The record is deleted; send "deleted": false to restore it');
  }
  const parsed = parsePayload(change.entity, change.payload ?? {}, current, sources);
  if ('problem' in parsed) return refuse('invalid', parsed.problem);
  if ((parsed.payload.planId ?? planId) !== planId) {
    return refuse('forbidden', 'A record cannot move to another plan');
  }
  return { ...change, payload: parsed.payload };
}

function accessRefusal(
  change: WireChange,
  planId: string | undefined,
  context: JudgeContext,
): Refusal | undefined {
  const named = namedPlanId(change, context.workingSet);
  if (named !== undefined && !context.plans.get(named)?.assigned) return FORBIDDEN;
  if (named !== undefined && named !== planId)
    return refuse('invalid', 'A group must stay within one plan');
  const owners = context.workingSet.ownersOf(change.entityId);
  const taken = owners.length > 1 || owners.some((owner) => owner.entity !== change.entity);
  return taken || context.plans.has(change.entityId)
    ? refuse('invalid', 'entityId belongs to another record')
    : undefined;
}

/** Checks access, chains, versions, fields and rules for one action, and changes nothing. */
export async function judgeAction(
  action: readonly WireChange[],
  context: JudgeContext,
): Promise<Verdict> {
  const { workingSet, now, pace } = context;
  const planId = action.map((change) => namedPlanId(change, workingSet)).find(Boolean);
  const before = workingSet.recordsOf(planId ?? '');
  const hasUnknownValue = action.some(
    ({ entity, payload }) => findUnknownValues(FIELD_TABLES[entity], payload ?? {}).length > 0,
  );
  const sources = hasUnknownValue ? await workingSet.loadSources(before.planId, action) : [];
  const refusals = new Map<WireChange, Refusal>();
  const accepted: WireChange[] = [];
  const versions: number[] = [];
  const earlier = new Map<string, Receipt>();
  const latest = new Map<string, { entity: WireChange['entity']; record: AnyRecord }>();

  for (const change of action) {
    const { entity, entityId } = change;
    const inAction = latest.get(entityId);
    const current = inAction?.record ?? before.getEvenIfDeleted(entity, entityId);
    const base = accessRefusal(change, planId, context) ?? baseOf(change, earlier, context);
    const outcome =
      typeof base === 'number' ? checked(change, base, current, planId, sources) : base;
    if ('reason' in outcome) {
      refusals.set(change, outcome);
    } else if (inAction && inAction.entity !== entity) {
      refusals.set(change, refuse('invalid', 'entityId belongs to another record'));
    } else {
      const version = Math.max((current?.version ?? 0) + 1, context.versionFloor);
      const deleted = change.op === 'delete' || outcome.payload?.deleted === true;
      latest.set(entityId, { entity, record: { ...current, version, deleted } as AnyRecord });
      if (change.id) earlier.set(change.id, { changeId: change.id, entity, entityId, version });
      accepted.push(outcome);
      versions.push(version);
    }
    await pace.giveWay();
  }
  if (refusals.size > 0) return { refusals };

  // Before any outline is measured, which is most of the work.
  const excess = findCornerExcess(
    accepted.flatMap(({ entity, entityId: id, payload }) =>
      entity === 'stand' && payload?.geometry ? { id, geometry: payload.geometry as Polygon } : [],
    ),
  );
  if (excess) return blame(action, excess);

  const after = applyChanges(before, accepted, now);
  await pace.giveWay();
  await workingSet.loadSurroundings(after);
  await pace.giveWay();
  const violation = findViolation(before, after);
  if (violation) return blame(action, violation);
  if (!planId) return { refusals: new Map([[action[0], FORBIDDEN]]) };

  for (const [id, { entity, record }] of latest) {
    after.put(entity, {
      ...(after.getEvenIfDeleted(entity, id) as AnyRecord),
      version: record.version,
    });
  }
  return { after, versions };
}

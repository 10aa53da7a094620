import sortBy from 'lodash/sortBy';

import type { Environment } from '@/domain/commands/command';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { areaHa } from '@/domain/geometry/area';
import { trimToNeighbours } from '@/domain/geometry/trim';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Violation } from '@/domain/rules/violation';
import { ENTITIES, type Entity } from '@/domain/schema/entities';
import { handTo } from '@/domain/sync/crossed-work';
import { findHeir } from './heirs';
import { inheritRecord } from './inherit';
import type { ResolutionDraft } from './resolution-draft';

type Broken<Rule extends Violation['rule']> = Extract<Violation, { rule: Rule }>;

export interface RepairContext {
  readonly draft: ResolutionDraft;
  /** The plan with the draft applied. */
  readonly result: PlanRecords;
  /** Whose outline or share gives way when both cannot stay. */
  readonly yielding: 'mine' | 'theirs';
  /** For each stand that I merged away, the stand that took it over. */
  readonly mergedInto: ReadonlyMap<string, string>;
  readonly environment: Environment;
}

function release({ draft, result }: RepairContext, entity: Entity, id: string): void {
  draft.set(entity, result.get(entity, id) ?? { id }, { standId: null });
}

function childrenRemain(violation: Broken<'childrenRemain'>, context: RepairContext): void {
  const { draft, result, mergedInto } = context;
  const heir = result.get('stand', mergedInto.get(violation.entityId) ?? '');
  for (const { entity, id } of violation.children) {
    const rules = ENTITIES[entity].inStand;
    if (heir && rules?.onMerge === 'move') draft.adjust([handTo(heir, { entity, entityId: id })]);
    else if (rules?.onDelete === 'release') release(context, entity, id);
    else draft.drop(entity, id);
  }
}

function parentMissing(
  { entityId, parent }: Broken<'parentMissing'>,
  context: RepairContext,
): void {
  const { draft, result } = context;
  if (parent.entity === 'plan') return;
  const orphans = result.childrenOfAnyKind(parent.id);
  const orphan = orphans.find(({ record }) => record.id === entityId);
  const heir =
    parent.entity === 'stand' &&
    draft.base.getEvenIfDeleted('stand', parent.id)?.deleted &&
    findHeir(result, parent.id);
  if (orphan && heir) inheritRecord(draft, result, heir, orphan);
  else if (orphan && ENTITIES[orphan.entity].inStand?.onDelete === 'release')
    release(context, orphan.entity, entityId);
  else if (
    draft.base.getEvenIfDeleted(parent.entity, parent.id)?.deleted &&
    !draft.wasDropped(parent.id)
  )
    draft.restore(parent.entity, parent.id);
  else {
    const children = orphans.map(({ entity, record }) => ({ entity, id: record.id }));
    childrenRemain({ rule: 'childrenRemain', entityId: parent.id, children }, context);
  }
}

function noAction({ entityId, otherIds }: Broken<'noAction'>, { draft }: RepairContext): void {
  for (const id of draft.isMine(entityId) ? otherIds : [entityId]) draft.drop('treatment', id);
}

function noActionFollowed({ entityId }: Broken<'noActionFollowed'>, context: RepairContext): void {
  const treatment = context.result.get('treatment', entityId);
  if (treatment) context.draft.set('treatment', treatment, { followUps: [] });
}

function recordedTwice({ otherId }: Broken<'recordedTwice'>, { draft }: RepairContext): void {
  draft.drop('completedTreatment', otherId);
}

/** Takes the excess from the side that yields, and there from the least urgent treatment first. */
function shareTotal({ standId, totalPct }: Broken<'shareTotal'>, context: RepairContext): void {
  const { draft, result, yielding } = context;
  const inTurn = sortBy(result.children('treatment', standId), [
    ({ id }) => draft.isMine(id) !== (yielding === 'mine'),
    ({ priority }) => -priority,
    'id',
  ]);
  let excess = totalPct - 100;
  for (const treatment of inTurn) {
    const { id, category, areaSharePct: fromPct } = treatment;
    if (excess <= 0) return;
    const toPct = category === 'noAction' ? 0 : Math.max(fromPct - excess, 0);
    excess -= fromPct - toPct;
    if (toPct === 0) draft.drop('treatment', id);
    else draft.set('treatment', treatment, { areaSharePct: toPct });
  }
}

/** Trims the outline that yields. A colleague's stand that mine covers whole is removed. */
function overlap({ entityId, otherId }: Broken<'overlap'>, context: RepairContext): void {
  const { draft, result, yielding, environment } = context;
  const [stand, other] = (yielding === 'mine' ? [entityId, otherId] : [otherId, entityId]).map(
    (id) => result.get('stand', id),
  );
  if (!stand || !other) return;
  const { id } = stand;
  const outline = trimToNeighbours(stand.geometry, [other.geometry]);
  if (!outline) return yielding === 'theirs' ? draft.drop('stand', id) : undefined;
  const reshaped = reshapeStands({ [id]: outline })(result, environment);
  if (reshaped.type !== 'action') return;
  draft.add(reshaped.changes);
  const [from, to] = [stand.areaHa, areaHa(outline)].map((each) => ({ areaHa: each }));
  draft.tell({ type: 'set', entity: 'stand', id, from, to });
  for (const { entity, entityId: movedId, payload } of reshaped.changes) {
    if (typeof payload?.standId === 'string')
      draft.tell({ type: 'move', entity, id: movedId, standId: payload.standId });
  }
}

const REPAIRS = {
  overlap,
  childrenRemain,
  parentMissing,
  noAction,
  noActionFollowed,
  recordedTwice,
  shareTotal,
};

export function isRepairable(violation: Violation | undefined): boolean {
  return !!violation && Object.hasOwn(REPAIRS, violation.rule);
}

/** Changes the draft so that it no longer breaks this rule, if there is a way. */
export function repair(violation: Violation, context: RepairContext): void {
  if (!isRepairable(violation)) return;
  const mend = REPAIRS[violation.rule as keyof typeof REPAIRS];
  (mend as (broken: Violation, context: RepairContext) => void)(violation, context);
}

/** The records that have a part in a violation, beside the one that broke the rule. */
export function partiesTo(violation: Violation, result: PlanRecords): string[] {
  if (violation.rule === 'overlap') return [violation.otherId];
  if (violation.rule !== 'shareTotal') return [];
  return result.children('treatment', violation.standId).map((treatment) => treatment.id);
}

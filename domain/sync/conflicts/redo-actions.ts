import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { upsert, type Environment } from '@/domain/commands/command';
import { mergeStands } from '@/domain/commands/merge-stand';
import type { Change } from '@/domain/records/apply-changes';
import { deriveIds } from '@/domain/records/derive-ids';
import type { PlanRecords } from '@/domain/records/plan-records';
import { hasCut } from '@/domain/rules/treatment-steps';
import type { Payload } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';
import { layOver } from '@/domain/sync/local-view';
import { changesOf, type QueuedAction, type QueuedChange } from '@/domain/sync/queued-action';
import { redoGround } from './redo-ground';
import { redoBringForward, redoWorkInPart } from './redo-work';

// A merge's figures, a split's copies and the land use after either were worked out from what the
// planner saw. Written as they stand, they would undo what a colleague has done since.

type Redo = (
  action: QueuedAction,
  records: PlanRecords,
  environment: Environment,
) => readonly Change[] | undefined;

const isStand = ({ entity }: Change): boolean => entity === 'stand';

/** The stand that a merge kept and the one that it took over. */
export function findMerged({ kind, changes }: QueuedAction): [string, string] | undefined {
  const stands = kind === 'merge' ? changes.filter(isStand) : [];
  const [kept, other] = ['upsert', 'delete'].map((op) => stands.find((each) => each.op === op));
  return kept && other && [kept.entityId, other.entityId];
}

/** Where a stand with a cut took over NO, the goal class was my answer, and not worked out. */
function listChosenGoal(action: QueuedAction, records: PlanRecords): Change[] {
  const [keptId = '', otherId = ''] = findMerged(action) ?? [];
  const { payload } = action.changes.find(({ entityId }) => entityId === keptId) ?? {};
  const wasAsked =
    records.get('stand', otherId)?.goalClass === 'NO' &&
    records.children('treatment', keptId).some(hasCut);
  return wasAsked && payload?.goalClass
    ? [upsert('stand', keptId, pick(payload as Stand, 'goalClass'))]
    : [];
}

const redoMerge: Redo = (action, records, environment) => {
  const merged = findMerged(action);
  const answer = action.answer as Parameters<typeof mergeStands>[2];
  let redone = merged && mergeStands(...merged, answer)(records, environment);
  // A figure that a colleague has given only one of them shows on the card.
  if (redone?.type === 'loneFigures') redone = redone.answerWith('spread')(records, environment);
  if (redone?.type !== 'action') return undefined;
  // A colleague's new plots and treatments are left to the repairs, which ask first.
  const isWorkedOut = ({ entity }: Change): boolean => ['stand', 'landUseArea'].includes(entity);
  return [
    ...redone.changes.filter(isWorkedOut),
    ...listChosenGoal(action, records),
    ...action.changes.filter((each) => !isWorkedOut(each)),
  ];
};

const redoSplitOffWork: Redo = (action, records, environment) => {
  const split = redoGround(action, records, environment);
  return split && redoWorkInPart(action, split);
};

const REDOS: Partial<Record<QueuedAction['kind'], Redo>> = {
  merge: redoMerge,
  split: redoGround,
  splitOffWork: redoSplitOffWork,
  bringForward: redoBringForward,
  reshape: redoGround,
  draw: redoGround,
};

/** Later work on a row or copy that the action wrote was meant for it as it was written. */
function isBuiltOn(action: QueuedAction, later: readonly QueuedAction[]): boolean {
  const ids = new Set(
    action.changes
      .filter((change) => !isStand(change) && (!change.before || change.entity === 'landUseArea'))
      .map(({ entityId }) => entityId),
  );
  return changesOf(later).some(({ entityId }) => ids.has(entityId));
}

function withBefore(change: Change, records: PlanRecords): QueuedChange {
  const held = records.getEvenIfDeleted(change.entity, change.entityId) as Payload | undefined;
  const before = held ? mapValues(change.payload, (_, field) => held[field] ?? null) : null;
  return { id: change.entityId, baseVersion: 0, ...change, before };
}

export interface Redone {
  readonly changes: readonly QueuedChange[];
  /** `base` with those changes. */
  readonly records: PlanRecords;
  /** The stands whose present values went into a merge. */
  readonly mergedIds: readonly string[];
}

/** The actions' changes, had the planner done the same things to the plan as it is in `base`. */
export function redoActions(actions: readonly QueuedAction[], base: PlanRecords): Redone {
  const records = base.layer();
  const mergedIds: string[] = [];
  const changes = actions.flatMap((action, index) => {
    // The same ids each time, so that what the planner agrees to is about the records that are made.
    const environment = { newId: deriveIds(action.id), now: () => action.createdAt };
    let redone = REDOS[action.kind]?.(action, records, environment)?.map((change) =>
      withBefore(change, records),
    );
    if (redone) mergedIds.push(...(findMerged(action) ?? []));
    if (redone && isBuiltOn(action, actions.slice(index + 1)))
      redone = [...redone.filter(isStand), ...action.changes.filter((each) => !isStand(each))];
    return layOver(records, redone ?? action.changes, action.createdAt);
  });
  return { changes, records, mergedIds };
}

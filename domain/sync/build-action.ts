import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';

import {
  changedFields,
  type Environment,
  type Proposal,
  type RuleRefusal,
} from '@/domain/commands/command';
import { applyEdits, type Edit } from '@/domain/records/apply-edits';
import type { PlanRecords } from '@/domain/records/plan-records';
import { findViolation } from '@/domain/rules/find-violation';
import type { Violation } from '@/domain/rules/violation';
import { parentOf, type Payload } from '@/domain/schema/entities';
import { parsePayload, writableFields } from '@/domain/schema/payload';
import type { StandStatus } from '@/domain/schema/stand';
import type { Refusal } from '@/domain/schema/wire';
import type { LocalView, Seen } from './local-view';
import { BLOCKED, withRefusal, type QueuedAction, type QueuedChange } from './queued-action';

export type BuiltAction =
  | { readonly type: 'saved'; readonly action: QueuedAction }
  | { readonly type: 'unchanged' }
  | RuleRefusal;

interface Options {
  readonly seq: number;
  readonly seen?: Seen;
  readonly environment: Environment;
}

const OVERTAKEN: Refusal = { reason: 'stale', message: 'The record changed before it was saved' };

function onePerRecord(edits: readonly Edit[]): Edit[] {
  return Object.values(groupBy(edits, 'entityId')).map(
    (same) =>
      same.find((edit) => edit.op === 'delete') ?? {
        ...same[0],
        payload: Object.assign({}, ...same.map((edit) => edit.payload)),
      },
  );
}

/** Whether the edit restores a record that the server has lost, and so must create it anew. */
function recreates({ entity, entityId, payload }: Edit, view: LocalView): boolean {
  const lost = view.copy.find(entity, entityId)?.version === 0 && !view.creationOf(entityId);
  return lost && payload?.deleted === false;
}

/** The edit cut down to what it changes; undefined if that is nothing. */
function effectOf(edit: Edit, view: LocalView, alone: boolean): Edit | RuleRefusal | undefined {
  const held = view.records.find(edit.entity, edit.entityId);
  if (edit.op === 'delete') return held && !held.deleted ? edit : undefined;

  const shown = recreates(edit, view) ? undefined : held;
  const fields = shown
    ? changedFields(shown, edit.payload ?? {})
    : { ...writableFields(edit.entity, held ?? {}), ...edit.payload };
  // An unchanged status still matters beside other edits: it overrules the automatic one.
  const overrulesStatus = edit.entity === 'stand' && !(alone && isEmpty(fields));
  if (overrulesStatus && edit.payload?.status) fields.status = edit.payload.status;
  const parsed = parsePayload(edit.entity, fields, shown);
  if ('problem' in parsed) return { type: 'invalid', problem: parsed.problem };
  return isEmpty(parsed.payload) ? undefined : { ...edit, payload: parsed.payload };
}

/** Work on something that a colleague deleted is queued all the same, and becomes a conflict. */
function isColleaguesDeletion(violation: Violation, view: LocalView): boolean {
  if (violation.rule !== 'parentMissing' || violation.parent.entity === 'plan') return false;
  const parent = view.copy.find(violation.parent.entity, violation.parent.id);
  return !!parent?.deleted && view.foreignVersionOf(parent.id) === parent.version;
}

function chained(edit: Edit, view: LocalView, after: PlanRecords, options: Options): QueuedChange {
  const { entity, entityId } = edit;
  const shown = recreates(edit, view)
    ? undefined
    : (view.records.find(entity, entityId) as Payload | undefined);
  const seenVersion = options.seen?.[entityId];
  const overtaken = seenVersion !== undefined && seenVersion !== view.foreignVersionOf(entityId);
  const parent = parentOf(entity, after.find(entity, entityId) ?? {});
  const buildsOn = [
    overtaken ? undefined : view.lastChangeTo(entityId),
    parent && view.creationOf(parent.id),
  ].filter((change) => change !== undefined);
  // What the server is sure to refuse waits here unsent.
  const stale = overtaken || (shown?.deleted && edit.payload?.deleted !== false);
  const blocked = buildsOn.some((change) => change.refusal) ? BLOCKED : undefined;

  return {
    ...edit,
    id: options.environment.newId(),
    baseVersion: overtaken ? seenVersion : (view.copy.find(entity, entityId)?.version ?? 0),
    after: buildsOn.length > 0 ? uniq(buildsOn.map((change) => change.id)) : undefined,
    before: shown ? mapValues(edit.payload, (_, field) => shown[field] ?? null) : null,
    refusal: stale ? OVERTAKEN : blocked,
  };
}

function statusesBefore(before: PlanRecords, after: PlanRecords): Record<string, StandStatus> {
  const touched = after.ownEntries().flatMap(({ entity, record }) => {
    const stand = entity === 'stand' && before.get(entity, record.id);
    return stand ? [[stand.id, stand.status] as const] : [];
  });
  return Object.fromEntries(touched);
}

/** Checks a proposal with the server's own schemas and rules, and makes it ready to queue. */
export function buildAction(view: LocalView, proposal: Proposal, options: Options): BuiltAction {
  const proposed = onePerRecord(proposal.edits);
  const edits: Edit[] = [];
  for (const edit of proposed) {
    const effect = effectOf(edit, view, proposed.length === 1);
    if (effect && 'type' in effect) return effect;
    if (effect) edits.push(effect);
  }
  if (edits.length === 0) return { type: 'unchanged' };

  const createdAt = options.environment.now();
  const after = applyEdits(view.records, edits, createdAt);
  const violation = findViolation(view.records, after);
  if (violation && !isColleaguesDeletion(violation, view)) return { type: 'violation', violation };

  const changes = edits.map((edit) => chained(edit, view, after, options));
  const refused = changes.some((change) => change.refusal);
  const action: QueuedAction = {
    id: options.environment.newId(),
    seq: options.seq,
    planId: view.planId,
    kind: proposal.kind,
    createdAt,
    state: refused ? 'conflict' : 'pending',
    changes: refused ? changes.map(withRefusal) : changes,
    statusesBefore: statusesBefore(view.records, after),
  };
  return { type: 'saved', action };
}

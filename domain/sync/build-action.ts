import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import {
  changedFields,
  type Environment,
  type Action,
  type RuleRefusal,
} from '@/domain/commands/command';
import { applyChanges, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { findViolation } from '@/domain/rules/find-violation';
import type { Violation } from '@/domain/rules/violation';
import { ENTITIES, parentOf, type Payload } from '@/domain/schema/entities';
import { FIELD_TABLES } from '@/domain/schema/field-tables';
import { parseKnownFields, writableFields } from '@/domain/schema/payload';
import type { StandStatus } from '@/domain/schema/stand';
import { keepUnknownKeys } from '@/domain/schema/unknown-values';
import type { Refusal } from '@/domain/schema/wire';
import { noteSeenStands } from './keep-hectares';
import type { LocalView, Seen } from './local-view';
import { asQueued, type QueuedAction, type QueuedChange } from './queued-action';

export type BuiltAction =
  | { readonly type: 'saved'; readonly action: QueuedAction }
  | { readonly type: 'unchanged' }
  | RuleRefusal;

/** Whether the plan now is as the user asked, by this save or before it. */
export function isSaved(outcome: { type: string }): outcome is Exclude<BuiltAction, RuleRefusal> {
  return outcome.type === 'saved' || outcome.type === 'unchanged';
}

interface Options {
  readonly seq: number;
  readonly seen?: Seen;
  readonly environment: Environment;
}

const OVERTAKEN: Refusal = { reason: 'stale', message: 'The record changed before it was saved' };

function onePerRecord(changes: readonly Change[]): Change[] {
  return Object.values(groupBy(changes, 'entityId')).map(
    (same) =>
      same.find((change) => change.op === 'delete') ?? {
        ...same[0],
        payload: Object.assign({}, ...same.map((change) => change.payload)),
      },
  );
}

/** Whether the change restores a record that the server has lost, and so must create it anew. */
function recreates({ entity, entityId, payload }: Change, view: LocalView): boolean {
  const lost =
    view.copy.getEvenIfDeleted(entity, entityId)?.version === 0 && !view.creationOf(entityId);
  return lost && payload?.deleted === false;
}

/** The change cut down to what it alters; undefined if that is nothing. */
function effectOf(
  change: Change,
  view: LocalView,
  alone: boolean,
): Change | RuleRefusal | undefined {
  const held = view.records.getEvenIfDeleted(change.entity, change.entityId);
  if (change.op === 'delete') return held && !held.deleted ? change : undefined;
  // Queued, it would come back as a conflict that blames a colleague.
  if (change.payload?.deleted !== false && view.isRemovedByMe(change.entity, change.entityId))
    return { type: 'removed' };

  const shown = recreates(change, view) ? undefined : held;
  const fields = shown
    ? changedFields(
        shown,
        keepUnknownKeys(FIELD_TABLES[change.entity], shown, change.payload ?? {}),
      )
    : { ...writableFields(change.entity, held ?? {}), ...change.payload };
  // An unchanged status still matters beside other changes: it overrules the automatic one.
  const overrulesStatus = change.entity === 'stand' && !(alone && isEmpty(fields));
  if (overrulesStatus && change.payload?.status) fields.status = change.payload.status;
  const parsed = parseKnownFields(change.entity, fields, shown);
  if ('problem' in parsed) return { type: 'invalid', problem: parsed.problem };
  return isEmpty(parsed.payload) ? undefined : { ...change, payload: parsed.payload };
}

/** Work on something that a colleague deleted is queued all the same, and becomes a conflict. */
function isColleaguesDeletion(violation: Violation, view: LocalView): boolean {
  if (violation.rule !== 'parentMissing' || violation.parent.entity === 'plan') return false;
  return view.isDeletedByColleague(violation.parent.entity, violation.parent.id);
}

/** A deletion remembers the whole description, to tell later what a colleague has changed in it. */
function valuesBefore({ entity, op, payload }: Change, shown: Payload): Payload {
  const fields = op === 'delete' ? omit(ENTITIES[entity].fields.shape, 'geometry') : payload;
  return mapValues(fields, (_, field) => shown[field] ?? null);
}

function chained(
  change: Change,
  view: LocalView,
  after: PlanRecords,
  options: Options,
): QueuedChange {
  const { entity, entityId } = change;
  const shown = recreates(change, view)
    ? undefined
    : (view.records.getEvenIfDeleted(entity, entityId) as Payload | undefined);
  const seenVersion = options.seen?.[entityId];
  const overtaken = seenVersion !== undefined && seenVersion !== view.foreignVersionOf(entityId);
  const parent = parentOf(entity, after.getEvenIfDeleted(entity, entityId) ?? {});
  const links = view.chain(change, parent?.id, overtaken);
  // What the server is sure to refuse waits here unsent.
  const stale = overtaken || (shown?.deleted && change.payload?.deleted !== false);
  return {
    ...change,
    ...links,
    id: options.environment.newId(),
    before: shown ? valuesBefore(change, shown) : null,
    refusal: stale ? OVERTAKEN : links.refusal,
  };
}

function statusesBefore(before: PlanRecords, after: PlanRecords): Record<string, StandStatus> {
  const touched = after.ownEntries().flatMap(({ entity, record }) => {
    const stand = entity === 'stand' && before.get(entity, record.id);
    return stand ? [[stand.id, stand.status] as const] : [];
  });
  return Object.fromEntries(touched);
}

/** Checks an action with the server's own schemas and rules, and makes it ready to queue. */
export function buildAction(
  view: LocalView,
  { kind, answer, changes: asked }: Action,
  options: Options,
): BuiltAction {
  const proposed = onePerRecord(asked);
  const effects: Change[] = [];
  for (const change of proposed) {
    const effect = effectOf(change, view, proposed.length === 1);
    if (effect && 'type' in effect) return effect;
    if (effect) effects.push(effect);
  }
  if (effects.length === 0) return { type: 'unchanged' };

  const createdAt = options.environment.now();
  const after = applyChanges(view.records, effects, createdAt);
  const violation = findViolation(view.records, after);
  if (violation && !isColleaguesDeletion(violation, view)) return { type: 'violation', violation };

  const changes = effects.map((change) => chained(change, view, after, options));
  const action: QueuedAction = {
    id: options.environment.newId(),
    seq: options.seq,
    planId: view.planId,
    kind,
    answer,
    createdAt,
    ...asQueued(changes),
    statusesBefore: statusesBefore(view.records, after),
    seenStands: noteSeenStands(effects, view.records, after),
  };
  return { type: 'saved', action };
}

import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';

import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Violation } from '@/domain/rules/violation';
import {
  linkTo,
  type AnyRecord,
  type Entity,
  type FieldsOf,
  type Payload,
} from '@/domain/schema/entities';
import { writableFields } from '@/domain/schema/payload';

/** Clock and id maker, passed in so that commands stay pure. */
export interface Environment {
  readonly newId: () => string;
  readonly now: () => string;
}

/** Names an action whose changes alone would not tell a planner what they did. */
export type ActionKind =
  | 'edit'
  | 'draw'
  | 'reshape'
  | 'split'
  | 'splitOffWork'
  | 'bringForward'
  | 'merge'
  | 'delete'
  | 'undo'
  | 'keepMine'
  | 'reconcile'
  | 'takeBack';

export interface Action {
  readonly type: 'action';
  readonly kind: ActionKind;
  readonly changes: readonly Change[];
  /** What the planner answered to a merge's question, so that a conflict can redo it. */
  readonly answer?: string;
}

/** What every command can be refused for; `commit` checks these itself. */
export type RuleRefusal =
  | { readonly type: 'violation'; readonly violation: Violation }
  | { readonly type: 'invalid'; readonly problem: string }
  /** The user has deleted the record since the work on it began. */
  | { readonly type: 'removed' }
  | { readonly type: 'readOnly' };

/** The device could not store an action that no rule refused. */
export interface WriteFailed {
  readonly type: 'writeFailed';
  readonly problem: string;
}

/** Reads the plan and proposes one action, or stops with its own question or refusal. */
export type Command<Stop = never> = (
  records: PlanRecords,
  environment: Environment,
) => Action | Stop;

export const isAction = (outcome: { type: string }): outcome is Action => outcome.type === 'action';

export function propose(kind: ActionKind, changes: readonly Change[]): Action {
  return { type: 'action', kind, changes };
}

export function upsert<E extends Entity>(
  entity: E,
  entityId: string,
  payload: Partial<FieldsOf<E>> & { deleted?: false },
): Change {
  return { entity, entityId, op: 'upsert', payload };
}

export function remove(entity: Entity, entityId: string): Change {
  return { entity, entityId, op: 'delete' };
}

/** A new record like `original`, fields that this version does not know included. */
export function copy(entity: Entity, original: AnyRecord, entityId: string, own: Payload): Change {
  const fields = omit(writableFields(entity, original), 'deleted');
  return { entity, entityId, op: 'upsert', payload: { ...fields, ...own } };
}

export function moveToStand(entity: Entity, entityId: string, standId: string): Change {
  const payload = linkTo(entity, { entity: 'stand', id: standId });
  return { entity, entityId, op: 'upsert', payload };
}

/** Leaves the record in the plan, with no stand. */
export function release(entity: Entity, entityId: string): Change {
  return { entity, entityId, op: 'upsert', payload: { standId: null } };
}

/** The fields of `next` that differ from `shown`. Unset and null are the same. */
export function changedFields<T extends object>(shown: object, next: T): Partial<T> {
  return pickBy(
    next,
    (value, field) => value !== undefined && !isEqual(value, (shown as Payload)[field] ?? null),
  );
}

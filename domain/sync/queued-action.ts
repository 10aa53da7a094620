import type { ActionKind } from '@/domain/commands/command';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Payload } from '@/domain/schema/entities';
import type { Origin } from '@/domain/schema/history';
import { pointOf, type Point } from '@/domain/schema/standing';
import type { StandStatus } from '@/domain/schema/stand';
import type { WireChange, Refusal } from '@/domain/schema/wire';
import type { SeenStand } from './keep-hectares';

export interface QueuedChange extends Omit<WireChange, 'groupId' | 'kind' | 'madeAt' | 'origin'> {
  readonly id: string;
  /** The values that the user saw in the changed fields; null for a new record. */
  readonly before: Payload | null;
  readonly refusal?: Refusal;
  /** The earlier values of the fields that a colleague turned out to have changed. */
  readonly serverBefore?: Payload;
}

/** A pending action may have reached the server already, so it is never altered or dropped. */
export type ActionState = 'pending' | 'conflict' | 'failed';

/** One thing that the user did: one group on the wire, and one pending change on screen. */
export interface QueuedAction {
  readonly id: string;
  /** The order of the queue. A counter, since clocks can be wrong. */
  readonly seq: number;
  readonly planId: string;
  readonly kind: ActionKind;
  readonly answer?: string;
  /** On "Keep mine": the actions that it was worked out from, in case it is refused in turn. */
  readonly kept?: readonly QueuedAction[];
  readonly createdAt: string;
  readonly state: ActionState;
  readonly changes: readonly QueuedChange[];
  /** The earlier status of each stand that the action touched, for undo. */
  readonly statusesBefore: Readonly<Record<string, StandStatus>>;
  /** The stands in which it proposed a treatment, or whose outline it changed. */
  readonly seenStands?: Readonly<Record<string, SeenStand>>;
  /** Set while it is being sent again, after a restore of the server. */
  readonly origin?: Origin;
}

/** An action that the server has acknowledged. */
export interface SentAction extends QueuedAction {
  readonly applied: Omit<Origin, 'wasApplied'>;
  /** A point in the plan's history that includes it. */
  readonly reached: Point;
}

export const BLOCKED: Refusal = {
  reason: 'blocked',
  message: 'It builds on a change that was refused',
};

/** An action is refused whole, so a change with no fault of its own is blocked by the others. */
export function withRefusal(change: QueuedChange): QueuedChange {
  return { ...change, refusal: change.refusal ?? BLOCKED };
}

/** The state and changes of an action that may be known to be refused before it is sent. */
export function asQueued(
  changes: readonly QueuedChange[],
): Pick<QueuedAction, 'state' | 'changes'> {
  return changes.some(({ refusal }) => refusal)
    ? { state: 'conflict', changes: changes.map(withRefusal) }
    : { state: 'pending', changes };
}

export function withChangeIds(action: QueuedAction, renamed: (id: string) => string): QueuedAction {
  const changes = action.changes.map((change) => ({
    ...change,
    id: renamed(change.id),
    after: change.after?.map(renamed),
  }));
  return { ...action, changes };
}

/** Each field as it was before the first of these changes to one record, or a colleague's. */
export function firstValues(
  changes: readonly QueuedChange[],
  side: 'before' | 'serverBefore',
): Payload {
  return Object.assign({}, ...changes.map((change) => change[side]).reverse());
}

export function lastValues(changes: readonly QueuedChange[]): Payload {
  return Object.assign({}, ...changes.map((change) => change.payload));
}

export function isRefused(action: QueuedAction): boolean {
  return action.state !== 'pending';
}

export function asSent(
  action: QueuedAction,
  applied: SentAction['applied'],
  reached: Point,
): SentAction {
  return { ...action, origin: undefined, applied, reached: pointOf(reached) };
}

export function changesOf(actions: readonly QueuedAction[]): QueuedChange[] {
  return actions.flatMap((action) => action.changes);
}

/** When the server wrote the records that the action changes, as they are in `copy`. */
export function listBaseTimes({ changes }: QueuedAction, copy: PlanRecords): string[] {
  const bases = changes.map(({ entity, entityId }) => copy.getEvenIfDeleted(entity, entityId));
  return [...new Set(bases.flatMap((record) => (record?.version ? record.updatedAt : [])))];
}

export function wireChangesOf(action: QueuedAction): WireChange[] {
  const groupId = action.changes.length > 1 ? action.id : undefined;
  const { kind, createdAt: madeAt, origin } = action;
  const about = {
    kind: kind === 'edit' ? undefined : kind,
    madeAt,
    origin,
  };
  return action.changes.map(({ id, entity, entityId, op, payload, baseVersion, after }, index) => ({
    id,
    groupId,
    entity,
    entityId,
    op,
    payload,
    baseVersion,
    after,
    ...(index === 0 && about),
  }));
}

import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { applyChanges, type Change } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import type { AnyRecord, Entity, Entry } from '@/domain/schema/entities';
import { BLOCKED, isRefused, type QueuedAction, type QueuedChange } from './queued-action';

/** The last server copy of a record. One that the server has lost is kept as deleted, at version 0. */
export interface CopyEntry extends Entry {
  /**
   * The latest version that was not made by this device. Where a restore has taken versions back,
   * it counts on from the highest, so that it never comes back to one that a form has seen.
   */
  readonly foreignVersion: number;
}

/**
 * What a form had been shown when it opened: each record's foreign version, by id. If that
 * has moved by the time of saving, a colleague's edit came in between, and the save conflicts.
 */
export type Seen = Readonly<Record<string, number>>;

/** No record has it, so "Try again" cannot get a clash through. */
const NO_VERSION = Number.MAX_SAFE_INTEGER;
const NONE: readonly QueuedAction[] = [];

/** Applies the changes to `records` in place. Answers those that had a record to go on. */
export function layOver(
  records: PlanRecords,
  changes: readonly QueuedChange[],
  at: string,
): QueuedChange[] {
  const applicable = changes.filter(
    ({ before, entity, entityId }) => !before || records.getEvenIfDeleted(entity, entityId),
  );
  records.putAll(applyChanges(records, applicable, at).ownEntries());
  return applicable;
}

/** One plan on one device: the server copy, and the queue laid over it. */
export class LocalView {
  copy: PlanRecords;
  /** What screens show. */
  records: PlanRecords;
  /** The queued actions that wait for the user. */
  refused = NONE;
  private readonly foreignVersions = new Map<string, number>();
  private readonly lastChanges = new Map<string, QueuedChange>();
  private readonly creations = new Map<string, QueuedChange>();

  constructor(readonly planId: string) {
    this.copy = new PlanRecords(planId);
    this.records = this.copy.layer();
  }

  /** Takes in server records, which replace the whole copy if `whole`, and replays the queue. */
  rebase(entries: readonly CopyEntry[], queue: readonly QueuedAction[], whole = false): void {
    if (whole) {
      this.copy = new PlanRecords(this.planId);
      this.foreignVersions.clear();
    }
    for (const { entity, record, foreignVersion } of entries) {
      this.copy.put(entity, record);
      this.foreignVersions.set(record.id, foreignVersion);
    }
    this.records = this.copy.layer();
    const refused = queue.filter(isRefused);
    // Screens compare by identity, and most plans never have any.
    this.refused = refused.length > 0 ? refused : NONE;
    this.lastChanges.clear();
    this.creations.clear();
    queue.forEach((action) => this.overlay(action));
  }

  append(action: QueuedAction): void {
    if (isRefused(action)) this.refused = [...this.refused, action];
    this.overlay(action);
  }

  /** A throwaway view of the same copy under another queue. */
  withQueue(queue: readonly QueuedAction[]): LocalView {
    const view = new LocalView(this.planId);
    view.copy = this.copy;
    view.rebase([], queue);
    return view;
  }

  private overlay(action: QueuedAction): void {
    layOver(this.records, action.changes, action.createdAt);
    for (const change of action.changes) {
      this.lastChanges.set(change.entityId, change);
      const remakes =
        change.entity === 'stand' && ['split', 'splitOffWork', 'merge'].includes(action.kind);
      if (!change.before || change.payload?.deleted === false || remakes)
        this.creations.set(change.entityId, change);
    }
  }

  foreignVersionOf(recordId: string): number {
    return this.foreignVersions.get(recordId) ?? 0;
  }

  /** What that becomes when this state of the record arrives from elsewhere. */
  foreignVersionWith({ id, version }: AnyRecord): number {
    return Math.max(version, this.foreignVersionOf(id) + 1);
  }

  isDeletedByColleague(entity: Entity, id: string): boolean {
    const record = this.copy.getEvenIfDeleted(entity, id);
    return !!record?.deleted && this.foreignVersionOf(id) >= record.version;
  }

  isRemovedByMe(entity: Entity, id: string): boolean {
    const isDeleted = !!this.records.getEvenIfDeleted(entity, id)?.deleted;
    return isDeleted && !this.isDeletedByColleague(entity, id);
  }

  seen(recordIds: readonly string[]): Seen {
    return Object.fromEntries(recordIds.map((id) => [id, this.foreignVersionOf(id)]));
  }

  /** Ties a change to the queued ones that it builds on. One that is known to clash has no base. */
  chain(
    { entity, entityId }: Change,
    parentId: string | undefined,
    clashes: boolean,
  ): Pick<QueuedChange, 'baseVersion' | 'after' | 'refusal'> {
    const buildsOn = compact([
      !clashes && this.lastChangeTo(entityId),
      parentId && this.creationOf(parentId),
    ]);
    return {
      baseVersion: clashes
        ? NO_VERSION
        : (this.copy.getEvenIfDeleted(entity, entityId)?.version ?? 0),
      after: buildsOn.length > 0 ? uniq(buildsOn.map(({ id }) => id)) : undefined,
      refusal: buildsOn.some(({ refusal }) => refusal) ? BLOCKED : undefined,
    };
  }

  /** The newest queued change to a record. */
  lastChangeTo(recordId: string): QueuedChange | undefined {
    return this.lastChanges.get(recordId);
  }

  /** The queued change that made a record what it is: created, restored, split or merged it. */
  creationOf(recordId: string): QueuedChange | undefined {
    return this.creations.get(recordId);
  }
}

import { applyEdits } from '@/domain/records/apply-edits';
import { PlanRecords } from '@/domain/records/plan-records';
import type { Entry } from '@/domain/schema/entities';
import type { QueuedAction, QueuedChange } from './queued-action';

/** The last server copy of a record. Version 0 means that the server turned out not to have it. */
export interface CopyEntry extends Entry {
  /** The latest version that was not made by this device. */
  readonly foreignVersion: number;
}

/**
 * What a form had been shown when it opened: each record's foreign version, by id. If that
 * has moved by the time of saving, a colleague's edit came in between, and the save conflicts.
 */
export type Seen = Readonly<Record<string, number>>;

/** One plan on one device: the server copy, and the queue laid over it. */
export class LocalView {
  copy: PlanRecords;
  /** What screens show. */
  records: PlanRecords;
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
    this.lastChanges.clear();
    this.creations.clear();
    queue.forEach((action) => this.append(action));
  }

  append(action: QueuedAction): void {
    const { records } = this;
    const applicable = action.changes.filter(
      (change) => !change.before || records.find(change.entity, change.entityId),
    );
    records.putAll(applyEdits(records, applicable, action.createdAt).ownEntries());
    for (const change of action.changes) {
      this.lastChanges.set(change.entityId, change);
      if (!change.before || change.payload?.deleted === false)
        this.creations.set(change.entityId, change);
    }
  }

  foreignVersionOf(recordId: string): number {
    return this.foreignVersions.get(recordId) ?? 0;
  }

  seen(recordIds: readonly string[]): Seen {
    return Object.fromEntries(recordIds.map((id) => [id, this.foreignVersionOf(id)]));
  }

  /** The newest queued change to a record. */
  lastChangeTo(recordId: string): QueuedChange | undefined {
    return this.lastChanges.get(recordId);
  }

  /** The queued change that creates or restores a record. */
  creationOf(recordId: string): QueuedChange | undefined {
    return this.creations.get(recordId);
  }
}

import type { Box } from '@/domain/geometry/box';
import type { Entity, Entry } from '@/domain/schema/entities';
import type { HistoryEntry } from '@/domain/schema/history';
import type { Refusal } from '@/domain/schema/wire';

export interface StoredEntry extends Entry {
  readonly planId: string;
}

export interface StampedEntry extends StoredEntry {
  /** The plan version at which the record last changed; `since` reads it. */
  readonly stamp: number;
}

/** The outcome of a change, kept for good so that a repeat gets the same answer. */
export interface Receipt {
  readonly changeId: string;
  readonly entity: Entity;
  readonly entityId: string;
  /** The version that the change made; 0 when it was refused. */
  readonly version: number;
  /** When it was applied. The first release did not keep that. */
  readonly at?: string;
  readonly refusal?: Refusal;
}

export interface HeldPlan {
  readonly id: string;
  readonly version: number;
  readonly changedAt: string | null;
  /** False for a plan that the user once had. */
  readonly assigned: boolean;
}

export interface HistoryWrite {
  readonly planId: string;
  /** The plan version that the action made. */
  readonly version: number;
  readonly at: string;
  readonly action: Pick<HistoryEntry, 'kind' | 'madeAt' | 'origin' | 'changes'>;
  /** The stands whose history shows it. */
  readonly standIds: readonly string[];
}

export interface SyncWrites {
  readonly entries: readonly StampedEntry[];
  readonly receipts: readonly Receipt[];
  /** In order. Each plan moves to the version and time of its last. */
  readonly history: readonly HistoryWrite[];
}

/**
 * One user's view of the server's data, within one transaction. It sees only plans that the
 * user has or had, so another plan's record looks just like one that does not exist.
 */
export interface SyncStorage {
  /** No version below this is issued; a restored backup raises it. */
  readonly versionFloor: number;
  readonly epoch: string;
  /** The user's e-mail address. */
  readonly author: string;
  /** Keeps others from writing to the user's plans until the transaction ends. */
  holdPlans(): Promise<HeldPlan[]>;
  findRecords(ids: readonly string[]): Promise<StoredEntry[]>;
  /** Live children only. */
  findChildren(parentIds: readonly string[]): Promise<StoredEntry[]>;
  /** Live stands whose box meets this one. */
  findStands(planId: string, box: Box): Promise<StoredEntry[]>;
  findReceipts(changeIds: readonly string[]): Promise<Receipt[]>;
  write(writes: SyncWrites): Promise<void>;
}

import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { geometryOf } from '@/domain/records/geometry-apart';
import type { Entry } from '@/domain/schema/entities';
import type { LocalPlan } from '@/domain/schema/plan';
import { LocalView } from '@/domain/sync/local-view';
import type { QueuedAction, SentAction } from '@/domain/sync/queued-action';
import type { Database } from '@/services/database/tables';

import { ReplicaStorage, type ReplicaWrite } from './replica-storage';

/** What a step may do while it has the replica to itself. */
export interface ReplicaAccess {
  view(planId: string): Promise<LocalView>;
  write(write: ReplicaWrite): Promise<void>;
}

/** One user's plans and queue on this device. Memory changes only after the disk has. */
export class Replica {
  private readonly mutex = new Mutex();
  private readonly views = new Map<string, LocalView>();
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly storage: ReplicaStorage,
    public plans: readonly LocalPlan[],
    public queue: readonly QueuedAction[],
    private lastRemovedSeq: number,
  ) {}

  static async open(db: Database, userId: string): Promise<Replica> {
    const storage = new ReplicaStorage(db, userId);
    return new Replica(
      storage,
      await storage.readPlans(),
      await storage.readQueue(),
      await storage.readLastRemovedSeq(),
    );
  }

  /** Never one that was used before: a late answer must not remove another action. */
  get nextSeq(): number {
    return Math.max(this.queue.at(-1)?.seq ?? 0, this.lastRemovedSeq) + 1;
  }

  plan(planId: string): LocalPlan | undefined {
    return this.plans.find((local) => local.plan.id === planId);
  }

  queueOf(planId: string): QueuedAction[] {
    return this.queue.filter((action) => action.planId === planId);
  }

  /** The plan's acknowledged actions of the last 90 days, oldest first; or the newest `limit`. */
  readSent(planId: string, limit?: number): Promise<SentAction[]> {
    return this.storage.readSent(planId, limit);
  }

  /** The same object every time, kept up to date. */
  view(planId: string): Promise<LocalView> {
    return this.exclusively((access) => access.view(planId));
  }

  /** Runs a read-decide-write step with no other step in between. */
  exclusively<T>(step: (access: ReplicaAccess) => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(() =>
      step({ view: (planId) => this.load(planId), write: (write) => this.write(write) }),
    );
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async load(planId: string): Promise<LocalView> {
    let view = this.views.get(planId);
    if (!view) {
      view = new LocalView(planId);
      view.rebase(await this.storage.readCopy(planId), this.queueOf(planId));
      this.views.set(planId, view);
    }
    return view;
  }

  private holdsGeometry(planId: string, entry: Entry): boolean {
    const { entity } = entry;
    const record = this.views.get(planId)?.copy.getEvenIfDeleted(entity, entry.record.id);
    return !!record && isEqual(geometryOf({ entity, record }), geometryOf(entry));
  }

  private async write(write: ReplicaWrite): Promise<void> {
    await this.storage.write(write, (planId, entry) => this.holdsGeometry(planId, entry));
    const {
      plans = [],
      removedPlanIds = [],
      copies = [],
      actions = [],
      removedActions = [],
    } = write;

    const replacedIds = [...removedPlanIds, ...plans.map((local) => local.plan.id)];
    if (replacedIds.length > 0) {
      this.plans = [
        ...this.plans.filter((local) => !replacedIds.includes(local.plan.id)),
        ...plans,
      ];
    }

    for (const { seq } of removedActions) this.lastRemovedSeq = Math.max(this.lastRemovedSeq, seq);
    const onlyAppends =
      copies.length + removedActions.length === 0 &&
      actions.every(({ seq }) => seq >= this.nextSeq);
    if (onlyAppends) {
      if (actions.length > 0) this.queue = this.queue.concat(actions);
      for (const action of actions) this.views.get(action.planId)?.append(action);
    } else {
      const touched = [...actions, ...removedActions];
      const touchedSeqs = new Set(touched.map((action) => action.seq));
      this.queue = sortBy(
        [...this.queue.filter(({ seq }) => !touchedSeqs.has(seq)), ...actions],
        'seq',
      );
      for (const planId of new Set([...copies, ...touched].map((each) => each.planId))) {
        const copy = copies.find((each) => each.planId === planId);
        this.views.get(planId)?.rebase(copy?.entries ?? [], this.queueOf(planId), copy?.whole);
      }
    }
    this.listeners.forEach((listener) => listener());
  }
}

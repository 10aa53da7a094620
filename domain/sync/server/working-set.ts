import uniq from 'lodash/uniq';

import { boxAroundBoxes, boxOf } from '@/domain/geometry/box';
import { PlanRecords } from '@/domain/records/plan-records';
import { canHoldRecords, parentOf, type Entity, type Entry } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';
import type { WireChange } from '@/domain/schema/wire';
import type { HeldPlan, StoredEntry, SyncStorage } from './sync-storage';

/** The few records that a request touches, so that its cost does not grow with the plan. */
export class WorkingSet {
  private readonly plans = new Map<string, PlanRecords>();
  private readonly owners = new Map<string, StoredEntry[]>();
  private readonly parentsLoaded = new Set<string>();

  constructor(
    private readonly storage: SyncStorage,
    private readonly held: ReadonlyMap<string, HeldPlan>,
  ) {}

  recordsOf(planId: string): PlanRecords {
    let records = this.plans.get(planId);
    if (!records) this.plans.set(planId, (records = new PlanRecords(planId)));
    return records;
  }

  /** Ids are unique within a plan, so one id may be held by more than one. */
  ownersOf(id: string): readonly { planId: string; entity: Entity }[] {
    return this.owners.get(id) ?? [];
  }

  planOf(id: string): string | undefined {
    return this.held.has(id) ? id : this.ownersOf(id)[0]?.planId;
  }

  put(entry: StoredEntry): void {
    this.recordsOf(entry.planId).put(entry.entity, entry.record);
    if (!this.has(entry))
      this.owners.set(entry.record.id, [...(this.owners.get(entry.record.id) ?? []), entry]);
  }

  /** Loads the changed records and their parents, old and new. */
  async loadRecords(changes: readonly WireChange[]): Promise<void> {
    const found = await this.storage.findRecords(uniq(changes.map((change) => change.entityId)));
    this.add(found);
    const parentIds = [
      ...found.map(({ entity, record }) => parentOf(entity, record)?.id),
      ...changes.map(({ entity, payload }) => parentOf(entity, payload ?? {})?.id),
    ].filter((id): id is string => typeof id === 'string' && !this.planOf(id));
    this.add(await this.storage.findRecords(uniq(parentIds)));
  }

  /** Loads what the rules compare the layer `after` with: siblings, children and neighbours. */
  async loadSurroundings(after: PlanRecords): Promise<void> {
    const before = this.recordsOf(after.planId);
    const parentIds: string[] = [];
    const reshaped: Stand[] = [];
    for (const { entity, record } of after.ownEntries()) {
      if (record.deleted && canHoldRecords(entity)) parentIds.push(record.id);
      const isWork = entity === 'treatment' || entity === 'completedTreatment';
      const work = isWork && after.get(entity, record.id);
      if (work) parentIds.push(work.standId);
      const stand = entity === 'stand' && after.get(entity, record.id);
      if (stand && stand.geometry !== before.get('stand', stand.id)?.geometry) reshaped.push(stand);
    }

    await this.loadChildren(parentIds);
    if (reshaped.length > 0) {
      const box = boxAroundBoxes(reshaped.map((stand) => boxOf(stand.geometry)));
      if (box.every(Number.isFinite)) this.add(await this.storage.findStands(after.planId, box));
    }
  }

  /** The records that an action may copy values from: those it changes, and their children. */
  async loadSources(planId: string, action: readonly WireChange[]): Promise<Entry[]> {
    const records = this.recordsOf(planId);
    const changed = action.flatMap(({ entity, entityId }) => {
      const record = records.getEvenIfDeleted(entity, entityId);
      return record ? [{ entity, record }] : [];
    });
    const ids = changed.map(({ record }) => record.id);
    await this.loadChildren(ids);
    return [...changed, ...ids.flatMap((id) => records.childrenOfAnyKind(id))];
  }

  private async loadChildren(parentIds: readonly string[]): Promise<void> {
    const unloaded = uniq(parentIds).filter((id) => !this.parentsLoaded.has(id));
    unloaded.forEach((id) => this.parentsLoaded.add(id));
    if (unloaded.length > 0) this.add(await this.storage.findChildren(unloaded));
  }

  private has({ planId, record }: StoredEntry): boolean {
    return this.ownersOf(record.id).some((owner) => owner.planId === planId);
  }

  /** What this request has already changed is newer than what storage holds. */
  private add(entries: readonly StoredEntry[]): void {
    for (const entry of entries) if (!this.has(entry)) this.put(entry);
  }
}

import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { changedFields, remove } from '@/domain/commands/command';
import { applyChanges, deletedWith, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Entity, Payload } from '@/domain/schema/entities';
import type { Consequence } from '@/domain/sync/consequence';
import type { Adjustment } from '@/domain/sync/crossed-work';

/** The one action that will replace a card, while it is being made to fit the rules. */
export class ResolutionDraft {
  readonly consequences: Consequence[] = [];
  private readonly byRecord = new Map<string, Change>();
  private readonly myIds: ReadonlySet<string>;

  /** `base` is the plan as the server will have it when the action arrives. */
  constructor(
    readonly base: PlanRecords,
    mine: readonly Change[],
    private readonly now: string,
  ) {
    this.myIds = new Set(mine.map((change) => change.entityId));
    this.add(mine);
  }

  get changes(): Change[] {
    return [...this.byRecord.values()];
  }

  isMine(id: string): boolean {
    return this.myIds.has(id);
  }

  wasDropped(id: string): boolean {
    return this.consequences.some(
      (each) => ['remove', 'staysIn'].includes(each.type) && each.id === id,
    );
  }

  result(): PlanRecords {
    return applyChanges(this.base, this.changes, this.now);
  }

  add(changes: readonly Change[]): void {
    for (const change of changes) {
      const { entity, entityId, op } = change;
      const payload = { ...this.byRecord.get(entityId)?.payload, ...change.payload };
      if (op === 'upsert') this.byRecord.set(entityId, { ...change, payload });
      else if (this.base.get(entity, entityId)) this.byRecord.set(entityId, change);
      else this.byRecord.delete(entityId);
    }
  }

  tell(consequence: Consequence): void {
    if (!this.consequences.some((each) => isEqual(each, consequence)))
      this.consequences.push(consequence);
  }

  adjust(adjustments: readonly Adjustment[]): void {
    for (const { change, consequence } of adjustments) {
      this.add([change]);
      this.tell(consequence);
    }
  }

  set(entity: Entity, record: { readonly id: string }, values: Payload): void {
    const { id } = record;
    const to = changedFields(record, values);
    if (isEmpty(to)) return;
    this.add([{ entity, entityId: id, op: 'upsert', payload: to }]);
    this.tell({ type: 'set', entity, id, from: pick(record, Object.keys(to)), to });
  }

  drop(entity: Entity, id: string): void {
    this.add([remove(entity, id)]);
    // What was said to happen to it first no longer does.
    const others = this.consequences.filter((each) => each.id !== id);
    this.consequences.splice(0, Infinity, ...others, { type: 'remove', entity, id });
  }

  /** Brings a deleted record back, with the children that were deleted with it. */
  restore(entity: Entity, id: string): void {
    this.tell({ type: 'restore', entity, id });
    this.bringBack(entity, id);
  }

  private bringBack(entity: Entity, id: string): void {
    this.add([{ entity, entityId: id, op: 'upsert', payload: { deleted: false } }]);
    for (const child of this.base.childEntries(id)) {
      if (deletedWith(child.record) === id && !this.isMine(child.record.id))
        this.bringBack(child.entity, child.record.id);
    }
  }
}

import { applyChanges, deletedWith, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Entity } from '@/domain/schema/entities';
import type { Comparison } from './compare';

/** Something that a choice does beyond the user's own edits, and that they must agree to first. */
export type Consequence = { readonly entity: Entity; readonly id: string } & (
  | { readonly type: 'restore' | 'remove' }
  | { readonly type: 'move'; readonly standId: string }
  | { readonly type: 'lowerShare'; readonly fromPct: number; readonly toPct: number }
  | { readonly type: 'trim'; readonly fromHa: number; readonly toHa: number }
  /** My change on another card, which this choice keeps too. */
  | { readonly type: 'join'; readonly comparison: Comparison }
);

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
    for (const { entity, entityId, op } of mine) {
      if (op === 'upsert' && base.getEvenIfDeleted(entity, entityId)?.deleted)
        this.restore(entity, entityId);
    }
  }

  get changes(): Change[] {
    return [...this.byRecord.values()];
  }

  isMine(id: string): boolean {
    return this.myIds.has(id);
  }

  wasDropped(id: string): boolean {
    return this.consequences.some((each) => each.type === 'remove' && each.id === id);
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

  /** Brings a deleted record back, with the children that were deleted with it. */
  restore(entity: Entity, id: string): void {
    this.consequences.push({ type: 'restore', entity, id });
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

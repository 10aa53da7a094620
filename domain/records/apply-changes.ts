import { areaHa } from '@/domain/geometry/area';
import { standsReopenedBy } from '@/domain/rules/status';
import { withSettledShare } from '@/domain/rules/treatment-rules';
import { parentOf, type AnyRecord, type Entity, type Payload } from '@/domain/schema/entities';
import type { Polygon } from '@/domain/schema/polygon';
import type { PlanRecords } from './plan-records';

/** What a change does, without its bookkeeping. */
export interface Change {
  readonly entity: Entity;
  readonly entityId: string;
  readonly op: 'upsert' | 'delete';
  readonly payload?: Payload | null;
}

function changedRecord(before: AnyRecord | undefined, change: Change, now: string): AnyRecord {
  const record: Payload = {
    ...(before ?? { id: change.entityId, version: 0, deleted: false }),
    ...(change.op === 'delete' ? { deleted: true } : change.payload),
    updatedAt: now,
  };
  if (change.entity === 'stand') {
    record.status ??= 'unvisited';
    if (change.payload?.geometry) record.areaHa = areaHa(record.geometry as Polygon);
  }
  // Only the server names the author.
  if ('updatedBy' in record) record.updatedBy = undefined;
  if (!record.deleted) delete record.deletedWith;
  if (change.entity === 'note') record.createdAt ??= now;
  return (change.entity === 'treatment' ? withSettledShare(record) : record) as AnyRecord;
}

/** The id of the parent that a deleted record went with, so that both can be restored together. */
export function deletedWith(record: AnyRecord): string | undefined {
  return (record as Payload).deletedWith as string | undefined;
}

function markDeletedTogether(changes: readonly Change[], after: PlanRecords): void {
  const deletions = changes.filter((change) => change.op === 'delete');
  if (deletions.length < 2) return;
  const deletedIds = new Set(deletions.map((change) => change.entityId));
  for (const { entity, entityId } of deletions) {
    const record = after.getEvenIfDeleted(entity, entityId);
    const parentId = record?.deleted && parentOf(entity, record)?.id;
    if (parentId && deletedIds.has(parentId))
      after.put(entity, Object.assign({}, record, { deletedWith: parentId }));
  }
}

/**
 * The result of one action's changes, as a layer over `records`. Device and server both call
 * this, so they derive the same area and status. It checks nothing and leaves versions alone.
 */
export function applyChanges(
  records: PlanRecords,
  changes: readonly Change[],
  now: string,
): PlanRecords {
  const after = records.layer();
  for (const change of changes) {
    after.put(
      change.entity,
      changedRecord(after.getEvenIfDeleted(change.entity, change.entityId), change, now),
    );
  }
  markDeletedTogether(changes, after);
  for (const stand of standsReopenedBy(changes, records, after)) after.put('stand', stand);
  return after;
}

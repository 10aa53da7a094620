import { areaHa } from '@/domain/geometry/area';
import { standsReopenedBy } from '@/domain/rules/status';
import { parentOf, type AnyRecord, type Entity, type Payload } from '@/domain/schema/entities';
import type { Polygon } from '@/domain/schema/polygon';
import type { PlanRecords } from './plan-records';

/** What a change does, without its bookkeeping. */
export interface Edit {
  readonly entity: Entity;
  readonly entityId: string;
  readonly op: 'upsert' | 'delete';
  readonly payload?: Payload | null;
}

function editedRecord(before: AnyRecord | undefined, edit: Edit, now: string): AnyRecord {
  const record: Payload = {
    ...(before ?? { id: edit.entityId, version: 0, deleted: false }),
    ...(edit.op === 'delete' ? { deleted: true } : edit.payload),
    updatedAt: now,
  };
  if (edit.entity === 'stand') {
    record.status ??= 'unvisited';
    if (edit.payload?.geometry) record.areaHa = areaHa(record.geometry as Polygon);
  }
  if (!record.deleted) delete record.deletedWith;
  if (edit.entity === 'note') record.createdAt ??= now;
  if (edit.entity === 'treatment' && record.category === 'noAction') record.areaSharePct = 100;
  return record as AnyRecord;
}

/** The id of the parent that a deleted record went with, so that both can be restored together. */
export function deletedWith(record: AnyRecord): string | undefined {
  return (record as Payload).deletedWith as string | undefined;
}

function markDeletedTogether(edits: readonly Edit[], after: PlanRecords): void {
  const deletions = edits.filter((edit) => edit.op === 'delete');
  if (deletions.length < 2) return;
  const deletedIds = new Set(deletions.map((edit) => edit.entityId));
  for (const { entity, entityId } of deletions) {
    const record = after.find(entity, entityId);
    const parentId = record?.deleted && parentOf(entity, record)?.id;
    if (parentId && deletedIds.has(parentId))
      after.put(entity, Object.assign({}, record, { deletedWith: parentId }));
  }
}

/**
 * The result of one group of edits, as a layer over `records`. Device and server both call
 * this, so they derive the same area and status. It checks nothing and leaves versions alone.
 */
export function applyEdits(records: PlanRecords, edits: readonly Edit[], now: string): PlanRecords {
  const after = records.layer();
  for (const edit of edits) {
    after.put(edit.entity, editedRecord(after.find(edit.entity, edit.entityId), edit, now));
  }
  markDeletedTogether(edits, after);
  for (const stand of standsReopenedBy(edits, records, after)) after.put('stand', stand);
  return after;
}

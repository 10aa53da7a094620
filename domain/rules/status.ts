import type { Edit } from '@/domain/records/apply-edits';
import type { PlanRecords } from '@/domain/records/plan-records';
import { parentOf } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';

function editedStandId(edit: Edit, before: PlanRecords, after: PlanRecords): string | undefined {
  if (edit.entity === 'marker' || edit.entity === 'planSymbol') return undefined;
  if (edit.entity === 'stand') {
    return before.get('stand', edit.entityId) ? edit.entityId : undefined;
  }
  const record = after.find(edit.entity, edit.entityId);
  const parent = record && parentOf(edit.entity, record);
  return parent?.entity === 'stand' ? parent.id : undefined;
}

/**
 * The stands that a group of edits moves to "in progress", with that status set. A status
 * set in the same group wins, and "needs review" stays until the user changes it.
 */
export function standsReopenedBy(
  edits: readonly Edit[],
  before: PlanRecords,
  after: PlanRecords,
): Stand[] {
  const editedIds = new Set(edits.map((edit) => editedStandId(edit, before, after)));
  for (const edit of edits) {
    const status = edit.entity === 'stand' && edit.payload?.status;
    // A client that sends the whole stand back has not chosen to leave it unvisited.
    const echoed = status === 'unvisited' && before.get('stand', edit.entityId)?.status === status;
    if (status && !echoed) editedIds.delete(edit.entityId);
  }
  return [...editedIds].flatMap((id): Stand[] => {
    const stand = id ? after.get('stand', id) : undefined;
    const reopens = stand?.status === 'unvisited' || stand?.status === 'done';
    return reopens ? [{ ...stand, status: 'inProgress' }] : [];
  });
}

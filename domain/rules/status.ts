import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { parentOf } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';

function editedStandId(
  change: Change,
  before: PlanRecords,
  after: PlanRecords,
): string | undefined {
  if (change.entity === 'marker' || change.entity === 'planSymbol') return undefined;
  if (change.entity === 'stand') {
    return before.get('stand', change.entityId) ? change.entityId : undefined;
  }
  const record = after.getEvenIfDeleted(change.entity, change.entityId);
  const parent = record && parentOf(change.entity, record);
  return parent?.entity === 'stand' ? parent.id : undefined;
}

/**
 * The stands that an action moves to "in progress", with that status set. A status
 * set in the same action wins, and "needs review" stays until the user changes it.
 */
export function standsReopenedBy(
  changes: readonly Change[],
  before: PlanRecords,
  after: PlanRecords,
): Stand[] {
  const editedIds = new Set(changes.map((change) => editedStandId(change, before, after)));
  for (const change of changes) {
    const status = change.entity === 'stand' && change.payload?.status;
    // A client that sends the whole stand back has not chosen to leave it unvisited.
    const echoed =
      status === 'unvisited' && before.get('stand', change.entityId)?.status === status;
    if (status && !echoed) editedIds.delete(change.entityId);
  }
  return [...editedIds].flatMap((id): Stand[] => {
    const stand = id ? after.get('stand', id) : undefined;
    const reopens = stand?.status === 'unvisited' || stand?.status === 'done';
    return reopens ? [{ ...stand, status: 'inProgress' }] : [];
  });
}

import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, parentOf } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';

/** A record that moves is work on both the stand that it leaves and the one that it joins. */
function editedStandIds(
  { entity, entityId }: Change,
  before: PlanRecords,
  after: PlanRecords,
): string[] {
  if (entity === 'stand') return before.get('stand', entityId) ? [entityId] : [];
  if (!ENTITIES[entity].inStand?.reopens) return [];
  return [before.get(entity, entityId), after.getEvenIfDeleted(entity, entityId)].flatMap(
    (record) => {
      const parent = record && parentOf(entity, record);
      return parent?.entity === 'stand' ? parent.id : [];
    },
  );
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
  const editedIds = new Set(changes.flatMap((change) => editedStandIds(change, before, after)));
  for (const change of changes) {
    const status = change.entity === 'stand' && change.payload?.status;
    const held = before.get('stand', change.entityId);
    // A client that sends the whole stand back has not chosen to leave it unvisited. One that
    // brings its figures forward has.
    const { inventoryYear = held?.inventoryYear, number } = change.payload ?? {};
    const isBroughtForward = inventoryYear !== held?.inventoryYear && number === undefined;
    const echoed = status === 'unvisited' && held?.status === status && !isBroughtForward;
    if (status && !echoed) editedIds.delete(change.entityId);
  }
  return [...editedIds].flatMap((id): Stand[] => {
    const stand = after.get('stand', id);
    const reopens = stand?.status === 'unvisited' || stand?.status === 'done';
    return reopens ? [{ ...stand, status: 'inProgress' }] : [];
  });
}

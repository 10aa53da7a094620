import { boxOf } from '@/domain/geometry/box';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { overlapOf } from '@/domain/geometry/overlap';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Stand } from '@/domain/schema/stand';
import type { Violation } from './violation';

export const MAX_OVERLAP_M2 = 100;

function findOverlap(stand: Stand, before: PlanRecords, after: PlanRecords): Violation | undefined {
  const previous = before.get('stand', stand.id);
  for (const other of after.standsIn(boxOf(stand.geometry))) {
    if (other.id === stand.id) continue;
    const overlap = overlapOf(stand.geometry, other.geometry);
    if (!overlap || overlap.areaM2 <= MAX_OVERLAP_M2) continue;

    const otherBefore = before.get('stand', other.id);
    const inherited = previous && otherBefore && overlapOf(previous.geometry, otherBefore.geometry);
    if (inherited && overlap.areaM2 <= inherited.areaM2 + 1) continue;
    return {
      rule: 'overlap',
      entityId: stand.id,
      otherId: other.id,
      otherNumber: other.number,
      overlapHa: overlap.areaM2 / 10_000,
      at: overlap.at,
    };
  }
  return undefined;
}

export function findOutlineViolation(
  before: PlanRecords,
  after: PlanRecords,
): Violation | undefined {
  const reshaped = after
    .ownEntries()
    .flatMap(({ entity, record }) => (entity === 'stand' && after.get(entity, record.id)) || [])
    .filter((stand) => stand.geometry !== before.get('stand', stand.id)?.geometry);

  for (const stand of reshaped) {
    const found = findOutlineFault(stand.geometry);
    if (found) return { rule: 'outline', entityId: stand.id, ...found };
  }
  for (const stand of reshaped) {
    const violation = findOverlap(stand, before, after);
    if (violation) return violation;
  }
  return undefined;
}

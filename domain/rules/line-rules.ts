import { findPlaceAbroad } from '@/domain/geometry/sweden';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Violation } from './violation';

/** A line that is new or redrawn runs within Sweden. */
export function findLineViolation(before: PlanRecords, after: PlanRecords): Violation | undefined {
  for (const line of after.own('planLine')) {
    if (line.geometry === before.getEvenIfDeleted('planLine', line.id)?.geometry) continue;
    if (findPlaceAbroad(line.geometry.coordinates))
      return { rule: 'outsideSweden', entityId: line.id };
  }
  return undefined;
}

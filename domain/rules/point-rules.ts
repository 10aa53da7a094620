import { isInSweden } from '@/domain/geometry/sweden';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Violation } from './violation';

/** A marker or symbol is placed within Sweden. One that already lay outside may stay where it is. */
export function findPointViolation(before: PlanRecords, after: PlanRecords): Violation | undefined {
  for (const entity of ['marker', 'planSymbol'] as const) {
    for (const { id, lon, lat } of after.own(entity)) {
      const was = before.getEvenIfDeleted(entity, id);
      const hasMoved = was?.lon !== lon || was.lat !== lat;
      if (hasMoved && !isInSweden([lon, lat])) return { rule: 'outsideSweden', entityId: id };
    }
  }
  return undefined;
}

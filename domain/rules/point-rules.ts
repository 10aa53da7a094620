import { isInSweden } from '@/domain/geometry/sweden';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Violation } from './violation';

/** A marker or symbol is placed within Sweden. One that already lay outside may stay where it is. */
export function findPointViolation(before: PlanRecords, after: PlanRecords): Violation | undefined {
  for (const { entity, record } of after.ownEntries()) {
    if (entity !== 'marker' && entity !== 'planSymbol') continue;
    const [was, now] = [before, after].map((each) => each.getEvenIfDeleted(entity, record.id));
    if (!now || now.deleted || (was?.lon === now.lon && was.lat === now.lat)) continue;
    if (!isInSweden([now.lon, now.lat])) return { rule: 'outsideSweden', entityId: now.id };
  }
  return undefined;
}

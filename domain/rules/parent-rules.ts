import type { PlanRecords } from '@/domain/records/plan-records';
import { parentOf } from '@/domain/schema/entities';
import type { Violation } from './violation';

/** No record may be left without its plan, stand or marker. */
export function findParentViolation(
  before: PlanRecords,
  after: PlanRecords,
): Violation | undefined {
  for (const { entity, record } of after.ownEntries()) {
    const entityId = record.id;
    if (record.deleted) {
      if (!before.get(entity, entityId)) continue;
      const children = after
        .childrenOfAnyKind(entityId)
        .map((child) => ({ entity: child.entity, id: child.record.id }));
      if (children.length > 0) return { rule: 'childrenRemain', entityId, children };
      continue;
    }
    const parent = parentOf(entity, record);
    if (!parent) continue;
    const exists =
      parent.entity === 'plan' ? parent.id === after.planId : after.get(parent.entity, parent.id);
    if (!exists) return { rule: 'parentMissing', entityId, parent };
  }
  return undefined;
}

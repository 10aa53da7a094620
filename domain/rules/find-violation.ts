import type { PlanRecords } from '@/domain/records/plan-records';
import { findRepeatedWork } from './completed-work';
import { findLineViolation } from './line-rules';
import { findOutlineViolation } from './outline-rules';
import { findParentViolation } from './parent-rules';
import { findPointViolation } from './point-rules';
import { findTreatmentViolation } from './treatment-rules';
import type { Violation } from './violation';

/**
 * The first rule that the layer `after` breaks. Flaws that `before` already had do not count,
 * so a plan with a flawed import stays editable.
 */
export function findViolation(before: PlanRecords, after: PlanRecords): Violation | undefined {
  return (
    findTreatmentViolation(before, after) ??
    findRepeatedWork(before, after) ??
    findOutlineViolation(before, after) ??
    findPointViolation(before, after) ??
    findLineViolation(before, after) ??
    findParentViolation(before, after)
  );
}

import sumBy from 'lodash/sumBy';

import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { cornerCount } from '@/domain/geometry/ring';
import type { PlanRecords } from '@/domain/records/plan-records';
import { LIMITS } from '@/domain/schema/limits';
import type { Stand } from '@/domain/schema/stand';
import { findOverlap } from './overlap-rule';
import type { Violation } from './violation';

/** Whether one action's new outlines have too many corners, which takes no time to tell. */
export function findCornerExcess(
  stands: readonly Pick<Stand, 'id' | 'geometry'>[],
): Violation | undefined {
  const huge = stands.find(({ geometry }) => cornerCount(geometry) > LIMITS.cornersPerStand);
  if (huge) return { rule: 'outline', entityId: huge.id, fault: 'tooManyCorners' };
  return sumBy(stands, ({ geometry }) => cornerCount(geometry)) > LIMITS.cornersPerAction
    ? { rule: 'outline', entityId: stands[0].id, fault: 'tooIntricate' }
    : undefined;
}

export function findOutlineViolation(
  before: PlanRecords,
  after: PlanRecords,
): Violation | undefined {
  const changedIds = after
    .ownEntries()
    .flatMap(({ entity, record }) => (entity === 'stand' ? record.id : []))
    .filter((id) => after.get('stand', id)?.geometry !== before.get('stand', id)?.geometry);
  const [replaced, reshaped] = [before, after].map((records) =>
    changedIds.flatMap((id) => records.get('stand', id) ?? []),
  );

  if (reshaped.length === 0) return undefined;
  const excess = findCornerExcess(reshaped);
  if (excess) return excess;
  for (const stand of reshaped) {
    const found = findOutlineFault(stand.geometry);
    if (found) return { rule: 'outline', entityId: stand.id, ...found };
  }
  return findOverlap({ reshaped, replaced, before, after });
}

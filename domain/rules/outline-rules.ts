import { boxesMeet, boxOf } from '@/domain/geometry/box';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { overlapM2, overlapWithinM2, placeOfOverlap } from '@/domain/geometry/overlap';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import type { Violation } from './violation';

export const MAX_OVERLAP_M2 = 100;
/** What new corners along an old overlap may add to it by rounding. */
const ROUNDING_M2 = 1;

/**
 * The overlap that two stands did not get from this action: what they had before, or else what
 * came with ground from the `replaced` stands, as in a split or a merge.
 */
function inheritedM2(
  stand: Stand,
  other: Stand,
  replaced: readonly Stand[],
  before: PlanRecords,
): number {
  const [was, otherWas] = [stand, other].map(({ id }) => before.get('stand', id));
  const sources = replaced.filter(({ geometry }) =>
    boxesMeet(boxOf(geometry), boxOf(stand.geometry)),
  );
  const otherIsUnchanged = otherWas?.geometry === other.geometry;
  const pairs = sources.flatMap((source, index) =>
    (otherIsUnchanged ? [other] : sources.slice(index + 1)).map(
      ({ geometry }): [Polygon, Polygon] => [source.geometry, geometry],
    ),
  );
  return Math.max(
    was && otherWas ? overlapM2(was.geometry, otherWas.geometry) : 0,
    overlapWithinM2(stand.geometry, other.geometry, pairs),
  );
}

function listFurther(
  stand: Stand,
  named: Stand,
  before: PlanRecords,
  after: PlanRecords,
): { number: string; overlapHa: number }[] {
  const was = before.get('stand', stand.id);
  return after.standsIn(boxOf(stand.geometry)).flatMap(({ id, number, geometry }) => {
    if (id === stand.id || id === named.id) return [];
    const areaM2 = overlapM2(stand.geometry, geometry);
    const isNew = areaM2 > ROUNDING_M2 + (was ? overlapM2(was.geometry, geometry) : 0);
    return isNew ? { number, overlapHa: areaM2 / 10_000 } : [];
  });
}

function findOverlap(
  reshaped: readonly Stand[],
  replaced: readonly Stand[],
  before: PlanRecords,
  after: PlanRecords,
): Violation | undefined {
  const checked = new Set<string>();
  for (const stand of reshaped) {
    checked.add(stand.id);
    for (const other of after.standsIn(boxOf(stand.geometry))) {
      if (checked.has(other.id)) continue;
      const areaM2 = overlapM2(stand.geometry, other.geometry);
      if (areaM2 <= MAX_OVERLAP_M2) continue;
      const inherited = inheritedM2(stand, other, replaced, before);
      if (inherited > MAX_OVERLAP_M2 && areaM2 <= inherited + ROUNDING_M2) continue;
      return {
        rule: 'overlap',
        entityId: stand.id,
        otherId: other.id,
        otherNumber: other.number,
        overlapHa: areaM2 / 10_000,
        further: listFurther(stand, other, before, after),
        at: placeOfOverlap(stand.geometry, other.geometry),
      };
    }
  }
  return undefined;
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

  for (const stand of reshaped) {
    const found = findOutlineFault(stand.geometry);
    if (found) return { rule: 'outline', entityId: stand.id, ...found };
  }
  return findOverlap(reshaped, replaced, before, after);
}

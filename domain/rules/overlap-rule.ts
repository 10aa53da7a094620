import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import RBush, { type BBox } from 'rbush';

import { boundsOf, boxAroundBoxes, boxOf } from '@/domain/geometry/box';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Stand } from '@/domain/schema/stand';
import { OverlapMeter, TooIntricate } from './overlap-meter';
import type { Violation } from './violation';

export const MAX_OVERLAP_M2 = 100;
/** What new corners along an old overlap may add to it by rounding. */
const ROUNDING_M2 = 1;
const MOST_FURTHER = 100;

interface Reshaping {
  /** The stands with a new outline. */
  readonly reshaped: readonly Stand[];
  /** The stands whose outline is gone, as they were. */
  readonly replaced: readonly Stand[];
  readonly before: PlanRecords;
  readonly after: PlanRecords;
}

interface Check extends Reshaping {
  readonly meter: OverlapMeter;
  readonly neighboursOf: (stand: Stand) => Stand[];
}

function indexNeighbours({ reshaped, after }: Reshaping): Check['neighboursOf'] {
  const near = after.standsIn(boxAroundBoxes(reshaped.map(({ geometry }) => boxOf(geometry))));
  const index = new RBush<BBox & { place: number }>();
  index.load(near.map((stand, place) => ({ ...boundsOf(boxOf(stand.geometry)), place })));
  return (stand) =>
    sortBy(index.search(boundsOf(boxOf(stand.geometry))), 'place')
      .map(({ place }) => near[place])
      .filter(({ id }) => id !== stand.id);
}

/** The overlaps of `stands` with `other`, or without one, with each other. */
function listOverlaps(
  stands: readonly Stand[],
  other: Stand | undefined,
  meter: OverlapMeter,
): { parties: Stand[]; areaM2: number }[] {
  return stands.flatMap((stand, index) =>
    (other ? [other] : stands.slice(index + 1)).flatMap((rival) => {
      const areaM2 = meter.areaM2(stand, rival);
      return areaM2 > 0 ? { parties: other ? [stand] : [stand, rival], areaM2 } : [];
    }),
  );
}

/**
 * Whether two stands had this overlap before, or got it with ground from the replaced stands, as
 * in a split or a merge. An action may hand an old overlap on, but never add to it.
 */
function isInherited(stand: Stand, other: Stand, areaM2: number, check: Check): boolean {
  const { reshaped, replaced, before, meter } = check;
  const accountsForIt = (oldM2: number): boolean =>
    oldM2 > MAX_OVERLAP_M2 && areaM2 <= oldM2 + ROUNDING_M2;
  const [was, otherWas] = [stand, other].map(({ id }) => before.get('stand', id));
  if (was && otherWas && accountsForIt(meter.areaM2(was, otherWas))) return true;

  const unchanged = otherWas?.geometry === other.geometry ? other : undefined;
  const old = listOverlaps(replaced, unchanged, meter);
  const given = old.filter(({ parties }) => parties.some((each) => meter.areaM2(each, stand) > 0));
  return (
    accountsForIt(sumBy(given, 'areaM2')) &&
    sumBy(listOverlaps(reshaped, unchanged, meter), 'areaM2') <= sumBy(old, 'areaM2') + ROUNDING_M2
  );
}

function listFurther(
  stand: Stand,
  named: Stand,
  { before, meter, neighboursOf }: Check,
): { number: string; overlapHa: number }[] {
  const was = before.get('stand', stand.id);
  const further = [];
  for (const other of neighboursOf(stand)) {
    if (other.id === named.id || further.length === MOST_FURTHER) continue;
    const areaM2 = meter.areaM2(stand, other);
    const isNew = areaM2 > ROUNDING_M2 + (was ? meter.areaM2(was, other) : 0);
    if (isNew) further.push({ number: other.number, overlapHa: areaM2 / 10_000 });
  }
  return further;
}

function findOverlapOf(stand: Stand, checkedIds: Set<string>, check: Check): Violation | undefined {
  const { meter, neighboursOf } = check;
  for (const other of neighboursOf(stand)) {
    if (checkedIds.has(other.id)) continue;
    const areaM2 = meter.areaM2(stand, other);
    if (areaM2 <= MAX_OVERLAP_M2 || isInherited(stand, other, areaM2, check)) continue;
    return {
      rule: 'overlap',
      entityId: stand.id,
      otherId: other.id,
      otherNumber: other.number,
      overlapHa: areaM2 / 10_000,
      further: listFurther(stand, other, check),
      at: meter.placeOf(stand, other),
    };
  }
  return undefined;
}

/** The first new overlap above the limit. The outlines must be sound. */
export function findOverlap(reshaping: Reshaping): Violation | undefined {
  const check = {
    ...reshaping,
    meter: new OverlapMeter(),
    neighboursOf: indexNeighbours(reshaping),
  };
  const checkedIds = new Set<string>();
  for (const stand of reshaping.reshaped) {
    try {
      const violation = findOverlapOf(stand, checkedIds, check);
      if (violation) return violation;
    } catch (error) {
      if (!(error instanceof TooIntricate)) throw error;
      return { rule: 'outline', entityId: stand.id, fault: 'tooIntricate' };
    }
    checkedIds.add(stand.id);
  }
  return undefined;
}

import RBush from 'rbush';

import { boundsOf, boxOf } from '@/domain/geometry/box';
import { overlapM2 } from '@/domain/geometry/overlap';
import { MAX_OVERLAP_M2 } from '@/domain/rules/overlap-rule';
import type { Stand } from '@/domain/schema/stand';

import { DOUBTS, type Doubt } from './doubts';

/** For each stand that overlaps others by more than the app allows, one of those overlaps. */
export function findOverlaps(stands: readonly Stand[], onStep: () => void): Map<string, Doubt> {
  const items = stands.map((stand, index) =>
    Object.assign(boundsOf(boxOf(stand.geometry)), { stand, index }),
  );
  const tree = new RBush<(typeof items)[number]>().load(items);
  const found = new Map<string, Doubt>();
  for (const item of items) {
    const { stand } = item;
    for (const { stand: other, index } of tree.search(item)) {
      if (index <= item.index || (found.has(stand.id) && found.has(other.id))) continue;
      const areaM2 = overlapM2(stand.geometry, other.geometry);
      if (areaM2 <= MAX_OVERLAP_M2) continue;
      const hectares = (areaM2 / 10_000).toFixed(3);
      found.set(stand.id, DOUBTS.overlap(other.number, hectares));
      found.set(other.id, DOUBTS.overlap(stand.number, hectares));
    }
    onStep();
  }
  return found;
}

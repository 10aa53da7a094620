import { areaM2 } from '@/domain/geometry/area';
import type { Change } from '@/domain/records/apply-changes';
import { largestRemainder } from '@/domain/rules/largest-remainder';

import type { Split } from './belongings';
import { copy, upsert } from './command';

/** Each part gets its share of the hectares and the wood, and the totals stay as they were. */
export function shareCompletedWork({ records, stand, parts, newId }: Split): Change[] {
  const weights = parts.map(({ geometry }) => Math.ceil(areaM2(geometry)));
  return records.children('completedTreatment', stand.id).flatMap((work) => {
    const ares = largestRemainder(weights, Math.round(work.areaHa * 100));
    const wood = largestRemainder(weights, work.removedM3 ?? 0);
    return parts.flatMap(({ id: standId }, index) => {
      const share = {
        areaHa: ares[index] / 100,
        ...(typeof work.removedM3 === 'number' && { removedM3: wood[index] }),
      };
      if (index === 0) return upsert('completedTreatment', work.id, share);
      const isEmpty = ares[index] === 0 && wood[index] === 0;
      return isEmpty ? [] : copy('completedTreatment', work, newId(), { ...share, standId });
    });
  });
}

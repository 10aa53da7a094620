import { areaHa, areaM2 } from '@/domain/geometry/area';
import type { Change } from '@/domain/records/apply-changes';
import { shareLandUse } from '@/domain/rules/land-use';
import { largestRemainder } from '@/domain/rules/largest-remainder';
import { measureProductiveHa } from '@/domain/rules/productive-area';

import type { Split } from './belongings';
import { copy, upsert } from './command';

/** Each part's forest in ares, so that work on all of it is rounded as the land use is. */
function weighParts({ records, stand, parts }: Split): number[] {
  const rows = records.children('landUseArea', stand.id);
  const partsHa = parts.map(({ geometry }) => areaHa(geometry));
  const forests = shareLandUse(stand, rows, partsHa).map((hectares, part) => {
    const shared = rows.map((row, index) => ({ ...row, areaHa: hectares[index] }));
    return Math.round(100 * measureProductiveHa({ ...stand, areaHa: partsHa[part] }, shared));
  });
  return forests.some(Boolean) ? forests : parts.map(({ geometry }) => Math.ceil(areaM2(geometry)));
}

/** Each part gets its share of the hectares and the wood, and the totals stay as they were. */
export function shareCompletedWork(split: Split): Change[] {
  const { records, stand, parts, newId } = split;
  const weights = weighParts(split);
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

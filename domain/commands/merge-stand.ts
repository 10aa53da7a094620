import { mergePolygons } from '@/domain/geometry/merge-polygons';
import { mergedValues } from '@/domain/rules/merged-values';

import { mergeBelongings } from './belongings';
import { changedFields, propose, remove, upsert, type Command, type RuleRefusal } from './command';
import { standGone } from './stand-gone';

export interface MergeRefusal {
  readonly type: 'notMerged';
  readonly reason: 'noSharedBorder';
}

/** The kept stand keeps its number and treatments, and takes over all else from the other. */
export function mergeStands(keptId: string, otherId: string): Command<MergeRefusal | RuleRefusal> {
  return (records, { newId }) => {
    const kept = records.get('stand', keptId);
    const other = records.get('stand', otherId);
    if (!kept || !other) return standGone(kept ? otherId : keptId);
    const geometry = kept !== other && mergePolygons(kept.geometry, other.geometry);
    if (!geometry) return { type: 'notMerged', reason: 'noSharedBorder' };

    return propose('merge', [
      upsert('stand', keptId, { ...changedFields(kept, mergedValues(kept, other)), geometry }),
      ...mergeBelongings({ records, kept, other, geometry, newId }),
      remove('stand', otherId),
    ]);
  };
}

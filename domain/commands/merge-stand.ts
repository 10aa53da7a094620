import { mergePolygons } from '@/domain/geometry/merge-polygons';
import {
  findLoneFigures,
  mergeFields,
  type LoneFigure,
  type LoneFigureAnswer,
  type MergeAnswer,
} from '@/domain/rules/merged-values';

import { mergeBelongings } from './belongings';
import { propose, remove, upsert, type Command, type RuleRefusal } from './command';
import { standGone } from './stand-gone';

export interface MergeRefusal {
  readonly type: 'notMerged';
  readonly reason: 'noSharedBorder';
}

export interface MergeQuestion {
  readonly type: 'loneFigures';
  readonly figures: readonly LoneFigure[];
  answerWith(answer: LoneFigureAnswer): Command<MergeStop>;
}

type MergeStop = MergeQuestion | MergeRefusal | RuleRefusal;

/** The kept stand keeps its number and treatments, and takes over all else from the other. */
export function mergeStands(
  keptId: string,
  otherId: string,
  answer?: MergeAnswer,
): Command<MergeStop> {
  return (records, { newId }) => {
    const kept = records.get('stand', keptId);
    const other = records.get('stand', otherId);
    if (!kept || !other) return standGone(kept ? otherId : keptId);
    const geometry = kept !== other && mergePolygons(kept.geometry, other.geometry);
    if (!geometry) return { type: 'notMerged', reason: 'noSharedBorder' };
    const figures = answer ? [] : findLoneFigures(records, kept, other);
    if (figures.length > 0) {
      return {
        type: 'loneFigures',
        figures,
        answerWith: (given) => mergeStands(keptId, otherId, given),
      };
    }

    const merge = propose('merge', [
      upsert('stand', keptId, { ...mergeFields(records, kept, other, answer), geometry }),
      ...mergeBelongings({ records, kept, other, geometry, newId }),
      remove('stand', otherId),
    ]);
    return { ...merge, answer };
  };
}

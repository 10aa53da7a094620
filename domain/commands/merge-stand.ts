import groupBy from 'lodash/groupBy';

import { areaHa } from '@/domain/geometry/area';
import { mergePolygons } from '@/domain/geometry/merge-polygons';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { landUseMismatch, scaledToHa, totalHa } from '@/domain/rules/land-use';
import { mergedValues } from '@/domain/rules/merged-values';
import type { Stand } from '@/domain/schema/stand';
import { changedFields, propose, remove, upsert, type Command, type RuleRefusal } from './command';
import { standGone } from './stand-gone';

export interface MergeRefusal {
  readonly type: 'notMerged';
  readonly reason: 'noSharedBorder';
}

/** One row for each class, on the first stand. Rows that added up still do after rounding. */
function addedLandUse(records: PlanRecords, stands: readonly Stand[], mergedHa: number): Change[] {
  const rowsOf = stands.map(({ id }) => records.children('landUseArea', id));
  const addsUp = stands.every((stand, index) => !landUseMismatch(stand, rowsOf[index]));
  const classes = Object.values(groupBy(rowsOf.flat(), 'class'));
  const sums = classes.map((rows) => ({ areaHa: totalHa(rows) }));
  const hectares = scaledToHa(sums, addsUp ? mergedHa : totalHa(sums));
  return classes.flatMap(([first, ...rest], index) => [
    upsert('landUseArea', first.id, { standId: stands[0].id, areaHa: hectares[index] }),
    ...rest.map(({ id }) => remove('landUseArea', id)),
  ]);
}

/** The kept stand keeps its number and treatments, and takes over all else from the other. */
export function mergeStands(keptId: string, otherId: string): Command<MergeRefusal | RuleRefusal> {
  return (records) => {
    const kept = records.get('stand', keptId);
    const other = records.get('stand', otherId);
    if (!kept || !other) return standGone(kept ? otherId : keptId);
    const geometry = kept !== other && mergePolygons(kept.geometry, other.geometry);
    if (!geometry) return { type: 'notMerged', reason: 'noSharedBorder' };

    return propose('merge', [
      upsert('stand', keptId, { ...changedFields(kept, mergedValues(kept, other)), geometry }),
      ...addedLandUse(records, [kept, other], areaHa(geometry)),
      ...(['samplePlot', 'marker'] as const).flatMap((entity) =>
        records.children(entity, otherId).map(({ id }) => upsert(entity, id, { standId: keptId })),
      ),
      ...records
        .children('note', otherId)
        .map(({ id }) => upsert('note', id, { targetId: keptId })),
      ...records.children('treatment', otherId).map(({ id }) => remove('treatment', id)),
      remove('stand', otherId),
    ]);
  };
}

import omit from 'lodash/omit';

import { areaHa } from '@/domain/geometry/area';
import { contains } from '@/domain/geometry/contains';
import { splitPolygon, type SplitRefusal } from '@/domain/geometry/split-polygon';
import type { Change } from '@/domain/records/apply-changes';
import { shareLandUse } from '@/domain/rules/land-use';
import { nextStandNumber } from '@/domain/rules/next-stand-number';
import type { AnyRecord, Entity, Payload } from '@/domain/schema/entities';
import { writableFields } from '@/domain/schema/payload';
import type { Position } from '@/domain/schema/polygon';
import { propose, upsert, type Command, type RuleRefusal } from './command';
import { resizeRows } from './fix-land-use';
import { standGone } from './stand-gone';

/** A new record like `original`, fields that this version does not know included. */
function copy(entity: Entity, original: AnyRecord, entityId: string, changes: Payload): Change {
  const fields = omit(writableFields(entity, original), 'deleted');
  return { entity, entityId, op: 'upsert', payload: { ...fields, ...changes } };
}

/**
 * The larger part keeps id, number and notes. The other gets the next free number, the same
 * values and treatments, its share of the land use, and the plots and markers that lie in it.
 */
export function splitStand(
  standId: string,
  line: readonly Position[],
): Command<SplitRefusal | RuleRefusal> {
  return (records, { newId }) => {
    const stand = records.get('stand', standId);
    if (!stand) return standGone(standId);
    const split = splitPolygon(stand.geometry, line);
    if (split.type === 'notSplit') return split;

    const [larger, smaller] = split.parts;
    const inNewStand = { standId: newId() };
    const rows = records.children('landUseArea', standId);
    const { kept, given } = shareLandUse(stand, rows, [areaHa(larger), areaHa(smaller)]);
    return propose('split', [
      upsert('stand', standId, { geometry: larger }),
      copy('stand', stand, inNewStand.standId, {
        number: nextStandNumber(records.all('stand')),
        geometry: smaller,
        status: stand.status === 'needsReview' ? stand.status : 'inProgress',
      }),
      ...resizeRows(rows, kept),
      ...rows.flatMap((row, index) =>
        given[index] > 0
          ? copy('landUseArea', row, newId(), { ...inNewStand, areaHa: given[index] })
          : [],
      ),
      ...records
        .children('treatment', standId)
        .map((treatment) => copy('treatment', treatment, newId(), inNewStand)),
      ...(['samplePlot', 'marker'] as const).flatMap((entity) =>
        records
          .children(entity, standId)
          .filter(({ lon, lat }) => contains(smaller, [lon, lat]))
          .map(({ id }) => upsert(entity, id, inNewStand)),
      ),
    ]);
  };
}

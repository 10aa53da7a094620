import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import { areaHa } from '@/domain/geometry/area';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { landUseMismatch, scaledToHa, shareLandUse, totalHa } from '@/domain/rules/land-use';
import type { LandUseArea, LandUseFields } from '@/domain/schema/land-use';
import type { Stand } from '@/domain/schema/stand';

import type { Merge, Split } from './belongings';
import { copy, remove, upsert } from './command';

/** Changes that give each row the hectares at its index. */
export function resizeRows(rows: readonly LandUseArea[], hectares: readonly number[]): Change[] {
  return rows.flatMap((row, index) =>
    row.areaHa === hectares[index]
      ? []
      : upsert('landUseArea', row.id, { areaHa: hectares[index] }),
  );
}

export function splitLandUse({ records, stand, parts, newId }: Split): Change[] {
  const rows = records.children('landUseArea', stand.id);
  const partsHa = parts.map(({ geometry }) => areaHa(geometry));
  const [kept, ...given] = shareLandUse(stand, rows, partsHa);
  const largest = maxBy(rows, 'areaHa');
  const copies = parts.slice(1).flatMap(({ id: standId }, part) =>
    rows.flatMap((row, index) => {
      const hectares = given[part][index];
      // A part with no row at all would count as productive forest.
      const isKept = hectares > 0 || (row === largest && !given[part].some(Boolean));
      return isKept ? copy('landUseArea', row, newId(), { standId, areaHa: hectares }) : [];
    }),
  );
  return [...resizeRows(rows, kept), ...copies];
}

type Row = LandUseFields & { readonly id?: string };

/** A stand with no rows counts as all productive forest, and must go on doing so beside one with. */
function rowsOrWholeStand(records: PlanRecords, stand: Stand): Row[] {
  const rows = records.children('landUseArea', stand.id);
  return rows.length > 0
    ? rows
    : [{ standId: stand.id, class: 'productiveForest', areaHa: stand.areaHa }];
}

/** One row for each class, on the kept stand. Rows that added up still do after rounding. */
export function mergeLandUse({ records, kept, other, geometry, newId }: Merge): Change[] {
  const stands = [kept, other];
  const rows = stands.map((stand) => rowsOrWholeStand(records, stand));
  if (!rows.flat().some(({ id }) => id)) return [];
  const addsUp = stands.every((stand, index) => !landUseMismatch(stand, rows[index]));
  const classes = Object.values(groupBy(rows.flat(), 'class'));
  const sums = classes.map((same) => ({ areaHa: totalHa(same) }));
  const hectares = scaledToHa(sums, addsUp ? areaHa(geometry) : totalHa(sums));
  return classes.flatMap((same, index) => {
    const [firstId, ...restIds] = same.flatMap(({ id }) => id ?? []);
    const fields = { standId: kept.id, areaHa: hectares[index] };
    return [
      firstId
        ? upsert('landUseArea', firstId, fields)
        : upsert('landUseArea', newId(), { ...fields, class: 'productiveForest' }),
      ...restIds.map((id) => remove('landUseArea', id)),
    ];
  });
}

import { randomUUID } from 'node:crypto';

import { upsert } from '@/domain/commands/command';
import { areaHa } from '@/domain/geometry/area';
import { insideOnTheLeft, polygonOf } from '@/domain/geometry/ring';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';

import type { Ground } from './outlines';
import type { Row } from './read-cells';
import type { ReadContext, Reading } from './reading';
import { readMix, type SpeciesScale } from './species-shares';

export interface RowContext extends ReadContext {
  readonly speciesScale: SpeciesScale;
  readonly takeFreeNumber: () => string;
}

/** The stands of one row in a GIS table, one per part, each with a land-use row. */
export function readStandRow(row: Row, { outlines }: Ground, context: RowContext): Reading {
  if (row.problems.length > 0) return { problems: row.problems };
  const { planId, now, speciesScale, takeFreeNumber } = context;
  const { landUse = 'productiveForest', number = takeFreeNumber(), ...fields } = row.values;
  const { mix, doubts } = readMix(row, speciesScale);
  const changes = outlines.flatMap((part) => {
    // GeoJSON prefers its rings this way round, and a Shapefile the other.
    const geometry = polygonOf(insideOnTheLeft(part));
    const standId = randomUUID();
    return [
      upsert('stand', standId, {
        status: 'unvisited',
        ...fields,
        number,
        planId,
        geometry,
        speciesMix: mix,
      }),
      upsert('landUseArea', randomUUID(), { standId, class: landUse, areaHa: areaHa(geometry) }),
    ];
  });
  return {
    entries: applyChanges(new PlanRecords(planId), changes, now).ownEntries(),
    doubts: [...row.doubts, ...doubts],
    remarks: [
      ...(row.values.number ? [] : [`It has no number, and became stand ${number}`]),
      ...(outlines.length > 1 ? [`Its ${outlines.length} parts became a stand each`] : []),
    ],
  };
}

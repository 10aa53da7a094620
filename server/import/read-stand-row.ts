import { randomUUID } from 'node:crypto';

import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import round from 'lodash/round';
import sum from 'lodash/sum';
import truncate from 'lodash/truncate';

import { upsert } from '@/domain/commands/command';
import { areaHa } from '@/domain/geometry/area';
import { insideOnTheLeft, polygonOf } from '@/domain/geometry/ring';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import { speciesMixOf } from '@/domain/rules/species-mix';
import { SPECIES } from '@/domain/schema/species';

import { cellsSchema, isEmptyCell } from './cells';
import type { Columns, Field } from './columns';
import { readOutlines } from './outlines';
import type { ReadContext, Reading } from './reading';
import type { SourceFeature } from './source';

/** Shares come as fractions, tenths or percent, and rounding moves their total a little. */
function doubtAboutShares(total: number): string | undefined {
  const isWhole = [1, 10, 100].some((whole) => round(Math.abs(total / whole - 1), 2) <= 0.1);
  if (total === 0 || isWhole) return undefined;
  return `Its species total ${round(total, 2)}, not 10 or 100, and were scaled to 100`;
}

/** The stands of one row in a GIS table, one per part, each with a land-use row. */
export function readStandRow(
  { properties, geometry }: SourceFeature,
  columns: Columns,
  { planId, now, toDegrees }: ReadContext,
): Reading {
  const cells = omitBy(
    mapValues(columns, (column) => column && properties[column]),
    isEmptyCell,
  );
  const values = cellsSchema.safeParse(cells);
  const outlines = readOutlines(geometry, toDegrees);
  const problems = (values.error?.issues ?? []).map(({ path, message }) => {
    const field = path[0] as Field;
    return `${columns[field]} ${truncate(JSON.stringify(cells[field]))} ${message}`;
  });
  if (!('number' in cells)) problems.push(`${columns.number} is empty, and a stand needs a number`);
  if (typeof outlines === 'string') return { problems: [...problems, outlines] };
  if (!values.success || problems.length > 0) return { problems };

  const { landUse = 'productiveForest', status = 'unvisited', ...fields } = values.data;
  const shares = pick(fields, SPECIES);
  const speciesMix =
    fields.speciesMix ?? speciesMixOf(mapValues(shares, (share = 0) => Math.round(share * 100)));
  const edits = outlines.flatMap((part) => {
    // GeoJSON prefers its rings this way round, and a Shapefile the other.
    const outline = polygonOf(insideOnTheLeft(part));
    const standId = randomUUID();
    return [
      upsert('stand', standId, {
        ...omit(fields, SPECIES),
        planId,
        geometry: outline,
        speciesMix,
        status,
      }),
      upsert('landUseArea', randomUUID(), { standId, class: landUse, areaHa: areaHa(outline) }),
    ];
  });
  return {
    entries: applyChanges(new PlanRecords(planId), edits, now).ownEntries(),
    doubt: doubtAboutShares(sum(Object.values(shares))),
  };
}

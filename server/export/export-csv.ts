import { stringify } from 'csv-stringify/sync';
import compact from 'lodash/compact';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';

import type { PlanRecords } from '@/domain/records/plan-records';
import { byLatestWork } from '@/domain/rules/completed-work';
import { measureVolumeM3, readProductiveHa } from '@/domain/rules/productive-area';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import { percentOf } from '@/domain/rules/species-mix';
import { measureSteps, type MeasuredStep } from '@/domain/rules/treatment-steps';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { CompletedTreatment } from '@/domain/schema/completed-treatment';
import { LAND_USE_CLASSES } from '@/domain/schema/land-use';
import { SPECIES } from '@/domain/schema/species';
import { STAND_FIGURES, type Stand } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';
import { withUnknown } from '@/domain/schema/unknown-values';

import { listNotes, type LoadedPlan } from './load-plan';

type Cell = string | number | null | undefined;
type Column = readonly [heading: string, cellOf: (stand: Stand, records: PlanRecords) => Cell];

const hectares = (area: number): string => area.toFixed(2).replace('.', ',');

function describeTreatment({
  category,
  plannedYear,
  season,
  priority,
  areaSharePct,
  comment,
}: Treatment): string {
  return compact([
    category,
    plannedYear,
    season,
    `priority ${priority}`,
    `${areaSharePct}%`,
    comment,
  ]).join(', ');
}

const describeWood = (removedM3: number | null | undefined): string | false =>
  typeof removedM3 === 'number' && `${roundCleanly(removedM3, 0)} m³sk`;

function describeStep(step: MeasuredStep): string {
  const { category, year, yearsAfter, season, areaHa, removalPct, removedM3 } = step;
  return compact([
    category,
    year ?? (yearsAfter > 0 && `+${yearsAfter} years`),
    season,
    `${hectares(areaHa)} ha`,
    removalPct && `removal ${removalPct}%`,
    describeWood(removedM3),
  ]).join(', ');
}

function describeWork({ category, year, areaHa, removedM3, comment }: CompletedTreatment): string {
  const facts = [category, year, `${hectares(areaHa)} ha`, describeWood(removedM3), comment];
  return compact(facts).join(', ');
}

const listTreatments = (stand: Stand, records: PlanRecords): Treatment[] =>
  byUrgency(records.children('treatment', stand.id));

// New columns go last, so that a spreadsheet finds the older ones in their places.
const [LAST_FIGURES, FIRST_FIGURES] = partition(without(STAND_FIGURES, 'earlierFigures'), (name) =>
  ['growthM3ha', 'inventoryYear', 'parcel', 'terrain'].includes(name),
).map((names) => names.map((name): Column => [name, (stand) => stand[name]]));

const listColumns = ({ stands, records: all }: LoadedPlan): Column[] => [
  ['number', (stand) => stand.number],
  ['areaHa', (stand) => hectares(stand.areaHa)],
  ['status', (stand) => stand.status],
  ...FIRST_FIGURES,
  ...withUnknown(
    SPECIES,
    stands.flatMap(({ speciesMix }) => speciesMix ?? []).map((share) => share.species),
  ).map((species): Column => [species, ({ speciesMix }) => percentOf(species, speciesMix)]),
  ...withUnknown(
    LAND_USE_CLASSES,
    all.all('landUseArea').map((row) => row.class),
  ).map((landUse): Column => [
    `${landUse}Ha`,
    ({ id }, records) => {
      const rows = records.children('landUseArea', id).filter((row) => row.class === landUse);
      return hectares(sumBy(rows, 'areaHa'));
    },
  ]),
  [
    'treatments',
    (stand, records) => listTreatments(stand, records).map(describeTreatment).join(' | '),
  ],
  ['notes', ({ id }, records) => listNotes(records, id).join(' | ')],
  ['productiveHa', (stand, records) => hectares(readProductiveHa(records, stand))],
  [
    'volumeM3',
    (stand, records) => measureVolumeM3(stand, readProductiveHa(records, stand))?.toFixed(0),
  ],
  ...LAST_FIGURES,
  [
    'steps',
    (stand, records) =>
      listTreatments(stand, records)
        .filter(({ category }) => category !== 'noAction')
        .flatMap((treatment) => measureSteps(treatment, stand, readProductiveHa(records, stand)))
        .map(describeStep)
        .join(' | '),
  ],
  [
    'completedTreatments',
    ({ id }, records) =>
      byLatestWork(records.children('completedTreatment', id)).map(describeWork).join(' | '),
  ],
  ['earlierFigures', (stand) => stand.earlierFigures],
];

/** The stand table as Swedish Excel opens it: a byte-order mark, semicolons and decimal commas. */
export function exportCsv(plan: LoadedPlan): string {
  const { records, stands } = plan;
  const columns = listColumns(plan);
  const rows = stands.map((stand) => columns.map(([, cellOf]) => cellOf(stand, records)));
  return stringify([columns.map(([heading]) => heading), ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    // Otherwise a lone line feed goes unquoted, and the rest of that text starts a row of its own.
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { number: (value) => String(value).replace('.', ',') },
  });
}

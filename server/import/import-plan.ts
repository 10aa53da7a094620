import { randomUUID } from 'node:crypto';

import compact from 'lodash/compact';
import noop from 'lodash/noop';
import truncate from 'lodash/truncate';

import type { Entry } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';
import { UserError } from '@/server/user-error';

import { isEmptyCell } from './cells';
import { matchColumns, type Columns } from './columns';
import { findOverlaps } from './find-overlaps';
import { exportedEntityOf, readExportedFeature, readPlanNotes } from './read-exported';
import { readStandRow } from './read-stand-row';
import type { Reading } from './reading';
import type { Source, SourceFeature } from './source';

export interface ImportOptions {
  /** Each as `field=COLUMN`. */
  readonly columnChoices?: readonly string[];
  /** Called as a stage begins. What it returns is called after each of the stage's steps. */
  readonly onStage?: (name: string, steps: number) => () => void;
}

export interface ImportedPlan {
  readonly id: string;
  readonly entries: readonly Entry[];
  readonly columns: Columns;
  readonly ignoredColumns: readonly string[];
  /** One line per stand that a planner should look at. */
  readonly warnings: readonly string[];
}

export const standsAmong = (entries: readonly Entry[] = []): Stand[] =>
  entries.flatMap(({ entity, record }) => (entity === 'stand' ? [record as Stand] : []));

function featureName({ properties }: SourceFeature, index: number, columns: Columns): string {
  const number = properties[columns.number ?? 'number'];
  return `Feature ${index + 1}${isEmptyCell(number) ? '' : ` (stand ${truncate(String(number))})`}`;
}

function refuseProblems(readings: readonly (Reading & { name: string })[]): void {
  const lines = readings.flatMap(({ name, problems }) =>
    problems?.length ? [`${name}: ${problems.join('; ')}`] : [],
  );
  if (lines.length > 0) throw new UserError(['Nothing was imported.', ...lines].join('\n'));
}

/** The records of a new plan, or a refusal that lists every bad feature. */
export function importPlan(
  { features, toDegrees, plan }: Source,
  { columnChoices = [], onStage = () => noop }: ImportOptions = {},
): ImportedPlan {
  if (features.length === 0 && !plan) throw new UserError('The file holds no features');
  const rows = features.filter((feature) => !exportedEntityOf(feature));
  const names = [...new Set(rows.flatMap(({ properties }) => Object.keys(properties)))];
  const columns = rows.length > 0 ? matchColumns(names, columnChoices) : {};

  const ids = features.map(() => randomUUID());
  const standIds = new Map(
    features.flatMap((feature, index) =>
      exportedEntityOf(feature) === 'stand' ? [[feature.properties.id, ids[index]] as const] : [],
    ),
  );
  const context = { planId: randomUUID(), now: new Date().toISOString(), toDegrees, standIds };
  const featureRead = onStage('Reading features', features.length);
  const readings = features.map((feature, index) => {
    const entity = exportedEntityOf(feature);
    const reading = entity
      ? readExportedFeature(feature, { entity, id: ids[index] }, context)
      : readStandRow(feature, columns, context);
    featureRead();
    return { ...reading, name: featureName(feature, index, columns), exported: Boolean(entity) };
  });
  readings.push({ ...readPlanNotes(plan ?? {}, context), name: 'The plan', exported: true });
  refuseProblems(readings);

  const stands = readings.flatMap((reading) => standsAmong(reading.entries));
  const overlaps = findOverlaps(stands, onStage('Looking for overlaps', stands.length));
  const warnings: string[] = [];
  const entries = readings.flatMap(({ entries: own = [], doubt, name, exported }) =>
    own.map((entry): Entry => {
      const doubts =
        entry.entity === 'stand' ? compact([doubt, overlaps.get(entry.record.id)]) : [];
      if (doubts.length === 0) return entry;
      // An exported stand keeps the status that its planner gave it.
      warnings.push(`${name}: ${doubts.join('; ')}${exported ? '' : '. Marked needsReview'}`);
      return exported ? entry : { ...entry, record: { ...entry.record, status: 'needsReview' } };
    }),
  );
  const ignoredColumns = names.filter((name) => !Object.values(columns).includes(name));
  return { id: context.planId, entries, columns, ignoredColumns, warnings };
}

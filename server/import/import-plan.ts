import { randomUUID } from 'node:crypto';

import noop from 'lodash/noop';
import partition from 'lodash/partition';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';

import { deriveIds } from '@/domain/records/derive-ids';
import type { Entry } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';
import { UserError } from '@/server/user-error';

import { isEmptyCell } from './cells';
import { exportReader, tableReader, type FeatureReader } from './feature-readers';
import { findOverlaps } from './find-overlaps';
import { partsOf } from './geometry-parts';
import { readGrounds } from './outlines';
import { exportedEntityOf, readPlanNotes } from './read-exported';
import { recordsAmong } from './reading';
import { noteOnLostStands, refuseProblems, review, type NamedReading } from './review-readings';
import { columnsOf, type Source, type SourceFeature } from './source';

export interface ImportOptions {
  /** Each as `field=COLUMN`. */
  readonly columnChoices?: readonly string[];
  /** Called as a stage begins. What it returns is called after each of the stage's steps. */
  readonly onStage?: (name: string, steps: number) => () => void;
}

export interface ImportedPlan {
  readonly id: string;
  readonly entries: readonly Entry[];
  readonly usedColumns: FeatureReader['uses'];
  readonly ignoredColumns: readonly string[];
  /** One line per feature that was repaired, left out, numbered or marked for review. */
  readonly warnings: readonly string[];
}

export const standsAmong = (entries: readonly Entry[] = []): Stand[] =>
  recordsAmong('stand', entries);

function numberOf({ properties }: SourceFeature, { uses }: FeatureReader): string | undefined {
  const use = uses.find(({ field }) => field === 'number');
  const number = use && properties[use.column];
  return isEmptyCell(number) ? undefined : truncate(String(number));
}

/** The records of a new plan, or a refusal that lists every bad feature. */
export async function importPlan(
  { features, plan }: Source,
  { columnChoices = [], onStage = () => noop }: ImportOptions = {},
): Promise<ImportedPlan> {
  // Ids in rising order fill the database's indexes page by page, and random ones rewrite them all.
  const newId = deriveIds(randomUUID());
  const context = { planId: randomUUID(), now: new Date().toISOString(), newId };
  const [exported, rows] = partition(features, exportedEntityOf);
  const ofExport = exportReader(exported, Boolean(plan), context);
  const numbersInUse = exported.flatMap((feature) => numberOf(feature, ofExport) ?? []);
  const ofTable = tableReader(rows, { choices: columnChoices, numbersInUse }, context);

  const geometries = features.map(({ geometry }) => geometry);
  const grounds = await readGrounds(geometries, onStage('Checking outlines', features.length));
  const featureRead = onStage('Reading features', features.length);
  const readings = features.map((feature, index): NamedReading => {
    const [ground, reader] = [grounds[index], exportedEntityOf(feature) ? ofExport : ofTable];
    const { problems = [], remarks = [], doubts = [], entries } = reader.read(feature, ground);
    const number = numberOf(feature, reader);
    const isLost = !entries && partsOf(feature.geometry, 'Point').length === 0;
    featureRead();
    return {
      entries,
      doubts: [...ground.doubts, ...doubts],
      problems: [...problems, ...ground.problems],
      remarks: [...ground.remarks, ...remarks],
      name: `Feature ${index + 1}${number ? ` (stand ${number})` : ''}`,
      isExported: reader === ofExport,
      lostNumber: isLost ? number : undefined,
    };
  });
  readings.push({ ...readPlanNotes(plan ?? {}, context), name: 'The plan', isExported: true });
  refuseProblems(readings);

  const stands = readings.flatMap(({ entries }) => standsAmong(entries));
  if (stands.length === 0 && !plan) throw new UserError('The file holds no polygons');
  const overlaps = findOverlaps(stands, onStage('Looking for overlaps', stands.length));
  const reviewed = readings.map((reading) => review(reading, overlaps, context));
  const usedColumns = uniqBy([...ofTable.uses, ...ofExport.uses], 'column');
  return {
    id: context.planId,
    entries: [
      ...reviewed.flatMap(({ entries }) => entries),
      ...noteOnLostStands(readings, context),
    ],
    usedColumns,
    ignoredColumns: columnsOf(features).filter(
      (name) => !usedColumns.some(({ column }) => column === name),
    ),
    warnings: [
      ...ofTable.remarks,
      ...ofExport.remarks,
      ...reviewed.flatMap(({ warnings }) => warnings),
    ],
  };
}

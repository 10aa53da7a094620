import { randomUUID } from 'node:crypto';

import noop from 'lodash/noop';
import partition from 'lodash/partition';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { deriveIds } from '@/domain/records/derive-ids';
import { parentOf, type Entry } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';
import { UserError } from '@/server/user-error';

import { isEmptyCell } from './cells';
import { DOUBTS, reviewNote, type Doubt } from './doubts';
import { exportReader, tableReader, type FeatureReader } from './feature-readers';
import { findOverlaps } from './find-overlaps';
import { partsOf } from './geometry-parts';
import { readGrounds } from './outlines';
import { exportedEntityOf, readPlanNotes } from './read-exported';
import { recordsAmong, type ReadContext, type Reading } from './reading';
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

interface NamedReading extends Reading {
  readonly name: string;
  readonly isExported: boolean;
  /** The number of a stand that had no ground to stand on. */
  readonly lostNumber?: string;
}

export const standsAmong = (entries: readonly Entry[] = []): Stand[] =>
  recordsAmong('stand', entries);

function numberOf({ properties }: SourceFeature, { uses }: FeatureReader): string | undefined {
  const use = uses.find(({ field }) => field === 'number');
  const number = use && properties[use.column];
  return isEmptyCell(number) ? undefined : truncate(String(number));
}

function refuseProblems(readings: readonly NamedReading[]): void {
  const lines = readings.flatMap(({ name, problems }) =>
    problems?.length ? [`${name}: ${problems.join('; ')}`] : [],
  );
  if (lines.length > 0) throw new UserError(['Nothing was imported.', ...lines].join('\n'));
}

/** A plot, symbol or line holds no notes, so its doubts go to its stand or the plan. */
function noteOnOther(
  { entity, record }: Entry,
  doubts: readonly Doubt[],
  context: ReadContext,
): Entry[] {
  const parent = parentOf(entity, record) ?? { entity: 'plan', id: context.planId };
  const target = entity === 'marker' ? { entity, id: record.id } : parent;
  return reviewNote({ targetType: target.entity, targetId: target.id }, doubts, context);
}

/** A reading's records, with its doubtful stands marked and explained, and its line in the report. */
function review(
  { entries = [], doubts = [], remarks = [], name, isExported }: NamedReading,
  overlaps: ReadonlyMap<string, Doubt>,
  context: ReadContext,
): { entries: Entry[]; warnings: string[] } {
  const said = [...remarks, ...doubts.map(({ en }) => en)];
  let isMarked = false;
  const reviewed = entries.flatMap((entry): Entry[] => {
    if (entry.entity !== 'stand') return [entry];
    const overlap = overlaps.get(entry.record.id);
    if (overlap) said.push(overlap.en);
    // An exported stand's overlap is old news, so it keeps the status that its planner gave it.
    const reasons = overlap && !isExported ? [...doubts, overlap] : doubts;
    if (reasons.length === 0) return [entry];
    isMarked = true;
    return [
      { ...entry, record: { ...entry.record, status: 'needsReview' } },
      ...reviewNote({ targetType: 'stand', targetId: entry.record.id }, reasons, context),
    ];
  });
  if (!isMarked && doubts.length > 0 && entries.length > 0) {
    reviewed.push(...noteOnOther(entries[0], doubts, context));
  }
  const line = `${name}: ${uniq(said).join('; ')}${isMarked ? '. Marked needsReview' : ''}`;
  return { entries: reviewed, warnings: said.length > 0 ? [line] : [] };
}

function noteOnLostStands(readings: readonly NamedReading[], context: ReadContext): Entry[] {
  const numbers = readings.flatMap(({ lostNumber }) => lostNumber ?? []);
  if (numbers.length === 0) return [];
  const plan = { targetType: 'plan', targetId: context.planId } as const;
  return reviewNote(plan, [DOUBTS.noGround(numbers.join(', '))], context);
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

import uniq from 'lodash/uniq';

import { parentOf, type Entry } from '@/domain/schema/entities';
import { UserError } from '@/server/user-error';

import { DOUBTS, reviewNote, type Doubt } from './doubts';
import type { ReadContext, Reading } from './reading';

export interface NamedReading extends Reading {
  readonly name: string;
  readonly isExported: boolean;
  /** The number of a stand that had no ground to stand on. */
  readonly lostNumber?: string;
}

export function refuseProblems(readings: readonly NamedReading[]): void {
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
export function review(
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

export function noteOnLostStands(readings: readonly NamedReading[], context: ReadContext): Entry[] {
  const numbers = readings.flatMap(({ lostNumber }) => lostNumber ?? []);
  if (numbers.length === 0) return [];
  const plan = { targetType: 'plan', targetId: context.planId } as const;
  return reviewNote(plan, [DOUBTS.noGround(numbers.join(', '))], context);
}

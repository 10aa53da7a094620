import { contains } from '@/domain/geometry/contains';
import { splitPolygon, type SplitRefusal } from '@/domain/geometry/split-polygon';
import { applyChanges, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Figures } from '@/domain/rules/figures-after-work';
import { sortFollowUps } from '@/domain/rules/treatment-steps';
import type { CompletedTreatmentFields } from '@/domain/schema/completed-treatment';
import type { Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import type { Treatment, TreatmentFields } from '@/domain/schema/treatment';

import { copy, propose, remove, upsert, type Command, type RuleRefusal } from './command';
import { divideStand } from './split-stand';
import { standGone } from './stand-gone';

/** The side of a line that holds the point `at`. */
export interface WorkedPart {
  readonly line: readonly Position[];
  readonly at: Position;
}

/** A treatment as the planner saw it, with the `buildProposalKey` that it had then. */
export interface SeenTreatment {
  readonly treatment: Treatment;
  readonly key: string;
}

export interface CarriedOut {
  readonly standId: string;
  /** Without one, the work was never proposed. */
  readonly proposal?: SeenTreatment;
  readonly part?: WorkedPart;
  readonly work: Omit<CompletedTreatmentFields, 'standId' | 'proposalKey' | 'recordedAt'>;
  /** Those that change, in the stand or in the part. */
  readonly figures: Figures;
}

/** The first follow-up as a proposal. Its years count from when the work was really done. */
export function proposeNextStep(
  treatment: TreatmentFields,
  year: number,
): Partial<TreatmentFields> | undefined {
  const [next, ...later] = sortFollowUps(treatment);
  if (!next) return undefined;
  return {
    category: next.category,
    season: next.season,
    plannedYear: year + next.yearsAfter,
    removalPct: next.removalPct ?? null,
    comment: null,
    followUps: later.map((step) => ({ ...step, yearsAfter: step.yearsAfter - next.yearsAfter })),
  };
}

export interface DividedStand {
  readonly changes: readonly Change[];
  /** The plan after them. */
  readonly records: PlanRecords;
  readonly part: Stand;
}

/** The part becomes a new stand. The largest of the rest keeps the number. */
export function splitOffPart(
  records: PlanRecords,
  stand: Stand,
  { line, at }: WorkedPart,
  newId: () => string,
): DividedStand | SplitRefusal {
  const split = splitPolygon(stand.geometry, line);
  if (split.type === 'notSplit') return split;
  const outline = split.parts.find((each) => contains(each, at));
  if (!outline) return { type: 'notSplit', reason: 'missesStand', at };
  const [kept, ...others] = split.parts.filter((each) => each !== outline);
  const changes = divideStand(records, stand, [kept, outline, ...others], newId);
  const divided = applyChanges(records, changes, stand.updatedAt);
  return { changes, records: divided, part: divided.get('stand', changes[1].entityId) as Stand };
}

function passOnInPart(
  { changes, part }: DividedStand,
  { proposal, work }: CarriedOut,
  newId: () => string,
): readonly Change[] {
  const treatment = proposal?.treatment;
  // The part is all of the treatment's ground, so the stand's other treatments lie elsewhere.
  if (!treatment && work.category !== 'finalFelling') return changes;
  const rest = changes.filter(
    ({ entity, payload }) => entity !== 'treatment' || payload?.standId !== part.id,
  );
  const next = treatment && proposeNextStep(treatment, work.year);
  if (!next) return rest;
  const own = { ...next, standId: part.id, areaSharePct: 100 };
  return [...rest, copy('treatment', treatment, newId(), own)];
}

/** Records the work, updates the stand, and makes the first follow-up the proposal. */
export function carryOut(input: CarriedOut): Command<SplitRefusal | RuleRefusal> {
  const { standId, proposal, part, work, figures } = input;
  const treatment = proposal?.treatment;
  return (records, { newId, now }) => {
    const twin = records
      .children('completedTreatment', standId)
      .find(({ proposalKey }) => !!proposal && proposalKey === proposal.key);
    if (twin) {
      const violation = { rule: 'recordedTwice', entityId: standId, otherId: twin.id } as const;
      return { type: 'violation', violation };
    }
    const record = (id: string): Change =>
      upsert('completedTreatment', newId(), {
        ...work,
        standId: id,
        recordedAt: now(),
        ...(proposal && { proposalKey: proposal.key }),
      });
    const stand = records.get('stand', standId);
    if (!part) {
      const next = treatment && proposeNextStep(treatment, work.year);
      const passedOn = (id: string): Change =>
        next ? upsert('treatment', id, next) : remove('treatment', id);
      // With a status the stand is always in the action, which then meets a colleague's split.
      const status = stand?.status === 'needsReview' ? stand.status : 'inProgress';
      return propose('edit', [
        record(standId),
        ...(treatment ? [passedOn(treatment.id)] : []),
        upsert('stand', standId, { ...figures, status }),
      ]);
    }

    if (!stand) return standGone(standId);
    const divided = splitOffPart(records, stand, part, newId);
    if ('type' in divided) return divided;
    return propose('splitOffWork', [
      ...passOnInPart(divided, input, newId),
      upsert('stand', divided.part.id, figures),
      record(divided.part.id),
    ]);
  };
}

export function editCompletedWork(id: string, values: Partial<CarriedOut['work']>): Command {
  return () => propose('edit', [upsert('completedTreatment', id, values)]);
}

export function deleteCompletedWork(id: string): Command {
  return () => propose('delete', [remove('completedTreatment', id)]);
}

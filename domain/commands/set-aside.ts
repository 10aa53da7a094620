import { applyChanges, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { listNewCutsInNo } from '@/domain/rules/cuts-in-no';
import { hasCut, removesWood } from '@/domain/rules/treatment-steps';
import type { Stand } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';

import { isAction, upsert, type Action, type Command } from './command';
import { removeSteps } from './remove-steps';

/** A stand that would be NO, or take over NO ground, and have a felling or thinning. */
export interface SetAsideQuestion {
  readonly type: 'cutInNo';
  readonly kind: Action['kind'];
  readonly stand: Stand;
  /** The stand that is NO. In a merge, it may be the one that is taken over. */
  readonly setAside: Stand;
  readonly treatments: readonly Treatment[];
}

/** The treatments whose cuts the planner agreed to remove, or the stand's new goal class. */
export type SetAsideAnswer =
  | { readonly mayRemove: readonly string[] }
  | { readonly goalClass: Exclude<Stand['goalClass'], 'NO'> };

/** By the id of the question's stand. */
export type SetAsideAnswers = Readonly<Record<string, SetAsideAnswer>>;

const mayClash = ({ entity, op, payload }: Change): boolean =>
  entity === 'treatment' || (entity === 'stand' && (op === 'delete' || !!payload?.goalClass));

function listClashes({ kind, changes }: Action, before: PlanRecords): SetAsideQuestion[] {
  // Undo puts back exactly what was there.
  if (kind === 'undo' || !changes.some(mayClash)) return [];
  const after = applyChanges(before, changes, '');
  const askAbout = (stand: Stand, setAside = stand): SetAsideQuestion[] => {
    const treatments = after.children('treatment', stand.id).filter(hasCut);
    return treatments.length > 0 ? [{ type: 'cutInNo', kind, stand, setAside, treatments }] : [];
  };
  const [kept, other] = changes
    .filter(({ entity }) => kind === 'merge' && entity === 'stand')
    .map(({ entityId }) => before.get('stand', entityId));
  if (kept && other?.goalClass === 'NO') return askAbout(kept, other);
  return listNewCutsInNo(before, after, changes).flatMap((stand) => askAbout(stand));
}

function settle(
  { stand, treatments }: SetAsideQuestion,
  answer: SetAsideAnswer | undefined,
): Change[] | undefined {
  if (!answer) return undefined;
  if ('goalClass' in answer) return [upsert('stand', stand.id, answer)];
  if (treatments.some(({ id }) => !answer.mayRemove.includes(id))) return undefined;
  const removals = treatments.map((treatment) => removeSteps(treatment, removesWood));
  return [upsert('stand', stand.id, { goalClass: 'NO' }), ...removals];
}

/** Asks before any command brings NO and a cut together, and adds the answer to its action. */
export function keepCutsOutOfNo<Stop extends { type: string }>(
  command: Command<Stop>,
  answers: SetAsideAnswers = {},
): Command<Stop | SetAsideQuestion> {
  return (records, environment) => {
    const outcome = command(records, environment);
    if (!isAction(outcome)) return outcome;
    const changes = [...outcome.changes];
    for (const clash of listClashes(outcome, records)) {
      const settled = settle(clash, answers[clash.stand.id]);
      if (!settled) return clash;
      changes.push(...settled);
    }
    return { ...outcome, changes };
  };
}

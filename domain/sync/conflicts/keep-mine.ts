import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import type { Environment } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { findViolation } from '@/domain/rules/find-violation';
import type { Polygon } from '@/domain/schema/polygon';
import type { Consequence } from '@/domain/sync/consequence';
import { adjustToOutlines, listPlaced, renumberNewStands } from '@/domain/sync/crossed-work';
import { keepHectares } from '@/domain/sync/keep-hectares';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';
import type { ConflictCard } from './cards';
import { compare, type Comparison } from './compare';
import { fitFiguresToYear } from './figures-year';
import { reviveDeleted } from './inherit';
import { sumActions, type Mine } from './my-changes';
import { findMerged } from './redo-actions';
import { partiesTo, repair, type RepairContext } from './repairs';
import { ResolutionDraft } from './resolution-draft';
import { dropRepeatedWork, fitWorkToGround, markRivalCuts } from './work-once';

/** Far more than any real clash needs; it only guards against two repairs undoing each other. */
const MAX_REPAIRS = 500;

export interface KeepMineOptions {
  readonly view: LocalView;
  /** The copy under the pending actions only. */
  readonly base: LocalView;
  readonly otherCards: readonly ConflictCard[];
  /** Whether the choice is "Adjust mine to fit". */
  readonly isFitting?: boolean;
  readonly environment: Environment;
}

export interface KeepMinePlan {
  readonly replaced: readonly QueuedAction[];
  readonly mine: Mine;
  readonly yielding: RepairContext['yielding'];
  readonly changes: readonly Change[];
  readonly consequences: readonly Consequence[];
  /** The plan after those changes. */
  readonly result: PlanRecords;
}

/** Repairs the draft until it breaks no rule or no repair helps. Answers the records involved. */
function fit(draft: ResolutionDraft, context: Omit<RepairContext, 'draft' | 'result'>): string[] {
  const involved: string[] = [];
  for (let round = 0; round < MAX_REPAIRS; round++) {
    const result = draft.result();
    const violation = findViolation(draft.base, result);
    if (!violation) break;
    involved.push(...partiesTo(violation, result));
    const before = draft.changes;
    repair(violation, { ...context, draft, result });
    if (isEqual(draft.changes, before)) break;
  }
  return involved;
}

function adjustToColleagues(draft: ResolutionDraft, actions: readonly QueuedAction[]): void {
  const seenOutlines = new Map<string, Polygon>();
  for (const { entity, entityId, serverBefore } of changesOf(actions).reverse())
    if (entity === 'stand' && serverBefore?.geometry)
      seenOutlines.set(entityId, serverBefore.geometry as Polygon);
  draft.adjust(adjustToOutlines(draft.result(), listPlaced(actions), seenOutlines));

  const result = draft.result();
  const rivals = draft.base.all('stand').filter(({ id }) => result.get('stand', id));
  draft.adjust(renumberNewStands(result, actions, rivals));
}

function tellLosses(draft: ResolutionDraft, comparisons: readonly Comparison[]): void {
  for (const { entity, id, server, serverBefore: from, theirs } of comparisons) {
    if (theirs === 'lost' && !isEmpty(from))
      draft.tell({ type: 'loseTheirs', entity, id, from, to: pick(server, Object.keys(from)) });
  }
}

/** Completed work is shared out with its ground, also a colleague's record that I never saw. */
function tellSharedWork(draft: ResolutionDraft, actions: readonly QueuedAction[]): void {
  const ownIds = new Set(changesOf(actions).map(({ entityId }) => entityId));
  for (const { entity, entityId, payload } of draft.changes) {
    const work = entity === 'completedTreatment' && draft.base.get(entity, entityId);
    if (work && !ownIds.has(entityId) && !payload?.recordedAt)
      draft.set(entity, work, pick(payload, 'areaHa', 'removedM3'));
  }
}

/** A card that breaks no rule does not ask whose side gives way, so an earlier answer stands. */
function wasFitted(actions: readonly QueuedAction[]): boolean {
  return (
    actions.some(({ kept, answer }) => kept && answer === 'mine') &&
    !changesOf(actions).some(({ refusal }) => refusal?.violation)
  );
}

/**
 * One action that carries the actions' changes onto the server's present records, repaired to fit
 * the rules. A repair that involves another card's record takes that card along.
 */
export function planKeepMine(
  replaced: readonly QueuedAction[],
  options: KeepMineOptions,
): KeepMinePlan {
  const { view, base, otherCards, isFitting, environment } = options;
  const yielding = isFitting || wasFitted(replaced) ? 'mine' : 'theirs';
  const mine = sumActions(replaced, base.records);
  const { actions } = mine;
  const draft = new ResolutionDraft(base.records, mine.changes, environment.now());
  const created = changesOf(actions).filter(({ before }) => !before);
  reviveDeleted(draft, new Set(created.map(({ entityId }) => entityId)));
  const merges = actions.map(findMerged).filter((pair) => pair !== undefined);
  const mergedInto = new Map(merges.map(([keptId, otherId]) => [otherId, keptId]));
  dropRepeatedWork(draft, yielding);
  draft.adjust(keepHectares(draft.result(), actions, base.records));
  const parties = fit(draft, { yielding, environment, mergedInto });
  fitWorkToGround(draft);
  markRivalCuts(draft);
  fitFiguresToYear(draft, actions);
  adjustToColleagues(draft, actions);
  tellSharedWork(draft, actions);
  tellLosses(draft, compare(mine, view));

  const { changes, consequences } = draft;
  const involved = new Set([...parties, ...changes.map(({ entityId }) => entityId)]);
  const joined = otherCards.find(
    (card) =>
      !card.waiting && changesOf(card.actions).some(({ entityId }) => involved.has(entityId)),
  );
  if (!joined) return { replaced, mine, yielding, changes, consequences, result: draft.result() };

  const plan = planKeepMine(sortBy([...replaced, ...joined.actions], 'seq'), {
    ...options,
    otherCards: otherCards.filter((card) => card !== joined),
  });
  const joins = compare(sumActions(joined.actions, base.records), view).map(
    (comparison): Consequence => ({
      type: 'join',
      ...pick(comparison, 'entity', 'id'),
      comparison,
    }),
  );
  return { ...plan, consequences: [...joins, ...plan.consequences] };
}

import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { Environment } from '@/domain/commands/command';
import type { PlanRecords } from '@/domain/records/plan-records';
import { listNewCutsInNo } from '@/domain/rules/cuts-in-no';
import { findViolation } from '@/domain/rules/find-violation';
import {
  adjustToOutlines,
  listFirstOutlines,
  listPlaced,
  markForReview,
  renumberNewStands,
} from '@/domain/sync/crossed-work';
import { keepHectares } from '@/domain/sync/keep-hectares';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';
import { fitFiguresToYear } from './figures-year';
import { reviveDeleted } from './inherit';
import type { Mine } from './my-changes';
import { findMerged } from './redo-actions';
import { partiesTo, repair, type RepairContext } from './repairs';
import { ResolutionDraft } from './resolution-draft';
import { dropRepeatedWork, fitWorkToGround, markRivalCuts } from './work-once';

/** Far more than any real clash needs; it only guards against two repairs undoing each other. */
const MAX_REPAIRS = 500;

export interface Fitted {
  readonly draft: ResolutionDraft;
  readonly yielding: RepairContext['yielding'];
  /** The records that it changes, or that had a part in a repair. */
  readonly involvedIds: ReadonlySet<string>;
}

/** Repairs the draft until it breaks no rule or no repair helps. Answers the records involved. */
function repairAll(
  draft: ResolutionDraft,
  context: Omit<RepairContext, 'draft' | 'result'>,
): string[] {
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
  const seenOutlines = new Map(listFirstOutlines(actions, 'serverBefore'));
  draft.adjust(adjustToOutlines(draft.result(), listPlaced(actions), seenOutlines));

  const result = draft.result();
  const rivals = draft.base.all('stand').filter(({ id }) => result.get('stand', id));
  draft.adjust(renumberNewStands(result, actions, rivals));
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

/** My changes on the server's present records, made to fit the rules and my colleagues' work. */
export function fitMine(
  { actions, changes }: Mine,
  base: PlanRecords,
  yielding: Fitted['yielding'],
  environment: Environment,
): Fitted {
  const draft = new ResolutionDraft(base, changes, environment.now());
  const created = changesOf(actions).filter(({ before }) => !before);
  reviveDeleted(draft, new Set(created.map(({ entityId }) => entityId)));
  const merges = actions.map(findMerged).filter((pair) => pair !== undefined);
  const mergedInto = new Map(merges.map(([keptId, otherId]) => [otherId, keptId]));
  dropRepeatedWork(draft, yielding);
  draft.adjust(keepHectares(draft.result(), actions, base));
  const parties = repairAll(draft, { yielding, environment, mergedInto });
  fitWorkToGround(draft);
  markRivalCuts(draft);
  draft.adjust(listNewCutsInNo(base, draft.result(), draft.changes).flatMap(markForReview));
  fitFiguresToYear(draft, actions);
  adjustToColleagues(draft, actions);
  tellSharedWork(draft, actions);
  const involvedIds = new Set([...parties, ...draft.changes.map(({ entityId }) => entityId)]);
  return { draft, yielding, involvedIds };
}

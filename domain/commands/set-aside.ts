import takeWhile from 'lodash/takeWhile';

import type { Change } from '@/domain/records/apply-changes';
import { hasCut, removesWood, sortFollowUps } from '@/domain/rules/treatment-steps';
import type { Treatment } from '@/domain/schema/treatment';

import { remove, upsert, type Command } from './command';

/** Answered by saving again with their ids in `mayRemove`. */
export interface SetAsideQuestion {
  readonly type: 'removeCuts';
  readonly treatments: readonly Treatment[];
}

/** What comes after a cut depends on it, and goes with it. */
function removeCuts(treatment: Treatment): Change {
  if (removesWood(treatment.category)) return remove('treatment', treatment.id);
  const followUps = takeWhile(sortFollowUps(treatment), ({ category }) => !removesWood(category));
  return upsert('treatment', treatment.id, { followUps });
}

/** If `edit` gives a stand the goal class NO, its fellings and thinnings go, once agreed to. */
export function withCutsRemovedInNo(
  edit: Command,
  mayRemove: readonly string[] = [],
): Command<SetAsideQuestion> {
  return (records, environment) => {
    const action = edit(records, environment);
    const treatments = action.changes
      .filter(({ entity, payload }) => entity === 'stand' && payload?.goalClass === 'NO')
      .flatMap(({ entityId }) => records.children('treatment', entityId).filter(hasCut));
    if (treatments.some(({ id }) => !mayRemove.includes(id)))
      return { type: 'removeCuts', treatments };
    return { ...action, changes: [...action.changes, ...treatments.map(removeCuts)] };
  };
}

import takeWhile from 'lodash/takeWhile';

import type { Change } from '@/domain/records/apply-changes';
import { sortFollowUps } from '@/domain/rules/treatment-steps';
import type { Treatment, TreatmentCategory } from '@/domain/schema/treatment';

import { remove, upsert } from './command';

/** Ends the chain before its first unwanted step, since what comes after depends on that. */
export function removeSteps(
  treatment: Treatment,
  isUnwanted: (category: TreatmentCategory) => boolean,
): Change {
  if (isUnwanted(treatment.category)) return remove('treatment', treatment.id);
  const followUps = takeWhile(sortFollowUps(treatment), ({ category }) => !isUnwanted(category));
  return upsert('treatment', treatment.id, { followUps });
}

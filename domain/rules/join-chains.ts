import compact from 'lodash/compact';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import { MOST_FOLLOW_UPS, type FollowUp, type TreatmentFields } from '@/domain/schema/treatment';

import {
  listSteps,
  removesWood,
  sortFollowUps,
  USUAL_REMOVAL_PCT,
  type Chain,
} from './treatment-steps';

export type Order = 'after' | 'before';

const YEARS_BETWEEN_CUTS = 10;

/** Where a step starts when the planner has given it no year. */
function usualGapYears(earlier: Chain['category'], later: Chain['category']): number {
  const isSlow = removesWood(later) || later === 'preCommercialThinning';
  // Undergrowth is cleaned just ahead of a cut.
  return isSlow && earlier !== 'cleaning' ? YEARS_BETWEEN_CUTS : 1;
}

const USUAL_NEXT: Partial<Record<Chain['category'], Chain['category']>> = {
  cleaning: 'thinning',
  thinning: 'finalFelling',
  finalFelling: 'soilScarification',
  regenerationCut: 'soilScarification',
  soilScarification: 'planting',
  planting: 'preCommercialThinning',
  preCommercialThinning: 'thinning',
};

/** Where a new last step starts. */
export function suggestFollowUp(first: Chain['category'], held: readonly FollowUp[]): FollowUp {
  const last = held.at(-1) ?? { category: first, yearsAfter: 0 };
  const category = USUAL_NEXT[last.category] ?? 'other';
  const yearsAfter = (Number(last.yearsAfter) || 0) + usualGapYears(last.category, category);
  return { category, yearsAfter, season: 'any', removalPct: USUAL_REMOVAL_PCT[category] ?? null };
}

function asFollowUps(chain: Chain, delayYears: number): FollowUp[] {
  const { category, season, removalPct } = chain;
  const first = { category, season, yearsAfter: 0, ...(removalPct && { removalPct }) };
  return [first, ...sortFollowUps(chain)].map((step) => ({
    ...step,
    yearsAfter: step.yearsAfter + delayYears,
  }));
}

function join(first: Chain, second: Chain): Chain | undefined {
  const last = listSteps(first).reverse()[0];
  const [firstYear, secondYear] = [first.plannedYear ?? null, second.plannedYear ?? null];
  const delayYears =
    firstYear !== null && secondYear !== null
      ? secondYear - firstYear
      : last.yearsAfter + usualGapYears(last.category, second.category);
  const followUps = [...sortFollowUps(first), ...asFollowUps(second, delayYears)];
  if (delayYears < 0 || followUps.length > MOST_FOLLOW_UPS) return undefined;
  return {
    ...pick(first, 'category', 'season'),
    removalPct: first.removalPct ?? null,
    plannedYear: firstYear ?? (secondYear === null ? null : secondYear - delayYears),
    followUps: sortFollowUps({ followUps }),
  };
}

/** The year of `held` stays, unless it has passed or leaves no time for the work before it. */
function joinBefore(added: Chain, held: Chain, thisYear: number): Chain | undefined {
  const lengthYears = listSteps(added).reverse()[0].yearsAfter;
  const heldYear = held.plannedYear ?? Infinity;
  const worked = join(added, held);
  const plannedYear =
    added.plannedYear ?? (worked?.plannedYear && Math.max(worked.plannedYear, thisYear));
  const fits = (plannedYear ?? 0) + lengthYears <= heldYear;
  if (!fits && added.plannedYear && heldYear >= thisYear) return undefined;
  return join({ ...added, plannedYear }, fits ? held : { ...held, plannedYear: null });
}

function joinAfter(held: Chain, added: Chain, thisYear: number): Chain | undefined {
  const worked = join(held, added);
  if (held.plannedYear || !added.plannedYear || !worked?.plannedYear) return worked;
  const earliestYear = Math.min(thisYear, added.plannedYear);
  return join({ ...held, plannedYear: Math.max(worked.plannedYear, earliestYear) }, added);
}

/**
 * One treatment that holds both, on the ground of `held`. A year that is only worked out makes
 * nothing overdue. Undefined if the years say the other order, or there would be too many steps.
 */
export function joinChains(
  held: TreatmentFields,
  added: TreatmentFields,
  order: Order,
  thisYear: number,
): (Chain & Pick<TreatmentFields, 'priority' | 'comment'>) | undefined {
  const chain =
    order === 'after' ? joinAfter(held, added, thisYear) : joinBefore(added, held, thisYear);
  const comment = uniq(compact([held.comment, added.comment])).join('\n') || null;
  return chain && { ...chain, comment, priority: held.priority };
}

import sortBy from 'lodash/sortBy';

import type { Stand } from '@/domain/schema/stand';
import type {
  FollowUp,
  Season,
  TreatmentCategory,
  TreatmentFields,
} from '@/domain/schema/treatment';

/** The fellings and thinnings, each with the removal that it starts at. */
export const USUAL_REMOVAL_PCT: Partial<Record<TreatmentCategory, number>> = {
  thinning: 30,
  regenerationCut: 80,
  finalFelling: 95,
};

const PLAN_PERIOD_YEARS = 10;

/** What usually comes after a final felling. */
export const USUAL_CHAIN: readonly FollowUp[] = [
  { category: 'soilScarification', yearsAfter: 1, season: 'any' },
  { category: 'planting', yearsAfter: 2, season: 'any' },
  { category: 'preCommercialThinning', yearsAfter: 10, season: 'any' },
];

export function removesWood(category: TreatmentCategory): boolean {
  return Object.hasOwn(USUAL_REMOVAL_PCT, category);
}

export type Chain = Pick<
  TreatmentFields,
  'category' | 'season' | 'plannedYear' | 'removalPct' | 'followUps'
>;

/** A treatment itself, or one of its follow-ups. */
export interface Step {
  readonly category: TreatmentCategory;
  readonly season: Season;
  /** Counted from the treatment, so 0 for itself. */
  readonly yearsAfter: number;
  /** Null if the treatment has no planned year. */
  readonly year: number | null;
  readonly removalPct: number | null;
}

export interface MeasuredStep extends Step {
  readonly areaHa: number;
  /** In m³sk, unrounded. Null if it takes no wood, or the volume or the removal is unknown. */
  readonly removedM3: number | null;
}

export function sortFollowUps({ followUps }: Pick<Chain, 'followUps'>): FollowUp[] {
  return sortBy(followUps ?? [], 'yearsAfter');
}

/** The treatment, then its follow-ups in the order that they are due. */
export function listSteps(treatment: Chain): Step[] {
  const { plannedYear } = treatment;
  return [{ ...treatment, yearsAfter: 0 }, ...sortFollowUps(treatment)].map(
    ({ category, season, yearsAfter, removalPct }) => ({
      category,
      season,
      yearsAfter,
      year: typeof plannedYear === 'number' ? plannedYear + yearsAfter : null,
      removalPct: (removesWood(category) && removalPct) || null,
    }),
  );
}

/**
 * Every step covers its treatment's share of the productive area. A later cut takes its part of
 * what the earlier ones leave, with no growth counted. Today's volume says nothing of the forest
 * that follows a final felling, or of a cut more than a plan's period later.
 */
export function measureSteps(
  treatment: Chain & Pick<TreatmentFields, 'areaSharePct'>,
  { volumeM3ha }: Pick<Stand, 'volumeM3ha'>,
  productiveHa: number,
): MeasuredStep[] {
  const areaHa = (productiveHa * treatment.areaSharePct) / 100;
  let standingM3 = typeof volumeM3ha === 'number' ? volumeM3ha * areaHa : null;
  return listSteps(treatment).map((step) => {
    if (!removesWood(step.category)) return { ...step, areaHa, removedM3: null };
    const before = step.yearsAfter > PLAN_PERIOD_YEARS ? null : standingM3;
    const removedM3 = before === null || !step.removalPct ? null : (before * step.removalPct) / 100;
    const isKnown = before !== null && removedM3 !== null && step.category !== 'finalFelling';
    standingM3 = isKnown ? before - removedM3 : null;
    return { ...step, areaHa, removedM3 };
  });
}

export function isOverdue({ category, plannedYear }: Chain, thisYear: number): boolean {
  return category !== 'noAction' && (plannedYear ?? Infinity) < thisYear;
}

/** Whether it, or a step after it, is a felling or thinning, which an NO stand should not have. */
export function hasCut(treatment: Chain): boolean {
  return listSteps(treatment).some(({ category }) => removesWood(category));
}

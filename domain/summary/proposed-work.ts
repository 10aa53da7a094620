import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { totalHa } from '@/domain/rules/land-use';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import { measureSteps, removesWood, type MeasuredStep } from '@/domain/rules/treatment-steps';
import type { Stand } from '@/domain/schema/stand';
import {
  TREATMENT_CATEGORIES,
  type Treatment,
  type TreatmentCategory,
} from '@/domain/schema/treatment';
import type { ListedStand } from '@/domain/stand-list/listed-stand';

/** Rounded as it is printed, to 0.01 ha and whole m³sk, so that any list of steps adds up. */
export interface ProposedStep extends MeasuredStep {
  readonly stand: Stand;
  readonly treatment: Treatment;
}

export interface Work {
  readonly standIds: readonly string[];
  /** Ground that is treated twice counts twice. */
  readonly areaHa: number;
  /** Of the steps whose removal is known; null if there is none. */
  readonly removedM3: number | null;
  /** Stands with a felling or thinning whose removal cannot be worked out. */
  readonly lacking: readonly string[];
}

export type CategoryWork = Work & { readonly category: TreatmentCategory };
/** A null year is work with no planned year. */
export type YearWork = Work & {
  readonly year: number | null;
  readonly byCategory: readonly CategoryWork[];
};

export interface ProposedWork extends Work {
  readonly byCategory: readonly CategoryWork[];
  readonly byYear: readonly YearWork[];
}

/** Every treatment and follow-up, in the stands' order. "No action" is not work. */
export function listProposedSteps(listed: readonly ListedStand[]): ProposedStep[] {
  return listed.flatMap(({ stand, treatments, productiveHa }) =>
    treatments.flatMap((treatment) =>
      measureSteps(treatment, stand, productiveHa)
        .filter(({ category }) => category !== 'noAction')
        .map((step) => ({
          ...step,
          stand,
          treatment,
          areaHa: roundCleanly(step.areaHa, 2),
          removedM3: step.removedM3 === null ? null : roundCleanly(step.removedM3, 0),
        })),
    ),
  );
}

function totalWork(steps: readonly ProposedStep[]): Work {
  const idsOf = (some: readonly ProposedStep[]): string[] =>
    uniq(some.map(({ stand }) => stand.id));
  const known = steps.filter(({ removedM3 }) => removedM3 !== null);
  return {
    standIds: idsOf(steps),
    areaHa: totalHa(steps),
    removedM3: known.length > 0 ? sumBy(known, 'removedM3') : null,
    lacking: idsOf(steps.filter((step) => removesWood(step.category) && step.removedM3 === null)),
  };
}

function totalByCategory(steps: readonly ProposedStep[]): CategoryWork[] {
  const groups = groupBy(steps, 'category');
  return uniq([...TREATMENT_CATEGORIES, ...steps.map(({ category }) => category)])
    .filter((category) => Object.hasOwn(groups, category))
    .map((category) => ({ category, ...totalWork(groups[category]) }));
}

export function summariseWork(listed: readonly ListedStand[]): ProposedWork {
  const steps = listProposedSteps(listed);
  const years = Object.values(groupBy(steps, 'year')).map((own) => ({
    year: own[0].year,
    ...totalWork(own),
    byCategory: totalByCategory(own),
  }));
  return { ...totalWork(steps), byCategory: totalByCategory(steps), byYear: sortBy(years, 'year') };
}

import groupBy from 'lodash/groupBy';

import { measureProductiveHa } from '@/domain/rules/productive-area';
import { listSteps } from '@/domain/rules/treatment-steps';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { LandUseArea } from '@/domain/schema/land-use';
import type { Stand, StandStatus } from '@/domain/schema/stand';
import type { Season, Treatment, TreatmentCategory } from '@/domain/schema/treatment';

import { byStandNumber, plainText } from './stand-number';

export interface ListedStand {
  readonly stand: Stand;
  readonly landUse: readonly LandUseArea[];
  readonly productiveHa: number;
  /** The most urgent first. */
  readonly treatments: readonly Treatment[];
}

/** An empty list allows every value. */
export interface StandFilter {
  readonly search: string;
  readonly statuses: readonly StandStatus[];
  readonly categories: readonly TreatmentCategory[];
  readonly seasons: readonly Season[];
  /** Null stands for treatments with no planned year. */
  readonly years: readonly (number | null)[];
}

export const NO_FILTER: StandFilter = {
  search: '',
  statuses: [],
  categories: [],
  seasons: [],
  years: [],
};

/** The list says "Stand 12" or "Avdelning 12", so that is typed too. */
const STAND_WORD = /^(stand|avdelning|avd\.?)/;

export function listStands(
  stands: readonly Stand[],
  treatments: readonly Treatment[],
  landUse: readonly LandUseArea[],
): ListedStand[] {
  const byStand = groupBy(treatments, 'standId');
  const rowsByStand = groupBy(landUse, 'standId');
  return byStandNumber(stands).map((stand) => ({
    stand,
    landUse: rowsByStand[stand.id] ?? [],
    productiveHa: measureProductiveHa(stand, rowsByStand[stand.id] ?? []),
    treatments: byUrgency(byStand[stand.id] ?? []),
  }));
}

function treatmentChoiceCount({ categories, seasons, years }: StandFilter): number {
  return categories.length + seasons.length + years.length;
}

export function narrowsList(filter: StandFilter): boolean {
  return !!plainText(filter.search) || filter.statuses.length + treatmentChoiceCount(filter) > 0;
}

function allows<Value>(chosen: readonly Value[], value: Value): boolean {
  return chosen.length === 0 || chosen.includes(value);
}

function matchesSearch(stand: Stand, search: string): boolean {
  const codes = [stand.siteIndex, stand.cuttingClass, stand.goalClass];
  return (
    plainText(stand.number).includes(search) || codes.some((code) => code?.toLowerCase() === search)
  );
}

/** Each step as a treatment of its own, on the same share of the stand. */
export function unfoldSteps(treatments: readonly Treatment[]): Treatment[] {
  return treatments.flatMap((treatment) =>
    treatment.followUps?.length
      ? listSteps(treatment).map(({ category, season, year: plannedYear, removalPct }) => ({
          ...treatment,
          ...{ category, season, plannedYear, removalPct, followUps: [] },
        }))
      : treatment,
  );
}

function matchesTreatment(treatment: Treatment, filter: StandFilter): boolean {
  // "No action" is no work for any season or year, so it is listed only when asked for by name.
  if (treatment.category === 'noAction' && filter.categories.length === 0) return false;
  return (
    allows(filter.categories, treatment.category) &&
    allows(filter.seasons, treatment.season) &&
    allows(filter.years, treatment.plannedYear ?? null)
  );
}

/**
 * Category, season and year must be met by one and the same step. When any of them is
 * chosen, each stand keeps only the steps that meet them.
 */
export function filterStands(listed: readonly ListedStand[], filter: StandFilter): ListedStand[] {
  const search = plainText(filter.search).replace(STAND_WORD, '');
  const found = listed.filter(
    ({ stand }) => allows(filter.statuses, stand.status) && matchesSearch(stand, search),
  );
  if (treatmentChoiceCount(filter) === 0) return found;
  return found
    .map((each) => ({
      ...each,
      treatments: unfoldSteps(each.treatments).filter((step) => matchesTreatment(step, filter)),
    }))
    .filter(({ treatments }) => treatments.length > 0);
}

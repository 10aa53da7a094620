import isEqual from 'lodash/isEqual';

import type { Stand, StandStatus } from '@/domain/schema/stand';
import type { Season, Treatment, TreatmentCategory } from '@/domain/schema/treatment';

import { unfoldSteps, type ListedStand } from './listed-stand';
import type { ReviewFlag } from './review-stands';
import { plainText } from './stand-number';

/** An empty list allows every value. */
export interface StandFilter {
  readonly search: string;
  readonly statuses: readonly StandStatus[];
  readonly categories: readonly TreatmentCategory[];
  readonly seasons: readonly Season[];
  /** Null stands for treatments with no planned year. */
  readonly years: readonly (number | null)[];
  /** In these three, null stands for "not recorded". */
  readonly goalClasses: readonly (string | null)[];
  readonly cuttingClasses: readonly (string | null)[];
  readonly parcels: readonly (string | null)[];
  /** The stands behind a row of the plan summary. */
  readonly group: { readonly label: string; readonly standIds: readonly string[] } | null;
  /** For `filterByReview`, which needs more than the records. */
  readonly review: readonly ReviewFlag[];
}

export const NO_FILTER: StandFilter = {
  search: '',
  statuses: [],
  categories: [],
  seasons: [],
  years: [],
  goalClasses: [],
  cuttingClasses: [],
  parcels: [],
  group: null,
  review: [],
};

/** The list says "Stand 12" or "Avdelning 12", so that is typed too. */
const STAND_WORD = /^(stand|avdelning|avd\.?)/;

export function choosesTreatments({ categories, seasons, years }: StandFilter): boolean {
  return categories.length + seasons.length + years.length > 0;
}

export function narrowsList(filter: StandFilter): boolean {
  return !isEqual({ ...filter, search: plainText(filter.search) }, NO_FILTER);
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
export function filterStands<T extends ListedStand>(
  listed: readonly T[],
  filter: StandFilter,
): T[] {
  const search = plainText(filter.search).replace(STAND_WORD, '');
  const groupIds = filter.group && new Set(filter.group.standIds);
  const found = listed.filter(
    ({ stand }) =>
      (groupIds?.has(stand.id) ?? true) &&
      allows(filter.statuses, stand.status) &&
      allows(filter.goalClasses, stand.goalClass ?? null) &&
      allows(filter.cuttingClasses, stand.cuttingClass ?? null) &&
      allows(filter.parcels, stand.parcel || null) &&
      matchesSearch(stand, search),
  );
  if (!choosesTreatments(filter)) return found;
  return found
    .map((each) => ({
      ...each,
      treatments: unfoldSteps(each.treatments).filter((step) => matchesTreatment(step, filter)),
    }))
    .filter(({ treatments }) => treatments.length > 0);
}

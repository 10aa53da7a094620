import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { SEASONS, TREATMENT_CATEGORIES } from '@/domain/schema/treatment';

import { unfoldSteps, type ListedStand, type StandFilter } from './filter-stands';

/** Every season, the plan's own categories and years, and whatever is still chosen. */
export function filterChoices(
  listed: readonly ListedStand[],
  filter: StandFilter,
): Pick<StandFilter, 'categories' | 'seasons' | 'years'> {
  const treatments = listed.flatMap((each) => unfoldSteps(each.treatments));
  const categories = union(
    treatments.map(({ category }) => category),
    filter.categories,
  );
  const seasons = treatments.map(({ season }) => season);
  const years = treatments.map(({ plannedYear }) => plannedYear ?? null);
  return {
    // In the model's order, with a newer server's values last.
    categories: union(intersection(TREATMENT_CATEGORIES, categories), categories),
    seasons: union(SEASONS, seasons, filter.seasons),
    years: sortBy(union(years, filter.years)),
  };
}

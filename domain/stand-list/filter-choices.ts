import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { SEASONS, TREATMENT_CATEGORIES } from '@/domain/schema/treatment';

import type { ListedStand, StandFilter } from './filter-stands';

/** In the model's order, with values from a newer server last. */
function inOrder<Value>(known: readonly Value[], values: readonly Value[]): Value[] {
  return union(intersection(known, values), values);
}

/** What the plan's treatments have, and what is chosen already, so that it can be unchosen. */
export function filterChoices(
  listed: readonly ListedStand[],
  filter: StandFilter,
): Pick<StandFilter, 'categories' | 'seasons' | 'years'> {
  const treatments = listed.flatMap((each) => each.treatments);
  const categories = treatments.map(({ category }) => category);
  const seasons = treatments.map(({ season }) => season);
  const years = treatments.map(({ plannedYear }) => plannedYear ?? null);
  return {
    categories: inOrder(TREATMENT_CATEGORIES, union(categories, filter.categories)),
    seasons: inOrder(SEASONS, union(seasons, filter.seasons)),
    years: sortBy(union(years, filter.years)),
  };
}

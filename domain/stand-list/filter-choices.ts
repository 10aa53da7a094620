import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { CUTTING_CLASSES, GOAL_CLASSES } from '@/domain/schema/stand';
import { SEASONS, TREATMENT_CATEGORIES } from '@/domain/schema/treatment';

import type { StandFilter } from './filter-stands';
import { unfoldSteps, type ListedStand } from './listed-stand';
import { countingKey } from './stand-number';

export type ChoiceName =
  'categories' | 'seasons' | 'years' | 'goalClasses' | 'cuttingClasses' | 'parcels';

/** "Not recorded" comes last, and is no choice on its own. */
function inOrder(order: readonly string[], values: readonly (string | null)[]): (string | null)[] {
  const known = union(intersection(order, compact(values)), compact(values));
  return known.length > 0 && values.includes(null) ? [...known, null] : known;
}

/** Every season, the plan's own values of the rest, and whatever is still chosen. */
export function filterChoices(
  listed: readonly ListedStand[],
  filter: StandFilter,
): Pick<StandFilter, ChoiceName> {
  const treatments = listed.flatMap((each) => unfoldSteps(each.treatments));
  const categories = union(
    treatments.map(({ category }) => category),
    filter.categories,
  );
  const seasons = treatments.map(({ season }) => season);
  const years = treatments.map(({ plannedYear }) => plannedYear ?? null);
  const held = (name: 'goalClass' | 'cuttingClass' | 'parcel'): (string | null)[] =>
    listed.map(({ stand }) => stand[name] || null);
  const parcels = union(held('parcel'), filter.parcels);
  return {
    goalClasses: inOrder(GOAL_CLASSES, union(held('goalClass'), filter.goalClasses)),
    cuttingClasses: inOrder(CUTTING_CLASSES, union(held('cuttingClass'), filter.cuttingClasses)),
    parcels: inOrder(sortBy(compact(parcels), countingKey), parcels),
    // In the model's order, with a newer server's values last.
    categories: union(intersection(TREATMENT_CATEGORIES, categories), categories),
    seasons: union(SEASONS, seasons, filter.seasons),
    years: sortBy(union(years, filter.years)),
  };
}

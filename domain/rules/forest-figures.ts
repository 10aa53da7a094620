import isNil from 'lodash/isNil';
import without from 'lodash/without';

import { STAND_FIGURES, type Stand } from '@/domain/schema/stand';
import { WORK_CATEGORIES, type TreatmentCategory } from '@/domain/schema/treatment';

import type { Figures } from './figures-after-work';
import { listSteps, type Chain } from './treatment-steps';

/** The rest hold for any ground. */
const FOREST_FIGURES = without(STAND_FIGURES, 'parcel', 'terrain');

const FOREST_WORK = without<TreatmentCategory>(WORK_CATEGORIES, 'conservation', 'other');

/** What empties a stand of all that describes a forest. Nothing, if it has none of that. */
export function clearForestFigures(stand: Stand): Figures {
  const held = FOREST_FIGURES.filter((name) => !isNil(stand[name]));
  return {
    ...Object.fromEntries(held.map((name) => [name, null])),
    ...(stand.speciesMix?.length ? { speciesMix: [] } : {}),
  };
}

/** A mire can be restored or left alone, but not thinned, felled or planted. */
export function needsForest(category: TreatmentCategory): boolean {
  return FOREST_WORK.includes(category);
}

export function hasForestWork(treatment: Chain): boolean {
  return listSteps(treatment).some(({ category }) => needsForest(category));
}

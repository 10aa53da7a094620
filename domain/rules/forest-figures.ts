import isNil from 'lodash/isNil';
import without from 'lodash/without';

import { STAND_FIGURES, type Stand } from '@/domain/schema/stand';

import type { Figures } from './figures-after-work';

/** The rest hold for any ground. */
const FOREST_FIGURES = without(STAND_FIGURES, 'parcel', 'terrain');

/** What empties a stand of all that describes a forest. Nothing, if it has none of that. */
export function clearForestFigures(stand: Stand): Figures {
  const held = FOREST_FIGURES.filter((name) => !isNil(stand[name]));
  return {
    ...Object.fromEntries(held.map((name) => [name, null])),
    ...(stand.speciesMix?.length ? { speciesMix: [] } : {}),
  };
}

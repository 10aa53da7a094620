import pick from 'lodash/pick';

import type { StandFormValues } from '@/domain/forms/stand-form';
import type { Stand } from '@/domain/schema/stand';

import { withEarlierFigures } from './earlier-figures';
import {
  DATED_FIGURES,
  FORECAST_FIGURES,
  forecastFigures,
  hasFigures,
  hasOldFigures,
} from './figures-this-year';

export type ForecastFigure = (typeof FORECAST_FIGURES)[number];

export type Dating =
  | { readonly type: 'dated'; readonly values: StandFormValues }
  /** Only the planner knows whether the typed figures are from `oldYear` or from this year. */
  | {
      readonly type: 'whichYear';
      readonly oldYear: number;
      readonly ofThisYear: StandFormValues;
      /** The untouched figures that would change with the year. */
      readonly following: readonly ForecastFigure[];
      /** Those of them that would have to be typed too. */
      readonly lacking: readonly ForecastFigure[];
    };

/**
 * A fresh measurement under an old inventory year would later get those years' growth on top. A
 * stand's first figures are from this year, or they could never be brought forward.
 */
export function dateTypedFigures(
  stand: Stand,
  productiveHa: number,
  thisYear: number,
  { values, changed }: { values: StandFormValues; changed: Partial<StandFormValues> },
): Dating {
  const typed = DATED_FIGURES.filter((name) => name in changed && values[name] !== null);
  if (typed.length === 0 || 'inventoryYear' in changed) return { type: 'dated', values };
  if (!hasFigures(stand))
    return {
      type: 'dated',
      values: { ...values, inventoryYear: values.inventoryYear ?? thisYear },
    };
  const oldYear = hasOldFigures(stand, thisYear) && stand.inventoryYear;
  if (!oldYear) return { type: 'dated', values };

  const old = { ...stand, growthM3ha: values.growthM3ha };
  const measured = pick(changed, 'meanHeightM', 'volumeM3ha');
  const { figures } = forecastFigures(old, productiveHa, thisYear, { measured });
  const following = FORECAST_FIGURES.filter(
    (name) => !(name in changed) && values[name] !== null && figures[name] !== values[name],
  );
  const followed = withEarlierFigures(stand, pick(figures, following));
  return {
    type: 'whichYear',
    oldYear,
    ofThisYear: { ...values, ...followed, inventoryYear: thisYear },
    following,
    lacking: following.filter((name) => figures[name] === undefined),
  };
}

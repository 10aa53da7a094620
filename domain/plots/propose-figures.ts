import isEmpty from 'lodash/isEmpty';
import isNil from 'lodash/isNil';
import omit from 'lodash/omit';

import pick from 'lodash/pick';
import { withEarlierFigures } from '@/domain/rules/earlier-figures';
import { FORECAST_FIGURES, forecastFigures } from '@/domain/rules/figures-this-year';
import type { Stand, StandFields } from '@/domain/schema/stand';

import { yearOf } from './choose-plots';
import { combinePlots, PLOT_GIVEN, type Combined } from './combine-plots';
import type { Plot } from './read-plot';

export const APPLIED_FIELDS = [...PLOT_GIVEN, 'cuttingClass', 'inventoryYear'] as const;
export type AppliedField = (typeof APPLIED_FIELDS)[number];
export type AppliedFigures = Pick<StandFields, AppliedField | 'earlierFigures'>;

export interface FigureOffer extends Omit<Combined, 'figures'> {
  /** Every line that is offered. */
  readonly offered: AppliedFigures;
  /** Those of them that the planner has not left as they are. */
  readonly chosen: AppliedFigures;
  /** The lines that no plot measured: the stand's own, moved to the plots' year, or else cleared. */
  readonly carried: readonly AppliedField[];
}

/** Under another inventory year a figure would pass for that year's, and grow never or twice. */
function carryTo(year: number, stand: Stand, plots: readonly Plot[]): AppliedFigures {
  if (year === (stand.inventoryYear ?? year)) return {};
  const measured = pick(combinePlots(plots).figures, 'meanHeightM');
  const { figures } = forecastFigures(stand, stand.areaHa, year, { measured });
  const moved = FORECAST_FIGURES.filter(
    (name) => !isNil(stand[name]) && figures[name] !== stand[name],
  );
  return Object.fromEntries(moved.map((name) => [name, figures[name] ?? null]));
}

/** What applying the plots would set in the stand. */
export function proposeFigures(
  stand: Stand,
  plots: readonly Plot[],
  left: readonly AppliedField[] = [],
): FigureOffer {
  const inventoryYear = Math.max(...plots.map(yearOf));
  const own =
    plots.length === 0 || left.includes('inventoryYear')
      ? {}
      : carryTo(inventoryYear, stand, plots);
  const { figures, ...rest } = combinePlots(plots, { ...stand, ...own }.meanHeightM);
  if (isEmpty(figures)) return { ...rest, offered: {}, chosen: {}, carried: [] };

  const offered = { ...own, ...figures, inventoryYear };
  const carried = APPLIED_FIELDS.filter((name) => name in own && !(name in figures));
  return { ...rest, offered, chosen: withEarlierFigures(stand, omit(offered, left)), carried };
}

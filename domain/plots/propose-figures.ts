import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';

import type { StandFields } from '@/domain/schema/stand';

import { yearOf } from './choose-plots';
import { combinePlots, PLOT_GIVEN, type Combined } from './combine-plots';
import type { Plot } from './read-plot';

export const APPLIED_FIELDS = [...PLOT_GIVEN, 'inventoryYear'] as const;
export type AppliedField = (typeof APPLIED_FIELDS)[number];
export type AppliedFigures = Pick<StandFields, AppliedField>;

export interface Proposal extends Omit<Combined, 'figures'> {
  /** Every line that is offered. */
  readonly offered: AppliedFigures;
  /** Those of them that the planner has not left as they are. */
  readonly chosen: AppliedFigures;
  /** The years that were added to the stand's own age, since no plot has one. */
  readonly agedBy: number | undefined;
}

/** What applying the plots would set in the stand. */
export function proposeFigures(
  stand: AppliedFigures,
  plots: readonly Plot[],
  left: readonly AppliedField[] = [],
): Proposal {
  const { figures, ...rest } = combinePlots(plots, stand.meanHeightM);
  if (isEmpty(figures)) return { ...rest, offered: {}, chosen: {}, agedBy: undefined };

  const inventoryYear = Math.max(...plots.map(yearOf));
  // An old age under a new inventory year would pass for this year's, and never be brought forward.
  const hasOldAge = figures.ageYears === undefined && typeof stand.ageYears === 'number';
  const yearsPassed = inventoryYear - (stand.inventoryYear ?? inventoryYear);
  const agedBy =
    hasOldAge && yearsPassed !== 0 && !left.includes('inventoryYear') ? yearsPassed : undefined;
  const offered = {
    ...figures,
    ...(agedBy && { ageYears: Math.max(0, (stand.ageYears ?? 0) + agedBy) }),
    inventoryYear,
  };
  return { ...rest, offered, chosen: omit(offered, left), agedBy };
}

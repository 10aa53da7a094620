import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { speciesMixOf } from '@/domain/rules/species-mix';
import type { BasalArea } from '@/domain/schema/sample-plot';
import type { SpeciesShare } from '@/domain/schema/stand';

/** What plots tell about a stand, under the names of the stand's own fields. */
export interface PlotFigures {
  /** Empty when nothing was counted. */
  readonly speciesMix: SpeciesShare[];
  readonly basalAreaM2: number;
}

function tenthsOf(rows: readonly BasalArea[]): number {
  return sumBy(rows, (row) => Math.round(row.basalAreaM2 * 10));
}

/**
 * The figures of one plot, or the mean of several, where an absent species counts as 0.
 * Sums are in whole tenths, so that no binary fraction decides a rounding.
 */
export function figuresOf(...plots: readonly (readonly BasalArea[])[]): PlotFigures {
  const rows = plots.flat();
  const tenths = mapValues(groupBy(rows, 'species'), tenthsOf);
  return {
    speciesMix: speciesMixOf(tenths),
    basalAreaM2: Math.round(tenthsOf(rows) / Math.max(plots.length, 1)) / 10,
  };
}

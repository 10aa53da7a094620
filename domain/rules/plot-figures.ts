import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { BasalArea } from '@/domain/schema/sample-plot';
import { SPECIES, type Species } from '@/domain/schema/species';
import type { SpeciesShare } from '@/domain/schema/stand';
import { largestRemainder } from './largest-remainder';

/** What plots tell about a stand, under the names of the stand's own fields. */
export interface PlotFigures {
  /** Empty when nothing was counted. */
  readonly speciesMix: SpeciesShare[];
  readonly basalAreaM2: number;
}

/** The spec's order. A species from a newer server comes last. */
function inSpeciesOrder(species: readonly Species[]): Species[] {
  return sortBy(species, (each) => (SPECIES.includes(each) ? SPECIES.indexOf(each) : Infinity));
}

/**
 * The figures of one plot, or the mean of several, where an absent species counts as 0.
 * Sums are in whole tenths, so that no binary fraction decides a rounding.
 */
export function figuresOf(...plots: readonly (readonly BasalArea[])[]): PlotFigures {
  const rows = plots.flat();
  const present = inSpeciesOrder(uniq(rows.map((row) => row.species)));
  const tenths = present.map((species) =>
    sumBy(rows, (row) => (row.species === species ? Math.round(row.basalAreaM2 * 10) : 0)),
  );
  const percents = largestRemainder(tenths, 100);
  return {
    speciesMix: present
      .map((species, index) => ({ species, percent: percents[index] }))
      .filter((share) => share.percent > 0),
    basalAreaM2: Math.round(sum(tenths) / Math.max(plots.length, 1)) / 10,
  };
}

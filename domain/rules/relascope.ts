import mapValues from 'lodash/mapValues';
import round from 'lodash/round';

import type { NumberRange } from '@/domain/schema/field-spec';
import { BASAL_AREA_FIELDS } from '@/domain/schema/sample-plot';

/** What one counted tree adds, in m²/ha. */
export const RELASCOPE_FACTORS = [0.5, 1, 2, 4] as const;

const { decimals } = BASAL_AREA_FIELDS.basalAreaM2;

/** The count with one tree more or less; undefined when that tree cannot be counted. */
export function countTree(
  count: number,
  trees: 1 | -1,
  step: number,
  { min, max }: NumberRange = BASAL_AREA_FIELDS.basalAreaM2,
): number | undefined {
  const next = Math.max(min, round(count + trees * step, decimals));
  return next === count || (trees > 0 && next > max) ? undefined : next;
}

/** A plot's rows as they are typed: a number, nothing, or text that is not yet a number. */
export type Counts = Readonly<Record<string, number | string | null>>;

export interface Recount {
  readonly counts: Counts;
  /** How many trees each number stands for, which its rounding may hide. */
  readonly trees: Counts;
}

/**
 * The same trees, counted with another factor. A row may pass its maximum, for the form to point
 * out. Rows untouched since the `last` recount lose nothing, so going back restores them exactly.
 */
export function recount(counts: Counts, from: number, to: number, last?: Recount): Recount {
  const trees = mapValues(counts, (value, species) => {
    if (typeof value !== 'number') return value;
    const remembered = last?.trees[species];
    const isUntouched =
      typeof remembered === 'number' && round(remembered * from, decimals) === value;
    return isUntouched ? remembered : value / from;
  });
  return {
    trees,
    counts: mapValues(trees, (each) =>
      typeof each === 'number' ? round(each * to, decimals) : each,
    ),
  };
}

import round from 'lodash/round';

import { BASAL_AREA_FIELDS } from '@/domain/schema/sample-plot';

/** What one counted tree adds, in m²/ha. */
export const RELASCOPE_FACTORS = [0.5, 1, 2, 4] as const;

const { min, max, decimals } = BASAL_AREA_FIELDS.basalAreaM2;

/** The basal area with one tree more or less; undefined when that tree cannot be counted. */
export function countTree(basalAreaM2: number, trees: 1 | -1, factor: number): number | undefined {
  const next = Math.max(min, round(basalAreaM2 + trees * factor, decimals));
  return next === basalAreaM2 || (trees > 0 && next > max) ? undefined : next;
}

/** The same trees, counted with another factor. */
export function withFactor(basalAreaM2: number, from: number, to: number): number {
  return round((basalAreaM2 * to) / from, decimals);
}

import range from 'lodash/range';

import type { Stand } from '@/domain/schema/stand';

export const AGE_CLASS_YEARS = 10;
export const OLDEST_AGE_CLASS = 120;

/** Bare land, or the first year of a ten-year class. */
export type AgeClass = 'bare' | number;

export const AGE_CLASSES: readonly AgeClass[] = [
  'bare',
  ...range(0, OLDEST_AGE_CLASS + 1, AGE_CLASS_YEARS),
];

type Aged = Pick<Stand, 'ageYears' | 'cuttingClass'>;

/** The cutting class decides, since a felled stand may carry the age of its seed trees. */
export function isBareLand({ ageYears, cuttingClass }: Aged): boolean {
  return cuttingClass ? cuttingClass === 'K1' || cuttingClass === 'K2' : ageYears === 0;
}

/** Null if the age is not recorded. */
export function ageClassOf(stand: Aged): AgeClass | null {
  if (isBareLand(stand)) return 'bare';
  if (typeof stand.ageYears !== 'number') return null;
  return Math.min(stand.ageYears - (stand.ageYears % AGE_CLASS_YEARS), OLDEST_AGE_CLASS);
}

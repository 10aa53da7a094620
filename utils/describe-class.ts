import type { Texts } from '@/constants/translations/catalogue';
import { AGE_CLASS_YEARS, OLDEST_AGE_CLASS, type AgeClass } from '@/domain/summary/age-class';

export function describeAgeClass(ageClass: AgeClass, { summary }: Texts): string {
  if (ageClass === 'bare') return summary.bareLand;
  const last = ageClass < OLDEST_AGE_CLASS ? ageClass + AGE_CLASS_YEARS - 1 : undefined;
  return summary.ages(ageClass, last);
}

/** A cutting or goal class with its meaning, as in "R2 Young forest". */
export function describeClass(code: string, { summary }: Texts): string {
  const names: Record<string, string> = { ...summary.cuttingClasses, ...summary.goalClasses };
  return Object.hasOwn(names, code) ? `${code} ${names[code]}` : code;
}

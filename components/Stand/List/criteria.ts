import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';

interface Criterion {
  readonly key: 'seasons' | 'years' | 'categories';
  readonly label: string;
  readonly nameOfValue: (value: string | number | null) => string;
}

/** The list's treatment filters, in the order that they are shown. */
export function criteriaOf({ terms, stands }: Texts): Criterion[] {
  return [
    {
      key: 'seasons',
      label: terms.fields.season,
      nameOfValue: (season) => nameOf(terms.seasons, String(season)),
    },
    {
      key: 'years',
      label: terms.fields.plannedYear,
      nameOfValue: (year) => String(year ?? stands.noYear),
    },
    {
      key: 'categories',
      label: terms.fields.category,
      nameOfValue: (category) => nameOf(terms.categories, String(category)),
    },
  ];
}

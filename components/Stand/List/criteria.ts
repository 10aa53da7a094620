import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import type { ChoiceName } from '@/domain/stand-list/filter-choices';

interface Criterion {
  readonly key: ChoiceName;
  readonly label: string;
  readonly nameOfValue: (value: string | number | null) => string;
}

/** The list's further filters, in the order that they are shown. */
export function criteriaOf({ terms, stands }: Texts): Criterion[] {
  const asItIs: Criterion['nameOfValue'] = (value) => String(value ?? stands.notRecorded);
  return [
    { key: 'goalClasses', label: terms.fields.goalClass, nameOfValue: asItIs },
    { key: 'cuttingClasses', label: terms.fields.cuttingClass, nameOfValue: asItIs },
    { key: 'parcels', label: terms.fields.parcel, nameOfValue: asItIs },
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

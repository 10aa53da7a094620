import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { treatmentFieldsSchema } from '@/domain/schema/treatment';
import { useTexts } from '@/hooks/useTexts';

import { OtherYearField } from './OtherYearField';

const YEARS_OFFERED = 4;

/** The coming years, and the chosen one if it is another. A second tap clears the choice. */
export function PlannedYearField(): ReactElement {
  const label = useTexts().terms.fields.plannedYear;
  const {
    field: { value, onChange },
  } = useController({ name: 'plannedYear' });
  const thisYear = new Date().getFullYear();
  const chosen = treatmentFieldsSchema.shape.plannedYear.safeParse(value).data;
  const years = sortBy(union(range(thisYear, thisYear + YEARS_OFFERED), chosen ? [chosen] : []));
  return (
    <Labelled label={label}>
      <Chips
        label={label}
        choices={years.map((year) => ({ value: year, label: String(year) }))}
        selected={[value]}
        onPress={(year) => onChange(year === value ? null : year)}
      />
      <OtherYearField />
    </Labelled>
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DateInput } from '@/components/Date/DateInput';
import { TREATMENT_FIELDS } from '@/domain/schema/treatment';
import { useTexts } from '@/hooks/useTexts';

export function OtherYearField(): ReactElement {
  const { terms, treatments } = useTexts();
  const {
    field: { value, onChange },
  } = useController({ name: 'plannedYear' });
  return (
    <DateInput
      startOnYear
      label={terms.fields.plannedYear}
      text={treatments.otherYear}
      value={new Date(value ?? new Date().getFullYear(), 0, 1)}
      minimumDate={new Date(TREATMENT_FIELDS.plannedYear.min, 0, 1)}
      maximumDate={new Date(TREATMENT_FIELDS.plannedYear.max, 11, 31)}
      onChange={(date) => onChange(date.getFullYear())}
    />
  );
}

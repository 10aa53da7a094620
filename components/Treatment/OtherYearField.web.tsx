import type { ReactElement } from 'react';

import { NumberField } from '@/components/Form/NumberField';
import { TREATMENT_FIELDS } from '@/domain/schema/treatment';
import { useTexts } from '@/hooks/useTexts';

/** Browsers have no picker for a year alone, and four digits are quicker than a whole date. */
export function OtherYearField(): ReactElement {
  const { treatments } = useTexts();
  return (
    <NumberField
      name="plannedYear"
      label={treatments.otherYear}
      spec={TREATMENT_FIELDS.plannedYear}
    />
  );
}

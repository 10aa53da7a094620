import type { ReactElement } from 'react';

import { NumberField } from '@/components/Form/NumberField';
import { RANGES } from '@/domain/schema/limits';
import { useTexts } from '@/hooks/useTexts';

/** Browsers have no picker for a year alone, and four digits are quicker than a whole date. */
export function OtherYearField(): ReactElement {
  const { treatments } = useTexts();
  return <NumberField name="plannedYear" label={treatments.otherYear} range={RANGES.plannedYear} />;
}

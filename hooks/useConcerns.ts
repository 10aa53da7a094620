import { listConcerns, type Concern } from '@/domain/rules/needs-attention';
import type { Stand } from '@/domain/schema/stand';
import { isNumberRepeated } from '@/domain/stand-list/stand-number';

import { useChildren, useRecords } from './useRecords';

export function useConcerns(stand: Stand): Concern[] {
  const landUse = useChildren('landUseArea', stand.id);
  const treatments = useChildren('treatment', stand.id);
  const hasRepeatedNumber = useRecords((records) => isNumberRepeated(records.all('stand'), stand));
  return listConcerns({ stand, landUse, treatments, hasRepeatedNumber }, new Date().getFullYear());
}

import { measureProductiveHa } from '@/domain/rules/productive-area';
import type { Stand } from '@/domain/schema/stand';

import { useChildren } from './useRecords';

export function useProductiveHa(stand: Stand): number {
  return measureProductiveHa(stand, useChildren('landUseArea', stand.id));
}

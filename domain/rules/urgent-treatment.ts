import sortBy from 'lodash/sortBy';

import type { Treatment } from '@/domain/schema/treatment';

/** Lowest priority number first, then earliest year. The first one colours its stand. */
export function byUrgency(treatments: readonly Treatment[]): Treatment[] {
  return sortBy(treatments, ['priority', (treatment) => treatment.plannedYear ?? Infinity, 'id']);
}

import { router } from 'expo-router';

import { NO_FILTER, type StandFilter } from '@/domain/stand-list/filter-stands';
import { selectStand } from '@/store/SelectionStore';
import { changeStandFilter } from '@/store/StandFilterStore';

/** Opens the stand list with the stands behind a figure, and no other filter. */
export function listStandsBehind(filter: Partial<StandFilter>): void {
  selectStand(null);
  changeStandFilter({ ...NO_FILTER, ...filter });
  router.push('/stands');
}

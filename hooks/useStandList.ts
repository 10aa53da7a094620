import { useMemo } from 'react';

import { filterStands, listStands, type ListedStand } from '@/domain/stand-list/filter-stands';
import { useStandFilterStore } from '@/store/StandFilterStore';

import { useRecords } from './useRecords';

/** The open plan's stands in order, and those of them that the filter lets through. */
export function useStandList(): { all: ListedStand[]; found: ListedStand[] } {
  const stands = useRecords((records) => records.all('stand'));
  const treatments = useRecords((records) => records.all('treatment'));
  const landUse = useRecords((records) => records.all('landUseArea'));
  const filter = useStandFilterStore();
  const all = useMemo(() => listStands(stands, treatments, landUse), [stands, treatments, landUse]);
  const found = useMemo(() => filterStands(all, filter), [all, filter]);
  return { all, found };
}

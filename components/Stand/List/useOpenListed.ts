import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { ListedStand } from '@/domain/stand-list/listed-stand';
import { selectListedStand, useSelectionStore } from '@/store/SelectionStore';
import { useStandFilterStore, useStandOrderStore } from '@/store/StandFilterStore';

const idsOf = (found: readonly ListedStand[]): string[] => found.map(({ stand }) => stand.id);

/** Opens a stand with the list behind it, for Next and Previous. The function never changes. */
export function useOpenListed(
  found: readonly ListedStand[],
  onOpened?: () => void,
): (standId: string) => void {
  const latest = useRef(found);
  useEffect(() => void (latest.current = found), [found]);

  // An open stand follows a new filter or order, but not an edit.
  const filter = useStandFilterStore();
  const order = useStandOrderStore();
  const follow = useEffectEvent(() => {
    if (useSelectionStore.getState().listIds.length > 0 && found.length > 0)
      useSelectionStore.setState({ listIds: idsOf(found) });
  });
  useEffect(() => follow(), [filter, order]);

  return useCallback(
    (standId) => {
      selectListedStand(standId, idsOf(latest.current));
      onOpened?.();
    },
    [onOpened],
  );
}

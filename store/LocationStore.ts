import { create } from 'zustand';

import { watchLocation } from '@/services/location/watch-location';
import type { LocationState } from '@/types/location.types';

export const useLocationStore = create<LocationState>(() => ({
  permission: 'asking',
  isApproximate: false,
  fix: null,
}));

let holders = 0;
let stopWatching: (() => void) | undefined;

/** Keeps the one sensor running until every holder has let go. */
export function holdLocation(): () => void {
  if (holders++ === 0) stopWatching = watchLocation((news) => useLocationStore.setState(news));
  return () => {
    if (--holders === 0) stopWatching?.();
  };
}

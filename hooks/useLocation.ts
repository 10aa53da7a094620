import { useFocusEffect } from 'expo-router';

import { isFresh, type Fix } from '@/domain/rules/gps-fix';
import { holdLocation, useLocationStore } from '@/store/LocationStore';
import type { LocationState } from '@/types/location.types';

export { isFresh };

/** Renders on every fix. The sensor runs only while the calling screen is in front. */
export function useLocation(): LocationState {
  useFocusEffect(holdLocation);
  return useLocationStore();
}

/** As `useLocation`, but renders only when the permission changes. */
export function useLocationPermission(): LocationState['permission'] {
  useFocusEffect(holdLocation);
  return useLocationStore((state) => state.permission);
}

/** Where the planner is at this moment, for event handlers; null without a fresh fix. */
export function freshFix(): Fix | null {
  const { fix } = useLocationStore.getState();
  return isFresh(fix, Date.now()) ? fix : null;
}

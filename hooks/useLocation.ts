import { useFocusEffect } from 'expo-router';
import { useEffect, useState } from 'react';

import { FRESH_FOR_MS, isFresh, type Fix } from '@/domain/rules/gps-fix';
import { holdLocation, useLocationStore } from '@/store/LocationStore';
import type { LocationState } from '@/types/location.types';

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

export function useIsLocationApproximate(): boolean {
  return useLocationStore((state) => state.isApproximate);
}

/** Where the planner is at this moment, for event handlers; null without a fresh fix. */
export function freshFix(): Fix | null {
  const { fix } = useLocationStore.getState();
  return isFresh(fix, Date.now()) ? fix : null;
}

/** The first fresh fix after mounting. It stays as it is when the planner walks on. */
export function useFirstFix(): Fix | null {
  useFocusEffect(holdLocation);
  const [first, setFirst] = useState(freshFix);
  useEffect(
    () =>
      first ? undefined : useLocationStore.subscribe(() => setFirst((kept) => kept ?? freshFix())),
    [first],
  );
  return first;
}

/** The latest fix, until it grows too old. */
export function useFreshFix(): Fix | null {
  const { fix } = useLocation();
  const [expired, setExpired] = useState(() => (freshFix() ? null : fix));
  useEffect(() => {
    if (!fix) return undefined;
    const timer = setTimeout(() => setExpired(fix), fix.takenAtMs + FRESH_FOR_MS - Date.now());
    return () => clearTimeout(timer);
  }, [fix]);
  return fix === expired ? null : fix;
}

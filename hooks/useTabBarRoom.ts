import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWideScreen } from './useWideScreen';

/**
 * With less height than this between the status bar and the home bar, a sheet or panel and the
 * tab bar together leave too little map. A wide screen has the stand beside the map.
 */
const LOWEST_FOR_BOTH = { narrow: 820, wide: 600 };

/** On a low screen, takes the tab bar away for as long as the calling tab needs the room. */
export function useTabBarRoom(isNeeded: boolean): void {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const lowest = LOWEST_FOR_BOTH[useWideScreen() ? 'wide' : 'narrow'];
  const isHidden = useWindowDimensions().height - top - bottom < lowest && isNeeded;
  useLayoutEffect(() => {
    if (!isHidden) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, isHidden]);
}

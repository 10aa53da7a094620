import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';

/** A screen lower than this cannot spare the tab bar's height beside a sheet or a panel. */
const LOWEST_FOR_BOTH = 600;

/** On a low screen, takes the tab bar away for as long as the calling tab needs the room. */
export function useTabBarRoom(isNeeded: boolean): void {
  const navigation = useNavigation();
  const isHidden = useWindowDimensions().height < LOWEST_FOR_BOTH && isNeeded;
  useLayoutEffect(() => {
    if (!isHidden) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, isHidden]);
}

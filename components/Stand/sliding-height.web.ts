import { useMemo } from 'react';
import { Animated, Easing } from 'react-native';

import type { SlidingHeight } from '@/types/sliding-height.types';

export const SlidingView = Animated.View;

/** A browser has no UI thread for Reanimated to use, and is spared its 800 kB of script. */
export function useSlidingHeight(duration: number): SlidingHeight {
  return useMemo(() => {
    const height = new Animated.Value(0);
    return {
      style: { height },
      jumpTo: (target) => height.setValue(target),
      slideTo: (toValue) =>
        Animated.timing(height, {
          toValue,
          duration: matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : duration,
          easing: Easing.inOut(Easing.quad),
          useNativeDriver: false,
        }).start(),
    };
  }, [duration]);
}

import { useMemo } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { SlidingHeight } from '@/types/sliding-height.types';

export const SlidingView = Animated.View;

/** Runs on the UI thread, so that the sheet follows a finger while the app is busy. */
export function useSlidingHeight(duration: number): SlidingHeight {
  const height = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ height: height.get() }));
  const moves = useMemo(
    () => ({
      jumpTo: (target: number): void => {
        'worklet';
        height.set(target);
      },
      slideTo: (target: number): void => height.set(withTiming(target, { duration })),
    }),
    [height, duration],
  );
  return { style, ...moves };
}

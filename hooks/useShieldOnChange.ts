import { useLayoutEffect, useRef } from 'react';
import { Dimensions } from 'react-native';

import { raiseShield } from '@/store/TapGuardStore';

/**
 * Shields the whole window when `layout` changes, for buttons that can move with no tap at all.
 * An empty layout has no buttons, so a change to or from it needs no shield.
 */
export function useShieldOnChange(layout: string): void {
  const shown = useRef(layout);
  useLayoutEffect(() => {
    const hasMoved = !!shown.current && !!layout && shown.current !== layout;
    shown.current = layout;
    const { width, height } = Dimensions.get('window');
    if (hasMoved) raiseShield({ left: 0, top: 0, width, height });
  }, [layout]);
}

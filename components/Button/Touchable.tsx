import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacity, sizes } from '@/constants/theme';
import { guardTap } from '@/store/TapGuardStore';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => unknown;
  /** For a counter or a stepper, where every quick tap is meant. It must not move when tapped. */
  readonly repeats?: boolean;
  /** For one that shows by itself that it is disabled. */
  readonly isOpaque?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of everything that is tapped: large enough for gloves, felt, and safe from second taps. */
export function Touchable(props: TouchableProps): ReactElement {
  const { onPress, repeats, isOpaque, style, disabled, ...rest } = props;

  function press(): unknown {
    // Not every device can vibrate.
    selectionAsync().catch(() => undefined);
    return onPress();
  }

  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => guardTap(press, { repeats })}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !isOpaque && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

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

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => unknown;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of everything that is tapped: large enough for gloves, and felt as well as seen. */
export function Touchable({ onPress, style, disabled, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => {
        // Not every device can vibrate.
        selectionAsync().catch(() => undefined);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

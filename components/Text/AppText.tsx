import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typeScale } from '@/constants/theme';

interface Props extends TextProps {
  readonly variant?: keyof typeof typeScale;
  readonly color?: string;
}

export function AppText({ variant = 'row', color, style, ...rest }: Props): ReactElement {
  return (
    <Text
      {...rest}
      style={[{ color: colors.text }, typeScale[variant], color ? { color } : null, style]}
    />
  );
}

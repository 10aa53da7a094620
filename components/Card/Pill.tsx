import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';

export function Pill({
  label,
  color,
}: {
  readonly label: string;
  readonly color: string;
}): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: color }]}>
      <AppText variant="label" color={colors.onDark}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: radii.pill,
    paddingHorizontal: spacing.gap,
    paddingVertical: 5,
  },
});

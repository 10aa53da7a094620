import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, softShadow, spacing } from '@/constants/theme';

/** A line of guidance over the map. Taps go through it. */
export function GuidePill({ text }: { readonly text: string }): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.pill}>
      <AppText
        variant="strong"
        color={colors.onDark}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: spacing.formGutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.dialog,
    backgroundColor: colors.mapPill,
    pointerEvents: 'none',
    ...softShadow,
  },
  text: { textAlign: 'center' },
});

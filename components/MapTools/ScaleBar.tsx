import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';

const LONGEST_PX = 90;

/** The longest of 1, 2, 5, 10, 20… metres that fits. */
function roundLengthM(metresPerPixel: number): number {
  const most = Math.max(1, LONGEST_PX * metresPerPixel);
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find((step) => step * power <= most) ?? 1);
}

export function ScaleBar({ metresPerPixel }: { readonly metresPerPixel: number }): ReactElement {
  const texts = useTexts().map;
  const metres = roundLengthM(metresPerPixel);
  const length = metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
  return (
    <View accessible role="img" aria-label={texts.scale(length)} style={styles.scale}>
      <AppText variant="label" color={colors.text} maxFontSizeMultiplier={1.15}>
        {length}
      </AppText>
      <View style={[styles.bar, { width: metres / metresPerPixel }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.tight,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
});

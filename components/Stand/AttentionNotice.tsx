import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import type { Stand } from '@/domain/schema/stand';
import { useConcerns } from '@/hooks/useConcerns';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeConcerns } from '@/utils/describe-concerns';

/** No alert: an unvisited stand has something missing, and should not interrupt a screen reader. */
export function AttentionNotice({ stand }: { readonly stand: Stand }): ReactElement | null {
  const texts = useTexts();
  const format = useFormat();
  // Land use has a warning of its own, with its cure.
  const concerns = useConcerns(stand).filter(({ type }) => type !== 'landUseOff');
  if (concerns.length === 0) return null;
  return (
    <View style={styles.notice}>
      <AppText variant="label" color={colors.warningText}>
        {texts.review.flags.attention}
      </AppText>
      {describeConcerns(concerns, texts, format).map((line) => (
        <AppText key={line} color={colors.warningText}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 3,
    padding: spacing.gap,
    borderRadius: radii.banner,
    backgroundColor: colors.warningTint,
  },
});

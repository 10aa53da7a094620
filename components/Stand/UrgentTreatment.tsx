import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing, treatmentColors } from '@/constants/theme';
import type { Treatment } from '@/domain/schema/treatment';
import { useTexts } from '@/hooks/useTexts';
import { describeUrgent } from '@/utils/describe-listed';

interface Props {
  /** The most urgent first. */
  readonly treatments: readonly Treatment[];
  readonly numberOfLines?: number;
}

/** One line on the treatment that colours a stand. */
export function UrgentTreatment({ treatments, numberOfLines }: Props): ReactElement {
  const texts = useTexts();
  const text = describeUrgent(treatments, texts);
  if (treatments.length === 0)
    return (
      <AppText variant="secondary" numberOfLines={numberOfLines}>
        {text}
      </AppText>
    );

  const [{ category }] = treatments;
  return (
    <View style={styles.line}>
      <View
        style={[styles.dot, { backgroundColor: treatmentColors[category] ?? colors.mutedText }]}
      />
      <AppText
        variant="label"
        color={colors.secondaryText}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  dot: { width: 12, height: 12, borderRadius: radii.round },
  text: { flexShrink: 1 },
});

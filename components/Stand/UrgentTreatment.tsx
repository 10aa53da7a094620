import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing, treatmentColors } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';
import { describeUrgent, type ProposedGround } from '@/utils/describe-listed';

interface Props {
  readonly ground: ProposedGround;
  readonly numberOfLines?: number;
}

/** One line on the treatment that colours a stand. */
export function UrgentTreatment({ ground, numberOfLines }: Props): ReactElement {
  const texts = useTexts();
  const { treatments } = ground;
  const text = describeUrgent(ground, texts);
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
        numberOfLines={numberOfLines}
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing, treatmentColors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { isOverdue, listSteps } from '@/domain/rules/treatment-steps';
import type { Treatment } from '@/domain/schema/treatment';
import { useTexts } from '@/hooks/useTexts';

interface Props {
  /** The most urgent first. */
  readonly treatments: readonly Treatment[];
}

/** One line on the treatment that colours a stand. */
export function UrgentTreatment({ treatments }: Props): ReactElement {
  const { terms, stands, common, treatments: words } = useTexts();
  if (treatments.length === 0) return <AppText variant="secondary">{stands.noTreatment}</AppText>;

  const [{ category, season, plannedYear, areaSharePct }] = treatments;
  const moreCount = treatments.flatMap(listSteps).length - 1;
  const facts = [
    nameOf(terms.categories, category),
    plannedYear,
    isOverdue(treatments[0], new Date().getFullYear()) && words.overdue,
    season !== 'any' && nameOf(terms.seasons, season),
    areaSharePct < 100 && common.percent(areaSharePct),
    moreCount > 0 && stands.moreTreatments(moreCount),
  ];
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
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  dot: { width: 12, height: 12, borderRadius: radii.round },
  text: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';
import { isKnown, mergeFields } from '@/domain/rules/merged-values';
import { STAND_FIELD_NAMES, STAND_FIELDS, STAND_FIGURES, type Stand } from '@/domain/schema/stand';
import { currentRecords, useChildren } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeFigure, describeValue, nameField } from '@/utils/describe-field';
import { nameTreatment } from '@/utils/describe-treatment';

const SHOWN = [
  ...STAND_FIGURES,
  ...STAND_FIELD_NAMES.filter((name) => STAND_FIELDS[name].onMerge === 'mix'),
];

interface Props {
  readonly kept: Stand;
  readonly other: Stand;
  readonly keepsFigures: boolean;
}

/** The merged stand's figures beside the kept one's, and the treatments that would go. */
export function MergePreview({ kept, other, keepsFigures }: Props): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const lost = useChildren('treatment', other.id).map((each) => nameTreatment(each, texts));
  const changed = mergeFields(currentRecords(), kept, other, keepsFigures ? 'keep' : undefined);
  const merged = { ...kept, ...changed };
  return (
    <>
      <View role="group" aria-label={texts.map.mergedFigures} style={styles.figures}>
        {SHOWN.filter((name) => isKnown(merged[name])).map((name) => (
          <AppText key={name} variant="secondary">
            {nameField(name, texts)}{' '}
            {name in changed &&
              STAND_FIELDS[name].kind !== 'rows' &&
              `${describeValue(STAND_FIELDS[name], kept[name], texts, format)} → `}
            <AppText variant="label" color={colors.text}>
              {describeFigure(name, merged[name], texts, format)}
            </AppText>
          </AppText>
        ))}
      </View>
      {other.goalClass && merged.goalClass && other.goalClass !== merged.goalClass && (
        <AppText variant="strong" color={colors.warningText}>
          {texts.map.lostGoalClass(other.number, other.goalClass, merged.goalClass)}
        </AppText>
      )}
      {lost.length > 0 && (
        <AppText variant="strong" color={colors.errorText}>
          {texts.map.lostTreatments(other.number, lost.join(', '))}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, rowGap: 2 },
});

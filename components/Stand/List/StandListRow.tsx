import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Pill } from '@/components/Card/Pill';
import { Inline } from '@/components/Layout/Inline';
import { UrgentTreatment } from '@/components/Stand/UrgentTreatment';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing, statusColors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import type { ListedStand } from '@/domain/stand-list/filter-stands';
import { shownAreaM2 } from '@/domain/stand-list/stand-totals';
import { useSettings } from '@/hooks/useSettings';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeFigure } from '@/utils/describe-field';

interface Props {
  readonly listed: ListedStand;
  readonly selected: boolean;
  readonly onChoose: (standId: string) => void;
}

export const StandListRow = memo(function StandListRow({
  listed: { stand, treatments },
  selected,
  onChoose,
}: Props): ReactElement {
  const texts = useTexts();
  const { terms } = texts;
  const format = useFormat();
  const unitsHa = useSettings((settings) => settings.unitsHa);
  const figure = (field: 'ageYears' | 'volumeM3ha'): string | false =>
    typeof stand[field] === 'number' && describeFigure(field, stand[field], texts, format);
  const facts = [
    format.area(shownAreaM2(stand, unitsHa)),
    stand.cuttingClass,
    stand.siteIndex,
    figure('ageYears'),
    figure('volumeM3ha'),
  ];
  return (
    <Touchable onPress={() => onChoose(stand.id)} style={[styles.row, selected && styles.selected]}>
      <Inline style={styles.top}>
        <AppText variant="card" style={styles.number}>
          {terms.standNamed(stand.number)}
        </AppText>
        <Pill
          label={nameOf(terms.statuses, stand.status)}
          color={statusColors[stand.status] ?? colors.mutedText}
        />
      </Inline>
      <AppText variant="secondary">{facts.filter(Boolean).join(' · ')}</AppText>
      <UrgentTreatment treatments={treatments} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: 3,
    marginBottom: spacing.tight,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  top: { alignItems: 'center', justifyContent: 'space-between' },
  number: { flexShrink: 1 },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Pill } from '@/components/Card/Pill';
import { AttentionCount } from '@/components/Stand/AttentionCount';
import { UrgentTreatment } from '@/components/Stand/UrgentTreatment';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing, statusColors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { pickChange, type ReviewFlag } from '@/domain/stand-list/review-stands';
import { shownAreaM2 } from '@/domain/stand-list/stand-totals';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { useSessionStore } from '@/store/SessionStore';
import { useSettingsStore } from '@/store/SettingsStore';
import { describeFigure } from '@/utils/describe-field';
import { nameAuthor } from '@/utils/describe-listed';

import { CARD, type CardRow } from './card-rows';

interface Props {
  readonly row: CardRow;
  readonly flags: readonly ReviewFlag[];
  readonly isMarked: boolean;
  readonly onOpen: (standId: string) => void;
}

export const StandListRow = memo(function StandListRow({
  row: { listed, concerns, lines, height },
  flags,
  isMarked,
  onOpen,
}: Props): ReactElement {
  const { stand } = listed;
  const myEmail = useSessionStore((session) => session.email);
  const change = lines.change > 0 && pickChange(listed, flags);
  const texts = useTexts();
  const { terms } = texts;
  const format = useFormat();
  const unitsHa = useSettingsStore((settings) => settings.unitsHa);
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
    <Touchable
      onPress={() => onOpen(stand.id)}
      style={[styles.row, { height: height - CARD.below }, isMarked && styles.marked]}
    >
      <View style={styles.top}>
        <AppText variant="card" numberOfLines={1} style={styles.number}>
          {terms.standNamed(stand.number)}
        </AppText>
        {!concerns && <AttentionCount count={listed.concerns.length} />}
        <Pill
          label={nameOf(terms.statuses, stand.status)}
          color={statusColors[stand.status] ?? colors.mutedText}
        />
      </View>
      <AppText variant="secondary" numberOfLines={lines.facts}>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      <UrgentTreatment ground={listed} numberOfLines={lines.treatment} />
      {!!concerns && (
        <AppText variant="secondary" color={colors.warningText} numberOfLines={lines.concerns}>
          {concerns}
        </AppText>
      )}
      {change && (
        <AppText variant="secondary" color={colors.accentText} numberOfLines={lines.change}>
          {format.moment(change.at)} · {nameAuthor(change, myEmail, texts)}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: CARD.gap,
    marginBottom: CARD.below,
    paddingHorizontal: CARD.paddingX,
    borderWidth: CARD.border,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  marked: { borderColor: colors.accent },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  number: { flexGrow: 1, flexShrink: 1 },
});

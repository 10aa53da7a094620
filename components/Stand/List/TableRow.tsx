import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AttentionCount } from '@/components/Stand/AttentionCount';
import { UrgentTreatment } from '@/components/Stand/UrgentTreatment';
import { AppText } from '@/components/Text/AppText';
import { colors, statusColors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { pickChange, type ReviewedStand, type ReviewFlag } from '@/domain/stand-list/review-stands';
import type { SortColumn } from '@/domain/stand-list/sort-stands';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { useSessionStore } from '@/store/SessionStore';
import { UNKNOWN } from '@/utils/create-format';
import { describeConcernsBriefly } from '@/utils/describe-concerns';
import { describeUrgent, nameAuthor } from '@/utils/describe-listed';

import { nameColumn, type Column } from './table-columns';
import { cellStyleOf } from './TableHeadings';

interface Props {
  readonly listed: ReviewedStand;
  readonly columns: readonly Column[];
  readonly flags: readonly ReviewFlag[];
  readonly height: number;
  readonly isMarked: boolean;
  readonly onOpen: (standId: string) => void;
}

export const TableRow = memo(function TableRow(props: Props): ReactElement {
  const { listed, columns, flags, height, isMarked, onOpen } = props;
  const { stand, concerns } = listed;
  const texts = useTexts();
  const format = useFormat();
  const myEmail = useSessionStore((session) => session.email);
  const change = pickChange(listed, flags);

  const words: Record<SortColumn, string> = {
    number: stand.number,
    status: nameOf(texts.terms.statuses, stand.status),
    parcel: stand.parcel || UNKNOWN,
    areaHa: format.number(stand.areaHa, 2),
    ageYears: format.number(stand.ageYears),
    meanHeightM: format.number(stand.meanHeightM, 1),
    volumeM3ha: format.number(stand.volumeM3ha),
    siteIndex: stand.siteIndex || UNKNOWN,
    cuttingClass: stand.cuttingClass ?? UNKNOWN,
    goalClass: stand.goalClass ?? UNKNOWN,
    treatment: describeUrgent(listed, texts),
    changed: change ? `${format.moment(change.at)} ${nameAuthor(change, myEmail, texts)}` : '',
    attention: describeConcernsBriefly(concerns, texts),
  };
  // A screen reader hears no headings, so each value brings its own.
  const spoken = columns
    .filter(({ by }) => by !== 'number' && words[by] && words[by] !== UNKNOWN)
    .map(({ by }) => `${nameColumn(by, texts)} ${words[by]}`);

  function drawCell(by: SortColumn): ReactElement {
    if (by === 'treatment') return <UrgentTreatment ground={listed} numberOfLines={3} />;
    if (by === 'attention' && !flags.includes(by))
      return <AttentionCount count={concerns.length} />;
    const look = {
      number: { variant: 'strong' },
      status: { variant: 'label', color: statusColors[stand.status] },
      changed: { variant: 'secondary' },
      attention: { variant: 'secondary', color: colors.warningText, numberOfLines: 3 },
    } as const;
    return (
      <AppText numberOfLines={2} {...look[by as keyof typeof look]}>
        {words[by]}
      </AppText>
    );
  }

  return (
    <Touchable
      aria-label={`${texts.terms.standNamed(stand.number)} ${spoken.join(', ')}`}
      onPress={() => onOpen(stand.id)}
      style={[styles.row, { height }, isMarked && styles.marked]}
    >
      {columns.map((column) => (
        <View key={column.by} style={cellStyleOf(column)}>
          <View style={styles.value}>{drawCell(column.by)}</View>
        </View>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  marked: { backgroundColor: colors.accentTint },
  value: { flexShrink: 1 },
});

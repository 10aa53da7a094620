import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import type { Stand } from '@/domain/schema/stand';
import { useBackButton } from '@/hooks/useBackButton';
import { useTexts } from '@/hooks/useTexts';
import { selectStand } from '@/store/SelectionStore';

import { StandDetail } from './StandDetail';
import { StandHeader } from './StandHeader';
import { StandSummary } from './StandSummary';

export const COLUMN_WIDTH = 380;

interface Props {
  readonly stand: Stand;
  readonly footer?: ReactNode;
}

/** All of a stand, beside the map or the table on a wide screen. */
export function DetailColumn({ stand, footer }: Props): ReactElement {
  const { terms } = useTexts();
  useBackButton(() => selectStand(null));
  return (
    <View role="region" aria-label={terms.standNamed(stand.number)} style={styles.column}>
      <StandHeader stand={stand} />
      <ScrollView key={stand.id}>
        <StandSummary stand={stand} />
        <StandDetail stand={stand} />
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
});

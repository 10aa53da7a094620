import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StandConflictNotice } from '@/components/Sync/StandConflictNotice';
import { WorkShortcuts } from '@/components/Work/WorkShortcuts';
import { colors, spacing } from '@/constants/theme';
import type { Stand } from '@/domain/schema/stand';

import { AddButtons } from './AddButtons';
import { AttentionNotice } from './AttentionNotice';
import { LandUseWarning } from './LandUseWarning';
import { MainFigures } from './MainFigures';
import { StandFigures } from './StandFigures';
import { StatusRow } from './StatusRow';

interface Props {
  readonly stand: Stand;
  /** For the resting sheet: only the main figures, and add buttons in place of the lists. */
  readonly brief?: boolean;
}

export function StandSummary({ stand, brief }: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <StandConflictNotice standId={stand.id} />
      {!brief && <AttentionNotice stand={stand} />}
      <LandUseWarning stand={stand} />
      <StatusRow stand={stand} />
      {brief ? <MainFigures stand={stand} /> : <StandFigures stand={stand} />}
      <WorkShortcuts stand={stand} offersWork={brief} />
      {brief && <AddButtons standId={stand.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.tight,
    paddingHorizontal: spacing.gap,
    paddingBottom: 8,
    backgroundColor: colors.card,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StandConflictNotice } from '@/components/Sync/StandConflictNotice';
import { WorkShortcuts } from '@/components/Work/WorkShortcuts';
import { colors, spacing } from '@/constants/theme';
import type { Stand } from '@/domain/schema/stand';
import { useSelectionStore } from '@/store/SelectionStore';
import { useStandFilterStore } from '@/store/StandFilterStore';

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
  // The resting sheet has room for the reasons only when they are what the planner came for.
  const isFromList = useSelectionStore(({ listIds }) => listIds.length > 0);
  const isReviewing =
    useStandFilterStore(({ review }) => review.includes('attention')) && isFromList;
  return (
    <View style={styles.summary}>
      <StandConflictNotice standId={stand.id} />
      {(!brief || isReviewing) && <AttentionNotice stand={stand} />}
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

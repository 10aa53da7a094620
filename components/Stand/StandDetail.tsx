import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LastChangeRow } from '@/components/History/LastChangeRow';
import { NoteList } from '@/components/Note/NoteList';
import { PlotList } from '@/components/Plot/PlotList';
import { TreatmentList } from '@/components/Treatment/TreatmentList';
import { CompletedWorkList } from '@/components/Work/CompletedWorkList';
import { spacing } from '@/constants/theme';
import type { Stand } from '@/domain/schema/stand';

import { LandUseGroup } from './LandUseGroup';
import { SpeciesMixGroup } from './SpeciesMixGroup';
import { StandActions } from './StandActions';

/** Everything about a stand that its summary leaves out. */
export function StandDetail({ stand }: { readonly stand: Stand }): ReactElement {
  return (
    <View style={styles.detail}>
      <SpeciesMixGroup stand={stand} />
      <TreatmentList standId={stand.id} />
      <CompletedWorkList standId={stand.id} />
      <PlotList standId={stand.id} />
      <NoteList targetType="stand" targetId={stand.id} />
      <LandUseGroup stand={stand} />
      <LastChangeRow standId={stand.id} />
      <StandActions stand={stand} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.gap, padding: spacing.card, paddingTop: spacing.tight },
});

import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/Feedback/EmptyState';
import { keyboardInScroll } from '@/components/Input/keyboard-in-scroll';
import { screenContent } from '@/components/Layout/Screen';
import { BringAllForward } from '@/components/Work/BringAllForward';
import { spacing } from '@/constants/theme';
import { useStandList } from '@/hooks/useStandList';
import { useTexts } from '@/hooks/useTexts';
import { useSelectionStore } from '@/store/SelectionStore';

import { StandFilters } from './StandFilters';
import { StandListRow } from './StandListRow';
import { StandListTotals } from './StandListTotals';

interface Props {
  readonly onChoose: (standId: string) => void;
}

export function StandList({ onChoose }: Props): ReactElement {
  const { stands } = useTexts();
  const { all, found } = useStandList();
  const selectedId = useSelectionStore((selection) => selection.standId);
  if (all.length === 0)
    return <EmptyState icon="map-outline" title={stands.noStands} message={stands.noStandsHint} />;

  return (
    <FlatList
      data={found}
      keyExtractor={({ stand }) => stand.id}
      renderItem={({ item }) => (
        <StandListRow listed={item} selected={item.stand.id === selectedId} onChoose={onChoose} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <StandFilters all={all} foundCount={found.length} />
          {found.length > 0 && <StandListTotals all={all} found={found} />}
          <BringAllForward listed={found} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search-outline" title={stands.noMatch} message={stands.noMatchHint} />
      }
      windowSize={7}
      {...keyboardInScroll}
      contentContainerStyle={[screenContent, styles.rows]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  // Rows keep their own distance: the list leaves a gap out when it measures them.
  rows: { gap: 0 },
});

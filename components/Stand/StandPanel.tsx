import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import type { Stand } from '@/domain/schema/stand';
import { useBackButton } from '@/hooks/useBackButton';
import { useRecord } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { selectStand, useSelectionStore } from '@/store/SelectionStore';

import { StandList } from './List/StandList';
import { StandDetail } from './StandDetail';
import { StandHeader } from './StandHeader';
import { StandSummary } from './StandSummary';

const COLUMN_WIDTH = 380;
/** From this window width, the list stays beside the detail and the map still has room. */
const TWO_COLUMNS_FROM = 1360;

function DetailColumn({ stand }: { readonly stand: Stand }): ReactElement {
  const { terms } = useTexts();
  useBackButton(() => selectStand(null));
  return (
    <View role="region" aria-label={terms.standNamed(stand.number)} style={styles.column}>
      <StandHeader stand={stand} />
      <ScrollView>
        <StandSummary stand={stand} />
        <StandDetail stand={stand} />
      </ScrollView>
    </View>
  );
}

/** The stand list and the selected stand's detail, beside the map on a wide screen. */
export function StandPanel(): ReactElement {
  const { stands } = useTexts();
  const { width } = useWindowDimensions();
  const selectedId = useSelectionStore((selection) => selection.standId);
  const selected = useRecord('stand', selectedId);
  return (
    <SafeAreaView edges={['top', 'left']} style={styles.panel}>
      <View
        role="region"
        aria-label={stands.list}
        style={[styles.column, styles.list, selected && width < TWO_COLUMNS_FROM && styles.hidden]}
      >
        <StandList onChoose={selectStand} />
      </View>
      {selected && <DetailColumn key={selected.id} stand={selected} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', backgroundColor: colors.page },
  column: { width: COLUMN_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  list: { paddingTop: spacing.gap },
  // Hidden rather than removed, so that it keeps its scroll position.
  hidden: { display: 'none' },
});

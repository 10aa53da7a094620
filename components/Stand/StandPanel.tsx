import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useSelectedStand } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';

import { COLUMN_WIDTH, DetailColumn } from './DetailColumn';
import { StandList } from './List/StandList';

/** From this window width, the list stays beside the detail and the map still has room. */
const TWO_COLUMNS_FROM = 1360;

/** The stand list and the selected stand's detail, beside the map on a wide screen. */
export function StandPanel(): ReactElement {
  const { stands } = useTexts();
  const { width } = useWindowDimensions();
  const selected = useSelectedStand();
  return (
    <SafeAreaView edges={['top', 'left']} style={styles.panel}>
      <View
        role="region"
        aria-label={stands.list}
        style={[styles.column, styles.list, selected && width < TWO_COLUMNS_FROM && styles.hidden]}
      >
        <StandList width={COLUMN_WIDTH} />
      </View>
      {selected && <DetailColumn stand={selected} />}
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

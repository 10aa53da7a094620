import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button/Button';
import { RoundButton } from '@/components/Button/RoundButton';
import { Screen } from '@/components/Layout/Screen';
import { COLUMN_WIDTH, DetailColumn } from '@/components/Stand/DetailColumn';
import { StandList } from '@/components/Stand/List/StandList';
import { StandTable } from '@/components/Stand/List/StandTable';
import { sizes, spacing } from '@/constants/theme';
import { useSelectedStand } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { useWideScreen } from '@/hooks/useWideScreen';

const showMap = (): void => router.dismissTo('/map');

function TableWithDetail({ width }: { readonly width: number }): ReactElement {
  const { review } = useTexts();
  const selected = useSelectedStand();
  return (
    <View style={styles.sideBySide}>
      <StandTable width={selected ? width - COLUMN_WIDTH : width} />
      {selected && (
        <DetailColumn
          stand={selected}
          footer={
            <Button
              tone="tinted"
              icon="map-outline"
              label={review.showOnMap}
              onPress={showMap}
              style={styles.toMap}
            />
          }
        />
      )}
    </View>
  );
}

/** Cards that lead to the map, or on a wide screen a table with the open stand beside it. */
export function StandListScreen(): ReactElement {
  const { stands, summary } = useTexts();
  const isWide = useWideScreen();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  return (
    <Screen
      subPage
      scrolls={false}
      isWide={isWide}
      title={stands.list}
      action={
        <RoundButton
          icon="bar-chart-outline"
          label={summary.title}
          onPress={() => router.dismissTo('/summary')}
        />
      }
    >
      {isWide ? (
        <TableWithDetail width={width} />
      ) : (
        <StandList width={Math.min(width, sizes.column)} onOpened={showMap} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
  toMap: { margin: spacing.gap },
});

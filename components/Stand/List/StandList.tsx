import lowerFirst from 'lodash/lowerFirst';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { keyboardInScroll } from '@/components/Input/keyboard-in-scroll';
import { screenContent } from '@/components/Layout/Screen';
import { AppText } from '@/components/Text/AppText';
import { BY_NUMBER } from '@/domain/stand-list/sort-stands';
import { useStandList } from '@/hooks/useStandList';
import { useTexts } from '@/hooks/useTexts';
import { useWideScreen } from '@/hooks/useWideScreen';
import { useSelectionStore } from '@/store/SelectionStore';
import {
  changeStandOrder,
  useStandFilterStore,
  useStandOrderStore,
} from '@/store/StandFilterStore';

import { layOutCards } from './card-rows';
import { StandListHeader } from './StandListHeader';
import { StandListRow } from './StandListRow';
import { nameColumn } from './table-columns';
import { useListPlace } from './useListPlace';
import { useOpenListed } from './useOpenListed';

/** The cards keep the table's order, and have no headings to show it. */
function OrderNotice(): ReactElement | null {
  const texts = useTexts();
  const { by, isDescending } = useStandOrderStore();
  if (by === BY_NUMBER.by && !isDescending) return null;
  return (
    <View style={styles.order}>
      <AppText variant="label" style={styles.orderText}>
        {texts.review.sortedBy(lowerFirst(nameColumn(by, texts)), isDescending)}
      </AppText>
      <RoundButton
        icon="close"
        label={texts.review.unsort}
        onPress={() => changeStandOrder(BY_NUMBER)}
      />
    </View>
  );
}

interface Props {
  readonly width: number;
  readonly onOpened?: () => void;
}

export function StandList({ width, onOpened }: Props): ReactElement {
  const texts = useTexts();
  const { fontScale } = useWindowDimensions();
  const isWide = useWideScreen();
  const { all, found } = useStandList();
  const flags = useStandFilterStore((filter) => filter.review);
  const markedId = useSelectionStore(({ standId, lastListedId }) => standId ?? lastListedId);
  const rows = useMemo(
    () => layOutCards(found, flags, { width, fontScale }, texts),
    [found, flags, width, fontScale, texts],
  );
  const { list, onHeaderLayout } = useListPlace('cards', rows);
  const open = useOpenListed(found, onOpened);

  return (
    <FlatList
      {...keyboardInScroll}
      {...list}
      data={rows}
      renderItem={({ item }) => (
        <StandListRow row={item} flags={flags} isMarked={item.id === markedId} onOpen={open} />
      )}
      ListHeaderComponent={
        <StandListHeader all={all} found={found} offersTable={isWide} onLayout={onHeaderLayout}>
          <OrderNotice />
        </StandListHeader>
      }
      windowSize={7}
      contentContainerStyle={[screenContent, styles.rows]}
    />
  );
}

const styles = StyleSheet.create({
  // The header and the rows keep their own distances, which their heights must include.
  rows: { gap: 0, paddingTop: 0 },
  order: { flexDirection: 'row', alignItems: 'center' },
  orderText: { flex: 1 },
});

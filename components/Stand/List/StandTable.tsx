import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { keyboardInScroll } from '@/components/Input/keyboard-in-scroll';
import { spacing } from '@/constants/theme';
import { useStandList } from '@/hooks/useStandList';
import { useSelectionStore } from '@/store/SelectionStore';
import { useStandFilterStore, useStandOrderStore } from '@/store/StandFilterStore';

import { StandListHeader } from './StandListHeader';
import { chooseColumns } from './table-columns';
import { TableHeadings } from './TableHeadings';
import { TableRow } from './TableRow';
import { useListPlace } from './useListPlace';
import { useOpenListed } from './useOpenListed';

const ROW_HEIGHT = 52;
const SIDE_BY_SIDE_FROM = 780;
/** The headings are the first row, and the list counts its header before that. */
const STICKY_INDICES = [1];

export function StandTable({ width }: { readonly width: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { all, found } = useStandList();
  const flags = useStandFilterStore((filter) => filter.review);
  const sortedBy = useStandOrderStore((order) => order.by);
  const markedId = useSelectionStore(({ standId, lastListedId }) => standId ?? lastListedId);
  const height = Math.ceil(ROW_HEIGHT * Math.max(1, fontScale));
  const columns = useMemo(
    () => chooseColumns(width - 2 * spacing.formGutter, fontScale, flags, sortedBy),
    [width, fontScale, flags, sortedBy],
  );
  const rows = useMemo(
    () =>
      (found.length > 0 ? [null, ...found] : []).map((listed) => ({
        id: listed?.stand.id ?? 'headings',
        listed,
        height,
      })),
    [found, height],
  );
  const { list, onHeaderLayout } = useListPlace('table', rows, height);
  const open = useOpenListed(found);

  return (
    <FlatList
      {...keyboardInScroll}
      {...list}
      data={rows}
      renderItem={({ item: { id, listed } }) =>
        listed ? (
          <TableRow
            {...{ listed, columns, flags, height }}
            isMarked={id === markedId}
            onOpen={open}
          />
        ) : (
          <TableHeadings columns={columns} height={height} />
        )
      }
      ListHeaderComponent={
        <StandListHeader
          all={all}
          found={found}
          isSideBySide={width >= SIDE_BY_SIDE_FROM}
          onLayout={onHeaderLayout}
        />
      }
      stickyHeaderIndices={STICKY_INDICES}
      windowSize={5}
      style={styles.table}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  content: { paddingHorizontal: spacing.formGutter, paddingBottom: spacing.formGutter },
});

import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native';

import { useSelectionStore } from '@/store/SelectionStore';
import { listPlaces } from '@/store/StandFilterStore';

export interface SizedRow {
  readonly id: string;
  readonly height: number;
}

interface Place<Row> {
  readonly list: Pick<
    FlatListProps<Row>,
    'getItemLayout' | 'keyExtractor' | 'onLayout' | 'onScroll'
  > & {
    readonly ref: RefObject<FlatList<Row> | null>;
  };
  /** For the view that holds everything above the first row. */
  readonly onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Opens a list where it was left, and follows Next and Previous. Rows state their heights, since
 * a virtual list cannot scroll to rows that it has not measured.
 */
export function useListPlace<Row extends SizedRow>(
  name: 'cards' | 'table',
  rows: readonly Row[],
  stickyHeight = 0,
): Place<Row> {
  const ref = useRef<FlatList<Row>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [height, setHeight] = useState(0);
  const openedId = useSelectionStore((selection) => selection.lastListedId);
  const tops = useMemo(() => {
    const sums = [0];
    for (const [index, row] of rows.entries()) sums.push(sums[index] + row.height);
    return sums;
  }, [rows]);

  const restore = useEffectEvent(() => {
    const place = listPlaces.get(name);
    // A new filter or order starts from where the list is.
    if (!place) return void listPlaces.set(name, { shownId: openedId });
    const index = openedId === place.shownId ? -1 : rows.findIndex(({ id }) => id === openedId);
    const left = place.scrolledPx ?? -headerHeight;
    const scrolledPx =
      index < 0 ? left : clamp(left, tops[index + 1] - height, tops[index] - stickyHeight);
    listPlaces.set(name, {
      scrolledPx: index < 0 ? place.scrolledPx : scrolledPx,
      shownId: openedId,
    });
    ref.current?.scrollToOffset({ offset: headerHeight + scrolledPx, animated: false });
  });
  const isShown = height > 0 && headerHeight > 0;
  useEffect(() => void (isShown && restore()), [isShown, openedId]);

  return {
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
    list: {
      ref,
      keyExtractor: ({ id }) => id,
      getItemLayout: (_, index) => ({
        index,
        length: rows[index]?.height ?? 0,
        offset: headerHeight + (tops[index] ?? 0),
      }),
      onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        if (!isShown || layoutMeasurement.height === 0) return;
        const scrolledPx = contentOffset.y > 0 ? contentOffset.y - headerHeight : undefined;
        listPlaces.set(name, { scrolledPx, shownId: openedId });
      },
    },
  };
}

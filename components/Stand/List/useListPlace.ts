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
  const offset = useRef(0);
  const [header, setHeader] = useState({ width: 0, height: 0 });
  const [height, setHeight] = useState(0);
  const headerHeight = header.height;
  const isShown = height > 0 && headerHeight > 0;
  const openedId = useSelectionStore((selection) => selection.lastListedId);
  const tops = useMemo(() => {
    const sums = [0];
    for (const [index, row] of rows.entries()) sums.push(sums[index] + row.height);
    return sums;
  }, [rows]);

  function remember(y: number): void {
    offset.current = Math.max(0, y);
    listPlaces.set(name, { scrolledPx: y > 0 ? y - headerHeight : undefined, shownId: openedId });
  }

  const restore = useEffectEvent(() => {
    const { scrolledPx = offset.current - headerHeight, shownId } = listPlaces.get(name) ?? {};
    const isDue = openedId !== shownId || openedId === useSelectionStore.getState().standId;
    const index = isDue ? rows.findIndex(({ id }) => id === openedId) : -1;
    const wantedPx =
      index < 0
        ? scrolledPx
        : clamp(scrolledPx, tops[index + 1] - height, tops[index] - stickyHeight);
    remember(headerHeight + wantedPx);
    ref.current?.scrollToOffset({ offset: offset.current, animated: false });
  });
  // A new width, as when the detail opens beside the table, gives the header another height.
  useEffect(() => void (isShown && restore()), [isShown, openedId, header.width]);

  return {
    onHeaderLayout: ({ nativeEvent }) => setHeader(nativeEvent.layout),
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
        if (isShown && layoutMeasurement.height > 0) remember(contentOffset.y);
      },
    },
  };
}

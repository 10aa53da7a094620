import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import type { Frame } from './camera-target';

/** A map lower than this has no room for a panel under its centre. */
const LOWEST_FOR_PANEL = 480;
const SIDE_PANEL_WIDTH = 320;
const WIDEST_PANEL = 480;
/** The base map's credit line lies along the map's lower edge. */
const CREDIT_HEIGHT = 16;
const BUTTON_COLUMN = sizes.target + spacing.gap;

interface Props {
  readonly map: ReactNode;
  readonly top: ReactNode;
  /** The share of the height that is set aside for `top`, so that the map need not jump as it changes. */
  readonly topShare?: number;
  /** Lies at the foot of the uncovered map, and is told how high that is. */
  readonly floating: (room: number) => ReactNode;
  readonly toolbar: ReactNode;
  /** At the bottom, or beside the map on a phone that is held sideways. */
  readonly panel: ReactNode;
  readonly sheet: ReactNode;
  /** How much of the map the sheet hides. */
  readonly sheetCovers: { readonly bottom: number; readonly left: number };
  readonly onFrame: (frame: Frame) => void;
}

/** Lays all that floats over the map in one column, so that nothing can cover anything else. */
export function MapLayout(props: Props): ReactElement {
  const { map, top, topShare, floating, toolbar, panel, sheet, sheetCovers, onFrame } = props;
  const insets = useSafeAreaInsets();
  const [whole, setWhole] = useState<LayoutRectangle>();
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);

  const [outer, setOuter] = useState<LayoutRectangle>();
  const panelBeside = !!panel && !!outer && outer.height < Math.min(LOWEST_FOR_PANEL, outer.width);
  const left = panelBeside ? 0 : Math.max(sheetCovers.left, insets.left);
  const { right } = insets;
  const bottom = bottomHeight + sheetCovers.bottom;
  useEffect(() => {
    if (!whole) return;
    const { width, height } = whole;
    const covered = topShare ? height * topShare : topHeight;
    onFrame({
      width,
      height,
      padding: { top: covered, bottom, left, right: right + BUTTON_COLUMN },
    });
  }, [onFrame, whole, topShare, topHeight, bottom, left, right]);

  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setOuter(nativeEvent.layout)}>
      {panelBeside && (
        <View style={[styles.side, { marginLeft: insets.left, marginTop: insets.top }]}>
          {panel}
        </View>
      )}
      <View style={styles.fill} onLayout={({ nativeEvent }) => setWhole(nativeEvent.layout)}>
        {map}
        <View style={[styles.overlay, { left, right, bottom: sheetCovers.bottom }]}>
          <View
            style={[styles.top, { paddingTop: insets.top + spacing.gap }]}
            onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
          >
            {top}
          </View>
          <View style={styles.uncovered}>
            {floating((whole?.height ?? 0) - topHeight - bottom)}
          </View>
          <View
            style={[styles.bottom, !sheetCovers.bottom && { paddingBottom: CREDIT_HEIGHT }]}
            onLayout={({ nativeEvent }) => setBottomHeight(nativeEvent.layout.height)}
          >
            {toolbar}
            {!panelBeside && panel && <View style={styles.panel}>{panel}</View>}
          </View>
        </View>
        {sheet}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.card },
  fill: { flex: 1, overflow: 'hidden' },
  side: { width: SIDE_PANEL_WIDTH, padding: spacing.tight, justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.gap,
    pointerEvents: 'box-none',
  },
  top: {
    flexShrink: 1,
    gap: spacing.tight,
    paddingBottom: spacing.tight,
    pointerEvents: 'box-none',
  },
  uncovered: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.tight,
    pointerEvents: 'box-none',
  },
  bottom: { maxHeight: '60%', paddingVertical: spacing.tight, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: WIDEST_PANEL, alignSelf: 'center' },
});

import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import type { Frame } from './camera-target';
import { Crosshair, CROSSHAIR_SIZE } from './Crosshair';

/** A map lower than this has no room for a panel under its crosshair. */
const LOWEST_FOR_PANEL = 480;
const SIDE_PANEL_WIDTH = 320;
/** On a low screen, the toolbar and the notices keep to this much of its side. */
const SIDE_COLUMN = 290;
const WIDEST_PANEL = 480;
/** The base map's credit line lies along the map's lower edge. */
const CREDIT_HEIGHT = 16;
const BUTTON_COLUMN = sizes.target + spacing.gap;
/** How far down the map the crosshair is, above a panel. Fixed, so that it holds still as that grows. */
const CROSSHAIR_SHARE = 0.38;

interface Props {
  readonly map: ReactNode;
  readonly hasCrosshair: boolean;
  readonly top: ReactNode;
  /** Under `top`, or beside the round buttons on a low screen. */
  readonly notices: ReactNode;
  /** The share of the height that is set aside for both, so that the map need not jump as they change. */
  readonly topShare?: number;
  /** These three lie at the foot of the uncovered map, and are told how high that is. */
  readonly shortcut: (room: number) => ReactNode;
  readonly toolbar: (room: number) => ReactNode;
  readonly buttons: (room: number) => ReactNode;
  /** At the bottom, or beside the map on a phone that is held sideways. */
  readonly panel: ReactNode;
  readonly sheet: ReactNode;
  /** How much of the map the sheet hides. */
  readonly sheetCovers: { readonly bottom: number; readonly left: number };
  /** Takes the place of the engine's own, which the sheet hides. */
  readonly credit: ReactNode;
  readonly onFrame: (frame: Frame) => void;
}

function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}

/** Lays all that floats over the map in rows and columns, so that nothing can cover anything else. */
export function MapLayout(props: Props): ReactElement {
  const { hasCrosshair, notices, topShare, panel, sheetCovers, onFrame } = props;
  const insets = useSafeAreaInsets();
  const [outer, setOuter] = useState<LayoutRectangle>();
  const [whole, setWhole] = useState<LayoutRectangle>();
  const [topHeight, onTopLayout] = useHeight();
  const [toolbarHeight, onToolbarLayout] = useHeight();
  const [bottomHeight, onBottomLayout] = useHeight();

  const { width = 0, height = 0 } = whole ?? {};
  const isLow = !!outer && outer.height < Math.min(LOWEST_FOR_PANEL, outer.width);
  const isPanelBeside = !!panel && isLow;
  const left = isPanelBeside ? 0 : Math.max(sheetCovers.left, insets.left);
  const { right } = insets;
  const room = height - topHeight - bottomHeight - sheetCovers.bottom;
  const crosshairY = height * (isLow ? 0.5 : CROSSHAIR_SHARE);
  const top = topShare && !isLow ? height * topShare : topHeight;
  const sideColumn =
    isLow && !panel && width - left > 2 * SIDE_COLUMN ? SIDE_COLUMN + spacing.gap : 0;
  const bottom =
    (sideColumn ? 0 : toolbarHeight + spacing.tight) + bottomHeight + sheetCovers.bottom;
  const belowSight = hasCrosshair ? height - 2 * crosshairY : sheetCovers.bottom;
  useEffect(() => {
    if (!height) return;
    const padding = { top, bottom, left: left + sideColumn, right: right + BUTTON_COLUMN };
    onFrame({ width, height, padding, sight: { bottom: belowSight, left: sheetCovers.left } });
  }, [onFrame, width, height, top, bottom, left, right, sideColumn, belowSight, sheetCovers.left]);

  const aboveCrosshair = crosshairY - CROSSHAIR_SIZE / 2;
  const belowCrosshair = height - crosshairY - CROSSHAIR_SIZE / 2;
  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setOuter(nativeEvent.layout)}>
      {isPanelBeside && (
        <View style={[styles.side, { marginLeft: insets.left, marginTop: insets.top }]}>
          {panel}
        </View>
      )}
      <View style={styles.fill} onLayout={({ nativeEvent }) => setWhole(nativeEvent.layout)}>
        {props.map}
        {hasCrosshair && <Crosshair y={crosshairY} />}
        <View style={[styles.overlay, { left, right, bottom: sheetCovers.bottom }]}>
          <View
            style={[
              styles.top,
              { paddingTop: insets.top + spacing.gap },
              hasCrosshair && { maxHeight: aboveCrosshair },
            ]}
            onLayout={onTopLayout}
          >
            {props.top}
            {!isLow && notices}
          </View>
          <View style={styles.uncovered}>
            <View style={[styles.besideButtons, isLow && { maxWidth: SIDE_COLUMN }]}>
              <View style={styles.lowNotices}>{isLow && notices}</View>
              {props.shortcut(room)}
              <View style={styles.toolbar} onLayout={onToolbarLayout}>
                {props.toolbar(room)}
              </View>
            </View>
            {props.buttons(room)}
          </View>
          <View
            style={[styles.bottom, { maxHeight: hasCrosshair ? belowCrosshair : '60%' }]}
            onLayout={onBottomLayout}
          >
            {!isPanelBeside && panel && <View style={styles.panel}>{panel}</View>}
            <View style={styles.credit}>{props.credit}</View>
          </View>
        </View>
        {props.sheet}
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
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.tight,
    pointerEvents: 'box-none',
  },
  besideButtons: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    gap: spacing.tight,
    pointerEvents: 'box-none',
  },
  lowNotices: { flex: 1, alignSelf: 'stretch', gap: spacing.tight, pointerEvents: 'box-none' },
  toolbar: {
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    gap: spacing.tight,
    pointerEvents: 'box-none',
  },
  bottom: { paddingTop: 2, pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDEST_PANEL,
    alignSelf: 'center',
    paddingTop: 4,
    paddingBottom: 2,
  },
  credit: {
    minHeight: CREDIT_HEIGHT,
    marginRight: -spacing.gap,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});

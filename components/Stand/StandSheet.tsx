import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/Button/Touchable';
import { colors, radii, sizes, softShadow, spacing } from '@/constants/theme';
import type { Stand } from '@/domain/schema/stand';
import { useBackButton } from '@/hooks/useBackButton';
import { useTexts } from '@/hooks/useTexts';
import { selectStand } from '@/store/SelectionStore';

import { SlidingView } from './sliding-height';
import { StandDetail } from './StandDetail';
import { StandHeader } from './StandHeader';
import { StandSummary } from './StandSummary';
import { useSheetDrag } from './useSheetDrag';

/** The most of the map's height that the resting sheet takes; a longer summary scrolls. */
const RESTING_SHARE = 0.56;

interface Props {
  readonly stand: Stand;
  /** How much of the map the resting sheet hides, from the bottom and from the left. */
  readonly onHeight?: (height: number) => void;
  readonly onWidth?: (width: number) => void;
}

const close = (): void => selectStand(null);

/** Lies over the view that holds it: the stand's summary, which pulls up into its whole detail. */
export function StandSheet({ stand, onHeight, onWidth }: Props): ReactElement {
  const { terms, stands } = useTexts();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);

  const sideways = window.width > window.height;
  const usable = Math.max(0, room - insets.top - spacing.tight);
  const fullHeight = sideways ? usable : Math.max(0, room - insets.top - sizes.toastBand);
  const wantedHeight = headerHeight + summaryHeight;
  const restingHeight = Math.min(wantedHeight, sideways ? usable : usable * RESTING_SHARE);
  const { heightStyle, expanded, dragging, drags, setExpanded, newPan } = useSheetDrag({
    restingHeight,
    fullHeight,
    onDismiss: close,
  });
  const scrolls = expanded || wantedHeight > restingHeight;

  const hiddenHeight = sideways ? 0 : restingHeight;
  const hiddenWidth = sideways ? insets.left + sizes.sideSheet : 0;
  useEffect(() => void onHeight?.(hiddenHeight), [onHeight, hiddenHeight]);
  useEffect(() => void onWidth?.(hiddenWidth), [onWidth, hiddenWidth]);
  useBackButton(expanded ? () => setExpanded(false) : close);

  // In a browser, a drag that began on a button ends in a click on it. Keying the buttons by
  // `drags` replaces them before that click comes.
  const handle = (
    <Touchable
      aria-label={expanded ? stands.hideDetail : stands.showDetail}
      aria-expanded={expanded}
      onPress={() => setExpanded(!expanded)}
      style={[StyleSheet.absoluteFill, styles.handle]}
    >
      <View style={styles.grip} />
    </Touchable>
  );

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.room]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <SlidingView
        role="region"
        aria-label={terms.standNamed(stand.number)}
        style={[
          styles.sheet,
          sideways && { width: sizes.sideSheet, marginLeft: insets.left },
          heightStyle,
        ]}
      >
        <GestureDetector gesture={newPan().withTestId('stand-sheet-drag')}>
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <StandHeader key={drags} stand={stand} handle={handle} />
          </View>
        </GestureDetector>
        <GestureDetector gesture={newPan().enabled(!scrolls)}>
          <View style={styles.body}>
            <ScrollView key={`${stand.id} ${expanded} ${drags}`} scrollEnabled={scrolls}>
              <View
                onLayout={({ nativeEvent }) =>
                  !expanded && setSummaryHeight(nativeEvent.layout.height)
                }
              >
                <StandSummary stand={stand} brief={!expanded} />
              </View>
              {(expanded || dragging) && <StandDetail stand={stand} />}
            </ScrollView>
          </View>
        </GestureDetector>
      </SlidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.page,
    ...softShadow,
  },
  handle: { alignItems: 'center', paddingTop: 5 },
  grip: { width: 40, height: 4, borderRadius: radii.round, backgroundColor: colors.mutedText },
  body: { flex: 1 },
});

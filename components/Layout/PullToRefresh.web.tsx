import { useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';

import { colors, spacing } from '@/constants/theme';

/** Further than a glove slips in a tap. */
const PULL = 80;

const fingerY = ({ nativeEvent }: GestureResponderEvent): number =>
  nativeEvent.changedTouches[0].pageY;

/** react-native-web's RefreshControl does nothing. A ScrollView puts itself inside this. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  style,
  children,
}: RefreshControlProps): ReactElement {
  const startY = useRef(Infinity);
  const [isPulled, setPulled] = useState(false);
  const isFarDown = (event: GestureResponderEvent): boolean =>
    fingerY(event) - startY.current > PULL;

  function start(event: GestureResponderEvent): void {
    const list = (event.currentTarget as unknown as HTMLElement).firstElementChild;
    startY.current = list && list.scrollTop <= 0 ? fingerY(event) : Infinity;
  }
  function release(event: GestureResponderEvent): void {
    // A quick pull ends before `isPulled` has been rendered.
    if (isFarDown(event) && !refreshing) onRefresh?.();
    setPulled(false);
  }

  return (
    <View
      style={[styles.fill, style]}
      onTouchStart={start}
      onTouchMove={(event) => setPulled(isFarDown(event))}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(false)}
    >
      {children}
      {(isPulled || refreshing) && (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.gap,
    borderRadius: '50%',
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});

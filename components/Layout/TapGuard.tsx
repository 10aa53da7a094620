import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { lowerShield, noteTouch, useTapGuardStore } from '@/store/TapGuardStore';

/** A glove's second tap comes within 250 ms; nobody aims at something new in less than this. */
const SHIELDED_MS = 400;

function Shield(): ReactElement | null {
  const shield = useTapGuardStore((state) => state.shield);
  // Timed from when it is drawn, so that a slow screen cannot use its time up.
  useEffect(() => {
    const timer = shield && setTimeout(lowerShield, SHIELDED_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [shield]);
  return shield && <View testID="tap-shield" collapsable={false} style={[styles.shield, shield]} />;
}

function watchTouch({ nativeEvent }: GestureResponderEvent): boolean {
  noteTouch(nativeEvent.pageX, nativeEvent.pageY);
  return false;
}

/** Lies around the whole app, and lays the unseen shield of `guardTap` over it. */
export function TapGuard({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View testID="tap-guard" style={styles.app} onStartShouldSetResponderCapture={watchTouch}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', userSelect: 'none' },
});

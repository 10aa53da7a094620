import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';

import { MarkedFields } from './marked-fields';

interface Props {
  readonly label?: string;
  readonly error?: string;
  /** Puts the error above a control that may not fit the screen. */
  readonly isTall?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A control with its label above and its error below. */
export function Labelled({ label, error, isTall, style, children }: Props): ReactElement {
  const marked = useContext(MarkedFields);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!error || !view) return undefined;
    marked?.add(view);
    return () => void marked?.delete(view);
  }, [marked, error]);

  const message = !!error && (
    <AppText variant="label" role="alert" color={colors.errorText}>
      {error}
    </AppText>
  );
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {isTall && message}
      {children}
      {!isTall && message}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tight },
});

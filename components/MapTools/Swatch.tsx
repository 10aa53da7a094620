import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';

/** The map's fills let the base map through. */
const FILL_ALPHA = '80';

interface Props {
  readonly color: string;
  readonly dashed?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A colour on the map, and what it means. */
export function Swatch({ color, dashed, style, children }: Props): ReactElement {
  const look: ViewStyle = dashed
    ? { borderColor: color, borderStyle: 'dashed', borderWidth: 2 }
    : { backgroundColor: color + FILL_ALPHA };
  return (
    <View style={[styles.line, style]}>
      <View style={[styles.swatch, look]} />
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  swatch: { width: 20, height: 20, borderRadius: 4, borderWidth: 1, borderColor: colors.text },
  text: { flexShrink: 1 },
});

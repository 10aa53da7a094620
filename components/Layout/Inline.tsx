import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

/** Children side by side, wrapping when large text needs it. */
export function Inline({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.inline, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
});

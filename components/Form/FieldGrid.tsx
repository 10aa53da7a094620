import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Inline } from '@/components/Layout/Inline';
import { spacing } from '@/constants/theme';

const FIELD_WIDTH = 140;

/** Two fields side by side, or one when the screen is narrow or the text is large. */
export function FieldGrid({ children }: { readonly children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline style={styles.grid}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis: FIELD_WIDTH * fontScale }]}>{field}</View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.gap },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});

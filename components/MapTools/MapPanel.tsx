import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, softShadow, spacing } from '@/constants/theme';

interface Props {
  readonly label: string;
  readonly children: ReactNode;
}

/** A white card over the map. It scrolls when large text or a low screen leaves too little room. */
export function MapPanel({ label, children }: Props): ReactElement {
  return (
    <View role="region" aria-label={label} style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderRadius: radii.card, backgroundColor: colors.card, ...softShadow },
  content: { padding: spacing.gap, gap: spacing.tight },
});

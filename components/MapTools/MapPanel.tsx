import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, softShadow, spacing } from '@/constants/theme';

interface Props {
  readonly label: string;
  readonly children: ReactNode;
  /** Stays in sight while the rest scrolls. */
  readonly footer?: ReactNode;
}

/** A white card over the map. It scrolls when large text or a low screen leaves too little room. */
export function MapPanel({ label, children, footer }: Props): ReactElement {
  return (
    <View role="region" aria-label={label} style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !!footer && styles.aboveFooter]}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderRadius: radii.card, backgroundColor: colors.card, ...softShadow },
  content: { padding: spacing.gap, gap: spacing.tight },
  aboveFooter: { paddingBottom: 0 },
  footer: { padding: spacing.gap, paddingTop: spacing.tight },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, radii, sizes, spacing } from '@/constants/theme';

const TONES = {
  error: { background: colors.errorTint, text: colors.errorText, icon: 'alert-circle-outline' },
  warning: { background: colors.warningTint, text: colors.warningText, icon: 'warning-outline' },
  info: {
    background: colors.accentTint,
    text: colors.accentText,
    icon: 'information-circle-outline',
  },
} as const;

interface Props {
  readonly tone?: keyof typeof TONES;
  readonly text: string;
  /** For one that lies over the map. */
  readonly maxFontSizeMultiplier?: number;
  /** Buttons that deal with it. */
  readonly children?: ReactNode;
}

export function Notice({
  tone = 'error',
  text,
  maxFontSizeMultiplier,
  children,
}: Props): ReactElement {
  const look = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: look.background }]}>
      <View role={tone === 'info' ? 'status' : 'alert'} style={styles.line}>
        <Icon name={look.icon} size={sizes.smallIcon} color={look.text} />
        <AppText
          color={look.text}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.banner, padding: spacing.gap, gap: spacing.gap },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';

interface Props {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, since the platform's own is too small for a glove. */
export function SwitchRow({ label, value, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  label: { flex: 1 },
  track: { width: 54, padding: 3, borderRadius: radii.round, backgroundColor: colors.mutedText },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.card },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, sizes, spacing } from '@/constants/theme';

interface Props {
  readonly label: string;
  readonly detail?: string;
  readonly value?: string;
  readonly icon?: IconName;
  /** For the icon and the label. */
  readonly color?: string;
  /** A pill below the words. */
  readonly badge?: ReactNode;
  readonly leading?: ReactNode;
  /** Takes the place of the chevron that a pressable row has. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => unknown;
}

export function Row({
  label,
  detail,
  value,
  icon,
  color,
  badge,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const chevron = onPress && (
    <Icon name="chevron-forward" size={sizes.smallIcon} color={colors.mutedText} />
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={[styles.words, !!detail && styles.lines]}>
        <AppText color={color}>{label}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {value ? (
        <AppText color={colors.mutedText} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.target,
    paddingVertical: spacing.tight,
  },
  words: { flex: 1 },
  lines: { gap: 1, paddingVertical: 3 },
  badge: { flexDirection: 'row' },
  value: { maxWidth: '55%', textAlign: 'right' },
});

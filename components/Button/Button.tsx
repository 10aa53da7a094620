import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: { background: colors.text, text: colors.onDark },
  accent: { background: colors.accentText, text: colors.onDark },
  tinted: { background: colors.accentTint, text: colors.accentText },
  grey: { background: colors.divider, text: colors.text },
  danger: { background: colors.destructive, text: colors.onDark },
  dangerText: { background: 'transparent', text: colors.destructive },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly tone?: keyof typeof TONES;
  readonly icon?: IconName;
  readonly busy?: boolean;
}

export function Button({
  label,
  tone = 'primary',
  icon,
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const { background, text } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {busy ? (
        <ActivityIndicator size={sizes.smallIcon} color={text} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={sizes.smallIcon} color={text} />
      )}
      <AppText variant="strong" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    maxWidth: '100%',
    borderRadius: radii.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tight,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, radii, spacing } from '@/constants/theme';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.centre}>
      <View style={styles.circle}>
        <Icon name={icon} size={32} color={colors.accent} />
      </View>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.mutedText} style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: 32,
  },
  circle: {
    width: 72,
    height: 72,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center' },
});

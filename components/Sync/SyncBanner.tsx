import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, radii, sizes, softShadow, spacing } from '@/constants/theme';
import { useNoticeToast } from '@/hooks/useNoticeToast';
import { useSyncSummary } from '@/hooks/useSync';

const ICONS = {
  attention: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
  failing: 'warning-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
} as const;

export function SyncBanner(): ReactElement {
  const { state, text } = useSyncSummary();
  useNoticeToast();
  return (
    <Touchable
      aria-label={text}
      onPress={() => router.navigate('/changes')}
      style={[styles.pill, state === 'attention' && styles.attention]}
    >
      <Icon name={ICONS[state]} size={sizes.smallIcon} color={colors.onDark} />
      <AppText
        variant="strong"
        color={colors.onDark}
        maxFontSizeMultiplier={1.15}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.card,
    borderRadius: radii.round,
    backgroundColor: colors.mapPill,
    ...softShadow,
  },
  attention: { backgroundColor: colors.errorText },
  text: { flexShrink: 1 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
    <Touchable aria-label={text} onPress={() => router.navigate('/changes')} style={styles.target}>
      <View style={[styles.pill, state === 'attention' && styles.attention]}>
        <Icon name={ICONS[state]} size={sizes.smallIcon} color={colors.onDark} />
        <AppText
          variant="label"
          color={colors.onDark}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.dialog,
    backgroundColor: colors.mapPill,
    ...softShadow,
  },
  attention: { backgroundColor: colors.errorText },
  text: { flexShrink: 1 },
});

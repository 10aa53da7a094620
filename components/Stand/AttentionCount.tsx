import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, radii } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';

/** How many things about a stand need attention, where there is no room to name them. */
export function AttentionCount({ count }: { readonly count: number }): ReactElement | null {
  const { review } = useTexts();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${review.flags.attention}: ${count}`}
      style={styles.badge}
    >
      <Icon name="warning-outline" size={15} color={colors.warningText} />
      <AppText variant="label" color={colors.warningText} maxFontSizeMultiplier={1.3}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 3,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.warningTint,
  },
});

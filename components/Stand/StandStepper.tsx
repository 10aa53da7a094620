import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { selectListedStand, useSelectionStore } from '@/store/SelectionStore';

/** Previous and next, for a stand that was opened from the list. */
export function StandStepper({ standId }: { readonly standId: string }): ReactElement | null {
  const { review } = useTexts();
  const listIds = useSelectionStore((selection) => selection.listIds);
  const ids = useRecords((records) => listIds.filter((id) => records.get('stand', id)));
  const index = ids.indexOf(standId);
  if (index < 0 || ids.length < 2) return null;

  const stepTo = (id: string | undefined) => ({
    disabled: !id,
    onPress: () => id && selectListedStand(id, listIds),
  });
  return (
    <View style={styles.stepper}>
      <RoundButton
        look="grey"
        icon="chevron-back"
        label={review.previous}
        {...stepTo(ids[index - 1])}
      />
      <AppText variant="secondary" maxFontSizeMultiplier={1.3} style={styles.place}>
        {review.place(index + 1, ids.length)}
      </AppText>
      <RoundButton
        look="grey"
        icon="chevron-forward"
        label={review.next}
        {...stepTo(ids[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    paddingBottom: 4,
    backgroundColor: colors.card,
  },
  place: { flex: 1, textAlign: 'center' },
});

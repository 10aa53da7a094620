import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { SummaryNote } from '@/utils/word-summary';

import { listStandsBehind } from './list-behind';

/** What a figure counts, and what it lacks. A lack leads to its stands. */
export function SummaryNotes({
  notes,
}: {
  readonly notes: readonly SummaryNote[];
}): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ text, standIds }) =>
        standIds.length === 0 ? (
          <AppText key={text} variant="secondary">
            {text}
          </AppText>
        ) : (
          <Touchable
            key={text}
            aria-label={text}
            onPress={() => listStandsBehind({ group: { label: text, standIds } })}
            style={styles.lack}
          >
            <AppText variant="secondary" color={colors.warningText} style={styles.text}>
              {text}
            </AppText>
            <Icon name="chevron-forward" size={sizes.smallIcon} color={colors.warningText} />
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.tight },
  lack: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.input,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1 },
});

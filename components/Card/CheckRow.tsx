import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, spacing } from '@/constants/theme';

interface Props {
  readonly label: string;
  readonly detail?: string;
  readonly warning?: string;
  /** Beside the label, or under it when there is no room. */
  readonly value: string;
  /** What the value takes the place of. */
  readonly before?: string;
  readonly isChecked: boolean;
  readonly onToggle: () => unknown;
}

export function CheckRow({
  label,
  detail,
  warning,
  value,
  before,
  isChecked,
  onToggle,
}: Props): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        color={isChecked ? colors.accentText : colors.mutedText}
      />
      <View style={styles.words}>
        <View style={styles.name}>
          <AppText>{label}</AppText>
          {detail && <AppText variant="secondary">{detail}</AppText>}
        </View>
        <AppText color={colors.mutedText} style={styles.value}>
          {before && `${before} → `}
          <AppText
            variant={isChecked ? 'strong' : 'row'}
            color={isChecked ? colors.text : colors.mutedText}
            style={!isChecked && !!before && styles.unused}
          >
            {value}
          </AppText>
        </AppText>
        {warning && (
          <AppText variant="label" color={colors.warningText} style={styles.warning}>
            {warning}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
  name: { flexShrink: 1 },
  value: { flexShrink: 1 },
  unused: { textDecorationLine: 'line-through' },
  warning: { width: '100%' },
});

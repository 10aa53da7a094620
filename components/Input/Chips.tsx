import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconName;
  readonly color?: string;
}

interface Props<Value> {
  /** The group's accessible name. */
  readonly label: string;
  readonly choices: readonly Choice<Value>[];
  readonly selected: readonly unknown[];
  readonly multiple?: boolean;
  readonly onPress: (value: Value) => unknown;
}

export function Chips<Value>({
  label,
  choices,
  selected,
  multiple,
  onPress,
}: Props<Value>): ReactElement {
  return (
    <Inline role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {choices.map((choice) => {
        const checked = selected.includes(choice.value);
        const color = choice.color ?? colors.text;
        const icon = choice.icon ?? (checked && multiple ? 'checkmark' : undefined);
        return (
          <Touchable
            key={String(choice.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={checked}
            aria-label={choice.label}
            onPress={() => onPress(choice.value)}
            style={[styles.chip, checked && { backgroundColor: color, borderColor: color }]}
          >
            {icon && (
              <Icon name={icon} size={sizes.smallIcon} color={checked ? colors.onDark : color} />
            )}
            <AppText
              variant="strong"
              color={checked ? colors.onDark : colors.text}
              style={styles.label}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.field,
  },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, softShadow } from '@/constants/theme';

import { Touchable, type TouchableProps } from './Touchable';

/** These signs count or step, so every quick tap on them is meant. */
const STEPPERS: readonly IconName[] = ['add', 'remove', 'arrow-undo-outline', 'arrow-redo-outline'];

interface Props extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly icon: IconName;
  /** `floating` is for the map. */
  readonly look?: 'plain' | 'grey' | 'floating';
  readonly active?: boolean;
  readonly color?: string;
}

export function RoundButton({
  label,
  icon,
  look = 'plain',
  active,
  color,
  style,
  ...rest
}: Props): ReactElement {
  // Faded as a whole, it would show the map's labels through its sign.
  const isGreyed = look === 'floating' && !!rest.disabled;
  return (
    <Touchable
      aria-label={label}
      repeats={STEPPERS.includes(icon)}
      {...rest}
      isOpaque={isGreyed}
      style={[styles.round, styles[look], active && styles.active, style]}
    >
      <Icon name={icon} color={isGreyed ? colors.border : active ? colors.onDark : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  grey: { backgroundColor: colors.page },
  floating: { backgroundColor: colors.card, ...softShadow },
  active: { backgroundColor: colors.accent },
});

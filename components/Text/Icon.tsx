import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { colors, sizes } from '@/constants/theme';

interface Props {
  readonly name: IconName;
  readonly color?: string;
  readonly size?: number;
}

/** Decoration only: whatever holds it carries the accessible name. */
export function Icon({ name, color = colors.text, size = sizes.icon }: Props): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}

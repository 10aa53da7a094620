import type Ionicons from '@expo/vector-icons/Ionicons';

import type { StandStatus } from '@/domain/schema/stand';

export type IconName = keyof typeof Ionicons.glyphMap;

export const statusIcons: Record<StandStatus, IconName> = {
  unvisited: 'ellipse-outline',
  inProgress: 'walk-outline',
  done: 'checkmark',
  needsReview: 'flag-outline',
};

import type Ionicons from '@expo/vector-icons/Ionicons';

import type { StandStatus } from '@/domain/schema/stand';
import type { TreatmentCategory } from '@/domain/schema/treatment';

export type IconName = keyof typeof Ionicons.glyphMap;

export const statusIcons: Record<StandStatus, IconName> = {
  unvisited: 'ellipse-outline',
  inProgress: 'walk-outline',
  done: 'checkmark',
  needsReview: 'flag-outline',
};

export const treatmentIcons: Record<TreatmentCategory, IconName> = {
  noAction: 'ban-outline',
  preCommercialThinning: 'cut-outline',
  thinning: 'filter-outline',
  finalFelling: 'layers-outline',
  regenerationCut: 'umbrella-outline',
  soilScarification: 'reorder-four-outline',
  planting: 'leaf-outline',
  cleaning: 'brush-outline',
  conservation: 'flower-outline',
  other: 'ellipsis-horizontal',
};

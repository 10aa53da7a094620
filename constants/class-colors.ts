import type { CUTTING_CLASSES, GOAL_CLASSES } from '@/domain/schema/stand';

/** One hue for each stage of a rotation, darker as the forest grows. */
export const cuttingClassColors: Record<(typeof CUTTING_CLASSES)[number], string> = {
  K1: '#FDE047',
  K2: '#F59E0B',
  R1: '#A3E635',
  R2: '#15803D',
  G1: '#38BDF8',
  G2: '#1D4ED8',
  S1: '#FB7185',
  S2: '#B91C1C',
  S3: '#7C3AED',
  E1: '#6B4423',
  E2: '#C4A484',
  E3: '#0F766E',
};

export const goalClassColors: Record<(typeof GOAL_CLASSES)[number], string> = {
  PG: '#15803D',
  PF: '#FACC15',
  NS: '#1D6FD1',
  NO: '#B91C1C',
};

/** Ten-year classes would be too many to tell apart on a map. */
export const AGE_BAND_YEARS = 20;

/** Bare land, then each band from the youngest. */
export const bareLandColor = '#FDE047';
// prettier-ignore
export const ageBandColors = ['#A3E635', '#15803D', '#38BDF8', '#1D4ED8', '#FB7185', '#B91C1C', '#581C87'];

export const notRecordedColor = '#52525B';
export const notForestColor = '#FFFFFF';

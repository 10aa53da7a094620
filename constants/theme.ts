import type { MarkerType } from '@/domain/schema/marker';
import type { StandStatus } from '@/domain/schema/stand';
import type { Species } from '@/domain/schema/species';
import type { TreatmentCategory } from '@/domain/schema/treatment';

export const colors = {
  page: '#F4F4F5',
  card: '#FFFFFF',
  field: '#FAFAFA',
  text: '#18181B',
  secondaryText: '#3F3F46',
  mutedText: '#52525B',
  onDark: '#FFFFFF',
  divider: '#E4E4E7',
  border: '#D4D4D8',
  accent: '#1687E8',
  /** The accent where it carries text. */
  accentText: '#0B66B8',
  accentTint: '#E8F4FE',
  mapAccent: '#32A0FF',
  destructive: '#CA0105',
  errorText: '#991B1B',
  errorTint: '#FEF2F2',
  warningText: '#854D0E',
  warningTint: '#FEF9C3',
  success: '#15803D',
  warning: '#A16207',
  mapGround: '#E4E4E7',
  scrim: 'rgba(24, 24, 27, 0.25)',
  mapPill: 'rgba(24, 24, 27, 0.9)',
} as const;

export const signInColors = {
  gradient: ['#000000', '#18181B'],
  card: '#27272A',
  border: '#52525B',
  field: '#18181B',
  mutedText: '#D4D4D8',
} as const;

/** Each carries white text. */
export const statusColors: Record<StandStatus, string> = {
  unvisited: '#52525B',
  inProgress: '#A16207',
  done: '#15803D',
  needsReview: '#B91C1C',
};

/** Each carries a white icon. */
export const treatmentColors: Record<TreatmentCategory, string> = {
  noAction: '#52525B',
  preCommercialThinning: '#A16207',
  thinning: '#1D6FD1',
  finalFelling: '#B91C1C',
  regenerationCut: '#C2410C',
  soilScarification: '#6B4423',
  planting: '#15803D',
  cleaning: '#0F766E',
  conservation: '#7C3AED',
  other: '#BE185D',
};

/** A tint that no treatment has, so that such a stand is not taken for free ground. */
export const noTreatmentColor = '#FACC15';

export const speciesColors: Record<Species, string> = {
  pine: '#C2410C',
  spruce: '#166534',
  birch: '#A16207',
  oak: '#6B4423',
  beech: '#7C3AED',
  otherDeciduous: '#4D7C0F',
  contorta: '#BE185D',
  larch: '#0F766E',
};

/** Each carries a white sign. */
export const markerColors: Record<MarkerType, string> = {
  point: '#1D6FD1',
  hazard: '#B91C1C',
  culturalSite: '#7C3AED',
  road: '#6B4423',
  other: '#52525B',
};

/** Map habit gives each theme its own ink. */
export const symbolInks = {
  heritage: '#B91C1C',
  nature: '#15803D',
  water: '#1D6FD1',
  ground: '#6B4423',
  built: '#18181B',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.extraBold, fontSize: 20 },
  section: { fontFamily: fonts.extraBold, fontSize: 18 },
  card: { fontFamily: fonts.extraBold, fontSize: 16 },
  row: { fontFamily: fonts.regular, fontSize: 15 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, color: colors.mutedText },
  label: { fontFamily: fonts.semiBold, fontSize: 13, color: colors.mutedText },
  figure: { fontFamily: fonts.extraBold, fontSize: 22 },
  heading: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    color: colors.mutedText,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;

export const radii = {
  pill: 7,
  input: 10,
  banner: 12,
  button: 14,
  card: 16,
  dialog: 20,
  round: 999,
} as const;

export const spacing = { gutter: 20, formGutter: 16, card: 14, gap: 10, tight: 6 } as const;

export const sizes = {
  /** The least for anything tapped, in gloves. */
  target: 48,
  tabBar: 66,
  /** The top of the window, which a full stand sheet leaves to the toast. */
  toastBand: 84,
  /** The stand sheet's width at the left of a phone that is held sideways. */
  sideSheet: 360,
  icon: 24,
  smallIcon: 18,
  /** Lists and forms stay this narrow on a tablet. */
  column: 720,
  /** From this width the stand panel sits beside the map. */
  wideScreen: 900,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.4 } as const;

export const softShadow = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)' } as const;

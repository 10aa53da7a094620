import { RANGES } from '@/domain/schema/limits';

/** A stand's measured numbers, in the order that planners read them. */
export const STAND_FIGURES = [
  { field: 'ageYears', range: RANGES.ageYears },
  { field: 'meanHeightM', range: RANGES.meanHeightM },
  { field: 'volumeM3ha', range: RANGES.volumeM3ha },
  { field: 'basalAreaM2', range: RANGES.standBasalAreaM2 },
  { field: 'meanDiameterCm', range: RANGES.meanDiameterCm },
  { field: 'stemsPerHa', range: RANGES.stemsPerHa },
] as const;

import { roundCleanly } from '@/domain/rules/round-cleanly';
import type { Species } from '@/domain/schema/species';

import { estimateHeightAt, HEIGHT_CURVES } from './height-curve';

/** No Swedish site lies outside this, so another result comes of a slip in height or age. */
const SITE_INDEX_RANGE_M = { min: 6, max: 49 } as const;

export type SiteIndexGap = 'noCurve' | 'ageRange' | 'unlikely';

/** `heightM` is the top height at the reference age, not rounded. */
export type SiteIndexEstimate =
  | { readonly heightM: number; readonly gap?: undefined }
  | { readonly heightM?: undefined; readonly gap: SiteIndexGap };

export function estimateSiteIndex(
  species: Species,
  topHeightM: number,
  ageYears: number,
): SiteIndexEstimate {
  const curve = HEIGHT_CURVES[species];
  if (!curve) return { gap: 'noCurve' };
  const heightM = estimateHeightAt(species, { heightM: topHeightM, ageYears }, curve.referenceAge);
  if (heightM === undefined) return { gap: 'ageRange' };
  const { min, max } = SITE_INDEX_RANGE_M;
  return roundCleanly(heightM, 0) < min || roundCleanly(heightM, 0) > max
    ? { gap: 'unlikely' }
    : { heightM };
}

/** Such as T24. */
export function writeSiteIndex(species: Species, heightM: number): string {
  return `${HEIGHT_CURVES[species]?.letter}${roundCleanly(heightM, 0)}`;
}

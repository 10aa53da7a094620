import round from 'lodash/round';

import { areaM2 } from '@/domain/geometry/area';
import { RANGES } from '@/domain/schema/limits';
import type { Species } from '@/domain/schema/species';
import type { SpeciesShare, Stand, StandFields } from '@/domain/schema/stand';
import { speciesMixOf } from './species-mix';

type Figure =
  'ageYears' | 'meanHeightM' | 'volumeM3ha' | 'basalAreaM2' | 'meanDiameterCm' | 'stemsPerHa';

function weightedMix(stands: readonly Stand[]): SpeciesShare[] | undefined {
  const known = stands.filter(({ speciesMix }) => speciesMix?.length);
  if (known.length < 2) return known[0]?.speciesMix ?? undefined;
  const amounts: Partial<Record<Species, number>> = {};
  for (const { geometry, speciesMix } of known) {
    for (const { species, percent } of speciesMix ?? []) {
      amounts[species] = (amounts[species] ?? 0) + percent * Math.round(areaM2(geometry));
    }
  }
  return speciesMixOf(amounts);
}

/**
 * The description of two stands as one. Figures and the mix are weighted by area; classes and
 * site index are the kept stand's. What only one of them knows is taken as it is.
 */
export function mergedValues(kept: Stand, other: Stand): Partial<StandFields> {
  const otherShare = areaM2(other.geometry) / (areaM2(kept.geometry) + areaM2(other.geometry));
  const weighted = (figure: Figure, decimals: number): number | null | undefined => {
    const [a, b] = [kept[figure], other[figure]];
    if (typeof a !== 'number' || typeof b !== 'number' || a === b) return a ?? b;
    return round(a + (b - a) * otherShare, decimals);
  };
  return {
    ageYears: weighted('ageYears', RANGES.ageYears.decimals),
    volumeM3ha: weighted('volumeM3ha', RANGES.volumeM3ha.decimals),
    stemsPerHa: weighted('stemsPerHa', RANGES.stemsPerHa.decimals),
    meanHeightM: weighted('meanHeightM', 1),
    basalAreaM2: weighted('basalAreaM2', 1),
    meanDiameterCm: weighted('meanDiameterCm', 1),
    speciesMix: weightedMix([kept, other]),
    siteIndex: kept.siteIndex || other.siteIndex,
    cuttingClass: kept.cuttingClass ?? other.cuttingClass,
    goalClass: kept.goalClass ?? other.goalClass,
    status: other.status === 'needsReview' ? other.status : undefined,
  };
}

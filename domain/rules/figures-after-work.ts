import type { Species } from '@/domain/schema/species';
import type { SpeciesShare, Stand, StandFields } from '@/domain/schema/stand';
import type { TreatmentCategory } from '@/domain/schema/treatment';

import { forecastFigures, hasOldFigures } from './figures-this-year';
import { roundCleanly } from './round-cleanly';
import { speciesMixOf } from './species-mix';
import { removesWood } from './treatment-steps';

export interface Work {
  readonly category: TreatmentCategory;
  readonly year: number;
  /** Of the stand's productive area. */
  readonly areaSharePct: number;
  readonly removalPct?: number | null;
  /** What was planted, in equal parts. */
  readonly species?: readonly Species[];
}

export type Figures = Partial<Omit<StandFields, 'planId' | 'number' | 'geometry' | 'status'>>;

const BARE_GROUND: Figures = {
  cuttingClass: 'K1',
  ageYears: 0,
  volumeM3ha: 0,
  meanHeightM: null,
  basalAreaM2: null,
  meanDiameterCm: null,
  stemsPerHa: null,
  growthM3ha: null,
  earlierFigures: null,
  speciesMix: [],
};

/**
 * The volume that a cut took its share of, if that was before the stand's inventory year and the
 * growth since is known. It gives the same result whether the work or the years were entered first.
 */
export function findVolumeBefore(stand: Stand, { year }: Pick<Work, 'year'>): number | undefined {
  const { volumeM3ha, growthM3ha, inventoryYear } = stand;
  if (!volumeM3ha || !growthM3ha || !inventoryYear || inventoryYear <= year) return undefined;
  return Math.max(volumeM3ha - growthM3ha * (inventoryYear - year), 0);
}

function thin(stand: Stand, work: Work): Figures {
  if (!work.removalPct) return {};
  const takenParts = work.removalPct * work.areaSharePct;
  const volumeBefore = findVolumeBefore(stand, work);
  const stoodThen = volumeBefore === undefined ? 1 : volumeBefore / (stand.volumeM3ha as number);
  const lower = (value: unknown, parts: number, decimals: number): number | undefined =>
    typeof value === 'number'
      ? roundCleanly((value * (10_000 - parts)) / 10_000, decimals)
      : undefined;
  return {
    volumeM3ha: lower(stand.volumeM3ha, takenParts * stoodThen, 0),
    basalAreaM2: lower(stand.basalAreaM2, takenParts * stoodThen, 1),
    stemsPerHa: lower(stand.stemsPerHa, takenParts, 0),
  };
}

/** The ground that was not planted keeps its mix. */
function mixPlanted({ speciesMix }: Stand, { species = [], areaSharePct }: Work): SpeciesShare[] {
  const amounts: Partial<Record<Species, number>> = {};
  for (const each of speciesMix ?? [])
    amounts[each.species] = each.percent * (100 - areaSharePct) * species.length;
  for (const each of species) amounts[each] = (amounts[each] ?? 0) + 100 * areaSharePct;
  return speciesMixOf(amounts);
}

function plant(stand: Stand, work: Work): Figures {
  const isRestUnknown = work.areaSharePct < 100 && !!stand.volumeM3ha && !stand.speciesMix?.length;
  if (!work.species?.length || isRestUnknown) return {};
  // The new forest's age counts from here.
  const isNewForest = stand.cuttingClass === 'K1' && work.areaSharePct === 100;
  return {
    speciesMix: mixPlanted(stand, work),
    ...(isNewForest && { cuttingClass: 'K2' }),
    ...(isNewForest && !stand.ageYears && { inventoryYear: work.year }),
  };
}

/** A cut took its share of what stood there in its own year. The same stand, if that is unknown. */
export function growUntilWork(stand: Stand, productiveHa: number, { category, year }: Work): Stand {
  if (!removesWood(category) || !hasOldFigures(stand, year)) return stand;
  const { figures, lacksGrowth } = forecastFigures(stand, productiveHa, year);
  return lacksGrowth ? stand : { ...stand, ...figures };
}

/** The figures that the work changes. Undefined leaves a figure as it is. */
export function suggestFigures(stand: Stand, work: Work): Figures {
  if (work.category === 'finalFelling' && work.areaSharePct === 100)
    return { ...BARE_GROUND, inventoryYear: work.year };
  if (removesWood(work.category)) return thin(stand, work);
  return work.category === 'planting' ? plant(stand, work) : {};
}

/** Figures that were measured after the work hold its effect already, and must not get it twice. */
export function mayIncludeWork(stand: Stand, { category, year }: Work): boolean {
  const changesFigures = removesWood(category) || category === 'planting';
  return changesFigures && year < (stand.inventoryYear ?? -Infinity);
}

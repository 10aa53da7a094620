import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import round from 'lodash/round';

import { estimateHeightAt, HEIGHT_CURVES } from '@/domain/estimates/height-curve';
import { SPECIES, type Species } from '@/domain/schema/species';
import { STAND_FIELDS, type Stand } from '@/domain/schema/stand';

export const GROWING_FIGURES = ['ageYears', 'meanHeightM', 'volumeM3ha', 'basalAreaM2'] as const;
export type GrownFigures = Pick<Stand, (typeof GROWING_FIGURES)[number] | 'inventoryYear'>;

/** What only the planner can give. `meanHeightM` is this year's. */
export type Given = Pick<Stand, 'growthM3ha' | 'meanHeightM'>;
export type Lack = keyof Given;

/** Where the curves end, a tree of this age has all but stopped growing in height. */
const FULL_GROWN_YEARS = 120;

/** The foresters' rule of thumb: volume is basal area times height times this. */
const FORM_FACTOR = 0.5;

const isKnown = (value: unknown): value is number => typeof value === 'number';

export const hasFigures = (stand: Stand): boolean =>
  GROWING_FIGURES.some((name) => isKnown(stand[name]));

export function hasOldFigures(stand: Stand, thisYear: number): boolean {
  const isOld = (stand.inventoryYear ?? thisYear) < thisYear;
  return isOld && hasFigures(stand);
}

/** The largest share of the mix, or else the species that the site index is given for. */
function findLeadingSpecies({ speciesMix, siteIndex }: Stand): Species | undefined {
  return (
    maxBy(speciesMix ?? [], 'percent')?.species ??
    SPECIES.find((species) => !!siteIndex && HEIGHT_CURVES[species]?.letter === siteIndex[0])
  );
}

/** Undefined if no curve holds. Seedlings of no height have an unknown one by now. */
function growHeight(stand: Stand, years: number): number | null | undefined {
  const { meanHeightM: heightM, ageYears } = stand;
  if (!heightM) return null;
  if (!isKnown(ageYears)) return undefined;
  const species = findLeadingSpecies(stand);
  const lastAge = (species && HEIGHT_CURVES[species]?.ages.max) ?? FULL_GROWN_YEARS;
  const isLevelAfter = lastAge >= FULL_GROWN_YEARS;
  if (isLevelAfter && ageYears >= lastAge) return heightM;
  const atAge = isLevelAfter ? Math.min(ageYears + years, lastAge) : ageYears + years;
  const grown = species && estimateHeightAt(species, { heightM, ageYears }, atAge);
  return grown && round(Math.min(grown, STAND_FIELDS.meanHeightM.max), 1);
}

/** Left behind, it would contradict the new volume, and an estimate from it would undo the growth. */
function growBasalArea(stand: Stand, grown: GrownFigures): number | null {
  const { basalAreaM2, meanHeightM, volumeM3ha } = stand;
  if (!basalAreaM2 || !meanHeightM || !grown.meanHeightM) return basalAreaM2 ?? null;
  if (!isKnown(volumeM3ha) || !isKnown(grown.volumeM3ha)) return basalAreaM2;
  const added = (grown.volumeM3ha - volumeM3ha) / FORM_FACTOR;
  const carrying = (basalAreaM2 * meanHeightM + added) / grown.meanHeightM;
  return round(clamp(carrying, basalAreaM2, STAND_FIELDS.basalAreaM2.max), 1);
}

export interface Forecast {
  /** A figure that something is lacking for is undefined. */
  readonly figures: GrownFigures;
  readonly lacks: readonly Lack[];
}

/** The stand's figures this year. Nothing grows on bare ground, or outside productive forest. */
export function forecastFigures(
  stand: Stand,
  productiveHa: number,
  thisYear: number,
  given: Given = {},
): Forecast {
  const { ageYears = null, meanHeightM = null, volumeM3ha = null, basalAreaM2 = null } = stand;
  const years = thisYear - (stand.inventoryYear ?? thisYear);
  const figures: GrownFigures = {
    ageYears,
    meanHeightM,
    volumeM3ha,
    basalAreaM2,
    inventoryYear: thisYear,
  };
  if (stand.cuttingClass === 'K1' && !volumeM3ha) return { figures, lacks: [] };
  if (ageYears !== null) figures.ageYears = Math.min(ageYears + years, STAND_FIELDS.ageYears.max);
  if (productiveHa === 0) {
    if (!ageYears) figures.ageYears = ageYears;
    return { figures, lacks: [] };
  }

  const growth = given.growthM3ha ?? stand.growthM3ha;
  figures.meanHeightM = given.meanHeightM ?? growHeight(stand, years);
  if (volumeM3ha !== null) {
    figures.volumeM3ha = isKnown(growth)
      ? Math.min(Math.round(volumeM3ha + growth * years), STAND_FIELDS.volumeM3ha.max)
      : undefined;
  }
  figures.basalAreaM2 = growBasalArea(stand, figures);
  const lacks: Lack[] = [];
  if (figures.volumeM3ha === undefined) lacks.push('growthM3ha');
  if (figures.meanHeightM === undefined) lacks.push('meanHeightM');
  return { figures, lacks };
}

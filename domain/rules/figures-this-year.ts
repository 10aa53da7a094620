import clamp from 'lodash/clamp';
import isNil from 'lodash/isNil';
import maxBy from 'lodash/maxBy';

import omitBy from 'lodash/omitBy';
import { estimateHeightAt, HEIGHT_CURVES } from '@/domain/estimates/height-curve';
import { SPECIES, type Species } from '@/domain/schema/species';
import { STAND_FIELDS, type Stand } from '@/domain/schema/stand';

import { withEarlierFigures } from './earlier-figures';
import { roundCleanly } from './round-cleanly';

export const GROWING_FIGURES = ['ageYears', 'meanHeightM', 'volumeM3ha', 'basalAreaM2'] as const;
/** All that the inventory year dates. No function tells how diameter and stems change. */
export const DATED_FIGURES = [...GROWING_FIGURES, 'meanDiameterCm', 'stemsPerHa'] as const;
export const FORECAST_FIGURES = [...DATED_FIGURES, 'cuttingClass'] as const;
export type GrownFigures = Pick<
  Stand,
  (typeof FORECAST_FIGURES)[number] | 'inventoryYear' | 'earlierFigures'
>;

/** What only the planner can give. `meanHeightM` is this year's, and serves where no curve holds. */
export type Given = Pick<Stand, 'growthM3ha' | 'meanHeightM'>;

/** This year's measurements, which the basal area follows in place of their estimates. */
export type Measured = Pick<Stand, 'meanHeightM' | 'volumeM3ha'>;

/** Planted ground and seedlings have left their classes after so long, for one that is unknown. */
const SEEDLING_YEARS = 5;

/** Where the curves end, a tree of this age has all but stopped growing in height. */
const FULL_GROWN_YEARS = 120;

/** The foresters' rule of thumb: volume is basal area times height times this. */
const FORM_FACTOR = 0.5;

const isKnown = (value: unknown): value is number => typeof value === 'number';

export const hasFigures = (stand: Stand): boolean =>
  GROWING_FIGURES.some((name) => isKnown(stand[name]));

/** Nothing grows there until it is planted. */
export const isClearCut = (stand: Stand): boolean =>
  stand.cuttingClass === 'K1' && !stand.volumeM3ha;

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

/** Undefined if no curve holds. */
function growHeight(stand: Stand, years: number): number | undefined {
  const { meanHeightM: heightM, ageYears } = stand;
  if (!heightM || !isKnown(ageYears)) return undefined;
  const species = findLeadingSpecies(stand);
  const lastAge = (species && HEIGHT_CURVES[species]?.ages.max) ?? FULL_GROWN_YEARS;
  const isLevelAfter = lastAge >= FULL_GROWN_YEARS;
  if (isLevelAfter && ageYears >= lastAge) return heightM;
  const atAge = isLevelAfter ? Math.min(ageYears + years, lastAge) : ageYears + years;
  const grown = species && estimateHeightAt(species, { heightM, ageYears }, atAge);
  return grown && roundCleanly(Math.min(grown, STAND_FIELDS.meanHeightM.max), 1);
}

/** Left behind, it would contradict the new volume, and an estimate from it would undo the growth. */
function growBasalArea(stand: Stand, grown: GrownFigures): number | null {
  const { basalAreaM2, meanHeightM, volumeM3ha } = stand;
  if (!basalAreaM2 || !meanHeightM || !grown.meanHeightM) return null;
  if (!isKnown(volumeM3ha) || !isKnown(grown.volumeM3ha)) return null;
  // After a cut that nobody recorded, the old basal area says nothing.
  if (grown.volumeM3ha < volumeM3ha) return null;
  const added = (grown.volumeM3ha - volumeM3ha) / FORM_FACTOR;
  const carrying = (basalAreaM2 * meanHeightM + added) / grown.meanHeightM;
  return roundCleanly(clamp(carrying, basalAreaM2, STAND_FIELDS.basalAreaM2.max), 1);
}

export interface Forecast {
  /** Null for a figure that cannot be worked out. The volume is undefined while it lacks growth. */
  readonly figures: GrownFigures;
  readonly lacksGrowth: boolean;
}

/**
 * The stand's figures in `thisYear`, which lies before their own when an older plot is applied.
 * Nothing grows on bare ground, or outside productive forest.
 */
export function forecastFigures(
  stand: Stand,
  productiveHa: number,
  thisYear: number,
  given: Given & { readonly measured?: Measured } = {},
): Forecast {
  const { ageYears, volumeM3ha, cuttingClass } = stand;
  const years = thisYear - (stand.inventoryYear ?? thisYear);
  const figures: GrownFigures = {
    ...Object.fromEntries(FORECAST_FIGURES.map((name) => [name, stand[name] ?? null])),
    inventoryYear: thisYear,
  };
  if (isClearCut(stand)) return { figures, lacksGrowth: false };
  if (isKnown(ageYears) && (ageYears > 0 || productiveHa > 0))
    figures.ageYears = clamp(ageYears + years, 0, STAND_FIELDS.ageYears.max);
  if (productiveHa === 0) return { figures, lacksGrowth: false };

  const growth = given.growthM3ha ?? stand.growthM3ha;
  figures.meanHeightM = growHeight(stand, years) ?? given.meanHeightM ?? null;
  if (isKnown(volumeM3ha)) {
    figures.volumeM3ha = isKnown(growth)
      ? clamp(roundCleanly(volumeM3ha + growth * years, 0), 0, STAND_FIELDS.volumeM3ha.max)
      : undefined;
  }
  figures.basalAreaM2 = growBasalArea(stand, { ...figures, ...omitBy(given.measured, isNil) });
  figures.meanDiameterCm = figures.stemsPerHa = null;
  if ((cuttingClass === 'K2' || cuttingClass === 'R1') && years >= SEEDLING_YEARS)
    figures.cuttingClass = null;
  return {
    figures: withEarlierFigures(stand, figures),
    lacksGrowth: figures.volumeM3ha === undefined,
  };
}

import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

import { boxOf } from '@/domain/geometry/box';
import type { BasalArea } from '@/domain/schema/sample-plot';
import type { StandFields } from '@/domain/schema/stand';

import { findTreeVolume } from './tree-volume';

/** Outside these the functions go wrong; larch's reaches 0. */
export const VOLUME_RANGES = {
  heightM: { min: 6, max: 40 },
  diameterCm: { min: 5, max: 60 },
  diameterPerHeight: { min: 0.6, max: 2.5 },
} as const;

/** In cm for each metre, where no diameter was measured. */
export const USUAL_DIAMETER_PER_HEIGHT = 1.2;

/** Why there is no estimate: what is missing, or the range that is broken. */
export type VolumeGap = 'noBasalArea' | 'noHeight' | 'unknownSpecies' | keyof typeof VOLUME_RANGES;

/** `m3ha` is not rounded. */
export type VolumeEstimate =
  | { readonly m3ha: number; readonly gap?: undefined }
  | { readonly m3ha?: undefined; readonly gap: VolumeGap };

export type MeanTree = Pick<StandFields, 'meanHeightM' | 'meanDiameterCm'>;

function findBrokenRange(heightM: number, diameterCm: number): VolumeGap | undefined {
  // Rounded, so that a proportion on the limit is inside it.
  const values = { heightM, diameterCm, diameterPerHeight: round(diameterCm / heightM, 9) };
  return (Object.keys(values) as (keyof typeof values)[]).find(
    (name) => values[name] < VOLUME_RANGES[name].min || values[name] > VOLUME_RANGES[name].max,
  );
}

/** In m³sk/ha. Every species is taken as trees of the mean height and diameter. */
export function estimateVolume(
  basalAreas: readonly BasalArea[],
  { meanHeightM, meanDiameterCm }: MeanTree,
  latitude: number,
): VolumeEstimate {
  const standing = basalAreas.filter((row) => row.basalAreaM2 > 0);
  if (standing.length === 0) return { gap: 'noBasalArea' };
  if (!meanHeightM) return { gap: 'noHeight' };
  // Registers write 0 for a diameter that nobody measured.
  const diameterCm = meanDiameterCm || USUAL_DIAMETER_PER_HEIGHT * meanHeightM;
  const gap = findBrokenRange(meanHeightM, diameterCm);
  if (gap) return { gap };

  const stemAreaM2 = Math.PI * (diameterCm / 200) ** 2;
  let m3ha = 0;
  // Sorted, since the order of a sum can move its last digit.
  for (const { species, basalAreaM2 } of sortBy(standing, 'species')) {
    const treeVolume = findTreeVolume(species, latitude);
    if (!treeVolume) return { gap: 'unknownSpecies' };
    m3ha += (basalAreaM2 / stemAreaM2) * (treeVolume(diameterCm, meanHeightM) / 1000);
  }
  return { m3ha };
}

export type StandStock = MeanTree & Pick<StandFields, 'basalAreaM2' | 'speciesMix'>;

export function spreadBasalArea({ basalAreaM2, speciesMix }: StandStock): BasalArea[] {
  return (speciesMix ?? []).map(({ species, percent }) => ({
    species,
    basalAreaM2: ((basalAreaM2 ?? 0) * percent) / 100,
  }));
}

/** What a stand's figures give, in whole m³sk/ha; undefined if one is missing or out of range. */
export function estimateStandVolume(stock: StandStock, latitude: number): number | undefined {
  const { m3ha } = estimateVolume(spreadBasalArea(stock), stock, latitude);
  return m3ha === undefined ? undefined : Math.round(m3ha);
}

export function latitudeOf({ geometry }: Pick<StandFields, 'geometry'>): number {
  const [, south, , north] = boxOf(geometry);
  return (south + north) / 2;
}

const VOLUME_TOLERANCE_PCT = 15;

/** The estimate, if the stand's volume is more than the tolerance from it. */
export function findDisagreeingEstimate(
  stock: StandStock & Pick<StandFields, 'volumeM3ha'>,
  latitude: number,
): number | undefined {
  const estimate = estimateStandVolume(stock, latitude);
  if (estimate === undefined || typeof stock.volumeM3ha !== 'number') return undefined;
  const isFar = 100 * Math.abs(stock.volumeM3ha - estimate) > VOLUME_TOLERANCE_PCT * estimate;
  return isFar ? estimate : undefined;
}

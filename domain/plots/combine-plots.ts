import groupBy from 'lodash/groupBy';
import isNil from 'lodash/isNil';
import maxBy from 'lodash/maxBy';
import omitBy from 'lodash/omitBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { writeSiteIndex } from '@/domain/estimates/site-index';
import { estimateVolume, type VolumeGap } from '@/domain/estimates/volume';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import type { Species } from '@/domain/schema/species';
import type { StandFields } from '@/domain/schema/stand';

import { figuresOf } from './plot-figures';
import {
  basalAreaOf,
  estimatePlotSiteIndex,
  hasBasalArea,
  hasStems,
  mixOf,
  stemsPerHaOf,
  type Plot,
} from './read-plot';

/** What plots can tell, under the stand's own names, in the order that it is shown. */
// prettier-ignore
export const PLOT_GIVEN = [
  'speciesMix', 'basalAreaM2', 'meanHeightM', 'volumeM3ha', 'siteIndex', 'stemsPerHa', 'meanDiameterCm', 'ageYears',
] as const;

/** A figure that the plots do not give is absent. */
export type CombinedFigures = Pick<StandFields, (typeof PLOT_GIVEN)[number]>;

/** What the planner should know about how a figure was reached. */
export type Remark =
  | {
      readonly type: 'borrowedHeight';
      readonly plotIds: string[];
      readonly heightM: number;
      readonly from: 'plots' | 'stand';
    }
  | { readonly type: 'noVolume'; readonly plotIds: string[]; readonly gap: VolumeGap }
  | { readonly type: 'otherIndexSpecies'; readonly plotIds: string[]; readonly species: Species }
  | { readonly type: 'mixByStems' };

export interface Combined {
  readonly figures: CombinedFigures;
  readonly remarks: readonly Remark[];
  /** Of the mean basal area, from three plots on. */
  readonly standardErrorPct: number | undefined;
}

const idsOf = (plots: readonly Plot[]): string[] => plots.map((plot) => plot.id);

function roundKnown(value: number | undefined, decimals: number): number | undefined {
  return value === undefined ? undefined : roundCleanly(value, decimals);
}

function meanOf(values: readonly number[]): number | undefined {
  return values.length > 0 ? sumBy(values) / values.length : undefined;
}

/** By basal area; in young stands by stems; and equally where nothing was counted. */
function chooseWeight(plots: readonly Plot[]): (plot: Plot) => number {
  for (const [isCounted, amountOf] of [
    [hasBasalArea, basalAreaOf],
    [hasStems, stemsPerHaOf],
  ] as const) {
    const usual = meanOf(plots.filter(isCounted).map(amountOf));
    // A plot with heights alone counts as an ordinary one.
    if (usual) return (plot) => (hasBasalArea(plot) || hasStems(plot) ? amountOf(plot) : usual);
  }
  return () => 1;
}

function weighMean(
  plots: readonly Plot[],
  read: (plot: Plot) => number | null | undefined,
): number | undefined {
  const weightOf = chooseWeight(plots);
  const knowing = plots.filter((plot) => !isNil(read(plot)));
  const weight = sumBy(knowing, weightOf);
  return weight > 0
    ? sumBy(knowing, (plot) => (read(plot) ?? 0) * weightOf(plot)) / weight
    : undefined;
}

interface Part<Value> {
  readonly value?: Value;
  readonly remarks: readonly Remark[];
}

/** One plot without a volume leaves the stand without, since the rest would be a skewed sample. */
function combineVolume(
  counted: readonly Plot[],
  plotsHeightM: number | undefined,
  standHeightM: number | null | undefined,
): Part<number> {
  const heightM = plotsHeightM ?? standHeightM;
  const wooded = counted.filter((plot) => basalAreaOf(plot) > 0);
  const volumes = wooded.map(({ basalAreas, meanHeightM, meanDiameterCm, lat }) =>
    estimateVolume(basalAreas, { meanHeightM: meanHeightM || heightM, meanDiameterCm }, lat),
  );
  const plotIds = idsOf(wooded.filter((plot) => !plot.meanHeightM));
  const from = plotsHeightM ? 'plots' : 'stand';
  const remarks: Remark[] =
    heightM && plotIds.length > 0 ? [{ type: 'borrowedHeight', plotIds, heightM, from }] : [];

  const gap = volumes.find((volume) => volume.gap)?.gap;
  if (gap) {
    const lacking = wooded.filter((_, index) => volumes[index].gap === gap);
    return { remarks: [...remarks, { type: 'noVolume', plotIds: idsOf(lacking), gap }] };
  }
  if (counted.length === 0) return { remarks };
  return { value: sumBy(volumes, ({ m3ha = 0 }) => m3ha) / counted.length, remarks };
}

/** Indexes of different species cannot be averaged, so the species with most plots has it. */
function combineSiteIndex(plots: readonly Plot[]): Part<string> {
  const indexed = plots.flatMap((plot) => {
    const { species, heightM } = estimatePlotSiteIndex(plot) ?? {};
    return species && heightM ? [{ id: plot.id, species, heightM }] : [];
  });
  const mix = mixOf(plots);
  const shareOf = (species: Species): number =>
    mix.find((share) => share.species === species)?.percent ?? 0;
  const groups = sortBy(Object.values(groupBy(indexed, 'species')), [
    ([{ species }]) => -shareOf(species),
    '0.species',
  ]);
  const chosen = maxBy(groups, 'length');
  if (!chosen) return { remarks: [] };
  const [{ species }] = chosen;
  const plotIds = indexed.filter((each) => each.species !== species).map((each) => each.id);
  return {
    value: writeSiteIndex(species, sumBy(chosen, 'heightM') / chosen.length),
    remarks: plotIds.length > 0 ? [{ type: 'otherIndexSpecies', plotIds, species }] : [],
  };
}

const LEAST_PLOTS_FOR_ERROR = 3;

function findStandardErrorPct(basalAreas: readonly number[]): number | undefined {
  const count = basalAreas.length;
  const mean = meanOf(basalAreas);
  if (count < LEAST_PLOTS_FOR_ERROR || !mean) return undefined;
  const variance = sumBy(basalAreas, (value) => (value - mean) ** 2) / (count - 1);
  return roundKnown((100 * Math.sqrt(variance / count)) / mean, 0);
}

/** What one or more plots say about their stand. Each figure comes from those that measured it. */
export function combinePlots(unordered: readonly Plot[], standHeightM?: number | null): Combined {
  // The order of a sum can move its last digit.
  const plots = sortBy(unordered, 'id');
  const speciesMix = mixOf(plots);
  const counted = plots.filter(hasBasalArea);
  const byBasalArea = figuresOf(...counted.map((plot) => plot.basalAreas));
  const meanHeightM = roundKnown(
    weighMean(plots, (plot) => plot.meanHeightM || null),
    1,
  );
  const volume = combineVolume(counted, meanHeightM, standHeightM);
  const siteIndex = combineSiteIndex(plots);
  const isMixByStems = speciesMix.length > 0 && byBasalArea.speciesMix.length === 0;

  const figures: CombinedFigures = {
    // A total of 0 has no mix, and must not wipe the stand's figures.
    ...(speciesMix.length > 0 && {
      speciesMix,
      basalAreaM2: counted.length > 0 ? byBasalArea.basalAreaM2 : undefined,
      volumeM3ha: roundKnown(volume.value, 0),
      stemsPerHa: roundKnown(meanOf(plots.filter(hasStems).map(stemsPerHaOf)), 0),
    }),
    meanHeightM,
    meanDiameterCm: roundKnown(
      weighMean(plots, (plot) => plot.meanDiameterCm || null),
      1,
    ),
    ageYears: roundKnown(
      weighMean(plots, (plot) => plot.ageYears),
      0,
    ),
    siteIndex: siteIndex.value,
  };
  return {
    figures: omitBy(figures, isNil),
    remarks: [
      ...volume.remarks,
      ...siteIndex.remarks,
      ...(isMixByStems ? [{ type: 'mixByStems' } as const] : []),
    ],
    standardErrorPct: findStandardErrorPct(counted.map(basalAreaOf)),
  };
}

import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { estimateSiteIndex, type SiteIndexEstimate } from '@/domain/estimates/site-index';
import { toStemsPerHa } from '@/domain/estimates/stems';
import { speciesMixOf } from '@/domain/rules/species-mix';
import type { SamplePlotFields } from '@/domain/schema/sample-plot';
import type { Species } from '@/domain/schema/species';
import type { SpeciesShare } from '@/domain/schema/stand';

import { figuresOf } from './plot-figures';

/** A saved plot, or the one on the form. */
export type Plot = Omit<SamplePlotFields, 'standId' | 'lon'> & { readonly id: string };

export const PLOT_MEASUREMENTS = [
  'meanHeightM',
  'meanDiameterCm',
  'topHeightM',
  'ageYears',
] as const;

export const hasBasalArea = (plot: Plot): boolean => plot.basalAreas.length > 0;

export const hasStems = (plot: Plot): boolean => !!plot.stemCounts?.length;

export function isMeasured(plot: Plot): boolean {
  const hasFigure = PLOT_MEASUREMENTS.some((name) => typeof plot[name] === 'number');
  return hasBasalArea(plot) || hasStems(plot) || hasFigure;
}

export function basalAreaOf(plot: Plot): number {
  return figuresOf(plot.basalAreas).basalAreaM2;
}

/** Not rounded. */
export function stemsPerHaOf({ stemCounts, radiusM }: Plot): number {
  return toStemsPerHa(sumBy(stemCounts ?? [], 'stems'), radiusM);
}

export function mixByStems(plots: readonly Plot[]): SpeciesShare[] {
  const widestM = Math.max(...plots.map((plot) => plot.radiusM));
  const amounts: Partial<Record<Species, number>> = {};
  for (const { stemCounts, radiusM } of plots) {
    // A stem in a small circle stands for more. Whole weights keep equal shares exactly equal.
    const weight = Math.round(10_000 * (widestM / radiusM) ** 2);
    for (const { species, stems } of stemCounts ?? [])
      amounts[species] = (amounts[species] ?? 0) + stems * weight;
  }
  return speciesMixOf(amounts);
}

/** By basal area, or by stems where no tree has any. */
export function mixOf(plots: readonly Plot[]): SpeciesShare[] {
  const { speciesMix } = figuresOf(...plots.map((plot) => plot.basalAreas));
  return speciesMix.length > 0 ? speciesMix : mixByStems(plots);
}

/** A count that found no tree cannot be applied by itself. */
export function isApplicable(plot: Plot): boolean {
  return hasBasalArea(plot) || hasStems(plot) ? mixOf([plot]).length > 0 : isMeasured(plot);
}

/** Whose top height it is: the planner's choice, or else the leading species. */
export function findIndexSpecies(plot: Plot): Species | undefined {
  return plot.siteIndexSpecies ?? maxBy(mixOf([plot]), 'percent')?.species;
}

export type PlotSiteIndex = SiteIndexEstimate & { readonly species: Species };

/** Undefined until there is a top height, an age and a species. */
export function estimatePlotSiteIndex(plot: Plot): PlotSiteIndex | undefined {
  const { topHeightM, ageYears } = plot;
  const species = findIndexSpecies(plot);
  if (!species || !topHeightM || typeof ageYears !== 'number') return undefined;
  return { species, ...estimateSiteIndex(species, topHeightM, ageYears) };
}

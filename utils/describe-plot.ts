import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { HEIGHT_CURVES } from '@/domain/estimates/height-curve';
import { VOLUME_RANGES, type VolumeGap } from '@/domain/estimates/volume';
import { combinePlots, type Combined, type Remark } from '@/domain/plots/combine-plots';
import {
  hasBasalArea,
  hasStems,
  isMeasured,
  type Plot,
  type PlotSiteIndex,
} from '@/domain/plots/read-plot';
import type { NumberRange } from '@/domain/schema/field-spec';

import type { Format } from './create-format';
import { describeFigure } from './describe-field';

/** "20.0 m²/ha · 18 m", for one plot or the mean of several. */
export function describeCounts(plots: readonly Plot[], texts: Texts, format: Format): string {
  if (!plots.some(isMeasured)) return texts.plots.notMeasured;
  const { figures } = combinePlots(plots);
  // A count of 0 is not among the figures, since it cannot be applied.
  const shown = {
    basalAreaM2: plots.some(hasBasalArea) ? (figures.basalAreaM2 ?? 0) : undefined,
    stemsPerHa: plots.some(hasStems) ? (figures.stemsPerHa ?? 0) : undefined,
    meanHeightM: figures.meanHeightM,
    siteIndex: figures.siteIndex,
  };
  return Object.entries(shown)
    .flatMap(([name, value]) =>
      value === undefined ? [] : describeFigure(name, value, texts, format),
    )
    .join(' · ');
}

export function describeStandardError(
  { standardErrorPct }: Pick<Combined, 'standardErrorPct'>,
  { plots, common }: Texts,
): string | undefined {
  return standardErrorPct === undefined
    ? undefined
    : plots.standardError(common.percent(standardErrorPct));
}

export function describeVolumeGap(gap: VolumeGap, texts: Texts, format: Format): string {
  const range = (VOLUME_RANGES as Partial<Record<VolumeGap, NumberRange>>)[gap];
  return texts.plots.estimates.volumeGaps[gap](
    format.number(range?.min),
    format.number(range?.max),
  );
}

export function describeIndexGap(
  { species, gap }: PlotSiteIndex,
  texts: Texts,
): string | undefined {
  const { estimates } = texts.plots;
  const name = nameOf(texts.terms.species, species);
  const ages = HEIGHT_CURVES[species]?.ages;
  if (!ages) return estimates.noCurve(name);
  return (
    gap && (gap === 'ageRange' ? estimates.ageRange(name, ages.min, ages.max) : estimates.unlikely)
  );
}

/** Undefined for a remark that stands on its figure's own line. */
export function describeRemark(
  remark: Remark,
  namePlot: (id: string) => string,
  texts: Texts,
  format: Format,
): string | undefined {
  if (remark.type === 'mixByStems') return undefined;
  const { estimates } = texts.plots;
  const plots = remark.plotIds.map(namePlot).sort().join(', ');
  switch (remark.type) {
    case 'borrowedHeight': {
      const height = describeFigure('meanHeightM', remark.heightM, texts, format);
      return remark.from === 'plots'
        ? estimates.borrowedFromPlots(plots, height)
        : estimates.borrowedFromStand(height);
    }
    case 'noVolume':
      return estimates.noVolume(plots, describeVolumeGap(remark.gap, texts, format));
    case 'otherIndexSpecies':
      return estimates.otherIndexSpecies(plots);
  }
}

import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { removesWood } from '@/domain/rules/treatment-steps';
import type { CompletedTreatment } from '@/domain/schema/completed-treatment';
import type { StandFields } from '@/domain/schema/stand';

import { combinePlots, type CombinedFigures } from './combine-plots';
import { isMeasured, type Plot } from './read-plot';

export const yearOf = (plot: Plot): number => new Date(plot.takenAt).getFullYear();

/** In the order that they were taken, which also numbers them. */
export function orderPlots<Each extends Plot>(plots: readonly Each[]): Each[] {
  return sortBy(plots, [(plot) => Date.parse(plot.takenAt), 'id']);
}

/** Work has only a year, so within that year the moment when it was recorded decides. */
export function findCutSince(
  plot: Plot,
  work: readonly CompletedTreatment[],
): CompletedTreatment | undefined {
  return sortBy(work, ['year', 'recordedAt', 'id']).find(
    ({ category, year, recordedAt, updatedAt }) => {
      if (!removesWood(category) && category !== 'preCommercialThinning') return false;
      if (year !== yearOf(plot)) return year > yearOf(plot);
      return Date.parse(plot.takenAt) < Date.parse(recordedAt ?? updatedAt);
    },
  );
}

/**
 * The plots that describe the same forest as the one `inHand`: of its year, and with no felling
 * or thinning between. Without one, the latest year's plots that no such work has followed.
 */
export function chooseUsualPlots(
  plots: readonly Plot[],
  work: readonly CompletedTreatment[],
  inHand?: Plot,
): Plot[] {
  const measured = plots.filter(isMeasured);
  const model = inHand ?? orderPlots(measured).at(-1);
  const cut = inHand && findCutSince(inHand, work);
  return measured.filter(
    (plot) => model && yearOf(plot) === yearOf(model) && findCutSince(plot, work) === cut,
  );
}

/** Each one more doubles the combinations to try, while the planner waits. */
const MOST_PLOTS_TRIED = 5;

function listCombinations(plots: readonly Plot[]): Plot[][] {
  return plots.reduce<Plot[][]>(
    (found, plot) => [...found.map((each) => [...each, plot]), ...found],
    [[]],
  );
}

/**
 * The plots that were applied together with `plot`, itself included, or undefined if the stand's
 * figures do not come from it. That is read from the figures, so it also holds for a colleague's
 * work and an imported plan, and it ends when the figures are replaced.
 */
export function findAppliedPlots(
  stand: CombinedFigures & Pick<StandFields, 'meanHeightM'>,
  plot: Plot,
  plots: readonly Plot[],
  work: readonly CompletedTreatment[],
): Plot[] | undefined {
  const others = plots.filter((each) => each.id !== plot.id && isMeasured(each));
  const distanceOf = (each: Plot): number =>
    Math.abs(Date.parse(each.takenAt) - Date.parse(plot.takenAt));
  const nearest = sortBy(others, distanceOf).slice(0, MOST_PLOTS_TRIED);

  function countMatches(chosen: readonly Plot[]): number {
    const given = Object.entries(combinePlots(chosen, stand.meanHeightM).figures);
    const { length } = given.filter(([name, value]) =>
      isEqual(stand[name as keyof CombinedFigures], value),
    );
    // One figure alone may agree by chance.
    return length >= Math.min(2, given.length) ? length : 0;
  }

  if (!isMeasured(plot)) return undefined;
  const candidates = [chooseUsualPlots(others, work, plot), ...listCombinations(nearest)];
  const best = maxBy(candidates, (chosen) => countMatches([plot, ...chosen])) ?? [];
  // Others may explain the figures better without it.
  const needed = Math.max(1, ...candidates.map(countMatches));
  return countMatches([plot, ...best]) >= needed ? [plot, ...best] : undefined;
}

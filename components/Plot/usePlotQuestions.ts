import isEqual from 'lodash/isEqual';
import isNumber from 'lodash/isNumber';
import mergeWith from 'lodash/mergeWith';
import pick from 'lodash/pick';

import { changedFields } from '@/domain/commands/command';
import { findAppliedPlots } from '@/domain/plots/choose-plots';
import { combinePlots } from '@/domain/plots/combine-plots';
import type { AppliedFigures } from '@/domain/plots/propose-figures';
import {
  basalAreaOf,
  isMeasured,
  PLOT_MEASUREMENTS,
  stemsPerHaOf,
  type Plot,
} from '@/domain/plots/read-plot';
import type { SamplePlot } from '@/domain/schema/sample-plot';
import type { Stand } from '@/domain/schema/stand';
import { useFigureCheck } from '@/hooks/useFigureCheck';
import { currentRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { ask, choose } from '@/store/QuestionStore';

export interface Applied {
  readonly stand: Stand;
  readonly plots: readonly Plot[];
}

/** The stand that has its figures from a saved plot, and all the plots that gave them. */
export function findApplied(saved: SamplePlot): Applied | undefined {
  const records = currentRecords();
  const stand = records.get('stand', saved.standId);
  const all = records.children('samplePlot', saved.standId);
  const plots =
    stand && findAppliedPlots(stand, saved, all, records.children('completedTreatment', stand.id));
  return plots && { stand, plots };
}

function listFigures(plot: Plot): object {
  return {
    basalAreaM2: basalAreaOf(plot),
    stemsPerHa: Math.round(stemsPerHaOf(plot)),
    ...pick(plot, PLOT_MEASUREMENTS),
  };
}

export interface PlotQuestions {
  /** Asks about a plot with nothing in it, and about figures that hardly any forest has. */
  confirmSave(apply?: AppliedFigures): Promise<boolean>;
  /** Answers with the plots to apply again, with `saveOnly`, or with nothing if cancelled. */
  offerApplyAgain(): Promise<readonly string[] | 'saveOnly' | undefined>;
}

/** What is asked before the plot in hand is saved. */
export function usePlotQuestions(inHand: Plot, saved: SamplePlot | undefined): PlotQuestions {
  const { plots, forms } = useTexts();
  const checkFigures = useFigureCheck();
  return {
    async confirmSave(apply) {
      if (!isMeasured(inHand) && (!saved || isMeasured(saved))) {
        const { blankTitle: title, blankMessage: message } = plots;
        return ask({
          title,
          message,
          confirmLabel: forms.saveAnyway,
          cancelLabel: forms.keepEditing,
        });
      }
      const typed = changedFields(saved ? listFigures(saved) : {}, listFigures(inHand));
      const keepGreater = (a: unknown, b: unknown): unknown =>
        isNumber(a) && isNumber(b) ? Math.max(a, b) : undefined;
      return checkFigures(mergeWith(typed, apply, keepGreater));
    },
    async offerApplyAgain() {
      const applied = saved && findApplied(saved);
      if (!applied) return 'saveOnly';
      const corrected = applied.plots.map((plot) => (plot.id === inHand.id ? inHand : plot));
      const [before, after] = [applied.plots, corrected].map(
        (each) => combinePlots(each, applied.stand.meanHeightM).figures,
      );
      if (isEqual(before, after)) return 'saveOnly';
      return choose<readonly string[] | 'saveOnly'>(
        { title: plots.againTitle, message: plots.againMessage(applied.stand.number) },
        [
          { value: 'saveOnly', label: plots.saveOnly, tone: 'grey' },
          { value: corrected.map((plot) => plot.id), label: plots.applyAgain },
        ],
      );
    },
  };
}

import { orderPlots } from '@/domain/plots/choose-plots';
import type { Plot } from '@/domain/plots/read-plot';
import type { CompletedTreatment } from '@/domain/schema/completed-treatment';
import { useChildren } from '@/hooks/useRecords';

export interface StandPlots {
  /** In the order that they were taken. */
  readonly all: readonly Plot[];
  readonly work: readonly CompletedTreatment[];
}

/** The plot on the form, if there is one, takes the place of its saved self. */
export function useStandPlots(standId: string, inHand?: Plot): StandPlots {
  const saved = useChildren('samplePlot', standId).filter((plot) => plot.id !== inHand?.id);
  const work = useChildren('completedTreatment', standId);
  return { all: orderPlots<Plot>(inHand ? [...saved, inHand] : saved), work };
}

import isEmpty from 'lodash/isEmpty';

import type { AppliedFigures } from '@/domain/plots/propose-figures';
import type { SamplePlotFields } from '@/domain/schema/sample-plot';
import { propose, remove, upsert, type Command } from './command';

/** A new plot with all its fields, or an existing one with those that changed. */
export type PlotInput = (
  | { readonly id?: undefined; readonly values: SamplePlotFields }
  | { readonly id: string; readonly values: Partial<SamplePlotFields> }
) & {
  /** "Apply to stand": the figures that the user was shown and chose. */
  readonly apply?: AppliedFigures;
};

export function savePlot(input: PlotInput): Command {
  const { values, apply } = input;
  return (records, { newId }) => {
    const id = input.id ?? newId();
    const { standId } = {
      ...records.getEvenIfDeleted('samplePlot', id),
      ...values,
    } as SamplePlotFields;
    const plot = upsert('samplePlot', id, values);
    return propose('edit', isEmpty(apply) ? [plot] : [plot, upsert('stand', standId, apply)]);
  };
}

export function deletePlot(id: string): Command {
  return () => propose('delete', [remove('samplePlot', id)]);
}

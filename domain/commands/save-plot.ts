import type { PlotFigures } from '@/domain/rules/plot-figures';
import type { SamplePlotFields } from '@/domain/schema/sample-plot';
import { propose, remove, upsert, type Command } from './command';

/** A new plot with all its fields, or an existing one with those that changed. */
export type PlotInput = (
  | { readonly id?: undefined; readonly values: SamplePlotFields }
  | { readonly id: string; readonly values: Partial<SamplePlotFields> }
) & {
  /** "Apply to stand": the figures that the user was shown and chose. */
  readonly apply?: PlotFigures;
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
    // A zero total has no mix, and must not wipe the stand's.
    return propose(
      'edit',
      apply?.speciesMix.length ? [plot, upsert('stand', standId, apply)] : [plot],
    );
  };
}

export function deletePlot(id: string): Command {
  return () => propose('delete', [remove('samplePlot', id)]);
}

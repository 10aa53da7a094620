import type { Texts } from '@/constants/translations/catalogue';
import type { PlotFormValues } from '@/domain/forms/plot-form';
import { standAt } from '@/domain/geometry/stand-at';
import type { Stand } from '@/domain/schema/stand';
import { currentRecords } from '@/hooks/useRecords';
import { nameInStand } from '@/utils/describe-draft';

export function namePlot(stand: Stand | undefined, texts: Texts): string {
  return nameInStand(texts.terms.entities.samplePlot, stand, texts);
}

/** The stand that a plot form's values would be saved in. */
export function standOfPlot({ standId, place }: PlotFormValues): Stand | undefined {
  const records = currentRecords();
  if (standId) return records.getEvenIfDeleted('stand', standId);
  return place ? standAt(records, place.position) : undefined;
}

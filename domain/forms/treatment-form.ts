import omit from 'lodash/omit';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { withSettledShare } from '@/domain/rules/treatment-rules';
import { shareHolders, startingShare } from '@/domain/rules/treatment-shares';
import { removesWood, sortFollowUps } from '@/domain/rules/treatment-steps';
import {
  TREATMENT_CATEGORIES,
  treatmentFieldsSchema,
  type FollowUp,
  type Treatment,
  type TreatmentCategory,
} from '@/domain/schema/treatment';

const fieldsSchema = treatmentFieldsSchema.omit({ standId: true }).extend({
  otherShares: z.record(z.string(), treatmentFieldsSchema.shape.areaSharePct),
});
export type TreatmentFormValues = z.infer<typeof fieldsSchema>;

/** What a category hides must neither be saved nor stop the save. */
function dropHidden(values: FieldValues): FieldValues {
  const shown = {
    ...values,
    removalPct: hidesRemoval(values.category) ? null : values.removalPct,
    followUps: (values.followUps as FollowUp[]).map((step) =>
      hidesRemoval(step.category) ? omit(step, 'removalPct') : step,
    ),
  };
  if (values.category !== 'noAction') return shown;
  return { ...withSettledShare(values), removalPct: null, followUps: [], otherShares: {} };
}

/** A category from a newer release may have a removal, which stays as it is. */
const hidesRemoval = (category: TreatmentCategory): boolean =>
  TREATMENT_CATEGORIES.includes(category) && !removesWood(category);

export const treatmentFormSchema = z
  .looseObject({})
  .transform((values): unknown => dropHidden(values))
  .pipe(fieldsSchema as z.ZodType<TreatmentFormValues>);

export function initialTreatmentValues(
  treatment: Treatment | undefined,
  others: readonly Treatment[],
): FieldValues {
  return {
    category: treatment?.category ?? null,
    season: treatment?.season ?? 'any',
    plannedYear: treatment?.plannedYear ?? null,
    priority: treatment?.priority ?? 2,
    areaSharePct: treatment?.areaSharePct ?? startingShare(others),
    comment: treatment?.comment ?? null,
    removalPct: treatment?.removalPct ?? null,
    followUps: sortFollowUps(treatment ?? {}),
    otherShares: Object.fromEntries(
      shareHolders(others).map((other) => [other.id, other.areaSharePct]),
    ),
  };
}

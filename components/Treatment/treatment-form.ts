import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { withSettledShare } from '@/domain/rules/treatment-rules';
import { shareHolders, startingShare } from '@/domain/rules/treatment-shares';
import { treatmentFieldsSchema, type Treatment } from '@/domain/schema/treatment';

const fieldsSchema = treatmentFieldsSchema.omit({ standId: true }).extend({
  otherShares: z.record(z.string(), treatmentFieldsSchema.shape.areaSharePct),
});
export type TreatmentFormValues = z.infer<typeof fieldsSchema>;

/** "No action" hides the share fields, so what they hold must not stop the save. */
export const treatmentFormSchema = z
  .looseObject({})
  .transform((values): unknown =>
    values.category === 'noAction' ? { ...withSettledShare(values), otherShares: {} } : values,
  )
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
    otherShares: Object.fromEntries(
      shareHolders(others).map((other) => [other.id, other.areaSharePct]),
    ),
  };
}

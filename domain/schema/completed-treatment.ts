import type { z } from 'zod';

import { labelSchema, timestampSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable } from './field-spec';
import { LAND_USE_FIELDS } from './land-use';
import { TREATMENT_FIELDS, WORK_CATEGORY_FIELD, YEAR_RANGE } from './treatment';

export const COMPLETED_TREATMENT_FIELDS = {
  standId: field.link,
  category: WORK_CATEGORY_FIELD,
  year: field.number(YEAR_RANGE),
  areaHa: LAND_USE_FIELDS.areaHa,
  removedM3: field.figure({ min: 0, max: 10_000_000, decimals: 0, unit: 'm3' }),
  comment: TREATMENT_FIELDS.comment,
  /** When it was entered, which tells this year's plots from before and after it. */
  recordedAt: field.plain('hidden', timestampSchema.nullish()),
  /** The same on every device that marks the same proposal; see `completed-work.ts`. */
  proposalKey: field.plain('hidden', labelSchema.nullish()),
} satisfies FieldTable;

export const completedTreatmentFieldsSchema = buildSchema(COMPLETED_TREATMENT_FIELDS);
export type CompletedTreatmentFields = z.infer<typeof completedTreatmentFieldsSchema>;
export type CompletedTreatment = CompletedTreatmentFields & RecordMeta;

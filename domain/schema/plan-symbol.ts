import type { z } from 'zod';

import { labelSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable } from './field-spec';

export const PLAN_SYMBOL_FIELDS = {
  planId: field.planId,
  // Free text, so that a code from a larger catalogue is kept.
  symbolCode: field.text(labelSchema.min(1)),
  lat: field.latitude,
  lon: field.longitude,
  rotationDeg: field.number({ min: 0, max: 359, decimals: 0, unit: 'degrees' }),
  label: field.optional(field.text(labelSchema)),
} satisfies FieldTable;

export const planSymbolFieldsSchema = buildSchema(PLAN_SYMBOL_FIELDS);
export type PlanSymbolFields = z.infer<typeof planSymbolFieldsSchema>;
export type PlanSymbol = PlanSymbolFields & RecordMeta;

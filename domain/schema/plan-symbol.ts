import { z } from 'zod';

import {
  idSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  numberIn,
  type RecordMeta,
} from './common';
import { RANGES } from './limits';

export const planSymbolFieldsSchema = z.object({
  planId: idSchema,
  // Free text, so that a code from a larger catalogue is kept.
  symbolCode: labelSchema.min(1),
  lat: latitudeSchema,
  lon: longitudeSchema,
  rotationDeg: numberIn(RANGES.rotationDeg),
  label: labelSchema.nullish(),
});
export type PlanSymbolFields = z.infer<typeof planSymbolFieldsSchema>;
export type PlanSymbol = PlanSymbolFields & RecordMeta;

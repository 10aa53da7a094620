import { z } from 'zod';

import { idSchema, numberIn, textSchema, type RecordMeta } from './common';
import { RANGES } from './limits';

export const TREATMENT_CATEGORIES = [
  'noAction',
  'preCommercialThinning',
  'thinning',
  'finalFelling',
  'regenerationCut',
  'soilScarification',
  'planting',
  'cleaning',
  'conservation',
  'other',
] as const;
export type TreatmentCategory = (typeof TREATMENT_CATEGORIES)[number];

export const SEASONS = ['any', 'spring', 'summer', 'autumn', 'winter', 'frozenGround'] as const;
export type Season = (typeof SEASONS)[number];

export const PRIORITIES = [1, 2, 3] as const;

export const treatmentFieldsSchema = z.object({
  standId: idSchema,
  category: z.enum(TREATMENT_CATEGORIES),
  season: z.enum(SEASONS),
  plannedYear: numberIn(RANGES.plannedYear).nullish(),
  priority: z.literal(PRIORITIES),
  areaSharePct: numberIn(RANGES.areaSharePct),
  comment: textSchema.nullish(),
});
export type TreatmentFields = z.infer<typeof treatmentFieldsSchema>;
export type Treatment = TreatmentFields & RecordMeta;

import type { z } from 'zod';

import { textSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable } from './field-spec';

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

export const TREATMENT_FIELDS = {
  standId: field.link,
  category: field.choice(TREATMENT_CATEGORIES, 'categories'),
  season: field.choice(SEASONS, 'seasons'),
  plannedYear: field.figure({ min: 1900, max: 2200, decimals: 0, unit: null }),
  priority: field.choice(PRIORITIES, null),
  areaSharePct: field.number({ min: 1, max: 100, decimals: 0, unit: 'percent' }),
  comment: field.optional(field.text(textSchema)),
} satisfies FieldTable;

export const treatmentFieldsSchema = buildSchema(TREATMENT_FIELDS);
export type TreatmentFields = z.infer<typeof treatmentFieldsSchema>;
export type Treatment = TreatmentFields & RecordMeta;

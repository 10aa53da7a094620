import type { z } from 'zod';

import { textSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable, type Values } from './field-spec';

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

export const YEAR_RANGE = { min: 1900, max: 2200, decimals: 0, unit: null } as const;
export const MOST_FOLLOW_UPS = 6;

const category = field.choice(TREATMENT_CATEGORIES, 'categories');
const season = field.choice(SEASONS, 'seasons');
/** Of the standing volume, where the work is done. */
const removalPct = field.figure({ min: 1, max: 100, decimals: 0, unit: 'percent' });

export const WORK_CATEGORIES = TREATMENT_CATEGORIES.filter((each) => each !== 'noAction');
export const WORK_CATEGORY_FIELD = {
  ...category,
  schema: category.schema
    .refine((value): boolean => value !== 'noAction', '"No action" is not work')
    .meta({ enum: WORK_CATEGORIES }),
};

export const FOLLOW_UP_FIELDS = {
  category: WORK_CATEGORY_FIELD,
  /** Counted from the treatment, not from the step before. */
  yearsAfter: field.number({ min: 0, max: 150, decimals: 0, unit: 'years' }),
  season,
  removalPct,
};
export type FollowUp = Values<typeof FOLLOW_UP_FIELDS>;

export const TREATMENT_FIELDS = {
  standId: field.link,
  category,
  season,
  plannedYear: field.figure(YEAR_RANGE),
  priority: field.choice(PRIORITIES, null),
  areaSharePct: field.number({ min: 1, max: 100, decimals: 0, unit: 'percent' }),
  comment: field.optional(field.text(textSchema)),
  removalPct,
  /** Later steps on the same ground, which hold no share of their own. */
  followUps: field.optional(
    field.rows(FOLLOW_UP_FIELDS, { check: (list) => list.max(MOST_FOLLOW_UPS) }),
  ),
} satisfies FieldTable;

export const treatmentFieldsSchema = buildSchema(TREATMENT_FIELDS);
export type TreatmentFields = z.infer<typeof treatmentFieldsSchema>;
export type Treatment = TreatmentFields & RecordMeta;

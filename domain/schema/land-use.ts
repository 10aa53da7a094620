import sortBy from 'lodash/sortBy';
import type { z } from 'zod';

import type { RecordMeta } from './common';
import { buildSchema, field, type FieldTable } from './field-spec';

// prettier-ignore
export const LAND_USE_CLASSES = ['productiveForest', 'lowProductive', 'mire', 'rock', 'other'] as const;

export const LAND_USE_FIELDS = {
  standId: field.link,
  class: field.choice(LAND_USE_CLASSES, 'landUse'),
  areaHa: field.number({ min: 0, max: 1_000_000, decimals: 2, unit: 'ha', shownDecimals: 2 }),
} satisfies FieldTable;

export const landUseFieldsSchema = buildSchema(LAND_USE_FIELDS);
export type LandUseFields = z.infer<typeof landUseFieldsSchema>;
export type LandUseArea = LandUseFields & RecordMeta;

/** Productive forest first, as plans list them. */
export function byLandUseClass(rows: readonly LandUseArea[]): LandUseArea[] {
  return sortBy(rows, [(row) => LAND_USE_CLASSES.indexOf(row.class), 'id']);
}

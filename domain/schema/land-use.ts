import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { idSchema, numberIn, type RecordMeta } from './common';
import { RANGES } from './limits';

// prettier-ignore
export const LAND_USE_CLASSES = ['productiveForest', 'lowProductive', 'mire', 'rock', 'other'] as const;

export const landUseFieldsSchema = z.object({
  standId: idSchema,
  class: z.enum(LAND_USE_CLASSES),
  areaHa: numberIn(RANGES.areaHa),
});
export type LandUseFields = z.infer<typeof landUseFieldsSchema>;
export type LandUseArea = LandUseFields & RecordMeta;

/** Productive forest first, as plans list them. */
export function byLandUseClass(rows: readonly LandUseArea[]): LandUseArea[] {
  return sortBy(rows, [(row) => LAND_USE_CLASSES.indexOf(row.class), 'id']);
}

import round from 'lodash/round';
import { z } from 'zod';

import { totalHa } from '@/domain/rules/land-use';
import {
  byLandUseClass,
  LAND_USE_CLASSES,
  landUseFieldsSchema,
  type LandUseArea,
} from '@/domain/schema/land-use';
import type { Stand } from '@/domain/schema/stand';

const rowSchema = landUseFieldsSchema.omit({ standId: true }).extend({
  /** Null for a row that is added. */
  recordId: z.string().nullable(),
});
export type LandUseRow = z.infer<typeof rowSchema>;

export const landUseFormSchema = z.object({ rows: z.array(rowSchema) });

/** While it is typed, an area may be empty or no number. */
type TypedRow = Omit<LandUseRow, 'areaHa'> & { readonly areaHa: unknown };

export function rowsOf(stored: readonly LandUseArea[]): LandUseRow[] {
  return byLandUseClass(stored).map((row) => ({
    recordId: row.id,
    class: row.class,
    areaHa: row.areaHa,
  }));
}

export function totalHaOf(rows: readonly TypedRow[]): number {
  return totalHa(rows.filter((row): row is LandUseRow => typeof row.areaHa === 'number'));
}

/** What the other rows leave of the stand for the one at `index`; undefined if that is nothing. */
export function fittingAreaHa(
  stand: Stand,
  rows: readonly TypedRow[],
  index: number,
): number | undefined {
  const rest = round(stand.areaHa - totalHaOf(rows.filter((_, other) => other !== index)), 2);
  return rest > 0 ? rest : undefined;
}

/** A row of the first unused class, with the area that is left. */
export function newRowBeside(stand: Stand, rows: readonly TypedRow[]): TypedRow {
  const unused = LAND_USE_CLASSES.find((each) => rows.every((row) => row.class !== each));
  return {
    recordId: null,
    class: unused ?? 'other',
    areaHa: fittingAreaHa(stand, rows, rows.length) ?? null,
  };
}

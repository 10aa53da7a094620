import { z } from 'zod';

import { boxAround, isTooWide } from '@/domain/geometry/box';

import { labelSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable } from './field-spec';
import { LIMITS } from './limits';
import { positionSchema } from './polygon';

// prettier-ignore
export const LINE_KINDS = ['road', 'track', 'ditch', 'stream', 'powerLine', 'propertyBoundary'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

/** A closed line repeats its first position last. */
const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z
    .array(positionSchema)
    .min(2)
    .max(LIMITS.cornersPerLine, `A line may have at most ${LIMITS.cornersPerLine} corners`)
    .refine(
      (all) => all.some(([lon, lat]) => lon !== all[0][0] || lat !== all[0][1]),
      'A line needs 2 different corners',
    )
    .refine(
      (all) => !isTooWide(boxAround(all)),
      `A line may be at most ${LIMITS.standWidthKm} km across`,
    ),
});
export type LineString = z.infer<typeof lineStringSchema>;

export const PLAN_LINE_FIELDS = {
  planId: field.planId,
  kind: field.choice(LINE_KINDS, 'lineKinds'),
  geometry: field.plain('outline', lineStringSchema),
  label: field.optional(field.text(labelSchema)),
} satisfies FieldTable;

export const planLineFieldsSchema = buildSchema(PLAN_LINE_FIELDS);
export type PlanLineFields = z.infer<typeof planLineFieldsSchema>;
export type PlanLine = PlanLineFields & RecordMeta;

import round from 'lodash/round';
import { z } from 'zod';

import { LIMITS, type NumberRange } from './limits';

export const idSchema = z.guid();
export const timestampSchema = z.iso.datetime({ offset: true });
export const labelSchema = z.string().trim().max(LIMITS.labelLength);
export const textSchema = z.string().max(LIMITS.textLength);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export function numberIn({ min, max, decimals }: NumberRange): z.ZodNumber {
  const bounded = z.number().min(min).max(max);
  if (decimals === undefined) return bounded;
  if (decimals === 0) return bounded.int();
  return bounded.refine(
    (value) => round(value, decimals) === value,
    `Too many decimals: expected at most ${decimals}`,
  );
}

/** What the server sets on every synced record. */
export const recordMetaSchema = z.object({
  id: idSchema,
  version: z.number().int().min(0),
  deleted: z.boolean(),
  updatedAt: timestampSchema,
});
export type RecordMeta = z.infer<typeof recordMetaSchema>;

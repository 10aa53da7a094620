import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { z } from 'zod';

import { ENTITIES, type Entity, type Payload } from './entities';
import { LIMITS } from './limits';

// A field that this version does not know is kept, as long as it is small and flat.
const unknownScalarSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const unknownValueSchema = z
  .union([
    unknownScalarSchema,
    z.array(unknownScalarSchema),
    z.record(z.string(), unknownScalarSchema),
  ])
  .refine((value) => JSON.stringify(value).length <= LIMITS.unknownFieldLength, 'Too long');

const PAYLOAD_SCHEMAS = mapValues(ENTITIES, ({ fields }) => {
  const whole = (fields as z.ZodObject).extend({ deleted: z.boolean().optional() });
  return {
    whole: whole.catchall(unknownValueSchema),
    partial: whole.partial().catchall(unknownValueSchema),
  };
});

/** Drops what only the server may set. */
export function writableFields(entity: Entity, fields: object): Payload {
  const derived = entity === 'stand' ? ['areaHa'] : [];
  return omit(fields as Payload, ['id', 'version', 'updatedAt', 'deletedWith', ...derived]);
}

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export type ParsedPayload = { readonly payload: Payload } | { readonly problem: string };

/** Checks and tidies a payload: whole for a new record, partial for one that exists. */
export function parsePayload(entity: Entity, input: Payload, existing?: object): ParsedPayload {
  const schemas = PAYLOAD_SCHEMAS[entity];
  const parsed = (existing ? schemas.partial : schemas.whole).safeParse(
    writableFields(entity, input),
  );
  if (!parsed.success) return { problem: describeIssues(parsed.error) };

  const unknown = Object.keys(writableFields(entity, { ...existing, ...parsed.data })).filter(
    (field) => !(field in schemas.whole.shape),
  );
  if (unknown.length > LIMITS.unknownFields) {
    return { problem: `A record may hold at most ${LIMITS.unknownFields} unknown fields` };
  }
  return { payload: parsed.data };
}

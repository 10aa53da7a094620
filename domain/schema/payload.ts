import mapValues from 'lodash/mapValues';
import size from 'lodash/size';
import { z } from 'zod';

import { ENTITIES, type Entity, type Payload } from './entities';
import { FIELD_TABLES } from './field-tables';
import { LIMITS } from './limits';
import {
  findUnknownValues,
  listRowFields,
  listRows,
  pickUnknownKeys,
  type UnknownValue,
} from './unknown-values';

// What this version does not know is kept, as long as it is small: a value, a flat object,
// or a list of those.
const scalarSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const flatSchema = z.union([scalarSchema, z.record(z.string(), scalarSchema)]);
const unknownFieldSchema = z
  .union([flatSchema, z.array(flatSchema)], 'An unknown field may not be nested this deep')
  .refine((value) => JSON.stringify(value).length <= LIMITS.unknownFieldLength, 'Too long');

const PAYLOAD_SCHEMAS = mapValues(ENTITIES, ({ fields }) => {
  const whole = (fields as z.ZodObject).extend({ deleted: z.boolean().optional() }).loose();
  return { whole, partial: whole.partial() };
});

export const SET_BY_SERVER = new Set(['id', 'version', 'updatedAt', 'updatedBy', 'deletedWith']);

const isWritable = (entity: Entity, name: string): boolean =>
  !SET_BY_SERVER.has(name) && !(entity === 'stand' && name === 'areaHa');

/** Drops what only the server may set. */
export function writableFields(entity: Entity, fields: object): Payload {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => isWritable(entity, name)));
}

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

interface Source {
  readonly entity: Entity;
  readonly record: object;
}

export type ParsedPayload = { readonly payload: Payload } | { readonly problem: string };

/**
 * Checks and tidies the fields that this version knows: whole for a new record, partial for one
 * that exists. All else passes, since on a device it can only have come from the server.
 */
export function parseKnownFields(entity: Entity, input: Payload, existing?: object): ParsedPayload {
  const { whole, partial } = PAYLOAD_SCHEMAS[entity];
  const parsed = (existing ? partial : whole).safeParse(writableFields(entity, input));
  return parsed.success ? { payload: parsed.data } : { problem: describeIssues(parsed.error) };
}

function findOversized(entity: Entity, payload: Payload, existing?: object): string | undefined {
  const table = FIELD_TABLES[entity];
  const own = pickUnknownFields(entity, payload);
  const all = size(own) > 0 ? { ...pickUnknownFields(entity, existing ?? {}), ...own } : own;
  if (size(all) > LIMITS.unknownFields) {
    return `A record may hold at most ${LIMITS.unknownFields} unknown fields`;
  }
  const inRows = listRowFields(table)
    .filter(([name]) => payload[name])
    .map(([name, { row }]) => [
      name,
      listRows(payload[name]).map((each) => pickUnknownKeys(row, each)),
    ]);
  for (const [name, value] of [...Object.entries(own), ...inRows]) {
    const { error } = unknownFieldSchema.safeParse(value);
    if (error) return `${name}: ${describeIssues(error)}`;
  }
  return undefined;
}

/** The fields of a record that this version does not know. */
export function pickUnknownFields(entity: Entity, fields: object): Payload {
  const isUnknown = ([name]: [string, unknown]): boolean =>
    !Object.hasOwn(FIELD_TABLES[entity], name) && name !== 'deleted' && isWritable(entity, name);
  return Object.fromEntries(Object.entries(fields).filter(isUnknown));
}

/** An unknown value of a choice is more likely a slip than news, unless it is held already. */
function findStrayValue(
  entity: Entity,
  payload: Payload,
  held: readonly Source[],
): string | undefined {
  const isHeld = ({ spec, value }: UnknownValue): boolean =>
    held
      .flatMap((each) => findUnknownValues(FIELD_TABLES[each.entity], each.record))
      .some((other) => other.spec.values === spec.values && other.value === value);
  const stray = findUnknownValues(FIELD_TABLES[entity], payload).find((each) => !isHeld(each));
  return stray && `${stray.path}: expected one of ${stray.spec.values.join(', ')}`;
}

/** Checks and tidies a payload from outside. It may pass on the unknown values of `sources`. */
export function parsePayload(
  entity: Entity,
  input: Payload,
  existing?: object,
  sources: readonly Source[] = [],
): ParsedPayload {
  const parsed = parseKnownFields(entity, input, existing);
  if ('problem' in parsed) return parsed;
  const problem =
    findStrayValue(entity, parsed.payload, [{ entity, record: existing ?? {} }, ...sources]) ??
    findOversized(entity, parsed.payload, existing);
  return problem ? { problem } : parsed;
}

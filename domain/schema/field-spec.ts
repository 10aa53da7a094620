import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { LIMITS } from './limits';

// prettier-ignore
export type Unit =
  'years' | 'm' | 'cm' | 'ha' | 'm2PerHa' | 'm3' | 'm3PerHa' | 'm3PerHaYear' |
  'perHa' | 'stems' | 'percent' | 'degrees';

export interface NumberRange {
  readonly min: number;
  readonly max: number;
  /** Most decimals allowed; any number of them when absent. */
  readonly decimals?: number;
}

interface NumberOptions extends NumberRange {
  readonly unit: Unit | null;
  /** Exactly this many on the sheet; as many as it has when absent. */
  readonly shownDecimals?: number;
  /** More is possible, but is so often a slip that the planner is asked. */
  readonly usualMax?: number;
}

interface TextOptions {
  /** Typed in capitals, with no spelling help. */
  readonly isCode?: boolean;
  /** The planner is asked before any other text is stored. */
  readonly usualPattern?: RegExp;
}

interface Spec<Kind extends string> {
  readonly kind: Kind;
  readonly schema: z.ZodType;
}

export interface NumberSpec extends Spec<'number'>, NumberOptions {}
export interface TextSpec extends Spec<'text'>, TextOptions {}
export interface ChoiceSpec extends Spec<'choice'> {
  /** Those that this version knows. */
  readonly values: readonly (string | number)[];
  /** The list in `terms` that names the values; null for codes, which are shown as they are. */
  readonly names: string | null;
}
export interface RowsSpec extends Spec<'rows'> {
  readonly row: FieldTable;
  /** The row's field that no two rows share, if there is one. */
  readonly key?: string;
}

/** A `link` names the record's stand or target. A `hidden` field is never shown to planners. */
type PlainKind = 'date' | 'outline' | 'coordinate' | 'link' | 'hidden';

export type FieldSpec = NumberSpec | TextSpec | ChoiceSpec | RowsSpec | Spec<PlainKind>;
export type FieldTable = Readonly<Record<string, FieldSpec>>;

type Typed<Base, Schema> = Omit<Base, 'schema'> & { readonly schema: Schema };
type Shape<Table extends FieldTable> = { -readonly [Name in keyof Table]: Table[Name]['schema'] };
type Optional<Schema extends z.ZodType> = z.ZodOptional<z.ZodNullable<Schema>>;
export type Values<Table extends FieldTable> = z.infer<z.ZodObject<Shape<Table>>>;

/** The schema of a record that has the table's fields. */
export function buildSchema<Table extends FieldTable>(table: Table): z.ZodObject<Shape<Table>> {
  return z.object(mapValues(table, 'schema') as Shape<Table>);
}

function number(options: NumberOptions): Typed<NumberSpec, z.ZodNumber> {
  const { min, max, decimals } = options;
  let schema = z.number().min(min).max(max);
  if (decimals === 0) schema = schema.int();
  if (decimals) {
    schema = schema.refine(
      (value) => round(value, decimals) === value,
      `Too many decimals: expected at most ${decimals}`,
    );
  }
  return { kind: 'number', ...options, schema };
}

function text(schema: z.ZodString, options?: TextOptions): Typed<TextSpec, z.ZodString> {
  return { kind: 'text', ...options, schema };
}

/**
 * The schema is open, so that a value from a newer release passes through forms and commands as
 * it is. `findUnknownValues` tells such values from the known ones.
 */
function choice<const Value extends string | number, const Names extends string | null>(
  values: readonly Value[],
  names: Names,
): { kind: 'choice'; values: readonly Value[]; names: Names; schema: z.ZodType<Value> } {
  const open =
    typeof values[0] === 'number' ? z.number() : z.string().min(1).max(LIMITS.labelLength);
  const schema = (open as z.ZodType).meta({ enum: [...values] }) as z.ZodType<Value>;
  return { kind: 'choice', values, names, schema };
}

type RowList<Row extends FieldTable> = z.ZodArray<z.ZodObject<Shape<Row>>>;

/** A list of flat rows. Keys that this version does not know stay in them. */
function rows<Row extends FieldTable>(
  row: Row,
  { key, check }: { key?: keyof Row & string; check?: (list: RowList<Row>) => RowList<Row> } = {},
): { kind: 'rows'; row: Row; key?: string; schema: RowList<Row> } {
  let schema = z.array(buildSchema(row).loose()) as unknown as RowList<Row>;
  if (key) {
    schema = schema.refine(
      (list: Record<string, unknown>[]) =>
        new Set(list.map((each) => each[key])).size === list.length,
      `A ${key} may appear only once`,
    );
  }
  return { kind: 'rows', row, key, schema: check?.(schema) ?? schema };
}

function plain<Kind extends PlainKind, Schema extends z.ZodType>(
  kind: Kind,
  schema: Schema,
): Typed<Spec<Kind>, Schema> {
  return { kind, schema };
}

/** May be left out or null, which both mean unknown. */
function optional<Base extends FieldSpec>(spec: Base): Typed<Base, Optional<Base['schema']>> {
  return { ...spec, schema: spec.schema.nullish() };
}

/** A number that may be unknown. */
function figure(options: NumberOptions): Typed<NumberSpec, Optional<z.ZodNumber>> {
  return optional(number(options));
}

/** What field tables are written with. */
export const field = {
  number,
  text,
  choice,
  rows,
  plain,
  optional,
  figure,
  date: plain('date', timestampSchema),
  link: plain('link', idSchema),
  planId: plain('hidden', idSchema),
  latitude: plain('coordinate', z.number().min(-90).max(90)),
  longitude: plain('coordinate', z.number().min(-180).max(180)),
};

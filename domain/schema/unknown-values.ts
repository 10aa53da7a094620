import isPlainObject from 'lodash/isPlainObject';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';

import type { ChoiceSpec, FieldTable, RowsSpec } from './field-spec';

// A newer release may add fields, values of a choice, and keys in a list's rows. All three are
// kept, shown as they came, and never rewritten.

type Fields = Record<string, unknown>;

/** The known values in their order, then the unknown ones among `held`, alphabetically. */
export function withUnknown<Value>(known: readonly Value[], held: readonly Value[]): Value[] {
  return union(known, held.filter((value) => value !== null && value !== undefined).sort());
}

export function pickUnknownKeys(table: FieldTable, fields: object): Fields {
  return pickBy(fields as Fields, (_, name) => !Object.hasOwn(table, name));
}

export const listRowFields = memoize((table: FieldTable): readonly [string, RowsSpec][] =>
  Object.entries(table).flatMap(([name, spec]) => (spec.kind === 'rows' ? [[name, spec]] : [])),
);

export function listRows(value: unknown): Fields[] {
  return Array.isArray(value) ? value.filter(isPlainObject) : [];
}

export interface UnknownValue {
  readonly path: string;
  readonly spec: ChoiceSpec;
  readonly value: unknown;
}

/** The values of choices, in rows too, that this version does not know. */
export function findUnknownValues(table: FieldTable, fields: object): UnknownValue[] {
  return Object.entries(fields).flatMap(([name, value]) => {
    const spec = Object.hasOwn(table, name) ? table[name] : undefined;
    if (spec?.kind === 'rows') {
      return listRows(value).flatMap((row, index) =>
        findUnknownValues(spec.row, row).map((found) => ({
          ...found,
          path: `${name}.${index}.${found.path}`,
        })),
      );
    }
    const isUnknown =
      spec?.kind === 'choice' && (value ?? null) !== null && !spec.values.includes(value);
    return isUnknown ? [{ path: name, spec, value }] : [];
  });
}

/** The payload, with the unknown keys of each held row put back in the row that replaces it. */
export function keepUnknownKeys(table: FieldTable, held: object, payload: Fields): Fields {
  const kept = { ...payload };
  for (const [name, { row, key }] of listRowFields(table)) {
    if (!key || !Array.isArray(payload[name])) continue;
    const before = listRows((held as Fields)[name]);
    kept[name] = listRows(payload[name]).map((each) => ({
      ...each,
      ...pickUnknownKeys(row, { ...before.find((old) => old[key] === each[key]), ...each }),
    }));
  }
  return kept;
}

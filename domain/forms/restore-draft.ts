import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import union from 'lodash/union';

type Values = Readonly<Record<string, unknown>>;

/** What a form showed when it opened, and what the planner had made of it. */
export interface FormContent {
  readonly initial: Values;
  readonly values: Values;
  /** From an earlier time that it was restored. */
  readonly hasClash?: boolean;
}

export interface Restored {
  readonly values: Values;
  /** Whether something that the planner changed has also been changed in the plan since. */
  readonly hasClash: boolean;
}

interface Options {
  /** False for a form that starts from settings and the clock: those are part of its draft. */
  readonly showsRecords: boolean;
  /** Fields about other records, where a newer saved value outranks the draft. */
  readonly yielding?: readonly string[];
}

interface Row {
  readonly recordId: string | null;
}

const isValues = (value: unknown): value is Values => isPlainObject(value);
const isSame = (a: unknown, b: unknown): boolean => isEqual(a ?? null, b ?? null);
const isRows = (value: unknown): value is Row[] =>
  Array.isArray(value) && value.every((row) => isValues(row) && 'recordId' in row);

function fillIn(typed: unknown, now: unknown): unknown {
  if (!isValues(typed) || !isValues(now)) return typed === undefined ? now : typed;
  const keys = union(Object.keys(now), Object.keys(typed));
  return Object.fromEntries(keys.map((key) => [key, fillIn(typed[key], now[key])]));
}

/**
 * Lays a draft over what its form would open with now. Only what the planner changed comes from
 * the draft, so that no old figure is shown, or saved, as a current one.
 */
export function restoreDraft(
  draft: FormContent,
  current: Values,
  { showsRecords, yielding = [] }: Options,
): Restored {
  if (!showsRecords) return { values: fillIn(draft.values, current) as Values, hasClash: false };
  let hasClash = !!draft.hasClash;

  function mergeRows(was: Row[], typed: Row[], now: Row[], yields: boolean): unknown[] {
    const ids = union([...now, ...was].map((row) => row.recordId));
    const stored = ids.map((id) => {
      const [a, b, c] = [was, typed, now].map((rows) => rows.find((row) => row.recordId === id));
      // A row that is gone from the plan comes back as a new one, if the planner had changed it.
      const row = merge(a, b, c, yields) as Row | undefined;
      return row && !c ? { ...row, recordId: null } : row;
    });
    return [...stored.filter(Boolean), ...typed.filter((row) => row.recordId === null)];
  }

  function merge(was: unknown, typed: unknown, now: unknown, yields: boolean): unknown {
    if (isSame(typed, was)) return now;
    if (isSame(now, was)) return typed;
    if (isRows(was) && isRows(typed) && isRows(now)) return mergeRows(was, typed, now, yields);
    if (isValues(was) && isValues(typed) && isValues(now)) {
      const merged = union(Object.keys(now), Object.keys(typed)).map((key): [string, unknown] => [
        key,
        merge(was[key], typed[key], now[key], yields || yielding.includes(key)),
      ]);
      return Object.fromEntries(merged.filter(([key, value]) => key in now || value !== undefined));
    }
    if (yields || isSame(typed, now)) return now;
    hasClash = true;
    return typed;
  }

  const merged = merge(draft.initial, draft.values, current, false);
  return { values: fillIn(merged, current) as Values, hasClash };
}

import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import { largestRemainder } from '@/domain/rules/largest-remainder';
import { roundCleanly } from '@/domain/rules/round-cleanly';

/** What one stand adds to one row. A null key is "not recorded". */
export interface Part<Key> {
  readonly key: Key | null;
  readonly standId: string;
  readonly amount: number;
}

export interface Share<Key> {
  readonly key: Key | null;
  readonly standIds: readonly string[];
  readonly amount: number;
  /** With one decimal, since 4.6 and 5 differ to a certified estate. The rows total 100. */
  readonly pct: number;
}

export interface RowOrder<Key> {
  readonly keys: readonly Key[];
  /** Whether a key that no stand has still gets a row. */
  readonly keepsEmpty: boolean;
}

const toWeight = (amount: number): number => Math.round(amount * 100);

/** Rounds amounts so that they add up to their rounded total. */
export function roundTogether(amounts: readonly number[], decimals: number): number[] {
  const total = roundCleanly(sum(amounts) * 10 ** decimals, 0);
  return largestRemainder(amounts.map(toWeight), total).map((units) => units / 10 ** decimals);
}

/** Sums parts by key: in the given order, then a newer server's keys, then "not recorded". */
export function divide<Key>(
  parts: readonly Part<Key>[],
  { keys, keepsEmpty }: RowOrder<Key>,
  decimals: number,
): Share<Key>[] {
  const byKey = new Map<Key | null, Part<Key>[]>();
  for (const part of parts) {
    if (!byKey.has(part.key)) byKey.set(part.key, []);
    byKey.get(part.key)?.push(part);
  }
  const held = [...byKey.keys()].filter((key) => key !== null);
  const rows = [...union(keys, held), null]
    .filter((key) => byKey.has(key) || (keepsEmpty && key !== null))
    .map((key) => ({ key, own: byKey.get(key) ?? [] }));
  const exact = rows.map(({ own }) => sumBy(own, 'amount'));
  const amounts = roundTogether(exact, decimals);
  const tenths = largestRemainder(exact.map(toWeight), 1000);
  return rows.map(({ key, own }, index) => ({
    key,
    standIds: uniq(own.map(({ standId }) => standId)),
    amount: amounts[index],
    pct: tenths[index] / 10,
  }));
}

import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { speciesMixOf } from '@/domain/rules/species-mix';
import type { Species } from '@/domain/schema/species';
import type { SpeciesShare } from '@/domain/schema/stand';

import { shareCell } from './cells';
import { DOUBTS, type Doubt } from './doubts';
import type { Row } from './read-cells';

/** How a whole file writes its species. */
export interface SpeciesScale {
  /** What a row's shares should total: 1, 10 or 100. */
  readonly total: number;
  /** Columns of no known name that fill the gap to that total. */
  readonly unreadColumns: readonly string[];
}

/** Rounding each share on its own moves the total this much. One missing tenth is more. */
const SLACK = 0.0201;

const totalOf = ({ shares }: Row): number => sumBy(shares, 'amount');
const meets = (total: number, whole: number): boolean => Math.abs(total / whole - 1) <= SLACK;
const isMostly = <Item>(items: readonly Item[], test: (item: Item) => boolean): boolean =>
  items.filter(test).length > items.length / 2;

function amountIn({ properties }: Row, column: string): number {
  return properties[column] ? (shareCell.safeParse(properties[column]).data ?? 0) : 0;
}

/** Decided once, since a row that totals 10 in a file of percentages has lost nine tenths. */
export function findSpeciesScale(rows: readonly Row[], ignored: readonly string[]): SpeciesScale {
  const totals = rows.map(totalOf).filter((total) => total > 0);
  const total =
    [1, 10].find((whole) => isMostly(totals, (each) => each <= whole * (1 + SLACK))) ?? 100;
  const short = totals.length > 0 ? rows.filter((row) => !meets(totalOf(row), total)) : [];
  const fillsGaps = (column: string): boolean => {
    const filled = short.filter((row) => meets(totalOf(row) + amountIn(row, column), total));
    return (
      filled.length > 0 &&
      filled.length > rows.filter((row) => amountIn(row, column) > 0).length / 2
    );
  };
  return { total, unreadColumns: ignored.filter(fillsGaps) };
}

export function readMix(row: Row, scale: SpeciesScale): { mix: SpeciesShare[]; doubts: Doubt[] } {
  if (row.values.speciesMix) return { mix: row.values.speciesMix, doubts: [] };
  const shares = row.shares.filter(({ amount }) => amount > 0);
  const amounts: Partial<Record<Species, number>> = {};
  for (const { species, amount } of shares) {
    amounts[species] = (amounts[species] ?? 0) + Math.round(amount * 100);
  }
  const doubts = scale.unreadColumns
    .filter((column) => amountIn(row, column) > 0)
    .map((column) => DOUBTS.unreadSpecies(`${column} ${row.properties[column]}`));
  if (shares.length > 0 && !meets(totalOf(row), scale.total)) {
    const listed = shares.map(({ column, amount }) => `${column} ${amount}`).join(', ');
    doubts.unshift(DOUBTS.speciesTotal(listed, round(totalOf(row), 2), scale.total));
  }
  return { mix: speciesMixOf(amounts), doubts };
}

import sum from 'lodash/sum';

import type { LandUseArea } from '@/domain/schema/land-use';
import { largestRemainder } from './largest-remainder';

/** A stand or a land-use row. */
interface Sized {
  readonly areaHa: number;
}

/** Sums are made in ares, hundredths of a hectare, where they are exact. */
const ares = ({ areaHa }: Sized): number => Math.round(areaHa * 100);
const hectares = (wholeAres: number): number => wholeAres / 100;

/** The hectares by which the stand exceeds its rows; undefined when within ±0.01. */
export function landUseMismatch(stand: Sized, rows: readonly Sized[]): number | undefined {
  const missing = ares(stand) - sum(rows.map(ares));
  return Math.abs(missing) > 1 ? hectares(missing) : undefined;
}

export function totalHa(rows: readonly Sized[]): number {
  return hectares(sum(rows.map(ares)));
}

/** The rows' hectares, changed in proportion so that they total `areaHa`. */
export function scaledToHa(rows: readonly Sized[], areaHa: number): number[] {
  return largestRemainder(rows.map(ares), ares({ areaHa })).map(hectares);
}

/**
 * The rows' hectares with a difference added. Productive forest takes it if there is enough, and
 * otherwise all rows change in proportion, so that a mire that grows is still a mire.
 */
export function resizedHa(rows: readonly LandUseArea[], differenceHa: number): number[] {
  const added = (row: Sized): number => Math.max(totalHa([row, { areaHa: differenceHa }]), 0);
  const taker =
    totalHa(rows) === 0
      ? rows[0]
      : rows.find((row) => row.class === 'productiveForest' && row.areaHa > 0 && added(row) > 0);
  if (!taker) return scaledToHa(rows, added({ areaHa: totalHa(rows) }));
  return rows.map((row) => (row === taker ? added(row) : row.areaHa));
}

/**
 * Each row's hectares in each part of a split stand. Rows that added up do so in every part;
 * rows that did not keep their total, since only the planner knows what is missing.
 */
export function shareLandUse(
  stand: Sized,
  rows: readonly Sized[],
  [keptHa, ...newHa]: readonly number[],
): number[][] {
  const addsUp = landUseMismatch(stand, rows) === undefined;
  const coverage = addsUp ? 1 : totalHa(rows) / (keptHa + sum(newHa)) || 0;
  let left = rows;
  const given = newHa.map((partHa) => {
    const part = scaledToHa(totalHa(left) > 0 ? left : rows, partHa * coverage);
    left = left.map((row, index) => ({
      areaHa: Math.max(totalHa([row, { areaHa: -part[index] }]), 0),
    }));
    return part;
  });
  return [scaledToHa(totalHa(left) > 0 ? left : rows, addsUp ? keptHa : totalHa(left)), ...given];
}

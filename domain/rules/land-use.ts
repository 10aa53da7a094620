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

/** The productive-forest row with a difference added, if there is one that can take it. */
export function productiveRowTaking(
  rows: readonly LandUseArea[],
  differenceHa: number,
): LandUseArea | undefined {
  return rows
    .filter((row) => row.class === 'productiveForest')
    .map((row) => ({ ...row, areaHa: totalHa([row, { areaHa: differenceHa }]) }))
    .find((row) => row.areaHa >= 0);
}

/**
 * Each row's hectares in the two parts of a split stand. Rows that added up do so in both parts;
 * rows that did not keep their total, since only the planner knows what is missing.
 */
export function shareLandUse(
  stand: Sized,
  rows: readonly Sized[],
  [keptHa, newHa]: readonly [number, number],
): { kept: number[]; given: number[] } {
  const addsUp = landUseMismatch(stand, rows) === undefined;
  const given = scaledToHa(rows, addsUp ? newHa : (totalHa(rows) * newHa) / (keptHa + newHa) || 0);
  const left = rows.map((row, index) => ({
    areaHa: Math.max(totalHa([row, { areaHa: -given[index] }]), 0),
  }));
  return { kept: scaledToHa(left, addsUp ? keptHa : totalHa(left)), given };
}

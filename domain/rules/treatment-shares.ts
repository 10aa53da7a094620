import mapValues from 'lodash/mapValues';
import zipObject from 'lodash/zipObject';

import { TREATMENT_FIELDS, type Treatment } from '@/domain/schema/treatment';
import { largestRemainder } from './largest-remainder';
import { shareTotal } from './treatment-rules';

const { min: LEAST_PCT, max: WHOLE_PCT } = TREATMENT_FIELDS.areaSharePct;

/** Area shares by treatment id. */
export type Shares = Readonly<Record<string, number>>;

/** The treatments that hold a part of the stand. "No action" holds none: it gives way. */
export function shareHolders(treatments: readonly Treatment[]): Treatment[] {
  return treatments.filter((treatment) => treatment.category !== 'noAction');
}

/** Where a new treatment starts: what is left, or an even part of a stand that is full. */
export function startingShare(others: readonly Treatment[]): number {
  const holders = shareHolders(others);
  const leftPct = WHOLE_PCT - shareTotal(holders);
  return leftPct >= LEAST_PCT ? leftPct : Math.ceil(WHOLE_PCT / (holders.length + 1));
}

export interface Fit {
  /** The wanted share, less only if the others could not otherwise keep 1% each. */
  readonly ownPct: number;
  readonly shares: Shares;
}

/** Lowers the others in proportion until the total is 100. Undefined if all are at 1% already. */
export function makeRoom(wantedPct: number, others: readonly Treatment[]): Fit | undefined {
  const reservedPct = others.length * LEAST_PCT;
  const ownPct = Math.min(wantedPct, WHOLE_PCT - reservedPct);
  if (ownPct < LEAST_PCT) return undefined;
  const parts = largestRemainder(
    others.map((other) => other.areaSharePct - LEAST_PCT),
    WHOLE_PCT - ownPct - reservedPct,
  );
  const ids = others.map((other) => other.id);
  return { ownPct, shares: mapValues(zipObject(ids, parts), (part) => part + LEAST_PCT) };
}

import round from 'lodash/round';

/** Drops the noise of floating point first, which would turn 24.5 into 24.499999999999996. */
export function roundCleanly(value: number, decimals: number): number {
  return round(round(value, decimals + 6), decimals);
}

import type { Stand } from '@/domain/schema/stand';

/** One more than the highest number in use. "16b" counts as 16. */
export function nextStandNumber(stands: readonly Pick<Stand, 'number'>[]): string {
  const highest = stands
    .map(({ number }) => parseInt(number, 10))
    .filter((number) => Number.isSafeInteger(number + 1))
    .reduce((a, b) => Math.max(a, b), 0);
  return String(highest + 1);
}

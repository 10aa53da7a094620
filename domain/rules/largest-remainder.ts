import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

/**
 * Shares a whole `total` in proportion to whole-number `weights`, so that the parts add up to
 * it. On equal remainders the earlier weight gets the extra unit. All zeros give all zeros.
 */
export function largestRemainder(weights: readonly number[], total: number): number[] {
  const weightSum = sum(weights);
  if (weightSum === 0) return weights.map(() => 0);
  const parts = weights.map((weight) => Math.floor((weight * total) / weightSum));
  const byRemainder = sortBy(
    [...weights.keys()],
    (index) => -((weights[index] * total) % weightSum),
  );
  for (const index of byRemainder.slice(0, total - sum(parts))) parts[index] += 1;
  return parts;
}

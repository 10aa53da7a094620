import { orient2d } from 'robust-predicates';

import type { Position } from '@/domain/schema/polygon';

/** Positive when `point` lies left of the line from `a` to `b`, zero when on it. Exact. */
export function sideOf(a: Position, b: Position, point: Position): number {
  return -orient2d(a[0], a[1], b[0], b[1], point[0], point[1]);
}

export function samePosition(a: Position, b: Position): boolean {
  return a[0] === b[0] && a[1] === b[1];
}

export function keyOf(position: Position): string {
  return `${position[0]},${position[1]}`;
}

export function pointBetween(a: Position, b: Position, fraction: number): Position {
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction];
}

/** Where the segments a–b and c–d pass through each other. Touching does not count. */
export function crossingOf(
  a: Position,
  b: Position,
  c: Position,
  d: Position,
): Position | undefined {
  const sideA = sideOf(c, d, a);
  const sideB = sideOf(c, d, b);
  if (sideA * sideB >= 0 || sideOf(a, b, c) * sideOf(a, b, d) >= 0) return undefined;
  return pointBetween(a, b, sideA / (sideA - sideB));
}

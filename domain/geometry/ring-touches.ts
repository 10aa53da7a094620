import type { Position } from '@/domain/schema/polygon';
import { sideOf } from './segment';

/** One ring's way through a point. */
export interface Passage {
  readonly ring: number;
  readonly from: Position;
  readonly to: Position;
}

/** West to east, and south to north on a meridian. */
export function comparePositions(a: Position, b: Position): number {
  return a[0] - b[0] || a[1] - b[1];
}

/** Whether rings that meet at a point cross there, or leave it along the same line. */
function tangle(at: Position, passages: readonly Passage[]): boolean {
  const half = (end: Position): number => Math.sign(comparePositions(end, at));
  const byAngle = (a: { end: Position }, b: { end: Position }): number =>
    half(a.end) - half(b.end) || sideOf(at, a.end, b.end);
  const arms = passages
    .flatMap(({ ring, from, to }) => [from, to].map((end) => ({ ring, end })))
    .sort(byAngle);
  if (arms.some((arm, index) => index > 0 && byAngle(arms[index - 1], arm) === 0)) return true;

  // Going round the point, rings that only touch open and close like brackets.
  const open: number[] = [];
  for (const { ring } of arms) {
    if (open.at(-1) === ring) open.pop();
    else open.push(ring);
  }
  return open.length > 0;
}

/**
 * Judges the points where a polygon's rings meet. A hole may touch the shell or another hole,
 * but a chain of touches that returns to a ring pinches the polygon in two.
 */
export class RingTouches {
  private readonly joinedTo = new Map<number, number>();

  /** Records a meeting, and says whether the polygon is still sound. */
  admit(at: Position, passages: readonly Passage[]): boolean {
    const groups = new Set(passages.map(({ ring }) => this.groupOf(ring)));
    if (groups.size < passages.length || tangle(at, passages)) return false;
    const [first, ...others] = groups;
    for (const group of others) this.joinedTo.set(group, first);
    return true;
  }

  private groupOf(ring: number): number {
    const chain: number[] = [];
    let group = ring;
    for (let next; (next = this.joinedTo.get(group)) !== undefined; group = next) chain.push(group);
    for (const member of chain) this.joinedTo.set(member, group);
    return group;
  }
}

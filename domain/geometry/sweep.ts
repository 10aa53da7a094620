import type { Position, Ring } from '@/domain/schema/polygon';
import { comparePositions, RingTouches, type Passage } from './ring-touches';
import { crossingOf, samePosition, sideOf } from './segment';

export interface RingFault {
  readonly fault: 'selfIntersection' | 'holeOutside';
  readonly at: Position;
}

/** An edge with its western end first. */
interface Span extends Passage {
  /** Whether its ring runs the same way. */
  readonly eastward: boolean;
}

/** A corner, with the ones before and after it. */
interface Corner extends Passage {
  readonly at: Position;
}

/** From west to east. */
function listCorners(rings: readonly Ring[]): Corner[] {
  const corners: Corner[] = [];
  rings.forEach((positions, ring) => {
    for (let index = 0, count = positions.length - 1; index < count; index++) {
      const from = positions[(index || count) - 1];
      corners.push({ ring, from, to: positions[index + 1], at: positions[index] });
    }
  });
  return corners.sort((a, b) => comparePositions(a.at, b.at));
}

function crossing(a: Span | undefined, b: Span | undefined): Position | undefined {
  return a && b && crossingOf(a.from, a.to, b.from, b.to);
}

/** For spans that leave one point. */
const southToNorth = (a: Span, b: Span): number => sideOf(b.from, b.to, a.to);

/**
 * A meridian that moves east over the rings (the Shamos–Hoey sweep). Edges can only cross after
 * they have become neighbours on it, so each is compared with just those two.
 */
class Sweep {
  strayHole?: Position;
  /** The spans on the meridian, from south to north. */
  private readonly open: Span[] = [];
  private readonly touches = new RingTouches();
  private readonly anticlockwise: boolean[] = [];

  /** Moves past the corners of one position, and returns the place of any crossing that shows. */
  pass(corners: readonly Corner[]): Position | undefined {
    const { open } = this;
    const { at } = corners[0];
    const start = this.countSouthOf(at);
    const onward: Span[] = [];
    let end = start;
    for (; end < open.length && sideOf(open[end].from, open[end].to, at) === 0; end++) {
      if (!samePosition(open[end].to, at)) onward.push(open[end]);
    }
    const south = start > 0 ? open[start - 1] : undefined;
    const north = end < open.length ? open[end] : undefined;
    const ahead = end > start ? crossing(south, north) : undefined;
    if (ahead) return ahead;
    const isMeeting = corners.length + onward.length > 1;
    if (isMeeting && !this.touches.admit(at, [...corners, ...onward])) return at;

    for (const { ring, from, to } of corners) {
      if (comparePositions(at, from) < 0)
        onward.push({ ring, from: at, to: from, eastward: false });
      if (comparePositions(at, to) < 0) onward.push({ ring, from: at, to, eastward: true });
    }
    if (onward.length > 1) onward.sort(southToNorth);
    let below = south;
    for (const span of onward) {
      // Two edges that leave along one line.
      if (below !== south && southToNorth(span, below!) === 0) return at;
      const found = crossing(span, below) ?? crossing(span, north);
      if (found) return found;
      if (this.anticlockwise[span.ring] === undefined) this.enterRing(span, below);
      below = span;
    }
    // Most corners only hand one edge over to the next.
    if (onward.length === 1 && end === start + 1) open[start] = onward[0];
    else open.splice(start, end - start, ...onward);
    return undefined;
  }

  private countSouthOf(position: Position): number {
    let low = 0;
    for (let high = this.open.length; low < high;) {
      const middle = (low + high) >> 1;
      const { from, to } = this.open[middle];
      if (sideOf(from, to, position) > 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** A ring's first edge tells which way it turns, and the edge south of it what it lies in. */
  private enterRing(first: Span, south: Span | undefined): void {
    this.anticlockwise[first.ring] = first.eastward;
    if (first.ring > 0 && !(south && this.hasInsideToTheNorth(south))) {
      this.strayHole ??= first.from;
    }
  }

  private hasInsideToTheNorth({ ring, eastward }: Span): boolean {
    return (eastward === this.anticlockwise[ring]) === (ring === 0);
  }
}

/**
 * Whether closed rings without repeated points make a valid polygon in the sense of OGC Simple
 * Features. Exact, with O(n log n) comparisons for any shape.
 */
export function findRingFault(rings: readonly Ring[]): RingFault | undefined {
  const sweep = new Sweep();
  const corners = listCorners(rings);
  for (let first = 0, next = 1; first < corners.length; first = next++) {
    while (next < corners.length && samePosition(corners[next].at, corners[first].at)) next++;
    const at = sweep.pass(corners.slice(first, next));
    if (at) return { fault: 'selfIntersection', at };
  }
  return sweep.strayHole && { fault: 'holeOutside', at: sweep.strayHole };
}

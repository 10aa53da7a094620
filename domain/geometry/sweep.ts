import { SplayTreeSet } from 'splaytree-ts';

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

interface Corner {
  readonly at: Position;
  readonly ring: number;
  readonly spans: readonly [Span, Span];
}

/** The side of `span` on which `later`, which starts no further west, sets out. */
function sideOfLater(span: Span, later: Span): number {
  return sideOf(span.from, span.to, later.from) || sideOf(span.from, span.to, later.to);
}

function southToNorth(a: Span, b: Span): number {
  if (a === b) return 0;
  return comparePositions(a.from, b.from) > 0 ? sideOfLater(b, a) : -sideOfLater(a, b);
}

/** The rings' corners from west to east, those at one position together. */
function stopsOf(rings: readonly Ring[]): Corner[][] {
  const corners = rings.flatMap((positions, ring) => {
    const spans = positions.slice(1).map((next, index): Span => {
      const at = positions[index];
      return comparePositions(at, next) < 0
        ? { ring, from: at, to: next, eastward: true }
        : { ring, from: next, to: at, eastward: false };
    });
    return spans.map((span, index): Corner => ({
      at: positions[index],
      ring,
      spans: [spans[(index || spans.length) - 1], span],
    }));
  });
  corners.sort((a, b) => comparePositions(a.at, b.at));
  const stops: Corner[][] = [];
  corners.forEach((corner, index) => {
    if (index > 0 && samePosition(corner.at, corners[index - 1].at)) {
      stops[stops.length - 1].push(corner);
    } else stops.push([corner]);
  });
  return stops;
}

function passageOf({ at, ring, spans }: Corner): Passage {
  const [from, to] = spans.map((span) => (samePosition(span.from, at) ? span.to : span.from));
  return { ring, from, to };
}

function crossing(a: Span | null, b: Span | null): Position | undefined {
  return a && b ? crossingOf(a.from, a.to, b.from, b.to) : undefined;
}

/**
 * A meridian that moves east over the rings (the Shamos–Hoey sweep). Edges can only cross after
 * they have become neighbours on it, so each is compared with just those two.
 */
class Sweep {
  strayHole?: Position;
  private readonly open = new SplayTreeSet<Span>(southToNorth);
  private readonly touches = new RingTouches();
  private readonly anticlockwise = new Map<number, boolean>();

  /** Moves past one position, and returns the place of a crossing if that reveals one. */
  pass(corners: readonly Corner[]): Position | undefined {
    const { at } = corners[0];
    const starting: Span[] = [];
    for (const corner of corners) {
      for (const span of corner.spans) {
        if (samePosition(span.from, at)) starting.push(span);
        else {
          this.open.delete(span);
          const found = crossing(this.open.lastBefore(span), this.open.firstAfter(span));
          if (found) return found;
        }
      }
    }

    const through = this.open.lookup({ ring: -1, from: at, to: at, eastward: true });
    if (through || corners.length > 1) {
      const passages = corners.map(passageOf);
      if (!this.touches.admit(at, through ? [...passages, through] : passages)) return at;
    }

    for (const span of starting.sort(southToNorth)) {
      // Two edges that leave along one line compare as equal, and the second is not added.
      if (this.open.addAndReturn(span) !== span) return at;
      const south = this.open.lastBefore(span);
      const found = crossing(span, south) ?? crossing(span, this.open.firstAfter(span));
      if (found) return found;
      if (!this.anticlockwise.has(span.ring)) this.enterRing(span, south);
    }
    return undefined;
  }

  /** A ring's first edge tells which way it turns, and the edge south of it what it lies in. */
  private enterRing(first: Span, south: Span | null): void {
    this.anticlockwise.set(first.ring, first.eastward);
    if (first.ring > 0 && !(south && this.hasInsideToTheNorth(south))) {
      this.strayHole ??= first.from;
    }
  }

  private hasInsideToTheNorth({ ring, eastward }: Span): boolean {
    return (eastward === this.anticlockwise.get(ring)) === (ring === 0);
  }
}

/**
 * Whether closed rings without repeated points make a valid polygon in the sense of OGC Simple
 * Features. Exact, and O(n log n) for any shape.
 */
export function findRingFault(rings: readonly Ring[]): RingFault | undefined {
  const sweep = new Sweep();
  for (const corners of stopsOf(rings)) {
    const at = sweep.pass(corners);
    if (at) return { fault: 'selfIntersection', at };
  }
  return sweep.strayHole && { fault: 'holeOutside', at: sweep.strayHole };
}

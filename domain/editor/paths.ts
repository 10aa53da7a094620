import minBy from 'lodash/minBy';

import { polygonOf, ringThrough } from '@/domain/geometry/ring';
import { rulerAt } from '@/domain/geometry/ruler';
import type { Polygon, Position } from '@/domain/schema/polygon';

/** Corners in order. Unlike a ring, it does not repeat its first corner at the end. */
export type Path = readonly Position[];

/** Names a corner, or the edge that leaves it. */
export interface CornerIndex {
  /** 0 is the outline or the line; the rest are holes. */
  readonly ring: number;
  readonly index: number;
}

export interface Nearest {
  readonly corner: CornerIndex;
  readonly position: Position;
  readonly distanceM: number;
}

export const FEWEST_RING_CORNERS = 3;

export function pathsOfPolygon(polygon: Polygon): Path[] {
  return polygon.coordinates.map((ring) => ring.slice(0, -1));
}

export function polygonThrough(paths: readonly Path[]): Polygon {
  return polygonOf(paths.map(ringThrough));
}

/** Removing a corner from a hole that has only three removes the hole. */
export function isLastOfHole(paths: readonly Path[], { ring }: CornerIndex): boolean {
  return ring > 0 && paths[ring].length <= FEWEST_RING_CORNERS;
}

/** Each edge reaches `span` corners on, so that with 0 only the corners themselves count. */
function nearest(paths: readonly Path[], origin: Position, span: 0 | 1): Nearest | undefined {
  const ruler = rulerAt(origin);
  const candidates = paths.flatMap((path, ring) =>
    path.map((from, index): Nearest => {
      const { position, distanceM } = ruler.footOn(
        from,
        path[(index + span) % path.length],
        origin,
      );
      return { corner: { ring, index }, position, distanceM };
    }),
  );
  return minBy(candidates, 'distanceM');
}

export function nearestCorner(paths: readonly Path[], position: Position): Nearest | undefined {
  return nearest(paths, position, 0);
}

export function nearestOnEdge(paths: readonly Path[], position: Position): Nearest | undefined {
  return nearest(paths, position, 1);
}

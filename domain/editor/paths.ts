import minBy from 'lodash/minBy';

import { polygonOf, ringThrough } from '@/domain/geometry/ring';
import { rulerAt } from '@/domain/geometry/ruler';
import type { Polygon, Position } from '@/domain/schema/polygon';

import type { CornerTool, Path } from './tool';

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

/** The corners that the user works on. */
export function pathsOf(tool: CornerTool): readonly Path[] {
  if (tool.kind === 'reshape') return pathsOfPolygon(tool.outlines[tool.standId]);
  return tool.kind === 'draw' ? tool.paths : [tool.line];
}

export function positionOf(tool: CornerTool, { ring, index }: CornerIndex): Position {
  return pathsOf(tool)[ring][index];
}

/** Whether a new corner goes after the last one, rather than into an edge. */
export function isGrowing(tool: CornerTool): boolean {
  return tool.kind === 'split' || (tool.kind === 'draw' && !tool.trimmed);
}

/** Removing a corner from a hole that has only three removes the hole. */
export function isLastOfHole(tool: CornerTool, { ring }: CornerIndex): boolean {
  return ring > 0 && pathsOf(tool)[ring].length <= FEWEST_RING_CORNERS;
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

import minBy from 'lodash/minBy';

import type { Position } from '@/domain/schema/polygon';
import { nearestEdge, reaches, type Edge } from './edges';
import { comparePositions } from './ring-touches';
import { BORDER_TOLERANCE_M, type Ruler } from './ruler';
import { crossingOf } from './segment';

/** Nearer than this, the line goes through a corner instead of making a new one beside it. */
export const TOUCH_M = 0.001;

/** A point that was meant to be on the border is put on it, so that a line may end there. */
export function ontoBorder(point: Position, border: readonly Edge[], ruler: Ruler): Position {
  const near = nearestEdge(border, point, BORDER_TOLERANCE_M, ruler);
  if (!near) return point;
  const corner = minBy([near.edge.from, near.edge.to], (end) => ruler.distanceM(end, point));
  return corner && ruler.distanceM(corner, point) <= BORDER_TOLERANCE_M
    ? corner
    : near.foot.position;
}

function joinAtMeetings(edge: Edge, stroke: Edge, ruler: Ruler): void {
  const endsOn = (target: Edge, { from, to }: Edge): Position[] =>
    [from, to].filter((end) => ruler.footOn(target.from, target.to, end).distanceM < TOUCH_M);
  const onEdge = endsOn(edge, stroke);
  const onStroke = endsOn(stroke, edge);
  // Sorted, so that the two sides of a shared border get the very same corner.
  const [a, b] = [edge.from, edge.to].sort(comparePositions);
  const crossing =
    onEdge.length + onStroke.length === 0 && crossingOf(a, b, stroke.from, stroke.to);
  edge.inserted.push(...(crossing ? [crossing] : onEdge));
  stroke.inserted.push(...(crossing ? [crossing] : onStroke));
}

/** Inserts a corner in both the line and the border wherever they meet. */
export function joinLine(strokes: readonly Edge[], border: readonly Edge[], ruler: Ruler): void {
  for (const stroke of strokes) {
    const box = ruler.boxNear([stroke.from, stroke.to], TOUCH_M);
    for (const edge of border) {
      if (reaches(edge.from, edge.to, box)) joinAtMeetings(edge, stroke, ruler);
    }
  }
}

/** Where the segment passes through the border, in no order. */
export function crossingsOf(from: Position, to: Position, border: readonly Edge[]): Position[] {
  return border
    .map((edge) => crossingOf(edge.from, edge.to, from, to))
    .filter((crossing) => !!crossing);
}

export interface SelfCrossing {
  readonly at: Position;
  /** The indexes of the two edges, the earlier first. */
  readonly edges: readonly [number, number];
}

export function findSelfCrossing(edges: readonly Edge[]): SelfCrossing | undefined {
  for (const [later, { from, to }] of edges.entries()) {
    for (let earlier = 0; earlier < later; earlier++) {
      const at = crossingOf(from, to, edges[earlier].from, edges[earlier].to);
      if (at) return { at, edges: [earlier, later] };
    }
  }
  return undefined;
}

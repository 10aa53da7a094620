import sortBy from 'lodash/sortBy';

import type { Position } from '@/domain/schema/polygon';
import type { Box } from './box';
import { withoutRepeats } from './ring';
import type { Foot, Ruler } from './ruler';

/** A step of a ring or line, with the corners that are to be inserted along it. */
export interface Edge {
  readonly from: Position;
  readonly to: Position;
  readonly inserted: Position[];
}

export function edgesOf(path: readonly Position[]): Edge[] {
  return path.slice(1).map((to, index) => ({ from: path[index], to, inserted: [] }));
}

/** Whether the box around the segment a–b meets `box`. */
export function reaches(a: Position, b: Position, box: Box): boolean {
  return (
    (a[0] >= box[0] || b[0] >= box[0]) &&
    (a[0] <= box[2] || b[0] <= box[2]) &&
    (a[1] >= box[1] || b[1] >= box[1]) &&
    (a[1] <= box[3] || b[1] <= box[3])
  );
}

/** The path that the edges make, their inserted corners included. */
export function pathAlong(edges: readonly Edge[], ruler: Ruler): Position[] {
  const rest = edges.flatMap(({ from, to, inserted }) =>
    inserted.length === 0
      ? [to]
      : [...sortBy(inserted, (corner) => ruler.footOn(from, to, corner).fraction), to],
  );
  return withoutRepeats([edges[0].from, ...rest]);
}

/** The nearest of the edges that pass within `reachM` of a position. */
export function nearestEdge<E extends Edge>(
  edges: readonly E[],
  position: Position,
  reachM: number,
  ruler: Ruler,
): { edge: E; foot: Foot } | undefined {
  const box = ruler.boxNear([position], reachM);
  let nearest: { edge: E; foot: Foot } | undefined;
  for (const edge of edges) {
    if (!reaches(edge.from, edge.to, box)) continue;
    const foot = ruler.footOn(edge.from, edge.to, position);
    if (foot.distanceM <= (nearest?.foot.distanceM ?? reachM)) nearest = { edge, foot };
  }
  return nearest;
}

import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';

import type { Position } from '@/domain/schema/polygon';
import type { Edge } from './edges';
import { keyOf, samePosition } from './segment';

const FULL_TURN = 2 * Math.PI;

const bearing = (from: Position, to: Position): number =>
  Math.atan2(to[1] - from[1], to[0] - from[0]);

/** Smallest for the sharpest left turn, and largest for going straight back. */
function turnRank(arrival: Edge, { from, to }: Edge): number {
  if (samePosition(to, arrival.from)) return FULL_TURN;
  return (bearing(from, arrival.from) - bearing(from, to) + FULL_TURN) % FULL_TURN;
}

/** The walks round the areas to the left of edges that meet only at their ends. */
export function walkFaces(edges: readonly Edge[]): Position[][] {
  const leaving = groupBy(edges, ({ from }) => keyOf(from));
  const unwalked = new Set(edges);
  const walks: Position[][] = [];
  for (const first of unwalked) {
    const walk: Position[] = [];
    let edge: Edge | undefined = first;
    while (edge && unwalked.delete(edge)) {
      const arrival: Edge = edge;
      walk.push(arrival.from);
      edge = minBy(leaving[keyOf(arrival.to)], (next) => turnRank(arrival, next));
    }
    walks.push(walk);
  }
  return walks;
}

import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import type { Position } from '@/domain/schema/polygon';
import { edgesOf, type Edge } from './edges';
import { walkFaces } from './faces';
import { signedArea, simpleRings, withoutRepeats } from './ring';
import { rulerAt } from './ruler';
import { keyOf } from './segment';

/** Ends that are this close were meant to meet. */
const END_REACH_M = 1;

const reversed = ({ from, to }: Edge): Edge => ({ from: to, to: from, inserted: [] });
const eitherWay = ({ from, to }: Edge): string => [keyOf(from), keyOf(to)].sort().join(' ');

function withEndsMet(lines: readonly Position[][]): Position[][] {
  const { distanceM } = rulerAt(lines[0][0]);
  const ends: Position[] = [];
  const meet = (end: Position): Position =>
    ends.find((other) => distanceM(end, other) <= END_REACH_M) ?? ends[ends.push(end) - 1];
  return lines.map((line) =>
    withoutRepeats([meet(line[0]), ...line.slice(1, -1), meet(line[line.length - 1])]),
  );
}

/** Edges that close nothing in, as lines that run from a loose end or a fork to the next. */
function chain(edges: readonly Edge[]): Position[][] {
  const leaving = groupBy([...edges, ...edges.map(reversed)], ({ from }) => keyOf(from));
  const taken = new Set<string>();
  const starts = Object.values(leaving).flatMap((all) => (all.length === 2 ? [] : all));
  return starts.flatMap((first) => {
    const line = [first.from];
    let edge: Edge | undefined = first;
    while (edge && !taken.has(eitherWay(edge))) {
      taken.add(eitherWay(edge));
      line.push(edge.to);
      const onward: Edge[] = leaving[keyOf(edge.to)];
      edge = onward.length === 2 ? onward.find((next) => !taken.has(eitherWay(next))) : undefined;
    }
    return line.length > 1 ? [line] : [];
  });
}

/** Stretches in any order and direction, as a ring round each area and the lines that are left. */
export function joinLines(lines: readonly Position[][]): Position[][] {
  const edges = uniqBy(withEndsMet(lines).flatMap(edgesOf), eitherWay);
  const rings = walkFaces([...edges, ...edges.map(reversed)])
    .flatMap(simpleRings)
    .filter((ring) => signedArea(ring) > 0);
  const inRings = new Set(rings.flatMap(edgesOf).map(eitherWay));
  return [...rings, ...chain(edges.filter((edge) => !inRings.has(eitherWay(edge))))];
}

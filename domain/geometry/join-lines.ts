import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import type { Position, Ring } from '@/domain/schema/polygon';
import { flatRingAreaM2 } from './area';
import { boxesMeet } from './box';
import { edgesOf, pathAlong, reaches, type Edge } from './edges';
import { walkFaces } from './faces';
import { isClosed, lengthM } from './line';
import { joinLine, ontoBorder } from './line-on-border';
import { signedArea, simpleRings, withoutRepeats } from './ring';
import { BORDER_TOLERANCE_M, rulerAt, type Ruler } from './ruler';
import { keyOf } from './segment';

/** Ends that are this close were meant to meet. */
const END_REACH_M = 1;

const reversed = ({ from, to }: Edge): Edge => ({ from: to, to: from, inserted: [] });
const eitherWay = ({ from, to }: Edge): string => [keyOf(from), keyOf(to)].sort().join(' ');

function withEndsMet(lines: readonly Position[][], { distanceM }: Ruler): Position[][] {
  const ends: Position[] = [];
  const meet = (end: Position): Position =>
    ends.find((other) => distanceM(end, other) <= END_REACH_M) ?? ends[ends.push(end) - 1];
  return lines
    .map((line) =>
      withoutRepeats([meet(line[0]), ...line.slice(1, -1), meet(line[line.length - 1])]),
    )
    .filter((line) => line.length > 1);
}

/** The same lines, with a corner in both wherever one crosses another or ends on it. */
function withMeetingsJoined(lines: readonly Position[][], ruler: Ruler): Position[][] {
  const boxes = lines.map((line) => ruler.boxNear(line, 2 * BORDER_TOLERANCE_M));
  const edgesNear = (paths: readonly Edge[][], own: number): Edge[] =>
    paths.flatMap((edges, index) =>
      index !== own && boxesMeet(boxes[own], boxes[index])
        ? edges.filter(({ from, to }) => reaches(from, to, boxes[own]))
        : [],
    );
  const paths = lines.map(edgesOf);
  lines.forEach((line, index) => {
    const others = edgesNear(paths, index);
    const isEnd = (at: number): boolean => !isClosed(line) && at % (line.length - 1) === 0;
    paths[index] = edgesOf(
      line.map((corner, at) => (isEnd(at) ? ontoBorder(corner, others, ruler) : corner)),
    );
  });
  paths.forEach((edges, index) => joinLine(edges, edgesNear(paths.slice(0, index), index), ruler));
  return paths.map((edges) => pathAlong(edges, ruler));
}

/** The room between two lines that were meant to be one. */
const isHairline = (ring: Ring): boolean =>
  flatRingAreaM2(ring) < (BORDER_TOLERANCE_M * lengthM(ring)) / 2;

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
  const ruler = rulerAt(lines[0][0]);
  const joined = withMeetingsJoined(withEndsMet(lines, ruler), ruler);
  const edges = uniqBy(joined.flatMap(edgesOf), eitherWay);
  const rings = walkFaces([...edges, ...edges.map(reversed)])
    .flatMap(simpleRings)
    .filter((ring) => signedArea(ring) > 0);
  const inRings = new Set(rings.flatMap(edgesOf).map(eitherWay));
  return [
    ...rings.filter((ring) => !isHairline(ring)),
    ...chain(edges.filter((edge) => !inRings.has(eitherWay(edge)))),
  ];
}

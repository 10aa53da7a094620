import minBy from 'lodash/minBy';
import uniqBy from 'lodash/uniqBy';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { flatAreaM2, MIN_AREA_M2 } from './area';
import { assemblePolygons } from './assemble';
import { contains } from './contains';
import { edgesOf, nearestEdge, pathAlong, reaches, type Edge } from './edges';
import { walkFaces } from './faces';
import { innerPoint } from './inner-point';
import { insideOnTheLeft, withoutRepeats } from './ring';
import { BORDER_TOLERANCE_M, rulerAt, type Ruler } from './ruler';
import { crossingOf, keyOf, pointBetween } from './segment';

/** Nearer than this, the line goes through a corner instead of making a new one beside it. */
const TOUCH_M = 0.001;

export type SplitReason =
  'tooFewPoints' | 'missesStand' | 'notAcross' | 'crossesItself' | 'tooManyParts' | 'partTooSmall';

export interface SplitRefusal {
  readonly type: 'notSplit';
  readonly reason: SplitReason;
  readonly at?: Position;
}

export interface SplitParts {
  readonly type: 'parts';
  /** The larger first. */
  readonly parts: readonly [Polygon, Polygon];
}

const refuse = (reason: SplitReason, at?: Position): SplitRefusal => ({
  type: 'notSplit',
  reason,
  at,
});

/** A point that was meant to be on the border is put on it, so that a line may end there. */
function ontoBorder(point: Position, border: readonly Edge[], ruler: Ruler): Position {
  const near = nearestEdge(border, point, BORDER_TOLERANCE_M, ruler);
  if (!near) return point;
  const corner = minBy([near.edge.from, near.edge.to], (end) => ruler.distanceM(end, point));
  return corner && ruler.distanceM(corner, point) <= BORDER_TOLERANCE_M
    ? corner
    : near.foot.position;
}

/** Gives both edges a corner wherever they meet. */
function joinAtMeetings(a: Edge, b: Edge, ruler: Ruler): void {
  const endsOn = (edge: Edge, { from, to }: Edge): Position[] =>
    [from, to].filter((end) => ruler.footOn(edge.from, edge.to, end).distanceM < TOUCH_M);
  const onA = endsOn(a, b);
  const onB = endsOn(b, a);
  const crossing = onA.length + onB.length === 0 && crossingOf(a.from, a.to, b.from, b.to);
  a.inserted.push(...(crossing ? [crossing] : onA));
  b.inserted.push(...(crossing ? [crossing] : onB));
}

function findSelfCrossing(cuts: readonly Edge[]): Position | undefined {
  for (const [index, cut] of cuts.entries()) {
    for (const earlier of cuts.slice(0, index)) {
      const crossing = crossingOf(cut.from, cut.to, earlier.from, earlier.to);
      if (crossing) return crossing;
    }
  }
  return undefined;
}

/** Cuts a sound outline along a line. Its corners keep their exact coordinates. */
export function splitPolygon(
  polygon: Polygon,
  line: readonly Position[],
): SplitParts | SplitRefusal {
  const ruler = rulerAt(polygon.coordinates[0][0]);
  const rings = insideOnTheLeft(polygon).map((ring) => edgesOf(withoutRepeats(ring)));
  const border = rings.flat();
  const strokes = edgesOf(withoutRepeats(line.map((point) => ontoBorder(point, border, ruler))));
  if (strokes.length === 0) return refuse('tooFewPoints');

  for (const stroke of strokes) {
    const box = ruler.boxNear([stroke.from, stroke.to], TOUCH_M);
    for (const edge of border) {
      if (reaches(edge.from, edge.to, box)) joinAtMeetings(edge, stroke, ruler);
    }
  }
  const cuts = edgesOf(pathAlong(strokes, ruler)).filter(({ from, to }) => {
    const middle = pointBetween(from, to, 0.5);
    return contains(polygon, middle) && !nearestEdge(border, middle, TOUCH_M / 100, ruler);
  });
  if (cuts.length === 0) return refuse('missesStand');
  const crossing = findSelfCrossing(cuts);
  if (crossing) return refuse('crossesItself', crossing);

  const edges = [
    ...rings.flatMap((ring) => edgesOf(pathAlong(ring, ruler))),
    ...cuts.flatMap(({ from, to }) => edgesOf([from, to, from])),
  ];
  const parts = assemblePolygons(
    walkFaces(uniqBy(edges, ({ from, to }) => `${keyOf(from)} ${keyOf(to)}`)),
  );
  if (parts.length < 2) {
    const ends = [cuts[cuts.length - 1].to, cuts[0].from];
    return refuse(
      'notAcross',
      ends.find((end) => !nearestEdge(border, end, TOUCH_M, ruler)),
    );
  }
  const smallest = parts[parts.length - 1];
  if (parts.length > 2) return refuse('tooManyParts', innerPoint(smallest));
  if (flatAreaM2(smallest) < MIN_AREA_M2) return refuse('partTooSmall', innerPoint(smallest));
  return { type: 'parts', parts: [parts[0], smallest] };
}

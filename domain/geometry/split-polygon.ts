import uniqBy from 'lodash/uniqBy';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { flatAreaM2, MIN_AREA_M2 } from './area';
import { assemblePolygons } from './assemble';
import { contains } from './contains';
import { edgesOf, nearestEdge, pathAlong, type Edge } from './edges';
import { walkFaces } from './faces';
import { innerPoint } from './inner-point';
import { carryEnds } from './line-ends';
import { findSelfCrossing, joinLine, ontoBorder, TOUCH_M } from './line-on-border';
import { isCrumb, withoutCrumbs } from './pieces';
import { insideOnTheLeft, withoutRepeats } from './ring';
import { rulerAt, type Ruler } from './ruler';
import { keyOf, pointBetween } from './segment';

export type SplitReason =
  'tooFewPoints' | 'missesStand' | 'notAcross' | 'crossesItself' | 'partTooSmall';

export interface SplitRefusal {
  readonly type: 'notSplit';
  readonly reason: SplitReason;
  readonly at?: Position;
}

export interface SplitParts {
  readonly type: 'parts';
  /** Two or more, the largest first. */
  readonly parts: readonly Polygon[];
  /** The line that cut them, with its ends carried to the border. */
  readonly line: readonly Position[];
}

const refuse = (reason: SplitReason, at?: Position): SplitRefusal => ({
  type: 'notSplit',
  reason,
  at,
});

function edgesByRing(polygon: Polygon): Edge[][] {
  return insideOnTheLeft(polygon).map((ring) => edgesOf(withoutRepeats(ring)));
}

function cutAlong(
  polygon: Polygon,
  line: readonly Position[],
  ruler: Ruler,
): SplitParts | SplitRefusal {
  const rings = edgesByRing(polygon);
  const border = rings.flat();
  const strokes = edgesOf(withoutRepeats(line));
  joinLine(strokes, border, ruler);
  const cuts = edgesOf(pathAlong(strokes, ruler)).filter(({ from, to }) => {
    const middle = pointBetween(from, to, 0.5);
    return contains(polygon, middle) && !nearestEdge(border, middle, TOUCH_M / 100, ruler);
  });
  if (cuts.length === 0) return refuse('missesStand');
  const crossing = findSelfCrossing(cuts);
  if (crossing) return refuse('crossesItself', crossing.at);

  const edges = [
    ...rings.flatMap((ring) => edgesOf(pathAlong(ring, ruler))),
    ...cuts.flatMap(({ from, to }) => edgesOf([from, to, from])),
  ];
  const parts = withoutCrumbs(
    assemblePolygons(walkFaces(uniqBy(edges, ({ from, to }) => `${keyOf(from)} ${keyOf(to)}`))),
  );
  if (parts.length < 2) {
    const ends = [cuts[cuts.length - 1].to, cuts[0].from];
    return refuse(
      'notAcross',
      ends.find((end) => !nearestEdge(border, end, TOUCH_M, ruler)),
    );
  }
  const smallest = parts[parts.length - 1];
  if (flatAreaM2(smallest) < MIN_AREA_M2) return refuse('partTooSmall', innerPoint(smallest));
  return { type: 'parts', parts, line };
}

/** Cuts a sound outline along a line. Its corners keep their exact coordinates. */
export function splitPolygon(
  polygon: Polygon,
  drawn: readonly Position[],
): SplitParts | SplitRefusal {
  const ruler = rulerAt(polygon.coordinates[0][0]);
  const border = edgesByRing(polygon).flat();
  const line = withoutRepeats(drawn.map((point) => ontoBorder(point, border, ruler)));
  if (line.length < 2) return refuse('tooFewPoints');

  const ahead = carryEnds(line, polygon, { border, ruler, way: 'ahead' });
  const split = cutAlong(polygon, ahead, ruler);
  if (split.type === 'parts' || split.reason !== 'notAcross') return split;
  const sideways = cutAlong(
    polygon,
    carryEnds(ahead, polygon, { border, ruler, way: 'nearest' }),
    ruler,
  );
  // An end that is carried back to where the line came in cuts off nothing that was meant.
  return sideways.type === 'parts' && !isCrumb(sideways.parts[1]) ? sideways : split;
}

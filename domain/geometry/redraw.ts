import { ClipType } from 'clipper2-ts';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import type { Position, Ring } from '@/domain/schema/polygon';
import { MIN_AREA_M2 } from './area';
import { boxesMeet, boxOf } from './box';
import { overlay } from './clip';
import { contains } from './contains';
import { edgesOf, nearestEdge, pathAlong, type Edge } from './edges';
import { settleGround, type CoverRefusal, type Giver, type PiecesById } from './give-way';
import { anchorEnds } from './line-ends';
import { findSelfCrossing, joinLine, ontoBorder, TOUCH_M } from './line-on-border';
import { overlapM2 } from './overlap';
import { ringsOf, totalM2 } from './pieces';
import { cornersOf, polygonOf, ringThrough, signedArea, withoutRepeats } from './ring';
import { BORDER_TOLERANCE_M, rulerAt, type Ruler } from './ruler';
import { pointBetween } from './segment';
import { shareOut, type Across } from './share-out';
import type { OutlinesById } from './shared-border';
import { withoutLoops } from './untangle';
import { weld } from './weld';

type Line = readonly Position[];

export type RedrawRefusal =
  | CoverRefusal
  | {
      readonly type: 'notRedrawn';
      readonly reason: 'tooFewPoints' | 'looseEnd' | 'crossesItself' | 'sameBorder';
      readonly at?: Position;
    };

export interface Redrawn {
  readonly type: 'redrawn';
  /** The stand itself first. */
  readonly pieces: PiecesById;
  /** The new stretch, from border to border. */
  readonly line: Line;
}

/** The line from border to border on the ring that its ends lie nearest to. */
function anchor(
  drawn: Line,
  rings: readonly Ring[],
  ruler: Ruler,
): { ring: number; line: Line } | { looseEnd: Position } {
  const ends = [drawn[0], drawn[drawn.length - 1]];
  const borders = rings.map(edgesOf);
  const tries = borders.map((border, ring) => ({
    ring,
    awayM: sumBy(ends, (end) => nearestEdge(border, end, Infinity, ruler)?.foot.distanceM ?? 0),
    ...anchorEnds(drawn, border, ruler),
  }));
  const anchored = tries.filter((each) => 'line' in each);
  return minBy(anchored.length > 0 ? anchored : tries, 'awayM') ?? tries[0];
}

/** Of the two rings that the line makes with the old one, the one that keeps the most. */
function ringWith(line: Line, ring: Ring, ruler: Ruler): Ring {
  const corners = cornersOf(ring);
  const indexOf = (end: Position): number =>
    corners.indexOf(minBy(corners, (corner) => ruler.distanceM(corner, end)) ?? end);
  const closed = (path: Line): Ring => {
    const [start, end] = [path[0], path[path.length - 1]].map(indexOf);
    const turned = [...corners.slice(end), ...corners.slice(0, end)];
    const kept = turned.slice(0, ((start - end + corners.length) % corners.length) + 1);
    return ringThrough([...kept, ...path.slice(1, -1)]);
  };
  const turn = Math.sign(signedArea(ring));
  return maxBy([line, [...line].reverse()].map(closed), (each) => signedArea(each) * turn) ?? ring;
}

interface Neighbour extends Omit<Giver, 'left'> {
  readonly rings: Ring[];
}

function acrossFinder(
  old: Ring,
  line: Line,
  neighbours: readonly Neighbour[],
  ruler: Ruler,
): (edge: Edge) => Across {
  const [oldBorder, newBorder] = [old, line].map(edgesOf);
  const heirs = neighbours.map(({ id, rings }) => ({
    id,
    ground: polygonOf(rings),
    border: rings.flatMap(edgesOf),
  }));
  return ({ from, to }) => {
    const middle = pointBetween(from, to, 0.5);
    const isOn = (border: Edge[]): boolean => !!nearestEdge(border, middle, TOUCH_M, ruler);
    if (isOn(newBorder)) return { type: 'newBorder' };
    if (!isOn(oldBorder)) return { type: 'nobody' };
    const heir =
      heirs.find(({ border }) => isOn(border)) ??
      heirs.find(({ ground }) => contains(ground, middle));
    return { type: 'heir', id: heir?.id ?? null };
  };
}

/**
 * Replaces the stretch of a stand's border between the ends of a line. Neighbours give up what
 * the stand gains and take over what it leaves; where it had none, the ground becomes free.
 */
export function redrawStretch(
  standId: string,
  drawn: Line,
  stands: OutlinesById,
): Redrawn | RedrawRefusal {
  const points = withoutRepeats(drawn);
  if (points.length < 2) return { type: 'notRedrawn', reason: 'tooFewPoints' };
  const own = stands[standId];
  const ruler = rulerAt(points[0]);
  const anchored = anchor(points, own.coordinates, ruler);
  if ('looseEnd' in anchored)
    return { type: 'notRedrawn', reason: 'looseEnd', at: anchored.looseEnd };
  const crossing = findSelfCrossing(edgesOf(withoutRepeats(anchored.line)));
  if (crossing && findSelfCrossing(edgesOf(points)))
    return { type: 'notRedrawn', reason: 'crossesItself', at: crossing.at };
  // The way from a walk's end to the border may cross the walk, which is no fault of the planner's.
  const stretch = crossing ? withoutLoops(anchored.line) : anchored.line;

  const reach = ruler.boxNear([...own.coordinates[0], ...stretch], BORDER_TOLERANCE_M);
  const near = Object.entries(stands).filter(
    ([id, outline]) => id !== standId && boxesMeet(reach, boxOf(outline)),
  );
  const edges = weld([own, ...near.map(([, outline]) => outline)]).map((rings) =>
    rings.map(edgesOf),
  );
  const strokes = edgesOf(
    withoutRepeats(stretch.map((point) => ontoBorder(point, edges[0][anchored.ring], ruler))),
  );
  if (strokes.length === 0) return { type: 'notRedrawn', reason: 'sameBorder' };
  joinLine(strokes, edges.flat(2), ruler);
  const line = pathAlong(strokes, ruler);
  const [old, ...others] = edges.map((outline) => outline.map((ring) => pathAlong(ring, ruler)));

  const drafted = old.map((ring, index) =>
    index === anchored.ring ? ringWith(line, ring, ruler) : ring,
  );
  const redrawn = ringsOf(overlay(ClipType.Union, drafted));
  const gained = overlay(ClipType.Difference, redrawn, old);
  const left = overlay(ClipType.Difference, old, redrawn);
  if (totalM2([...gained, ...left]) < MIN_AREA_M2)
    return { type: 'notRedrawn', reason: 'sameBorder' };

  const neighbours = near.map(([id, outline], index) => ({ id, outline, rings: others[index] }));
  const acrossOf = acrossFinder(old[anchored.ring], line, neighbours, ruler);
  const shares = left.flatMap((ground) => shareOut(ground, acrossOf, ruler));
  const givers = neighbours.flatMap(({ id, outline, rings }) => {
    const inherited = shares.filter(({ heirId }) => heirId === id).map(({ ground }) => ground);
    const isLosing = gained.some((ground) => overlapM2(ground, polygonOf(rings)) > 0);
    if (!isLosing && inherited.length === 0) return [];
    return {
      id,
      outline,
      left: overlay(ClipType.Difference, [...rings, ...ringsOf(inherited)], ringsOf(gained)),
    };
  });
  // The neighbours' borders now end on the new stretch, which gets a corner for each.
  const border = redrawn.map(edgesOf);
  joinLine(ringsOf(shares.map(({ ground }) => ground)).flatMap(edgesOf), border.flat(), ruler);
  const settled = settleGround(
    border.map((ring) => pathAlong(ring, ruler)),
    givers,
  );
  if (settled.type === 'notTaken') return settled;
  return {
    type: 'redrawn',
    pieces: { [standId]: settled.taker, ...settled.pieces },
    line: stretch,
  };
}

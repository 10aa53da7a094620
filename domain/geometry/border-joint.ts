import minBy from 'lodash/minBy';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { boxesMeet, boxHolds, boxOf } from './box';
import { edgesOf, nearestEdge } from './edges';
import { cornersOf, ringThrough, withoutRepeats } from './ring';
import { BORDER_TOLERANCE_M, rulerAt, type Ruler } from './ruler';
import { samePosition } from './segment';

export type OutlinesById = Readonly<Record<string, Polygon>>;

export interface CornerRef {
  readonly standId: string;
  readonly ring: number;
  readonly index: number;
}

/** One ring through a joint: `corners[index]` is its corner there. */
export interface Side extends CornerRef {
  readonly corners: readonly Position[];
  /** Whether the ring passed the joint without a corner of its own. */
  readonly isInserted: boolean;
}

/** A pin nearer than this to a corner would hold nothing that the corner does not. */
const MIN_PIN_GAP_M = 0.01;

/** The corners before and after the joint. */
export function armsOf({ corners, index }: Side): [Position, Position] {
  return [corners[(index || corners.length) - 1], corners[(index + 1) % corners.length]];
}

function withCorner(corners: readonly Position[], index: number, corner: Position): Position[] {
  return [...corners.slice(0, index), corner, ...corners.slice(index)];
}

function nearestCorner(corners: readonly Position[], to: Position, ruler: Ruler): Position {
  return minBy(corners, (corner) => ruler.distanceM(corner, to)) ?? to;
}

/** How another ring passes the corner of `own`, if it does: by a corner or along an edge. */
function contactWith(
  corners: readonly Position[],
  own: Side,
  ruler: Ruler,
): Omit<Side, 'standId' | 'ring'> | undefined {
  const at = own.corners[own.index];
  const edges = edgesOf(ringThrough(corners));
  const near = nearestEdge(edges, at, BORDER_TOLERANCE_M, ruler);
  if (!near) return undefined;

  const corner = nearestCorner(corners, at, ruler);
  const gapM = ruler.distanceM(corner, at);
  // Where corners crowd, a near one may be the twin of the next corner instead.
  if (gapM <= BORDER_TOLERANCE_M && nearestCorner(own.corners, corner, ruler) === at) {
    return { corners, index: corners.indexOf(corner), isInserted: false };
  }
  if (gapM <= BORDER_TOLERANCE_M && near.foot.distanceM > gapM / 2) return undefined;
  const index = edges.indexOf(near.edge) + 1;
  return { corners: withCorner(corners, index, at), index, isInserted: true };
}

/**
 * The first corner of another stand along the edge from the joint to `end`. Given that corner
 * too, the edge swings only that far, as the other side does, and no gap opens beyond it.
 */
function pinOn(
  side: Side,
  end: Position,
  loose: readonly Position[],
  ruler: Ruler,
): Position | undefined {
  const start = side.corners[side.index];
  const lengthM = ruler.distanceM(start, end);
  const box = ruler.boxNear([start, end], BORDER_TOLERANCE_M);
  const pins = loose.filter((corner) => {
    if (!boxHolds(box, corner)) return false;
    const { distanceM, fraction } = ruler.footOn(start, end, corner);
    return (
      distanceM <= BORDER_TOLERANCE_M &&
      Math.min(fraction, 1 - fraction) * lengthM > MIN_PIN_GAP_M &&
      !side.corners.some((held) => samePosition(held, corner))
    );
  });
  return minBy(pins, (corner) => ruler.distanceM(start, corner));
}

function pinned(
  side: Side,
  outlines: OutlinesById,
  joint: readonly Position[],
  ruler: Ruler,
): Side {
  const arms = armsOf(side);
  const box = ruler.boxNear([...arms, side.corners[side.index]], BORDER_TOLERANCE_M);
  const loose = Object.entries(outlines)
    .filter(([standId, outline]) => standId !== side.standId && boxesMeet(box, boxOf(outline)))
    .flatMap(([, outline]) => outline.coordinates.flat())
    .filter((corner) => boxHolds(box, corner) && !joint.some((at) => samePosition(at, corner)));
  const [before, after] = arms.map((end) => pinOn(side, end, loose, ruler));

  let { corners, index } = side;
  if (after) corners = withCorner(corners, index + 1, after);
  if (before) corners = withCorner(corners, index++, before);
  return { ...side, corners, index };
}

/** Every ring that passes through a corner, that corner's own first, ready to move as one. */
export function sidesAt(outlines: OutlinesById, corner: CornerRef): Side[] {
  const ownRing = outlines[corner.standId].coordinates[corner.ring];
  const corners = cornersOf(ownRing);
  const index = (withoutRepeats(ownRing.slice(0, corner.index + 1)).length - 1) % corners.length;
  const own: Side = { ...corner, corners, index, isInserted: false };
  const ruler = rulerAt(corners[index]);
  const reach = ruler.boxNear([corners[index]], BORDER_TOLERANCE_M);

  const sides = [own];
  for (const [standId, outline] of Object.entries(outlines)) {
    if (!boxesMeet(reach, boxOf(outline))) continue;
    outline.coordinates.forEach((positions, ring) => {
      const contact = positions !== ownRing && contactWith(cornersOf(positions), own, ruler);
      if (contact) sides.push({ standId, ring, ...contact });
    });
  }
  const joint = sides.map((side) => side.corners[side.index]);
  return sides.map((side) => pinned(side, outlines, joint, ruler));
}

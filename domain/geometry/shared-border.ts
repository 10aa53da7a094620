import clamp from 'lodash/clamp';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { armsOf, sidesAt, type CornerRef, type OutlinesById, type Side } from './border-joint';
import { polygonOf, ringThrough } from './ring';
import { BORDER_TOLERANCE_M, rulerAt } from './ruler';
import { pointBetween } from './segment';

export type { CornerRef, OutlinesById };

/** A corner taken hold of, in every outline that shares it. */
export interface Grip {
  /** Its place in the moved outline, which may have gained corners from its neighbours. */
  readonly corner: CornerRef;
  /** The outlines that change, and no others. Cheap enough for every frame of a drag. */
  moveTo(position: Position): OutlinesById;
}

export type Removal =
  | { readonly type: 'removed'; readonly outlines: OutlinesById }
  /** At a junction three or more borders meet, and cutting the corner off would leave a gap. */
  | { readonly type: 'notRemoved'; readonly reason: 'tooFewCorners' | 'junction' };

/** Keeps a corner that is added to an edge apart from the edge's own. */
const END_MARGIN = 0.001;

function withRing(outline: Polygon, ring: number, corners: readonly Position[]): Polygon {
  return polygonOf(
    outline.coordinates.map((other, index) => (index === ring ? ringThrough(corners) : other)),
  );
}

function withJointReplaced(
  outlines: OutlinesById,
  sides: readonly Side[],
  replacement: readonly Position[],
): OutlinesById {
  const changed: Record<string, Polygon> = {};
  for (const { standId, ring, index, corners } of sides) {
    const next = corners.slice();
    next.splice(index, 1, ...replacement);
    changed[standId] = withRing(changed[standId] ?? outlines[standId], ring, next);
  }
  return changed;
}

/** Every one of `outlines` that shares the corner follows; pass only its own to move it alone. */
export function grabCorner(outlines: OutlinesById, corner: CornerRef): Grip {
  const sides = sidesAt(outlines, corner);
  return {
    corner: { ...corner, index: sides[0].index },
    moveTo: (position) => withJointReplaced(outlines, sides, [position]),
  };
}

/** Adds a corner to the edge that leaves `start`, as near to `near` as it gets, and grabs it. */
export function grabEdge(outlines: OutlinesById, start: CornerRef, near: Position): Grip {
  const { standId, ring, index } = start;
  const positions = outlines[standId].coordinates[ring];
  const [from, to] = positions.slice(index);
  const { fraction } = rulerAt(from).footOn(from, to, near);
  const corners = positions.slice(0, -1);
  corners.splice(index + 1, 0, pointBetween(from, to, clamp(fraction, END_MARGIN, 1 - END_MARGIN)));
  return grabCorner(
    { ...outlines, [standId]: withRing(outlines[standId], ring, corners) },
    { standId, ring, index: index + 1 },
  );
}

function sharedArmCount(a: Side, b: Side): number {
  const ruler = rulerAt(a.corners[a.index]);
  return armsOf(a).filter((end) =>
    armsOf(b).some((other) => ruler.distanceM(end, other) <= 2 * BORDER_TOLERANCE_M),
  ).length;
}

function isStraight(side: Side): boolean {
  const at = side.corners[side.index];
  return rulerAt(at).footOn(...armsOf(side), at).distanceM <= BORDER_TOLERANCE_M;
}

/** Removes a corner from its own outline and from the neighbour across it. */
export function removeCorner(outlines: OutlinesById, corner: CornerRef): Removal {
  const [own, ...others] = sidesAt(outlines, corner);
  const across = others.filter((side) => sharedArmCount(own, side) > 0);
  if (across.some((side) => sharedArmCount(own, side) < 2)) {
    return { type: 'notRemoved', reason: 'junction' };
  }
  // A neighbour that runs straight past has nothing to lose, and is not edited for nothing.
  const sides = [own, ...across.filter((side) => !(side.isInserted && isStraight(side)))];
  if (sides.some((side) => side.corners.length <= 3)) {
    return { type: 'notRemoved', reason: 'tooFewCorners' };
  }
  return { type: 'removed', outlines: withJointReplaced(outlines, sides, []) };
}

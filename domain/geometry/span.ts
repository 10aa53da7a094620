import type { Position } from '@/domain/schema/polygon';
import { polygonOf } from './ring';
import { rulerAt } from './ruler';
import { keyOf, samePosition } from './segment';
import { grabCorner, type CornerRef, type Grip, type OutlinesById } from './shared-border';

/** How far along a path, on either side of a corner, the first corner that stays put lies. */
export interface Span {
  readonly beforeM: number;
  readonly afterM: number;
}

/** Keeps rounding from moving the corner that is to stay put. */
const SLACK_M = 0.01;

/** The other corners in turn, with the distance to each along the path. */
export function* walkFrom(
  path: readonly Position[],
  start: number,
  step: 1 | -1,
  isOpen: boolean,
): Generator<{ index: number; distanceM: number }> {
  const ruler = rulerAt(path[start]);
  let [index, distanceM] = [start, 0];
  for (let count = 1; count < path.length; count++) {
    const next = (index + step + path.length) % path.length;
    if (isOpen && next !== index + step) return;
    distanceM += ruler.distanceM(path[index], path[next]);
    yield { index: (index = next), distanceM };
  }
}

/** By index, the share of a corner's move that each corner makes: less with the distance to it. */
export function sharesOf(
  path: readonly Position[],
  start: number,
  span: Span,
  isOpen = false,
): Map<number, number> {
  const shares = new Map([[start, 1]]);
  for (const [step, reachM] of [
    [-1, span.beforeM],
    [1, span.afterM],
  ] as const) {
    for (const { index, distanceM } of walkFrom(path, start, step, isOpen)) {
      if (distanceM >= reachM - SLACK_M) break;
      shares.set(index, Math.max(shares.get(index) ?? 0, 1 - distanceM / reachM));
    }
  }
  return shares;
}

/** A corner once another has gone from `from` to `to`, and it has made its share of that move. */
export function carry(
  corner: Position,
  share: number | undefined,
  from: Position,
  to: Position,
): Position {
  if (!share) return corner;
  return share === 1
    ? to
    : [corner[0] + (to[0] - from[0]) * share, corner[1] + (to[1] - from[1]) * share];
}

/** Like `grabCorner`, but the corners within the span come along, in every outline. */
export function grabSpan(outlines: OutlinesById, corner: CornerRef, span: Span): Grip {
  const { standId, ring } = corner;
  const start = outlines[standId].coordinates[ring][corner.index];
  let joined: OutlinesById = {};
  const path = (): Position[] =>
    (joined[standId] ?? outlines[standId]).coordinates[ring].slice(0, -1);
  const indexOf = (position: Position): number =>
    path().findIndex((each) => samePosition(each, position));

  // Holding a corner where it is gives both sides the same corners there, and may add some.
  const sharesByKey = new Map<string, number>();
  const held = new Set<string>();
  for (let next: Position | undefined = start; next;) {
    const grip = grabCorner({ ...outlines, ...joined }, { standId, ring, index: indexOf(next) });
    joined = { ...joined, ...grip.moveTo(next) };
    held.add(keyOf(next));
    const corners = path();
    const shares = [...sharesOf(corners, indexOf(start), span)];
    sharesByKey.clear();
    for (const [index, share] of shares) sharesByKey.set(keyOf(corners[index]), share);
    next = shares.map(([index]) => corners[index]).find((each) => !held.has(keyOf(each)));
  }

  const movers = Object.entries(joined).map(([id, { coordinates }]) => ({
    id,
    coordinates,
    shares: coordinates.map((corners) => corners.map((each) => sharesByKey.get(keyOf(each)))),
  }));
  return {
    corner: { ...corner, index: indexOf(start) },
    moveTo: (to) =>
      Object.fromEntries(
        movers.map(({ id, coordinates, shares }) => [
          id,
          polygonOf(
            coordinates.map((corners, ringIndex) =>
              corners.map((each, index) => carry(each, shares[ringIndex][index], start, to)),
            ),
          ),
        ]),
      ),
  };
}

import { ClipType } from 'clipper2-ts';

import type { Polygon } from '@/domain/schema/polygon';
import { boxesMeet, boxOf } from './box';
import { clip } from './clip';
import { weld } from './weld';

/** The pieces of an outline that no neighbour covers, the largest first. */
export function findFreePieces(polygon: Polygon, neighbours: readonly Polygon[]): Polygon[] {
  const near = neighbours.filter((neighbour) => boxesMeet(boxOf(polygon), boxOf(neighbour)));
  // Last, so that it is the new outline that gives way.
  const welded = weld([...near, polygon]);
  return clip(ClipType.Difference, welded[near.length], welded.slice(0, -1).flat());
}

/** The largest free piece; undefined if nothing is left. */
export function trimToNeighbours(
  polygon: Polygon,
  neighbours: readonly Polygon[],
): Polygon | undefined {
  return findFreePieces(polygon, neighbours)[0];
}

import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { boxAround } from './box';
import { contains } from './contains';
import { edgesOf, reaches } from './edges';
import { crossingOf } from './segment';
import extentJson from './sweden-extent.json';

const EXTENT = extentJson as Polygon;
const EXTENT_EDGES = EXTENT.coordinates.flatMap(edgesOf);

export function isInSweden(position: Position): boolean {
  return contains(EXTENT, position);
}

/** A corner outside Sweden's extent, or else the place where an edge leaves it. */
export function findPlaceAbroad(ring: Ring): Position | undefined {
  const box = boxAround(ring);
  const frontier = EXTENT_EDGES.filter(({ from, to }) => reaches(from, to, box));
  // Far from the frontier, one corner speaks for all.
  const corners = frontier.length === 0 ? ring.slice(0, 1) : ring;
  const abroad = corners.find((corner) => !isInSweden(corner));
  if (abroad) return abroad;

  for (const { from, to } of frontier) {
    for (let index = 1; index < ring.length; index++) {
      const crossing = crossingOf(ring[index - 1], ring[index], from, to);
      if (crossing) return crossing;
    }
  }
  return undefined;
}

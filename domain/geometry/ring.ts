import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { keyOf, samePosition } from './segment';

export function withoutRepeats(positions: readonly Position[]): Position[] {
  return positions.filter(
    (position, index) => index === 0 || !samePosition(position, positions[index - 1]),
  );
}

/** Each corner once, without the closing position. */
export function cornersOf(ring: Ring): Position[] {
  return withoutRepeats(ring).slice(0, -1);
}

export function ringThrough(corners: readonly Position[]): Ring {
  return [...corners, corners[0]];
}

export function polygonOf(rings: Ring[]): Polygon {
  return { type: 'Polygon', coordinates: rings };
}

/** An empty ring counts as one, so that no number of them slips under a limit. */
export function cornerCount(polygon: Polygon): number {
  return polygon.coordinates.reduce((count, ring) => count + Math.max(ring.length - 1, 1), 0);
}

/** In square degrees; positive when the ring runs anticlockwise. */
export function signedArea(ring: Ring): number {
  const origin = ring[0];
  let doubled = 0;
  for (let index = 2; index < ring.length; index++) {
    const a = ring[index - 1];
    const b = ring[index];
    doubled += (a[0] - origin[0]) * (b[1] - origin[1]) - (b[0] - origin[0]) * (a[1] - origin[1]);
  }
  return doubled / 2;
}

/** The rings turned as GeoJSON wants them, with the polygon's inside to the left. */
export function insideOnTheLeft({ coordinates }: Polygon): Ring[] {
  return coordinates.map((ring, index) =>
    signedArea(ring) > 0 === (index === 0) ? ring : [...ring].reverse(),
  );
}

/** Cuts a closed walk wherever it returns to a corner. Dead ends fall away. */
export function simpleRings(walk: readonly Position[]): Ring[] {
  const rings: Ring[] = [];
  const path: Position[] = [];
  const places = new Map<string, number>();
  for (const corner of ringThrough(walk)) {
    const earlier = places.get(keyOf(corner));
    if (earlier !== undefined) {
      const loop = path.splice(earlier);
      loop.forEach((passed) => places.delete(keyOf(passed)));
      if (loop.length >= 3) rings.push(ringThrough(loop));
    }
    places.set(keyOf(corner), path.push(corner) - 1);
  }
  return rings;
}

import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';

import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { flatAreaM2 } from './area';
import { contains } from './contains';
import { polygonOf, signedArea, simpleRings } from './ring';

/** A ring that is both a hole and the shell that fills it must not be found to enclose itself. */
const CLEARLY_LARGER = 1 + 1e-9;

function encloses(shell: Ring, hole: Ring): boolean {
  const filled = polygonOf([shell]);
  return (
    signedArea(shell) > -signedArea(hole) * CLEARLY_LARGER &&
    hole.every((corner) => contains(filled, corner))
  );
}

/** The polygons, largest first, that lie to the left of closed walks. */
export function assemblePolygons(walks: readonly Position[][]): Polygon[] {
  const rings = sortBy(walks.flatMap(simpleRings), (ring) => -signedArea(ring));
  const polygons = rings.filter((ring) => signedArea(ring) > 0).map((shell) => [shell]);
  for (const hole of rings.filter((ring) => signedArea(ring) < 0)) {
    findLast(polygons, ([shell]) => encloses(shell, hole))?.push(hole);
  }
  return sortBy(polygons.map(polygonOf), (polygon) => -flatAreaM2(polygon));
}

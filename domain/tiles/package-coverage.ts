import sortBy from 'lodash/sortBy';

import { boxesMeet } from '@/domain/geometry/box';
import type { MapPackage } from '@/domain/schema/map-package';
import type { Position } from '@/domain/schema/polygon';

export function covers({ coverage }: MapPackage, [lon, lat]: Position): boolean {
  return coverage.some((box) => boxesMeet(box, [lon, lat, lon, lat]));
}

/** A plan's package, being the deepest; else the nearest of the counties, which overlap. */
export function bestPackageFor(
  packages: readonly MapPackage[],
  place: Position,
): MapPackage | undefined {
  const distance = ({ bbox: [west, south, east, north] }: MapPackage): number =>
    Math.hypot((west + east) / 2 - place[0], (south + north) / 2 - place[1]);
  const covering = packages.filter((mapPackage) => covers(mapPackage, place));
  return sortBy(covering, [({ planId }) => !planId, distance])[0];
}

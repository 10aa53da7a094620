import min from 'lodash/min';
import minBy from 'lodash/minBy';

import { boxHolds, type Box } from '@/domain/geometry/box';
import { contains } from '@/domain/geometry/contains';
import type { MapPackage } from '@/domain/schema/map-package';
import type { Position } from '@/domain/schema/polygon';

import { COUNTIES } from './counties';

/** Where a view is sampled, across and down. */
const SAMPLES = [1 / 6, 1 / 2, 5 / 6];

export interface View {
  readonly centre: Position;
  readonly box: Box;
}

export function covers({ coverage }: MapPackage, place: Position): boolean {
  return coverage.some((box) => boxHolds(box, place));
}

/** In degrees of latitude, and nothing within the county. Its coarse border misses many islands. */
function distanceTo({ id }: MapPackage, place: Position): number {
  const polygons = COUNTIES.find(({ packageId }) => packageId === id)?.polygons ?? [];
  if (polygons.some((coordinates) => contains({ type: 'Polygon', coordinates }, place))) return 0;
  const squeeze = Math.cos((place[1] * Math.PI) / 180);
  const away = ([lon, lat]: Position): number =>
    Math.hypot((lon - place[0]) * squeeze, lat - place[1]);
  return min(polygons.flat(2).map(away)) ?? Number.MAX_VALUE;
}

/** Counties' packages overlap, so their borders decide. */
export function countyAt(packages: readonly MapPackage[], place: Position): MapPackage | undefined {
  const near = packages.filter((each) => !each.planId && covers(each, place));
  return minBy(near, (county) => distanceTo(county, place));
}

/** A plan's package does not serve a view from so far away that most of it lies outside. */
function serves(
  mapPackage: MapPackage,
  { centre, box: [west, south, east, north] }: View,
): boolean {
  if (!covers(mapPackage, centre)) return false;
  if (!mapPackage.planId) return true;
  const samples = SAMPLES.flatMap((across) =>
    SAMPLES.map((down): Position => [
      west + across * (east - west),
      south + down * (north - south),
    ]),
  );
  return 2 * samples.filter((place) => covers(mapPackage, place)).length > samples.length;
}

export const lacksMap = (stored: readonly MapPackage[], view: View): boolean =>
  !stored.some((mapPackage) => serves(mapPackage, view));

/** The package of a plan that lies there, being the deepest, unless that one is already stored. */
export function packageToOffer(
  offered: readonly MapPackage[],
  stored: readonly MapPackage[],
  place: Position,
): MapPackage | undefined {
  const isStored = ({ id }: MapPackage): boolean => stored.some((each) => each.id === id);
  const plan = offered.find((each) => each.planId && !isStored(each) && covers(each, place));
  return plan ?? countyAt(offered, place);
}

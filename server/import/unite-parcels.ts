import { ClipType } from 'clipper2-ts';
import partition from 'lodash/partition';

import { flatAreaM2 } from '@/domain/geometry/area';
import { clip, withoutSpecks } from '@/domain/geometry/clip';
import { overlapM2 } from '@/domain/geometry/overlap';
import { largestFirst } from '@/domain/geometry/pieces';
import { polygonOf } from '@/domain/geometry/ring';
import { weld } from '@/domain/geometry/weld';
import type { Polygon } from '@/domain/schema/polygon';

/** Neighbours that overlap by less than this share of the smaller were only drawn loosely. */
const LOOSE_SHARE = 0.02;

interface Parcel {
  readonly polygon: Polygon;
  /** With its holes filled. */
  readonly whole: Polygon;
}

/**
 * The ground that a boundary file's polygons cover. Those inside or across each other become one,
 * so that only ground that none covers is left as a hole. Neighbours keep their common border.
 */
export function uniteParcels(polygons: readonly Polygon[]): Polygon[] {
  let groups: Parcel[][] = [];
  for (const polygon of largestFirst(polygons)) {
    const whole = polygonOf(polygon.coordinates.slice(0, 1));
    const looseM2 = LOOSE_SHARE * flatAreaM2(whole);
    const [met, others] = partition(groups, (group) =>
      group.some((parcel) => overlapM2(parcel.whole, whole) > looseM2),
    );
    groups = [...others, [...met.flat(), { polygon, whole }]];
  }
  return groups.flatMap((group) => {
    const parts = group.map(({ polygon }) => polygon);
    return parts.length > 1 ? clip(ClipType.Union, weld(parts).flat(), []) : withoutSpecks(parts);
  });
}

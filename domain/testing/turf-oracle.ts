import { difference } from '@turf/difference';
import { feature, featureCollection } from '@turf/helpers';
import { intersect } from '@turf/intersect';
import { kinks } from '@turf/kinks';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import sum from 'lodash/sum';

import { flatAreaM2 } from '@/domain/geometry/area';
import { polygonOf } from '@/domain/geometry/ring';
import type { Ring } from '@/domain/schema/polygon';

// Turf shares no clipping code with the app, so it can judge the app's results.

const HAIR_DEGREES = 1e-9;

function collect(polygons: readonly Polygon[]): FeatureCollection<Polygon> {
  return featureCollection(polygons.map((polygon) => feature(polygon)));
}

/** Measured flat, since Turf's spherical area gives a long hairline several square metres. */
function piecesM2(clipped: Feature<Polygon | MultiPolygon> | null): number[] {
  if (!clipped) return [];
  const { type, coordinates } = clipped.geometry;
  const pieces = type === 'Polygon' ? [coordinates] : coordinates;
  return pieces.map((rings) => flatAreaM2(polygonOf(rings as Ring[])));
}

export function turfOverlapM2(a: Polygon, b: Polygon): number {
  return sum(piecesM2(intersect(collect([a, b]))));
}

/** How much of `polygons` none of `covers` covers. */
export function turfUncoveredM2(polygons: readonly Polygon[], covers: readonly Polygon[]): number {
  return sum(polygons.flatMap((polygon) => piecesM2(difference(collect([polygon, ...covers])))));
}

export function turfCrossesItself(polygon: Polygon): boolean {
  return kinks(polygon).features.length > 0;
}

/** The areas of what is left when a hair-thin strip along a line is taken out. */
export function turfPiecesM2(polygon: Polygon, line: readonly Position[]): number[] {
  const strips = line.slice(1).map((to, index): Polygon => {
    const from = line[index];
    const scale = HAIR_DEGREES / Math.hypot(to[0] - from[0], to[1] - from[1]);
    const [x, y] = [(to[0] - from[0]) * scale, (to[1] - from[1]) * scale];
    const ring = [
      [from[0] - x + y, from[1] - y - x],
      [to[0] + x + y, to[1] + y - x],
      [to[0] + x - y, to[1] + y + x],
      [from[0] - x - y, from[1] - y + x],
    ];
    return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
  });
  return piecesM2(difference(collect([polygon, ...strips])));
}

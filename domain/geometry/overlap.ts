import { area, areaPaths, FillRule, intersect, type Paths64 } from 'clipper2-ts';
import maxBy from 'lodash/maxBy';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { localPlaneAt } from './local-plane';

const UNITS_PER_METRE = 1000;

export interface Overlap {
  readonly areaM2: number;
  /** A corner of the largest shared piece. */
  readonly at: Position;
}

export function overlapOf(a: Polygon, b: Polygon): Overlap | undefined {
  const plane = localPlaneAt(a.coordinates[0][0]);
  const pathsOf = (polygon: Polygon): Paths64 =>
    polygon.coordinates.map((ring) =>
      ring.map(plane.toMetres).map(([x, y]) => ({
        x: Math.round(x * UNITS_PER_METRE),
        y: Math.round(y * UNITS_PER_METRE),
      })),
    );
  const shared = intersect(pathsOf(a), pathsOf(b), FillRule.EvenOdd);
  const corner = maxBy(shared, (path) => area(path))?.[0];
  if (!corner) return undefined;
  return {
    areaM2: areaPaths(shared) / UNITS_PER_METRE ** 2,
    at: plane.toDegrees([corner.x / UNITS_PER_METRE, corner.y / UNITS_PER_METRE]),
  };
}

import type { Position } from '@/domain/schema/polygon';

interface Geometry {
  readonly type?: unknown;
  readonly coordinates?: unknown;
  readonly geometries?: unknown;
}

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

/** Heights and measures may follow the first two numbers. */
export const isPosition = (value: unknown): value is Position =>
  Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';

export const typeOf = (geometry: unknown): unknown => (geometry as Geometry | null)?.type;

/** The `coordinates` of each part of this type, out of any multi-part geometry or collection. */
export function partsOf(geometry: unknown, wanted: 'Point' | 'LineString' | 'Polygon'): unknown[] {
  const { type, coordinates, geometries } = (geometry ?? {}) as Geometry;
  if (type === wanted) return [coordinates];
  if (type === `Multi${wanted}`) return listOf(coordinates);
  return listOf(geometries).flatMap((member) => partsOf(member, wanted));
}

/**
 * Every position of a geometry, itself and not a copy. It goes by the type's depth, since V8 boxes
 * the numbers of each position if one line of code looks into both positions and rings.
 */
export function positionsIn(geometry: unknown): Position[] {
  const rings = partsOf(geometry, 'Polygon').flatMap(listOf);
  const positions: Position[] = [];
  for (const line of [partsOf(geometry, 'Point'), ...partsOf(geometry, 'LineString'), ...rings]) {
    for (const position of listOf(line)) if (isPosition(position)) positions.push(position);
  }
  return positions;
}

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

/** Every position of a geometry, itself and not a copy. */
export function positionsIn(geometry: unknown, found: Position[] = []): Position[] {
  const { coordinates, geometries } = (geometry ?? {}) as Geometry;
  const collect = (value: unknown): void => {
    if (isPosition(value)) found.push(value);
    else listOf(value).forEach(collect);
  };
  collect(coordinates);
  for (const member of listOf(geometries)) positionsIn(member, found);
  return found;
}

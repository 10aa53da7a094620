import { ENTITIES, type Entity, type Entry } from '@/domain/schema/entities';
import type { LineString } from '@/domain/schema/plan-line';
import type { Polygon } from '@/domain/schema/polygon';

// A geometry is many times the size of its record's other fields and seldom changes. Device and
// server store it apart, so that an edit of the other fields leaves it where it lies.

export type Geometry = Polygon | LineString;

export const hasGeometry = (entity: Entity): boolean => 'geometry' in ENTITIES[entity].fields.shape;

export function geometryOf({ entity, record }: Entry): Geometry | undefined {
  return hasGeometry(entity) ? (record as { geometry?: Geometry }).geometry : undefined;
}

export function jsonWithoutGeometry(entry: Entry): string {
  const { record } = entry;
  return JSON.stringify(geometryOf(entry) ? { ...record, geometry: undefined } : record);
}

/** The whole record's JSON, joined from its two parts without parsing them. */
export function joinedJson(fields: string, geometry: string | null): string {
  return geometry ? `${fields.slice(0, -1)},"geometry":${geometry}}` : fields;
}

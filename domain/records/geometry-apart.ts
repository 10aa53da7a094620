import { ENTITIES, type Entry } from '@/domain/schema/entities';

// A geometry is many times the size of its record's other fields and seldom changes. Device and
// server store it apart, so that an edit of the other fields leaves it where it lies.

export function geometryOf({ entity, record }: Entry): object | undefined {
  return 'geometry' in ENTITIES[entity].fields.shape
    ? (record as { geometry?: object }).geometry
    : undefined;
}

export function jsonWithoutGeometry(entry: Entry): string {
  const { record } = entry;
  return JSON.stringify(geometryOf(entry) ? { ...record, geometry: undefined } : record);
}

/** The whole record's JSON, joined from its two parts without parsing them. */
export function joinedJson(fields: string, geometry: string | null): string {
  return geometry ? `${fields.slice(0, -1)},"geometry":${geometry}}` : fields;
}

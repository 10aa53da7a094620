import { useLocalSearchParams } from 'expo-router';

import type { RecordOf } from '@/domain/schema/entities';
import type { Position } from '@/domain/schema/polygon';

import { useRecordEvenIfDeleted } from './useRecords';

export interface PointRoute<Point> {
  /** The address's query, which tells one form's draft from another's. */
  readonly query: string;
  readonly position: Position;
  /** Of the GPS fix that a new one was placed by. */
  readonly accuracyM?: number;
  readonly existing?: Point;
}

/** The marker or symbol that a form's address names: one by `id`, or a new one at `lon` and `lat`. */
export function usePointRoute<E extends 'marker' | 'planSymbol'>(
  entity: E,
): PointRoute<RecordOf<E>> | undefined {
  const { id, lon, lat, accuracy } =
    useLocalSearchParams<Partial<Record<'id' | 'lon' | 'lat' | 'accuracy', string>>>();
  const existing = useRecordEvenIfDeleted(entity, id);
  if (existing) return { query: `id=${id}`, position: [existing.lon, existing.lat], existing };
  const position: Position = [Number(lon), Number(lat)];
  if (!position.every(Number.isFinite)) return undefined;
  const accuracyM = Number(accuracy) || undefined;
  const query = `lon=${lon}&lat=${lat}${accuracyM ? `&accuracy=${accuracyM}` : ''}`;
  return { query, position, accuracyM };
}

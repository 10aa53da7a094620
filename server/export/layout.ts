import partition from 'lodash/partition';

import {
  ENTITIES,
  ENTITY_NAMES,
  type AnyRecord,
  type Entity,
  type Payload,
} from '@/domain/schema/entities';

/**
 * In an exported plan, `PLACED` records are features, which name their kind in the property
 * `entity`. `NESTED` ones have no place of their own, and are listed in their parent under their
 * bundle key.
 */
export const [PLACED, NESTED] = partition(ENTITY_NAMES, (entity) => !!ENTITIES[entity].geometry);

export const BOOKKEEPING = ['planId', 'version', 'deleted', 'updatedBy'];
export const PLAN_FIELDS = ['name', 'propertyDesignation', 'ownerRef'] as const;

/** A record's place as GeoJSON, if it has one. */
export function placeOf(entity: Entity, record: AnyRecord): unknown {
  const { geometry, lon, lat }: Payload = record;
  return ENTITIES[entity].geometry === 'point'
    ? { type: 'Point', coordinates: [lon, lat] }
    : geometry;
}

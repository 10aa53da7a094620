import partition from 'lodash/partition';

import { ENTITIES, ENTITY_NAMES } from '@/domain/schema/entities';

/**
 * In an exported plan, `PLACED` records are features, which name their kind in the property
 * `entity`. `NESTED` ones have no place of their own, and are listed in their parent under their
 * bundle key.
 */
export const [PLACED, NESTED] = partition(ENTITY_NAMES, (entity) => !!ENTITIES[entity].geometry);

import { standAt } from '@/domain/geometry/stand-at';
import type { Position } from '@/domain/schema/polygon';

import { propose, upsert, type Command } from './command';

export type MovableEntity = 'marker' | 'planSymbol';

/** A marker belongs to the stand that it is moved into, if any. */
export function movePoint(entity: MovableEntity, id: string, [lon, lat]: Position): Command {
  return (records) =>
    propose('edit', [
      entity === 'marker'
        ? upsert(entity, id, { lon, lat, standId: standAt(records, [lon, lat])?.id ?? null })
        : upsert(entity, id, { lon, lat }),
    ]);
}

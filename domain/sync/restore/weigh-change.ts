import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';

import type { Payload } from '@/domain/schema/entities';
import type { LocalView } from '@/domain/sync/local-view';
import type { QueuedChange } from '@/domain/sync/queued-action';
import type { OthersWrites } from './later-history';

export interface Weighed {
  /** Without the fields that a colleague has knowingly replaced since. */
  readonly change: QueuedChange;
  readonly clashes: boolean;
}

/**
 * What is left of a change on a restored server, going by values, since its versions mean nothing
 * there. Undefined if later work has replaced all of it.
 */
export function weighChange(
  change: QueuedChange,
  { replacing, rival }: OthersWrites,
  view: LocalView,
): Weighed | undefined {
  const { entity, entityId, op, before } = change;
  const held = view.records.getEvenIfDeleted(entity, entityId);
  // A colleague's record that the server lacks comes back when that colleague's device syncs.
  if (!held || (held.version === 0 && !view.creationOf(entityId)))
    return { change, clashes: !!before };
  // Whoever wrote to the record after its deletion had it back.
  if (op === 'delete' ? replacing.size > 0 : held.deleted && replacing.has('deleted'))
    return undefined;
  if (op === 'delete') return { change, clashes: rival.size > 0 && !held.deleted };

  const payload = omitBy(change.payload, (_, field) => replacing.has(field));
  if (isEmpty(payload)) return undefined;
  const present = (field: string): unknown => (held as Payload)[field] ?? null;
  const disagrees = (field: string): boolean =>
    rival.has(field) &&
    !isEqual(present(field), payload[field] ?? null) &&
    !(before && isEqual(present(field), before[field] ?? null));
  const isGone = held.deleted && payload.deleted !== false;
  // A colleague sent my new record in my place, and it was then deleted: to keep it is to restore it.
  if (isGone && !before) payload.deleted = false;
  return {
    change: { ...change, payload },
    clashes: isGone || Object.keys(payload).some(disagrees),
  };
}

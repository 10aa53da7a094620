import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';

import { remove } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import type { Payload } from '@/domain/schema/entities';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, type QueuedAction, type QueuedChange } from '@/domain/sync/queued-action';

function sumOf(changes: readonly QueuedChange[], view: LocalView): Change {
  const { entity, entityId, op } = changes[changes.length - 1];
  if (op === 'delete') return remove(entity, entityId);

  const latest: Payload = Object.assign({}, ...changes.map((change) => change.payload));
  const created = changes.some((change) => !change.before);
  const first: Payload = Object.assign({}, ...changes.map((change) => change.before).reverse());
  // A value that was changed and changed back is not mine to write.
  const payload = omitBy(latest, (value, field) => !created && isEqual(value, first[field]));
  // A later edit may have moved the status on from the one that was set.
  if (latest.status)
    payload.status = view.records.getEvenIfDeleted('stand', entityId)?.status ?? latest.status;
  return { entity, entityId, op, payload };
}

/** What the actions add up to: one edit per record, with only the fields that the user changed. */
export function myChanges(actions: readonly QueuedAction[], view: LocalView): Change[] {
  return Object.values(groupBy(changesOf(actions), 'entityId')).map((same) => sumOf(same, view));
}

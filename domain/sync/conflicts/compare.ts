import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { changedFields } from '@/domain/commands/command';
import { parentOf, type AnyRecord, type Entity, type Payload } from '@/domain/schema/entities';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, firstValues, type QueuedChange } from '@/domain/sync/queued-action';
import type { Mine } from './my-changes';

/** One record as this device wants it, beside the server's. A side that lacks it is undefined. */
export interface Comparison {
  readonly entity: Entity;
  readonly id: string;
  readonly mine?: AnyRecord;
  readonly server?: AnyRecord;
  readonly deletedOnServer: boolean;
  /** The fields that I changed and in which the server differs. */
  readonly fields: readonly string[];
  /** The earlier values of other fields that a colleague changed. */
  readonly serverBefore: Payload;
  /** What "Keep mine" does with those changes. */
  readonly theirs: 'kept' | 'merged' | 'lost';
}

/** What I saw of a record in the fields that a colleague may have changed since. */
function listSeenValues(changes: readonly QueuedChange[]): Payload {
  const noticed = firstValues(changes, 'serverBefore');
  const isDeleted = changes.at(-1)?.op === 'delete';
  // The status moves by itself, and is no loss in a record that goes.
  return isDeleted ? omit({ ...firstValues(changes, 'before'), ...noticed }, 'status') : noticed;
}

/** The records in which the actions differ from the server, or in which it has moved. */
export function compare(
  { actions, changes, records, mergedIds }: Mine,
  view: LocalView,
): Comparison[] {
  const queued = groupBy(changesOf(actions), 'entityId');

  return changes.flatMap(({ entity, entityId: id, op, payload }): Comparison[] => {
    const mine = op === 'delete' ? undefined : records.getEvenIfDeleted(entity, id);
    const server = view.copy.get(entity, id);
    const isNew = !server && queued[id]?.some(({ before }) => !before);
    const held = isNew ? undefined : view.copy.getEvenIfDeleted(entity, id);
    const changed = omit(payload, 'deleted');
    const fields = mine && held ? Object.keys(changedFields(held, changed)) : [];
    const others = omit(listSeenValues(queued[id] ?? []), ['deleted', ...Object.keys(changed)]);
    const serverBefore = server ? pick(others, Object.keys(changedFields(server, others))) : {};
    if (!mine === !server && fields.length === 0 && isEmpty(serverBefore)) return [];
    const parentId = server && parentOf(entity, server)?.id;
    const isMerged = mergedIds.includes((entity === 'landUseArea' && parentId) || id);
    const theirs = mine ? 'kept' : isMerged ? 'merged' : 'lost';
    const deletedOnServer = !!held?.deleted;
    return [{ entity, id, mine, server, deletedOnServer, fields, serverBefore, theirs }];
  });
}

import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { changedFields } from '@/domain/commands/command';
import { hasGeometry, type Geometry } from '@/domain/records/geometry-apart';
import {
  parentOf,
  type AnyRecord,
  type Entity,
  type Entry,
  type Payload,
} from '@/domain/schema/entities';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, type QueuedChange } from '@/domain/sync/queued-action';
import type { ConflictCard } from './cards';
import { firstValues, sumActions, type Mine } from './my-changes';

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
  const noticed = Object.assign({}, ...changes.map((change) => change.serverBefore).reverse());
  const isDeleted = changes.at(-1)?.op === 'delete';
  // The status moves by itself, and is no loss in a record that goes.
  return isDeleted ? omit({ ...firstValues(changes), ...noticed }, 'status') : noticed;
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

/** The server's treatments, plots and the like that stand in the way of a card's changes. */
export function obstaclesTo({ actions, cause }: ConflictCard, view: LocalView): Entry[] {
  const violation = cause?.violation;
  const mine = new Set(changesOf(actions).map((change) => change.entityId));
  const others = (parentId: string): Entry[] =>
    view.copy.childrenOfAnyKind(parentId).filter(({ record }) => !mine.has(record.id));
  if (violation?.rule === 'childrenRemain') return others(violation.entityId);
  if (violation?.rule !== 'noAction' && violation?.rule !== 'shareTotal') return [];
  return others(violation.standId).filter(({ entity }) => entity === 'treatment');
}

export interface OutlineSides {
  readonly mine: readonly Geometry[];
  readonly server: readonly Geometry[];
}

/** The outlines or lines to draw for a card: those that differ, and the server's stands that mine overlap. */
export function outlinesOf({ actions }: ConflictCard, view: LocalView): OutlineSides | undefined {
  const { changes, records } = sumActions(actions, view.copy);
  const pairs = changes
    .filter(
      ({ entity, op, payload }) => hasGeometry(entity) && (op === 'delete' || payload?.geometry),
    )
    .map(({ entity, entityId, op }) => {
      const drawn = entity as 'stand' | 'planLine';
      return {
        mine: op === 'delete' ? undefined : records.getEvenIfDeleted(drawn, entityId),
        server: view.copy.get(drawn, entityId),
      };
    })
    .filter(({ mine, server }) => !isEqual(mine?.geometry, server?.geometry));
  const mine = pairs.flatMap((pair) => pair.mine?.geometry ?? []);
  const overlapped = changesOf(actions).map(({ refusal }) =>
    refusal?.violation?.rule === 'overlap'
      ? view.copy.get('stand', refusal.violation.otherId)
      : undefined,
  );
  const stands = [...pairs.map((pair) => pair.server), ...overlapped].filter((stand) => !!stand);
  const server = uniqBy(stands, 'id').map((stand) => stand.geometry);
  return mine.length > 0 ? { mine, server } : undefined;
}

import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { changedFields } from '@/domain/commands/command';
import type { AnyRecord, Entity, Entry, Payload } from '@/domain/schema/entities';
import type { Polygon } from '@/domain/schema/polygon';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';
import type { ConflictCard } from './cards';
import { myChanges } from './my-changes';

/** One record as this device wants it, beside the server's. A side that lacks it is undefined. */
export interface Comparison {
  readonly entity: Entity;
  readonly id: string;
  readonly mine?: AnyRecord;
  readonly server?: AnyRecord;
  readonly deletedOnServer: boolean;
  /** The fields that I changed and in which the server differs. */
  readonly fields: readonly string[];
  /** The earlier values of other fields that a colleague changed. Both choices keep those changes. */
  readonly serverBefore: Payload;
}

/** The records in which the actions differ from the server, or in which it has moved. */
export function compare(actions: readonly QueuedAction[], view: LocalView): Comparison[] {
  const earlier = new Map<string, Payload>();
  for (const { entityId, serverBefore } of changesOf(actions))
    earlier.set(entityId, { ...serverBefore, ...earlier.get(entityId) });

  return myChanges(actions, view).flatMap(({ entity, entityId: id, op, payload }) => {
    const mine = op === 'delete' ? undefined : view.records.getEvenIfDeleted(entity, id);
    const held = view.copy.getEvenIfDeleted(entity, id);
    const server = view.copy.get(entity, id);
    const changed = omit(payload, 'deleted');
    const fields = mine && held ? Object.keys(changedFields(held, changed)) : [];
    const others = omit(earlier.get(id), ['deleted', ...Object.keys(changed)]);
    const serverBefore = server ? pick(others, Object.keys(changedFields(server, others))) : {};
    const same = !mine === !server && fields.length === 0 && isEmpty(serverBefore);
    return same
      ? []
      : [{ entity, id, mine, server, deletedOnServer: !!held?.deleted, fields, serverBefore }];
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
  readonly mine: readonly Polygon[];
  readonly server: readonly Polygon[];
}

/** The outlines to draw for a card: those that differ, and the server's stands that mine overlap. */
export function outlinesOf({ actions }: ConflictCard, view: LocalView): OutlineSides | undefined {
  const pairs = myChanges(actions, view)
    .filter(
      ({ entity, op, payload }) => entity === 'stand' && (op === 'delete' || payload?.geometry),
    )
    .map(({ entityId, op }) => ({
      mine: op === 'delete' ? undefined : view.records.getEvenIfDeleted('stand', entityId),
      server: view.copy.get('stand', entityId),
    }))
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

import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import { hasGeometry, type Geometry } from '@/domain/records/geometry-apart';
import type { Entry } from '@/domain/schema/entities';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf } from '@/domain/sync/queued-action';
import type { ConflictCard } from './cards';
import { sumActions } from './my-changes';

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

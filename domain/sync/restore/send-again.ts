import { applyChanges } from '@/domain/records/apply-changes';
import { parentOf } from '@/domain/schema/entities';
import type { Origin } from '@/domain/schema/history';
import type { Refusal } from '@/domain/schema/wire';
import { isCopiedStand } from '@/domain/sync/conflicts/read-ground';
import type { LocalView } from '@/domain/sync/local-view';
import { asQueued, type QueuedAction, type QueuedChange } from '@/domain/sync/queued-action';
import { firstIdOf, nextIdOf } from './attempt-ids';
import type { LaterHistory } from './later-history';
import { weighChange, type Weighed } from './weigh-change';

const CLASH: Refusal = { reason: 'stale', message: 'The server has another value, or no record' };

/** An old edit must not reopen a stand that a colleague went on to finish. */
function keepingStatuses(
  weighed: Weighed[],
  origin: Origin,
  view: LocalView,
  history: LaterHistory,
): Weighed[] {
  const changes = weighed.map(({ change }) => change);
  return applyChanges(view.records, changes, '')
    .ownEntries()
    .reduce((all, { entity, record: { id: entityId } }) => {
      const status = entity === 'stand' && view.records.get(entity, entityId)?.status;
      if (status !== 'done' || !history.othersWritesTo(entityId, origin).later.has('status'))
        return all;
      const own = all.find(({ change }) => change.entityId === entityId);
      if (own?.change.op === 'delete' || own?.change.payload?.status) return all;
      const id = changes[0].id.replace(
        firstIdOf(changes[0].id),
        (first) => `${first.slice(0, 36)}/${entityId}`,
      );
      const change: QueuedChange = {
        ...(own?.change ?? { id, entity, entityId, op: 'upsert', baseVersion: 0 }),
        payload: { ...own?.change.payload, status },
        before: { ...own?.change.before, status },
      };
      return [...all.filter((each) => each !== own), { change, clashes: !!own?.clashes }];
    }, weighed);
}

function weighAction(action: QueuedAction, view: LocalView, history: LaterHistory): Weighed[] {
  const { origin, changes, kept = [] } = action;
  // What was in conflict before the restore stays so, and what only waited behind it is free.
  if (!origin) {
    return changes.map((change) => ({ change, clashes: hasOwnFault(change) }));
  }
  // A merged stand, a part and a patch have their figures from all the values of other stands.
  const isDerived =
    [action, ...kept].some(({ kind }) => kind === 'merge') || changes.some(isCopiedStand);
  const weighed = changes.flatMap((change) => {
    const writes = history.othersWritesTo(change.entityId, origin);
    const outcome = weighChange(change, writes, view);
    const isOutdated =
      isDerived && !!change.before && change.entity === 'stand' && writes.rival.size > 0;
    return outcome ? { ...outcome, clashes: outcome.clashes || isOutdated } : [];
  });
  return keepingStatuses(weighed, origin, view, history);
}

export function hasOwnFault({ refusal }: QueuedChange): boolean {
  return refusal?.reason === 'stale' || refusal?.reason === 'rule';
}

function rechained(
  { change, clashes }: Weighed,
  action: QueuedAction,
  view: LocalView,
): QueuedChange {
  const { entity, entityId, payload } = change;
  const held = view.records.getEvenIfDeleted(entity, entityId);
  const parent = parentOf(entity, { ...held, ...payload });
  const links = view.chain(change, parent?.id, clashes);
  const fault = (!action.origin && change.refusal) || CLASH;
  return {
    ...change,
    ...links,
    id: nextIdOf(change.id),
    payload: held?.deleted && !change.before ? { ...payload, deleted: false } : payload,
    refusal: clashes ? fault : links.refusal,
    serverBefore: undefined,
  };
}

/**
 * The actions, in order, made ready to queue on top of `view`, to which they are added. One
 * whose values clash with the server's comes out as a conflict; one that later work has wholly
 * replaced is left out.
 */
export function sendAgain(
  actions: readonly QueuedAction[],
  view: LocalView,
  history: LaterHistory,
): QueuedAction[] {
  return actions.flatMap((action) => {
    const changes = weighAction(action, view, history).map((each) => rechained(each, action, view));
    if (changes.length === 0) return [];
    const again = { ...action, id: nextIdOf(action.id), ...asQueued(changes) };
    view.append(again);
    return again;
  });
}

/** Marks the changes that a colleague's edit overtook before they were sent. */
export function markOvertaken(action: QueuedAction, view: LocalView): QueuedAction {
  if (action.origin) return action;
  const isOvertaken = ({ entity, entityId, baseVersion }: QueuedChange): boolean =>
    view.foreignVersionOf(entityId) > baseVersion &&
    (view.copy.getEvenIfDeleted(entity, entityId)?.version ?? 0) > baseVersion;
  const changes = action.changes.map((change) =>
    !hasOwnFault(change) && isOvertaken(change) ? { ...change, refusal: CLASH } : change,
  );
  return { ...action, changes };
}

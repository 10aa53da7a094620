import { undo } from '@/domain/commands/undo';
import { buildAction, isSaved } from '@/domain/sync/build-action';
import type { Seen } from '@/domain/sync/local-view';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';
import { reissued, type Resolution, type Resolved, type Situation } from './resolve';

/** A choice on a card, and the plan as it was straight after it. */
export interface MadeChoice extends Resolved {
  readonly planId: string;
  readonly seen: Seen;
  readonly nextSeq: number;
}

export function listTouchedIds({ removed, added }: Resolved): string[] {
  return changesOf([...removed, ...added]).map(({ entityId }) => entityId);
}

/** Undoing "Keep mine" deletes the records that it made, so the card has to restore them. */
function restoringNewRecords(action: QueuedAction): QueuedAction {
  const changes = action.changes.map((change) =>
    change.before ? change : { ...change, payload: { ...change.payload, deleted: false } },
  );
  return { ...action, changes };
}

/**
 * Brings a card back. What "Keep mine" wrote may be on the server already, so a new action takes
 * it back. Later work on the same records, by anyone, stands in the way.
 */
export function undoChoice(choice: MadeChoice, situation: Situation): Resolution {
  const { local, view, queue, nextSeq, environment } = situation;
  const touchedIds = new Set(listTouchedIds(choice));
  const [kept] = choice.added;
  const later = queue.filter(({ id, seq, state }) =>
    id === kept?.id ? state !== 'pending' : seq >= choice.nextSeq,
  );
  const isOvertaken =
    changesOf(later).some(({ entityId }) => touchedIds.has(entityId)) ||
    [...touchedIds].some((id) => view.foreignVersionOf(id) !== choice.seen[id]);
  if (isOvertaken) return { type: 'changed' };
  if (!kept) return { type: 'resolved', removed: [], added: reissued(choice.removed, situation) };
  if (!local.assigned) return { type: 'readOnly' };

  const built = buildAction(view, undo(kept)(view.records, environment), {
    seq: nextSeq,
    environment,
  });
  if (!isSaved(built)) return built;
  const takenBack = built.type === 'saved' ? [built.action] : [];
  const card = reissued(choice.removed, { nextSeq: nextSeq + takenBack.length, environment });
  return { type: 'resolved', removed: [], added: [...takenBack, ...card.map(restoringNewRecords)] };
}

import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ChangeResult } from '@/domain/schema/wire';
import { minimalResults } from '@/domain/sync/server/minimal-results';
import { groupIntoActions } from '@/domain/sync/server/read-actions';
import { giveWay } from '@/server/give-way';
import type { Database } from '@/server/storage/tables';

import { applySync, type SyncRequest } from './apply-sync';
import { boundAnswer } from './bound-answer';

/** A turn loads the records of this many changes, unless one action has more. */
const CHANGES_PER_TURN = 1000;
const TURN_MS = 200;

interface Request extends SyncRequest {
  readonly isMinimal: boolean;
  /** Whether the sender has stopped waiting for the answer. */
  readonly isAbandoned: () => boolean;
}

/** Whole actions from `first` on, as their places in the request. */
function takeChanges(actions: readonly number[][], first: number, most: number): number[] {
  let indexes = actions[first] ?? [];
  for (const action of actions.slice(first + 1, first + most)) {
    if (indexes.length + action.length > most) break;
    indexes = indexes.concat(action);
  }
  return indexes;
}

/** Judges as many of the changes as there is time for, in one transaction. */
function takeTurn(db: Database, request: SyncRequest): Promise<ChangeResult[]> {
  return db.transaction().execute((trx) => {
    const end = performance.now() + TURN_MS;
    return applySync(trx, request, { giveWay, isTurnOver: () => performance.now() > end });
  });
}

/**
 * Applies a request in short transactions of whole actions, since others wait for the database
 * while one is open. Receipts make it safe to repeat a request that was cut off between two.
 */
export async function syncInTurns(db: Database, request: Request): Promise<ChangeResult[]> {
  const actions = groupIntoActions(request.changes);
  const bounded = boundAnswer();
  const answer: ChangeResult[] = [];
  let [next, most] = [0, CHANGES_PER_TURN];
  for (;;) {
    const indexes = takeChanges(actions, next, most);
    const changes = indexes.map((index) => request.changes[index]);
    const results = await takeTurn(db, { ...request, changes });
    (request.isMinimal ? minimalResults(results) : results).forEach((result, place) => {
      answer[indexes[place]] = bounded({ ...result, plan: undefined });
    });
    // The first result tells where the plan stands after the whole request.
    if (results[0]) answer[0] = { ...answer[0], plan: results[0].plan };

    while (next < actions.length && answer[actions[next][0]]) next++;
    if (next === actions.length || request.isAbandoned()) return answer;
    // What a turn loads but has no time for is loaded again by the next.
    most = Math.min(
      2 * (results.length < indexes.length ? results.length : most),
      CHANGES_PER_TURN,
    );
    await nextTurn();
  }
}

import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import { propose, type Environment } from '@/domain/commands/command';
import { listNewCutsInNo } from '@/domain/rules/cuts-in-no';
import type { Polygon } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

import { buildAction } from './build-action';
import type { Consequence } from './consequence';
import {
  adjustToOutlines,
  listFirstOutlines,
  listPlaced,
  markForReview,
  renumberNewStands,
} from './crossed-work';
import { keepHectares } from './keep-hectares';
import { LocalView, type CopyEntry } from './local-view';
import { changesOf, isRefused, type QueuedAction } from './queued-action';

interface Pull {
  /** The plan before the pull. */
  readonly view: LocalView;
  readonly incoming: readonly CopyEntry[];
  /** My actions that the server has taken since the last pull. */
  readonly readSent: () => Promise<readonly QueuedAction[]>;
  /** The last bundle came with a restore, and so went past this step. */
  readonly isAfterRestore: boolean;
  /** The plan's queue. */
  readonly queue: readonly QueuedAction[];
  readonly nextSeq: number;
  readonly environment: Environment;
}

export interface Reconciled {
  readonly action: QueuedAction;
  readonly consequences: readonly Consequence[];
}

/**
 * The action that sets right what went amiss where my latest work crossed a colleague's. It falls
 * to the device that syncs later, since that one is the first to see both.
 */
export async function reconcilePull(pull: Pull): Promise<Reconciled | undefined> {
  const { view, incoming, queue, nextSeq: seq, environment } = pull;
  const theirs = incoming
    .map((entry) => ({ ...entry, held: view.copy.getEvenIfDeleted(entry.entity, entry.record.id) }))
    .filter(({ record, held }) => record.version !== held?.version);
  const stands = theirs.flatMap(({ entity, record, held }) =>
    entity === 'stand' && !record.deleted
      ? { stand: record as Stand, held: held as Stand | undefined }
      : [],
  );
  // A refusal has brought its record ahead of the pull.
  const refusedOutlines = listFirstOutlines(queue, 'serverBefore');
  if (theirs.length + refusedOutlines.length === 0 && !pull.isAfterRestore) return undefined;
  const pending = queue.filter((action) => !isRefused(action));
  const mine = [...(await pull.readSent()), ...pending];
  if (mine.length === 0) return undefined;

  const after = new LocalView(view.planId);
  after.copy = view.copy.layer();
  after.rebase(incoming, pending);
  const { records } = after;
  const seenByMe = new Map([
    ...stands.flatMap(({ stand, held }): [string, Polygon][] =>
      held && !isEqual(held.geometry, stand.geometry) ? [[held.id, held.geometry]] : [],
    ),
    ...refusedOutlines,
  ]);
  const madeByThem = theirs.flatMap(({ entity, record, held }) =>
    held ? [] : { entity, entityId: record.id },
  );
  const rivals = stands.flatMap(({ stand, held }) => (stand.number === held?.number ? [] : stand));
  const adjustments = [
    ...adjustToOutlines(records, listPlaced(mine), seenByMe),
    ...adjustToOutlines(records, madeByThem, new Map(listFirstOutlines(mine, 'before'))),
    ...keepHectares(records, mine),
    ...renumberNewStands(records, mine, rivals),
    ...listNewCutsInNo(view.records, records, changesOf(mine)).flatMap(markForReview),
  ];
  const changes = adjustments.map(({ change }) => change);
  const built = buildAction(after, propose('reconcile', changes), { seq, environment });
  const consequences = uniqWith(
    adjustments.map(({ consequence }) => consequence),
    isEqual,
  );
  return built.type === 'saved' ? { action: built.action, consequences } : undefined;
}

import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { HistoryEntry, Origin } from '@/domain/schema/history';
import type { Cursor, Plan } from '@/domain/schema/plan';
import type { Bundle } from '@/domain/schema/wire';
import { entriesLostFrom, entriesOf } from '@/domain/sync/bundle';
import { cardsOf } from '@/domain/sync/conflicts/cards';
import { LocalView, type CopyEntry } from '@/domain/sync/local-view';
import {
  asSent,
  changesOf,
  isRefused,
  type QueuedAction,
  type SentAction,
} from '@/domain/sync/queued-action';
import { findNewestKept, LaterHistory, originOf } from './later-history';
import { hasOwnFault, markOvertaken, sendAgain } from './send-again';

/** What a device holds of one plan. */
export interface Held {
  readonly view: LocalView;
  readonly cursor: Cursor | null;
  readonly queue: readonly QueuedAction[];
  readonly sent: readonly SentAction[];
}

export interface Requeued {
  /** They take the place of `replaced` in the queue. */
  readonly actions: readonly QueuedAction[];
  readonly replaced: readonly QueuedAction[];
  /** Those of `replaced` that the server turned out to have. */
  readonly sent: readonly SentAction[];
}

export interface Recovery extends Requeued {
  /** The whole new copy. */
  readonly entries: readonly CopyEntry[];
  /** The acknowledged actions that the server had lost. */
  readonly lost: readonly SentAction[];
}

/** Unsent work builds on what the last bundle brought. */
function originAt(cursor: Cursor | null): Origin {
  return { epoch: cursor?.epoch ?? '', at: cursor?.changedAt ?? '', wasApplied: false };
}

/** How far back the history must be read for the queue's sake. */
export function originsOf({ queue, cursor }: Pick<Held, 'queue' | 'cursor'>): Origin[] {
  return [...(cursor ? [originAt(cursor)] : []), ...queue.flatMap(({ origin }) => origin ?? [])];
}

function requeue(
  actions: readonly QueuedAction[],
  base: LocalView,
  history: LaterHistory,
  plan: Plan,
): Omit<Requeued, 'replaced'> {
  const [applied, unapplied] = partition(actions, (action) => history.entryOf(action));
  const sent = applied.map((action) => {
    const { at, epoch } = history.entryOf(action) as HistoryEntry;
    return asSent({ ...action, state: 'pending' }, { at, epoch }, plan);
  });
  return { sent, actions: sendAgain(sortBy(unapplied, 'seq'), base, history) };
}

function copyFrom(bundle: Bundle, view: LocalView, actions: readonly QueuedAction[]): CopyEntry[] {
  const incoming = entriesOf(bundle).map(({ entity, record }) => {
    const old = view.copy.getEvenIfDeleted(entity, record.id);
    const foreignVersion = view.foreignVersionOf(record.id);
    const isSame = isEqual(omit(old, 'status'), omit(record, 'status'));
    return { entity, record, foreignVersion: isSame ? foreignVersion : record.version };
  });
  const created = new Set(changesOf(actions).flatMap((each) => (each.before ? [] : each.entityId)));
  const lost = entriesLostFrom(incoming, view).filter(({ record }) => !created.has(record.id));
  return [...incoming, ...lost];
}

/**
 * Brings a device onto a restored server's history: a new copy, and a queue that holds the lost
 * actions followed by the unsent ones. `entries` end at the bundle's version.
 */
export function recover(held: Held, bundle: Bundle, entries: readonly HistoryEntry[]): Recovery {
  const { view, cursor, queue, sent } = held;
  const history = new LaterHistory(entries, bundle.plan.epoch, [...sent, ...queue]);
  const lost = sent
    .slice(findNewestKept(sent, entries) + 1)
    .filter((action) => !history.entryOf(action));
  const unsent = queue
    .map((action) => markOvertaken(action, (id) => view.foreignVersionOf(id)))
    .map((action) =>
      action.origin || action.changes.some(hasOwnFault)
        ? action
        : { ...action, origin: originAt(cursor) },
    );
  const actions = [
    ...lost.map((action) => ({ ...omit(action, 'applied', 'reached'), origin: originOf(action) })),
    ...unsent,
  ];

  const copy = copyFrom(bundle, view, actions);
  const base = new LocalView(view.planId);
  base.rebase(copy, []);
  return { ...requeue(actions, base, history, bundle.plan), replaced: queue, entries: copy, lost };
}

/** Lost work that clashed, with all that waits behind it. A colleague's may since have come back. */
function findClashing({ view, queue }: Pick<Held, 'view' | 'queue'>): QueuedAction[] {
  return cardsOf(view, queue)
    .filter(({ kind, waiting }) => kind === 'conflict' && !waiting)
    .filter(({ actions }) => actions.some(({ origin }) => origin))
    .flatMap(({ actions }) => actions);
}

/** Weighs those actions against the plan as it is now. `entries` end at the copy's version. */
export function weighAgain(held: Held, plan: Plan, entries: readonly HistoryEntry[]): Requeued {
  const { view, queue, sent } = held;
  const clashing = new Set(findClashing(held));
  const history = new LaterHistory(entries, plan.epoch, [...sent, ...queue]);
  const base = view.withQueue(queue.filter((action) => !clashing.has(action)));
  const replaced = [...clashing];
  const marked = replaced.map((action) => markOvertaken(action, (id) => view.foreignVersionOf(id)));
  const again = requeue(marked, base, history, plan);
  // A card that the planner may be reading is left alone unless something on it can go up.
  const isSame = again.actions.length === replaced.length && again.actions.every(isRefused);
  return isSame ? { actions: [], replaced: [], sent: [] } : { ...again, replaced };
}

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
  listBaseTimes,
  type QueuedAction,
  type SentAction,
} from '@/domain/sync/queued-action';
import { LaterHistory, originOf, timesNamedBy } from './later-history';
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
  /** The actions that the server turned out to have. */
  readonly sent: readonly SentAction[];
}

export interface Recovery extends Requeued {
  /** The whole new copy. */
  readonly entries: readonly CopyEntry[];
  /** The acknowledged actions from after the backup, which are now in `actions` or `sent`. */
  readonly forgotten: readonly SentAction[];
  /** How many of those the server lacked. */
  readonly lostCount: number;
}

/** Where the device's last bundle lay, with every time that it knows of in that history. */
function positionOf({ view, cursor, sent }: Held): Origin {
  const written = view.copy.everyEntry().filter(({ record }) => record.version > 0);
  const follows = [
    ...written.map(({ record }) => record.updatedAt),
    ...sent.flatMap((action) => [...timesNamedBy(originOf(action))]),
  ];
  const at = (cursor ? cursor.changedAt : sent.at(-1)?.applied.at) ?? '';
  return { epoch: cursor?.epoch ?? '', at, wasApplied: false, follows };
}

/** How far back the history must be read to recover. */
export function originsOf(held: Held): Origin[] {
  return [positionOf(held), ...held.queue.flatMap(({ origin }) => origin ?? [])];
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

/** A form stays valid if all that its record has lost is work that this device sends again. */
function copyFrom(
  bundle: Bundle,
  view: LocalView,
  actions: readonly QueuedAction[],
  hasOthersWrites: (recordId: string) => boolean,
): CopyEntry[] {
  const incoming = entriesOf(bundle).map(({ entity, record }) => {
    const old = view.copy.getEvenIfDeleted(entity, record.id);
    const isKnown =
      isEqual(omit(old, 'status'), omit(record, 'status')) ||
      (!!old?.version && !hasOthersWrites(record.id));
    const foreignVersion = isKnown
      ? view.foreignVersionOf(record.id)
      : view.foreignVersionWith(record);
    return { entity, record, foreignVersion };
  });
  const created = new Set(changesOf(actions).flatMap((each) => (each.before ? [] : each.entityId)));
  const lost = entriesLostFrom(incoming, view).filter(
    ({ record: { id } }) => !created.has(id) || view.foreignVersionOf(id) > 0,
  );
  return [...incoming, ...lost];
}

/**
 * Brings a device onto a restored server's history: a new copy, and a queue that holds the lost
 * actions followed by the unsent ones. `entries` end at the bundle's version.
 */
export function recover(held: Held, bundle: Bundle, entries: readonly HistoryEntry[]): Recovery {
  const { view, queue, sent } = held;
  const position = positionOf(held);
  const times = timesNamedBy(position);
  const sharedAt = entries.find(({ at }) => times.has(at))?.at ?? '';
  const follow = (origin: Origin, follows = origin.follows ?? []): Origin => ({
    ...origin,
    follows: sharedAt ? [...follows, sharedAt] : follows,
  });
  const [kept, forgotten] = partition(sent, ({ applied }) => applied.at <= sharedAt);
  // What they crossed has been set right once, and may now arrive in another order.
  const resent = forgotten.map((action) => ({
    ...omit(action, 'applied', 'reached', 'seenStands'),
    origin: follow(originOf(action)),
  }));
  const unsent = queue
    .map((action) => markOvertaken(action, view))
    .map((action) =>
      action.origin || action.changes.some(hasOwnFault)
        ? action
        : { ...action, origin: follow(position, listBaseTimes(action, view.copy)) },
    );
  const actions = [...resent, ...unsent];
  const history = new LaterHistory(entries, [...kept, ...actions]);

  const copy = copyFrom(bundle, view, actions, (id) => {
    const { replacing, rival } = history.othersWritesTo(id, position);
    return replacing.size + rival.size > 0;
  });
  const base = new LocalView(view.planId);
  base.rebase(copy, []);
  const lostCount = resent.filter((action) => !history.entryOf(action)).length;
  const requeued = requeue(actions, base, history, bundle.plan);
  return { ...requeued, replaced: queue, entries: copy, forgotten, lostCount };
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
  const history = new LaterHistory(entries, [...sent, ...queue]);
  const base = view.withQueue(queue.filter((action) => !clashing.has(action)));
  const replaced = [...clashing];
  const marked = replaced.map((action) => markOvertaken(action, view));
  const again = requeue(marked, base, history, plan);
  // A card that the planner may be reading is left alone unless something on it can go up.
  const isSame = again.actions.length === replaced.length && again.actions.every(isRefused);
  return isSame ? { actions: [], replaced: [], sent: [] } : { ...again, replaced };
}

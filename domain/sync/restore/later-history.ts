import findLastIndex from 'lodash/findLastIndex';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import type { HistoryChange, HistoryEntry, Origin } from '@/domain/schema/history';
import { changesOf, type QueuedAction, type SentAction } from '@/domain/sync/queued-action';
import { firstIdOf } from './attempt-ids';

/** The fields of one record that others have written, beyond what an action could build on. */
export interface OthersWrites {
  /** Written by planners who had the action in front of them, and replaced its values. */
  readonly replacing: ReadonlySet<string>;
  /** Written by planners who knew nothing of it. */
  readonly rival: ReadonlySet<string>;
}

export const originOf = ({ applied }: SentAction): Origin => ({ ...applied, wasApplied: true });

const isBehind = (entry: HistoryEntry, origin: Origin): boolean =>
  entry.epoch === origin.epoch && entry.at <= origin.at;

function fieldsWrittenBy({ op, before, after, derived = [] }: HistoryChange): string[] {
  if (op === 'delete') return ['deleted'];
  const fields = Object.keys(after ?? {}).filter((field) => !derived.includes(field));
  return before ? fields : [...fields, 'deleted'];
}

/** The place in `sent` of the newest action that the entries hold; -1 if they hold none. */
export function findNewestKept(
  sent: readonly SentAction[],
  entries: readonly HistoryEntry[],
): number {
  const ids = new Set(entries.flatMap(({ changes }) => changes.map(({ id }) => id)));
  return findLastIndex(sent, ({ changes }) => ids.has(changes[0].id));
}

/** Whether the entries reach back past everything that a restore can have taken from a device. */
export function reachesBack(
  entries: readonly HistoryEntry[],
  sent: readonly SentAction[],
  origins: readonly Origin[],
): boolean {
  const passes = (origin: Origin): boolean =>
    entries.some((entry) => isBehind(entry, origin) && entry.at !== origin.at);
  return (
    origins.every(passes) &&
    (sent.length === 0 || passes(originOf(sent[0])) || findNewestKept(sent, entries) >= 0)
  );
}

/** The end of a restored server's history, as it bears on one device's actions. */
export class LaterHistory {
  private readonly entriesByChangeId = new Map<string, HistoryEntry>();
  private readonly othersChanges: Record<string, { index: number; change: HistoryChange }[]>;

  /** `entries` are newest first, and `epoch` is the server's present one. */
  constructor(
    private readonly entries: readonly HistoryEntry[],
    private readonly epoch: string,
    mine: readonly QueuedAction[],
  ) {
    const myIds = new Set(changesOf(mine).map(({ id }) => firstIdOf(id)));
    const others = entries.flatMap((entry, index) => {
      const ids = entry.changes.flatMap(({ id }) => (id ? firstIdOf(id) : []));
      ids.forEach((id) => this.entriesByChangeId.set(id, entry));
      return ids.some((id) => myIds.has(id))
        ? []
        : entry.changes.map((change) => ({ index, change }));
    });
    this.othersChanges = groupBy(others, 'change.entityId');
  }

  /** The entry that applied the action, in this attempt or another. */
  entryOf({ changes }: QueuedAction): HistoryEntry | undefined {
    return changes.map(({ id }) => this.entriesByChangeId.get(firstIdOf(id))).find(Boolean);
  }

  othersWritesTo(recordId: string, origin: Origin): OthersWrites {
    const [replacing, rival] = [new Set<string>(), new Set<string>()];
    for (const { index, change } of this.othersChanges[recordId] ?? []) {
      if (index >= this.sharedFrom(origin)) break;
      const theirs = this.entries[index].origin;
      const isSameHistory = theirs?.epoch === origin.epoch;
      if (isSameHistory && theirs.wasApplied && theirs.at <= origin.at) continue;
      const replaces = isSameHistory && origin.wasApplied && theirs.at >= origin.at;
      fieldsWrittenBy(change).forEach((field) => (replaces ? replacing : rival).add(field));
    }
    return { replacing, rival };
  }

  /** The index from which the entries were also in the history that the origin lies in. */
  private readonly sharedFrom = memoize(
    (origin: Origin): number => {
      const { entries } = this;
      const behind = entries.findIndex((entry) => isBehind(entry, origin));
      if (behind >= 0) return behind;
      const first = findLastIndex(entries, ({ epoch }) => epoch === origin.epoch);
      // Of an epoch that the server has no trace of, nothing is known to be shared.
      return first >= 0 || this.epoch === origin.epoch ? first + 1 : entries.length;
    },
    ({ epoch, at }) => `${epoch} ${at}`,
  );
}

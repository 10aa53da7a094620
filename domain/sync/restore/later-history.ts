import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import type { HistoryChange, HistoryEntry, Origin } from '@/domain/schema/history';
import { changesOf, type QueuedAction, type SentAction } from '@/domain/sync/queued-action';
import { firstIdOf } from './attempt-ids';

// Each restore starts another history, and neither the epoch nor the order of two times tells
// whether they lie in the same one. A time itself cannot recur, so the proof is that one action
// names the other's time as what it followed. Whatever lacks that proof is weighed by its values.

/** The fields of one record that others have written, beyond what an action could build on. */
export interface OthersWrites {
  /** Written by planners who had the action in front of them, and replaced its values. */
  readonly replacing: ReadonlySet<string>;
  /** Written by planners who are not known to have seen it. */
  readonly rival: ReadonlySet<string>;
  /** Those of both that were first written after it, and have been sent again. */
  readonly later: ReadonlySet<string>;
}

export const originOf = ({ applied }: SentAction): Origin => ({ ...applied, wasApplied: true });

export const timesNamedBy = ({ at, follows = [] }: Origin): Set<string> =>
  new Set([at, ...follows]);

/** The index from which the entries, newest first, lie behind `at` in the history of `times`. */
export function findShared(
  entries: readonly HistoryEntry[],
  times: ReadonlySet<string>,
  at: string,
): number {
  const proven = entries.findIndex((entry) => times.has(entry.at));
  const shared =
    proven < 0 ? -1 : entries.findIndex((entry, index) => index >= proven && entry.at <= at);
  return shared < 0 ? entries.length : shared;
}

function fieldsWrittenBy({ op, before, after, derived = [] }: HistoryChange): string[] {
  if (op === 'delete') return ['deleted'];
  const fields = Object.keys(after ?? {}).filter((field) => !derived.includes(field));
  return before ? fields : [...fields, 'deleted'];
}

/** The end of a restored server's history, as it bears on one device's actions. */
export class LaterHistory {
  private readonly entriesByChangeId = new Map<string, HistoryEntry>();
  private readonly othersChanges: Record<string, { index: number; change: HistoryChange }[]>;
  private readonly originsByTime: Record<string, Origin[]>;

  /** `entries` are newest first. */
  constructor(
    private readonly entries: readonly HistoryEntry[],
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
    const applied = [...mine, ...entries].flatMap(({ origin }) =>
      origin?.wasApplied ? origin : [],
    );
    this.originsByTime = groupBy(applied, 'at');
  }

  /** The entry that applied the action, in this attempt or another. */
  entryOf({ changes }: QueuedAction): HistoryEntry | undefined {
    return changes.map(({ id }) => this.entriesByChangeId.get(firstIdOf(id))).find(Boolean);
  }

  othersWritesTo(recordId: string, origin: Origin): OthersWrites {
    const [replacing, rival, later] = [new Set<string>(), new Set<string>(), new Set<string>()];
    for (const { index, change } of this.othersChanges[recordId] ?? []) {
      if (index >= this.sharedFrom(origin)) break;
      const theirs = this.entries[index].origin;
      if (theirs && this.comesAfter(origin, theirs)) continue;
      const fields = fieldsWrittenBy(change);
      const writes = theirs && this.comesAfter(theirs, origin) ? replacing : rival;
      fields.forEach((field) => writes.add(field));
      if (theirs && origin.wasApplied && theirs.at >= origin.at)
        fields.forEach((field) => later.add(field));
    }
    return { replacing, rival, later };
  }

  private comesAfter(origin: Origin, earlier: Origin): boolean {
    return (
      earlier.wasApplied && earlier.at <= origin.at && this.timesBehind(origin).has(earlier.at)
    );
  }

  /** What the origin followed, what that followed, and so on. */
  private readonly timesBehind = memoize((origin: Origin): ReadonlySet<string> => {
    const times = timesNamedBy(origin);
    for (const time of times)
      for (const { follows } of this.originsByTime[time] ?? [])
        follows?.forEach((each) => times.add(each));
    return times;
  });

  private readonly sharedFrom = memoize((origin: Origin): number =>
    findShared(this.entries, this.timesBehind(origin), origin.at),
  );
}

import uniqBy from 'lodash/uniqBy';

import {
  HISTORY_PAGE,
  type HistoryEntry,
  type HistoryQuery,
  type Origin,
} from '@/domain/schema/history';
import type { Plan } from '@/domain/schema/plan';
import { findShared, timesNamedBy } from './later-history';

function reachesBehind(entries: readonly HistoryEntry[], origin: Origin): boolean {
  const shared = entries[findShared(entries, timesNamedBy(origin), origin.at)];
  // The actions of one request share their time, and may go on in the next page.
  return !!shared && shared.at !== entries.at(-1)?.at;
}

/** The plan's history from its version backwards, to where it is also that of each origin. */
export async function readHistoryFor(
  origins: readonly Origin[],
  { version }: Plan,
  fetchPage: (query: HistoryQuery) => Promise<readonly HistoryEntry[]>,
): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  const distinct = uniqBy(origins, 'at');
  while (!distinct.every((origin) => reachesBehind(entries, origin))) {
    const page = await fetchPage({
      before: entries.at(-1)?.version ?? version + 1,
      limit: HISTORY_PAGE.most,
    });
    if (page.length === 0) break;
    entries.push(...page);
  }
  return entries;
}

import uniqBy from 'lodash/uniqBy';

import { HISTORY_PAGE, type HistoryEntry, type HistoryQuery } from '@/domain/schema/history';
import type { Plan } from '@/domain/schema/plan';
import { reachesBack } from './later-history';
import { originsOf, type Held } from './recover';

/** The plan's history from its version backwards, as far as it bears on what is held. */
export async function readHistoryFor(
  held: Omit<Held, 'view'>,
  { version }: Plan,
  fetchPage: (query: HistoryQuery) => Promise<readonly HistoryEntry[]>,
): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  const origins = uniqBy(originsOf(held), ({ epoch, at }) => epoch + at);
  while (!reachesBack(entries, held.sent, origins)) {
    const page = await fetchPage({
      before: entries.at(-1)?.version ?? version + 1,
      limit: HISTORY_PAGE.most,
    });
    if (page.length === 0) break;
    entries.push(...page);
  }
  return entries;
}

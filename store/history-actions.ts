import { findMissingDeleted } from '@/domain/history/past-action';
import { HISTORY_PAGE, type HistoryEntry, type HistoryQuery } from '@/domain/schema/history';
import type { SentAction } from '@/domain/sync/queued-action';

import { workspace } from './workspace';

/** One page of the server's history, as far as the device's copy of the plan reaches. */
export async function fetchHistoryPage(
  planId: string,
  query: HistoryQuery,
): Promise<{ page: HistoryEntry[]; isLast: boolean }> {
  const { api, replica } = workspace();
  const pulled = replica.plan(planId)?.cursor?.version ?? 0;
  const page: HistoryEntry[] = [];
  let isLast = false;
  // The server also ends an answer at a size, so only an empty one is the end.
  while (!isLast && page.length < HISTORY_PAGE.usual) {
    const before = page.at(-1)?.version ?? query.before ?? pulled + 1;
    const answer = await api.fetchHistory(planId, { ...query, before });
    page.push(...answer);
    isLast = answer.length === 0;
  }
  await replica.exclusively(async (access) => {
    const entries = findMissingDeleted(page, (await access.view(planId)).copy);
    if (entries.length > 0 && replica.plan(planId)?.cursor)
      await access.write({ copies: [{ planId, entries }] });
  });
  return { page, isLast };
}

export function readSentActions(planId: string): Promise<SentAction[]> {
  return workspace().replica.readSent(planId);
}

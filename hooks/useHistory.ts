import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { concernsStand, listPastActions, type PastAction } from '@/domain/history/past-action';
import type { HistoryEntry } from '@/domain/schema/history';
import type { LocalPlan } from '@/domain/schema/plan';
import type { SentAction } from '@/domain/sync/queued-action';
import { fetchHistoryPage, readSentActions } from '@/store/history-actions';
import { usePlanStore } from '@/store/PlanStore';
import { useSessionStore } from '@/store/SessionStore';

interface Fetched {
  readonly entries: readonly HistoryEntry[];
  readonly status: 'loading' | 'more' | 'whole' | 'failed';
}

export interface History {
  readonly actions: readonly PastAction[];
  readonly status: Fetched['status'];
  /** False while only the device's own actions are known. */
  readonly hasServerEntries: boolean;
  fetchOlder(): void;
}

/** The open plan's history, or one stand's. It follows each save and each pull. */
export function useHistory({ plan, cursor }: LocalPlan, standId?: string): History {
  const myEmail = useSessionStore((state) => state.email);
  const view = usePlanStore((state) => state.view);
  const queue = usePlanStore((state) => state.queue);
  const [fetched, setFetched] = useState<Fetched>({ entries: [], status: 'loading' });
  const [sent, setSent] = useState<readonly SentAction[]>([]);
  const latestRequest = useRef(0);

  const fetchAfter = useCallback(
    (newer: readonly HistoryEntry[]) => {
      const request = ++latestRequest.current;
      const settle = (next: (last: Fetched) => Fetched): void =>
        setFetched((last) => (request === latestRequest.current ? next(last) : last));
      const query = { standId, before: newer.at(-1)?.version };
      fetchHistoryPage(plan.id, query).then(
        ({ page, isLast }) =>
          settle(() => ({ entries: [...newer, ...page], status: isLast ? 'whole' : 'more' })),
        () => settle((last) => ({ ...last, status: 'failed' })),
      );
    },
    [plan.id, standId],
  );
  useEffect(() => fetchAfter([]), [fetchAfter, cursor?.version]);
  useEffect(() => void readSentActions(plan.id).then(setSent), [plan.id, queue]);

  const { entries, status } = fetched;
  const actions = useMemo(() => {
    const isShown = ({ changes }: Pick<PastAction, 'changes'>): boolean =>
      !standId || changes.some((change) => concernsStand(change, standId, view.records));
    return listPastActions({
      entries,
      isWhole: status === 'whole',
      sent: sent.filter(isShown),
      queue: queue.filter((action) => action.planId === plan.id && isShown(action)),
      myEmail,
    });
  }, [entries, status, sent, queue, plan.id, standId, view, myEmail]);

  function fetchOlder(): void {
    setFetched({ entries, status: 'loading' });
    fetchAfter(entries);
  }
  return { actions, status, hasServerEntries: entries.length > 0, fetchOlder };
}

import { useEffect, useState } from 'react';

import type { LocalView } from '@/domain/sync/local-view';
import { loadView } from '@/store/plan-actions';

/** Any downloaded plan, open or not, once it has been read from disk. */
export function useLoadedView(planId: string | undefined): LocalView | undefined {
  const [view, setView] = useState<LocalView>();
  useEffect(() => {
    if (planId) void loadView(planId).then(setView);
  }, [planId]);
  return view?.planId === planId ? view : undefined;
}

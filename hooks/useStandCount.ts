import { useEffect, useState } from 'react';

import type { LocalPlan } from '@/domain/schema/plan';
import { loadView } from '@/store/plan-actions';

import { useQueueLength } from './usePlans';

/** The server's count, or with unsynced work the device's own. */
export function useStandCount(local: LocalPlan): number {
  const queued = useQueueLength(local.plan.id);
  const [counted, setCounted] = useState<number>();
  useEffect(() => {
    if (queued > 0)
      void loadView(local.plan.id).then(({ records }) => setCounted(records.all('stand').length));
  }, [local, queued]);
  return (queued > 0 ? counted : undefined) ?? local.plan.standCount;
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/Feedback/Notice';
import { useTexts } from '@/hooks/useTexts';
import { usePlanStore } from '@/store/PlanStore';
import { useSessionStore } from '@/store/SessionStore';

/** Safari's risk stands for as long as it lasts; the lesser one only until the first download. */
export function InstallNotice(): ReactElement | null {
  const { storageRisks } = useTexts().plans;
  const risk = useSessionStore((session) => session.storageRisk);
  const hasPlan = usePlanStore(({ plans }) => plans.some(({ cursor }) => cursor));
  if (risk === 'afterAWeek') return <Notice tone="warning" text={storageRisks[risk]} />;
  return risk && !hasPlan ? <Notice tone="info" text={storageRisks[risk]} /> : null;
}

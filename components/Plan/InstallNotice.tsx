import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/Feedback/Notice';
import { useTexts } from '@/hooks/useTexts';
import { usePlanStore } from '@/store/PlanStore';
import { useSessionStore } from '@/store/SessionStore';

/** Safari's risk stands for as long as it lasts; the lesser one only for a start with no plan. */
export function InstallNotice(): ReactElement | null {
  const { storageRisks } = useTexts().plans;
  const risk = useSessionStore((session) => session.storageRisk);
  // Read once, or the cards would jump under the finger when the first download ends.
  const [hadPlan] = useState(() => usePlanStore.getState().plans.some(({ cursor }) => cursor));
  if (risk === 'afterAWeek') return <Notice tone="warning" text={storageRisks[risk]} />;
  return risk && !hadPlan ? <Notice tone="info" text={storageRisks[risk]} /> : null;
}

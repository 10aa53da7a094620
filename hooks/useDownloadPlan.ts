import { keepPlanOffline } from '@/store/plan-actions';
import { ask } from '@/store/QuestionStore';
import { useSessionStore } from '@/store/SessionStore';

import { useTexts } from './useTexts';

/** In a Safari tab it first leads to the installed app, which could not take over the download. */
export function useDownloadPlan(): (planId: string) => Promise<void> {
  const texts = useTexts().plans;
  return async (planId) => {
    const risk = useSessionStore.getState().storageRisk;
    const question = {
      title: texts.installTitle,
      message: texts.storageRisks.afterAWeek,
      confirmLabel: texts.downloadAnyway,
      destructive: true,
    };
    if (risk !== 'afterAWeek' || (await ask(question))) await keepPlanOffline(planId, true);
  };
}

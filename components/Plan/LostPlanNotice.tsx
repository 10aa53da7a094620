import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { useQueueLength } from '@/hooks/usePlans';
import { useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';
import { removePlanForGood } from '@/store/restore-actions';

export function LostPlanNotice({ planId }: { readonly planId: string }): ReactElement {
  const { restores: texts, plans } = useTexts();
  const unsynced = useQueueLength(planId);

  async function remove(): Promise<void> {
    const question = {
      title: texts.removeLostTitle,
      message: texts.removeLostMessage(unsynced),
      confirmLabel: plans.remove,
      destructive: true,
    };
    if (await ask(question)) await removePlanForGood(planId);
  }

  return (
    <Notice tone="warning" text={texts.lostPlan}>
      <Button tone="grey" label={texts.removeLost} onPress={remove} />
    </Notice>
  );
}

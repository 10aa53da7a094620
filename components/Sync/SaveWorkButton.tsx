import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { useTexts } from '@/hooks/useTexts';
import { usePlanStore } from '@/store/PlanStore';
import { saveUnsyncedWork } from '@/store/restore-actions';

export function SaveWorkButton(): ReactElement | null {
  const texts = useTexts().restores;
  const hasWork = usePlanStore(
    ({ queue, plans }) => queue.length > 0 || plans.some(({ isLost }) => isLost),
  );
  const [outcome, setOutcome] = useState<{ name?: string; problem?: string }>({});
  const [isBusy, setIsBusy] = useState(false);
  if (!hasWork) return null;

  async function save(): Promise<void> {
    setIsBusy(true);
    setOutcome(
      await saveUnsyncedWork().then(
        (name) => ({ name }),
        (error: Error) => ({ problem: error.message }),
      ),
    );
    setIsBusy(false);
  }

  return (
    <>
      <Button
        tone="grey"
        icon="download-outline"
        label={texts.saveToFile}
        busy={isBusy}
        onPress={save}
      />
      {outcome.name && <Notice tone="info" text={texts.saved(outcome.name)} />}
      {outcome.problem && <Notice text={texts.notSaved(outcome.problem)} />}
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { useRefusedOnStand } from '@/hooks/useConflicts';
import { useTexts } from '@/hooks/useTexts';

export function StandConflictNotice({
  standId,
}: {
  readonly standId: string;
}): ReactElement | null {
  const texts = useTexts().sync;
  const refused = useRefusedOnStand(standId);
  if (refused.length === 0) return null;
  const failed = refused.some((action) => action.state === 'failed');
  return (
    <Notice text={failed ? texts.standFailed : texts.standInConflict}>
      <Button label={texts.resolve} onPress={() => router.navigate('/changes')} />
    </Notice>
  );
}

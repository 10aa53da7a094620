import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { AppText } from '@/components/Text/AppText';
import { useTexts } from '@/hooks/useTexts';

import { EmptyState } from './EmptyState';

/** Takes the place of screens that threw. The queue and the sync runner live above it. */
export function CrashNotice({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { common } = useTexts();
  function goToPlans(): void {
    router.replace('/');
    void retry();
  }
  return (
    <EmptyState icon="warning-outline" title={common.crashTitle} message={common.crashMessage}>
      <Button label={common.toPlans} onPress={goToPlans} />
      <AppText variant="secondary" selectable>
        {error.message}
      </AppText>
    </EmptyState>
  );
}

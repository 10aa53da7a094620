import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen } from '@/components/Layout/Screen';
import { SyncProblemNotice } from '@/components/Sync/SyncProblemNotice';
import { AppText } from '@/components/Text/AppText';
import { useQueueLength } from '@/hooks/usePlans';
import { syncNow, useSyncStatus, useSyncSummary } from '@/hooks/useSync';
import { useTexts } from '@/hooks/useTexts';

export function SyncScreen(): ReactElement {
  const texts = useTexts();
  const summary = useSyncSummary();
  const running = useSyncStatus((status) => status.running);
  const queued = useQueueLength();
  return (
    <Screen title={texts.common.tabs.sync}>
      <Card>
        <AppText variant="card">{summary.text}</AppText>
        <SyncProblemNotice />
        <Button icon="sync-outline" label={texts.sync.syncNow} busy={running} onPress={syncNow} />
      </Card>
      {queued === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title={texts.sync.nothingPending}
          message={texts.sync.nothingPendingHint}
        />
      )}
    </Screen>
  );
}

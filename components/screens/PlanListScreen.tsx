import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { DraftNotices } from '@/components/Feedback/DraftNotices';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen } from '@/components/Layout/Screen';
import { PlanCard } from '@/components/Plan/PlanCard';
import { SyncProblemNotice } from '@/components/Sync/SyncProblemNotice';
import { usePlans } from '@/hooks/usePlans';
import { syncNow, useSyncStatus } from '@/hooks/useSync';
import { useTexts } from '@/hooks/useTexts';

export function PlanListScreen(): ReactElement {
  const texts = useTexts();
  const plans = usePlans();
  const asked = useSyncStatus((status) => !!(status.finishedAt ?? status.problem));
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
  }

  return (
    <Screen
      title={texts.common.tabs.plans}
      action={
        <RoundButton
          icon="refresh-outline"
          label={texts.plans.refresh}
          disabled={refreshing}
          onPress={refresh}
        />
      }
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
    >
      <SyncProblemNotice />
      <DraftNotices />
      {plans.map((local) => (
        <PlanCard key={local.plan.id} local={local} />
      ))}
      {plans.length === 0 && asked && (
        <EmptyState
          icon="albums-outline"
          title={texts.plans.empty}
          message={texts.plans.emptyHint}
        />
      )}
    </Screen>
  );
}

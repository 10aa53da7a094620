import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen, screenContent } from '@/components/Layout/Screen';
import { PlanNotices } from '@/components/Sync/PlanNotices';
import { QueueRow } from '@/components/Sync/QueueRow';
import { SaveWorkButton } from '@/components/Sync/SaveWorkButton';
import { SyncProblemNotice } from '@/components/Sync/SyncProblemNotice';
import { AppText } from '@/components/Text/AppText';
import { useOpenPlan, usePlans, useQueueLength } from '@/hooks/usePlans';
import { useQueueItems } from '@/hooks/useQueueItems';
import { useShieldOnChange } from '@/hooks/useShieldOnChange';
import { useSyncSummary } from '@/hooks/useSync';
import { useTexts } from '@/hooks/useTexts';
import { syncNow } from '@/store/plan-actions';
import { useSyncStore } from '@/store/SyncStore';

function Summary(): ReactElement {
  const { sync: texts, history } = useTexts();
  const openPlan = useOpenPlan()?.plan;
  const { text } = useSyncSummary();
  const plans = usePlans();
  const running = useSyncStore((status) => status.running);
  return (
    <Card>
      <AppText variant="card">{text}</AppText>
      <SyncProblemNotice />
      {plans.map((local) => (
        <PlanNotices key={local.plan.id} local={local} namesPlan />
      ))}
      <Button icon="sync-outline" label={texts.syncNow} busy={running} onPress={syncNow} />
      <SaveWorkButton />
      {openPlan && (
        <Button
          tone="grey"
          icon="time-outline"
          label={history.titleFor(openPlan.name)}
          onPress={() => router.push('/history')}
        />
      )}
    </Card>
  );
}

function NothingPending(): ReactElement | null {
  const { nothingPending, nothingPendingHint } = useTexts().sync;
  if (useQueueLength() > 0) return null;
  return (
    <EmptyState icon="cloud-done-outline" title={nothingPending} message={nothingPendingHint} />
  );
}

function QueueList(): ReactElement {
  const items = useQueueItems();
  // A sync can put another conflict under a finger that is on its way.
  useShieldOnChange(items.flatMap(({ type, key }) => (type === 'card' ? key : [])).join());
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <QueueRow item={item} />}
      ListHeaderComponent={Summary}
      ListEmptyComponent={NothingPending}
      contentContainerStyle={screenContent}
      windowSize={5}
    />
  );
}

export function SyncScreen(): ReactElement {
  // A tab stays mounted, and must not go through the whole queue at every save made elsewhere.
  const focused = useIsFocused();
  return (
    <Screen title={useTexts().common.tabs.sync} scrolls={false}>
      {focused && <QueueList />}
    </Screen>
  );
}

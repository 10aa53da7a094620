import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RoundButton } from '@/components/Button/RoundButton';
import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { DraftNotices } from '@/components/Feedback/DraftNotices';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { SearchField } from '@/components/Input/SearchField';
import { PullToRefresh } from '@/components/Layout/PullToRefresh';
import { Screen } from '@/components/Layout/Screen';
import { InstallNotice } from '@/components/Plan/InstallNotice';
import { PlanCard } from '@/components/Plan/PlanCard';
import { SyncProblemNotice } from '@/components/Sync/SyncProblemNotice';
import { usePlans } from '@/hooks/usePlans';
import { useTexts } from '@/hooks/useTexts';
import { refreshMaps } from '@/store/map-actions';
import { syncNow } from '@/store/plan-actions';
import { useSyncStore } from '@/store/SyncStore';
import { matchesSearch } from '@/utils/matches-search';

/** Fewer than this fit in a flick of the thumb. */
const MANY_PLANS = 5;

export function PlanListScreen(): ReactElement {
  const texts = useTexts();
  const plans = usePlans();
  const hasFinished = useSyncStore((status) => !!status.finishedAt);
  const hasFailed = useSyncStore((status) => !!status.problem);
  const [refreshing, setRefreshing] = useState(false);
  const [search, setSearch] = useState('');
  const searchable = plans.length >= MANY_PLANS || search !== '';
  const found = plans.filter(({ plan }) =>
    matchesSearch(search, plan.name, plan.propertyDesignation),
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    refreshMaps();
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
      refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
    >
      <SyncProblemNotice />
      <DraftNotices />
      <InstallNotice />
      <Group>
        <Row
          icon="map-outline"
          label={texts.offlineMaps.title}
          detail={texts.offlineMaps.hint}
          onPress={() => router.push('/offline-maps')}
        />
      </Group>
      {searchable && <SearchField label={texts.plans.search} value={search} onChange={setSearch} />}
      {found.map((local) => (
        <PlanCard key={local.plan.id} local={local} />
      ))}
      {plans.length === 0 && hasFailed && (
        <EmptyState
          icon="alert-circle-outline"
          title={texts.plans.notFetched}
          message={texts.plans.notFetchedHint}
        />
      )}
      {plans.length === 0 && hasFinished && !hasFailed && (
        <EmptyState
          icon="albums-outline"
          title={texts.plans.empty}
          message={texts.plans.emptyHint}
        />
      )}
      {plans.length > 0 && found.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={texts.plans.noMatch}
          message={texts.plans.noMatchHint}
        />
      )}
    </Screen>
  );
}

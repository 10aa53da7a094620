import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Notice } from '@/components/Feedback/Notice';
import { HistoryCard } from '@/components/History/HistoryCard';
import { Screen, screenContent } from '@/components/Layout/Screen';
import type { LocalPlan } from '@/domain/schema/plan';
import { useHistory } from '@/hooks/useHistory';
import { useOpenPlan } from '@/hooks/usePlans';
import { useRecordEvenIfDeleted } from '@/hooks/useRecords';
import { useShieldOnChange } from '@/hooks/useShieldOnChange';
import { useTakeBack } from '@/hooks/useTakeBack';
import { useTexts } from '@/hooks/useTexts';

import { GoneScreen } from './GoneScreen';

interface Props {
  readonly local: LocalPlan;
  readonly standId?: string;
}

function HistoryList({ local, standId }: Props): ReactElement {
  const { history, sync } = useTexts();
  const { actions, status, hasServerEntries, fetchOlder } = useHistory(local, standId);
  const takeBack = useTakeBack();
  const hasFailed = status === 'failed';
  // A sync can move another action's button under a finger that is on its way.
  useShieldOnChange(actions[0]?.key ?? '');
  return (
    <FlatList
      data={actions}
      renderItem={({ item, index }) => (
        <HistoryCard
          action={item}
          standId={standId}
          onTakeBack={local.assigned ? () => takeBack(item, actions.slice(0, index)) : undefined}
        />
      )}
      ListHeaderComponent={
        hasFailed && !hasServerEntries ? <Notice tone="info" text={history.ownOnly} /> : null
      }
      ListEmptyComponent={
        status === 'whole' ? (
          <EmptyState icon="time-outline" title={history.empty} message={history.emptyHint} />
        ) : null
      }
      ListFooterComponent={
        status === 'whole' ? null : (
          <>
            {hasFailed && hasServerEntries && <Notice text={history.olderFailed} />}
            <Button
              tone="grey"
              label={hasFailed ? sync.retry : history.older}
              busy={status === 'loading'}
              onPress={fetchOlder}
            />
          </>
        )
      }
      contentContainerStyle={screenContent}
      windowSize={5}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const { history, terms } = useTexts();
  const { standId } = useLocalSearchParams<{ standId?: string }>();
  const local = useOpenPlan();
  const stand = useRecordEvenIfDeleted('stand', standId);
  if (!local || (standId && !stand)) return <GoneScreen />;
  const subject = stand ? terms.standNamed(stand.number) : local.plan.name;
  return (
    <Screen subPage scrolls={false} title={history.titleFor(subject)}>
      <HistoryList local={local} standId={standId} />
    </Screen>
  );
}

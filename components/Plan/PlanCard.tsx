import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { FigureTile } from '@/components/Card/FigureTile';
import { Pill } from '@/components/Card/Pill';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { Notice } from '@/components/Feedback/Notice';
import { Inline } from '@/components/Layout/Inline';
import { DownloadBar } from '@/components/OfflineMaps/DownloadBar';
import { MapPackageRow } from '@/components/OfflineMaps/MapPackageRow';
import { PlanNotices } from '@/components/Sync/PlanNotices';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, spacing } from '@/constants/theme';
import type { LocalPlan } from '@/domain/schema/plan';
import { useDownloadPlan } from '@/hooks/useDownloadPlan';
import { useOfferedMaps } from '@/hooks/useOfflineMaps';
import { useQueueLength } from '@/hooks/usePlans';
import { useStandCount } from '@/hooks/useStandCount';
import { useIsOffline } from '@/hooks/useSync';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { keepPlanOffline, openPlan } from '@/store/plan-actions';
import { ask } from '@/store/QuestionStore';
import { useSyncStore } from '@/store/SyncStore';

import { LostPlanNotice } from './LostPlanNotice';

export function PlanCard({ local }: { readonly local: LocalPlan }): ReactElement {
  const texts = useTexts().plans;
  const format = useFormat();
  const downloadPlan = useDownloadPlan();
  const { plan, wanted, assigned, cursor, isLost } = local;
  const queued = useQueueLength(plan.id);
  const standCount = useStandCount(local);
  const download = useSyncStore((status) =>
    status.download?.planId === plan.id ? status.download : null,
  );
  const running = useSyncStore((status) => status.running);
  const waitingText = useIsOffline() ? texts.waiting : texts.waitingForServer;
  const map = useOfferedMaps().find(({ planId }) => planId === plan.id);

  async function open(): Promise<void> {
    if (!cursor) return downloadPlan(plan.id);
    await openPlan(plan.id);
    router.navigate('/map');
  }

  async function toggle(on: boolean): Promise<void> {
    if (on) return downloadPlan(plan.id);
    const question = {
      title: texts.removeTitle,
      message: texts.removeMessage,
      confirmLabel: texts.remove,
      destructive: true,
    };
    if (!cursor || (await ask(question))) await keepPlanOffline(plan.id, false);
  }

  return (
    <Card role="group" aria-label={plan.name}>
      <Touchable
        aria-label={cursor ? texts.open(plan.name) : `${texts.download}: ${plan.name}`}
        onPress={open}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <View style={styles.names}>
            <AppText variant="card">{plan.name}</AppText>
            <AppText variant="secondary">{plan.propertyDesignation}</AppText>
          </View>
          {cursor && (
            <Pill
              label={assigned ? texts.onDevice : texts.readOnly}
              color={assigned ? colors.success : colors.warning}
            />
          )}
          <Icon
            name={cursor ? 'chevron-forward' : 'cloud-download-outline'}
            color={colors.mutedText}
          />
        </View>
        <Inline>
          <FigureTile small label={texts.stands} value={format.count(standCount)} />
          <FigureTile small label={texts.lastSynced} value={format.moment(local.lastSyncedAt)} />
          <FigureTile small label={texts.unsynced} value={format.count(queued)} />
        </Inline>
      </Touchable>
      <PlanNotices local={local} />
      {assigned && <SwitchRow label={texts.download} value={wanted} onChange={toggle} />}
      {!assigned && !isLost && <Notice tone="warning" text={texts.unassigned} />}
      {isLost && <LostPlanNotice planId={plan.id} />}
      {assigned && !wanted && cursor && <AppText variant="secondary">{texts.keptForQueue}</AppText>}
      {wanted && !cursor && (
        <View style={styles.progress}>
          {running && <DownloadBar label={texts.download} />}
          <AppText variant="secondary">
            {running ? texts.downloading(format.bytes(download?.receivedBytes ?? 0)) : waitingText}
          </AppText>
        </View>
      )}
      {map && <MapPackageRow mapPackage={map} onPlanCard />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tight },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
  progress: { gap: spacing.tight },
});

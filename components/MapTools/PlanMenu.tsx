import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RoundButton } from '@/components/Button/RoundButton';
import { useOpenPlan } from '@/hooks/usePlans';
import { useTexts } from '@/hooks/useTexts';

import { MapMenu, type MenuItem } from './MapMenu';

/** The screens that concern the whole plan. */
export function PlanMenu(): ReactElement {
  const { map, stands, summary, history, handover, offlineMaps } = useTexts();
  const name = useOpenPlan()?.plan.name;
  const items: MenuItem[] = [
    { icon: 'bar-chart-outline', label: summary.title, onPress: () => router.push('/summary') },
    { icon: 'list-outline', label: stands.list, onPress: () => router.push('/stands') },
    {
      icon: 'document-text-outline',
      label: map.planNotes,
      onPress: () => router.push('/plan-notes'),
    },
    { icon: 'time-outline', label: history.title, onPress: () => router.push('/history') },
    { icon: 'share-outline', label: handover.export, onPress: () => router.push('/export') },
    {
      icon: 'download-outline',
      label: offlineMaps.title,
      onPress: () => router.push('/offline-maps'),
    },
  ];
  return (
    <MapMenu title={name ?? map.planMenu} items={items} opens="down">
      {(button) => (
        <RoundButton look="floating" icon="ellipsis-horizontal" label={map.planMenu} {...button} />
      )}
    </MapMenu>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Layout/Screen';
import { StandList } from '@/components/Stand/List/StandList';
import { useTexts } from '@/hooks/useTexts';
import { selectStand } from '@/store/SelectionStore';

function showOnMap(standId: string): void {
  selectStand(standId);
  router.dismissTo('/map');
}

export function StandListScreen(): ReactElement {
  const { stands } = useTexts();
  return (
    <Screen subPage scrolls={false} title={stands.list}>
      <StandList onChoose={showOnMap} />
    </Screen>
  );
}

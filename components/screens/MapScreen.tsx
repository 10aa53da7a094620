import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { AwakeWhileDrawing } from '@/components/MapTools/AwakeWhileDrawing';
import { MapWorkspace } from '@/components/MapTools/MapWorkspace';
import { usePlanScene } from '@/components/MapTools/usePlanScene';
import { StandPanel } from '@/components/Stand/StandPanel';
import type { LocalPlan } from '@/domain/schema/plan';
import { useOpenPlan } from '@/hooks/usePlans';
import { useTexts } from '@/hooks/useTexts';
import { useWideScreen } from '@/hooks/useWideScreen';

/** The plan is read here, above all that changes with the camera, the tools and the GPS. */
function PlanMap({ local }: { readonly local: LocalPlan }): ReactElement {
  const scene = usePlanScene();
  const wide = useWideScreen();
  return (
    <View style={styles.row}>
      <AwakeWhileDrawing />
      {wide && <StandPanel />}
      <MapWorkspace planId={local.plan.id} scene={scene} readOnly={!local.assigned} />
    </View>
  );
}

export function MapScreen(): ReactElement {
  const texts = useTexts().map;
  const local = useOpenPlan();
  if (local) return <PlanMap key={local.plan.id} local={local} />;
  return (
    <EmptyState icon="map-outline" title={texts.noPlan} message={texts.noPlanHint}>
      <Button label={texts.choosePlan} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
});

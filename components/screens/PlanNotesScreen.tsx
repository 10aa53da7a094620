import type { ReactElement } from 'react';

import { Screen } from '@/components/Layout/Screen';
import { NoteList } from '@/components/Note/NoteList';
import { useOpenPlan } from '@/hooks/usePlans';

import { GoneScreen } from './GoneScreen';

export function PlanNotesScreen(): ReactElement {
  const plan = useOpenPlan()?.plan;
  if (!plan) return <GoneScreen />;
  return (
    <Screen subPage title={plan.name}>
      <NoteList targetType="plan" targetId={plan.id} />
    </Screen>
  );
}

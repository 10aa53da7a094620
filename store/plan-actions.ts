import type { LocalView } from '@/domain/sync/local-view';
import { setPlanWanted } from '@/services/replica/held-plans';

import { usePlanStore } from './PlanStore';
import { selectStand } from './SelectionStore';
import { changeSetting, useSettingsStore } from './SettingsStore';
import { workspace } from './workspace';

export function syncNow(): Promise<void> {
  return workspace().runner.syncNow();
}

export async function keepPlanOffline(planId: string, wanted: boolean): Promise<void> {
  await setPlanWanted(workspace().replica, planId, wanted);
  if (wanted) await syncNow();
}

export function loadView(planId: string): Promise<LocalView> {
  return workspace().replica.view(planId);
}

export async function openPlan(planId: string): Promise<void> {
  if (usePlanStore.getState().view.planId === planId) return;
  const view = await loadView(planId);
  selectStand(null);
  usePlanStore.setState({ view });
  if (useSettingsStore.getState().openPlanId !== planId) await changeSetting('openPlanId', planId);
}

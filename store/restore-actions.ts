import { WORK_FILE_FORMAT, type WorkFile } from '@/domain/sync/work-file';
import { environment } from '@/services/environment';
import { changePlan, removeLostPlan } from '@/services/replica/held-plans';
import { readWork } from '@/services/replica/read-work';
import { saveFile } from '@/services/save-file';

import { useSessionStore } from './SessionStore';
import { workspace } from './workspace';

/** Answers with the file's name, or undefined if the user chose no place for it. */
export async function saveUnsyncedWork(): Promise<string | undefined> {
  const { replica } = workspace();
  const savedAt = environment.now();
  const file: WorkFile = {
    format: WORK_FILE_FORMAT,
    version: 1,
    email: useSessionStore.getState().email,
    savedAt,
    plans: await readWork(replica),
  };
  const name = `unsynced-work-${savedAt.slice(0, 19).replace(/[T:]/g, '-')}.json`;
  return (await saveFile(name, 'application/json', JSON.stringify(file))) ? name : undefined;
}

export function removePlanForGood(planId: string): Promise<void> {
  return removeLostPlan(workspace().replica, planId);
}

export function dismissNotices(planId: string): Promise<void> {
  return changePlan(workspace().replica, planId, () => ({ notices: [] }));
}

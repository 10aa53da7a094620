import { router } from 'expo-router';

import type { StandValues } from '@/domain/commands/edit-stand';

/** Opens the stand's form, with the cursor in `focus`. */
export function openStandForm(standId: string, focus?: keyof StandValues): void {
  router.navigate({ pathname: '/stand', params: { id: standId, ...(focus && { focus }) } });
}

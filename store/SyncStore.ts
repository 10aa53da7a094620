import { create } from 'zustand';

import { IDLE, type SyncStatus } from '@/services/sync/sync-runner';

export const useSyncStore = create<SyncStatus>(() => IDLE);

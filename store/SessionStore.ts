import { create } from 'zustand';

import type { StorageFault, StorageRisk } from '@/types/storage.types';

export type Phase = 'starting' | 'waitingForOtherTab' | 'storageFailed' | 'signedOut' | 'signedIn';

interface SessionState {
  readonly hasStarted: boolean;
  readonly phase: Phase;
  readonly email: string;
  /** The server ended the last sign-in; the user did not. */
  readonly expired: boolean;
  readonly storageProblem: { readonly fault: StorageFault; readonly detail: string } | null;
  readonly storageRisk: StorageRisk | null;
}

export const useSessionStore = create<SessionState>(() => ({
  hasStarted: false,
  phase: 'starting',
  email: '',
  expired: false,
  storageProblem: null,
  storageRisk: null,
}));

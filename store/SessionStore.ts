import { create } from 'zustand';

export type Phase = 'starting' | 'waitingForOtherTab' | 'storageFailed' | 'signedOut' | 'signedIn';

interface SessionState {
  readonly phase: Phase;
  readonly email: string;
  /** The server ended the last sign-in; the user did not. */
  readonly expired: boolean;
  readonly storageProblem: string;
}

export const useSessionStore = create<SessionState>(() => ({
  phase: 'starting',
  email: '',
  expired: false,
  storageProblem: '',
}));

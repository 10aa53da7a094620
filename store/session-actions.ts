import type { Credentials } from '@/domain/schema/auth';
import { api } from '@/services/api/api';
import type { TokenHolder } from '@/services/api/api-client';
import { watchConnection } from '@/services/connection';
import { openDatabase } from '@/services/database/open-database';
import { persistStorage } from '@/services/database/persist-storage';
import { faultOf } from '@/services/database/storage-error';
import type { Database } from '@/services/database/tables';
import { environment } from '@/services/environment';
import { cacheAppShell } from '@/services/offline-shell';
import { Replica } from '@/services/replica/replica';
import {
  clearSession,
  expireSession,
  readExpiredEmail,
  readSession,
  writeSession,
  type Session,
} from '@/services/session/cached-session';
import { SignOuts } from '@/services/session/sign-outs';
import { IDLE, SyncRunner } from '@/services/sync/sync-runner';
import { isInFront, onWakeUp } from '@/services/sync/wake-ups';

import { useConnectionStore } from './ConnectionStore';
import { loadDrafts } from './DraftStore';
import { loadLanguage } from './LanguageStore';
import { startMapDownloads } from './map-actions';
import { openPlan } from './plan-actions';
import { usePlanStore } from './PlanStore';
import { useSessionStore } from './SessionStore';
import { loadSettings, useSettingsStore } from './SettingsStore';
import { useSyncStore } from './SyncStore';
import { showToast } from './ToastStore';
import { setWorkspace } from './workspace';

const signOuts = new SignOuts(api);
let db: Database;
let active: { readonly holder: TokenHolder; readonly cleanUps: (() => void)[] } | null = null;

function tokenHolderFor({ email, tokens }: Session): TokenHolder {
  const holder = {
    tokens,
    async replace(next: Session['tokens']) {
      if (active?.holder === holder) await writeSession({ email, tokens: next });
      holder.tokens = next;
    },
  };
  return holder;
}

async function enter(session: Session): Promise<void> {
  const { userId } = session.tokens;
  const holder = tokenHolderFor(session);
  const signedInApi = api.signedIn(holder);
  const replica = await Replica.open(db, userId);
  const runner = new SyncRunner({
    replica,
    api: signedInApi,
    ...environment,
    isInFront,
    onStatus(status) {
      useSyncStore.setState(status);
      if (status.problem?.failure === 'unauthorized') void leave({ expired: true });
    },
  });
  setWorkspace({ db, userId, api: signedInApi, replica, runner });

  const publish = (): void => usePlanStore.setState({ plans: replica.plans, queue: replica.queue });
  usePlanStore.setState(usePlanStore.getInitialState());
  useSyncStore.setState(IDLE);
  publish();
  await Promise.all([loadSettings(), loadDrafts()]);
  const { openPlanId } = useSettingsStore.getState();
  if (openPlanId) await openPlan(openPlanId);

  const cleanUps = [
    replica.subscribe(publish),
    onWakeUp(() => void runner.syncNow()),
    () => runner.stop(),
    startMapDownloads(),
  ];
  active = { holder, cleanUps };
  useSessionStore.setState({ phase: 'signedIn', email: session.email, expired: false });
  void runner.syncNow();
}

/** The user's plans, queue and drafts stay on the device. */
async function leave({ expired }: { expired: boolean }): Promise<void> {
  active?.cleanUps.forEach((cleanUp) => cleanUp());
  active = null;
  showToast(null);
  await (expired ? expireSession(useSessionStore.getState().email) : clearSession());
  useSessionStore.setState({ phase: 'signedOut', expired, ...(expired ? {} : { email: '' }) });
  setWorkspace(null);
}

async function showSignIn(): Promise<void> {
  const email = await readExpiredEmail();
  useSessionStore.setState({ phase: 'signedOut', expired: email !== null, email: email ?? '' });
}

/**
 * Runs once in a runtime. JavaScript outlives a re-created Android activity, which mounts the app
 * again, and a second sync runner would clear rows of the first one's queue.
 */
export async function startApp(): Promise<void> {
  if (useSessionStore.getState().hasStarted) return;
  useSessionStore.setState({ hasStarted: true, phase: 'starting' });
  try {
    cacheAppShell();
    watchConnection((connected) => useConnectionStore.setState({ connected }));
    await loadLanguage();
    db = await openDatabase(() => useSessionStore.setState({ phase: 'waitingForOtherTab' }));
    // Firefox answers only when the user has.
    persistStorage().then((storageRisk) => useSessionStore.setState({ storageRisk }), console.warn);
    const session = await readSession();
    if (session) await enter(session);
    else await showSignIn();
    onWakeUp(() => void signOuts.send());
    void signOuts.send();
  } catch (error) {
    const storageProblem = { fault: faultOf(error as Error), detail: (error as Error).message };
    // No runner is going, so the next mount may try again.
    useSessionStore.setState({ hasStarted: false, phase: 'storageFailed', storageProblem });
  }
}

/** Rejects with an ApiError, having changed nothing, if the server refuses or cannot be reached. */
export async function signIn(credentials: Credentials): Promise<void> {
  const session = { email: credentials.email, tokens: await api.logIn(credentials) };
  await writeSession(session);
  await enter(session);
}

export async function signOut(): Promise<void> {
  const refreshToken = active?.holder.tokens.refreshToken;
  if (refreshToken) await signOuts.add(refreshToken);
  await leave({ expired: false });
  void signOuts.send();
}

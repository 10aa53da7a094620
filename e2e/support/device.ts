import { accountIdOf } from '@/server/accounts/accounts';
import { startSignIn } from '@/server/accounts/tokens';
import { DEMO_EMAILS } from '@/server/demo/demo-accounts';

import { plannerOn } from './planner';

/** Holds back the service worker, which copies the whole app, until a test goes offline. */
function deferOfflineShell() {
  if (!navigator.serviceWorker) return;
  const { prototype } = ServiceWorkerContainer;
  const { register } = prototype;
  const isAllowed = new Promise((allow) => (window.allowOfflineShell = allow));
  prototype.register = function (...parameters) {
    return isAllowed.then(() => register.apply(this, parameters));
  };
}

/** Only on a device that nobody has used, so that a sign-out lasts across a reload. */
function storeSession(session) {
  if (!location.host || localStorage.lastUserId) return;
  localStorage.lastUserId = session.tokens.userId;
  localStorage.session = JSON.stringify(session);
}

/** Clears what Playwright leaves of the last test when it uses a context again. */
export async function wipeDevice(page, origin, { permissions = [], geolocation = null }) {
  const context = page.context();
  const cdp = await context.newCDPSession(page);
  await cdp.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await cdp.detach();
  await context.setOffline(false);
  await context.setGeolocation(geolocation);
  await context.clearPermissions();
  if (permissions.length > 0) await context.grantPermissions(permissions);
}

/** A planner with short cuts past the screens that most tests are not about. */
export async function plannerWithShortCuts(page, server) {
  await page.addInitScript(deferOfflineShell);
  const planner = plannerOn(page);

  /** Starts the app on the plan list. */
  planner.startSignedIn = async (email = DEMO_EMAILS[0]) => {
    const now = Date.now() + server.time.offsetMs;
    const tokens = await startSignIn(server.db, await accountIdOf(server.db, email), now);
    await page.addInitScript(storeSession, { email, tokens });
    await page.goto('/');
  };

  /** Starts the app with a plan downloaded and on the map. */
  planner.start = async (planName = 'Lillmossen', email?) => {
    await planner.startSignedIn(email);
    await planner.openPlan(planName);
  };

  return planner;
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { innerPoint } from '@/domain/geometry/inner-point';
import { DEMO_EMAILS, DEMO_PASSWORD } from '@/server/demo/demo-accounts';
import { createApiClient } from '@/services/api/api-client';

import { plannerOn } from '../support/planner';
import { builtRelease, THIS_RELEASE, whileServing } from './releases';

const FIRST_RELEASE = '3795a19';

const test = base.extend({
  /** Starts the browser on the app, always with the same profile, after quitting the one that ran. */
  async startBrowser({ playwright, launchOptions, viewport, locale }, provide, testInfo) {
    const faults = [];
    let context;
    await provide(async (baseURL, options) => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...launchOptions,
        ...options,
        baseURL,
        viewport,
        locale,
      });
      context.on('weberror', (error) => faults.push(error.error().stack));
      return plannerOn(await context.newPage());
    });
    await context?.close();
    expect(faults).toEqual([]);
  },
});

async function standOnServer(url) {
  const client = createApiClient(url);
  const tokens = await client.logIn({ email: DEMO_EMAILS[1], password: DEMO_PASSWORD });
  const api = client.signedIn({ tokens });
  const plan = (await api.listPlans()).find(({ name }) => name === 'Lillmossen');
  const { stands, samplePlots } = await api.fetchBundle(plan.id);
  const stand = stands.find(({ number }) => number === '2');
  return { ...stand, plots: samplePlots.filter(({ standId }) => standId === stand.id) };
}

/** Leaves a setting, a base map, two queued changes and a draft. */
async function workOffline(planner, stand) {
  const { page } = planner;
  await planner.signIn();
  await planner.tap('Settings', 'tab');
  await planner.tap('Square metres', 'radio');
  await planner.tap('Plans', 'tab');
  await planner.openPlan('Lillmossen');
  await expect(page.getByText('Invented map')).toBeVisible();
  await planner.goOffline();

  await planner.tapStand(stand);
  await planner.tap(/^Age/);
  await page.getByLabel('Age (years)').fill('131');
  await planner.tap('Save');
  await page
    .getByRole('region')
    .getByRole('button', { name: /sample plot/ })
    .click();
  await page.getByLabel('Pine (m²/ha)').fill('17,5');
  await planner.tap('Save');
  await planner.expectBanner('Offline – 2 changes pending');
  await planner.tap(/^Mean height/);
  await page.getByLabel('Mean height (m)').fill('12,5');
  await planner.tap('Back');
  await planner.tap('Keep editing');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
}

/** The cached app opens first, and fetches the new one for the next start. */
async function takeNewApp({ page }) {
  const html = readFileSync(join(THIS_RELEASE, 'dist/web/index.html'), 'utf8');
  const [script] = html.match(/entry-\w+\.js/);
  await expect(async () => {
    await page.goto('/');
    expect(await page.content()).toContain(script);
  }).toPass({ intervals: [2000], timeout: 120_000 });
}

test('a profile of the first release takes the new web app, and loses no unsynced work', async ({
  startBrowser,
}, testInfo) => {
  const dataDir = testInfo.outputPath('server');
  const old = await whileServing(builtRelease(FIRST_RELEASE), { dataDir, port: 0 }, async (url) => {
    const stand = await standOnServer(url);
    const [longitude, latitude] = innerPoint(stand.geometry);
    const geolocation = { longitude, latitude, accuracy: 5 };
    await workOffline(
      await startBrowser(url, { geolocation, permissions: ['geolocation'] }),
      stand,
    );
    return { stand, port: new URL(url).port };
  });

  await whileServing(THIS_RELEASE, { dataDir, port: old.port }, async (url) => {
    const planner = await startBrowser(url);
    const { page } = planner;
    // Or the old app would send the work before the new one saw it.
    await page.context().route('**/sync', (route) => route.abort());
    await takeNewApp(planner);
    await planner.goOffline();
    await page.context().unrouteAll();
    await page.reload();
    expect(await standOnServer(url)).toEqual(old.stand);

    await planner.tap('Continue');
    await expect(page.getByLabel('Age (years)')).toHaveValue('131');
    await planner.tap('Save');
    await planner.tap('Settings', 'tab');
    await expect(page.getByRole('radio', { name: 'Square metres' })).toBeChecked();
    await planner.tap('Map', 'tab');
    await planner.expectBanner('Offline – 3 changes pending');
    await expect(page.getByText('Invented map')).toBeVisible();

    await planner.goOnline();
    await planner.expectBanner(/^Synced/);
    const stand = await standOnServer(url);
    expect(stand).toMatchObject({ ageYears: 131, meanHeightM: 12.5 });
    expect(stand.plots).toHaveLength(old.stand.plots.length + 1);
    expect(stand.plots.flatMap(({ basalAreas }) => basalAreas)).toContainEqual({
      species: 'pine',
      basalAreaM2: 17.5,
    });
  });
});

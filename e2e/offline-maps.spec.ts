import { createHash } from 'node:crypto';

import { rowOfStands } from '@/domain/testing/fixtures';
import { importTiles, tilesAround } from '@/server/maps/testing/mbtiles-file';

import { expect, test } from './support/fixtures';

const COUNTY = 'Örebro län';
const rowOf = ({ page }, name) => page.getByRole('group', { name, exact: true });
const openOfflineMaps = (planner) => planner.tap(/^Offline maps/);

/** The hash of each tile in the browser's storage, by its `z/x/y`. */
const storedTiles = ({ page }) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await result(indexedDB.open('forestry-tiles')))
      .transaction('tiles')
      .objectStore('tiles');
    const [keys, tiles] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    const hashes = await Promise.all(tiles.map((bytes) => crypto.subtle.digest('SHA-256', bytes)));
    return Object.fromEntries(
      keys.map((key, index) => [
        key.replace(/^[^/]*\//, ''),
        btoa(String.fromCharCode(...new Uint8Array(hashes[index]))),
      ]),
    );
  });

test.use({ hasBaseMaps: true });

test('a download that is paused, cut off and killed ends with the tiles of an unbroken one', async ({
  server,
  planner,
  newPlanner,
}) => {
  const { page } = planner;
  const imported = importTiles(server, tilesAround({ zooms: [13], size: 600_000 }));
  const offsets = [];
  // Every second range hangs, which is when the download is broken.
  await page.route('**/tiles', (route) => {
    offsets.push(Number(/\d+/.exec(route.request().headers().range)));
    if (![2, 4, 6].includes(offsets.length)) return route.continue();
    if (offsets.length === 4) return planner.goOffline().then(() => route.abort());
  });
  const row = rowOf(planner, COUNTY);

  await planner.startSignedIn();
  await openOfflineMaps(planner);
  await page.getByLabel('Search maps').fill('orebro');
  await planner.tap(`Download ${COUNTY}`);
  await expect.poll(() => offsets.length).toBe(2);
  await planner.tap(`Pause ${COUNTY}`);
  await page.reload();
  await expect(row).toContainText(/Paused [1-9]\d%/);

  await planner.tap(`Resume ${COUNTY}`);
  await expect(row).toContainText('Waiting for a connection');
  await planner.goOnline();
  await expect.poll(() => offsets.length).toBe(6);
  await page.reload();
  await expect(row).toContainText('· Downloaded');

  const [, paused, , cutOff, , killed] = offsets;
  expect(offsets.slice(0, 7)).toEqual([0, paused, paused, cutOff, cutOff, killed, killed]);
  expect(0 < paused && paused < cutOff && cutOff < killed).toBe(true);

  const unbroken = await newPlanner({ baseURL: server.url, locale: 'en-GB' });
  await unbroken.startSignedIn();
  await openOfflineMaps(unbroken);
  await unbroken.tap(`Download ${COUNTY}`);
  await expect(rowOf(unbroken, COUNTY)).toContainText('· Downloaded');
  const stored = await storedTiles(planner);
  expect(stored).toEqual(await storedTiles(unbroken));
  const [[path, bytes]] = imported;
  expect(stored[path]).toBe(createHash('sha256').update(bytes).digest('base64'));

  await planner.goOffline();
  await page.reload();
  await planner.tap(`Delete ${COUNTY}`);
  await planner.tap('Delete');
  await expect(row).toContainText('Not downloaded');
  expect(await storedTiles(planner)).toEqual({});
});

test("a plan's map comes with it, shows offline after a reload, and goes with it", async ({
  planner,
}) => {
  const { page } = planner;
  const card = rowOf(planner, 'Lillmossen');
  await planner.startSignedIn();
  await card.getByRole('switch').click();
  await expect(card).toContainText('· Downloaded');

  await planner.goOffline();
  await page.reload();
  await planner.tap('Open Lillmossen');
  await expect(page.getByText('Påhittad karta · Invented map')).toBeVisible();
  await expect(page.getByRole('button', { name: "Download this area's map" })).toBeHidden();

  await planner.tap('Plans', 'tab');
  await card.getByRole('switch').click();
  await planner.tap('Remove');
  await expect.poll(() => storedTiles(planner)).toEqual({});
});

test('low storage stops the download with a message, and it goes on when there is room', async ({
  planner,
}) => {
  const { page } = planner;
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 50e6, usage: 0 });
  });
  await planner.startSignedIn();
  await rowOf(planner, 'Lillmossen').getByRole('switch').click();
  await expect(page.getByRole('alert')).toContainText('Not enough storage');

  await page.evaluate(() => delete navigator.storage.estimate);
  await planner.tap('Resume Map');
  await expect(rowOf(planner, 'Lillmossen')).toContainText('· Downloaded');
});

test('the map offers to download the base map where it has none', async ({ planner }) => {
  await planner.startSignedIn();
  await rowOf(planner, 'Lillmossen').getByRole('switch').click();
  await expect(rowOf(planner, 'Lillmossen')).toContainText('· Downloaded');
  await openOfflineMaps(planner);
  await planner.tap('Delete Lillmossen');
  await planner.tap('Delete');
  await planner.tap('Back');

  await planner.tap('Open Lillmossen');
  await planner.tap("Download this area's map");
  await expect(planner.page.getByText('Påhittad karta · Invented map')).toBeVisible();
});

test('a long plan list can be searched by name and property', async ({ server, planner }) => {
  const planIds = [];
  for (const [index, name] of ['Aspen', 'Björkhaga', 'Ekbacken', 'Granliden', 'Åsen'].entries())
    planIds.push(
      await server.addPlan({ ...rowOfStands(1), name, propertyDesignation: `By 3:${index}` }),
    );
  await server.addPlanner('busy@example.com', planIds);
  await planner.startSignedIn('busy@example.com');

  const search = planner.page.getByLabel('Search plans');
  const cards = planner.page.getByRole('group');
  await search.fill('bjork');
  await expect(cards).toHaveText([/^Björkhaga/]);
  await search.fill('3:4');
  await expect(cards).toHaveText([/^Åsen/]);
});

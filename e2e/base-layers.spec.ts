import { expect, test } from './support/fixtures';

const MAP = 'Påhittad karta · Invented map';
const PHOTO = 'Påhittat foto · Invented photo';
const MISSING = { name: "Download this area's map" };

/** JPEG for the demo's photo, and PNG for its map. */
const tileTypes = (page) =>
  page
    .locator('.leaflet-tile-loaded')
    .evaluateAll((tiles) => [...new Set(tiles.map(({ src }) => src.split(';')[0]))]);

test.use({ hasBaseMaps: true });

test('the planner changes base map offline in two taps, also while drawing', async ({
  planner,
}) => {
  const { page } = planner;
  await planner.signIn();
  await planner.openPlan('Lillmossen');
  await expect(page.getByText(MAP)).toBeVisible();
  await planner.goOffline();

  await planner.tap('Legend');
  await planner.tap('Foto · Photo', 'radio');
  await expect(page.getByText(PHOTO, { exact: true })).toBeVisible();
  await page.reload();
  await expect.poll(() => tileTypes(page)).toEqual(['data:image/jpeg']);

  await planner.tap('Draw stand');
  await planner.tap('Change base map to Karta · Map');
  await expect.poll(() => tileTypes(page)).toEqual(['data:image/png']);
});

test("zoomed out past the plan's map, the county's is offered", async ({ planner }) => {
  const { page } = planner;
  await planner.signIn();
  await planner.openPlan('Lillmossen');
  await expect(page.getByText(MAP)).toBeVisible();
  await expect(page.getByRole('button', MISSING)).toBeHidden();

  const map = page.getByTestId('map');
  await map.hover();
  await page.mouse.wheel(0, 600);
  const request = page.waitForRequest('**/tiles');
  await planner.tap(MISSING.name);
  expect((await request).url()).toContain('/maps/county-06/');
  await expect(page.getByText(/Natural Earth/)).toBeVisible();
});

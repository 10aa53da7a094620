import { at } from '@/domain/testing/fixtures';

import { expect, test } from './support/fixtures';
import { openRowPlan } from './support/row-plan';

const [lon, lat] = at(150, 50);

test('a slow press moves no marker, and a symbol on top of it offers the choice', async ({
  planner,
  page,
  server,
}) => {
  const plan = await openRowPlan(server, planner);
  await planner.goOffline();
  await planner.startTool('Add marker');
  await planner.tapMap([lon, lat]);
  await planner.tap('Save');

  for (const slipPx of [0, 5]) {
    const { x, y } = await planner.pixelOf([lon, lat]);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await expect(page.locator('img[style*="scale: 1.35"]')).toBeVisible();
    await page.mouse.move(x + slipPx, y);
    await page.mouse.up();
    await expect(page.getByRole('heading', { name: /^Marker/ })).toBeVisible();
    await planner.tap('Back');
    await planner.expectBanner('Offline – 1 changes pending');
  }

  await planner.startTool('Add symbol');
  await planner.tapMap([lon, lat]);
  await planner.tap('Cairn', 'radio');
  await planner.tap('Save');
  await planner.tapMap([lon, lat]);
  const choices = page.getByRole('alertdialog').getByRole('button');
  await expect(choices).toHaveCount(3);
  await choices.filter({ hasText: 'Cairn' }).click();
  await expect(page.getByRole('radio', { name: 'Cairn' })).toBeChecked();

  await planner.goOnline();
  await plan.expectOnServer('markers').toHaveLength(1);
});

test('a marker placed by a poor fix says so, and then lies over the position dot', async ({
  planner,
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['geolocation']);
  await openRowPlan(server, planner);
  await planner.startTool('Add marker');
  await context.setGeolocation({ longitude: lon, latitude: lat, accuracy: 900 });
  await expect(page.getByTestId('map-myPosition')).toBeVisible();
  await planner.tap('At my position');
  await expect(page.getByRole('alert')).toContainText('±900 m');
  await planner.tap('Save');

  const levelOf = (id) =>
    page
      .getByTestId(id)
      .first()
      .evaluate((each) => Number(each.parentElement.style.zIndex));
  await expect(page.getByTestId('map-disc')).toBeVisible();
  expect(await levelOf('map-myPosition')).toBeLessThan(await levelOf('map-disc'));
  expect(await levelOf('map-myPosition')).toBeLessThan(await levelOf('stand-label'));
});

test('the toast lies clear of the full stand sheet', async ({ planner, page, server }) => {
  const plan = await openRowPlan(server, planner);
  await plan.tapFirstStand();
  await planner.tap('Show all details');
  for (const [status, viewport] of [
    ['Done', { width: 390, height: 844 }],
    ['Needs review', { width: 740, height: 360 }],
  ] as const) {
    await page.setViewportSize(viewport);
    await planner.tap(status, 'radio');
    const words = page.getByText(`Stand 1: ${status}`);
    const toast = await words.locator('..').boundingBox();
    const sheet = await page.getByRole('region', { name: 'Stand 1' }).boundingBox();
    expect(toast.y + toast.height < sheet.y || toast.x > sheet.x + sheet.width).toBe(true);
  }
});

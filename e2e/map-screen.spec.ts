import { at, rowOfStands } from '@/domain/testing/fixtures';

import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

const standingAt = (x, y) => {
  const [longitude, latitude] = at(x, y);
  return { longitude, latitude, accuracy: 5 };
};

test('acceptance 11: without location the map works, and position buttons give way to a prompt @quick', async ({
  planner,
  page,
  squares,
}) => {
  await squares.openOn(planner);
  await expect(page.getByRole('button', { name: 'My position' })).toBeDisabled();
  await expect(page.getByRole('button', { name: /settings/i })).toBeVisible();

  await planner.startTool('Draw stand');
  await expect(page.getByRole('button', { name: 'At my position' })).toBeDisabled();
  await planner.tap('At crosshair');
  await expect(page.getByText('1 corner')).toBeVisible();
});

test('a planner sees which stand they are in, and draws one by walking round it', async ({
  planner,
  page,
  context,
  squares,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(standingAt(150, 50));
  await squares.openOn(planner);
  await planner.tap('You are in stand 2');
  await planner.tap('Close');
  await planner.tap('Zoom to plan');
  await planner.tap('Zoom out');

  await planner.startTool('Draw stand');
  for (const [x, y] of [
    [101, 101],
    [199, 101],
    [200, 200],
  ]) {
    await context.setGeolocation(standingAt(x, y));
    await expect(async () => {
      const me = await page.getByTestId('map').getByLabel('My position').boundingBox();
      const there = await planner.pixelOf(at(x, y));
      expect(
        Math.hypot(me.x + me.width / 2 - there.x, me.y + me.height / 2 - there.y),
      ).toBeLessThan(3);
    }).toPass();
    await planner.tap('At my position');
  }
  await planner.tap('Save');
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1, 4: 0.5 });
  const drawn = (await squares.bundle()).stands.find(({ number }) => number === '4');
  expect(drawn.geometry.coordinates[0][0]).toEqual(at(100, 100));
});

test('a marker dragged offline is at its new place on a second device', async ({
  planner,
  page,
  squares,
  newPlanner,
}) => {
  await squares.openOn(planner);
  await planner.goOffline();
  await planner.startTool('Add marker');
  await tapAt(planner, [50, 30]);
  await page.getByLabel('Label (optional)').fill('Wasps');
  await planner.tap('Save');
  await expect(page.getByRole('button', { name: 'Wasps' })).toBeVisible();
  await planner.drag(at(50, 30), at(250, 70), { hold: true });
  await planner.expectBanner('Offline – 2 changes pending');

  await planner.goOnline();
  await expect
    .poll(async () => (await squares.bundle()).markers[0]?.standId)
    .toBe(squares.plan.standIds[2]);
  const colleague = await newPlanner();
  await squares.openOn(colleague);
  await tapAt(colleague, [250, 70]);
  await expect(colleague.page.getByLabel('Label (optional)')).toHaveValue('Wasps');
});

test('an empty plan opens where the planner stands', async ({ planner, page, context, server }) => {
  await server.addPlanner('empty@example.com', [await server.addPlan(rowOfStands(0))]);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(standingAt(0, 0));
  await planner.start('Test plan', 'empty@example.com');
  await expect(page.getByText('This plan has no stands yet')).toBeVisible();
  await expect(page.getByLabel(/^Scale: \d+ m$/)).toBeVisible();
  await expect(page.getByTestId('map-myPosition')).toBeInViewport();
});

test('a plan that is taken away with work unsynced stays readable, without tools', async ({
  planner,
  page,
  squares,
}) => {
  await squares.openOn(planner);
  await planner.goOffline();
  await tapAt(planner, [50, 50]);
  await planner.tap('Done', 'radio');
  await planner.tap('Close');
  await squares.unassign();
  await planner.goOnline();
  await expect(page.getByText('This plan is no longer assigned to you').last()).toBeVisible();
  await expect(page.getByRole('toolbar')).toHaveCount(0);
  await expect(page.getByTestId('stand-label')).toHaveCount(3);
});

test('a stand that was out of sight at the last zoom is drawn when it is panned to', async ({
  planner,
  page,
  squares,
}) => {
  async function isPainted(x, y) {
    const canvas = page.locator('.leaflet-overlay-pane canvas');
    return canvas.evaluate(
      (element, pixel) => {
        const { left, top } = element.getBoundingClientRect();
        return (
          element.getContext('2d').getImageData(pixel.x - left, pixel.y - top, 1, 1).data[3] > 0
        );
      },
      await planner.pixelOf(at(x, y)),
    );
  }
  await squares.openOn(planner);
  for (let step = 0; step < 3; step++) {
    await planner.pixelOf(at(150, 50));
    await planner.tap('Zoom in');
  }
  await page.locator('.leaflet-container').focus();
  while ((await planner.pixelOf(at(300, 50))).x > 330)
    await page.keyboard.press('Shift+ArrowRight');
  expect([await isPainted(297, 50), await isPainted(303, 50)]).toEqual([true, false]);
});

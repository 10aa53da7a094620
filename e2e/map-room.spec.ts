import { randomUUID } from 'node:crypto';

import { CATALOGUE } from '@/constants/translations/catalogue';
import { TOOL_KINDS } from '@/domain/editor/tool';
import { at, rowOfStands } from '@/domain/testing/fixtures';

import { expect } from './support/fixtures';
import { findBrokenWords, measureMap } from './support/map-room';
import { tapAt, test } from './support/square-plan';

// Swedish has the longer words.
test.use({ locale: 'sv-SE' });
const { map, common, stands, terms, notes, history, work } = CATALOGUE.sv;

/** Gives stand 2 all that the resting sheet can show: old figures, and a treatment that is due. */
async function fillStand(squares) {
  const stand = (await squares.bundle()).stands.find(({ number }) => number === '2');
  const figures = { siteIndex: 'G32', ageYears: 105, meanHeightM: 24.5, volumeM3ha: 388 };
  const more = { basalAreaM2: 31.5, meanDiameterCm: 28, inventoryYear: 2015, growthM3ha: 5 };
  await squares.change('stand', stand, { ...figures, ...more });
  const treatment = { category: 'thinning', season: 'any', priority: 2, areaSharePct: 100 };
  await squares.change(
    'treatment',
    { id: randomUUID(), version: 0 },
    { ...treatment, standId: stand.id, plannedYear: 2020 },
  );
  return stand;
}

async function expectInView(planner, { geometry }) {
  await expect(async () => {
    for (const corner of geometry.coordinates[0]) {
      const { x, y } = await planner.pixelOf(corner);
      expect((await measureMap(planner.page)).isFree({ x, y })).toBe(true);
    }
  }).toPass({ timeout: 20_000 });
}

async function tryButtons(page, ...names) {
  for (const name of names)
    await page.getByRole('button', { name, exact: true }).click({ trial: true });
}

test('at 390x844, 70% of the screen is free map, and 45% with a stand selected', async ({
  planner,
  page,
  context,
  squares,
}) => {
  const stand = await fillStand(squares);
  await squares.openOn(planner);
  const freePercent = async () => {
    await planner.pixelOf(at(0, 0));
    return (await measureMap(page)).freePercent;
  };
  await expect(page.getByText(map.locationOff)).toBeVisible();
  const withNotice = await freePercent();

  const [longitude, latitude] = at(150, 50);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude, latitude });
  await planner.goOffline();
  await planner.tap(map.youAreIn('2'));
  await planner.tap(terms.statuses.done, 'radio');
  await planner.expectBanner(/^Offline – 1/);
  const undo = page.getByRole('button', { name: common.undo });
  await expect(undo).toBeVisible();
  await expect(undo).toBeHidden();
  await expect(page.getByText(work.bringUp)).toBeInViewport();
  const withStand = await freePercent();
  await expectInView(planner, stand);

  const cdp = await context.newCDPSession(page);
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await expect(page.getByRole('tablist')).toBeHidden();
  const withHomeBar = await freePercent();
  await expectInView(planner, stand);

  await planner.tap(common.close);
  const withoutStand = await freePercent();
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
  expect(Math.min(withStand, withHomeBar)).toBeGreaterThanOrEqual(45);
  expect(Math.min(withNotice, withoutStand)).toBeGreaterThanOrEqual(70);

  await planner.tap(map.planMenu);
  await planner.tap(history.title, 'menuitem');
  await expect(page.getByRole('heading', { name: history.title })).toBeVisible();
});

for (const [width, height] of [
  [320, 568],
  [740, 360],
]) {
  test(`at ${width}x${height} nothing covers the stand, a button or the crosshair`, async ({
    planner,
    page,
    squares,
  }) => {
    const stand = await fillStand(squares);
    await page.setViewportSize({ width, height });
    await squares.openOn(planner);
    await tryButtons(page, map.hideNotice, stands.list, map.planMenu, map.tools.plot);
    await tryButtons(page, map.zoomToPlan, map.legend);

    await tapAt(planner, [150, 50]);
    await expect(page.getByRole('button', { name: notes.add })).toBeInViewport({ ratio: 1 });
    await expectInView(planner, stand);
    await tryButtons(page, map.zoomIn, map.zoomOut, stands.list);
    expect(await page.evaluate(findBrokenWords)).toEqual([]);

    for (const kind of TOOL_KINDS) {
      await planner.startTool(map.tools[kind]);
      await expect(page.getByRole('button', { name: common.cancel })).toBeInViewport({ ratio: 1 });
      // A selected corner makes the panel as high as it gets.
      if (kind === 'reshape') {
        await expectInView(planner, stand);
        await tapAt(planner, [100, 100]);
        await tryButtons(page, map.removeCorner);
      }
      expect(await page.evaluate(findBrokenWords)).toEqual([]);
      const { isFree } = await measureMap(page);
      for (const crosshair of await page.getByTestId('crosshair').all()) {
        const { x, y, height: size } = await crosshair.boundingBox();
        for (const down of [0, size - 1])
          expect(isFree({ x: x + size / 2, y: y + down })).toBe(true);
      }
      await planner.tap(common.cancel);
    }
    await planner.tap(common.close);
    await expect(page.getByRole('tablist')).toBeVisible();
  });
}

test('a marker lands on the ground under the crosshair, which holds still in a zoom', async ({
  planner,
  page,
  squares,
}) => {
  await squares.openOn(planner);
  await planner.startTool(map.tools.marker);
  await planner.pixelOf(at(0, 0));
  const { x, y, width, height } = await page.getByTestId('crosshair').boundingBox();
  const [origin, far] = [await planner.pixelOf(at(0, 0)), await planner.pixelOf(at(100, 100))];
  const [lon, lat] = at(
    (100 * (x + width / 2 - origin.x)) / (far.x - origin.x),
    (100 * (y + height / 2 - origin.y)) / (far.y - origin.y),
  );
  await planner.tap(map.zoomIn);
  await planner.pixelOf(at(0, 0));
  await planner.tap(map.atCrosshair);
  await planner.tap(common.save);
  await expect
    .poll(async () => (await squares.bundle()).markers)
    .toMatchObject([{ lon: expect.closeTo(lon, 4), lat: expect.closeTo(lat, 4) }]);
});

test('with large text, notices fold into one button', async ({ planner, page, server }) => {
  await server.addPlanner('empty@example.com', [await server.addPlan(rowOfStands(0))]);
  await planner.start('Test plan', 'empty@example.com');
  await expect(page.getByText(map.emptyPlan)).toBeVisible();
  await page.addStyleTag({ content: '[style*="font-size: 15px"] { font-size: 36px !important }' });
  await expect(page.getByText(map.emptyPlan)).toBeHidden();

  await planner.tap(map.showNotices(2));
  await expect(page.getByRole('dialog')).toContainText(map.emptyPlan);
});

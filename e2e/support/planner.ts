import { expect } from '@playwright/test';

import { CATALOGUE } from '@/constants/translations/catalogue';
import { TOOL_KINDS, TOOLS } from '@/domain/editor/tool';
import { innerPoint } from '@/domain/geometry/inner-point';
import { DEMO_EMAILS, DEMO_PASSWORD } from '@/server/demo/demo-accounts';

const mercatorY = (lat) => Math.asinh(Math.tan((lat * Math.PI) / 180));

/** The camera follows the panels over the map, which are measured a few frames after they show. */
async function boxAtRest({ dataset }) {
  for (let stillFrames = 0; stillFrames < 10;) {
    const before = dataset.box;
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    stillFrames = before && before === dataset.box ? stillFrames + 1 : 0;
  }
  return dataset.box;
}

/** A click on a locator waits for the guard against second taps by itself; the mouse does not. */
const isUnshielded = ({ x, y }) => document.elementFromPoint(x, y)?.dataset.testid !== 'tap-shield';

function menuHolding(toolName) {
  for (const { map } of Object.values(CATALOGUE)) {
    const { group } = TOOLS[TOOL_KINDS.find((kind) => map.tools[kind] === toolName)] ?? {};
    if (TOOL_KINDS.filter((kind) => TOOLS[kind].group === group).length > 1)
      return map.toolGroups[group];
  }
}

/** What a planner does with the app, in either language where it only gets them started. */
export function plannerOn(page) {
  const map = page.getByTestId('map').filter({ visible: true }).last();
  const planner = {
    page,
    /** Every tap made through this object, for tests that count them. */
    taps: 0,

    async tap(name, role = 'button') {
      planner.taps += 1;
      await page.getByRole(role, { name, exact: true }).click();
    },

    /** Opens a map tool by its name in either language, through its group's menu if it has one. */
    async startTool(name) {
      const menu = menuHolding(name);
      if (menu) await planner.tap(menu);
      await planner.tap(name, menu ? 'menuitem' : 'button');
    },

    async signIn(email = DEMO_EMAILS[0], password = DEMO_PASSWORD) {
      if (page.url() === 'about:blank') await page.goto('/');
      await page.getByLabel(/^(E-mail|E-post)$/).fill(email);
      await page.getByLabel(/^(Password|Lösenord)$/).fill(password);
      await planner.tap(/^(Sign in|Logga in)$/);
    },

    async openPlan(name) {
      await page.getByRole('group', { name }).getByRole('switch').click();
      await planner.tap(new RegExp(`^(Open|Öppna) ${name}$`));
      await expect(map).toHaveAttribute('data-box', /,/);
    },

    async pixelOf([lon, lat]) {
      const [west, south, east, north] = (await map.evaluate(boxAtRest)).split(',').map(Number);
      const { x, y, width, height } = await map.boundingBox();
      const pixel = {
        x: x + (width * (lon - west)) / (east - west),
        y:
          y +
          (height * (mercatorY(north) - mercatorY(lat))) / (mercatorY(north) - mercatorY(south)),
      };
      await page.waitForFunction(isUnshielded, pixel);
      return pixel;
    },

    async tapMap(position) {
      planner.taps += 1;
      const { x, y } = await planner.pixelOf(position);
      await page.mouse.click(x, y);
    },

    /** Drags from one position to another. A marker must be held first. */
    async drag(from, to, { hold = false } = {}) {
      const [start, end] = [await planner.pixelOf(from), await planner.pixelOf(to)];
      await page.mouse.move(start.x, start.y);
      await page.mouse.down();
      if (hold) await expect(map.locator('img[style*="scale: 1.35"]')).toBeVisible();
      await page.mouse.move(end.x, end.y, { steps: 6 });
      await page.mouse.up();
    },

    tapStand: (stand) => planner.tapMap(innerPoint(stand.geometry)),

    /** Waits until the app itself is cached, so that a reload works. */
    async goOffline() {
      await page.evaluate(() => window.allowOfflineShell?.());
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.context().setOffline(true);
    },

    goOnline: () => page.context().setOffline(false),

    expectBanner: (name) => expect(page.getByRole('button', { name })).toBeVisible(),
  };
  return planner;
}

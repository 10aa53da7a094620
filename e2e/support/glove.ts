import { expect } from './fixtures';

const GAP_MS = 250;
const SLIP_PX = 12;

/**
 * Taps as a glove does. The page's clock stands still but for the gap between the two taps, so
 * the second meets the finished screen however busy the machine is. Call it before signing in.
 */
export async function gloveOn(planner) {
  const { page } = planner;
  await page.clock.install();
  await page.addInitScript(() => {
    const count = ({ target }) => (window['hits'] += +(target.dataset.testid !== 'tap-shield'));
    window.addEventListener('click', count, true);
  });
  const shieldIsDown = () => expect(page.getByTestId('tap-shield')).toHaveCount(0);

  /** `shown` is what the first tap brings up, and what must still be there after the second. */
  async function tapTwiceAt({ x, y }, shown) {
    await shieldIsDown();
    await page.clock.pauseAt(await page.evaluate(() => ((window['hits'] = 0), Date.now() + 1000)));
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(GAP_MS / 2);
    await expect(shown).toBeVisible();
    await page.clock.runFor(GAP_MS / 2);
    await page.touchscreen.tap(x + SLIP_PX, y - SLIP_PX);
    await page.clock.resume();
    await shieldIsDown();
    await expect(shown).toBeVisible();
    expect(await page.evaluate(() => window['hits'])).toBe(1);
  }

  async function centreOf(control) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  return {
    centreOf,
    tapTwice: async (control, shown) => tapTwiceAt(await centreOf(control), shown),
    tapMapTwice: async (position, shown) => tapTwiceAt(await planner.pixelOf(position), shown),
  };
}

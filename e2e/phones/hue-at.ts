import { createCanvas, loadImage } from '@napi-rs/canvas';

import { plannerOn } from '../support/planner';

/** Which of red, green and blue is strongest on the screen at a position. */
export async function hueAt(page, position) {
  const { x, y } = await plannerOn(page).pixelOf(position);
  const context = createCanvas(1, 1).getContext('2d');
  context.drawImage(await loadImage(await page.screenshot()), -Math.round(x), -Math.round(y));
  const channels = [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
  const most = Math.max(...channels);
  return most - Math.min(...channels) < 30
    ? 'grey'
    : ['red', 'green', 'blue'][channels.indexOf(most)];
}

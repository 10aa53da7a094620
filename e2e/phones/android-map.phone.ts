import { createCanvas } from '@napi-rs/canvas';
import { expect, test } from '@playwright/test';

import { localPlaneAt } from '@/domain/geometry/local-plane';
import { at, square } from '@/domain/testing/fixtures';

import { plannerOn } from '../support/planner';
import { hueAt } from './hue-at';
import { openMapPage } from './stand-in-bridge';

const MARKUP = '<img src=x onerror=alert(1)>';
const DISC =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1"/></svg>';
const target = { centre: at(100, 50), metresPerPixel: 0.6 };
const stands = [
  { id: 'a', geometry: square(0, 0), label: '1', color: '#FF0000', selected: false },
  { id: 'b', geometry: square(100, 0), label: '2', color: '#0000FF', selected: false },
];
const metres = (position) => localPlaneAt([15, 60]).toMetres(position);
const near = (x, y) => [expect.closeTo(x, -0.5), expect.closeTo(y, -0.5)];

function tileOf(color) {
  const canvas = createCanvas(256, 256);
  Object.assign(canvas.getContext('2d'), { fillStyle: color }).fillRect(0, 0, 256, 256);
  return canvas.toDataURL('image/png');
}

test('draws stands, gets only their changes, and has them all again after a reload', async ({
  page,
}) => {
  const { seen, setStands } = await openMapPage(page, { stands, target });
  await expect.poll(() => hueAt(page, at(20, 20))).toBe('red');
  expect(await hueAt(page, at(180, 20))).toBe('blue');

  await setStands([{ ...stands[0], color: '#00FF00', flagged: true }, stands[1]]);
  await expect.poll(() => hueAt(page, at(20, 20))).toBe('green');
  expect(seen.updates.at(-1).changed.map(({ id }) => id)).toEqual(['a']);

  await page.reload();
  await expect(page.getByTestId('stand-label')).toHaveText(['! 1', '2']);
  expect(seen.faults).toEqual([]);
});

test('draws stored tiles enlarged, deeper over shallower, and all text as text', async ({
  page,
}) => {
  const layer = (id, maxZoom) => ({
    id,
    maxZoom,
    minZoom: 5,
    bbox: [14, 59, 16, 61],
    attribution: MARKUP,
  });
  const { seen } = await openMapPage(page, {
    target,
    stands: [{ ...stands[0], label: MARKUP, selected: true }],
    points: [{ id: 'p', kind: 'disc', svg: DISC, position: at(150, 200), label: MARKUP }],
    tileLayers: [layer('empty', 16), layer('plan', 14), layer('county', 10)],
    readTile: (id, z) =>
      ({ 'plan/14': tileOf('#00FF00'), 'county/10': tileOf('#0000FF') })[`${id}/${z}`] ?? null,
  });
  await expect.poll(() => hueAt(page, at(150, -100))).toBe('green');
  await expect(page.getByText(MARKUP, { exact: true })).toHaveCount(3);
  expect(seen.faults).toEqual([]);
});

test('reports quick taps without zooming, and a tap on a point as such', async ({ page }) => {
  const points = [
    { id: 'p', kind: 'handle', position: at(100, 100), tappable: true, draggable: true },
  ];
  const { seen } = await openMapPage(page, { stands, points, target });
  for (const position of [at(20, 20), at(20, 20), at(105, 105)]) {
    const { x, y } = await plannerOn(page).pixelOf(position);
    await page.touchscreen.tap(x, y);
  }
  await expect.poll(() => seen.pointTaps).toEqual(['p']);
  expect(seen.taps.map(metres)).toEqual([near(20, 20), near(20, 20)]);
  expect(seen.cameras.at(-1).metresPerPixel).toBeCloseTo(0.6, 2);
  expect(seen.drags).toEqual([]);
});

test('drags a handle at once, and a disc only after it has been held', async ({ page }) => {
  const points = [
    { id: 'handle', kind: 'handle', position: at(100, 100), draggable: true },
    { id: 'disc', kind: 'disc', svg: DISC, position: at(50, -50), draggable: true },
  ];
  const { seen } = await openMapPage(page, { stands, points, target });
  const planner = plannerOn(page);
  const drops = () =>
    seen.drags
      .filter(({ phase }) => phase === 'end')
      .map(({ id, position }) => [id, metres(position)]);

  await planner.drag(at(100, 100), at(130, 140));
  await planner.drag(at(50, -50), at(90, -80), { hold: true });
  await expect.poll(drops).toEqual([
    ['handle', near(130, 140)],
    ['disc', near(90, -80)],
  ]);
  expect(metres(seen.cameras.at(-1).centre)).toEqual(near(100, 50));

  // The scene still has the disc where it was, as after a refused move.
  const home = await planner.pixelOf(at(50, -50));
  const discX = async () => (await page.getByTestId('map-disc').boundingBox()).x + 26;
  await expect.poll(discX).toBeCloseTo(home.x, -0.5);

  // With the clock stopped, no delay on a busy machine can turn this pan into a hold.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.move(home.x, home.y);
  await page.mouse.down();
  await page.mouse.move(home.x + 100, home.y, { steps: 6 });
  await page.mouse.up();
  await page.clock.resume();
  await expect.poll(() => metres(seen.cameras.at(-1).centre)[0]).toBeLessThan(60);
  expect(drops()).toHaveLength(2);
  expect([seen.taps, seen.faults]).toEqual([[], []]);
});

test('leaves one-finger drags to the form around an embedded map', async ({ page }) => {
  const { seen } = await openMapPage(page, { stands, target, embedded: true });
  const planner = plannerOn(page);
  await planner.drag(at(20, 20), at(20, 120));
  await planner.tapMap(at(180, 20));
  await expect.poll(() => seen.taps.map(metres).at(-1)).toEqual(near(180, 20));
  expect(metres(seen.cameras.at(-1).centre)).toEqual(near(100, 50));
});

import { at } from '@/domain/testing/fixtures';

import { cameraTargetFor } from './camera-target';

const camera = { centre: at(0, 0), metresPerPixel: 1 };
/** A sheet covers the lower half. */
const frame = { width: 400, height: 800, padding: { top: 0, right: 0, bottom: 400, left: 0 } };
const around = (x, y, reach) => [...at(x - reach, y - reach), ...at(x + reach, y + reach)];
const aim = (manner, box) => cameraTargetFor({ box, manner }, frame, camera);

it('leaves the map still when the stand is in sight', () => {
  expect(aim('reveal', around(0, 200, 50))).toBeUndefined();
});

it('lifts a covered stand just clear of the sheet, at the same scale', () => {
  const { centre, metresPerPixel } = aim('reveal', around(0, -200, 50));
  expect(metresPerPixel).toBe(1);
  expect(centre[0]).toBe(at(0, 0)[0]);
  expect(centre[1]).toBeCloseTo(at(0, -250)[1], 7);
});

it('closes in on a small stand, but never zooms out from a close look at a large one', () => {
  const small = around(0, 200, 20);
  expect(aim('closeIn', small)).toMatchObject({ box: small });
  expect(aim('closeIn', around(0, 0, 900))).toBeUndefined();
});

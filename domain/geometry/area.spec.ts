import fc from 'fast-check';
import round from 'lodash/round';

import { areaHa, areaM2, flatAreaM2 } from './area';
import { localPlaneAt } from './local-plane';
import { polygonOf, ringThrough } from './ring';

const exactHa = (outline) => round(areaM2(outline) / 10_000, 2);

const outlineAt = (lat, corners, scale = 1) =>
  polygonOf([
    ringThrough(corners.map(([x, y]) => localPlaneAt([17, lat]).toDegrees([x * scale, y * scale]))),
  ]);

it('gives the rounded geodesic area, also a hair from where the rounding turns', () => {
  const metres = fc.integer({ min: -1000, max: 1000 });
  let flatMisses = 0;
  fc.assert(
    fc.property(
      fc.integer({ min: 55, max: 69 }),
      fc.array(fc.tuple(metres, metres), { minLength: 3, maxLength: 8 }),
      fc.constantFrom(0.02, 0.1, 0.3, 1, 10),
      fc.constantFrom(-3, -0.3, -0.06, -0.01, 0.01, 0.06, 0.3, 3),
      (lat, corners, size, offM2) => {
        const roughM2 = areaM2(outlineAt(lat, corners, size));
        fc.pre(roughM2 > 100);
        const wantedM2 = round(roughM2, -2) + 50 + offM2;
        const outline = outlineAt(lat, corners, size * Math.sqrt(wantedM2 / roughM2));
        expect(areaHa(outline)).toBe(exactHa(outline));
        if (round(flatAreaM2(outline) / 10_000, 2) !== exactHa(outline)) flatMisses += 1;
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
  expect(flatMisses).toBeGreaterThan(100);
});

it.each([[[]], [[[]]], [[[[17, 60]]]]])('gives no area for the rings %j', (rings) => {
  expect(areaHa(polygonOf(rings))).toBe(0);
});

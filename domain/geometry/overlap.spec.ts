import fc from 'fast-check';

import { polygon, square } from '@/domain/testing/fixtures';
import { shape } from '@/domain/testing/shapes';
import { turfOverlapM2 } from '@/domain/testing/turf-oracle';
import { flatAreaM2 } from './area';
import { contains } from './contains';
import { overlapM2, placeOfOverlap } from './overlap';

const around = (east, radii) =>
  polygon(
    radii.map((radius, index) => {
      const angle = (2 * Math.PI * index) / radii.length;
      return [east + radius * Math.cos(angle), radius * Math.sin(angle)];
    }),
  );

function expectPlaceInBoth(a, b) {
  const place = placeOfOverlap(a, b);
  expect([contains(a, place), contains(b, place)]).toEqual([true, true]);
}

it('agrees with Turf on the area, and points into it', () => {
  const outline = fc
    .tuple(
      fc.integer({ min: -40, max: 40 }),
      fc.array(fc.integer({ min: 5, max: 60 }), { minLength: 3, maxLength: 30 }),
    )
    .map(([east, radii]) => around(east, radii));
  fc.assert(
    fc.property(outline, outline, (a, b) => {
      expect(overlapM2(a, b)).toBeCloseTo(turfOverlapM2(a, b), 0);
      if (overlapM2(a, b) > 1) expectPlaceInBoth(a, b);
    }),
    { seed: 1 },
  );
});

it('finds none along a shared border or in a hole', () => {
  expect(overlapM2(square(0, 0), square(100, 0))).toBe(0);
  expect(overlapM2(square(0, 0), square(0, 100))).toBe(0);
  const holed = shape('-50,-50 150,-50 150,150 -50,150', '0,0 100,0 100,100 0,100');
  expect(overlapM2(square(0, 0), holed)).toBe(0);
});

it('points into one of two equal pieces, not between them', () => {
  const fork = shape('0,0 20,0 20,90 80,90 80,0 100,0 100,100 0,100');
  expectPlaceInBoth(fork, square(0, -50));
});

it('measures a star of 10,000 corners inside a neighbour', () => {
  const star = around(
    0,
    Array.from({ length: 10_000 }, (_, index) => (index % 2 ? 30 : 500)),
  );
  const neighbour = square(-600, -600, 1200);
  expect(overlapM2(star, neighbour)).toBeCloseTo(flatAreaM2(star), 0);
  expectPlaceInBoth(star, neighbour);
});

import fc from 'fast-check';

import { at, polygon, square } from '@/domain/testing/fixtures';
import { turfCrossesItself } from '@/domain/testing/turf-oracle';
import { areaHa, flatAreaM2 } from './area';
import { boxOf } from './box';
import { findOutlineFault } from './outline-fault';
import { polygonOf, ringThrough } from './ring';

/** "0,0 4,0 0,4" on a lattice that floating point holds exactly, so that touches are exact. */
const lattice = (...rings) =>
  polygonOf(
    rings.map((ring) =>
      ringThrough(
        ring.split(' ').map((corner) => {
          const [x, y] = corner.split(',').map(Number);
          return [15 + x / 1024, 60 + y / 1024];
        }),
      ),
    ),
  );
const SHELL = '0,0 8,0 8,8 0,8';

const star = (corners) =>
  polygon(
    Array.from({ length: corners }, (_, index) => {
      const [angle, radius] = [(2 * Math.PI * index) / corners, index % 2 ? 30 : 500];
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    }),
  );

test.each([
  ['repeated points', ['0,0 0,0 4,0 4,0 0,4'], undefined],
  ['a corner on a straight edge', ['0,0 2,0 4,0 0,4'], undefined],
  ['a hole', [SHELL, '2,2 4,2 2,4'], undefined],
  ['a hole that touches the shell once', [SHELL, '4,0 5,2 3,2'], undefined],
  ['holes that touch each other', [SHELL, '1,1 3,3 1,3', '3,3 5,3 5,5'], undefined],
  ['two corners', ['0,0 4,0 4,0'], 'tooFewCorners'],
  ['a flat triangle', ['0,0 2,0 4,0'], 'selfIntersection'],
  ['a spike', ['0,0 4,0 6,0 4,0 4,4'], 'selfIntersection'],
  ['a corner on its own edge', ['0,0 8,0 8,8 4,0 0,8'], 'selfIntersection'],
  ['a corner visited twice', ['0,0 4,4 8,0 8,8 4,4 0,8'], 'selfIntersection'],
  ['a hole along the shell', [SHELL, '2,0 4,0 3,2'], 'selfIntersection'],
  ['a hole that cuts the stand in two', [SHELL, '4,0 5,4 4,8'], 'selfIntersection'],
  ['a hole outside', ['0,0 8,0 0,8', '6,6 7,6 7,7'], 'holeOutside'],
  ['a hole in a hole', [SHELL, '1,1 7,1 1,7', '2,2 3,2 2,3'], 'holeOutside'],
])('judges %s', (_, rings, fault) => {
  expect(findOutlineFault(lattice(...rings))?.fault).toBe(fault);
});

test('says where an outline crosses itself', () => {
  expect(findOutlineFault(lattice('0,0 4,4 4,0 0,4'))).toEqual({
    fault: 'selfIntersection',
    at: [15 + 2 / 1024, 60 + 2 / 1024],
  });
});

test('refuses an open ring and one under 1 m²', () => {
  const open = polygonOf([square(0, 0).coordinates[0].slice(0, -1)]);
  expect(findOutlineFault(open).fault).toBe('notClosed');
  expect(findOutlineFault(square(0, 0, 0.9)).fault).toBe('tooSmall');
});

test('refuses Oslo, and an edge that runs through Norway between Swedish corners', () => {
  const [oslo, stromstad, kiruna] = [
    [10.75, 59.91],
    [11.2, 58.9],
    [20.2, 67.85],
  ];
  const triangle = (a, b) => polygonOf([ringThrough([a, b, [15, 60]])]);
  expect(findOutlineFault(triangle(oslo, kiruna))).toEqual({ fault: 'outsideSweden', at: oslo });
  expect(findOutlineFault(triangle(stromstad, [12.2, 63.3])).fault).toBe('outsideSweden');
  expect(findOutlineFault(triangle([14, 60], kiruna)).fault).toBe('tooWide');
});

test('accepts 10,000 corners and no more', () => {
  expect(findOutlineFault(star(10_000))).toBeUndefined();
  expect(findOutlineFault(star(10_001))).toEqual({ fault: 'tooManyCorners' });
});

test('never throws, whatever rings the API is sent', () => {
  const position = fc.constantFrom(at(0, 0), at(9, 0), at(0, 9), [1e308, -1e308], [0, 91]);
  const open = fc.array(position, { maxLength: 5 });
  const ring = fc.oneof(
    open,
    open.map((corners) => [...corners, ...corners.slice(0, 1)]),
  );
  fc.assert(
    fc.property(fc.array(ring, { maxLength: 3 }), (rings) => {
      for (const measure of [areaHa, flatAreaM2, boxOf, findOutlineFault]) {
        expect(() => measure(polygonOf(rings))).not.toThrow();
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('agrees with Turf on which random rings cross themselves', () => {
  const metres = fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((mm) => mm / 1000);
  fc.assert(
    fc.property(fc.array(fc.tuple(metres, metres), { minLength: 4, maxLength: 8 }), (corners) => {
      const outline = polygon(corners);
      expect(findOutlineFault(outline)?.fault).toBe(
        turfCrossesItself(outline) ? 'selfIntersection' : undefined,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

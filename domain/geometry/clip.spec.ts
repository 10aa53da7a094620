import { square } from '@/domain/testing/fixtures';
import { roughM2, shape } from '@/domain/testing/shapes';
import { turfOverlapM2 } from '@/domain/testing/turf-oracle';
import { mergePolygons } from './merge-polygons';
import { findOutlineFault } from './outline-fault';
import { trimToNeighbours } from './trim';

const SQUARE = square(0, 0);
const HOLE = '40,40 60,40 60,60 40,60';

describe('merging', () => {
  test.each([
    ['equal sides', SQUARE, square(100, 0), 20_000, 0],
    ['a short side on a long one', SQUARE, square(100, 20, 50), 12_500, 0],
    ['sides 4 cm apart', SQUARE, shape('100.04,0 200,0 200,100 100.04,100 100.03,50'), 20_000, 0],
    ['an island', shape('0,0 100,0 100,100 0,100', HOLE), shape(HOLE), 10_000, 0],
    [
      'round a third stand',
      SQUARE,
      shape('100,0 150,0 150,100 100,100 100,60 120,50 100,40'),
      14_800,
      1,
    ],
    [
      'round a third, touching at a point',
      SQUARE,
      shape('100,0 150,0 150,100 100,100 120,70 100,40'),
      14_400,
      1,
    ],
  ])('joins %s, and invents no corner', (_, a, b, areaM2, holes) => {
    const merged = mergePolygons(a, b);
    expect(findOutlineFault(merged)).toBeUndefined();
    expect([roughM2(merged), merged.coordinates.length - 1]).toEqual([areaM2, holes]);
    expect([a, b].flatMap((outline) => outline.coordinates.flat())).toEqual(
      expect.arrayContaining(merged.coordinates.flat()),
    );
  });

  test('needs more than a corner in common', () => {
    expect(mergePolygons(SQUARE, square(100, 100))).toBeUndefined();
    expect(mergePolygons(SQUARE, square(101, 0))).toBeUndefined();
  });
});

describe('trimming', () => {
  test.each([
    ['nothing', [square(500, 0)], 10_000],
    ['two neighbours', [square(80, 0), square(0, 90)], 7200],
    ['an island', [shape(HOLE)], 9600],
    ['all but the largest piece', [shape('20,-5 30,-5 30,105 20,105')], 7000],
  ])('takes away %s', (_, neighbours, areaM2) => {
    const trimmed = trimToNeighbours(SQUARE, neighbours);
    expect(findOutlineFault(trimmed)).toBeUndefined();
    expect(roughM2(trimmed)).toBe(areaM2);
    for (const other of neighbours) expect(turfOverlapM2(trimmed, other)).toBeLessThan(0.05);
  });

  test('does not run up the hairline between two neighbours', () => {
    const trimmed = trimToNeighbours(SQUARE, [square(50, -50), square(50, 50.02)]);
    const east = Math.max(...trimmed.coordinates[0].map(([lon]) => lon));
    expect(east).toBeCloseTo(square(50, 0).coordinates[0][0][0], 8);
  });

  test('gives nothing for an outline that is wholly covered', () => {
    expect(trimToNeighbours(square(10, 10, 20), [SQUARE])).toBeUndefined();
  });
});

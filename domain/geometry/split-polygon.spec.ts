import { square } from '@/domain/testing/fixtures';
import { line, roughM2, shape } from '@/domain/testing/shapes';
import { findOutlineFault } from './outline-fault';
import { splitPolygon } from './split-polygon';

const SQUARE = square(0, 0);
const CLOCKWISE = shape('0,0 0,100 100,100 100,0');
const HOLED = shape('0,0 100,0 100,100 0,100', '40,40 60,40 60,60 40,60');
const HORSESHOE = shape('0,0 100,0 100,100 70,100 70,30 30,30 30,100 0,100');

test.each([
  ['straight across', SQUARE, '30,-5 30,105', [7000, 3000]],
  ['a clockwise ring', CLOCKWISE, '30,-5 30,105', [7000, 3000]],
  ['from border to border', SQUARE, '30,0.05 30,100', [7000, 3000]],
  ['through two corners', SQUARE, '-10,-10 110,110', [5000, 5000]],
  ['in and out by one edge', SQUARE, '20,-5 20,20 40,20 40,-5', [9600, 400]],
  ['partly along the border', SQUARE, '-5,0 30,0 30,105', [7000, 3000]],
  ['with a tail that comes back in', SQUARE, '30,-5 30,105 60,105 60,90', [7000, 3000]],
  ['round an island', SQUARE, '20,20 40,20 40,40 20,40 20,20', [9600, 400]],
  ['past a hole', HOLED, '70,-5 70,105', [6600, 3000]],
  ['through a hole', HOLED, '45,-5 45,105', [5200, 4400]],
  ['from a hole back to it', HOLED, '45,50 45,80 55,80 55,50', [9400, 200]],
  ['one arm of a concave stand', HORSESHOE, '-5,60 50,60', [6000, 1200]],
  ['both arms of a concave stand', HORSESHOE, '-5,60 105,60', [4800, 1200, 1200]],
  ['leaving a crumb with the part beside it', HORSESHOE, '-5,21 76,102', [5430, 1770]],
  ['from 9 m short to 9 m short', SQUARE, '30,9 30,91', [7000, 3000]],
  ['straight on, though the side is nearer', SQUARE, '5,-5 5,92', [9500, 500]],
  [
    'to the nearest border when it is not heading for one',
    SQUARE,
    '30,-5 30,97 60,93',
    [6850, 3150],
  ],
  ['and leaves an arm that it only pokes into', HORSESHOE, '-5,60 73,60', [6000, 1200]],
])('splits %s', (_, outline, stroke, areas) => {
  const { parts } = splitPolygon(outline, line(stroke));
  expect(parts.map(roughM2)).toEqual(areas);
  expect(parts.filter(findOutlineFault)).toEqual([]);
  expect(parts.flatMap((part) => part.coordinates.flat())).toEqual(
    expect.arrayContaining(outline.coordinates.flat()),
  );
});

test.each([
  ['tooFewPoints', SQUARE, '5,5 5,5'],
  ['missesStand', SQUARE, '-5,-5 -5,105'],
  ['missesStand', SQUARE, '-5,0 105,0'],
  ['notAcross', SQUARE, '30,-5 30,50'],
  ['notAcross', HOLED, '50,-5 50,50'],
  ['crossesItself', SQUARE, '30,-5 30,60 50,60 50,40 -5,40'],
  ['notAcross', SQUARE, '30,-5 30,89'],
  ['notAcross', SQUARE, '30,-5 35,8'],
  ['partTooSmall', SQUARE, '-1,2 2,-1'],
])('explains %s', (reason, outline, stroke) => {
  expect(splitPolygon(outline, line(stroke))).toMatchObject({ type: 'notSplit', reason });
});

test('marks the end of a line that stops short', () => {
  expect(splitPolygon(SQUARE, line('30,-5 30,50')).at).toEqual(line('30,50')[0]);
});

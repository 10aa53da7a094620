import mapValues from 'lodash/mapValues';

import { square } from '@/domain/testing/fixtures';
import { line, roughM2, shape } from '@/domain/testing/shapes';
import { findOutlineFault } from './outline-fault';
import { redrawStretch } from './redraw';

const PAIR = { a: square(0, 0), b: square(100, 0) };
/** Two neighbours, which meet halfway along a border that has no corner there. */
const THREE = {
  a: square(0, 0),
  b: shape('100,0 200,0 200,50 100,50'),
  c: shape('100,50 200,50 200,100 100,100'),
};
const HOLE = '40,40 60,40 60,60 40,60';
const ISLAND = { a: shape('0,0 100,0 100,100 0,100', HOLE), b: shape(HOLE) };
const STRIP = { a: square(0, 0), b: shape('100,0 110,0 110,100 100,100'), c: square(110, 0) };
const [OUT, IN] = ['100,20 120,20 120,80 100,80', '100,20 80,20 80,80 100,80'];

test.each([
  ['into the neighbour', PAIR, OUT, { a: [11_200], b: [8800] }],
  ['into the stand', PAIR, IN, { a: [8800], b: [11_200] }],
  ['drawn the other way round', PAIR, '100,80 80,80 80,20 100,20', { a: [8800], b: [11_200] }],
  ['to both sides', PAIR, '100,0 120,25 100,50 90,75 100,100', { a: [10_250], b: [9750] }],
  [
    'with ends that stop short or overshoot',
    PAIR,
    '108,20 130,20 130,80 92,80',
    { a: [11_800], b: [8200] },
  ],
  ['with ends far past the border', PAIR, '50,30 120,30 120,70 50,70', { a: [10_800], b: [9200] }],
  ['into two neighbours', THREE, OUT, { a: [11_200], b: [4400], c: [4400] }],
  ['away from two neighbours', THREE, IN, { a: [8800], b: [5600], c: [5600] }],
  ['away from one of two', THREE, '100,10 90,10 90,40 100,40', { a: [9700], b: [5300] }],
  ['away from free ground', PAIR, '0,20 20,20 20,80 0,80', { a: [8800] }],
  ['past a corner, partly along free ground', PAIR, '60,100 100,60', { a: [9200], b: [10_400] }],
  ['round an island', ISLAND, '60,40 90,40 90,60 60,60', { a: [9000], b: [1000] }],
  [
    'right through a neighbour',
    STRIP,
    '100,20 120,20 120,70 100,70',
    { a: [11_000], b: [300, 200], c: [9500] },
  ],
  [
    'taking the crumb that it cuts off',
    STRIP,
    '100,5 120,5 120,70 100,70',
    { a: [11_350], b: [300], c: [9350] },
  ],
])('redraws a border %s', (_, stands, stroke, areas) => {
  const { pieces } = redrawStretch('a', line(stroke), stands);
  expect(mapValues(pieces, (outlines) => outlines.map(roughM2))).toEqual(areas);
  expect(Object.values(pieces).flat().filter(findOutlineFault)).toEqual([]);
});

test.each([
  ['tooFewPoints', PAIR, '100,20'],
  ['looseEnd', PAIR, '100,20 150,50'],
  ['looseEnd', PAIR, '50,50 150,50'],
  ['crossesItself', PAIR, '100,20 140,60 140,40 100,80'],
  ['sameBorder', PAIR, '100,20 100,80'],
  ['coversStand', STRIP, '100,0 130,0 130,100 100,100'],
])('explains %s', (reason, stands, stroke) => {
  expect(redrawStretch('a', line(stroke), stands).reason).toBe(reason);
});

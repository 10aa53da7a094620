import mapValues from 'lodash/mapValues';

import { at, square } from '@/domain/testing/fixtures';
import { roughM2, shape } from '@/domain/testing/shapes';
import { grabCorner, grabEdge, removeCorner } from './shared-border';

const corner = (standId, index, ring = 0) => ({ standId, ring, index });
const areas = (outlines) => mapValues(outlines, roughM2);

const WEST = shape('0,0 100,0 100,50 100,100 0,100');
const BENT = {
  west: shape('0,0 100,0 120,50 100,100 0,100'),
  east: shape('100,0 200,0 200,100 100,100 120,50'),
};
const T_JUNCTION = { west: square(0, 0), south: square(100, 0, 50), north: square(100, 50, 50) };

test.each([
  ['has the same corner', '100,0 200,0 200,100 100,100 100,50'],
  ['has it 3 cm away', '100,0 200,0 200,100 100,100 100.02,50.02'],
  ['has no corner there', '100,0 200,0 200,100 100,100'],
])('a neighbour that %s follows, and no other stand changes', (_, east) => {
  const outlines = { west: WEST, east: shape(east), far: square(0, 100) };
  expect(grabCorner(outlines, corner('west', 2)).moveTo(at(120, 50))).toEqual({
    west: BENT.west,
    east: BENT.east,
  });
});

test('an edge swings only as far as the next corner on either side', () => {
  const outlines = { west: WEST, east: shape('100,0 200,0 200,100 100,100 100,70 100,20') };
  const grip = grabCorner(outlines, corner('west', 2));
  const moved = grip.moveTo(at(120, 50));
  expect(areas(moved)).toEqual({ west: 10_500, east: 9500 });
  expect(moved.west.coordinates[0][grip.corner.index]).toEqual(at(120, 50));
});

test('a T-junction moves in all three stands', () => {
  const moved = grabCorner(T_JUNCTION, corner('north', 0)).moveTo(at(80, 50));
  expect(areas(moved)).toEqual({ west: 9000, south: 3000, north: 3000 });
});

test('a hole and the stand that fills it move together', () => {
  const hole = '40,40 60,40 60,60 40,60';
  const outlines = { outer: shape('0,0 100,0 100,100 0,100', hole), island: shape(hole) };
  const moved = grabCorner(outlines, corner('outer', 0, 1)).moveTo(at(30, 30));
  expect(areas(moved)).toEqual({ outer: 9400, island: 600 });
});

test('a corner added to a shared edge is added on both sides', () => {
  const outlines = { west: square(0, 0), east: square(100, 0) };
  expect(grabEdge(outlines, corner('west', 1), at(100, 50)).moveTo(at(120, 50))).toEqual(BENT);
});

test('a corner is removed on both sides, or on one when that is all that is passed', () => {
  expect(removeCorner(BENT, corner('west', 2)).outlines).toEqual({
    west: square(0, 0),
    east: square(100, 0),
  });
  expect(removeCorner({ west: BENT.west }, corner('west', 2)).outlines).toEqual({
    west: square(0, 0),
  });
});

test('a neighbour that runs straight past a removed corner is left alone', () => {
  expect(removeCorner({ west: WEST, east: square(100, 0) }, corner('west', 2)).outlines).toEqual({
    west: square(0, 0),
  });
});

test('a junction and the corner of a triangle cannot be removed', () => {
  expect(removeCorner(T_JUNCTION, corner('north', 0)).reason).toBe('junction');
  expect(removeCorner({ a: shape('0,0 9,0 0,9') }, corner('a', 0)).reason).toBe('tooFewCorners');
});

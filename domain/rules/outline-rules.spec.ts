import { drawStand } from '@/domain/commands/draw-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { contains } from '@/domain/geometry/contains';
import { applyChanges } from '@/domain/records/apply-changes';
import { environment, NOW, square } from '@/domain/testing/fixtures';
import { line, planOf } from '@/domain/testing/shapes';
import { findOutlineViolation } from './outline-rules';

function violationOf(outlines, command) {
  const before = planOf(outlines);
  return findOutlineViolation(
    before,
    applyChanges(before, command(before, environment).changes, NOW),
  );
}

test('allows up to 0.01 ha per neighbour, compared before rounding', () => {
  const row = { a: square(0, 0), b: square(198.02, 0) };
  expect(violationOf(row, drawStand(square(99.01, 0)))).toBeUndefined();
  expect(violationOf(row, drawStand(square(98.99, 0)))).toMatchObject({ otherNumber: 'a' });
});

test('names the stand, the hectares and a place inside the overlap', () => {
  const violation = violationOf({ a: square(0, 0) }, drawStand(square(80, 50)));
  expect(violation).toMatchObject({ rule: 'overlap', otherId: 'a' });
  expect(violation.overlapHa).toBeCloseTo(0.1, 4);
  expect(contains(square(81, 51, 48), violation.at)).toBe(true);
  expect(contains(square(0, 0, 99), violation.at)).toBe(true);
});

describe('in an import where two stands overlap by 0.1 ha', () => {
  const flawed = { a: square(0, 0), b: square(90, 0), c: square(-100, 0) };

  test.each([
    ['shrinking the overlap', reshapeStands({ a: square(0, 0, 95) })],
    ['splitting through it', splitStand('a', line('-5,30 105,30'))],
    ['splitting it off', splitStand('a', line('70,-5 70,105'))],
    ['merging it into another stand', mergeStands('c', 'a')],
    ['merging the two', mergeStands('a', 'b')],
  ])('%s is allowed', (_, command) => {
    expect(violationOf(flawed, command)).toBeUndefined();
  });

  test.each([
    ['growing the overlap', reshapeStands({ a: square(1, 0) })],
    ['growing it from both sides', reshapeStands({ a: square(1, 0), b: square(89, 0) })],
    ['drawing a third stand on it', drawStand(square(80, 0, 20))],
  ])('%s is refused', (_, command) => {
    expect(violationOf(flawed, command)).toMatchObject({ rule: 'overlap' });
  });
});

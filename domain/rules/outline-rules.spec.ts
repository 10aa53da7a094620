import { drawStand } from '@/domain/commands/draw-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { contains } from '@/domain/geometry/contains';
import { applyChanges } from '@/domain/records/apply-changes';
import { star } from '@/domain/testing/extreme-shapes';
import { environment, NOW, polygon, square } from '@/domain/testing/fixtures';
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
    [
      'moving it to a stand that took none of its ground',
      (records, environment) => ({
        changes: [
          ...reshapeStands({ a: square(0, 0, 90) })(records, environment).changes,
          ...drawStand(square(180, 0, 20))(records, environment).changes,
        ],
      }),
    ],
    [
      'doubling it',
      (records, environment) => ({
        changes: [
          ...reshapeStands({ a: square(0, 0, 95) })(records, environment).changes,
          ...drawStand(
            polygon([
              [95, 0],
              [104, 0],
              [104, 95],
              [95, 95],
            ]),
          )(records, environment).changes,
        ],
      }),
    ],
    ['drawing a third stand on it', drawStand(square(80, 0, 20))],
  ])('%s is refused', (_, command) => {
    expect(violationOf(flawed, command)).toMatchObject({ rule: 'overlap' });
  });
});

test('refuses outlines that would take too long to compare, and not either beside a plain one', () => {
  const [mine, theirs] = [star(10_000), star(10_000, 600)];
  expect(violationOf({ a: theirs }, drawStand(mine))).toMatchObject({ fault: 'tooIntricate' });
  expect(violationOf({ a: square(-600, -600, 1200) }, drawStand(mine))).toMatchObject({
    rule: 'overlap',
  });
});

test('allows a mire of 10,000 corners with 400 neighbours in its box', () => {
  const inCorner = Array.from({ length: 400 }, (_, n) => [
    n,
    square(3600 + 60 * (n % 20), 3600 + 60 * Math.floor(n / 20), 60),
  ]);
  expect(
    violationOf(Object.fromEntries(inCorner), drawStand(star(10_000, 5000, 4990))),
  ).toBeUndefined();
});

test('allows a stand up to 50 km across', () => {
  const strip = (metres) =>
    drawStand(
      polygon([
        [0, 0],
        [metres, 0],
        [metres, 50],
      ]),
    );
  expect(violationOf({}, strip(49_900))).toBeUndefined();
  expect(violationOf({}, strip(50_100))).toMatchObject({ fault: 'tooWide' });
});

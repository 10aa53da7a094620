import fc from 'fast-check';
import range from 'lodash/range';

import { cutOutStand } from '@/domain/commands/cut-out-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { redrawBorder } from '@/domain/commands/redraw-border';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { at, environment, polygon, square } from '@/domain/testing/fixtures';
import { judgeEdit, SUCCEEDED } from '@/domain/testing/judge-edit';
import { planOf } from '@/domain/testing/shapes';
import { turfOverlapM2, turfPiecesM2 } from '@/domain/testing/turf-oracle';
import { findOutlineFault } from './outline-fault';
import { overlapM2 } from './overlap';
import { grabCorner, grabEdge, removeCorner } from './shared-border';
import { grabSpan } from './span';
import { splitPolygon } from './split-polygon';
import { trimToNeighbours } from './trim';

const between = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((value) => value / 1e4);
const several = (item, count) => fc.array(item, { minLength: count, maxLength: count });
const step = (reach) => several(between(-reach, reach), 2);

/**
 * Nine stands round stand "4", with crooked borders. As in real data, each side may have corners
 * that the other lacks, and the two sides of a corner lie a millimetre or so apart.
 */
const mosaics = fc
  .tuple(several(step(12), 49), several(several(fc.tuple(between(0, 1), step(0.001)), 8), 9))
  .map(([shifts, quirks]) => {
    const node = (x, y) => [x * 50 + shifts[y * 7 + x][0], y * 50 + shifts[y * 7 + x][1]];
    const outlines = range(9).map((cell) => {
      const [x, y] = [(cell % 3) * 2, Math.floor(cell / 3) * 2];
      const nodes = [0, 1, 2, 2, 2, 1, 0, 0].map((east, index) =>
        node(x + east, y + [0, 0, 0, 1, 2, 2, 2, 1][index]),
      );
      const corners = nodes.flatMap((from, index) => {
        const [along, slip] = quirks[cell][index];
        const to = nodes[(index + 1) % 8];
        const extra = from.map((value, axis) => value + (to[axis] - value) * along);
        const slipped = from.map((value, axis) => value + slip[axis]);
        return along > 0.2 && along < 0.8 ? [slipped, extra] : [from];
      });
      return polygon(corners);
    });
    return { ...outlines };
  });

const holds = (input, check) =>
  fc.assert(fc.property(mosaics, input, check), { seed: 3, numRuns: 25 });

function expectSound(outlines, command) {
  const records = planOf(outlines);
  expect(judgeEdit(records, command(records, environment))).toBe(SUCCEEDED);
}

const middleCorner = (outlines, spin) => ({
  standId: '4',
  ring: 0,
  index: spin % (outlines[4].coordinates[0].length - 1),
});

test('a split gives sound parts, one for each that Turf finds but for crumbs', () => {
  holds(fc.tuple(step(45), step(30), step(45)), (outlines, [[west], [x, y], [east]]) => {
    const line = [at(50, 150 + west), at(150 + x, 150 + y), at(250, 150 + east)];
    const pieces = turfPiecesM2(outlines[4], line).filter((areaM2) => areaM2 >= 100);
    expectSound(outlines, splitStand('4', line));
    expect(splitPolygon(outlines[4], line).parts).toHaveLength(Math.max(pieces.length, 2));
  });
});

test('a redrawn border leaves no gap or overlap', () => {
  holds(fc.tuple(fc.nat(), several(step(30), 2)), (outlines, [spin, [a, b]]) => {
    const corners = outlines[4].coordinates[0].slice(0, -1);
    const [start, ...rest] = range(4).map((index) => corners[(spin + index) % corners.length]);
    const shifted = ([lon, lat], [x, y]) => [lon + at(x, y)[0] - 15, lat + at(x, y)[1] - 60];
    const command = redrawBorder('4', [start, shifted(rest[0], a), shifted(rest[1], b), rest[2]]);
    const outcome = command(planOf(outlines), environment);
    fc.pre(outcome.reason !== 'crossesItself');
    expectSound(outlines, command);
  });
});

test('a patch that is cut out leaves no gap or overlap', () => {
  holds(fc.tuple(step(60), between(20, 100)), (outlines, [[x, y], side]) => {
    expectSound(outlines, cutOutStand(square(150 + x - side / 2, 150 + y - side / 2, side)));
  });
});

test('a merge keeps the ground of both', () => {
  holds(fc.constantFrom('1', '3', '5', '7'), (outlines, otherId) => {
    expectSound(outlines, mergeStands('4', otherId));
  });
});

test('moving or adding a shared corner leaves no gap or overlap', () => {
  holds(fc.tuple(fc.nat(), step(3)), (outlines, [spin, [x, y]]) => {
    const corner = middleCorner(outlines, spin);
    const [from, to] = outlines[4].coordinates[0].slice(corner.index);
    const middle = from.map((value, axis) => (value + to[axis]) / 2);
    const shifted = ([lon, lat]) => [lon + at(x, y)[0] - 15, lat + at(x, y)[1] - 60];
    expectSound(outlines, reshapeStands(grabCorner(outlines, corner).moveTo(shifted(from))));
    expectSound(
      outlines,
      reshapeStands(grabEdge(outlines, corner, middle).moveTo(shifted(middle))),
    );
  });
});

test('a corner that carries others along leaves no gap or overlap', () => {
  holds(
    fc.tuple(fc.nat(), step(3), several(between(0, 120), 2)),
    (outlines, [spin, [x, y], [beforeM, afterM]]) => {
      const corner = middleCorner(outlines, spin);
      const [lon, lat] = outlines[4].coordinates[0][corner.index];
      const grip = grabSpan(outlines, corner, { beforeM, afterM });
      expectSound(
        outlines,
        reshapeStands(grip.moveTo([lon + at(x, y)[0] - 15, lat + at(x, y)[1] - 60])),
      );
    },
  );
});

test('removing a shared corner leaves no gap or overlap', () => {
  holds(fc.nat(), (outlines, spin) => {
    const removal = removeCorner(outlines, middleCorner(outlines, spin));
    if (removal.type === 'removed') expectSound(outlines, reshapeStands(removal.outlines));
    else expect(removal.reason).toBe('junction');
  });
});

test('overlaps measure as in Turf, and trimming ends them', () => {
  holds(step(20), ({ 4: _gap, ...around }, [x, y]) => {
    const rough = square(60 + x, 60 + y, 180);
    const trimmed = trimToNeighbours(rough, Object.values(around));
    expect(findOutlineFault(trimmed)).toBeUndefined();
    for (const other of Object.values(around)) {
      expect(overlapM2(rough, other)).toBeCloseTo(turfOverlapM2(rough, other), 0);
      expect(turfOverlapM2(trimmed, other)).toBeLessThan(1);
    }
  });
});

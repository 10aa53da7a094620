import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { applyChanges } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import { readProductiveHa } from '@/domain/rules/productive-area';
import { environment, NOW, square } from '@/domain/testing/fixtures';
import { line, planOf, shape } from '@/domain/testing/shapes';

import { upsert } from './command';
import { cutOutStand } from './cut-out-stand';
import { redrawBorder } from './redraw-border';
import { reshapeStands } from './reshape-stand';
import { splitStand } from './split-stand';

const row = (standId, kind, areaHa) =>
  upsert('landUseArea', `${standId} ${kind}`, { standId, class: kind, areaHa });
const thinned = (standId, areaHa, removedM3, fields = {}) =>
  upsert('completedTreatment', `work ${standId}`, {
    ...{ standId, category: 'thinning', year: 2025, areaHa, removedM3, proposalKey: 'a 1' },
    ...fields,
  });

/** Each stand's work as [hectares, wood], after the command on two one-hectare neighbours. */
function workAfter(command, ...held) {
  const records = planOf({ 1: square(0, 0), 2: square(100, 0) }, held);
  const after = applyChanges(records, command(records, environment).changes, NOW);
  expect(findViolation(records, after)).toBeUndefined();
  const listWork = (id) =>
    after.children('completedTreatment', id).map((each) => [each.areaHa, each.removedM3]);
  return Object.fromEntries(after.all('stand').map(({ id, number }) => [number, listWork(id)]));
}

describe('a patch', () => {
  it('takes its share of the hectares and the wood', () => {
    expect(workAfter(cutOutStand(square(20, 20, 50)), thinned('1', 1, 60))).toEqual({
      1: [[0.75, 45]],
      2: [],
      3: [[0.25, 15]],
    });
  });

  it('takes it from each stand under it, and invents no wood', () => {
    const planted = thinned('2', 0.5, null, { category: 'planting' });
    // 30 × 40 m of stand 1, and 10 × 40 m of stand 2, where half was planted.
    expect(workAfter(cutOutStand(square(70, 30, 40)), thinned('1', 1, 50), planted)).toEqual({
      1: [[0.88, 44]],
      2: [[0.48, null]],
      3: [
        [0.12, 6],
        [0.02, null],
      ],
    });
  });

  it('counts the forest only, in a stand with mire', () => {
    const held = [row('1', 'productiveForest', 0.5), row('1', 'mire', 0.5), thinned('1', 0.5, 40)];
    expect(workAfter(cutOutStand(square(20, 20, 50)), ...held)).toMatchObject({
      1: [[0.25, 20]],
      3: [[0.25, 20]],
    });
  });

  it('leaves the rest to both sides of a stand that it cuts in two', () => {
    const strip = cutOutStand(shape('10,0 40,0 40,100 10,100'));
    expect(workAfter(strip, thinned('1', 1, 100))).toMatchObject({
      1: [[0.6, 60]],
      3: [[0.3, 30]],
      4: [[0.1, 10]],
    });
  });
});

describe('a moved border', () => {
  const giveFifth = redrawBorder('1', line('100,0 80,0 80,100 100,100'));

  it('cuts the hectares to what is left, and records nothing on an untouched neighbour', () => {
    expect(workAfter(giveFifth, thinned('1', 1, 60))).toEqual({ 1: [[0.8, 60]], 2: [] });
    const shrink = reshapeStands({ 1: square(0, 0, 50) });
    expect(workAfter(shrink, thinned('1', 1, 60))).toEqual({ 1: [[0.25, 60]], 2: [] });
  });

  it('leaves work that still fits, and that of the stand that grows', () => {
    const other = thinned('2', 1, 30, { year: 2020 });
    expect(workAfter(giveFifth, thinned('1', 0.5, 60), other)).toEqual({
      1: [[0.5, 60]],
      2: [[1, 30]],
    });
  });

  it('keeps the totals between two parts of one job', () => {
    expect(workAfter(giveFifth, thinned('1', 1, 60), thinned('2', 1, 60))).toEqual({
      1: [[0.8, 48]],
      2: [[1.2, 72]],
    });
  });
});

it('keeps all the wood, and never more hectares than the forest, through any edits', () => {
  const metres = fc.integer({ min: 5, max: 95 });
  const edit = fc.oneof(
    fc
      .tuple(metres, metres, metres)
      .map(([x, y, side]) => cutOutStand(square(1.5 * x, y / 2, side / 2))),
    fc
      .tuple(metres, metres)
      .map(([x, y]) => redrawBorder('1', line(`100,0 ${2 * x},${y} 100,100`))),
    fc.tuple(metres, metres).map(([from, to]) => splitStand('1', line(`${from},-5 ${to},105`))),
  );
  const held = [
    row('1', 'productiveForest', 0.7),
    row('1', 'mire', 0.3),
    row('2', 'productiveForest', 1),
  ];
  const start = planOf({ 1: square(0, 0), 2: square(100, 0) }, [
    ...held,
    thinned('1', 0.7, 61),
    thinned('2', 1, 87),
  ]);
  const property = fc.property(fc.array(edit, { maxLength: 4 }), (commands) => {
    let records = start;
    for (const command of commands) {
      const after = applyChanges(records, command(records, environment).changes ?? [], NOW);
      expect(findViolation(records, after)?.rule).not.toBe('recordedTwice');
      records = after;
    }
    expect(sumBy(records.all('completedTreatment'), 'removedM3')).toBe(148);
    for (const stand of records.all('stand')) {
      const forestHa = readProductiveHa(records, stand);
      const workHa = sumBy(records.children('completedTreatment', stand.id), 'areaHa');
      // The parts of a split, each rounded, can total an are less than the whole.
      expect(workHa).toBeLessThan(forestHa + 0.015);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

import { reduceEditor } from '@/domain/editor/reduce';
import { pathsOf } from '@/domain/editor/tool';
import { listGaps } from '@/domain/editor/walk';
import { areaM2 } from '@/domain/geometry/area';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { at, polygon, rowOfStands } from '@/domain/testing/fixtures';
import { recordFixes, walkRound } from '@/domain/testing/simulate-walk';
import { seededRandom } from '@/server/demo/seeded-random';

import { measurePathM } from './track';

const fix = (second, x, y = 0, accuracyM = 5) => ({
  position: at(x, y),
  accuracyM,
  takenAtMs: second * 1000,
});
const eastward = (from, to) =>
  Array.from({ length: to - from }, (_, index) => fix(from + index, from + index));
const pathOf = (editor) => pathsOf(editor.tool)[0];
const { records } = rowOfStands();

it('thins a straight walk to its ends', () => {
  const path = pathOf(recordFixes(eastward(0, 200)));
  expect(path).toHaveLength(2);
  expect(measurePathM(path)).toBeGreaterThan(190);
});

it.each([
  ['a poor fix', 100, fix(100, 100, 8, 35)],
  ['an impossible one', 100, fix(100, 100, 60)],
  ['a wild first one', 0, fix(0, 0, 300)],
])('drops %s', (_, index, bad) => {
  const path = pathOf(recordFixes(eastward(0, 200).with(index, bad)));
  expect(path).toHaveLength(2);
  expect(measurePathM(path)).toBeLessThan(200);
});

it('ignores ten minutes of standing still', () => {
  const { between } = seededRandom(1);
  const standing = Array.from({ length: 600 }, (_, second) =>
    fix(second, between(-3, 3), between(-3, 3)),
  );
  expect(pathOf(recordFixes(standing))).toHaveLength(1);
});

it('marks the stretch where fixes ceased as a gap', () => {
  const gaps = listGaps(recordFixes([...eastward(0, 100), ...eastward(160, 200)]));
  expect(gaps).toHaveLength(1);
  expect(measurePathM(gaps[0])).toBeGreaterThan(60);
});

it('takes no tap on the map while recording, and pauses on undo, which goes some 50 m back', () => {
  const editor = recordFixes(eastward(0, 300));
  const tap = { type: 'tapMap', aim: { position: at(0, 90), reachM: 0 } };
  expect(reduceEditor(editor, tap, records)).toBe(editor);

  const undone = reduceEditor(editor, { type: 'undo' }, records);
  expect(undone.walk.status).toBe('paused');
  expect(measurePathM(pathOf(editor)) - measurePathM(pathOf(undone))).toBeLessThan(65);
  const step = { type: 'walkStep', step: { position: at(400, 0), isAfterGap: false } };
  expect(reduceEditor(undone, step, records)).toBe(undone);
  expect(pathOf(reduceEditor(undone, tap, records))).toHaveLength(3);
});

it('gives a sound outline of about the right area round two lobes with a 4 m neck', () => {
  // prettier-ignore
  const lobes = polygon([
    [0, 0], [100, 0], [100, 48], [200, 48], [200, 0], [300, 0],
    [300, 100], [200, 100], [200, 52], [100, 52], [100, 100], [0, 100],
  ]);
  for (let seed = 1; seed <= 40; seed++) {
    const walked = walkRound(lobes, seededRandom(seed).between);
    expect([seed, findOutlineFault(walked)]).toEqual([seed, undefined]);
    expect(Math.abs(areaM2(walked) / areaM2(lobes) - 1)).toBeLessThan(0.2);
  }
});

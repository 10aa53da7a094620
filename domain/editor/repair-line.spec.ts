import { open } from '@/domain/testing/tool-session';

import { remediesOf } from './tool';

// The loop is cut away at (60, 40). East of the line then lie 40 × 40 m and 20 × 60 m.
const LOOPED = [[60, 0], [60, 70], [30, 70], [30, 40], [80, 40], [80, 100]]; // prettier-ignore

it.each([
  ['redraw', { 1: 7200, 2: 12_800, 3: 10_000 }],
  ['split', { 1: 7200, 2: 10_000, 3: 10_000, 4: 2800 }],
])('offers to take the loop out of a %s line', (kind, areas) => {
  const session = open(kind, 0);
  session.tap(...LOOPED);
  expect(session.save()).toBeUndefined();
  expect(remediesOf(session.editor)).toEqual(['repair']);
  session.send('remedy', { remedy: 'repair' });
  expect(session.save()).toEqual(areas);
  session.send('undo');
  expect(session.paths()[0]).toHaveLength(LOOPED.length);
});

it('redraws along a line that only its own way to the border crosses', () => {
  const session = open('redraw', 0);
  // It ends in a hook at (85, 50), whose way east to the border meets the line at (90, 50).
  session.tap([100, 20], [90, 20], [90, 60], [85, 60, 1], [85, 50, 1]);
  expect(session.save()).toEqual({ 1: 9700, 2: 10_300, 3: 10_000 });
});

import { at, polygon, square } from '@/domain/testing/fixtures';

import { handlesOf } from './handles';

const reshaping = (outline) => ({ kind: 'reshape', standId: 'a', outlines: { a: outline } });
const viewOf = (west, south, east, north, metresPerPixel) => ({
  box: [...at(west, south), ...at(east, north)],
  metresPerPixel,
});
const indexes = (handles, kind) =>
  handles.filter((handle) => handle.kind === kind).map(({ corner }) => corner.index);

/** 683 corners round a circle of 200 m, one of them a spike. */
const detailed = reshaping(
  polygon(
    Array.from({ length: 683 }, (_, index) => {
      const [angle, radius] = [(index / 683) * 2 * Math.PI, index === 300 ? 210 : 200];
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    }),
  ),
);
const whole = viewOf(-250, -250, 250, 250, 1.3);

it('thins a detailed outline to what fingers can tell apart, sharpest corner first', () => {
  const shown = indexes(handlesOf(detailed, undefined, whole), 'handle');
  expect(shown.length).toBeLessThan(50);
  expect(shown[0]).toBe(300);
});

it('always shows the selected corner', () => {
  const [first] = handlesOf(detailed, { ring: 0, index: 301 }, whole);
  expect(first).toMatchObject({ corner: { index: 301 }, selected: true });
});

it('shows every corner in view, and no other, when zoomed in', () => {
  const shown = indexes(handlesOf(detailed, undefined, viewOf(195, -1, 205, 10, 0.03)), 'handle');
  expect(shown.sort()).toEqual([0, 1, 2, 3, 4, 5]);
});

it('offers midpoints on long edges, but not on the open side of a drawing', () => {
  const midpoints = (tool, metresPerPixel) =>
    indexes(handlesOf(tool, undefined, { ...whole, metresPerPixel }), 'midpoint');
  const drawing = { kind: 'draw', paths: [[at(0, 0), at(100, 0), at(100, 100)]], trimmed: false };
  expect(midpoints(reshaping(square(0, 0)), 0.5)).toEqual([0, 1, 2, 3]);
  expect(midpoints(reshaping(square(0, 0)), 2)).toEqual([]);
  expect(midpoints(drawing, 0.5)).toEqual([0, 1]);
});

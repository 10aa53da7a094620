import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { upsert } from '@/domain/commands/command';
import { addLine } from '@/domain/commands/edit-line';
import { flatAreaM2 } from '@/domain/geometry/area';
import { isClosed, lengthM, lineThrough } from '@/domain/geometry/line';
import { clipToProperty } from '@/domain/geometry/property';
import { applyChanges } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import { parsePayload } from '@/domain/schema/payload';
import { at, environment, NOW, square } from '@/domain/testing/fixtures';
import { line, planOf, roughM2, shape } from '@/domain/testing/shapes';

import { newEditor } from './editor';
import { reduceEditor } from './reduce';
import { commandOf, newTool, pathsOf, sketchOf } from './tool';
import { openLine, withLineKind } from './tools/line';
import { measureOutsideM2 } from './trim-outline';

const lineOf = (kind, course) => ({ kind, geometry: lineThrough(course) });
const boundary = (outline) => lineOf('propertyBoundary', outline.coordinates[0]);
const planWith = (outlines, ...lines) =>
  planOf(
    outlines,
    lines.map((fields, index) => upsert('planLine', `line ${index}`, fields)),
  );

function open(records, tool) {
  const session = {
    editor: newEditor(typeof tool === 'string' ? newTool({ kind: tool }, records) : tool),
    send: (type, rest) =>
      (session.editor = reduceEditor(session.editor, { type, ...rest }, records)),
    tap(places) {
      for (const position of line(places)) session.send('tapMap', { aim: { position, reachM: 5 } });
    },
    areas: () =>
      sketchOf(session.editor.tool, records.all('stand')).results.map(({ outline }) =>
        roughM2(outline),
      ),
    save() {
      const { changes } = commandOf(session.editor.tool)(records, environment);
      const after = applyChanges(records, changes, NOW);
      expect(findViolation(records, after)).toBeUndefined();
      return after;
    },
  };
  return session;
}

it('draws a line of the chosen kind, which undoing a corner leaves alone', () => {
  const session = open(planWith({}), 'line');
  session.tap('0,0');
  expect(commandOf(session.editor.tool)).toBeUndefined();
  session.send('step', { tool: withLineKind(session.editor.tool, 'ditch') });
  session.tap('300,400 300,500');
  session.send('undo');
  const [{ kind, geometry }] = session.save().all('planLine');
  expect([kind, lengthM(geometry.coordinates)]).toEqual(['ditch', expect.closeTo(500, 1)]);
});

it('closes a walked boundary where it passed its start', () => {
  const session = open(planWith({}), 'line');
  session.send('step', { tool: withLineKind(session.editor.tool, 'propertyBoundary') });
  session.send('walk', { status: 'recording' });
  for (const position of line('0,0 100,0 100,100 0,100 0,20 2,-2 20,-2'))
    session.send('walkStep', { step: { position, isAfterGap: false } });
  session.send('walk', { status: 'finished' });
  const { coordinates } = session.save().all('planLine')[0].geometry;
  expect(isClosed(coordinates)).toBe(true);
  expect(Math.abs(lengthM(coordinates) - 400)).toBeLessThan(10);
});

it('moves the first corner of a closed line, by less than a snap, and keeps it closed', () => {
  const records = planWith({}, boundary(square(0, 0)));
  const session = open(records, openLine(records.all('planLine')[0]));
  const hold = { kind: 'handle', corner: { ring: 0, index: 0 }, position: at(0, 0) };
  session.send('dropHandle', { hold, aim: { position: at(-3, 0), reachM: 5 } });
  expect(session.save().all('planLine')).toMatchObject([
    { geometry: { coordinates: line('-3,0 100,0 100,100 0,100 -3,0') } },
  ]);
});

it("snaps an outline to a line's corners and edges, but not to the gap between its ends", () => {
  const session = open(planWith({}, lineOf('road', line('0,0 100,0 100,100'))), 'draw');
  session.tap('2,2 60,3 51,49');
  const near = (position) => position.map((degrees) => expect.closeTo(degrees, 8));
  expect(pathsOf(session.editor.tool)).toEqual([line('0,0 60,0 51,49').map(near)]);
});

describe('a trim to the property', () => {
  const records = planWith({ 1: square(0, 0) }, boundary(square(0, 0, 300)));
  const outsideM2 = ({ editor }) => measureOutsideM2(pathsOf(editor.tool), records.all('planLine'));

  it('cuts to the boundary and the neighbours in one step', () => {
    const session = open(records, 'draw');
    session.tap('50,-50 200,-50 200,80 50,80');
    expect(outsideM2(session)).toBeCloseTo(7_500, -1);
    session.send('remedy', { remedy: 'trimToProperty' });
    expect([session.areas(), outsideM2(session)]).toEqual([[8_000], expect.closeTo(0, 0)]);
    expect(session.save().all('stand')).toHaveLength(2);
  });

  it('leaves a patch at the edge to be cut out of its stand', () => {
    const session = open(records, 'draw');
    session.tap('20,-50 60,-50 60,50 20,50');
    session.send('remedy', { remedy: 'trimToProperty' });
    session.send('remedy', { remedy: 'cutOut' });
    expect(session.areas()).toEqual([2_000, 8_000]);
  });

  it('is not offered on ground that has no boundary', () => {
    const session = open(records, 'draw');
    session.tap('400,0 500,0 500,100');
    expect(outsideM2(session)).toBe(0);
  });

  // prettier-ignore
  it.each([
    ['two parcels side by side', [square(0, 0), square(100, 0)], [20_000]],
    ['two parcels apart', [square(0, 0), square(150, 0, 50)], [10_000, 2_500]],
    ["somebody else's plot inside", [square(0, 0), square(20, 20, 50)], [7_500]],
    ['a subdivision at the edge', [square(0, 0), square(0, 0, 50)], [10_000]],
    ['one that only another leads to', [square(0, 0), square(0, 20, 20), square(20, 20, 50)], [10_000]],
    ['a plot inside a subdivision', [square(0, 0), square(0, 0, 50), square(10, 10, 20)], [9_600]],
    ['an island in such a plot', [square(0, 0), square(20, 20, 50), square(30, 30, 10)], [7_500, 100]],
    ['a boundary drawn twice', [square(0, 0), square(0, 0)], [10_000]],
    ['one drawn clockwise', [shape('0,0 0,100 100,100 100,0')], [10_000]],
  ])('handles %s', (_, outlines, areas) => {
    expect(clipToProperty(square(-50, -50, 400), outlines.map(boundary)).map(roughM2)).toEqual(areas);
  });

  it('ignores open boundaries and closed roads', () => {
    const lines = [
      lineOf('propertyBoundary', line('0,0 99,0 99,99 0,99')),
      lineOf('road', square(0, 0).coordinates[0]),
    ];
    expect(clipToProperty(square(-50, -50), lines)).toEqual([]);
  });

  it('leaves what two rectangles have in common', () => {
    const place = fc.integer({ min: -99, max: 299 });
    const common = (from) => Math.min(from + 100, 300) - Math.max(from, 0);
    const isExact = (x, y) => {
      const inside = clipToProperty(square(x, y), records.all('planLine'));
      return Math.abs(sumBy(inside, flatAreaM2) - common(x) * common(y)) < 2;
    };
    fc.assert(fc.property(place, place, isExact), { seed: 1 });
  });
});

it.each([
  ['0,0 0,0', /2 different corners/],
  ['0,0 51000,0', /50 km across/],
  [Array.from({ length: 10_001 }, (_, x) => `${x},0`).join(' '), /at most 10000 corners/],
])('refuses the line in case %#', (course, cause) => {
  expect(parsePayload('planLine', lineOf('road', line(course)), {}).problem).toMatch(cause);
});

it('refuses a line outside Sweden', () => {
  const records = planWith({});
  // prettier-ignore
  const { changes } = addLine(lineOf('road', [[10.7, 59.9], [10.8, 59.9]]))(records, environment);
  expect(findViolation(records, applyChanges(records, changes, NOW)).rule).toBe('outsideSweden');
});

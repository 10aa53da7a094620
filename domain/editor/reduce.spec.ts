import fc from 'fast-check';
import range from 'lodash/range';

import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { at, polygon } from '@/domain/testing/fixtures';
import { planOf, shape } from '@/domain/testing/shapes';
import { aim, open, rounded } from '@/domain/testing/tool-session';

import { newEditor } from './editor';
import { handlesOf } from './handles';
import { reduceEditor } from './reduce';
import { commandOf, hasWork, newTool, pathsOf, remediesOf } from './tool';

describe('reshaping', () => {
  it('moves a shared corner in the neighbour too, without snapping back', () => {
    const session = open('reshape', 0);
    session.drag(2, [104, 100]);
    expect(session.save()).toEqual({ 1: 10_200, 2: 9800, 3: 10_000 });
  });

  it('carries hidden corners along, up to the next handles', () => {
    const east = range(0, 101, 2).map((y) => [100, y]);
    const session = open('reshape', 0, polygon([[0, 0], ...east, [0, 100]]));
    const view = { box: [...at(99, -1), ...at(101, 101)], metresPerPixel: 0.7 };
    const holds = handlesOf(session.editor.tool, undefined, view);
    expect(holds.length).toBeLessThan(8);
    const hold = holds.find(({ span }) => span.beforeM > 0 && span.afterM > 0);
    session.send('dropHandle', {
      hold,
      aim: { position: [at(110, 0)[0], hold.position[1]], reachM: 0 },
    });

    // A triangle from the handle before to the handle after, where a lone corner would give 20 m².
    const gainM2 = Math.round((10 * (hold.span.beforeM + hold.span.afterM)) / 2 / 10) * 10;
    expect(gainM2).toBeGreaterThanOrEqual(200);
    expect(session.save()).toEqual({ 1: 10_000 + gainM2, 2: 10_000 - gainM2, 3: 10_000 });
  });

  it('lets a junction be dragged past the next corners of the border between two neighbours', () => {
    const records = planOf({
      a: shape('0,0 100,0 100,50 100,100 0,100'),
      b: shape('100,0 200,0 200,50 110,50 100,50'),
      c: shape('100,50 110,50 200,50 200,100 100,100'),
    });
    const hold = { kind: 'handle', corner: { ring: 0, index: 2 }, position: at(100, 50) };
    const opened = newEditor(newTool({ kind: 'reshape', standId: 'a' }, records));
    const { tool, corner } = reduceEditor(
      opened,
      { type: 'dropHandle', hold, aim: aim(130, 50, 0) },
      records,
    );
    const outlines = Object.values(tool.outlines);
    expect(outlines.filter(findOutlineFault)).toEqual([]);
    expect(outlines.map(rounded)).toEqual([11_500, 4250, 4250]);
    expect(pathsOf(tool)[0][corner.index]).toEqual(at(130, 50));
  });

  it('moves it alone when switched off, and then offers to trim', () => {
    const session = open('reshape', 0);
    session.send('moveNeighbours', { on: false });
    session.drag(2, [140, 100]);
    session.save();
    expect(remediesOf(session.editor)).toEqual(['trim']);
    session.send('remedy', { remedy: 'trim' });
    expect(session.save()).toEqual({ 1: 10_000, 2: 10_000, 3: 10_000 });
  });

  it('adds a corner where the border is tapped, and sends it to the crosshair', () => {
    const session = open('reshape', 0);
    session.tap([102, 50]);
    session.send('place', { aim: aim(120, 50) });
    expect(session.save()).toMatchObject({ 1: 11_000, 2: 9000 });
  });

  it('bends the nearest edge out to my position when no corner is selected', () => {
    const session = open('reshape', 0);
    session.send('place', { aim: aim(50, 120) });
    expect(session.save()).toMatchObject({ 1: 11_000, 2: 10_000 });
  });

  it('removes a corner on both sides of the border', () => {
    const session = open('reshape', 0);
    session.send('place', { aim: aim(120, 50) });
    session.remove(2);
    expect(session.save()).toMatchObject({ 1: 10_000, 2: 10_000 });
  });

  it('shrinks a hole corner by corner, and then removes it', () => {
    // prettier-ignore
    const holed = polygon([[0, 0], [100, 0], [100, 100], [0, 100]], [[20, 20], [20, 60], [60, 60], [60, 20]]);
    const session = open('reshape', 0, holed);
    session.remove(0, 1);
    expect(session.areas()).toEqual([9200]);
    session.remove(0, 1);
    expect(session.save()[1]).toBe(10_000);
  });

  it('has nothing to save or lose once every step is undone', () => {
    const session = open('reshape', 0);
    session.drag(0, [-20, -20]);
    expect(hasWork(session.editor.tool)).toBe(true);
    session.send('undo');
    expect(hasWork(session.editor.tool)).toBe(false);
    expect(commandOf(session.editor.tool)).toBeUndefined();
  });
});

describe('splitting and merging', () => {
  it('asks for the stand, then previews both parts once the line is across', () => {
    const session = open('split');
    session.tap([50, 300]);
    expect(session.editor.tool.kind).toBe('pick');
    session.tap([150, 50], [130, -20], [130, 50]);
    session.save();
    expect(session.editor.refusal.reason).toBe('notAcross');
    session.tap([130, 120]);
    expect(session.areas()).toEqual([7000, 3000]);
    expect(session.save()).toMatchObject({ 2: 7000, 4: 3000 });
  });

  it('merges only with a neighbour, under the number that is chosen', () => {
    const session = open('merge', 0);
    session.tap([250, 50]);
    expect(session.editor.refusal.reason).toBe('noSharedBorder');
    session.tap([150, 50]);
    session.send('choose', { tool: { ...session.editor.tool, keptId: session.standIds[1] } });
    expect(session.areas()).toEqual([20_000]);
    expect(session.save()).toEqual({ 2: 20_000, 3: 10_000 });
  });
});

describe('a stand that is deleted under a tool', () => {
  it.each(['reshape', 'split', 'merge'])('closes %s if it is the one in hand', (kind) => {
    const session = open(kind, 0);
    session.tap([150, 50]);
    session.deleteStand(0);
    expect(session.editor).toBeNull();
  });

  it('leaves the rest of a reshape to be saved if it is a neighbour', () => {
    const session = open('reshape', 0);
    session.drag(2, [104, 100]);
    session.drag(2, [108, 100]);
    session.deleteStand(1);
    session.send('undo');
    expect(session.save()).toEqual({ 1: 10_200, 3: 10_000 });
  });

  it('has a merge ask for another neighbour', () => {
    const session = open('merge', 1);
    session.tap([50, 50]);
    session.deleteStand(0);
    expect(commandOf(session.editor.tool)).toBeUndefined();
  });
});

it('undoes and redoes any run of steps exactly', () => {
  const metres = fc.integer({ min: -50, max: 250 });
  const step = fc.tuple(
    fc.constantFrom('tap', 'place', 'drag', 'remove'),
    fc.nat(),
    metres,
    metres,
  );
  const property = fc.property(
    fc.constantFrom('draw', 'reshape', 'split'),
    fc.array(step, { maxLength: 12 }),
    (kind, steps) => {
      const session = open(kind, 1);
      const first = session.editor.tool;
      for (const [action, pick, x, y] of steps) {
        const count = session.paths()[0].length;
        if (action === 'tap' || count === 0) session.tap([x, y]);
        else if (action === 'place') session.send('place', { aim: aim(x, y) });
        else if (action === 'drag') session.drag(pick % count, [x, y]);
        else session.remove(pick % count);
      }
      const last = session.editor.tool;
      steps.forEach(() => session.send('undo'));
      expect(session.editor.tool).toBe(first);
      steps.forEach(() => session.send('redo'));
      expect(session.editor.tool).toBe(last);
    },
  );
  fc.assert(property, { seed: 3 });
});

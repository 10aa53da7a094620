import { at } from '@/domain/testing/fixtures';
import { open } from '@/domain/testing/tool-session';

import { placeOf } from './editor';
import { remediesOf } from './tool';

describe('drawing', () => {
  it('shows the area from the third corner, and saves a new stand', () => {
    const session = open('draw');
    session.tap([0, 200], [100, 200]);
    expect(session.areas()).toEqual([]);
    session.tap([100, 300], [0, 300]);
    expect(session.areas()).toEqual([10_000]);
    expect(session.save()[4]).toBe(10_000);
  });

  it("snaps to a neighbour's corner before its edge, and only within reach", () => {
    const session = open('draw');
    session.tap([97, 101], [150, 103], [150, 106]);
    const [[corner, onEdge, free]] = session.paths();
    expect(corner).toEqual(at(100, 100));
    expect(onEdge[1]).toBe(at(150, 100)[1]);
    expect(free).toEqual(at(150, 106));
  });

  it('adds one corner for a double tap', () => {
    const session = open('draw');
    session.tap([0, 200], [0, 200]);
    expect(session.paths()).toEqual([[at(0, 200)]]);
  });

  it('keeps a crossed outline and marks the crossing, until a step mends it', () => {
    const session = open('draw');
    session.tap([0, 200], [100, 300], [100, 200], [0, 300]);
    session.save();
    expect(placeOf(session.editor.refusal)[0]).toBeCloseTo(at(50, 250)[0], 7);
    expect(remediesOf(session.editor)).toEqual(['repair']);

    session.remove(1);
    expect(session.editor.refusal).toBeUndefined();
    expect(session.save()[4]).toBe(5000);
  });

  it('trims an overlap away, after which a tap adds no stray corner', () => {
    const session = open('draw');
    session.tap([50, 50], [150, 50], [150, 200], [50, 200]);
    session.save();
    expect(remediesOf(session.editor)).toEqual(['trim', 'cutOut']);
    session.send('remedy', { remedy: 'trim' });
    session.tap([400, 400]);
    expect(session.save()).toEqual({ 1: 10_000, 2: 10_000, 3: 10_000, 4: 10_000 });
  });

  it('keeps the other pieces of a trim only when asked to', () => {
    const session = open('draw');
    session.tap([50, -20], [150, -20], [150, 150], [50, 150]);
    session.send('remedy', { remedy: 'trim' });
    expect(session.save()).toEqual({ 1: 10_000, 2: 10_000, 3: 10_000, 4: 5000 });
    session.send('choose', { tool: { ...session.editor.tool, keepsOffcuts: true } });
    expect(session.areas()).toEqual([5000, 2000]);
    expect(session.save()).toMatchObject({ 4: 5000, 5: 2000 });
  });

  it('offers only to cut out a patch that lies within stands, and shows what each is left with', () => {
    const session = open('draw');
    session.tap([70, 20], [120, 20], [120, 60], [70, 60]);
    session.save();
    expect(remediesOf(session.editor)).toEqual(['cutOut']);
    session.send('remedy', { remedy: 'cutOut' });
    expect(session.areas()).toEqual([2000, 8800, 9200]);
    expect(session.save()).toEqual({ 1: 8800, 2: 9200, 3: 10_000, 4: 2000 });
  });

  // prettier-ignore
  it.each([
    ['corners in the wrong order', [[0, 200], [100, 300], [100, 200], [0, 300]], 10_000],
    ['an overshoot of the start', [[-10, 200], [100, 200], [100, 300], [0, 300], [0, 190]], 10_000],
  ])('repairs %s, and shows the result before it is saved', (_, corners, areaM2) => {
    const session = open('draw');
    session.tap(...corners);
    expect(session.save()).toBeUndefined();
    session.send('remedy', { remedy: 'repair' });
    expect(session.areas()).toEqual([areaM2]);
    expect(session.save()[4]).toBe(areaM2);
  });

  it('says so when trimming would leave nothing', () => {
    const session = open('draw');
    session.tap([20, 20], [80, 20], [80, 80]);
    session.send('remedy', { remedy: 'trim' });
    expect(session.editor.refusal.reason).toBe('nothingLeft');
    expect(session.paths()[0]).toHaveLength(3);
  });
});

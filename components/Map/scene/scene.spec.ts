import { boxOf } from '@/domain/geometry/box';
import { at, square } from '@/domain/testing/fixtures';

import { placePoints } from './place-points';
import { applyStandChanges, standChanges } from './stand-changes';
import { placeLabels } from './stand-labels';
import { cameraOf, projectionOf, viewportFor } from './viewport';

const size = { width: 400, height: 800 };
const view = (metresPerPixel) => viewportFor({ centre: at(0, 0), metresPerPixel }, size);
const stand = (id, geometry, more = {}) => ({
  id,
  geometry,
  label: id,
  color: '#FFFFFF',
  selected: false,
  ...more,
});

describe('the camera', () => {
  it('fits a box into the part of the map that is not covered', () => {
    const padding = { top: 100, bottom: 500 };
    const { toPixel } = projectionOf(
      viewportFor({ box: boxOf(square(0, 0, 1000)), padding }, size),
    );
    expect(toPixel(at(500, 1000))).toEqual([expect.closeTo(200), expect.closeTo(100)]);
    expect(toPixel(at(500, 0))).toEqual([expect.closeTo(200), expect.closeTo(300)]);
  });

  it('shows surroundings for a box with no size, even under too much padding', () => {
    const target = { box: [15, 60, 15, 60], padding: { bottom: 5000 } };
    expect(cameraOf(viewportFor(target, size)).metresPerPixel).toBeCloseTo(0.3, 1);
  });
});

it('numbers stands in view that have room, and the selected one before all', () => {
  const stands = [
    stand('hidden', square(0, 0, 100)),
    stand('selected', square(45, 45, 10), { selected: true }),
    stand('free', square(-150, 0, 100)),
    stand('tiny', square(0, -100, 10)),
    stand('far', square(5000, 0, 100)),
  ];
  expect(placeLabels(stands, view(1)).map(({ text }) => text)).toEqual(['selected', 'free']);
});

it('thins crowded handles until zoomed in, but never the one being dragged', () => {
  const handles = [0, 10, 20, 30].map((x) => ({ id: `${x}`, kind: 'handle', position: at(x, 0) }));
  const shown = (...args) => placePoints(handles, ...args).map(({ point }) => point.id);
  expect(shown(view(1))).toEqual(['0', '30']);
  expect(shown(view(1), '10')).toEqual(['10']);
  expect(shown(view(0.2))).toHaveLength(4);
});

it('describes a new list of stands by what changed', () => {
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((id) => stand(id, square(0, 0)));
  const after = [{ ...a }, { ...b, selected: true }, d];
  const changes = standChanges([a, b, c], after);
  expect(changes).toEqual({ changed: after.slice(1), removedIds: ['c'] });
  expect(applyStandChanges([a, b, c], changes)).toEqual(after);
});

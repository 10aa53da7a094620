import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import MapView, { UrlTile } from 'react-native-maps';

import { lookOfLine } from '@/constants/line-looks';
import { boxOf } from '@/domain/geometry/box';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { at, polygon, square } from '@/domain/testing/fixtures';

import { NativeMap } from './NativeMap';

const MARKUP = '<img src=x onerror=alert(1)>';
const stand = { id: 'a', geometry: square(0, 0), label: MARKUP, color: '#1D6FD1', selected: false };
const target = { centre: at(50, 50), metresPerPixel: 0.5 };
const metres = (position) => localPlaneAt([15, 60]).toMetres(position);
const near = (x, y) => [expect.closeTo(x, 0), expect.closeTo(y, 0)];
const cameraAt = (x, y) => [near(x, y), expect.closeTo(0.5, 3)];
const camerasOf = (onCamera) =>
  onCamera.mock.calls.map(([{ centre, metresPerPixel }]) => [metres(centre), metresPerPixel]);
const layer = (id, maxZoom) => ({
  id,
  maxZoom,
  minZoom: 5,
  bbox: boxOf(stand.geometry),
  attribution: '© Lantmäteriet',
  directory: `file:///my%20maps/${id}/`,
});
const send = (event, payload) =>
  act(async () => fireEvent(screen.getByTestId('map'), event, payload));

const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

jest.useFakeTimers();

async function start() {
  await send('layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  await send('mapReady');
  await wait();
}

async function show(scene = {}) {
  const handlers = {
    onTap: jest.fn(),
    onPointTap: jest.fn(),
    onDrag: jest.fn(),
    onCamera: jest.fn(),
  };
  const map = (more) => (
    <NativeMap stands={[stand]} target={target} {...handlers} {...scene} {...more} />
  );
  render(map());
  await start();
  return { ...handlers, update: (more) => act(async () => screen.rerender(map(more))) };
}

it('draws a line in the look of its kind, over its casing, with its label', async () => {
  const geometry = { type: 'LineString', coordinates: [at(-40, 150), at(140, 150)] };
  await show({ lines: [{ id: 'b', kind: 'ditch', geometry, label: 'North ditch' }] });
  const { stroke, dashes, casing } = lookOfLine('ditch');
  const passes = screen.getAllByTestId('polyline');
  expect(passes.map(({ props }) => [props.strokeColor, props.lineDashPattern])).toEqual([
    [casing.stroke, undefined],
    [stroke, dashes],
  ]);
  expect(screen.getByText('North ditch')).toBeOnTheScreen();
});

it('draws a stand with its hole, and its number as text while the map rests', async () => {
  const ring = (from, to) => [
    [from, from],
    [to, from],
    [to, to],
    [from, to],
  ];
  await show({ stands: [{ ...stand, geometry: polygon(ring(0, 100), ring(10, 20)) }] });
  const { coordinates, holes, fillColor, strokeWidth } = screen.getByTestId('polygon').props;
  expect(coordinates[0]).toEqual({ longitude: at(0, 0)[0], latitude: at(0, 0)[1] });
  expect(holes).toHaveLength(1);
  expect([fillColor, strokeWidth]).toEqual(['#1D6FD161', 2]);
  expect(screen.getByText(MARKUP)).toBeOnTheScreen();

  await send('regionChangeStart');
  expect(screen.queryByText(MARKUP)).toBeNull();
  await send('regionChangeComplete');
  expect(screen.getByText(MARKUP)).toBeOnTheScreen();
});

it('goes to a new target, and reports where it came to rest', async () => {
  const { onCamera, update } = await show();
  await update({ target: { centre: at(500, 50) } });
  await wait();
  expect(camerasOf(onCamera)).toEqual([cameraAt(50, 50), cameraAt(500, 50)]);
});

it('ends at the last of several quick targets, and reports no other', async () => {
  const { onCamera, update } = await show();
  for (const east of [70, 900, 60]) {
    await update({ target: { centre: at(east, 50) } });
    await wait(4);
  }
  await wait();
  expect(camerasOf(onCamera)).toEqual([cameraAt(50, 50), cameraAt(60, 50)]);
  expect(screen.getByText(MARKUP)).toBeOnTheScreen();
});

it('stays where it was when new tiles replace the native view', async () => {
  const { onCamera, update } = await show();
  await update({ tileLayers: [layer('plan', 16)] });
  await start();
  expect(camerasOf(onCamera)).toEqual([cameraAt(50, 50), cameraAt(50, 50)]);
  expect(screen.getByText(MARKUP)).toBeOnTheScreen();
});

it('lays a chosen photo over a deeper map, and draws light outlines on a dark casing', async () => {
  const photo = { ...layer('photo', 14), isOnTop: true, isDark: true };
  await show({ tileLayers: [layer('map', 16), photo] });
  const tiles = screen.UNSAFE_getAllByType(UrlTile).map(({ props }) => props.tileCachePath);
  expect(tiles).toEqual([undefined, '/my maps/map', '/my maps/photo']);
  expect(screen.getAllByTestId('polygon').map(({ props }) => props)).toMatchObject([
    { strokeColor: '#18181B', strokeWidth: 4, zIndex: 1 },
    { strokeColor: '#99beea', strokeWidth: 2, zIndex: 2, fillColor: '#1D6FD124' },
  ]);
});

it('shows its labels again after a command that the map ignores', async () => {
  const { update } = await show();
  jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementationOnce(() => {});
  await update({ target: { centre: at(60, 50) } });
  await send('regionChangeStart');
  await wait(1100);
  expect(screen.getByText(MARKUP)).toBeOnTheScreen();
});

it('reads tiles offline from bare paths, deeper over shallower and under the stands', async () => {
  await show({ tileLayers: [layer('plan', 16), layer('county', 11)] });
  const tiles = screen.getAllByTestId('tiles').map(({ props }) => props);
  expect(tiles).toMatchObject([
    { offlineMode: true, shouldReplaceMapContent: true, zIndex: -3 },
    { offlineMode: true, tileCachePath: '/my maps/county', maximumNativeZ: 11, zIndex: -2 },
    { offlineMode: true, tileCachePath: '/my maps/plan', maximumNativeZ: 16, zIndex: -1 },
  ]);
  expect(screen.getByTestId('map').props).toMatchObject({ mapType: 'none', rotateEnabled: false });
  expect(screen.getByText('© Lantmäteriet')).toBeOnTheScreen();
});

it('tells a tap on a point from a tap on the map', async () => {
  const points = [{ id: 'p', kind: 'handle', position: at(0, 0), tappable: true }];
  const { onTap, onPointTap } = await show({ points });
  for (const [longitude, latitude] of [at(5, 5), at(50, 50)])
    await send('press', { nativeEvent: { coordinate: { longitude, latitude } } });
  expect(onPointTap.mock.calls).toEqual([['p']]);
  expect(onTap.mock.calls).toEqual([[at(50, 50)]]);
});

it('drags the handle nearest the finger, and lifts a disc only when it is held', async () => {
  const { onDrag } = await show({
    points: [
      { id: 'near', kind: 'handle', position: at(0, 0), draggable: true },
      { id: 'over', kind: 'handle', position: at(13, 0), draggable: true },
      { id: 'disc', kind: 'disc', svg: '<svg/>', position: at(50, 50), draggable: true },
    ],
  });
  expect(getByGestureTestId('drag-disc').config.activateAfterLongPress).toBeGreaterThan(0);

  const slid = { translationX: 40, translationY: -20 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-over'), [
      { state: State.BEGAN, x: 3, y: 26 },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...slid },
      { state: State.END, ...slid },
    ]),
  );
  expect(
    onDrag.mock.calls.map(([{ id, phase, position }]) => [id, phase, metres(position)]),
  ).toEqual([
    ['near', 'start', near(0, 0)],
    ['near', 'move', near(20, 10)],
    ['near', 'end', near(20, 10)],
  ]);
});

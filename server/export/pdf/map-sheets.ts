import groupBy from 'lodash/groupBy';

import {
  boxAround,
  boxAroundBoxes,
  boxOf,
  boxesMeet,
  centreOf,
  type Box,
} from '@/domain/geometry/box';
import type { Polygon, Position } from '@/domain/schema/polygon';

import { placeNumbers, type Numbered } from './place-numbers';

/** The map's frame, in points. */
export const FRAME: Box = [0, 0, 590, 478];
const [, , WIDTH, HEIGHT] = FRAME;
/** Sheets overlap by this much, which also keeps a number clear of the edge. */
const OVERLAP = 24;
const METRES_PER_POINT = 0.0254 / 72;
/** 1:1,000, 1:2,500 and so on, up to all of Sweden. */
const SCALES = [3, 4, 5, 6, 7].flatMap((power) =>
  [1, 1.5, 2, 2.5, 4, 5, 7.5].map((step) => step * 10 ** power),
);
const FINEST_SHEET_SCALE = 2500;
/** The share of the stands whose number may spill over their border. */
const MOST_SPILLING = 0.25;
/** The share that may need a line. More would crowd the sheet's edges, where there is less room. */
const MOST_ASIDE = 0.04;

/** A piece of ground on paper. Ground is in metres east and north. */
export interface Sheet {
  readonly scale: number;
  readonly ground: Box;
}

export function toPaper({ scale, ground }: Sheet, [east, north]: Position): Position {
  const metres = scale * METRES_PER_POINT;
  return [(east - ground[0]) / metres, (ground[3] - north) / metres];
}

export const measurePoints = (metres: number, scale: number): number =>
  metres / scale / METRES_PER_POINT;

export function movePolygon(polygon: Polygon, move: (position: Position) => Position): Polygon {
  return { ...polygon, coordinates: polygon.coordinates.map((ring) => ring.map(move)) };
}

/** The stands that reach into the sheet, in its points. */
export function standsOn<T extends Numbered>(sheet: Sheet, stands: readonly T[]): T[] {
  const move = (position: Position): Position => toPaper(sheet, position);
  return stands
    .filter(({ outline }) => boxesMeet(boxOf(outline), sheet.ground))
    .map((stand) => ({
      ...stand,
      outline: movePolygon(stand.outline, move),
      middle: move(stand.middle),
    }));
}

function sheetAround(
  [east, north]: Position,
  scale: number,
  [width, height] = [WIDTH, HEIGHT],
): Sheet {
  const [halfWide, halfHigh] = [width, height].map((side) => (side * scale * METRES_PER_POINT) / 2);
  return { scale, ground: [east - halfWide, north - halfHigh, east + halfWide, north + halfHigh] };
}

function countSheets([west, south, east, north]: Box, scale: number): [number, number] {
  return [
    Math.ceil(measurePoints(east - west, scale) / (WIDTH - OVERLAP)) || 1,
    Math.ceil(measurePoints(north - south, scale) / (HEIGHT - OVERLAP)) || 1,
  ];
}

function hasRoomForNumbers(stands: readonly Numbered[], box: Box, scale: number): boolean {
  const [columns, rows] = countSheets(box, scale);
  const size: [number, number] = [columns * WIDTH, rows * HEIGHT];
  const whole = sheetAround(centreOf(box), scale, size);
  const placed = placeNumbers(standsOn(whole, stands), [0, 0, ...size], []);
  const spilling = placed.filter(({ isInside }) => !isInside).length;
  const aside = placed.filter(({ pointsAt }) => pointsAt).length;
  const allowed = (share: number): number => Math.max(share * stands.length, 2);
  return (
    placed.length === stands.length &&
    spilling <= allowed(MOST_SPILLING) &&
    aside <= allowed(MOST_ASIDE)
  );
}

/** Equal bands across one axis of the stands' ground, each with the stands whose middle is in it. */
function band(
  stands: readonly Numbered[],
  axis: 0 | 1,
  scale: number,
): { middle: number; stands: Numbered[] }[] {
  const box = boxAroundBoxes(stands.map(({ outline }) => boxOf(outline)));
  const side = ([WIDTH, HEIGHT][axis] - OVERLAP) * scale * METRES_PER_POINT;
  const start = centreOf(box)[axis] - (countSheets(box, scale)[axis] * side) / 2;
  return Object.entries(
    groupBy(stands, ({ middle }) => Math.floor((middle[axis] - start) / side)),
  ).map(([index, own]) => ({ middle: start + (Number(index) + 0.5) * side, stands: own }));
}

/** Row by row from the north-west, each row only as wide as its stands. */
function tile(stands: readonly Numbered[], scale: number): Sheet[] {
  return band(stands, 1, scale)
    .reverse()
    .flatMap((row) =>
      band(row.stands, 0, scale).map(({ middle }) => sheetAround([middle, row.middle], scale)),
    );
}

/** One sheet of everything, and more at a finer scale if the numbers do not fit on it. */
export function planSheets(
  stands: readonly Numbered[],
  otherGround: readonly Position[],
): { whole: Sheet; details: Sheet[] } {
  const standCorners = stands.flatMap(({ outline }) => outline.coordinates[0]);
  const box = boxAround([...standCorners, ...otherGround]);
  const fits = (scale: number): boolean => countSheets(box, scale).every((count) => count === 1);
  const whole = sheetAround(centreOf(box), SCALES.find(fits) ?? SCALES[SCALES.length - 1]);
  const finer = SCALES.filter(
    (scale) => scale < whole.scale && scale >= FINEST_SHEET_SCALE,
  ).reverse();
  if (finer.length === 0 || hasRoomForNumbers(stands, box, whole.scale))
    return { whole, details: [] };
  const standBox = boxAround(standCorners);
  const scale =
    finer.find((each) => hasRoomForNumbers(stands, standBox, each)) ?? FINEST_SHEET_SCALE;
  return { whole, details: tile(stands, scale) };
}

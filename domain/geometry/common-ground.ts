import type { Polygon, Position } from '@/domain/schema/polygon';
import { signedArea } from './ring';

/** An edge that is not a meridian, seen from west to east. */
interface Slope {
  readonly west: number;
  readonly east: number;
  readonly westLat: number;
  readonly rise: number;
  /** 1 with its polygon to the north, -1 with it to the south. */
  readonly side: number;
  readonly polygon: number;
}

/** Told how many steps were just taken. It may throw, to end work that has grown too long. */
export type Spend = (steps: number) => void;

/** Enough to place a meridian within a millionth of the width searched. */
const HALVINGS = 20;
/** Just off the half, which would fall between two equal pieces. */
const MIDDLE = 0.49;
const STEPS_PER_REPORT = 1000;

const latAt = (slope: Slope, lon: number): number =>
  slope.westLat + slope.rise * (lon - slope.west);

const turns = new WeakMap<Polygon, number[]>();

/** For each ring, 1 if the polygon lies to its left and -1 if to its right. */
function turnsOf(outline: Polygon): number[] {
  let found = turns.get(outline);
  if (!found) {
    found = outline.coordinates.map((ring, at) => (signedArea(ring) > 0 === (at === 0) ? 1 : -1));
    turns.set(outline, found);
  }
  return found;
}

/** The edges of two sound polygons that reach between two meridians, from west to east. */
export function slopesBetween(pair: readonly Polygon[], west: number, east: number): Slope[] {
  const slopes: Slope[] = [];
  pair.forEach((outline, polygon) =>
    turnsOf(outline).forEach((turn, at) => {
      const ring = outline.coordinates[at];
      const end = turn > 0 ? ring.length : -1;
      let index = turn > 0 ? 0 : ring.length - 1;
      let lon = ring[index][0];
      while ((index += turn) !== end) {
        const lonBefore = lon;
        lon = ring[index][0];
        // Most edges of a neighbour end here.
        if (lon <= west ? lonBefore <= west : lon >= east && lonBefore >= east) continue;
        if (lon === lonBefore) continue;
        const side = lon > lonBefore ? 1 : -1;
        const from = ring[side > 0 ? index - turn : index];
        const to = ring[side > 0 ? index : index - turn];
        const rise = (to[1] - from[1]) / (to[0] - from[0]);
        slopes.push({ west: from[0], east: to[0], westLat: from[1], rise, side, polygon });
      }
    }),
  );
  return slopes.sort((a, b) => a.west - b.west);
}

/**
 * In square degrees. Two stretches of a meridian share half the signed sum of the gaps between
 * their ends, so the common area is half the signed sum of the areas between pairs of edges.
 * Unlike clipping, this never compares a polygon's edges with each other.
 */
export function commonArea(
  slopes: readonly Slope[],
  west: number,
  east: number,
  spend: Spend,
): number {
  const open: Slope[][] = [[], []];
  let fourfold = 0;
  let steps = 0;
  // Hardly any calls in these loops: with no JIT they would be most of the time.
  for (let next = 0; next < slopes.length; next++) {
    const slope = slopes[next];
    const { rise, side } = slope;
    const from = slope.west > west ? slope.west : west;
    const until = slope.east < east ? slope.east : east;
    const lat = slope.westLat + rise * (from - slope.west);
    const others = open[1 - slope.polygon];
    if ((steps += others.length + 1) > STEPS_PER_REPORT) {
      spend(steps);
      steps = 0;
    }
    let stillOpen = 0;
    for (let index = 0; index < others.length; index++) {
      const other = others[index];
      if (other.east <= from) continue;
      others[stillOpen++] = other;
      const width = (other.east < until ? other.east : until) - from;
      const first = lat - (other.westLat + other.rise * (from - other.west));
      const last = first + (rise - other.rise) * width;
      // A trapezoid, or two triangles where the edges cross.
      const gaps =
        first * last >= 0 ? first + last : (first * first + last * last) / (first - last);
      fourfold -= side * other.side * width * (gaps < 0 ? -gaps : gaps);
    }
    if (stillOpen < others.length) others.length = stillOpen;
    open[slope.polygon].push(slope);
  }
  spend(steps);
  return fourfold / 4;
}

function middleOfLongestStretch(slopes: readonly Slope[], lon: number): Position {
  const crossings = slopes
    .filter(({ west, east }) => west <= lon && lon < east)
    .map((slope) => ({ lat: latAt(slope, lon), side: slope.side }))
    .sort((a, b) => a.lat - b.lat);
  let longest = { length: -1, lat: 0 };
  let depth = 0;
  crossings.forEach(({ lat, side }, index) => {
    depth += side;
    const length = depth === 2 ? crossings[index + 1].lat - lat : 0;
    if (length > longest.length) longest = { length, lat: lat + length / 2 };
  });
  return [lon, longest.lat];
}

/** A point of the common ground, on the meridian that has about half of it on each side. */
export function commonPoint(
  slopes: readonly Slope[],
  west: number,
  east: number,
  spend: Spend,
): Position {
  let wanted = commonArea(slopes, west, east, spend) * MIDDLE;
  let near = slopes;
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (west + east) / 2;
    const western = near.filter((slope) => slope.west < middle);
    const area = commonArea(western, west, middle, spend);
    if (area >= wanted) [near, east] = [western, middle];
    else
      [near, west, wanted] = [near.filter((slope) => slope.east > middle), middle, wanted - area];
  }
  return middleOfLongestStretch(near, (west + east) / 2);
}

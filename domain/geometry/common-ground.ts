import type { Polygon, Position } from '@/domain/schema/polygon';
import { insideOnTheLeft } from './ring';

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

const latAt = (slope: Slope, lon: number): number =>
  slope.westLat + slope.rise * (lon - slope.west);

/** The edges of two sound polygons that reach between two meridians, from west to east. */
export function slopesBetween(pair: readonly Polygon[], west: number, east: number): Slope[] {
  const slopes: Slope[] = [];
  pair.forEach((outline, polygon) => {
    for (const ring of insideOnTheLeft(outline)) {
      for (let index = 1; index < ring.length; index++) {
        const side = Math.sign(ring[index][0] - ring[index - 1][0]);
        const from = ring[side > 0 ? index - 1 : index];
        const to = ring[side > 0 ? index : index - 1];
        if (side === 0 || to[0] <= west || from[0] >= east) continue;
        const rise = (to[1] - from[1]) / (to[0] - from[0]);
        slopes.push({ west: from[0], east: to[0], westLat: from[1], rise, side, polygon });
      }
    }
  });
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
  for (const slope of slopes) {
    const from = Math.max(slope.west, west);
    const until = Math.min(slope.east, east);
    const lat = latAt(slope, from);
    const others = open[1 - slope.polygon];
    spend(others.length + 1);
    let stillOpen = 0;
    // No calls in this loop: with no JIT they would be most of its time.
    for (let index = 0; index < others.length; index++) {
      const other = others[index];
      if (other.east <= from) continue;
      others[stillOpen++] = other;
      const width = (other.east < until ? other.east : until) - from;
      const first = lat - (other.westLat + other.rise * (from - other.west));
      const last = first + (slope.rise - other.rise) * width;
      // A trapezoid, or two triangles where the edges cross.
      const gaps =
        first * last >= 0 ? first + last : (first * first + last * last) / (first - last);
      fourfold -= slope.side * other.side * width * (gaps < 0 ? -gaps : gaps);
    }
    others.length = stillOpen;
    open[slope.polygon].push(slope);
  }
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

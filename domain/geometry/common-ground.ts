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
  /** The edge that carries on eastwards from it. A run of such edges is known by its first. */
  next: Slope | undefined;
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

/**
 * The edges of two sound polygons that reach between two meridians, as runs from west to east.
 * A border has far fewer runs than edges to sort and to pair up.
 */
export function runsBetween(pair: readonly Polygon[], west: number, east: number): Slope[] {
  const runs: Slope[] = [];
  pair.forEach((outline, polygon) =>
    turnsOf(outline).forEach((turn, at) => {
      const ring = outline.coordinates[at];
      let before: Slope | undefined;
      let lon = ring[0][0];
      for (let index = 1; index < ring.length; index++) {
        const lonBefore = lon;
        lon = ring[index][0];
        // Most edges of a neighbour end here.
        if (lon <= west ? lonBefore <= west : lon >= east && lonBefore >= east) continue;
        if (lon === lonBefore) continue;
        const isEastward = lon > lonBefore;
        const from = ring[isEastward ? index - 1 : index];
        const to = ring[isEastward ? index : index - 1];
        const rise = (to[1] - from[1]) / (to[0] - from[0]);
        const side = isEastward ? turn : -turn;
        const slope: Slope = {
          west: from[0],
          east: to[0],
          westLat: from[1],
          rise,
          side,
          polygon,
          next: undefined,
        };
        if (before?.side !== side || (isEastward ? before.east : before.west) !== lonBefore) {
          runs.push(slope);
        } else if (isEastward) {
          before.next = slope;
        } else {
          slope.next = before;
          runs[runs.length - 1] = slope;
        }
        before = slope;
      }
    }),
  );
  return runs.sort((a, b) => a.west - b.west);
}

/**
 * In square degrees. Two stretches of a meridian share half the signed sum of the gaps between
 * their ends, so the common area is half the signed sum of the areas between pairs of edges.
 * Unlike clipping, this never compares a polygon's edges with each other.
 */
export function commonArea(
  runs: readonly Slope[],
  west: number,
  east: number,
  spend: Spend,
): number {
  const open: Slope[][] = [[], []];
  let fourfold = 0;
  let steps = 0;
  // Hardly any calls in these loops, and each figure read once: with no JIT both cost dearly.
  for (let next = 0; next < runs.length; next++) {
    const run = runs[next];
    const { side, rise: startRise } = run;
    const start = run.west > west ? run.west : west;
    const startEast = run.east < east ? run.east : east;
    const startLat = run.westLat + startRise * (start - run.west);
    const others = open[1 - run.polygon];
    let stillOpen = 0;
    for (let index = 0, count = others.length; index < count; index++) {
      let other = others[index];
      let otherEast = other.east;
      if (otherEast <= start) {
        while (otherEast <= start && other.next) otherEast = (other = other.next).east;
        if (otherEast <= start) continue;
      }
      others[stillOpen++] = other;
      let own = run;
      let ownEast = startEast;
      let rise = startRise;
      let from = start;
      let lat = startLat;
      // Along both runs, from corner to corner, until one of them ends.
      for (;;) {
        const isOwnShorter = ownEast <= otherEast;
        const width = (isOwnShorter ? ownEast : otherEast) - from;
        const otherRise = other.rise;
        const first = lat - (other.westLat + otherRise * (from - other.west));
        const last = first + (rise - otherRise) * width;
        // A trapezoid, or two triangles where the edges cross.
        const gaps =
          first < 0 === last < 0 ? first + last : (first * first + last * last) / (first - last);
        if (gaps < 0 === (side === other.side)) fourfold += gaps * width;
        else fourfold -= gaps * width;
        const onward = isOwnShorter ? own.next : other.next;
        if (!onward || (from = isOwnShorter ? ownEast : otherEast) === east) break;
        if (++steps > STEPS_PER_REPORT) {
          spend(steps);
          steps = 0;
        }
        if (isOwnShorter) {
          own = onward;
          ownEast = own.east < east ? own.east : east;
          rise = own.rise;
          lat = own.westLat;
        } else {
          other = onward;
          otherEast = other.east;
          lat = own.westLat + rise * (from - own.west);
        }
      }
    }
    spend(steps + stillOpen + 1);
    steps = 0;
    if (stillOpen < others.length) others.length = stillOpen;
    open[run.polygon].push(run);
  }
  return fourfold / 4;
}

/** What is left of the runs east of a meridian. */
function runsEastOf(runs: readonly Slope[], lon: number): Slope[] {
  const rest: Slope[] = [];
  for (const run of runs) {
    let slope: Slope | undefined = run;
    while (slope && slope.east <= lon) slope = slope.next;
    if (slope) rest.push(slope);
  }
  return rest;
}

function middleOfLongestStretch(runs: readonly Slope[], lon: number): Position {
  const crossings = runsEastOf(runs, lon)
    .filter(({ west }) => west <= lon)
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
  runs: readonly Slope[],
  west: number,
  east: number,
  spend: Spend,
): Position {
  let wanted = commonArea(runs, west, east, spend) * MIDDLE;
  let near = runs;
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (west + east) / 2;
    const western = near.filter((run) => run.west < middle);
    const area = commonArea(western, west, middle, spend);
    if (area >= wanted) [near, east] = [western, middle];
    else [near, west, wanted] = [runsEastOf(near, middle), middle, wanted - area];
  }
  return middleOfLongestStretch(near, (west + east) / 2);
}

import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { pathsOfPolygon, polygonThrough, type Path } from '@/domain/editor/paths';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { rulerAt, type Ruler } from '@/domain/geometry/ruler';
import { crossingOf } from '@/domain/geometry/segment';
import { untangle } from '@/domain/geometry/untangle';
import type { Position } from '@/domain/schema/polygon';

/** A step this near the straight line between its neighbours is no corner. */
const THINNING_M = 1.5;
/** A loop no longer than this is drift, or a walk round a windthrow. */
const SMALL_LOOP_M = 60;
/** A corner that the way comes straight back from, within this, was drift too. */
const SPIKE_M = 12;
/** How far past the start a planner may walk before they stop. */
const OVERSHOOT_M = 150;
/** The way has come round to its start when it passes this near. */
const CLOSING_M = 25;

export interface Track {
  readonly path: Path;
  /** The steps that the last edge stands for. */
  readonly thinned: readonly Position[];
}

/** The first edge, going back from the end, that is within `mostM` of walking. */
function findEdgeWithin(path: Path, mostM: number, { distanceM }: Ruler): number {
  let index = path.length - 1;
  for (let walkedM = 0; index > 0 && walkedM <= mostM; index--)
    walkedM += distanceM(path[index - 1], path[index]);
  return index;
}

function withoutLoop(path: Path, next: Position, ruler: Ruler): Path | undefined {
  const last = path[path.length - 1];
  for (let index = findEdgeWithin(path, SMALL_LOOP_M, ruler); index < path.length - 2; index++) {
    const crossing = crossingOf(path[index], path[index + 1], last, next);
    if (crossing) return [...path.slice(0, index + 1), crossing, next];
  }
  return undefined;
}

function isSpike([before, tip]: Path, next: Position, { distanceM }: Ruler): boolean {
  const legs = [distanceM(before, tip), distanceM(tip, next)];
  const shorter = Math.min(...legs);
  return shorter < SPIKE_M && distanceM(before, next) < Math.max(...legs) - shorter / 2;
}

/** The track with one more step: thinned, and without small loops. */
export function extendTrack({ path, thinned }: Track, next: Position): Track {
  if (path.length < 2) return { path: [...path, next], thinned: [] };
  const ruler = rulerAt(next);
  const cut = withoutLoop(path, next, ruler);
  if (cut) return { path: cut, thinned: [] };

  const [before, last] = path.slice(-2);
  const passed = [...thinned, last];
  const isStraight = passed.every(
    (step) => ruler.footOn(before, next, step).distanceM <= THINNING_M,
  );
  if (isStraight) return { path: [...path.slice(0, -1), next], thinned: passed };
  if (isSpike([before, last], next, ruler))
    return { path: [...path.slice(0, -1), next], thinned: [] };
  return { path: [...path, next], thinned: [] };
}

export function measurePathM(path: Path): number {
  if (path.length === 0) return 0;
  const { distanceM } = rulerAt(path[0]);
  return path.slice(1).reduce((total, corner, index) => total + distanceM(path[index], corner), 0);
}

function withoutOvershoot(path: Path): Path {
  const [start] = path;
  const ruler = rulerAt(start);
  const first = findEdgeWithin(path, Math.min(OVERSHOOT_M, measurePathM(path) / 3), ruler);
  const passes = range(Math.max(first, 2), path.length - 1).map((index) => ({
    index,
    ...ruler.footOn(path[index], path[index + 1], start),
  }));
  const nearest = minBy(passes, 'distanceM');
  const endM = ruler.distanceM(start, path[path.length - 1]);
  const hasPassed = nearest && nearest.distanceM < Math.min(CLOSING_M, endM - 1);
  return hasPassed ? path.slice(0, nearest.index + 1) : path;
}

/** The outline that a walk went round. Where drift has made its sides cross, they are uncrossed. */
export function closeTrack(path: Path): Path {
  if (path.length < 4) return path;
  const round = withoutOvershoot(path);
  const outline = polygonThrough([round]);
  const sound = findOutlineFault(outline)?.fault === 'selfIntersection' && untangle(outline);
  return sound ? pathsOfPolygon(sound)[0] : round;
}

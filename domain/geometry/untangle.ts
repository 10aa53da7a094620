import { ClipType } from 'clipper2-ts';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { flatAreaM2 } from './area';
import { clip } from './clip';
import { edgesOf } from './edges';
import { findSelfCrossing } from './line-on-border';
import { findOutlineFault } from './outline-fault';
import { largestFirst, totalM2 } from './pieces';
import { cornersOf, polygonOf, ringThrough, withoutRepeats } from './ring';
import { crossingOf } from './segment';

/** Loops that hold less than this share of the ground are slips, not part of the stand. */
const SLIP_SHARE = 0.1;
/** Each turn removes a crossing. An outline with more is a scribble. */
const MOST_TURNS = 100;

/** The same corners, with each stretch that lies between two crossing edges turned round. */
function uncrossed(corners: readonly Position[]): Position[] {
  const path = [...corners];
  for (let turn = 0; turn < MOST_TURNS; turn++) {
    const crossing = findSelfCrossing(edgesOf(ringThrough(path)));
    if (!crossing) break;
    const [earlier, later] = crossing.edges;
    path.splice(earlier + 1, later - earlier, ...path.slice(earlier + 1, later + 1).reverse());
  }
  return path;
}

/**
 * The sound outline that one which crosses or touches itself was likely meant to be. Small
 * loops are cut away, and large ones are taken for corners in the wrong order.
 */
export function untangle({ coordinates: [shell, ...holes] }: Polygon): Polygon | undefined {
  const lobes = largestFirst(
    [shell, [...shell].reverse()].flatMap((ring) => clip(ClipType.Union, [ring], [])),
  );
  if (lobes.length === 0) return undefined;
  const [largestLobe] = lobes[0].coordinates;
  const reordered = ringThrough(uncrossed(cornersOf(shell)));
  const hasSlipsOnly = flatAreaM2(lobes[0]) >= (1 - SLIP_SHARE) * totalM2(lobes);
  return (hasSlipsOnly ? [largestLobe] : [reordered, largestLobe])
    .map((ring) => polygonOf([ring, ...holes]))
    .find((outline) => !findOutlineFault(outline));
}

/** An open line that goes straight on wherever it crosses itself. */
export function withoutLoops(line: readonly Position[]): Position[] {
  const path: Position[] = [];
  for (const next of withoutRepeats(line)) {
    const last = path[path.length - 1];
    for (let index = 0; index < path.length - 2; index++) {
      const crossing = crossingOf(path[index], path[index + 1], last, next);
      if (crossing) path.splice(index + 1, Infinity, crossing);
    }
    path.push(next);
  }
  return path;
}

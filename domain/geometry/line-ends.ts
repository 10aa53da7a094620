import minBy from 'lodash/minBy';

import type { Polygon, Position } from '@/domain/schema/polygon';
import { contains } from './contains';
import { nearestEdge, type Edge } from './edges';
import { crossingsOf, ontoBorder, TOUCH_M } from './line-on-border';
import type { Ruler } from './ruler';
import { pointBetween, samePosition } from './segment';

type Line = readonly Position[];

/** How far short of the border a split may stop. */
const CARRY_M = 10;
/** A redrawn border is tapped out with little snapping, so its ends may miss by a fingertip. */
const ANCHOR_M = 25;

const reversed = (line: Line): Line => [...line].reverse();

function placeAhead(
  [before, end]: Line,
  border: readonly Edge[],
  ruler: Ruler,
): Position | undefined {
  const away = (place: Position): number => ruler.distanceM(place, end);
  const ahead = pointBetween(before, end, 1 + CARRY_M / away(before));
  const feet = border
    .map(({ from, to }) => ruler.footOn(from, to, end))
    // A line that has only just come in over a border is not carried back to it.
    .filter(
      (foot) => foot.distanceM <= CARRY_M && ruler.footOn(end, ahead, foot.position).fraction > 0,
    )
    .map((foot) => foot.position);
  return minBy(crossingsOf(end, ahead, border), away) ?? minBy(feet, away);
}

/**
 * The line, with each end that stops just short inside the stand carried to the border: the way
 * it was heading, or with `nearest` to any side.
 */
export function carryEnds(
  line: Line,
  polygon: Polygon,
  { border, ruler, way }: { border: readonly Edge[]; ruler: Ruler; way: 'ahead' | 'nearest' },
): Line {
  if (line.length < 2 || samePosition(line[0], line[line.length - 1])) return line;
  const carryLast = (path: Line): Line => {
    const end = path[path.length - 1];
    const near = nearestEdge(border, end, CARRY_M, ruler);
    if (!near || near.foot.distanceM < TOUCH_M || !contains(polygon, end)) return path;
    const place = way === 'ahead' ? placeAhead(path.slice(-2), border, ruler) : near.foot.position;
    return place ? [...path, ontoBorder(place, border, ruler)] : path;
  };
  return reversed(carryLast(reversed(carryLast(line))));
}

/** The line up to where it last crosses the border, and the length of what follows. */
function beforeOvershoot(
  line: Line,
  border: readonly Edge[],
  ruler: Ruler,
): [Line, number] | undefined {
  let overshootM = 0;
  for (let index = line.length - 1; index > 0; index--) {
    const away = (place: Position): number => ruler.distanceM(place, line[index]);
    const crossing = minBy(crossingsOf(line[index - 1], line[index], border), away);
    if (crossing) return [[...line.slice(0, index), crossing], overshootM + away(crossing)];
    overshootM += away(line[index - 1]);
  }
  return undefined;
}

function anchorLast(line: Line, border: readonly Edge[], ruler: Ruler): Line | undefined {
  const foot = nearestEdge(border, line[line.length - 1], ANCHOR_M, ruler)?.foot;
  const [cut, overshootM = Infinity] = beforeOvershoot(line, border, ruler) ?? [];
  // An end that is heading away from the border overshot it; one that keeps near it fell short.
  const anchored = foot && foot.distanceM < overshootM / 2 ? [...line, foot.position] : cut;
  const isAtStart = anchored && ruler.distanceM(anchored[0], anchored[anchored.length - 1]) < 1;
  const best = isAtStart ? foot && [...line, foot.position] : anchored;
  return best?.map((point) => ontoBorder(point, border, ruler));
}

/** The line from border to border, or else the end that neither reaches nor crosses it. */
export function anchorEnds(
  line: Line,
  border: readonly Edge[],
  ruler: Ruler,
): { line: Line } | { looseEnd: Position } {
  const fromBorder = anchorLast(reversed(line), border, ruler);
  if (!fromBorder) return { looseEnd: line[0] };
  const anchored = anchorLast(reversed(fromBorder), border, ruler);
  return anchored ? { line: anchored } : { looseEnd: line[line.length - 1] };
}

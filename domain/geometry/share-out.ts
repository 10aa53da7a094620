import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { assemblePolygons } from './assemble';
import { contains } from './contains';
import { edgesOf, type Edge } from './edges';
import { ontoBorder, TOUCH_M } from './line-on-border';
import { cornersOf, polygonOf, ringThrough } from './ring';
import type { Ruler } from './ruler';
import { crossingOf, pointBetween, samePosition } from './segment';

/** What lies across an edge of ground that a stand gives up. */
export type Across =
  /** The old border, with a neighbour on its other side, or with null free ground. */
  | { readonly type: 'heir'; readonly id: string | null }
  | { readonly type: 'newBorder' }
  | { readonly type: 'nobody' };

export interface Share {
  readonly heirId: string | null;
  readonly ground: Polygon;
}

/** A corner, and what lies across the edge that leaves it. */
interface Step {
  readonly from: Position;
  readonly across: Across;
}

type Stride = Edge & Step & { readonly index: number };

/** A shorter opening to free ground is a slip between two neighbours, and gets no share. */
const SHORTEST_OPENING_M = 5;

function stridesOf(steps: readonly Step[]): Stride[] {
  const edges = edgesOf(ringThrough(steps.map(({ from }) => from)));
  return edges.map((edge, index) => ({ ...edge, index, across: steps[index].across }));
}

const heirOf = ({ across }: Step): string | null | undefined =>
  across.type === 'heir' ? across.id : undefined;
const lengthM = (edges: readonly Edge[], ruler: Ruler): number =>
  sumBy(edges, ({ from, to }) => ruler.distanceM(from, to));

/** Unbroken stretches of old border that have the same heir. */
function frontsOf(strides: readonly Stride[], ruler: Ruler): Stride[][] {
  const fronts: Stride[][] = [];
  strides.forEach((stride, index) => {
    if (heirOf(stride) === undefined) return;
    if (index > 0 && heirOf(strides[index - 1]) === heirOf(stride))
      fronts[fronts.length - 1].push(stride);
    else fronts.push([stride]);
  });
  const wide = fronts.filter(
    (front) => heirOf(front[0]) !== null || lengthM(front, ruler) >= SHORTEST_OPENING_M,
  );
  return wide.length > 0 ? wide : fronts;
}

function liesBetween(corner: Position, a: Position, b: Position, ruler: Ruler): boolean {
  const isEnd = samePosition(corner, a) || samePosition(corner, b);
  return !isEnd && ruler.footOn(a, b, corner).distanceM < TOUCH_M;
}

/** The two halves that the shortest free path from a junction to the new border makes. */
function halvesAt(
  junction: Stride,
  strides: readonly Stride[],
  holes: readonly Ring[],
  ruler: Ruler,
): Step[][] | undefined {
  const { from: start } = junction;
  const whole = polygonOf([ringThrough(strides.map(({ from }) => from)), ...holes]);
  const walls = [...strides, ...holes.flatMap(edgesOf)];
  const targets = strides
    .filter(({ across }) => across.type === 'newBorder')
    .map((stride) => {
      const { position, distanceM } = ruler.footOn(stride.from, stride.to, start);
      return { stride, distanceM, end: ontoBorder(position, [stride], ruler) };
    });
  const target = sortBy(targets, 'distanceM').find(
    ({ stride, end }) =>
      !samePosition(start, end) &&
      !walls.some((wall) => wall !== stride && crossingOf(start, end, wall.from, wall.to)) &&
      !walls.some(({ from }) => liesBetween(from, start, end, ruler)) &&
      contains(whole, pointBetween(start, end, 0.5)),
  );
  if (!target) return undefined;

  const turned = [...strides.slice(junction.index), ...strides.slice(0, junction.index)];
  const hit = turned.indexOf(target.stride);
  const divider: Across = { type: 'nobody' };
  return [
    [...turned.slice(0, hit + 1), { from: target.end, across: divider }],
    [
      { from: target.end, across: target.stride.across },
      ...turned.slice(hit + 1),
      { from: start, across: divider },
    ],
  ].map((half) =>
    half.filter(({ from }, index) => !samePosition(from, half[(index + 1) % half.length].from)),
  );
}

function divide(steps: readonly Step[], holes: readonly Ring[], ruler: Ruler): Share[] {
  const strides = stridesOf(steps);
  const fronts = frontsOf(strides, ruler);
  const heirs = Object.values(groupBy(fronts.flat(), heirOf));
  for (const [index, [junction]] of heirs.length > 1 ? fronts.entries() : []) {
    const before = fronts[(index || fronts.length) - 1];
    const follows = strides[(junction.index || strides.length) - 1].across.type === 'heir';
    if (!follows || heirOf(before[0]) === heirOf(junction)) continue;
    const halves = halvesAt(junction, strides, holes, ruler);
    if (halves) return halves.flatMap((half) => divide(half, holes, ruler));
  }
  const longest = maxBy(heirs, (edges) => lengthM(edges, ruler));
  const walks = [steps.map(({ from }) => from), ...holes.map(cornersOf)];
  return assemblePolygons(walks).map((ground) => ({
    heirId: (longest && heirOf(longest[0])) ?? null,
    ground,
  }));
}

/**
 * Shares ground among those who lie across its old border. Where two of them meet, their border
 * goes on by the shortest way to the new one.
 */
export function shareOut(ground: Polygon, acrossOf: (edge: Edge) => Across, ruler: Ruler): Share[] {
  const [shell, ...holes] = ground.coordinates;
  const steps = edgesOf(shell).map((edge) => ({ from: edge.from, across: acrossOf(edge) }));
  // Started on the new border, no stretch of the old one wraps round the end of the list.
  const first = Math.max(
    0,
    steps.findIndex(({ across }) => across.type === 'newBorder'),
  );
  return divide([...steps.slice(first), ...steps.slice(0, first)], holes, ruler);
}

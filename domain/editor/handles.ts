import { boxHolds, type Box } from '@/domain/geometry/box';
import { rulerAt } from '@/domain/geometry/ruler';
import { pointBetween } from '@/domain/geometry/segment';
import type { Span } from '@/domain/geometry/span';
import type { Position } from '@/domain/schema/polygon';

import type { CornerIndex } from './paths';
import { thin } from './thinning';
import { cornersOfTool, pathsOf, type Tool } from './tool';

/** A shorter edge has no room for a midpoint between its two handles. */
const MIDPOINT_EDGE_PX = 110;

export interface Handle {
  readonly kind: 'handle' | 'midpoint';
  /** For a midpoint, the corner where its edge starts. */
  readonly corner: CornerIndex;
  readonly position: Position;
  readonly selected: boolean;
  /** The hidden corners that move with it. */
  readonly span?: Span;
}

export interface Viewport {
  readonly box: Box;
  readonly metresPerPixel: number;
}

/** The handles in view, those that matter most to the shape first. */
export function handlesOf(
  tool: Tool,
  selected: CornerIndex | undefined,
  { box, metresPerPixel }: Viewport,
): Handle[] {
  const handles: Handle[] = [];
  const midpoints: Handle[] = [];
  const isOpen = !!cornersOfTool(tool)?.isGrowing(tool);

  pathsOf(tool).forEach((path, ring) => {
    if (path.length === 0) return;
    const selectedIndex = selected?.ring === ring ? selected.index : undefined;
    const { shown, spanOf } = thin(path, { isOpen, selectedIndex, metresPerPixel });
    for (const index of shown.filter((each) => boxHolds(box, path[each]))) {
      const place = { corner: { ring, index }, position: path[index] };
      handles.push({
        ...place,
        kind: 'handle',
        selected: index === selectedIndex,
        span: spanOf(index),
      });
    }

    const { distanceM } = rulerAt(path[0]);
    (isOpen ? path.slice(0, -1) : path).forEach((from, index) => {
      const to = path[(index + 1) % path.length];
      const position = pointBetween(from, to, 0.5);
      if (distanceM(from, to) >= MIDPOINT_EDGE_PX * metresPerPixel && boxHolds(box, position))
        midpoints.push({ kind: 'midpoint', corner: { ring, index }, position, selected: false });
    });
  });
  return [...handles, ...midpoints];
}

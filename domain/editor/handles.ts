import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { boxHolds, type Box } from '@/domain/geometry/box';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { pointBetween } from '@/domain/geometry/segment';
import type { Position } from '@/domain/schema/polygon';

import type { CornerIndex } from './paths';
import { cornersOfTool, pathsOf, type Tool } from './tool';

/** At most one corner in each square of this size gets a handle. Zooming in shows the rest. */
const CELL_PX = 32;
/** A shorter edge has no room for a midpoint between its two handles. */
const MIDPOINT_EDGE_PX = 110;

export interface Handle {
  readonly kind: 'handle' | 'midpoint';
  /** For a midpoint, the corner where its edge starts. */
  readonly corner: CornerIndex;
  readonly position: Position;
  readonly selected: boolean;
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
  const corners: { handle: Handle; cell: string; weight: number }[] = [];
  const midpoints: Handle[] = [];
  const isGrowing = cornersOfTool(tool)?.isGrowing(tool);

  pathsOf(tool).forEach((positions, ring) => {
    if (positions.length === 0) return;
    // Cells are counted from the path itself, so that panning never swaps one handle for another.
    const { toMetres } = localPlaneAt(positions[0]);
    const pixels = positions.map((position) => toMetres(position).map((m) => m / metresPerPixel));
    positions.forEach((position, index) => {
      const corner = { ring, index };
      const [[px, py], [x, y], [nx, ny]] = [-1, 0, 1].map(
        (step) => pixels[(index + step + pixels.length) % pixels.length],
      );
      const isSelected = selected?.ring === ring && selected.index === index;
      const bend = Math.abs((x - px) * (ny - y) - (y - py) * (nx - x));
      if (boxHolds(box, position))
        corners.push({
          handle: { kind: 'handle', corner, position, selected: isSelected },
          cell: `${ring} ${Math.floor(x / CELL_PX)} ${Math.floor(y / CELL_PX)}`,
          weight: isSelected ? Infinity : bend,
        });

      const isOpenEnd = isGrowing && index === positions.length - 1;
      const middle = pointBetween(position, positions[(index + 1) % positions.length], 0.5);
      if (!isOpenEnd && Math.hypot(nx - x, ny - y) >= MIDPOINT_EDGE_PX && boxHolds(box, middle))
        midpoints.push({ kind: 'midpoint', corner, position: middle, selected: false });
    });
  });

  const thinned = uniqBy(
    sortBy(corners, ({ weight }) => -weight),
    'cell',
  );
  return [...thinned.map(({ handle }) => handle), ...midpoints];
}

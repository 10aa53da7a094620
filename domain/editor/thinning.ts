import sortBy from 'lodash/sortBy';

import { localPlaneAt } from '@/domain/geometry/local-plane';
import { walkFrom, type Span } from '@/domain/geometry/span';
import type { Position } from '@/domain/schema/polygon';

import type { Path } from './paths';

/** Handles lie at least this far apart. Zooming in shows the rest. */
const SPACING_PX = 28;
/** In a narrow stand, the far side's handles can hide a long stretch. It does not all follow. */
const LONGEST_CARRY_PX = 3 * SPACING_PX;

export interface Thinned {
  /** The corners that get a handle, those that matter most to the shape first. */
  readonly shown: readonly number[];
  /** What a handle carries along: the hidden corners up to the next handle on either side. */
  spanOf(index: number): Span;
}

interface Options {
  readonly isOpen: boolean;
  readonly selectedIndex: number | undefined;
  readonly metresPerPixel: number;
}

/** Looks at the whole path, so that panning never swaps one handle for another. */
function chooseShown(path: Path, { isOpen, selectedIndex, metresPerPixel }: Options): number[] {
  const { toMetres } = localPlaneAt(path[0]);
  const places = path.map(
    (corner) => toMetres(corner).map((m) => m / metresPerPixel / SPACING_PX) as Position,
  );
  const weightOf = (index: number): number => {
    if (index === selectedIndex) return Infinity;
    if (isOpen && (index === 0 || index === path.length - 1)) return Number.MAX_VALUE;
    const [[px, py], [x, y], [nx, ny]] = [-1, 0, 1].map(
      (step) => places[(index + step + path.length) % path.length],
    );
    return Math.abs((x - px) * (ny - y) - (y - py) * (nx - x));
  };

  const takenByCell = new Map<string, Position[]>();
  const cellOf = (x: number, y: number): string => `${Math.floor(x)} ${Math.floor(y)}`;
  return sortBy([...path.keys()], (index) => -weightOf(index)).filter((index) => {
    const [x, y] = places[index];
    const taken = takenByCell.get(cellOf(x, y));
    if (taken?.some(([otherX, otherY]) => Math.hypot(otherX - x, otherY - y) < 1)) return false;
    for (const cell of [-1, 0, 1].flatMap((dx) => [-1, 0, 1].map((dy) => cellOf(x + dx, y + dy))))
      takenByCell.set(cell, [...(takenByCell.get(cell) ?? []), [x, y]]);
    return true;
  });
}

export function thin(path: Path, options: Options): Thinned {
  const shown = path.length > 0 ? chooseShown(path, options) : [];
  const isShown = new Set(shown);
  const reachM = (from: number, step: 1 | -1): number => {
    let [hiddenCount, lastM] = [0, 0];
    for (const { index, distanceM } of walkFrom(path, from, step, options.isOpen)) {
      lastM = distanceM;
      if (isShown.has(index) || distanceM > LONGEST_CARRY_PX * options.metresPerPixel) break;
      hiddenCount++;
    }
    return hiddenCount > 0 ? lastM : 0;
  };
  return { shown, spanOf: (index) => ({ beforeM: reachM(index, -1), afterM: reachM(index, 1) }) };
}

import { boxesMeet, boxOf, type Box } from '@/domain/geometry/box';
import { innerPoint } from '@/domain/geometry/inner-point';
import type { Position } from '@/domain/schema/polygon';
import type { SceneStand } from '@/types/map-scene.types';

import { standsOut } from './path-look';
import { projectionOf, type Pixel, type Viewport } from './viewport';

export const PILL = { height: 22, fontSize: 13, padding: 6, maxWidth: 140 } as const;
const LETTER_WIDTH = 8.5;
const GAP = 3;
/** Bounds both the clutter and the number of inner points worked out for one view. */
const MAX_LABELS = 100;

export interface StandLabel {
  readonly id: string;
  readonly text: string;
  readonly flagged: boolean;
  readonly isOfLine?: boolean;
  readonly position: Position;
  readonly pixel: Pixel;
}

export const widthOfPill = (text: string): number =>
  Math.min(PILL.maxWidth, text.length * LETTER_WIDTH + 2 * PILL.padding);

/** The numbers of the stands in view that have room for one, with none on top of another. */
export function placeLabels(stands: readonly SceneStand[], viewport: Viewport): StandLabel[] {
  const { toPixel } = projectionOf(viewport);
  const candidates = [];
  for (const stand of stands) {
    const box = boxOf(stand.geometry);
    if (!stand.label || !boxesMeet(box, viewport.box)) continue;
    const text = stand.flagged ? `! ${stand.label}` : stand.label;
    const width = widthOfPill(text);
    const [left, top] = toPixel([box[0], box[3]]);
    const [right, bottom] = toPixel([box[2], box[1]]);
    if (standsOut(stand) || (right - left > width && bottom - top > PILL.height))
      candidates.push({ stand, text, width, area: (right - left) * (bottom - top) });
  }
  const rank = ({ selected, flagged }: SceneStand): number => (selected ? 2 : flagged ? 1 : 0);
  candidates.sort((a, b) => rank(b.stand) - rank(a.stand) || b.area - a.area);

  const taken: Box[] = [];
  const labels: StandLabel[] = [];
  for (const { stand, text, width } of candidates.slice(0, MAX_LABELS)) {
    const position = innerPoint(stand.geometry);
    const [x, y] = toPixel(position);
    const [across, down] = [(width + GAP) / 2, (PILL.height + GAP) / 2];
    const room: Box = [x - across, y - down, x + across, y + down];
    if (!boxesMeet(room, [0, 0, viewport.width, viewport.height])) continue;
    if (taken.some((other) => boxesMeet(room, other))) continue;
    taken.push(room);
    labels.push({ id: stand.id, text, flagged: !!stand.flagged, position, pixel: [x, y] });
  }
  return labels;
}

import minBy from 'lodash/minBy';

import { boxesMeet, boxHolds, boxOf, type Box } from '@/domain/geometry/box';
import { edgesOf, reaches } from '@/domain/geometry/edges';
import { pointBetween } from '@/domain/geometry/segment';
import type { SceneLine } from '@/types/map-scene.types';

import { distance } from './place-points';
import { PILL, widthOfPill, type StandLabel } from './stand-labels';
import { projectionOf, type Pixel, type Viewport } from './viewport';

const PLACES_PER_EDGE = [0.5, 0.25, 0.75];
/** Just above the line, so that a level one is not hidden. */
const LIFT_PX = PILL.height + 1;

function roomOf(text: string, [x, y]: Pixel): Box {
  const [across, down] = [widthOfPill(text) / 2, PILL.height / 2];
  return [x - across, y - down, x + across, y + down];
}

/** Adds each line's label to the stand numbers, where it has room and near the top of the view. */
export function withLineLabels(
  numbers: readonly StandLabel[],
  lines: readonly SceneLine[],
  viewport: Viewport,
): StandLabel[] {
  const { toPixel, toPosition } = projectionOf(viewport);
  const labels = [...numbers];
  for (const { id, geometry, label: text } of lines) {
    const box = boxOf(geometry);
    if (!text || !boxesMeet(box, viewport.box)) continue;
    if (distance(toPixel([box[0], box[1]]), toPixel([box[2], box[3]])) < widthOfPill(text))
      continue;
    const taken = labels.map((other) => roomOf(other.text, other.pixel));
    const free = edgesOf(geometry.coordinates)
      .filter(({ from, to }) => reaches(from, to, viewport.box))
      .flatMap(({ from, to }) => PLACES_PER_EDGE.map((share) => pointBetween(from, to, share)))
      .filter((position) => boxHolds(viewport.box, position))
      .map(toPixel)
      .map(([x, y]): Pixel => [x, y - LIFT_PX])
      .filter((each) => !taken.some((other) => boxesMeet(other, roomOf(text, each))));
    const pixel = minBy(free, (each) => distance(each, [viewport.width / 2, viewport.height / 3]));
    if (pixel)
      labels.push({ id, text, flagged: false, isOfLine: true, pixel, position: toPosition(pixel) });
  }
  return labels;
}

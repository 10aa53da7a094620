import minBy from 'lodash/minBy';

import { boxesMeet, boxHolds, boxOf } from '@/domain/geometry/box';
import { edgesOf, reaches } from '@/domain/geometry/edges';
import { pointBetween } from '@/domain/geometry/segment';
import type { SceneLine } from '@/types/map-scene.types';

import { distance } from './place-points';
import { PILL, type StandLabel } from './stand-labels';
import { projectionOf, type Viewport } from './viewport';

/** A label keeps this far from the others, and takes no more of its line's view than this. */
const ROOM_PX = PILL.maxWidth / 2 + 20;
const PLACES_PER_EDGE = [0.5, 0.25, 0.75];

/** Adds each line's label to the stand numbers, on the line and near the middle of the view. */
export function withLineLabels(
  numbers: readonly StandLabel[],
  lines: readonly SceneLine[],
  viewport: Viewport,
): StandLabel[] {
  const { toPixel } = projectionOf(viewport);
  const labels = [...numbers];
  for (const { id, geometry, label: text } of lines) {
    const box = boxOf(geometry);
    if (!text || !boxesMeet(box, viewport.box)) continue;
    if (distance(toPixel([box[0], box[1]]), toPixel([box[2], box[3]])) < 2 * ROOM_PX) continue;
    const free = edgesOf(geometry.coordinates)
      .filter(({ from, to }) => reaches(from, to, viewport.box))
      .flatMap(({ from, to }) => PLACES_PER_EDGE.map((share) => pointBetween(from, to, share)))
      .filter((position) => boxHolds(viewport.box, position))
      .map((position) => ({ position, pixel: toPixel(position) }))
      .filter(({ pixel: [x, y] }) =>
        labels.every(
          ({ pixel }) => Math.abs(pixel[0] - x) > ROOM_PX || Math.abs(pixel[1] - y) > PILL.height,
        ),
      );
    const place = minBy(free, ({ pixel }) =>
      distance(pixel, [viewport.width / 2, viewport.height / 3]),
    );
    if (place) labels.push({ id, text, flagged: false, isOfLine: true, ...place });
  }
  return labels;
}

import minBy from 'lodash/minBy';

import type { ScenePoint } from '@/types/map-scene.types';

import { TOUCH_SIZE } from './point-look';
import { projectionOf, type Pixel, type Viewport } from './viewport';

/** The least distance from a handle or midpoint to one that is already shown. */
const SPACING = { handle: 24, midpoint: 26 };

export interface PlacedPoint {
  readonly point: ScenePoint;
  readonly pixel: Pixel;
}

export const distance = (a: Pixel, b: Pixel): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** The points in view, with crowded handles thinned out. The one being dragged always stays. */
export function placePoints(
  points: readonly ScenePoint[],
  viewport: Viewport,
  draggedId?: string,
): PlacedPoint[] {
  const { toPixel } = projectionOf(viewport);
  const rank = ({ id, selected, kind }: ScenePoint): number =>
    id === draggedId ? 0 : selected ? 1 : kind === 'midpoint' ? 3 : 2;
  const inView = ([x, y]: Pixel): boolean =>
    Math.min(x, y, viewport.width - x, viewport.height - y) > -TOUCH_SIZE;
  const grips: Pixel[] = [];
  return points
    .map((point) => ({ point, pixel: toPixel(point.position) }))
    .filter(({ point, pixel }) => point.id === draggedId || inView(pixel))
    .sort((a, b) => rank(a.point) - rank(b.point))
    .filter(({ point: { kind }, pixel }) => {
      if (kind !== 'handle' && kind !== 'midpoint') return true;
      if (grips.some((other) => distance(pixel, other) < SPACING[kind])) return false;
      grips.push(pixel);
      return true;
    });
}

/** Touch areas overlap, so a touch goes to the nearest point that can use it, or the top one. */
export function pointAt(
  placed: readonly PlacedPoint[],
  pixel: Pixel,
  ability: 'tappable' | 'draggable',
): PlacedPoint | undefined {
  const away = (each: PlacedPoint): number => distance(each.pixel, pixel);
  return minBy(
    placed.filter((each) => each.point[ability] && away(each) <= TOUCH_SIZE / 2).reverse(),
    away,
  );
}

import clamp from 'lodash/clamp';

import { projectionOf } from '@/components/Map/scene/viewport';
import type { Box } from '@/domain/geometry/box';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import type { Position } from '@/domain/schema/polygon';
import type { Camera, CameraTarget, Padding } from '@/types/map-scene.types';

/** A gap narrower than this shows nothing worth moving the map for. */
const LEAST_ROOM = 40;
/** Work on a stand needs some ground around it. */
const MARGIN_SHARES = { fit: 0.03, reveal: 0.03, closeIn: 0.08 } as const;

/** The map's size, and how much of it panels cover. */
export interface Frame {
  readonly width: number;
  readonly height: number;
  readonly padding: Required<Padding>;
  /** The user looks at the middle of what this leaves: the crosshair, or the map beside the sheet. */
  readonly sight: { readonly bottom: number; readonly left: number };
}

export interface Focus {
  readonly box: Box;
  /**
   * `fit` fills the uncovered part of the map with the box. `closeIn` does too, unless the user
   * has zoomed in closer still. `reveal` moves no more than it takes to uncover the box.
   */
  readonly manner: 'fit' | 'closeIn' | 'reveal';
}

/** The ground that the user is looking at. */
export function sightedIn({ width, height, sight }: Frame, { box }: Camera): Position {
  const { toPosition } = projectionOf({ width, height, box });
  return toPosition([(width + sight.left) / 2, (height - sight.bottom) / 2]);
}

/** The least move that puts one span inside the other, whichever is longer. */
function shift([from, to]: Position, [roomFrom, roomTo]: Position): number {
  const [a, b] = [from - roomFrom, to - roomTo];
  return clamp(0, Math.min(a, b), Math.max(a, b));
}

/** Where the camera should go from `camera`, or undefined if it can stay. */
export function cameraTargetFor(
  { box, manner }: Focus,
  { width, height, padding }: Frame,
  camera: Camera | undefined,
): CameraTarget | undefined {
  const roomWidth = width - padding.left - padding.right;
  const roomHeight = height - padding.top - padding.bottom;
  if (Math.min(roomWidth, roomHeight) < LEAST_ROOM) return undefined;

  const [marginX, marginY] = [roomWidth, roomHeight].map((room) => room * MARGIN_SHARES[manner]);
  const inner = {
    left: padding.left + marginX,
    right: padding.right + marginX,
    top: padding.top + marginY,
    bottom: padding.bottom + marginY,
  };
  if (manner === 'fit' || !camera) return { box, padding: inner };

  // In pixels east and north of the map's centre.
  const plane = localPlaneAt(camera.centre);
  const { metresPerPixel } = camera;
  const [west, south, east, north] = [
    ...plane.toMetres([box[0], box[1]]),
    ...plane.toMetres([box[2], box[3]]),
  ].map((metres) => metres / metresPerPixel);
  const fills = (across: number, up: number): boolean => east - west > across || north - south > up;
  const zoomedIn = fills(width, height);
  if (!zoomedIn && (manner === 'closeIn' || fills(roomWidth, roomHeight)))
    return { box, padding: inner };

  const x = shift([west, east], [padding.left - width / 2, width / 2 - padding.right]);
  const y = shift([south, north], [padding.bottom - height / 2, height / 2 - padding.top]);
  if (x === 0 && y === 0) return undefined;
  return { centre: plane.toDegrees([x * metresPerPixel, y * metresPerPixel]), metresPerPixel };
}

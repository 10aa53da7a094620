import isEqual from 'lodash/isEqual';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import { projectionOf } from '@/components/Map/scene/viewport';
import type { Box } from '@/domain/geometry/box';
import type { Position } from '@/domain/schema/polygon';
import type { Camera, CameraTarget } from '@/types/map-scene.types';

import { cameraTargetFor, sightedIn, type Focus, type Frame } from './camera-target';

export interface CameraControl {
  /** Keeps the focus in view while panels come and go, until the user takes over. */
  show(focus: Focus): void;
  isShowing(box: Box): boolean;
  /** The user has started to work, so the map must hold still. */
  release(): void;
  /** The ground under the crosshair, or in the middle of the map that the sheet leaves. */
  sighted(): Position | undefined;
  /** Puts a position there. */
  goTo(centre: Position, metresPerPixel?: number): void;
  zoom(metresPerPixel: number): void;
  onFrame(frame: Frame): void;
  onCamera(camera: Camera): void;
}

export interface MapCamera {
  readonly target: CameraTarget;
  readonly camera: Camera | undefined;
  readonly control: CameraControl;
}

interface Tracked {
  frame?: Frame;
  camera?: Camera;
  /** `from` is the camera when the focus was set, so that re-aiming never adds up. */
  following?: { readonly focus: Focus; readonly from?: Camera };
  /** The next report of the camera is of a move that was asked for here. */
  moving?: boolean;
}

const PIXEL_IN_DEGREES_PER_METRE = 1e-5;

const aspectOf = ({ box }: Camera): number =>
  projectionOf({ box, width: 1, height: 1 }).toPixel([box[2], box[1]])[1];

const isResized = (before: Camera, after: Camera): boolean =>
  Math.abs(aspectOf(after) / aspectOf(before) - 1) > 0.01;

/** A map that is shown again reports its camera too, give or take a pixel. */
function hasMoved(before: Camera, after: Camera): boolean {
  const slack = 4 * after.metresPerPixel * PIXEL_IN_DEGREES_PER_METRE;
  return (
    Math.abs(after.metresPerPixel / before.metresPerPixel - 1) > 0.01 ||
    after.centre.some((degrees, axis) => Math.abs(degrees - before.centre[axis]) > slack)
  );
}

export function useMapCamera(firstBox: Box): MapCamera {
  const [target, setTarget] = useState<CameraTarget>({ box: firstBox });
  const [camera, setCamera] = useState<Camera>();
  const tracked = useRef<Tracked>({
    following: { focus: { box: firstBox, manner: 'fit' } },
  });
  useLayoutEffect(() => void (tracked.current.moving = true), [target]);

  const control = useMemo((): CameraControl => {
    function aim(): void {
      const { following, frame, camera } = tracked.current;
      if (!following || !frame) return;
      const { focus, from } = following;
      // A panel that is still settling may have moved the camera for nothing.
      const back = from &&
        from !== camera && { centre: from.centre, metresPerPixel: from.metresPerPixel };
      const next = cameraTargetFor(focus, frame, from) ?? back;
      if (next) setTarget(next);
    }
    function release(): void {
      tracked.current.following = undefined;
    }
    function sighted(): Position | undefined {
      const { frame, camera } = tracked.current;
      return frame && camera && sightedIn(frame, camera);
    }
    function goTo(centre: Position, metresPerPixel?: number): void {
      release();
      setTarget({ centre, metresPerPixel, padding: tracked.current.frame?.sight });
    }
    return {
      show(focus) {
        tracked.current.following = { focus, from: tracked.current.camera };
        aim();
      },
      isShowing: (box) => tracked.current.following?.focus.box === box,
      release,
      sighted,
      goTo,
      zoom(metresPerPixel) {
        const centre = sighted();
        if (centre) goTo(centre, metresPerPixel);
      },
      onFrame(frame) {
        if (isEqual(frame, tracked.current.frame)) return;
        tracked.current.frame = frame;
        aim();
      },
      onCamera(next) {
        const { camera: before, frame, moving } = tracked.current;
        tracked.current.camera = next;
        setCamera(next);
        // Neither the user's move nor the one asked for, which may have been aimed at the old size.
        if (before && isResized(before, next)) return aim();
        tracked.current.moving = false;
        if (frame && !moving && before && hasMoved(before, next)) release();
      },
    };
  }, []);

  return { target, camera, control };
}

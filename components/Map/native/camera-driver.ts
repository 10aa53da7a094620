import type MapView from 'react-native-maps';

import {
  cameraOf,
  projectionOf,
  viewportFor,
  type Pixel,
  type Size,
  type Viewport,
} from '@/components/Map/scene/viewport';
import type { Box } from '@/domain/geometry/box';
import type { CameraTarget } from '@/types/map-scene.types';

import { regionOf } from './lat-lng';

/** A command that changes nothing gets no answer. */
const PATIENCE_MS = 1000;
const MAX_COMMANDS = 3;

/** The north-west and south-east corners of a part of the view, as shares of its size. */
type Frame = readonly [Pixel, Pixel];
const WHOLE_VIEW: Frame = [
  [0, 0],
  [1, 1],
];

function frameOf([west, south, east, north]: Box, view: Viewport): Frame {
  const { toPixel } = projectionOf(view);
  const shares = ([x, y]: Pixel): Pixel => [x / view.width, y / view.height];
  return [shares(toPixel([west, north])), shares(toPixel([east, south]))];
}

function boxIn(frame: Frame, view: Viewport): Box {
  const { toPosition } = projectionOf(view);
  const [[west, north], [east, south]] = frame.map(([x, y]) =>
    toPosition([x * view.width, y * view.height]),
  );
  return [west, south, east, north];
}

/** How far a frame's worst edge lies from the view's own, as a share of the view. */
function misfitOf([[left, top], [right, bottom]]: Frame): number {
  return Math.max(...[left, top, right - 1, bottom - 1].map(Math.abs));
}

const isShowing = (shown: Viewport, wanted: Viewport): boolean =>
  misfitOf(frameOf(wanted.box, shown)) < 1 / Math.max(shown.width, shown.height);

/** No safe area takes more than this from an edge; a larger misfit is the map's zoom limit. */
const MAX_INSET = 0.25;

interface Listener {
  readonly onMove: () => void;
  readonly onRest: (viewport: Viewport) => void;
}

/**
 * Steers a native map, one step at a time. Commands reach the map later than measurements do, so
 * each is followed to its end before the map is asked what it shows.
 */
export class CameraDriver {
  private map: MapView | null = null;
  private size?: Size;
  private shown?: Viewport;
  /** Kept until it has been reached. */
  private target?: CameraTarget;
  /** MapKit fits a region inside the safe area. This is where the last one came to lie. */
  private frame = WHOLE_VIEW;
  private starts = 0;
  private onCompletion?: () => void;
  private isReady = false;
  private isMoving = false;
  private isStale = false;
  private isRunning = false;

  constructor(private readonly listener: Listener) {}

  /** A new native view starts anywhere, and is sent to where the last one was. */
  readonly attach = (map: MapView | null): void => {
    this.map = map;
    this.isReady = false;
    if (this.shown) {
      const { centre, metresPerPixel } = cameraOf(this.shown);
      this.target ??= { centre, metresPerPixel };
    }
    this.onCompletion?.();
  };

  aim(target: CameraTarget): void {
    this.target = target;
    void this.update();
  }

  resize({ width, height }: Size): void {
    this.size = width > 0 && height > 0 ? { width, height } : undefined;
    void this.update();
  }

  readonly onReady = (): void => {
    this.isReady = true;
    this.onComplete();
  };

  readonly onStart = (): void => {
    this.starts += 1;
    this.isMoving = true;
    this.listener.onMove();
  };

  readonly onComplete = (): void => {
    this.isMoving = false;
    this.onCompletion?.();
    void this.update();
  };

  private async update(): Promise<void> {
    this.isStale = true;
    if (this.isRunning) return;
    this.isRunning = true;
    while (this.isStale && this.isReady && this.map && this.size) {
      this.isStale = false;
      // If the native view goes away, its successor takes over when it is ready.
      await this.settle(this.map, this.size).catch(() => undefined);
    }
    this.isRunning = false;
  }

  private async settle(map: MapView, size: Size): Promise<void> {
    const { target } = this;
    let measured = await this.measure(map, size);
    if (target) measured = await this.reach(map, viewportFor(target, size, this.shown), measured);
    if (this.target === target && this.size === size) this.target = undefined;
    this.shown = measured;
    if (!this.isStale && !this.isMoving) this.listener.onRest(measured);
  }

  private async reach(map: MapView, wanted: Viewport, from: Viewport): Promise<Viewport> {
    let measured = from;
    for (let sent = 0; sent < MAX_COMMANDS && !isShowing(measured, wanted); sent++) {
      const box = boxIn(this.frame, wanted);
      const hasMoved = await this.send(map, box);
      const { starts } = this;
      measured = await this.measure(map, wanted);
      const frame = frameOf(box, measured);
      const hasUserTakenOver = this.starts !== starts;
      if (!hasMoved || hasUserTakenOver || misfitOf(frame) > MAX_INSET) break;
      this.frame = frame;
    }
    return measured;
  }

  /** Resolves to whether the map went. A move that had begun earlier is not the answer. */
  private send(map: MapView, box: Box): Promise<boolean> {
    const { starts } = this;
    return new Promise((resolve) => {
      const finish = (hasMoved: boolean): void => {
        clearTimeout(timer);
        this.onCompletion = undefined;
        this.isMoving = false;
        resolve(hasMoved);
      };
      const timer = setTimeout(() => finish(false), PATIENCE_MS);
      this.onCompletion = () => (this.starts > starts || this.map !== map) && finish(true);
      map.animateToRegion(regionOf(box), 0);
    });
  }

  /** The region that the map reports is padded, so it is asked what lies at its corners. */
  private async measure(map: MapView, { width, height }: Size): Promise<Viewport> {
    const [first, last] = await Promise.all([
      map.coordinateForPoint({ x: 0, y: 0 }),
      map.coordinateForPoint({ x: width, y: height }),
    ]);
    if (this.map !== map) throw new Error('The map was replaced');
    return { width, height, box: [first.longitude, last.latitude, last.longitude, first.latitude] };
  }
}

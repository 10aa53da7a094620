import type { Box } from '@/domain/geometry/box';
import type { Polygon, Position } from '@/domain/schema/polygon';

export interface SceneStand {
  readonly id: string;
  /** The same object for as long as the outline is unchanged, so engines can compare by identity. */
  readonly geometry: Polygon;
  readonly label: string;
  /** As #RRGGBB. */
  readonly color: string;
  readonly selected: boolean;
}

/** A new object moves the camera; the same one leaves it where the user put it. */
export interface CameraTarget {
  readonly box: Box;
}

export interface MapEngineProps {
  readonly stands: readonly SceneStand[];
  readonly target: CameraTarget;
  readonly onTap: (position: Position) => void;
}

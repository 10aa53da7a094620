import type { Box } from '@/domain/geometry/box';
import type { LineString } from '@/domain/schema/plan-line';
import type { Polygon, Position } from '@/domain/schema/polygon';

export interface SceneStand {
  readonly id: string;
  /** The same object for as long as the outline is unchanged, so engines can compare by identity. */
  readonly geometry: Polygon;
  readonly label: string;
  /** As #RRGGBB. The colour for no treatment is drawn as a light tint in a grey outline. */
  readonly color: string;
  readonly selected: boolean;
  /** In conflict: a dashed red outline, and "!" before its number. */
  readonly flagged?: boolean;
}

/** Drawn over the stands, in the look of its kind. */
export interface SceneLine {
  readonly id: string;
  readonly kind: string;
  readonly geometry: LineString;
  readonly label?: string;
}

interface ShapeBase {
  readonly id: string;
  /** As #RRGGBB. */
  readonly color: string;
  readonly dashed?: boolean;
}

/** Drawn over the stands, and never tapped. Whatever changes with every drag frame goes here. */
export type SceneShape = ShapeBase &
  (
    | { readonly kind: 'polygon'; readonly rings: readonly (readonly Position[])[] }
    | { readonly kind: 'line'; readonly positions: readonly Position[] }
    | { readonly kind: 'circle'; readonly centre: Position; readonly radiusM: number }
  );

interface PointBase {
  /** Must stay the same while the point is dragged. */
  readonly id: string;
  readonly position: Position;
  /** For screen readers. */
  readonly name?: string;
  /** A tap reports `onPointTap` instead of `onTap`. */
  readonly tappable?: boolean;
  /** Handles and midpoints drag at once; a disc is lifted by holding it. */
  readonly draggable?: boolean;
  readonly selected?: boolean;
}

/**
 * Engines leave out points that are out of view, and handles and midpoints that would lie on top
 * of one another (earlier and selected ones win), so a scene may hold every corner of an outline.
 */
export type ScenePoint = PointBase &
  (
    | { readonly kind: 'handle' | 'midpoint' | 'myPosition' | 'problem' }
    | {
        readonly kind: 'disc';
        /** A complete, round SVG picture. */
        readonly svg: string;
        /** Clockwise. */
        readonly rotationDeg?: number;
        readonly label?: string;
      }
  );

export interface TileLayer {
  /** A layer whose tiles have changed needs a new id. */
  readonly id: string;
  readonly bbox: Box;
  readonly minZoom: number;
  /** The deepest stored zoom; its tiles are enlarged beyond it. */
  readonly maxZoom: number;
  readonly attribution: string;
  /** Lies over the layers that are not, however deep they go. */
  readonly isOnTop?: boolean;
  /** A photo. While one is shown, lines are light with a dark edge, and fills are faint. */
  readonly isDark?: boolean;
  /** On phones: the folder (a path or file URI) of its `z/x/y` files, which have no ending. */
  readonly directory?: string;
}

/** Gives an image URL (`data:`, or in a browser `blob:`, which the engine revokes), or null. */
export type ReadTile = (layerId: string, z: number, x: number, y: number) => Promise<string | null>;

/** The parts of the map, in points, that something else covers. */
export interface Padding {
  readonly top?: number;
  readonly right?: number;
  readonly bottom?: number;
  readonly left?: number;
}

/** A new object moves the camera; the same one leaves it where the user put it. */
export type CameraTarget = { readonly padding?: Padding } & (
  | { readonly box: Box }
  /** Without a scale, the present one is kept. */
  | { readonly centre: Position; readonly metresPerPixel?: number }
);

/** The whole map view, whatever covers it. */
export interface Camera {
  readonly centre: Position;
  readonly box: Box;
  readonly metresPerPixel: number;
}

export interface PointDrag {
  readonly id: string;
  readonly position: Position;
  /** One `start` (where the point lay), any number of `move`, and always one `end`. */
  readonly phase: 'start' | 'move' | 'end';
}

/** Lists are compared item by item, so keeping a list's identity only saves that comparison. */
export interface MapEngineProps {
  readonly stands: readonly SceneStand[];
  /** The same list for as long as no line changes, since a new one is sent to Android's page whole. */
  readonly lines?: readonly SceneLine[];
  readonly shapes?: readonly SceneShape[];
  readonly points?: readonly ScenePoint[];
  readonly tileLayers?: readonly TileLayer[];
  readonly readTile?: ReadTile;
  readonly target: CameraTarget;
  /** Inside something that scrolls: one finger and the wheel are left to it. Read at mount. */
  readonly embedded?: boolean;
  readonly onTap: (position: Position) => void;
  readonly onPointTap?: (id: string) => void;
  readonly onDrag?: (drag: PointDrag) => void;
  /** Called when the camera has come to rest. */
  readonly onCamera?: (camera: Camera) => void;
}

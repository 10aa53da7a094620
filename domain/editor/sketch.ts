import type { PiecesById } from '@/domain/geometry/give-way';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import type { LineKind } from '@/domain/schema/plan-line';
import type { Polygon } from '@/domain/schema/polygon';

import type { Path } from './paths';

/** A stand as it would be saved. */
export interface SketchedStand {
  readonly outline: Polygon;
  /** Undefined for a new stand. */
  readonly standId?: string;
  /** The saved stand that a new one is cut off from. */
  readonly fromId?: string;
}

/** What a tool shows of its work. */
export interface Sketch {
  /** The first is selected after a save. */
  readonly results: readonly SketchedStand[];
  /** The stand whose figures a new first result starts with. */
  readonly sourceId?: string;
  /** Outlines without a fill: neighbours that move with it, and ground that is left out. */
  readonly dashed?: readonly Polygon[];
  /** Outlines that the map shows in place of the saved ones. */
  readonly replaced?: OutlinesById;
  readonly line?: Path;
  /** Set when the line itself is what would be saved. */
  readonly lineKind?: LineKind;
}

export const NO_SKETCH: Sketch = { results: [] };

/** Each stand keeps its largest piece, and the others become new stands. */
export function sketchPieces(pieces: PiecesById): SketchedStand[] {
  return Object.entries(pieces).flatMap(([standId, outlines]) =>
    outlines.map((outline, index) =>
      index === 0 ? { standId, outline } : { fromId: standId, outline },
    ),
  );
}

import { mergePolygons } from '@/domain/geometry/merge-polygons';
import { splitPolygon } from '@/domain/geometry/split-polygon';
import type { Polygon } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

import { FEWEST_RING_CORNERS, polygonThrough } from './paths';
import type { Path, Tool } from './tool';

/** What a tool shows of its work. */
export interface Sketch {
  /** The stand as it would be saved, or for a split its two parts, the larger first. */
  readonly results: readonly Polygon[];
  /** Neighbours that move with it. */
  readonly neighbours?: readonly Polygon[];
  readonly line?: Path;
}

export const NO_SKETCH: Sketch = { results: [] };

/** Without its stands, a split shows only its line, which is quick enough for a drag. */
export function sketchOf(tool: Tool, [stand, other]: readonly Stand[] = []): Sketch {
  switch (tool.kind) {
    case 'draw':
      return tool.paths[0].length >= FEWEST_RING_CORNERS
        ? { results: [polygonThrough(tool.paths)] }
        : { results: [], line: tool.paths[0] };
    case 'reshape': {
      const { [tool.standId]: own, ...neighbours } = tool.outlines;
      return { results: [own], neighbours: Object.values(neighbours) };
    }
    case 'split': {
      const split = stand && splitPolygon(stand.geometry, tool.line);
      return { results: split?.type === 'parts' ? split.parts : [], line: tool.line };
    }
    case 'merge': {
      const merged = other && mergePolygons(stand.geometry, other.geometry);
      return { results: merged ? [merged] : [] };
    }
    default:
      return NO_SKETCH;
  }
}

import { drawStand } from '@/domain/commands/draw-stand';
import { freeCorners, reduceCorners } from '@/domain/editor/corners';
import { overlappingIds, type Editor } from '@/domain/editor/editor';
import {
  FEWEST_RING_CORNERS,
  pathsOfPolygon,
  polygonThrough,
  type Path,
} from '@/domain/editor/paths';
import type { ToolModule } from '@/domain/editor/tool-module';
import { trimOutline } from '@/domain/editor/trim-outline';
import type { Polygon } from '@/domain/schema/polygon';

export interface DrawTool {
  readonly kind: 'draw';
  /** The outline, then any holes that trimming made. */
  readonly paths: readonly Path[];
  /** A trimmed outline has no last corner to go on from. */
  readonly trimmed: boolean;
}

const corners = freeCorners<DrawTool>({
  shape: 'outline',
  paths: (tool) => tool.paths,
  withPaths: (tool, paths) => ({ ...tool, paths }),
  isGrowing: (tool) => !tool.trimmed,
});

const hasWork = ({ paths }: DrawTool): boolean => paths[0].length > 0;

export const draw = {
  icon: 'pencil-outline',
  group: 'outlines',
  corners,
  hasWork,
  start: (): DrawTool => ({ kind: 'draw', paths: [[]], trimmed: false }),
  standIds: () => [],
  reduce(editor, event, records): Editor {
    if (event.type !== 'remedy') return reduceCorners(corners, editor, event, records);
    const { tool } = editor;
    const withOutline = (left: Polygon): DrawTool => ({
      ...tool,
      paths: pathsOfPolygon(left),
      trimmed: true,
    });
    return trimOutline(editor, { outline: polygonThrough(tool.paths), withOutline }, records);
  },
  remedies: ({ refusal }) => (overlappingIds(refusal).length > 0 ? ['trim'] : []),
  sketch: ({ paths }) =>
    paths[0].length >= FEWEST_RING_CORNERS
      ? { results: [{ outline: polygonThrough(paths) }] }
      : { results: [], line: paths[0] },
  command: (tool) => (hasWork(tool) ? drawStand(polygonThrough(tool.paths)) : undefined),
} as const satisfies ToolModule<DrawTool>;

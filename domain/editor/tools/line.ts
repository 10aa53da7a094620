import { addLine, editLine } from '@/domain/commands/edit-line';
import { freeCorners, reduceCorners } from '@/domain/editor/corners';
import type { Editor } from '@/domain/editor/editor';
import { FEWEST_RING_CORNERS, type Path } from '@/domain/editor/paths';
import type { ToolModule } from '@/domain/editor/tool-module';
import { isClosed, lineThrough } from '@/domain/geometry/line';
import { ringThrough, withoutRepeats } from '@/domain/geometry/ring';
import type { LineKind, PlanLine } from '@/domain/schema/plan-line';

export interface LineTool {
  readonly kind: 'line';
  readonly lineKind: LineKind;
  readonly path: Path;
  readonly isClosed: boolean;
  /** The saved line whose corners are being changed. */
  readonly lineId?: string;
  readonly edited: boolean;
}

const corners = freeCorners<LineTool>({
  closes: (tool) => tool.isClosed,
  paths: (tool) => [tool.path],
  withPaths: (tool, [path]) => ({ ...tool, path, edited: true }),
  isGrowing: (tool) => !(tool.lineId && tool.isClosed && tool.path.length >= FEWEST_RING_CORNERS),
  lineId: (tool) => tool.lineId,
});

/** The positions of the line as it would be saved. */
function courseOf({ path, isClosed: closes }: LineTool): Path {
  return withoutRepeats(closes && path.length >= FEWEST_RING_CORNERS ? ringThrough(path) : path);
}

export function openLine({ id, kind, geometry: { coordinates } }: PlanLine): LineTool {
  const closes = isClosed(coordinates);
  const path = closes ? coordinates.slice(0, -1) : coordinates;
  return { kind: 'line', lineKind: kind, path, isClosed: closes, lineId: id, edited: false };
}

/** A property boundary goes all the way round unless the planner says otherwise. */
export function withLineKind(tool: LineTool, lineKind: LineKind): LineTool {
  return { ...tool, lineKind, isClosed: lineKind === 'propertyBoundary' };
}

export const line = {
  icon: 'git-commit-outline',
  group: 'marks',
  corners,
  start: (): LineTool => ({
    kind: 'line',
    lineKind: 'road',
    path: [],
    isClosed: false,
    edited: false,
  }),
  hasWork: ({ edited, path }) => edited && path.length > 0,
  standIds: () => [],
  reduce: (editor, event, records): Editor => reduceCorners(corners, editor, event, records),
  sketch: (tool) => ({ results: [], line: courseOf(tool), lineKind: tool.lineKind }),
  command(tool) {
    const geometry = lineThrough(courseOf(tool));
    if (!tool.edited || geometry.coordinates.length < 2) return undefined;
    return tool.lineId
      ? editLine(tool.lineId, { geometry })
      : addLine({ kind: tool.lineKind, geometry });
  },
} as const satisfies ToolModule<LineTool>;

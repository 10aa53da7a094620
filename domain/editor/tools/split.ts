import { splitStand } from '@/domain/commands/split-stand';
import { freeCorners } from '@/domain/editor/corners';
import type { Editor } from '@/domain/editor/editor';
import type { Path } from '@/domain/editor/paths';
import { listLineRemedies, reduceBorderLine } from '@/domain/editor/repair-line';
import { sketchPieces, type Sketch } from '@/domain/editor/sketch';
import type { ToolModule } from '@/domain/editor/tool-module';
import { splitPolygon } from '@/domain/geometry/split-polygon';

export interface SplitTool {
  readonly kind: 'split';
  readonly standId: string;
  readonly line: Path;
}

const corners = freeCorners<SplitTool>({
  closes: () => false,
  paths: (tool) => [tool.line],
  withPaths: (tool, [line]) => ({ ...tool, line }),
  isGrowing: () => true,
});

export const split = {
  icon: 'cut-outline',
  group: 'borders',
  corners,
  start: (stand): SplitTool | undefined => stand && { kind: 'split', standId: stand.id, line: [] },
  hasWork: ({ line }) => line.length > 0,
  standIds: ({ standId }) => [standId],
  remedies: listLineRemedies,
  reduce: (editor, event, records): Editor => reduceBorderLine(corners, editor, event, records),
  sketch({ standId, line }, stands): Sketch {
    const stand = stands.find(({ id }) => id === standId);
    const cut = stand && splitPolygon(stand.geometry, line);
    if (cut?.type !== 'parts') return { results: [], line };
    return { results: sketchPieces({ [standId]: cut.parts }), line: cut.line };
  },
  command: ({ standId, line }) => (line.length > 0 ? splitStand(standId, line) : undefined),
} as const satisfies ToolModule<SplitTool>;

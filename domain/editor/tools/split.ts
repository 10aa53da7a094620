import { splitStand } from '@/domain/commands/split-stand';
import { drawsBorderLine } from '@/domain/editor/border-line';
import type { Path } from '@/domain/editor/paths';
import { sketchPieces, type Sketch } from '@/domain/editor/sketch';
import type { ToolModule } from '@/domain/editor/tool-module';
import { splitPolygon } from '@/domain/geometry/split-polygon';

export interface SplitTool {
  readonly kind: 'split';
  readonly standId: string;
  readonly line: Path;
}

export const split = {
  ...drawsBorderLine<SplitTool>(),
  icon: 'cut-outline',
  group: 'borders',
  start: (stand): SplitTool | undefined => stand && { kind: 'split', standId: stand.id, line: [] },
  sketch({ standId, line }, stands): Sketch {
    const stand = stands.find(({ id }) => id === standId);
    const cut = stand && splitPolygon(stand.geometry, line);
    if (cut?.type !== 'parts') return { results: [], line };
    return { results: sketchPieces({ [standId]: cut.parts }), line: cut.line };
  },
  command: ({ standId, line }) => (line.length > 0 ? splitStand(standId, line) : undefined),
} as const satisfies ToolModule<SplitTool>;

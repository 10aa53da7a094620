import { redrawBorder } from '@/domain/commands/redraw-border';
import { outlinesById } from '@/domain/commands/move-ground';
import { freeCorners } from '@/domain/editor/corners';
import type { Editor } from '@/domain/editor/editor';
import type { Path } from '@/domain/editor/paths';
import { listLineRemedies, reduceBorderLine } from '@/domain/editor/repair-line';
import { sketchPieces, type Sketch } from '@/domain/editor/sketch';
import type { ToolModule } from '@/domain/editor/tool-module';
import { redrawStretch } from '@/domain/geometry/redraw';

export interface RedrawTool {
  readonly kind: 'redraw';
  readonly standId: string;
  readonly line: Path;
}

const corners = freeCorners<RedrawTool>({
  closes: () => false,
  paths: (tool) => [tool.line],
  withPaths: (tool, [line]) => ({ ...tool, line }),
  isGrowing: () => true,
  // The line runs close beside the border that it replaces, and its ends get there by themselves.
  snapShare: 0.25,
});

export const redraw = {
  icon: 'analytics-outline',
  group: 'borders',
  corners,
  start: (stand): RedrawTool | undefined =>
    stand && { kind: 'redraw', standId: stand.id, line: [] },
  hasWork: ({ line }) => line.length > 0,
  standIds: ({ standId }) => [standId],
  remedies: listLineRemedies,
  reduce: (editor, event, records): Editor => reduceBorderLine(corners, editor, event, records),
  sketch({ standId, line }, stands): Sketch {
    const outlines = outlinesById(stands);
    const redrawn = outlines[standId] && redrawStretch(standId, line, outlines);
    return redrawn?.type === 'redrawn'
      ? { results: sketchPieces(redrawn.pieces), line: redrawn.line }
      : { results: [], line };
  },
  command: ({ standId, line }) => (line.length > 0 ? redrawBorder(standId, line) : undefined),
} as const satisfies ToolModule<RedrawTool>;

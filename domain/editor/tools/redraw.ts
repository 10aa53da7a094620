import { redrawBorder } from '@/domain/commands/redraw-border';
import { outlinesById } from '@/domain/commands/move-ground';
import { drawsBorderLine } from '@/domain/editor/border-line';
import type { Path } from '@/domain/editor/paths';
import { sketchPieces, type Sketch } from '@/domain/editor/sketch';
import type { ToolModule } from '@/domain/editor/tool-module';
import { redrawStretch } from '@/domain/geometry/redraw';

export interface RedrawTool {
  readonly kind: 'redraw';
  readonly standId: string;
  readonly line: Path;
}

export const redraw = {
  // The line runs close beside the border that it replaces, and its ends get there by themselves.
  ...drawsBorderLine<RedrawTool>(0.25),
  icon: 'analytics-outline',
  group: 'borders',
  start: (stand): RedrawTool | undefined =>
    stand && { kind: 'redraw', standId: stand.id, line: [] },
  sketch({ standId, line }, stands): Sketch {
    const outlines = outlinesById(stands);
    const redrawn = outlines[standId] && redrawStretch(standId, line, outlines);
    return redrawn?.type === 'redrawn'
      ? { results: sketchPieces(redrawn.pieces), line: redrawn.line }
      : { results: [], line };
  },
  command: ({ standId, line }) => (line.length > 0 ? redrawBorder(standId, line) : undefined),
} as const satisfies ToolModule<RedrawTool>;

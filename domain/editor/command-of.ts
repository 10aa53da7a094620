import type { Command } from '@/domain/commands/command';
import { drawStand } from '@/domain/commands/draw-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { splitStand } from '@/domain/commands/split-stand';

import type { ToolRefusal } from './editor';
import { polygonThrough } from './paths';
import { hasWork, type Tool } from './tool';

/** What saving the tool's work does; undefined while there is nothing to save. */
export function commandOf(tool: Tool): Command<ToolRefusal> | undefined {
  if (tool.kind === 'merge' && tool.otherId)
    return mergeStands(tool.keptId, tool.keptId === tool.standId ? tool.otherId : tool.standId);
  if (!hasWork(tool)) return undefined;
  switch (tool.kind) {
    case 'draw':
      return drawStand(polygonThrough(tool.paths));
    case 'reshape':
      return reshapeStands(tool.outlines);
    case 'split':
      return splitStand(tool.standId, tool.line);
    default:
      return undefined;
  }
}

import { withoutLoops } from '@/domain/geometry/untangle';

import { freeCorners, reduceCorners } from './corners';
import { withStep } from './editor';
import type { ToolOf } from './tool';
import type { ToolModule } from './tool-module';

/** The tools whose line becomes a border of their stand, and so must not cross itself. */
type BorderTool = ToolOf<'redraw' | 'split' | 'workPart'>;

type Shared = 'corners' | 'hasWork' | 'standIds' | 'remedies' | 'reduce';

/** The part of a module that they have in common. */
export function drawsBorderLine<T extends BorderTool>(
  snapShare?: number,
): Required<Pick<ToolModule<T>, Shared>> {
  const corners = freeCorners<T>({
    closes: () => false,
    paths: (tool) => [tool.line],
    withPaths: (tool, [line]) => ({ ...tool, line }),
    isGrowing: () => true,
    snapShare,
  });
  return {
    corners,
    hasWork: ({ line }) => line.length > 0,
    standIds: ({ standId }) => [standId],
    remedies: ({ refusal }) =>
      refusal && 'reason' in refusal && refusal.reason === 'crossesItself' ? ['repair'] : [],
    // The repair is a step to look at and undo, since a wide loop may have been meant.
    reduce: (editor, event, records) =>
      event.type === 'remedy'
        ? withStep(editor, { ...editor.tool, line: withoutLoops(editor.tool.line) })
        : reduceCorners(corners, editor, event, records),
  };
}

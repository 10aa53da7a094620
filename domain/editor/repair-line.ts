import { withoutLoops } from '@/domain/geometry/untangle';
import type { PlanRecords } from '@/domain/records/plan-records';

import { reduceCorners, type Corners } from './corners';
import { withStep, type Editor } from './editor';
import type { ToolOf } from './tool';
import type { Remedy, ToolEvent } from './tool-module';

/** The tools whose line becomes a border, and so must not cross itself. */
type BorderTool = ToolOf<'redraw' | 'split' | 'workPart'>;

export function listLineRemedies({ refusal }: Editor): Remedy[] {
  return refusal && 'reason' in refusal && refusal.reason === 'crossesItself' ? ['repair'] : [];
}

/** The repair is a step to look at and undo, since a wide loop may have been meant. */
export function reduceBorderLine<T extends BorderTool>(
  corners: Corners<T>,
  editor: Editor<T>,
  event: ToolEvent,
  records: PlanRecords,
): Editor {
  if (event.type !== 'remedy') return reduceCorners(corners, editor, event, records);
  return withStep(editor, { ...editor.tool, line: withoutLoops(editor.tool.line) });
}

import type { Editor } from '@/domain/editor/editor';
import { NO_SKETCH, type Sketch } from '@/domain/editor/sketch';
import type { ToolKind } from '@/domain/editor/tool';
import type { ToolEvent } from '@/domain/editor/tool-module';
import { standAt } from '@/domain/geometry/stand-at';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Stand } from '@/domain/schema/stand';

/** Stands in for a tool until it has been given the stand that it needs. */
export interface PickTool {
  readonly kind: 'pick';
  readonly next: ToolKind;
}

/** The stand that an event chooses, on the map or in the list. */
export function pickedStand(event: ToolEvent, records: PlanRecords): Stand | undefined {
  if (event.type === 'pickStand') return records.get('stand', event.standId);
  return event.type === 'tapMap' ? standAt(records, event.aim.position) : undefined;
}

/** For a tool that holds no work, since it ends with one tap. */
export const SINGLE_TAP = {
  reduce: (editor: Editor): Editor => editor,
  sketch: (): Sketch => NO_SKETCH,
  hasWork: (): boolean => false,
  standIds: (): string[] => [],
};

import type { PlanRecords } from '@/domain/records/plan-records';

import { newEditor, withStep, type Editor, type ToolRefusal } from './editor';
import { moduleOf, newTool, standIdsOf, type Tool } from './tool';
import type { ToolEvent } from './tool-module';
import { pickedStand } from './tools/pick';
import { isRecording, reduceWalk, type WalkEvent } from './walk';

export type EditorEvent =
  | ToolEvent
  | WalkEvent
  /** An option in the tool's panel. It is no step to undo. */
  | { readonly type: 'choose'; readonly tool: Tool }
  /** An option that changes the work itself, so that undoing a corner must not take it along. */
  | { readonly type: 'step'; readonly tool: Tool }
  | { readonly type: 'moveNeighbours'; readonly on: boolean }
  | { readonly type: 'refused'; readonly refusal: ToolRefusal }
  | { readonly type: 'undo' }
  | { readonly type: 'redo' };

function reduceTool(editor: Editor, event: ToolEvent, records: PlanRecords): Editor {
  const { tool } = editor;
  if (tool.kind !== 'pick') return moduleOf(tool).reduce(editor, event, records);
  const stand = pickedStand(event, records);
  return stand ? newEditor(newTool({ kind: tool.next, standId: stand.id }, records)) : editor;
}

/** What all tools have in common. The rest goes to the open tool's module. */
export function reduceEditor(editor: Editor, event: EditorEvent, records: PlanRecords): Editor {
  const { tool, past, future, moveNeighbours } = editor;
  // Going on from where the planner now stands would skip what was undone.
  const { walk } = reduceWalk(editor, { type: 'walk', status: 'paused' });
  switch (event.type) {
    case 'walk':
    case 'walkStep':
      return reduceWalk(editor, event);
    case 'undo':
      if (past.length === 0) return editor;
      return {
        tool: past[past.length - 1],
        past: past.slice(0, -1),
        future: [tool, ...future],
        moveNeighbours,
        walk,
      };
    case 'redo':
      if (future.length === 0) return editor;
      return {
        tool: future[0],
        past: [...past, tool],
        future: future.slice(1),
        moveNeighbours,
        walk,
      };
    case 'refused':
      return { ...editor, refusal: event.refusal };
    case 'moveNeighbours':
      return { ...editor, moveNeighbours: event.on };
    case 'choose':
      return { ...editor, tool: event.tool };
    case 'step':
      return withStep(editor, event.tool);
    case 'tapMap':
    case 'place':
    case 'tapHandle':
    case 'dropHandle':
    case 'pickStand':
    case 'removeCorner':
    case 'remedy':
      // A phone that is carried gets touched.
      return isRecording(editor) ? editor : reduceTool(editor, event, records);
  }
}

/** Null if the stand in hand is deleted. Any other deleted stand is let go, in every step. */
export function withoutDeletedStands(editor: Editor, records: PlanRecords): Editor | null {
  const { tool, past, future } = editor;
  const deletedIn = (step: Tool): string[] =>
    standIdsOf(step).filter((id) => !records.get('stand', id));
  if ([tool, ...past, ...future].every((step) => deletedIn(step).length === 0)) return editor;
  if (deletedIn(tool).includes(standIdsOf(tool)[0])) return null;

  const letGo = (step: Tool): Tool =>
    deletedIn(step).reduce((rest, id) => moduleOf(rest).withoutStand?.(rest, id) ?? rest, step);
  return { ...editor, tool: letGo(tool), past: past.map(letGo), future: future.map(letGo) };
}

import isEqual from 'lodash/isEqual';

import { mergePolygons } from '@/domain/geometry/merge-polygons';
import { standAt } from '@/domain/geometry/stand-at';
import type { PlanRecords } from '@/domain/records/plan-records';

import { appendCorner, takeHold, trimmed, withoutCorner, type Hold } from './corners';
import { newEditor, withStep, type Editor, type ToolRefusal } from './editor';
import { isGrowing, nearestOnEdge, pathsOf, positionOf } from './paths';
import type { Aim } from './snap';
import { hasCorners, newTool, type CornerTool } from './tool';

export type EditorEvent =
  | { readonly type: 'tapMap'; readonly aim: Aim }
  /** The crosshair or the user's position: moves the selected corner there, or adds one. */
  | { readonly type: 'place'; readonly aim: Aim }
  | { readonly type: 'tapHandle'; readonly hold: Hold }
  | { readonly type: 'dropHandle'; readonly hold: Hold; readonly aim: Aim }
  | { readonly type: 'pickStand'; readonly standId: string }
  | { readonly type: 'keepStand'; readonly standId: string }
  | { readonly type: 'moveNeighbours'; readonly on: boolean }
  | { readonly type: 'refused'; readonly refusal: ToolRefusal }
  | { readonly type: 'removeCorner' | 'trim' | 'undo' | 'redo' };

function pickStand(editor: Editor, standId: string, records: PlanRecords): Editor {
  const { tool } = editor;
  if (tool.kind === 'pick') return newEditor(newTool({ kind: tool.next, standId }, records));
  if (tool.kind !== 'merge' || standId === tool.standId) return editor;

  const [own, other] = [tool.standId, standId].map((id) => records.get('stand', id));
  return own && other && mergePolygons(own.geometry, other.geometry)
    ? withStep(editor, { ...tool, otherId: standId, keptId: tool.standId })
    : { ...editor, refusal: { type: 'notMerged', reason: 'noSharedBorder' } };
}

function reduceCorners(
  editor: Editor,
  tool: CornerTool,
  event: EditorEvent,
  records: PlanRecords,
): Editor {
  const { corner } = editor;
  const put = (hold: Hold, aim: Aim, selects = !isGrowing(tool)): Editor => {
    const next = takeHold({ ...editor, tool }, hold, records)(aim);
    return selects ? next : { ...next, corner: undefined };
  };
  const insert = (hold: Hold): Editor => put(hold, { position: hold.position, reachM: 0 });

  switch (event.type) {
    case 'tapMap':
    case 'place': {
      const { aim } = event;
      if (event.type === 'place' && corner) {
        const position = positionOf(tool, corner);
        return put({ kind: 'handle', corner, position }, aim, false);
      }
      if (tool.kind !== 'reshape' && isGrowing(tool))
        return appendCorner(editor, tool, aim, records);

      const edge = nearestOnEdge(pathsOf(tool), aim.position);
      if (edge && event.type === 'place') return put({ kind: 'midpoint', ...edge }, aim, false);
      if (edge && edge.distanceM <= aim.reachM) return insert({ kind: 'midpoint', ...edge });
      return { ...editor, corner: undefined };
    }
    case 'tapHandle':
      if (event.hold.kind === 'midpoint') return insert(event.hold);
      return {
        ...editor,
        corner: isEqual(corner, event.hold.corner) ? undefined : event.hold.corner,
      };
    case 'dropHandle':
      return put(event.hold, event.aim);
    case 'removeCorner':
      return corner ? withoutCorner({ ...editor, tool }, corner, records) : editor;
    case 'trim':
      return tool.kind === 'split' ? editor : trimmed(editor, tool, records);
    default:
      return editor;
  }
}

/** The whole behaviour of the map's tools. An event that the open tool has no use for is ignored. */
export function reduceEditor(editor: Editor, event: EditorEvent, records: PlanRecords): Editor {
  const { tool, past, future, moveNeighbours } = editor;
  switch (event.type) {
    case 'undo':
      if (past.length === 0) return editor;
      return {
        tool: past[past.length - 1],
        past: past.slice(0, -1),
        future: [tool, ...future],
        moveNeighbours,
      };
    case 'redo':
      if (future.length === 0) return editor;
      return { tool: future[0], past: [...past, tool], future: future.slice(1), moveNeighbours };
    case 'refused':
      return { ...editor, refusal: event.refusal };
    case 'moveNeighbours':
      return { ...editor, moveNeighbours: event.on };
    case 'pickStand':
      return pickStand(editor, event.standId, records);
    case 'keepStand':
      return tool.kind === 'merge'
        ? { ...editor, tool: { ...tool, keptId: event.standId } }
        : editor;
    default: {
      if (hasCorners(tool)) return reduceCorners(editor, tool, event, records);
      const stand = event.type === 'tapMap' && standAt(records, event.aim.position);
      return stand ? pickStand(editor, stand.id, records) : editor;
    }
  }
}

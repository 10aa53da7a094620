import omit from 'lodash/omit';

import { boxOf, boxesMeet, type Box } from '@/domain/geometry/box';
import { polygonOf } from '@/domain/geometry/ring';
import { BORDER_TOLERANCE_M, rulerAt } from '@/domain/geometry/ruler';
import { grabCorner, grabEdge, removeCorner, type Outlines } from '@/domain/geometry/shared-border';
import { trimToNeighbours } from '@/domain/geometry/trim';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Position } from '@/domain/schema/polygon';

import { withStep, type Editor } from './editor';
import type { Handle } from './handles';
import {
  FEWEST_RING_CORNERS,
  isGrowing,
  isLastOfHole,
  pathsOf,
  pathsOfPolygon,
  polygonThrough,
  type CornerIndex,
} from './paths';
import { snap, type Aim } from './snap';
import type { CornerTool, DrawTool, ReshapeTool, SplitTool } from './tool';

export type CornerEditor = Editor & { readonly tool: CornerTool };

/** A corner to move, or with `midpoint` the place on an edge where a new one starts. */
export type Hold = Pick<Handle, 'kind' | 'corner' | 'position'>;

/** The stands that reach into a box, each as the tool has it so far. */
function outlinesIn(box: Box, tool: CornerTool, records: PlanRecords): Outlines {
  const saved = records.standsIn(box).map(({ id, geometry }) => [id, geometry]);
  return { ...Object.fromEntries(saved), ...(tool.kind === 'reshape' && tool.outlines) };
}

function snapped(
  aim: Aim,
  tool: CornerTool,
  records: PlanRecords,
  except: string[] = [],
): Position {
  const box = rulerAt(aim.position).boxNear([aim.position], aim.reachM);
  const outlines = Object.entries(outlinesIn(box, tool, records))
    .filter(([standId, outline]) => !except.includes(standId) && boxesMeet(box, boxOf(outline)))
    .map(([, outline]) => outline);
  return snap(aim, outlines);
}

/** The outlines that take part when one of the stand's corners changes. */
function involved(editor: Editor, tool: ReshapeTool, records: PlanRecords): Outlines {
  const own = tool.outlines[tool.standId];
  if (!editor.moveNeighbours) return { [tool.standId]: own };
  const [shell] = own.coordinates;
  return outlinesIn(rulerAt(shell[0]).boxNear(shell, BORDER_TOLERANCE_M), tool, records);
}

function withOutlines(tool: ReshapeTool, changed: Outlines): ReshapeTool {
  return { ...tool, outlines: { ...tool.outlines, ...changed }, edited: true };
}

function spliced(
  tool: DrawTool | SplitTool,
  { ring, index }: CornerIndex,
  removed: 0 | 1,
  ...added: Position[]
): CornerTool {
  const paths = pathsOf(tool).map((path) => [...path]);
  paths[ring].splice(index, removed, ...added);
  return tool.kind === 'draw' ? { ...tool, paths } : { ...tool, line: paths[0] };
}

export function appendCorner(
  editor: Editor,
  tool: DrawTool | SplitTool,
  aim: Aim,
  records: PlanRecords,
): Editor {
  const [path] = pathsOf(tool);
  const position = snapped(aim, tool, records);
  // A double tap, or a second press without having walked on.
  const last = path.at(-1);
  if (last && rulerAt(last).distanceM(last, position) <= BORDER_TOLERANCE_M) return editor;
  return withStep(editor, spliced(tool, { ring: 0, index: path.length }, 0, position));
}

/** Takes hold once; the answer is the editor with that corner put at any place, and selected. */
export function takeHold(
  editor: CornerEditor,
  hold: Hold,
  records: PlanRecords,
): (aim: Aim) => Editor {
  const { tool } = editor;
  const isNew = hold.kind === 'midpoint';
  if (tool.kind !== 'reshape') {
    const corner = { ...hold.corner, index: hold.corner.index + Number(isNew) };
    return (aim) =>
      withStep(editor, spliced(tool, corner, isNew ? 0 : 1, snapped(aim, tool, records)), corner);
  }

  const outlines = involved(editor, tool, records);
  const start = { standId: tool.standId, ...hold.corner };
  const grip = isNew ? grabEdge(outlines, start, hold.position) : grabCorner(outlines, start);
  const corner = { ring: grip.corner.ring, index: grip.corner.index };
  // What moves with the corner must not pull it back to where it was.
  const moving = Object.keys(grip.moveTo(hold.position));
  return (aim) =>
    withStep(editor, withOutlines(tool, grip.moveTo(snapped(aim, tool, records, moving))), corner);
}

function withoutHole(tool: DrawTool | ReshapeTool, ring: number): CornerTool {
  const kept = (_: unknown, index: number): boolean => index !== ring;
  if (tool.kind === 'draw') return { ...tool, paths: tool.paths.filter(kept) };
  const rings = tool.outlines[tool.standId].coordinates.filter(kept);
  return withOutlines(tool, { [tool.standId]: polygonOf(rings) });
}

export function withoutCorner(
  editor: CornerEditor,
  corner: CornerIndex,
  records: PlanRecords,
): Editor {
  const { tool } = editor;
  if (tool.kind !== 'split' && isLastOfHole(tool, corner))
    return withStep(editor, withoutHole(tool, corner.ring));
  if (tool.kind !== 'reshape') {
    return isGrowing(tool) || pathsOf(tool)[corner.ring].length > FEWEST_RING_CORNERS
      ? withStep(editor, spliced(tool, corner, 1))
      : { ...editor, refusal: { type: 'notRemoved', reason: 'tooFewCorners' } };
  }
  const removal = removeCorner(involved(editor, tool, records), {
    standId: tool.standId,
    ...corner,
  });
  return removal.type === 'removed'
    ? withStep(editor, withOutlines(tool, removal.outlines))
    : { ...editor, refusal: removal };
}

export function trimmed(
  editor: Editor,
  tool: DrawTool | ReshapeTool,
  records: PlanRecords,
): Editor {
  const own = polygonThrough(pathsOf(tool));
  const others = omit(outlinesIn(boxOf(own), tool, records), 'standId' in tool ? tool.standId : []);
  const left = trimToNeighbours(own, Object.values(others));
  if (!left) return { ...editor, refusal: { type: 'notTrimmed', reason: 'nothingLeft' } };
  return withStep(
    editor,
    tool.kind === 'draw'
      ? { ...tool, paths: pathsOfPolygon(left), trimmed: true }
      : withOutlines(tool, { [tool.standId]: left }),
  );
}

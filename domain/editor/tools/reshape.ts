import omit from 'lodash/omit';

import { reshapeStands } from '@/domain/commands/reshape-stand';
import { reduceCorners, type Corners, type Hold } from '@/domain/editor/corners';
import { violationOf, withStep, type Editor } from '@/domain/editor/editor';
import {
  nearestCorner,
  pathsOfPolygon,
  polygonThrough,
  type CornerIndex,
} from '@/domain/editor/paths';
import { outlinesIn, snap } from '@/domain/editor/snap';
import type { ToolModule } from '@/domain/editor/tool-module';
import {
  saveWithOffcuts,
  sketchWithOffcuts,
  trimOutline,
  type Trimmable,
} from '@/domain/editor/trim-outline';
import { boxAroundBoxes, boxOf } from '@/domain/geometry/box';
import { mendDrag } from '@/domain/geometry/mend-drag';
import { BORDER_TOLERANCE_M, rulerAt } from '@/domain/geometry/ruler';
import {
  grabCorner,
  grabEdge,
  removeCorner,
  type Grip,
  type OutlinesById,
} from '@/domain/geometry/shared-border';
import { grabSpan } from '@/domain/geometry/span';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon, Position } from '@/domain/schema/polygon';

export interface ReshapeTool extends Trimmable {
  readonly kind: 'reshape';
  readonly standId: string;
  /** The stand's own outline, and that of each neighbour that has moved with it. */
  readonly outlines: OutlinesById;
  readonly edited: boolean;
}

function withOutlines(tool: ReshapeTool, changed: OutlinesById): ReshapeTool {
  return { ...tool, outlines: { ...tool.outlines, ...changed }, edited: true };
}

/** The outlines that take part when one of the stand's corners changes. */
function involved(
  { tool, moveNeighbours }: Editor<ReshapeTool>,
  records: PlanRecords,
): OutlinesById {
  const own = tool.outlines[tool.standId];
  if (!moveNeighbours) return { [tool.standId]: own };
  const [shell] = own.coordinates;
  return outlinesIn(rulerAt(shell[0]).boxNear(shell, BORDER_TOLERANCE_M), records, tool.outlines);
}

function grab(
  outlines: OutlinesById,
  standId: string,
  { kind, corner, position, span }: Hold,
): Grip {
  const start = { standId, ...corner };
  if (kind === 'midpoint') return grabEdge(outlines, start, position);
  return span ? grabSpan(outlines, start, span) : grabCorner(outlines, start);
}

const corners: Corners<ReshapeTool> = {
  closes: () => true,
  paths: (tool) => pathsOfPolygon(tool.outlines[tool.standId]),
  withPaths: (tool, paths) => withOutlines(tool, { [tool.standId]: polygonThrough(paths) }),
  isGrowing: () => false,
  takeHold(editor, hold, records) {
    const { tool } = editor;
    const grip = grab(involved(editor, records), tool.standId, hold);
    const corner = { ring: grip.corner.ring, index: grip.corner.index };
    // What moves with the corner must not pull it back to where it was.
    const options = { unsaved: tool.outlines, exceptIds: Object.keys(grip.moveTo(hold.position)) };
    return (aim) =>
      withStep(editor, withOutlines(tool, grip.moveTo(snap(aim, records, options))), corner);
  },
  remove(editor, corner, records) {
    const { tool } = editor;
    const removal = removeCorner(involved(editor, records), { standId: tool.standId, ...corner });
    return removal.type === 'removed'
      ? withStep(editor, withOutlines(tool, removal.outlines))
      : { ...editor, refusal: removal };
  },
};

/** Too slow for every frame, so it is done once the corner has been let go. */
function withFoldsMended(
  editor: Editor<ReshapeTool>,
  moved: Editor,
  at: Position,
  records: PlanRecords,
): Editor {
  const { tool } = moved;
  if (tool.kind !== 'reshape' || tool === editor.tool || !editor.moveNeighbours) return moved;
  const cornerIn = (step: ReshapeTool): CornerIndex | undefined =>
    nearestCorner(corners.paths(step), at)?.corner;
  const corner = moved.corner ?? cornerIn(tool);
  const box = boxAroundBoxes(Object.values(tool.outlines).map(boxOf));
  const before = outlinesIn(box, records, editor.tool.outlines);
  const mended = corner && mendDrag(before, tool.outlines, { standId: tool.standId, ...corner });
  if (!mended) return moved;
  const next = withOutlines(editor.tool, mended);
  return withStep(editor, next, moved.corner && cornerIn(next));
}

export const reshape = {
  icon: 'move-outline',
  group: 'borders',
  corners,
  start: (stand): ReshapeTool | undefined =>
    stand && {
      kind: 'reshape',
      standId: stand.id,
      outlines: { [stand.id]: stand.geometry },
      edited: false,
    },
  hasWork: (tool) => tool.edited,
  standIds: (tool) => Object.keys(tool.outlines),
  withoutStand: (tool, id): ReshapeTool => ({ ...tool, outlines: omit(tool.outlines, id) }),
  reduce(editor, event, records): Editor {
    if (event.type !== 'remedy') {
      const next = reduceCorners(corners, editor, event, records);
      return 'aim' in event ? withFoldsMended(editor, next, event.aim.position, records) : next;
    }
    const { standId, outlines } = editor.tool;
    const withOutline = (left: Polygon): ReshapeTool =>
      withOutlines(editor.tool, { [standId]: left });
    return trimOutline(
      editor,
      event.remedy,
      { outline: outlines[standId], standId, unsaved: outlines, withOutline },
      records,
    );
  },
  remedies({ tool, refusal }) {
    const violation = violationOf(refusal);
    if (violation?.rule !== 'overlap') return [];
    return [violation.entityId, violation.otherId].includes(tool.standId) ? ['trim'] : [];
  },
  sketch: (tool) =>
    sketchWithOffcuts(tool, {
      results: [{ standId: tool.standId, outline: tool.outlines[tool.standId] }],
      dashed: Object.values(omit(tool.outlines, tool.standId)),
      replaced: tool.outlines,
    }),
  command: (tool) =>
    tool.edited ? saveWithOffcuts(tool, reshapeStands(tool.outlines)) : undefined,
} as const satisfies ToolModule<ReshapeTool>;

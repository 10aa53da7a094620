import { useEffect, useEffectEvent } from 'react';

import { placeOf, type Editor } from '@/domain/editor/editor';
import { cornersOfTool, lineIdOf, pathsOf, standIdsOf, type Tool } from '@/domain/editor/tool';
import { boxAroundBoxes, boxHolds, boxOf, type Box } from '@/domain/geometry/box';
import { rulerAt } from '@/domain/geometry/ruler';
import type { Position } from '@/domain/schema/polygon';
import { currentRecords } from '@/hooks/useRecords';
import { useSelectionStore } from '@/store/SelectionStore';

import type { Focus } from './camera-target';
import type { MapCamera } from './useMapCamera';
import type { PlanScene } from './usePlanScene';

export const SWEDEN: Box = [10.9, 55.2, 24.2, 69.1];
/** About a stand's worth of ground around a lone place. */
const SURROUNDINGS_M = 150;
const PROBLEM_MARGIN_PX = 24;

export function boxNear(positions: readonly Position[]): Box {
  return rulerAt(positions[0]).boxNear(positions, SURROUNDINGS_M);
}

export function boxOfPlan({ stands, lines, points }: PlanScene): Box | undefined {
  const boxes = [...stands, ...lines].map(({ geometry }) => boxOf(geometry));
  if (boxes.length > 0) return boxAroundBoxes(boxes);
  return points.length > 0 ? boxNear(points.map((point) => point.position)) : undefined;
}

function focusOnStand(standId: string | null, manner: Focus['manner']): Focus | undefined {
  const stand = standId && currentRecords().get('stand', standId);
  return stand ? { box: boxOf(stand.geometry), manner } : undefined;
}

function focusOnTool(tool: Tool, view: Box | undefined): Focus | undefined {
  const [standId] = standIdsOf(tool);
  // A tool without corners works on whole stands, and needs the neighbours in view too.
  if (standId) return focusOnStand(standId, cornersOfTool(tool) ? 'closeIn' : 'reveal');
  // A drawing that has corners when its tool opens was restored, or is a line that was just tapped.
  const corners = pathsOf(tool).flat();
  if (view && lineIdOf(tool) && corners.some((corner) => boxHolds(view, corner))) return undefined;
  return corners.length > 0 ? { box: boxNear(corners), manner: 'fit' } : undefined;
}

/** Brings into view the selected stand, what a tool opens on, and the place of a refusal. */
export function useCameraFocus({ camera, control }: MapCamera, editor: Editor | null): void {
  const selection = useSelectionStore();
  const tool = editor?.tool;
  const subject = tool && `${tool.kind} ${standIdsOf(tool)[0]}`;
  const problemAt = placeOf(editor?.refusal);

  const showSubject = useEffectEvent(() => {
    const focus = tool
      ? focusOnTool(tool, camera?.box)
      : focusOnStand(selection.standId, selection.tapped ? 'reveal' : 'fit');
    if (focus) control.show(focus);
    // The first view keeps following the plan; after that the map stays where it is.
    else if (camera) control.release();
  });
  useEffect(() => showSubject(), [selection, subject]);

  const showProblem = useEffectEvent((at: Position) => {
    const marginM = PROBLEM_MARGIN_PX * (camera?.metresPerPixel ?? 1);
    control.show({ box: rulerAt(at).boxNear([at], marginM), manner: 'reveal' });
  });
  useEffect(() => problemAt && showProblem(problemAt), [problemAt]);
}

import { rulerAt } from '@/domain/geometry/ruler';
import { samePosition } from '@/domain/geometry/segment';
import type { Position } from '@/domain/schema/polygon';
import type { Step } from '@/domain/walk/step-detector';
import { closeTrack, extendTrack } from '@/domain/walk/track';

import { withStep, type Editor } from './editor';
import type { Path } from './paths';
import { cornersOfTool, pathsOf, type Tool } from './tool';

/** Undo goes back this many steps of some five metres at a time. */
const STEPS_PER_UNDO = 10;
/** A shorter stretch without fixes is not worth pointing out. */
const SHORTEST_GAP_M = 20;

/** The recording of a line or an outline by GPS, in any tool that has one. */
export interface Walk {
  readonly status: 'recording' | 'paused' | 'finished';
  /** The corners before this one were placed by hand or end a gap, and are not thinned away. */
  readonly firstLoose: number;
  readonly thinned: readonly Position[];
  readonly stepCount: number;
  /** Edges that were not walked with a position. */
  readonly gaps: readonly (readonly [Position, Position])[];
}

export type WalkEvent =
  | { readonly type: 'walk'; readonly status: Walk['status'] }
  | { readonly type: 'walkStep'; readonly step: Step };

export const isRecording = (editor: Editor | null): boolean => editor?.walk?.status === 'recording';

export function canWalk(tool: Tool): boolean {
  return !!cornersOfTool(tool)?.isGrowing(tool);
}

function withPath(tool: Tool, path: Path): Tool {
  return cornersOfTool(tool)?.withPaths(tool, [path, ...pathsOf(tool).slice(1)]) ?? tool;
}

function takeStep(editor: Editor, walk: Walk, { position, isAfterGap }: Step): Editor {
  const [path] = pathsOf(editor.tool);
  const last = path.at(-1);
  if (last && samePosition(last, position)) return editor;
  const firstLoose = isAfterGap ? path.length : walk.firstLoose;
  const loose = extendTrack({ path: path.slice(firstLoose), thinned: walk.thinned }, position);
  const tool = withPath(editor.tool, [...path.slice(0, firstLoose), ...loose.path]);
  const isGap = isAfterGap && last && rulerAt(last).distanceM(last, position) >= SHORTEST_GAP_M;
  const isUndoStep = isAfterGap || walk.stepCount % STEPS_PER_UNDO === 0;
  return {
    ...(isUndoStep ? withStep(editor, tool) : { ...editor, tool }),
    walk: {
      ...walk,
      firstLoose,
      thinned: loose.thinned,
      stepCount: walk.stepCount + 1,
      gaps: isGap ? [...walk.gaps, [last, position]] : walk.gaps,
    },
  };
}

function finish(editor: Editor): Editor {
  const { tool } = editor;
  const [path] = pathsOf(tool);
  const closed = cornersOfTool(tool)?.closes(tool) ? closeTrack(path) : path;
  return closed === path ? editor : withStep(editor, withPath(tool, closed));
}

export function reduceWalk(editor: Editor, event: WalkEvent): Editor {
  const { tool, walk } = editor;
  if (event.type === 'walkStep')
    return walk?.status === 'recording' ? takeStep(editor, walk, event.step) : editor;

  const { status } = event;
  if (status === 'recording') {
    if (!canWalk(tool) || walk?.status === status) return editor;
    const firstLoose = pathsOf(tool)[0].length;
    const begun = { status, firstLoose, thinned: [], stepCount: 0, gaps: walk?.gaps ?? [] };
    return { ...editor, corner: undefined, refusal: undefined, walk: begun };
  }
  if (!walk || walk.status === 'finished' || walk.status === status) return editor;
  return { ...(status === 'finished' ? finish(editor) : editor), walk: { ...walk, status } };
}

/** The gaps that are still edges of the line. */
export function listGaps({ tool, walk }: Editor): Walk['gaps'] {
  if (!walk?.gaps.length) return [];
  const [path = []] = pathsOf(tool);
  const { distanceM } = rulerAt(walk.gaps[0][0]);
  // Untangling an outline rounds its corners a little.
  const isCorner = (end: Position): boolean => path.some((each) => distanceM(each, end) < 0.01);
  return walk.gaps.filter((gap) => gap.every(isCorner));
}

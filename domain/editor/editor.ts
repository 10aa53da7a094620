import type { RuleRefusal, WriteFailed } from '@/domain/commands/command';
import type { MergeRefusal } from '@/domain/commands/merge-stand';
import type { RedrawRefusal } from '@/domain/geometry/redraw';
import type { Removal } from '@/domain/geometry/shared-border';
import type { SplitRefusal } from '@/domain/geometry/split-polygon';
import type { Violation } from '@/domain/rules/violation';
import type { Position } from '@/domain/schema/polygon';

import type { CornerIndex } from './paths';
import type { Tool } from './tool';
import type { Walk } from './walk';

export type ToolRefusal =
  | RuleRefusal
  | SplitRefusal
  | RedrawRefusal
  | MergeRefusal
  | Extract<Removal, { type: 'notRemoved' }>
  | { readonly type: 'notTrimmed'; readonly reason: 'nothingLeft' }
  | { readonly type: 'notRepaired'; readonly reason: 'tooTangled' }
  | WriteFailed;

export interface Editor<T extends Tool = Tool> {
  readonly tool: T;
  readonly past: readonly Tool[];
  readonly future: readonly Tool[];
  readonly moveNeighbours: boolean;
  /** The corner that the panel's buttons act on. */
  readonly corner?: CornerIndex;
  /** Why the last step or save did not go through. The next step clears it. */
  readonly refusal?: ToolRefusal;
  readonly walk?: Walk;
}

export function newEditor(tool: Tool): Editor {
  return { tool, past: [], future: [], moveNeighbours: true };
}

/** The editor after a step that can be undone. */
export function withStep(editor: Editor, tool: Tool, corner?: CornerIndex): Editor {
  const { past, moveNeighbours, walk } = editor;
  return { tool, past: [...past, editor.tool], future: [], moveNeighbours, walk, corner };
}

export function placeOf(refusal: ToolRefusal | undefined): Position | undefined {
  const cause = violationOf(refusal) ?? refusal;
  return cause && 'at' in cause ? cause.at : undefined;
}

export function violationOf(refusal: ToolRefusal | undefined): Violation | undefined {
  return refusal?.type === 'violation' ? refusal.violation : undefined;
}

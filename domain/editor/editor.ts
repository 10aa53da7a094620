import type { Tool } from './tool';

export interface CornerRef {
  /** 0 is the outline or the line; the rest are holes. */
  readonly path: number;
  readonly index: number;
}

export interface Editor {
  readonly tool: Tool;
  readonly past: readonly Tool[];
  readonly future: readonly Tool[];
  /** The corner that the panel's buttons act on. */
  readonly corner?: CornerRef;
  readonly moveNeighbours: boolean;
}

export function newEditor(tool: Tool): Editor {
  return { tool, past: [], future: [], moveNeighbours: true };
}

import type { PlanRecords } from '@/domain/records/plan-records';
import type { Stand } from '@/domain/schema/stand';

import type { Corners } from './corners';
import type { Editor } from './editor';
import type { Path } from './paths';
import type { Sketch } from './sketch';
import type { Remedy, ToolCommand, ToolModule } from './tool-module';
import { draw, type DrawTool } from './tools/draw';
import { line, type LineTool } from './tools/line';
import { merge, type MergeTool } from './tools/merge';
import { SINGLE_TAP, type PickTool } from './tools/pick';
import { marker, symbol, type MarkerTool, type SymbolTool } from './tools/place-point';
import { redraw, type RedrawTool } from './tools/redraw';
import { reshape, type ReshapeTool } from './tools/reshape';
import { split, type SplitTool } from './tools/split';
import { workPart, type WorkPartTool } from './tools/work-part';

/** A tool with the work done in it so far. Plain data, since it is stored as a draft. */
export type Tool =
  | DrawTool
  | ReshapeTool
  | RedrawTool
  | SplitTool
  | MergeTool
  | MarkerTool
  | SymbolTool
  | LineTool
  | WorkPartTool
  | PickTool;

/** The tools that a user can open. */
export type ToolKind = Exclude<Tool['kind'], 'pick'>;
export type ToolOf<Kind extends Tool['kind']> = Extract<Tool, { kind: Kind }>;

/** In the toolbar's order. */
export const TOOLS = {
  draw,
  reshape,
  redraw,
  split,
  merge,
  marker,
  symbol,
  line,
  workPart,
} satisfies {
  [Kind in ToolKind]: ToolModule<ToolOf<Kind>>;
};
/** Those that the toolbar and the sheet offer. */
export const TOOL_KINDS = (Object.keys(TOOLS) as ToolKind[]).filter(
  (kind) => !(TOOLS[kind] as ToolModule).isOpenedByForm,
);

export type SavingKind = {
  [Kind in ToolKind]: (typeof TOOLS)[Kind] extends { command: unknown } ? Kind : never;
}[ToolKind];

export function moduleOf(tool: Tool): Omit<ToolModule, 'icon' | 'group' | 'start'> {
  return tool.kind === 'pick' ? SINGLE_TAP : TOOLS[tool.kind];
}

export interface ToolRequest {
  readonly kind: ToolKind;
  /** Without one, a tool that needs a stand asks for it. */
  readonly standId?: string | null;
}

export function newTool({ kind, standId }: ToolRequest, records: PlanRecords): Tool {
  const { start }: ToolModule = TOOLS[kind];
  return start(standId ? records.get('stand', standId) : undefined) ?? { kind: 'pick', next: kind };
}

export function needsStand(kind: ToolKind): boolean {
  const { start }: ToolModule = TOOLS[kind];
  return start(undefined) === undefined;
}

/** A tool that waits for its stand goes by the name of the one that follows. */
export function kindOf(tool: Tool): ToolKind {
  return tool.kind === 'pick' ? tool.next : tool.kind;
}

export const cornersOfTool = (tool: Tool): Corners<Tool> | undefined => moduleOf(tool).corners;
export const pathsOf = (tool: Tool): readonly Path[] => cornersOfTool(tool)?.paths(tool) ?? [];
export const hasWork = (tool: Tool): boolean => moduleOf(tool).hasWork(tool);
export const standIdsOf = (tool: Tool): string[] => moduleOf(tool).standIds(tool);

export const lineIdOf = (tool: Tool): string | undefined => cornersOfTool(tool)?.lineId?.(tool);

export function sketchOf(tool: Tool, stands: readonly Stand[] = []): Sketch {
  return moduleOf(tool).sketch(tool, stands);
}

export function hasSave(tool: Tool): tool is ToolOf<SavingKind> {
  return !!moduleOf(tool).command;
}

export function commandOf(tool: Tool): ToolCommand | undefined {
  return moduleOf(tool).command?.(tool);
}

export function remediesOf(editor: Editor): Remedy[] {
  return moduleOf(editor.tool).remedies?.(editor) ?? [];
}

export function hasCrosshair(tool: Tool): boolean {
  const { corners, form } = moduleOf(tool);
  return !!(corners ?? form);
}

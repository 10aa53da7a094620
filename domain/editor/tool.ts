import type { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon, Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

export type StandToolKind = 'reshape' | 'split' | 'merge';
export type PlacingToolKind = 'marker' | 'symbol';
export type ToolKind = 'draw' | StandToolKind | PlacingToolKind;

/** Corners in order. Unlike a ring, it does not repeat its first corner at the end. */
export type Path = readonly Position[];

export interface DrawTool {
  readonly kind: 'draw';
  /** The outline, then any holes that trimming made. */
  readonly paths: readonly Path[];
  /** A trimmed outline has no last corner to go on from. */
  readonly trimmed: boolean;
}

export interface ReshapeTool {
  readonly kind: 'reshape';
  readonly standId: string;
  /** The stand's own outline, and that of each neighbour that has moved with it. */
  readonly outlines: Readonly<Record<string, Polygon>>;
  readonly edited: boolean;
}

export interface SplitTool {
  readonly kind: 'split';
  readonly standId: string;
  readonly line: Path;
}

export interface MergeTool {
  readonly kind: 'merge';
  readonly standId: string;
  readonly otherId?: string;
  /** Whose number and treatments stay. */
  readonly keptId: string;
}

export type CornerTool = DrawTool | ReshapeTool | SplitTool;

/** A tool with the work done in it so far. Plain data, so that it can be stored as a draft. */
export type Tool =
  | CornerTool
  | MergeTool
  | { readonly kind: PlacingToolKind }
  | { readonly kind: 'pick'; readonly next: StandToolKind };

export interface ToolRequest {
  readonly kind: ToolKind;
  /** Without one, a tool that needs a stand asks for it. */
  readonly standId?: string | null;
}

export function newTool({ kind, standId }: ToolRequest, records: PlanRecords): Tool {
  if (kind === 'draw') return { kind, paths: [[]], trimmed: false };
  if (kind === 'marker' || kind === 'symbol') return { kind };

  const stand = standId ? records.get('stand', standId) : undefined;
  if (!stand) return { kind: 'pick', next: kind };
  if (kind === 'split') return { kind, standId: stand.id, line: [] };
  if (kind === 'merge') return { kind, standId: stand.id, keptId: stand.id };
  return { kind, standId: stand.id, outlines: { [stand.id]: stand.geometry }, edited: false };
}

export function hasCorners(tool: Tool): tool is CornerTool {
  return tool.kind === 'draw' || tool.kind === 'reshape' || tool.kind === 'split';
}

/** Whether closing the tool would lose something. */
export function hasWork(tool: Tool): boolean {
  if (tool.kind === 'draw') return tool.paths[0].length > 0;
  if (tool.kind === 'split') return tool.line.length > 0;
  return tool.kind === 'reshape' && tool.edited;
}

/** The existing stands that a save would change, the one in hand first. */
export function standIdsOf(tool: Tool): string[] {
  if (tool.kind === 'reshape') return Object.keys(tool.outlines);
  if (tool.kind === 'merge' && tool.otherId) return [tool.standId, tool.otherId];
  return 'standId' in tool ? [tool.standId] : [];
}

export function standsOf(tool: Tool, records: PlanRecords): Stand[] {
  return standIdsOf(tool).flatMap((id) => records.get('stand', id) ?? []);
}

/** A tool that waits for its stand goes by the name of the one that follows. */
export function kindOf(tool: Tool): ToolKind {
  return tool.kind === 'pick' ? tool.next : tool.kind;
}

export function showsCrosshair(tool: Tool): boolean {
  return tool.kind !== 'pick' && tool.kind !== 'merge';
}

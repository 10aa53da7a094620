import type { Command } from '@/domain/commands/command';
import type { MergeQuestion } from '@/domain/commands/merge-stand';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Stand } from '@/domain/schema/stand';

import type { Corners, Hold } from './corners';
import type { Editor, ToolRefusal } from './editor';
import type { Sketch } from './sketch';
import type { Aim } from './snap';
import type { Tool } from './tool';

/** A way out of a refusal, offered as a button beside it. */
export type Remedy = 'trim' | 'cutOut' | 'repair';
/** No rule refuses a stand that crosses the property boundary, so the panel offers that trim. */
export type AnyRemedy = Remedy | 'trimToProperty';

/** Saves a tool's work, or stops with a refusal or a question. */
export type ToolCommand = Command<ToolRefusal | MergeQuestion>;

/** What the user does to the open tool. */
export type ToolEvent =
  | { readonly type: 'tapMap'; readonly aim: Aim }
  /** The crosshair or the user's position: moves the selected corner there, or adds one. */
  | { readonly type: 'place'; readonly aim: Aim }
  | { readonly type: 'tapHandle'; readonly hold: Hold }
  | { readonly type: 'dropHandle'; readonly hold: Hold; readonly aim: Aim }
  | { readonly type: 'pickStand'; readonly standId: string }
  | { readonly type: 'removeCorner' }
  | { readonly type: 'remedy'; readonly remedy: AnyRemedy };

/** The toolbar's buttons. A group of one starts its tool at once, and a larger one opens a menu. */
export const TOOL_GROUPS = ['stands', 'borders', 'marks'] as const;
export type ToolGroup = (typeof TOOL_GROUPS)[number];

/** All that the editor and the screens know about one kind of tool. */
export interface ToolModule<T extends Tool = Tool> {
  /** The name of an Ionicon. The toolbar's types check it. */
  readonly icon: string;
  readonly group: ToolGroup;
  /** The toolbar and the sheet do not offer it. */
  readonly isOpenedByForm?: true;
  /** Undefined if the tool needs a stand and none is selected; the editor then asks for one. */
  start(selected: Stand | undefined): T | undefined;
  /** An event that the tool has no use for leaves the editor as it is. */
  reduce(editor: Editor<T>, event: ToolEvent, records: PlanRecords): Editor;
  /** A drag passes no stands, and gets only what is quick enough for every frame. */
  sketch(tool: T, stands: readonly Stand[]): Sketch;
  /** Whether closing the tool would lose something. */
  hasWork(tool: T): boolean;
  /** The saved stands that the work holds on to, the one in hand first. */
  standIds(tool: T): string[];
  /** What Save does; undefined while there is nothing to save. Without it there is no Save. */
  command?(tool: T): ToolCommand | undefined;
  /** For a line or an outline: gives handles, steps to undo and the buttons that place corners. */
  readonly corners?: Corners<T>;
  /** For a single place: the route of the form that it opens. */
  readonly form?: string;
  remedies?(editor: Editor<T>): Remedy[];
  /** The work once one of its stands, other than the one in hand, is deleted. */
  withoutStand?(tool: T, standId: string): T;
}

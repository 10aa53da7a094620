import { drawsBorderLine } from '@/domain/editor/border-line';
import type { Path } from '@/domain/editor/paths';
import type { Tool } from '@/domain/editor/tool';
import type { ToolModule } from '@/domain/editor/tool-module';

import { split } from './split';

/** Draws the line between the ground where work was done and the rest. A form then saves both. */
export interface WorkPartTool {
  readonly kind: 'workPart';
  readonly standId: string;
  readonly line: Path;
  /** The form that opened it, and what had been typed there. */
  readonly form?: { readonly href: string; readonly values: Readonly<Record<string, unknown>> };
}

/** The tool, if it holds the line that was drawn for this form. */
export function findLineFor(href: string, tool: Tool | undefined): WorkPartTool | undefined {
  return tool?.kind === 'workPart' && tool.form?.href === href ? tool : undefined;
}

export const workPart = {
  ...drawsBorderLine<WorkPartTool>(),
  icon: split.icon,
  group: split.group,
  isOpenedByForm: true,
  start: (stand): WorkPartTool | undefined =>
    stand && { kind: 'workPart', standId: stand.id, line: [] },
  sketch: (tool, stands) => split.sketch({ ...tool, kind: 'split' }, stands),
} as const satisfies ToolModule<WorkPartTool>;

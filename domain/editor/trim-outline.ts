import omit from 'lodash/omit';

import { withDrawnStands } from '@/domain/commands/draw-stand';
import type { Command } from '@/domain/commands/command';
import { boxOf } from '@/domain/geometry/box';
import { isCrumb } from '@/domain/geometry/pieces';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import { findFreePieces } from '@/domain/geometry/trim';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon } from '@/domain/schema/polygon';

import { withStep, type Editor } from './editor';
import type { Sketch } from './sketch';
import { outlinesIn } from './snap';
import type { Tool } from './tool';

export interface Trimmable {
  /** Free ground that a trim left apart from the largest piece. */
  readonly offcuts?: readonly Polygon[];
  /** Whether they are saved as stands of their own. */
  readonly keepsOffcuts?: boolean;
}

interface Trimming<T> {
  readonly outline: Polygon;
  readonly standId?: string;
  readonly unsaved?: OutlinesById;
  withOutline(left: Polygon): T;
}

function keptOffcuts({ offcuts = [], keepsOffcuts }: Trimmable): readonly Polygon[] {
  return keepsOffcuts ? offcuts : [];
}

/** The step that takes from an outline what other stands cover. */
export function trimOutline<T extends Tool & Trimmable>(
  editor: Editor<T>,
  { outline, standId, unsaved, withOutline }: Trimming<T>,
  records: PlanRecords,
): Editor {
  const kept = keptOffcuts(editor.tool);
  const others = omit(outlinesIn(boxOf(outline), records, unsaved), standId ?? []);
  const [largest, ...rest] = findFreePieces(outline, [...Object.values<Polygon>(others), ...kept]);
  if (!largest) return { ...editor, refusal: { type: 'notTrimmed', reason: 'nothingLeft' } };
  const offcuts = [...kept, ...rest.filter((piece) => !isCrumb(piece))];
  return withStep(editor, { ...withOutline(largest), offcuts });
}

export function sketchWithOffcuts(tool: Trimmable, sketch: Sketch): Sketch {
  const { offcuts = [], keepsOffcuts } = tool;
  return keepsOffcuts
    ? { ...sketch, results: [...sketch.results, ...offcuts.map((outline) => ({ outline }))] }
    : { ...sketch, dashed: [...(sketch.dashed ?? []), ...offcuts] };
}

export function saveWithOffcuts<Stop extends { type: string }>(
  tool: Trimmable,
  command: Command<Stop>,
): Command<Stop> {
  return withDrawnStands(command, keptOffcuts(tool));
}

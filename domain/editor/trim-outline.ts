import omit from 'lodash/omit';

import { withDrawnStands } from '@/domain/commands/draw-stand';
import type { Command } from '@/domain/commands/command';
import { flatAreaM2 } from '@/domain/geometry/area';
import { boxOf } from '@/domain/geometry/box';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { isCrumb, largestFirst, totalM2 } from '@/domain/geometry/pieces';
import { clipToProperty, findEnclosed } from '@/domain/geometry/property';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import { findFreePieces } from '@/domain/geometry/trim';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { PlanLine } from '@/domain/schema/plan-line';
import type { Polygon } from '@/domain/schema/polygon';

import { withStep, type Editor } from './editor';
import { FEWEST_RING_CORNERS, polygonThrough, type Path } from './paths';
import type { Sketch } from './sketch';
import { outlinesIn } from './snap';
import type { Tool } from './tool';
import type { AnyRemedy } from './tool-module';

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
  /** Whether the other stands give way to it, so that only a boundary can trim it. */
  readonly cutsOut?: boolean;
  withOutline(left: Polygon): T;
}

function keptOffcuts({ offcuts = [], keepsOffcuts }: Trimmable): readonly Polygon[] {
  return keepsOffcuts ? offcuts : [];
}

/** How much of an outline lies outside the property, if some of it lies inside. */
export function measureOutsideM2(paths: readonly Path[], lines: readonly PlanLine[]): number {
  if (paths[0].length < FEWEST_RING_CORNERS || !lines.some(findEnclosed)) return 0;
  const outline = polygonThrough(paths);
  const inside = findOutlineFault(outline) ? [] : clipToProperty(outline, lines);
  return inside.length > 0 ? flatAreaM2(outline) - totalM2(inside) : 0;
}

/** The step that takes from an outline what other stands cover, and what is off the property. */
export function trimOutline<T extends Tool & Trimmable>(
  editor: Editor<T>,
  remedy: AnyRemedy,
  { outline, standId, unsaved, cutsOut, withOutline }: Trimming<T>,
  records: PlanRecords,
): Editor {
  const kept = keptOffcuts(editor.tool);
  const others = omit(outlinesIn(boxOf(outline), records, unsaved), standId ?? []);
  const neighbours = cutsOut ? [] : [...Object.values<Polygon>(others), ...kept];
  const isToProperty = remedy === 'trimToProperty';
  const inside = isToProperty ? clipToProperty(outline, records.all('planLine')) : [outline];
  const free = inside.flatMap((piece) => findFreePieces(piece, neighbours));
  // A patch at the property's edge is still to be cut out of the stands that cover it.
  const pieces = isToProperty && free.length === 0 ? inside : free;
  const [largest, ...rest] = largestFirst(pieces);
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

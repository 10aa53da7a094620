import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';

import { BORDER_TOLERANCE_M, rulerAt } from '@/domain/geometry/ruler';
import { carry, sharesOf } from '@/domain/geometry/span';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Position } from '@/domain/schema/polygon';

import { withStep, type Editor } from './editor';
import type { Handle } from './handles';
import {
  FEWEST_RING_CORNERS,
  isLastOfHole,
  nearestOnEdge,
  type CornerIndex,
  type Path,
} from './paths';
import { snap, type Aim } from './snap';
import { thin } from './thinning';
import type { Tool } from './tool';
import type { ToolEvent } from './tool-module';

/** A corner to move, or with `midpoint` the place on an edge where a new one starts. */
export type Hold = Pick<Handle, 'kind' | 'corner' | 'position' | 'span'>;

/** How a tool's corners are read and written. */
export interface ToolPaths<T> {
  /** Whether the last corner joins the first. */
  closes(tool: T): boolean;
  /** The line or outline, then any holes. */
  paths(tool: T): readonly Path[];
  withPaths(tool: T, paths: readonly Path[]): T;
  /** Whether a new corner goes after the last one, rather than into an edge. */
  isGrowing(tool: T): boolean;
  /** How much of the usual reach its corners snap within; all of it by default. */
  readonly snapShare?: number;
  /** The saved line that these are the corners of. */
  lineId?(tool: T): string | undefined;
}

export interface Corners<T extends Tool> extends ToolPaths<T> {
  /** Takes hold once; the answer is the editor with that corner put at any place, and selected. */
  takeHold(editor: Editor<T>, hold: Hold, records: PlanRecords): (aim: Aim) => Editor;
  remove(editor: Editor<T>, corner: CornerIndex, records: PlanRecords): Editor;
}

function spliced<T>(
  { paths, withPaths }: ToolPaths<T>,
  tool: T,
  { ring, index }: CornerIndex,
  removed: 0 | 1,
  ...added: Position[]
): T {
  const copies = paths(tool).map((path) => [...path]);
  copies[ring].splice(index, removed, ...added);
  return withPaths(tool, copies);
}

function snapped<T>(
  { snapShare = 1, lineId }: ToolPaths<T>,
  tool: T,
  aim: Aim,
  records: PlanRecords,
): Position {
  const exceptIds = compact([lineId?.(tool)]);
  return snap({ ...aim, reachM: aim.reachM * snapShare }, records, { exceptIds });
}

/** Corners that belong to the tool alone, so that no stand follows them. */
export function freeCorners<T extends Tool>(own: ToolPaths<T>): Corners<T> {
  return {
    ...own,
    takeHold(editor, hold, records) {
      const isNew = hold.kind === 'midpoint';
      const corner = { ...hold.corner, index: hold.corner.index + Number(isNew) };
      const tool = isNew ? spliced(own, editor.tool, corner, 0, hold.position) : editor.tool;
      const paths = own.paths(tool);
      const path = paths[corner.ring];
      const shares = sharesOf(
        path,
        corner.index,
        hold.span ?? { beforeM: 0, afterM: 0 },
        own.isGrowing(tool),
      );
      const movedTo = (to: Position): T => {
        const moved = path.map((each, index) =>
          carry(each, shares.get(index), path[corner.index], to),
        );
        return own.withPaths(
          tool,
          paths.map((other) => (other === path ? moved : other)),
        );
      };
      return (aim) => withStep(editor, movedTo(snapped(own, tool, aim, records)), corner);
    },
    remove(editor, corner) {
      const { tool } = editor;
      return own.isGrowing(tool) || own.paths(tool)[corner.ring].length > FEWEST_RING_CORNERS
        ? withStep(editor, spliced(own, tool, corner, 1))
        : { ...editor, refusal: { type: 'notRemoved', reason: 'tooFewCorners' } };
    },
  };
}

function append<T extends Tool>(corners: Corners<T>, editor: Editor<T>, at: Position): Editor {
  const [path] = corners.paths(editor.tool);
  // A double tap, or a second press without having walked on.
  const last = path.at(-1);
  if (last && rulerAt(last).distanceM(last, at) <= BORDER_TOLERANCE_M) return editor;
  return withStep(editor, spliced(corners, editor.tool, { ring: 0, index: path.length }, 0, at));
}

/** What every line and outline does with taps, drags and the panel's buttons. */
export function reduceCorners<T extends Tool>(
  corners: Corners<T>,
  editor: Editor<T>,
  event: ToolEvent,
  records: PlanRecords,
): Editor {
  const { tool, corner } = editor;
  const paths = corners.paths(tool);
  const isGrowing = corners.isGrowing(tool);
  const put = (hold: Hold, aim: Aim, isSelected = !isGrowing): Editor => {
    const next = corners.takeHold(editor, hold, records)(aim);
    return isSelected ? next : { ...next, corner: undefined };
  };
  const insert = (hold: Hold): Editor => put(hold, { position: hold.position, reachM: 0 });

  switch (event.type) {
    case 'tapMap':
    case 'place': {
      const { aim } = event;
      if (event.type === 'place' && corner) {
        const { metresPerPixel } = aim;
        const path = paths[corner.ring];
        const span = metresPerPixel
          ? thin(path, { isOpen: isGrowing, selectedIndex: corner.index, metresPerPixel }).spanOf(
              corner.index,
            )
          : undefined;
        return put({ kind: 'handle', corner, position: path[corner.index], span }, aim, false);
      }
      if (isGrowing) return append(corners, editor, snapped(corners, tool, aim, records));

      const edge = nearestOnEdge(paths, aim.position);
      if (edge && event.type === 'place') return put({ kind: 'midpoint', ...edge }, aim, false);
      if (edge && edge.distanceM <= aim.reachM) return insert({ kind: 'midpoint', ...edge });
      return { ...editor, corner: undefined };
    }
    case 'tapHandle':
      if (event.hold.kind === 'midpoint') return insert(event.hold);
      return {
        ...editor,
        corner: isEqual(corner, event.hold.corner) ? undefined : event.hold.corner,
      };
    case 'dropHandle':
      return put(event.hold, event.aim);
    case 'removeCorner': {
      if (!corner) return editor;
      if (!isLastOfHole(paths, corner)) return corners.remove(editor, corner, records);
      const otherRings = paths.filter((_, ring) => ring !== corner.ring);
      return withStep(editor, corners.withPaths(tool, otherRings));
    }
    case 'pickStand':
    case 'remedy':
      return editor;
  }
}

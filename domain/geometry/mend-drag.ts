import mapValues from 'lodash/mapValues';
import takeWhile from 'lodash/takeWhile';

import type { Position } from '@/domain/schema/polygon';
import { findOutlineFault } from './outline-fault';
import { redrawStretch } from './redraw';
import { keyOf } from './segment';
import type { CornerRef, OutlinesById } from './shared-border';
import { walkFrom } from './span';

/** The corners around `corner` that have moved, and the first on either side that has not. */
function movedStretch(
  before: OutlinesById,
  after: OutlinesById,
  { standId, ring, index }: CornerRef,
): Position[] {
  const unmoved = new Set(before[standId].coordinates[ring].map(keyOf));
  const path = after[standId].coordinates[ring].slice(0, -1);
  const [back, on] = ([-1, 1] as const).map((step) => {
    const corners = [...walkFrom(path, index, step, false)].map((each) => path[each.index]);
    return corners.slice(0, takeWhile(corners, (each) => !unmoved.has(keyOf(each))).length + 1);
  });
  return [...back.reverse(), path[index], ...on];
}

/**
 * A junction that is dragged past the next corners of the border between two neighbours folds
 * their outlines. This answers the same move as a redrawn stretch, where that is sound.
 */
export function mendDrag(
  before: OutlinesById,
  after: OutlinesById,
  corner: CornerRef,
): OutlinesById | undefined {
  const foldedIds = Object.keys(after).filter(
    (id) => after[id] !== before[id] && findOutlineFault(after[id]),
  );
  if (foldedIds.length === 0 || foldedIds.includes(corner.standId)) return undefined;
  // An outline that was faulty already cannot be clipped.
  if (Object.keys(after).some((id) => findOutlineFault(before[id]))) return undefined;
  const redrawn = redrawStretch(corner.standId, movedStretch(before, after, corner), before);
  if (redrawn.type !== 'redrawn' || Object.values(redrawn.pieces).some(({ length }) => length > 1))
    return undefined;
  return mapValues(redrawn.pieces, ([outline]) => outline);
}

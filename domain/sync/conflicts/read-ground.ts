import isEqual from 'lodash/isEqual';

import { outlinesById } from '@/domain/commands/move-ground';
import { areaM2 } from '@/domain/geometry/area';
import { cutOut } from '@/domain/geometry/cut-out';
import type { PiecesById } from '@/domain/geometry/give-way';
import { moveAgain } from '@/domain/geometry/move-again';
import { overlapM2 } from '@/domain/geometry/overlap';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon } from '@/domain/schema/polygon';
import type { QueuedAction, QueuedChange } from '@/domain/sync/queued-action';
import { findHeir } from './heirs';

/** The outlines that an action drew. */
export interface Ground {
  /** For each stand that was there before: its own, then its new parts'. */
  readonly pieces: PiecesById;
  readonly patch?: Polygon;
}

/** Overlaps are measured flat, and differ a little from a stand's own area. */
const INSIDE_SHARE = 0.99;

export const outlineOf = ({ payload }: Change): Polygon => payload?.geometry as Polygon;

/** A stand that was drawn starts unvisited. One that took its values from another never does. */
export function isCopiedStand({ entity, before, payload }: QueuedChange): boolean {
  return entity === 'stand' && !before && payload?.status !== 'unvisited';
}

/** A part follows the stand that it came from, and a patch comes before them all. */
export function readGround({ changes }: QueuedAction): Ground | undefined {
  const pieces: Record<string, Polygon[]> = {};
  const patches: Polygon[] = [];
  let outlines = patches;
  for (const change of changes.filter(({ entity }) => entity === 'stand')) {
    if (!outlineOf(change)) return undefined;
    if (change.before) outlines = pieces[change.entityId] = [];
    if (change.before || isCopiedStand(change)) outlines.push(outlineOf(change));
  }
  return outlines === patches ? undefined : { pieces, patch: patches[0] };
}

function cutPartsAgain({ pieces }: Ground, records: PlanRecords): Ground | undefined {
  const [[id, [, ...drawn]]] = Object.entries(pieces);
  let kept = records.get('stand', id)?.geometry;
  if (!kept) return undefined;
  const parts: Polygon[] = [];
  for (const part of drawn) {
    if (overlapM2(part, kept) <= INSIDE_SHARE * areaM2(part)) return undefined;
    const cut = cutOut(part, { [id]: kept });
    if (cut?.type !== 'cut') return undefined;
    const [largest, ...others] = cut.pieces[id];
    parts.push(cut.patch, ...others);
    kept = largest;
  }
  return { pieces: { [id]: [kept, ...parts] } };
}

/**
 * If a colleague has changed a stand's outline, my patch, parts or border are taken from the ground
 * as it is now. The outline that I was left with would undo their merge, or swallow their new stand.
 */
export function cutAgain(
  { kind, changes }: QueuedAction,
  ground: Ground,
  records: PlanRecords,
): Ground | undefined {
  const seen = changes.flatMap(({ entity, entityId: id, before }) =>
    entity === 'stand' && before ? { id, old: before.geometry as Polygon } : [],
  );
  const hasMoved = seen.some(({ id, old }) => !isEqual(old, records.get('stand', id)?.geometry));
  // A stand whose ground is free comes back instead.
  const isHeld = seen.every(({ id }) => records.get('stand', id) ?? findHeir(records, id));
  if (!hasMoved || !isHeld) return undefined;
  const stands = outlinesById(records.all('stand'));
  if (kind === 'reshape') {
    const moves = seen.map(({ id, old }) => ({ old, pieces: ground.pieces[id] }));
    const pieces = moveAgain(moves, stands);
    return pieces && { pieces };
  }
  if (!ground.patch) return cutPartsAgain(ground, records);
  const cut = cutOut(ground.patch, stands);
  return cut?.type === 'cut' ? cut : undefined;
}

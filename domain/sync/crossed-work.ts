import { moveToStand, upsert } from '@/domain/commands/command';
import { areaM2 } from '@/domain/geometry/area';
import { boxOf } from '@/domain/geometry/box';
import { contains } from '@/domain/geometry/contains';
import { innerPoint } from '@/domain/geometry/inner-point';
import { standAt } from '@/domain/geometry/stand-at';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { nextStandNumber } from '@/domain/rules/next-stand-number';
import { ENTITIES, parentOf, type Entity } from '@/domain/schema/entities';
import type { Polygon, Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import { plainText } from '@/domain/stand-list/stand-number';

import type { Consequence } from './consequence';
import { changesOf, type QueuedAction } from './queued-action';

// Two planners' work can cross with no record in common, so that the server takes both.

export interface Adjustment {
  readonly change: Change;
  readonly consequence: Consequence;
}

export interface RecordRef {
  readonly entity: Entity;
  readonly entityId: string;
}

/** A border that was only adjusted leaves a treatment about the same ground. */
export const SAME_GROUND_WITHIN = 0.05;

export function markForReview({ id, status }: Stand): Adjustment[] {
  if (status === 'needsReview') return [];
  const change = upsert('stand', id, { status: 'needsReview' });
  return [{ change, consequence: { type: 'review', entity: 'stand', id } }];
}

export function handTo(stand: Stand, { entity, entityId: id }: RecordRef): Adjustment {
  const change = moveToStand(entity, id, stand.id);
  return { change, consequence: { type: 'move', entity, id, standId: stand.id } };
}

function adjustToOutline(
  records: PlanRecords,
  ref: RecordRef,
  stand: Stand,
  seen: Polygon,
): Adjustment[] {
  const rules = ENTITIES[ref.entity].inStand;
  if (rules?.onSplit === 'followGround') {
    const { lon, lat } = records.get(ref.entity, ref.entityId) as { lon: number; lat: number };
    const position: Position = [lon, lat];
    const hasLeft = contains(seen, position) && !contains(stand.geometry, position);
    const holder = hasLeft && standAt(records, position);
    return holder ? [handTo(holder, ref), ...(rules.reopens ? markForReview(stand) : [])] : [];
  }
  const growth = areaM2(stand.geometry) / areaM2(seen) - 1;
  if (!rules || rules.onSplit === 'stay' || Math.abs(growth) <= SAME_GROUND_WITHIN) return [];
  const parts = records
    .standsIn(boxOf(seen))
    .filter(({ geometry }) => contains(seen, innerPoint(geometry)));
  return [stand, ...parts].flatMap(markForReview);
}

/**
 * For records that were made for an outline that their stand no longer has: plots and markers
 * follow the ground, and a stand whose plots or treatments were meant for other ground is marked.
 */
export function adjustToOutlines(
  records: PlanRecords,
  made: readonly RecordRef[],
  seenOutlines: ReadonlyMap<string, Polygon>,
): Adjustment[] {
  return made.flatMap((ref) => {
    const record = records.get(ref.entity, ref.entityId);
    const stand = record && records.get('stand', parentOf(ref.entity, record)?.id ?? '');
    const seen = stand && seenOutlines.get(stand.id);
    return seen ? adjustToOutline(records, ref, stand, seen) : [];
  });
}

/** Each stand's first outline in these changes' `before` or `serverBefore`. */
export function listFirstOutlines(
  actions: readonly QueuedAction[],
  side: 'before' | 'serverBefore',
): [string, Polygon][] {
  return changesOf(actions)
    .reverse()
    .flatMap(({ entity, entityId, [side]: values }) =>
      entity === 'stand' && values?.geometry ? [[entityId, values.geometry as Polygon]] : [],
    );
}

/** What the planner added or put in place, leaving out what a split only copied. */
export function listPlaced(actions: readonly QueuedAction[]): RecordRef[] {
  return changesOf(actions.filter(({ kind }) => kind === 'edit')).filter(
    ({ before, payload }) => !before || payload?.lon !== undefined,
  );
}

/** Gives the next free number to each new stand whose automatic one a `rival` has too. */
export function renumberNewStands(
  records: PlanRecords,
  actions: readonly QueuedAction[],
  rivals: readonly Stand[],
): Adjustment[] {
  const made = changesOf(actions.filter(({ kind }) => kind !== 'keepMine')).filter(
    ({ entity, before }) => entity === 'stand' && !before,
  );
  if (made.length === 0) return [];
  const taken = new Set(rivals.map(({ number }) => plainText(number)));
  const clashing = made.flatMap(({ entityId, payload }) => {
    const stand = records.get('stand', entityId);
    return stand && stand.number === payload?.number && taken.has(stand.number) ? stand : [];
  });
  const firstFree = Number(nextStandNumber(records.all('stand')));
  return clashing.map(({ id, number: from }, index) => {
    const to = String(firstFree + index);
    const consequence = { type: 'renumber', entity: 'stand', id, from, to } as const;
    return { change: upsert('stand', id, { number: to }), consequence };
  });
}

import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import {
  ENTITIES,
  ENTITY_NAMES,
  linkTo,
  type Entity,
  type Entry,
  type StandRules,
} from '@/domain/schema/entities';
import type { Polygon } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

import { copy, moveToStand, release, remove } from './command';
import { followGround } from './follow-ground';
import { mergeLandUse, splitLandUse } from './land-use-changes';
import { shareCompletedWork } from './share-completed-work';

export interface Split {
  readonly records: PlanRecords;
  readonly stand: Stand;
  /** The first keeps the stand's id. */
  readonly parts: readonly { readonly id: string; readonly geometry: Polygon }[];
  readonly newId: () => string;
}

export interface Merge {
  readonly records: PlanRecords;
  readonly kept: Stand;
  readonly other: Stand;
  readonly geometry: Polygon;
  readonly newId: () => string;
}

const ON_SPLIT: Record<StandRules['onSplit'], (split: Split, entity: Entity) => Change[]> = {
  stay: () => [],
  copy: ({ records, stand, parts, newId }, entity) =>
    parts.slice(1).flatMap(({ id }) => {
      const link = linkTo(entity, { entity: 'stand', id });
      return records.children(entity, stand.id).map((each) => copy(entity, each, newId(), link));
    }),
  shareLandUse: splitLandUse,
  shareWork: shareCompletedWork,
  followGround: ({ records, parts }, entity) =>
    followGround(records, Object.fromEntries(parts.map(({ id, geometry }) => [id, geometry])), [
      entity,
    ]),
};

const ON_MERGE: Record<StandRules['onMerge'], (merge: Merge, entity: Entity) => Change[]> = {
  move: ({ records, kept, other }, entity) =>
    records.children(entity, other.id).map(({ id }) => moveToStand(entity, id, kept.id)),
  delete: ({ records, other }, entity) =>
    records.children(entity, other.id).map(({ id }) => remove(entity, id)),
  addLandUse: mergeLandUse,
};

const ON_DELETE: Record<StandRules['onDelete'], (entity: Entity, id: string) => Change> = {
  delete: remove,
  release,
};

function forEachKind(changesFor: (rules: StandRules, entity: Entity) => Change[]): Change[] {
  return ENTITY_NAMES.flatMap((entity) => {
    const rules = ENTITIES[entity].inStand;
    return rules ? changesFor(rules, entity) : [];
  });
}

export function splitBelongings(split: Split): Change[] {
  return forEachKind(({ onSplit }, entity) => ON_SPLIT[onSplit](split, entity));
}

export function mergeBelongings(merge: Merge): Change[] {
  return forEachKind(({ onMerge }, entity) => ON_MERGE[onMerge](merge, entity));
}

export function deleteBelongings(records: PlanRecords, standId: string): Change[] {
  return forEachKind(({ onDelete }, entity) =>
    records.children(entity, standId).map(({ id }) => ON_DELETE[onDelete](entity, id)),
  );
}

/** The stand's records that its deletion, or its being merged away, would delete. */
export function listLosses(
  records: PlanRecords,
  standId: string,
  event: 'onDelete' | 'onMerge',
): Entry[] {
  return records
    .childrenOfAnyKind(standId)
    .filter(({ entity }) => ENTITIES[entity].inStand?.[event] === 'delete');
}

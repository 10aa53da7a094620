import { deletedWith } from '@/domain/records/apply-changes';
import {
  ENTITIES,
  ENTITY_NAMES,
  parentOf,
  type AnyRecord,
  type Entry,
} from '@/domain/schema/entities';
import type { Cursor, Plan } from '@/domain/schema/plan';
import type { Bundle } from '@/domain/schema/wire';
import type { CopyEntry, LocalView } from './local-view';

export function bundleOf(plan: Plan, entries: readonly Entry[]): Bundle {
  const lists = ENTITY_NAMES.map((entity) => [
    ENTITIES[entity].bundleKey,
    entries.filter((entry) => entry.entity === entity).map((entry) => entry.record),
  ]);
  return { plan, ...Object.fromEntries(lists) };
}

export function entriesOf(bundle: Bundle): Entry[] {
  return ENTITY_NAMES.flatMap((entity) =>
    (bundle[ENTITIES[entity].bundleKey] ?? []).map((record) => ({ entity, record })),
  );
}

export function cursorAt({ epoch, version, changedAt }: Plan): Cursor {
  return { epoch, version, changedAt, entities: ENTITY_NAMES };
}

/**
 * Whether what changed after the cursor makes the copy complete. It does not after a restore of
 * the server, or when an older app took the copy and passed over entities that it did not know.
 */
export function canContinueFrom(cursor: Cursor | null, plan: Plan): cursor is Cursor {
  return (
    cursor?.epoch === plan.epoch && ENTITY_NAMES.every((each) => cursor.entities?.includes(each))
  );
}

export function copyEntriesOf(bundle: Bundle, view: LocalView): CopyEntry[] {
  return entriesOf(bundle).map(({ entity, record }) => {
    const known = view.copy.getEvenIfDeleted(entity, record.id)?.version === record.version;
    return {
      entity,
      record,
      foreignVersion: known ? view.foreignVersionOf(record.id) : view.foreignVersionWith(record),
    };
  });
}

/** A record that the server has lost is kept, so that queued work can be shown and sent whole. */
export function asLost(record: AnyRecord, parentId?: string): AnyRecord {
  const lost = { ...record, version: 0, deleted: true, deletedWith: parentId };
  return lost;
}

/** What the copy holds and a whole bundle lacks, as after a restore of the server. */
export function entriesLostFrom(incoming: readonly Entry[], view: LocalView): CopyEntry[] {
  const present = new Set(incoming.map((entry) => entry.record.id)).add(view.planId);
  return view.copy
    .everyEntry()
    .filter(({ record }) => !present.has(record.id))
    .map(({ entity, record }) => {
      const parentId = parentOf(entity, record)?.id ?? view.planId;
      const lostParentId = present.has(parentId) ? undefined : parentId;
      const lost = asLost(record, record.deleted ? deletedWith(record) : lostParentId);
      return { entity, record: lost, foreignVersion: view.foreignVersionWith(lost) };
    });
}

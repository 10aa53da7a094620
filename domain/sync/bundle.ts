import {
  ENTITIES,
  ENTITY_NAMES,
  parentOf,
  type Entity,
  type Entry,
} from '@/domain/schema/entities';
import type { Plan } from '@/domain/schema/plan';
import type { Bundle } from '@/domain/schema/wire';
import type { CopyEntry, LocalView } from './local-view';
import type { QueuedAction } from './queued-action';

export function bundleOf(plan: Plan, entries: readonly Entry[]): Bundle {
  const lists = ENTITY_NAMES.map((entity) => [
    ENTITIES[entity].bundleKey,
    entries.filter((entry) => entry.entity === entity).map((entry) => entry.record),
  ]);
  return { plan, ...Object.fromEntries(lists) };
}

export function entriesOf(bundle: Bundle): Entry[] {
  return ENTITY_NAMES.flatMap((entity) =>
    bundle[ENTITIES[entity].bundleKey].map((record) => ({ entity, record })),
  );
}

export function copyEntriesOf(bundle: Bundle, view: LocalView): CopyEntry[] {
  return entriesOf(bundle).map(({ entity, record }) => {
    const known = view.copy.find(entity, record.id)?.version === record.version;
    return {
      entity,
      record,
      foreignVersion: known ? view.foreignVersionOf(record.id) : record.version,
    };
  });
}

/**
 * Records that a whole bundle lacks although queued work needs them or their children. They
 * stay in the copy at version 0, so that the work can still be shown and sent whole.
 */
export function entriesKeptForQueue(
  incoming: readonly Entry[],
  view: LocalView,
  queue: readonly QueuedAction[],
): CopyEntry[] {
  const present = new Set(incoming.map((entry) => entry.record.id));
  const kept: CopyEntry[] = [];
  function keep(entity: Entity, id: string): void {
    const held = view.copy.find(entity, id);
    if (held && !present.has(id)) {
      present.add(id);
      kept.push({ entity, record: { ...held, version: 0 }, foreignVersion: 0 });
    }
    const parent = parentOf(entity, view.records.find(entity, id) ?? {});
    if (parent && parent.entity !== 'plan') keep(parent.entity, parent.id);
  }
  for (const change of queue.flatMap((action) => action.changes))
    keep(change.entity, change.entityId);
  return kept;
}

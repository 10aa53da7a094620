import { boxesMeet, boxOf, type Box } from '@/domain/geometry/box';
import {
  ENTITY_NAMES,
  parentOf,
  type AnyRecord,
  type Entity,
  type Entry,
  type RecordOf,
} from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';

/** Records by id, and the ids of each parent's children once someone has asked for them. */
interface Table {
  readonly byId: Map<string, AnyRecord>;
  idsByParent?: Map<string, Set<string>>;
}

/**
 * The records of one plan. Records are immutable; the collection is not, so that a save costs
 * the same in any size of plan. `layer()` gives a draft that reads through to this one.
 */
export class PlanRecords {
  private readonly tables = new Map<Entity, Table>();

  constructor(
    readonly planId: string,
    private readonly base?: PlanRecords,
  ) {}

  layer(): PlanRecords {
    return new PlanRecords(this.planId, this);
  }

  put(entity: Entity, record: AnyRecord): void {
    let table = this.tables.get(entity);
    if (!table) this.tables.set(entity, (table = { byId: new Map() }));
    table.byId.set(record.id, record);
    if (table.idsByParent) indexByParent(table.idsByParent, entity, record);
  }

  putAll(entries: Iterable<Entry>): void {
    for (const { entity, record } of entries) this.put(entity, record);
  }

  getEvenIfDeleted<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    const own = this.tables.get(entity)?.byId.get(id) as RecordOf<E> | undefined;
    return own ?? this.base?.getEvenIfDeleted(entity, id);
  }

  get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    const record = this.getEvenIfDeleted(entity, id);
    return record?.deleted ? undefined : record;
  }

  all<E extends Entity>(entity: E): RecordOf<E>[] {
    return [...this.merged(entity).values()].filter((record) => !record.deleted) as RecordOf<E>[];
  }

  children<E extends Entity>(entity: E, parentId: string): RecordOf<E>[] {
    const children: RecordOf<E>[] = [];
    for (const id of this.candidateIds(entity, parentId)) {
      const record = this.get(entity, id);
      if (record && parentOf(entity, record)?.id === parentId) children.push(record);
    }
    return children;
  }

  childrenOfAnyKind(parentId: string): Entry[] {
    return this.childEntries(parentId).filter(({ record }) => !record.deleted);
  }

  /** Every record, deleted ones included. */
  everyEntry(): Entry[] {
    return ENTITY_NAMES.flatMap((entity) =>
      [...this.merged(entity).values()].map((record) => ({ entity, record })),
    );
  }

  /** Every record that has this parent, deleted ones included. */
  childEntries(parentId: string): Entry[] {
    return ENTITY_NAMES.flatMap((entity) =>
      [...this.candidateIds(entity, parentId)].flatMap((id) => {
        const record = this.getEvenIfDeleted(entity, id);
        return record && parentOf(entity, record)?.id === parentId ? [{ entity, record }] : [];
      }),
    );
  }

  /** The record's marker and stand, nearest first, even when they are deleted. */
  ancestors(entity: Entity, id: string): Entry[] {
    const parent = parentOf(entity, this.getEvenIfDeleted(entity, id) ?? {});
    if (!parent || parent.entity === 'plan') return [];
    const record = this.getEvenIfDeleted(parent.entity, parent.id);
    return record
      ? [{ entity: parent.entity, record }, ...this.ancestors(parent.entity, parent.id)]
      : [];
  }

  standsIn(box: Box): Stand[] {
    return this.all('stand').filter((stand) => boxesMeet(box, boxOf(stand.geometry)));
  }

  /** The live records of one kind that were put in this layer itself. */
  own<E extends Entity>(entity: E): RecordOf<E>[] {
    const records = [...(this.tables.get(entity)?.byId.values() ?? [])];
    return records.filter((record) => !record.deleted) as RecordOf<E>[];
  }

  /** What was put in this layer itself, deleted records included. */
  ownEntries(): Entry[] {
    const entries: Entry[] = [];
    for (const [entity, { byId }] of this.tables)
      for (const record of byId.values()) entries.push({ entity, record });
    return entries;
  }

  private merged(entity: Entity): ReadonlyMap<string, AnyRecord> {
    const own = this.tables.get(entity)?.byId;
    const below = this.base?.merged(entity);
    if (!own || !below) return own ?? below ?? new Map();
    const merged = new Map(below);
    own.forEach((record, id) => merged.set(id, record));
    return merged;
  }

  /** Ids that have had this parent in any layer; `children` drops those that moved on. */
  private candidateIds(entity: Entity, parentId: string): Iterable<string> {
    const below = this.base?.candidateIds(entity, parentId) ?? [];
    const table = this.tables.get(entity);
    if (!table) return below;
    if (!table.idsByParent) {
      const index = (table.idsByParent = new Map());
      table.byId.forEach((record) => indexByParent(index, entity, record));
    }
    const own = table.idsByParent.get(parentId);
    return own ? new Set([...below, ...own]) : below;
  }
}

function indexByParent(index: Map<string, Set<string>>, entity: Entity, record: AnyRecord): void {
  const parentId = parentOf(entity, record)?.id;
  if (parentId) index.set(parentId, (index.get(parentId) ?? new Set<string>()).add(record.id));
}

import type { Insertable } from 'kysely';

import { boxOf } from '@/domain/geometry/box';
import { parentOf } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';
import type { StampedEntry, StoredEntry } from '@/domain/sync/server/sync-storage';

import { inChunks } from './in-chunks';
import type { Database, Tables } from './tables';

function rowOf({ entity, record, planId, stamp }: StampedEntry): Insertable<Tables['record']> {
  const [west, south, east, north] =
    entity === 'stand' ? boxOf((record as Stand).geometry) : [null, null, null, null];
  return {
    id: record.id,
    plan_id: planId,
    entity,
    parent_id: parentOf(entity, record)?.id ?? planId,
    stamp,
    deleted: record.deleted ? 1 : 0,
    west,
    south,
    east,
    north,
    json: JSON.stringify(record),
  };
}

export function entryOf(row: Pick<Tables['record'], 'plan_id' | 'entity' | 'json'>): StoredEntry {
  return { planId: row.plan_id, entity: row.entity, record: JSON.parse(row.json) };
}

const REWRITTEN = [
  'parent_id',
  'stamp',
  'deleted',
  'west',
  'south',
  'east',
  'north',
  'json',
] as const;

export async function writeRecords(db: Database, entries: readonly StampedEntry[]): Promise<void> {
  await inChunks(entries, (part) =>
    db
      .insertInto('record')
      .values(part.map(rowOf))
      .onConflict((conflict) =>
        conflict
          .columns(['id', 'plan_id'])
          .doUpdateSet((eb) =>
            Object.fromEntries(REWRITTEN.map((column) => [column, eb.ref(`excluded.${column}`)])),
          ),
      )
      .execute(),
  );
}

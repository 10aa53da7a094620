import type { Insertable, SelectQueryBuilder } from 'kysely';
import once from 'lodash/once';
import partition from 'lodash/partition';

import { boxAround, type Box } from '@/domain/geometry/box';
import { geometryOf, jsonWithoutGeometry } from '@/domain/records/geometry-apart';
import { parentOf, type Entry } from '@/domain/schema/entities';
import type { Position, Ring } from '@/domain/schema/polygon';
import type { StampedEntry, StoredEntry } from '@/domain/sync/server/sync-storage';
import { withRows } from '@/utils/with-rows';

import { inChunks } from './in-chunks';
import type { Database, Tables } from './tables';

type RecordRow = Insertable<Tables['record']>;
type WholeRow = Pick<Tables['record'], 'plan_id' | 'entity' | 'fields'> & {
  geometry: string | null;
};

/** Records, each with its geometry's JSON if it has one. */
export function selectRecords(db: Database): SelectQueryBuilder<Tables, 'record', WholeRow> {
  return db
    .selectFrom('record')
    .select(['plan_id', 'entity', 'fields'])
    .select((eb) =>
      eb
        .selectFrom('geometry')
        .select('geometry.json')
        .whereRef('geometry.id', '=', 'record.id')
        .whereRef('geometry.plan_id', '=', 'record.plan_id')
        .as('geometry'),
    );
}

const storedGeometries = new WeakSet<object>();

/** Most changes never look at the geometry, so it is parsed when one does. */
function storedGeometry(json: string): object {
  const parsed = once(() => JSON.parse(json));
  const geometry = {
    get type() {
      return parsed().type;
    },
    get coordinates() {
      return parsed().coordinates;
    },
  };
  storedGeometries.add(geometry);
  return geometry;
}

export function entryOf(row: WholeRow): StoredEntry {
  const record = JSON.parse(row.fields);
  if (row.geometry) record.geometry = storedGeometry(row.geometry);
  return { planId: row.plan_id, entity: row.entity, record };
}

function hasNewGeometry(entry: Entry): boolean {
  const geometry = geometryOf(entry);
  return !!geometry && !storedGeometries.has(geometry);
}

function rowOf(entry: StampedEntry): RecordRow {
  const { entity, record, planId, stamp } = entry;
  return {
    id: record.id,
    plan_id: planId,
    entity,
    parent_id: parentOf(entity, record)?.id ?? planId,
    stamp,
    deleted: record.deleted ? 1 : 0,
    fields: jsonWithoutGeometry(entry),
  };
}

function boxAroundGeometry(geometry: object): Box {
  const { type, coordinates } = geometry as { type: string; coordinates: Position[] | Ring[] };
  return boxAround((type === 'Polygon' ? coordinates[0] : coordinates) as Position[]);
}

function rowWithBoxOf(entry: StampedEntry): RecordRow {
  const [west, south, east, north] = boxAroundGeometry(geometryOf(entry) as object);
  return { ...rowOf(entry), west, south, east, north };
}

async function upsertRows<Table extends 'record' | 'geometry'>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  const rewritten = Object.keys(rows[0]).filter(
    (column) => !['id', 'plan_id', 'entity'].includes(column),
  ) as (keyof RecordRow)[];
  await withRows(db.insertInto(table as 'record'), rows as unknown as RecordRow[])
    .onConflict((conflict) =>
      conflict
        .columns(['id', 'plan_id'])
        .doUpdateSet((eb) =>
          Object.fromEntries(rewritten.map((column) => [column, eb.ref(`excluded.${column}`)])),
        ),
    )
    .execute();
}

/** A geometry that `entryOf` gave is on disk already, and is not written again. */
export async function writeRecords(db: Database, entries: readonly StampedEntry[]): Promise<void> {
  await inChunks(entries, async (part) => {
    const [reshaped, others] = partition(part, hasNewGeometry);
    await upsertRows(db, 'record', others.map(rowOf));
    await upsertRows(db, 'record', reshaped.map(rowWithBoxOf));
    const geometries = reshaped.map((entry) => ({
      id: entry.record.id,
      plan_id: entry.planId,
      json: JSON.stringify(geometryOf(entry)),
    }));
    await upsertRows(db, 'geometry', geometries);
    return [];
  });
}

import { sql } from 'kysely';

import type { Database } from './tables';

/** Append only: a migration's number is its place in this list, and released ones never change. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table plan (user_id text not null, id text not null, json text not null,
      primary key (user_id, id))`,
    `create table record (user_id text not null, plan_id text not null, entity text not null,
      id text not null, version integer not null, foreign_version integer not null,
      json text not null, primary key (user_id, plan_id, id))`,
    `create table action (user_id text not null, seq integer not null, json text not null,
      primary key (user_id, seq))`,
    `create table item (user_id text not null, kind text not null, key text not null,
      json text not null, primary key (user_id, kind, key))`,
  ],
  [
    `create table geometry (user_id text not null, plan_id text not null, id text not null,
      json text not null, primary key (user_id, plan_id, id))`,
    `insert into geometry select user_id, plan_id, id, json_extract(json, '$.geometry')
      from record where entity = 'stand'`,
    `update record set json = json_remove(json, '$.geometry') where entity = 'stand'`,
    `create table queue_counter (user_id text primary key, last_seq integer not null)`,
    `create table sent_action (user_id text not null, plan_id text not null, at text not null,
      seq integer not null, json text not null, primary key (user_id, plan_id, at, seq))`,
  ],
];

export async function migrate(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const applied = rows[0].user_version;
  if (applied > MIGRATIONS.length)
    throw new Error('The stored data needs a newer version of the app');
  if (applied === MIGRATIONS.length) return;
  await db.transaction().execute(async (trx) => {
    for (const statement of MIGRATIONS.slice(applied).flat()) await sql.raw(statement).execute(trx);
    await sql.raw(`pragma user_version = ${MIGRATIONS.length}`).execute(trx);
  });
}

import { randomUUID } from 'node:crypto';

import { PostgresAdapter, sql } from 'kysely';

import type { Database } from './tables';

const statements =
  (...texts: string[]) =>
  async (db: Database): Promise<void> => {
    for (const text of texts) await sql.raw(text).execute(db);
  };

/** Done here and not in SQL, since PostgreSQL's JSON refuses some text that notes may hold. */
async function moveOutlines(db: Database): Promise<void> {
  const stands = await db
    .selectFrom('record')
    .select(['id', 'plan_id'])
    .where('entity', '=', 'stand')
    .execute();
  for (const key of stands) {
    const isStand = sql<boolean>`id = ${key.id} and plan_id = ${key.plan_id}`;
    const row = await db
      .selectFrom('record')
      .select('fields')
      .where(isStand)
      .executeTakeFirstOrThrow();
    const { geometry, ...fields } = JSON.parse(row.fields);
    await db
      .insertInto('geometry')
      .values({ ...key, json: JSON.stringify(geometry) })
      .execute();
    await db
      .updateTable('record')
      .set({ fields: JSON.stringify(fields) })
      .where(isStand)
      .execute();
  }
}

/** Append only: a migration's number is its place in this list, and released ones never change. */
const MIGRATIONS: readonly ((db: Database) => Promise<void>)[] = [
  async (db) => {
    await statements(
      `create table server (
        epoch text not null, version_floor bigint not null, is_backup integer not null default 0)`,
      `create table account (
        id text primary key, email text not null unique, password_hash text not null,
        disabled integer not null default 0)`,
      `create table token (
        hash text primary key, kind text not null, sign_in_id text not null,
        account_id text not null references account, parent_hash text, issued_at bigint not null)`,
      `create index token_sign_in on token (sign_in_id)`,
      `create table plan (
        id text primary key, name text not null, property_designation text not null,
        owner_ref text not null, version bigint not null, unfinished_since bigint)`,
      `create table assignment (
        account_id text not null references account, plan_id text not null references plan,
        active integer not null, primary key (account_id, plan_id))`,
      `create table record (
        id text not null, plan_id text not null references plan, entity text not null,
        parent_id text not null, stamp bigint not null, deleted integer not null,
        west double precision, south double precision, east double precision,
        north double precision, json text not null, primary key (id, plan_id))`,
      `create index record_stamp on record (plan_id, stamp)`,
      `create index record_parent on record (parent_id)`,
      `create index record_box on record (plan_id, entity, deleted, west, east, south, north)`,
      `create table receipt (
        account_id text not null references account, change_id text not null,
        entity text not null, entity_id text not null, version bigint not null, refusal text,
        primary key (account_id, change_id))`,
    )(db);
    await db.insertInto('server').values({ epoch: randomUUID(), version_floor: 1 }).execute();
  },
  async (db) => {
    await statements(
      `create table geometry (
        id text not null, plan_id text not null references plan, json text not null,
        primary key (id, plan_id))`,
      // A first-release server that is still running then fails, and serves no stand without outline.
      `alter table record rename column json to fields`,
      `create table history (
        plan_id text not null, version bigint not null, at text not null, epoch text not null,
        account_id text not null, json text not null, primary key (plan_id, version))`,
      `create table stand_history (
        plan_id text not null, stand_id text not null, version bigint not null,
        primary key (stand_id, version, plan_id))`,
      `alter table plan add column changed_at text`,
      `alter table receipt add column at text`,
    )(db);
    await moveOutlines(db);
  },
];

/** All in one transaction, which Kysely's own migrator does not use on SQLite. */
export async function migrate(db: Database): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // Processes that start together take turns. On SQLite the transaction sees to that.
    if (trx.getExecutor().adapter instanceof PostgresAdapter) {
      await sql`select pg_advisory_xact_lock(hashtext('forestry migrations'))`.execute(trx);
    }
    await sql`create table if not exists migration (number integer primary key)`.execute(trx);
    const { rows: applied } = await sql`select number from migration`.execute(trx);
    if (applied.length > MIGRATIONS.length) {
      throw new Error('The database was written by a newer release of this server');
    }
    for (const [index, migration] of [...MIGRATIONS.entries()].slice(applied.length)) {
      await migration(trx);
      await sql`insert into migration (number) values (${index + 1})`.execute(trx);
    }
  });
}

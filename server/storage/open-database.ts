import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Kysely, type Dialect } from 'kysely';

import { messageOf, UserError } from '@/server/user-error';

import { refuseLeftoverWal } from './damage';
import { startEpochIfRestored } from './epoch';
import { migrate } from './migrations';
import { postgresDialect } from './postgres-dialect';
import { sqliteDialect } from './sqlite-dialect';
import type { Database, Tables } from './tables';

export interface Storage {
  readonly dataDir: string;
  /** PostgreSQL. Without it the database is a SQLite file in `dataDir`. */
  readonly databaseUrl?: string;
}

export const sqlitePathIn = (dataDir: string): string => join(dataDir, 'forestry.sqlite');

function dialectOf({ dataDir, databaseUrl }: Storage): Dialect {
  if (databaseUrl) return postgresDialect(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  refuseLeftoverWal(sqlitePathIn(dataDir));
  return sqliteDialect(sqlitePathIn(dataDir));
}

export async function openDatabase(storage: Storage): Promise<Database> {
  let db: Database | undefined;
  try {
    db = new Kysely<Tables>({ dialect: dialectOf(storage) });
    await migrate(db);
    await startEpochIfRestored(db);
    return db;
  } catch (error) {
    await db?.destroy();
    // The address may hold a password, so it is not repeated.
    const place = storage.databaseUrl ? 'at DATABASE_URL' : sqlitePathIn(storage.dataDir);
    throw new UserError(`Cannot open the database ${place}: ${messageOf(error)}`);
  }
}

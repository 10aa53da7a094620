import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Kysely } from 'kysely';

import { migrate } from './migrations';
import { sqliteDialect } from './sqlite-dialect';
import type { Database, Tables } from './tables';

export async function openDatabase({ dataDir }: { dataDir: string }): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Kysely<Tables>({ dialect: sqliteDialect(join(dataDir, 'forestry.sqlite')) });
  await migrate(db);
  return db;
}

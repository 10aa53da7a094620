import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';

import { UserError } from '@/server/user-error';
import { writeThenRename } from '@/server/write-then-rename';

import { sqlitePathIn, type Storage } from './open-database';

/** Copies one snapshot of the embedded database, without keeping the server from writing. */
export async function backUp({ dataDir, databaseUrl }: Storage, target: string): Promise<void> {
  if (databaseUrl) throw new UserError('DATABASE_URL is set. Back up PostgreSQL with pg_dump');
  const source = sqlitePathIn(dataDir);
  if (!existsSync(source)) throw new UserError(`There is no database at ${source}. Check DATA_DIR`);
  if (existsSync(target)) throw new UserError(`${target} exists already. Name a new file`);

  await writeThenRename(target, async (draft) => {
    await writeFile(draft, '', { mode: 0o600 });
    runOn(source, 'vacuum into ?', draft);
    runOn(draft, 'update server set is_backup = 1');
  });
}

function runOn(path: string, statement: string, ...values: string[]): void {
  const database = new DatabaseSync(path, { timeout: 30_000 });
  try {
    database.prepare(statement).run(...values);
  } finally {
    database.close();
  }
}

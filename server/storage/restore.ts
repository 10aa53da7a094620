import { existsSync } from 'node:fs';
import { chmod, copyFile, link, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { Kysely } from 'kysely';

import { messageOf, UserError } from '@/server/user-error';

import { findDamage, refuseLeftoverWal } from './damage';
import { startOver } from './epoch';
import { keepLaterAccess, readLaterAccess, type LaterAccess } from './later-access';
import { migrate } from './migrations';
import { sqlitePathIn, type Storage } from './open-database';
import { sqliteDialect } from './sqlite-dialect';
import type { Tables } from './tables';

const SQLITE_BUSY = 5;

/** Every open connection holds a shared lock, so only an unused database can be had alone. */
function refuseInUse(path: string): void {
  let database: DatabaseSync | undefined;
  try {
    database = new DatabaseSync(path);
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    // Any other failure is damage, which is what a restore is for.
    if ((error as { errcode?: number }).errcode === SQLITE_BUSY)
      throw new UserError('The database is in use. Stop the server first');
  } finally {
    database?.close();
  }
}

async function copyChecked(file: string, draft: string): Promise<void> {
  if (!existsSync(file)) throw new UserError(`There is no file ${file}`);
  refuseLeftoverWal(file);
  // A copy of a whole data folder has its last changes in the -wal file.
  for (const suffix of ['', '-wal'].filter((each) => existsSync(file + each))) {
    await copyFile(file + suffix, draft + suffix);
    await chmod(draft + suffix, 0o600);
  }
  const problem = findDamage(draft) ?? (!readLaterAccess(draft) && 'it is not from this server');
  if (problem) throw new UserError(`${file} is no sound backup: ${problem}. Nothing was changed`);
}

async function prepare(draft: string, later: LaterAccess | undefined): Promise<string[]> {
  const db = new Kysely<Tables>({ dialect: sqliteDialect(draft) });
  try {
    await migrate(db);
    return await db.transaction().execute(async (trx) => {
      await startOver(trx);
      return later ? keepLaterAccess(trx, later) : [];
    });
  } catch (error) {
    throw new UserError(`${messageOf(error)}. Nothing was changed`);
  } finally {
    await db.destroy();
  }
}

/** The database keeps its name until the new one takes it, so a kill never leaves none. */
async function setAside(path: string, dataDir: string): Promise<string> {
  const folder = await mkdtemp(join(dataDir, `replaced-${new Date().toISOString().slice(0, 10)}-`));
  for (const file of [path, `${path}-wal`, `${path}-shm`].filter((each) => existsSync(each)))
    await (file === path ? link : rename)(file, join(folder, basename(file)));
  return folder;
}

/** Puts a backup in place of the embedded database, and answers with a report for the operator. */
export async function restore({ dataDir, databaseUrl }: Storage, file: string): Promise<string[]> {
  if (databaseUrl)
    throw new UserError('DATABASE_URL is set. Restore with pg_restore, then run new-epoch');
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const path = sqlitePathIn(dataDir);
  const scratch = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    const draft = sqlitePathIn(scratch);
    await copyChecked(file, draft);
    if (existsSync(path)) refuseInUse(path);
    const later = readLaterAccess(path);
    const remarks = await prepare(draft, later);
    const hasOld = [path, `${path}-wal`].some((each) => existsSync(each));
    const aside = hasOld && (await setAside(path, dataDir));
    await rename(draft, path);
    return [
      `Restored ${file}${aside ? `. The old files are in ${aside}` : ''}`,
      later
        ? 'Accounts, passwords and assignments are as they were before the restore'
        : 'No earlier database could be read. Repeat any "user" and "plan" command given since the backup, above all "user disable" and "user password"',
      ...remarks,
      'Every planner must sign in again. Their devices then send the work that the backup lacks',
    ];
  } finally {
    await rm(scratch, { recursive: true });
  }
}

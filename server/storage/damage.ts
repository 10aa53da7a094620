import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { messageOf, UserError } from '@/server/user-error';

/** In a SQLite header this byte is 2 for a file that keeps a -wal, and 1 for a backup. */
const JOURNAL_MODE_AT = 18;

const sizeOf = (path: string): number => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

function keepsWal(path: string): boolean {
  const [file, byte] = [openSync(path, 'r'), Buffer.alloc(1)];
  readSync(file, byte, 0, 1, JOURNAL_MODE_AT);
  closeSync(file);
  return byte[0] === 2;
}

/** Before the file is opened, since SQLite would lay the other database's last pages over it. */
export function refuseLeftoverWal(path: string): void {
  if (sizeOf(`${path}-wal`) === 0 || sizeOf(path) === 0 || keepsWal(path)) return;
  throw new UserError(
    `${path}-wal is left from another database and would damage this one. ` +
      'Move it and the -shm file away, or use "forestry-admin restore FILE"',
  );
}

/** What SQLite finds wrong with a database, if anything. It reads all, and changes nothing. */
export function findDamage(path: string): string | undefined {
  let database: DatabaseSync | undefined;
  try {
    database = new DatabaseSync(path, { readOnly: true, timeout: 30_000 });
    const finding = database.prepare('pragma integrity_check(1)').get()?.integrity_check;
    return finding === 'ok' ? undefined : String(finding).replaceAll('\n', ' ');
  } catch (error) {
    return messageOf(error);
  } finally {
    database?.close();
  }
}

export function refuseDamaged(path: string): void {
  refuseLeftoverWal(path);
  const damage = sizeOf(path) > 0 && findDamage(path);
  if (!damage) return;
  throw new UserError(
    `The database ${path} cannot be used (${damage}). A -wal file left from another database ` +
      'damages it so. Restore a backup with "forestry-admin restore FILE"',
  );
}

import { readConfig } from '@/server/config';
import { openDatabase } from '@/server/storage/open-database';
import type { Database } from '@/server/storage/tables';

export async function withDatabase(work: (db: Database) => Promise<void>): Promise<void> {
  const db = await openDatabase(readConfig(process.env));
  try {
    await work(db);
  } finally {
    await db.destroy();
  }
}

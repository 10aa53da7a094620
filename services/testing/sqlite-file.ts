import { DatabaseSync } from 'node:sqlite';

/** Real SQLite behind the calls that the app makes to expo-sqlite. */
export function sqliteFile(path = ':memory:') {
  const database = new DatabaseSync(path);
  return {
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(...parameters),
    execAsync: async (sql) => database.exec(sql),
    isInTransactionAsync: async () => database.isTransaction,
    closeAsync: async () => database.close(),
  };
}

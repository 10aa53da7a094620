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

/** A file in which one chosen statement fails, as it would at a kill or on a full disk. */
export function failingFile() {
  const file = sqliteFile();
  let [left, message] = [Infinity, ''];
  const failing =
    (call) =>
    (...parameters) =>
      left-- === 0 ? Promise.reject(new Error(message)) : call(...parameters);
  return {
    ...file,
    getAllAsync: failing(file.getAllAsync),
    execAsync: failing(file.execAsync),
    failAfter: (statements, text) => ([left, message] = [statements, text]),
  };
}

import type { SQLiteBindValue } from 'expo-sqlite';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import { migrate } from './migrations';
import type { Database, Tables } from './tables';

/** The part of expo-sqlite that the app uses. Only its async API works in a browser. */
export interface SqliteFile {
  getAllAsync<Row>(sql: string, parameters: SQLiteBindValue[]): Promise<Row[]>;
  execAsync(sql: string): Promise<void>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

const PRAGMAS = [
  // Most outlines then fit on a page. It applies to a new database only.
  'pragma page_size = 8192',
  'pragma journal_mode = wal',
  'pragma synchronous = full',
  // With 16 MB, a download's pages stay in memory until its commit and are written once.
  'pragma cache_size = -16384',
].join('; ');

/** One connection; Kysely's SQLite adapter lends it to one caller at a time. */
function driverOver(file: SqliteFile): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await file.getAllAsync(sql, parameters as SQLiteBindValue[]),
    }),
    streamQuery() {
      throw new Error('The device database does not stream');
    },
  };
  return {
    init: () => file.execAsync(PRAGMAS),
    acquireConnection: async () => connection,
    releaseConnection: async () => undefined,
    beginTransaction: () => file.execAsync('begin immediate'),
    commitTransaction: () => file.execAsync('commit'),
    async rollbackTransaction() {
      // A full disk rolls back by itself, and a second rollback would hide that error.
      if (await file.isInTransactionAsync()) await file.execAsync('rollback');
    },
    destroy: () => file.closeAsync(),
  };
}

export async function connect(file: SqliteFile): Promise<Database> {
  const db = new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driverOver(file),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  await migrate(db);
  return db;
}

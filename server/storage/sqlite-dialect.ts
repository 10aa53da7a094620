import { chmodSync, existsSync, statSync, writeFileSync } from 'node:fs';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import memoize from 'lodash/memoize';

/** Longer ones list many values, and come in too many lengths to keep. */
const LONGEST_KEPT_STATEMENT = 1000;

/** 16 MB. */
const BUSY_PAGES = 4000;

type Statement = ReturnType<SqliteDatabase['prepare']>;

/** SQLite makes a file that all can read, and gives its companions the same mode. */
function keepPrivate(path: string): void {
  // Never opened if it exists: closing it would drop this process's locks on it.
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  for (const file of [path, `${path}-wal`, `${path}-shm`]) {
    const stats = statSync(file, { throwIfNoEntry: false });
    const isOpenToAll = stats && stats.uid === process.getuid?.() && stats.mode & 0o007;
    if (isOpenToAll) chmodSync(file, 0o600);
  }
}

function openFile(path: string): SqliteDatabase {
  if (path !== ':memory:') keepPrivate(path);
  // The operator's commands write while the server runs, so a writer waits for its turn.
  const database = new DatabaseSync(path, { timeout: 30_000 });
  // FULL makes a commit durable before `ok` is sent.
  database.exec('pragma journal_mode = wal; pragma synchronous = full');
  // A large sync dirties more pages than the defaults hold, and would write each several times.
  database.exec(`pragma cache_size = ${BUSY_PAGES}; pragma wal_autocheckpoint = ${BUSY_PAGES}`);
  function prepare(text: string): Statement {
    const statement = database.prepare(text);
    return {
      reader: statement.columns().length > 0,
      all: (values) => statement.all(...(values as SQLInputValue[])),
      run: (values) => statement.run(...(values as SQLInputValue[])),
      iterate: (values) => statement.iterate(...(values as SQLInputValue[])),
    };
  }
  // A statement holds memory outside the heap until it is collected, which can take long.
  const prepareOnce = memoize(prepare);
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.isTransaction;
    },
    prepare: (text) => (text.length > LONGEST_KEPT_STATEMENT ? prepare(text) : prepareOnce(text)),
  };
}

/** Takes the write lock at the start: upgrading a read lock later fails instead of waiting. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** A write transaction holds the whole file, so the row locks that PostgreSQL needs are left out. */
class NoRowLocksCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }
}

export function sqliteDialect(path: string): Dialect {
  const config = { database: openFile(path) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createQueryCompiler: () => new NoRowLocksCompiler(),
  });
}

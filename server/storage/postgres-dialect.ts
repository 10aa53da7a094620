import { PostgresDialect, PostgresQueryCompiler, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

/** PostgreSQL fails a whole transaction on a NUL, even in text that is only searched for. */
class NoNulCompiler extends PostgresQueryCompiler {
  protected override addParameter(value: unknown): void {
    super.addParameter(typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value);
  }
}

export function postgresDialect(url: string): Dialect {
  const bigintAsNumber = new TypeOverrides();
  bigintAsNumber.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 15_000,
    types: bigintAsNumber,
  });
  // A lost connection fails its query and is replaced. Unheard, these events end the process.
  pool.on('error', (error) => console.error(`Lost a connection to PostgreSQL: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return Object.assign(new PostgresDialect({ pool }), {
    createQueryCompiler: () => new NoNulCompiler(),
  });
}

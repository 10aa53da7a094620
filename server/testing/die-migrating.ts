import { writeSync } from 'node:fs';

import { Kysely } from 'kysely';

import { migrate } from '@/server/storage/migrations';
import { sqlitePathIn } from '@/server/storage/open-database';
import { postgresDialect } from '@/server/storage/postgres-dialect';
import { sqliteDialect } from '@/server/storage/sqlite-dialect';

const { DATA_DIR, DATABASE_URL } = process.env;
let rewritten = 0;

/** Upgrades a database, and is killed once two of its records have been rewritten. */
void migrate(
  new Kysely({
    dialect: DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(sqlitePathIn(DATA_DIR)),
    log({ query }) {
      if (!query.sql.startsWith('update "record"') || ++rewritten < 2) return;
      writeSync(1, 'halfway');
      process.kill(process.pid, 'SIGKILL');
    },
  }),
);

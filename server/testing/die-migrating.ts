import { writeSync } from 'node:fs';

import { Kysely } from 'kysely';

import { readConfig } from '@/server/config';
import { migrate } from '@/server/storage/migrations';
import { sqlitePathIn } from '@/server/storage/open-database';
import { postgresDialect } from '@/server/storage/postgres-dialect';
import { sqliteDialect } from '@/server/storage/sqlite-dialect';

const { dataDir, databaseUrl } = readConfig(process.env);
let rewritten = 0;

/** Upgrades a database, and is killed once two of its records have been rewritten. */
void migrate(
  new Kysely({
    dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqlitePathIn(dataDir)),
    log({ query }) {
      if (!query.sql.startsWith('update "record"') || ++rewritten < 2) return;
      writeSync(1, 'halfway');
      process.kill(process.pid, 'SIGKILL');
    },
  }),
);

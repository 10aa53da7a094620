import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Client } from 'pg';

async function onPostgres(url, statement) {
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * An empty data folder and, when TEST_DATABASE_URL is set, an empty schema in that PostgreSQL.
 * `environment` gives a child process the same storage.
 */
export async function testStorage(postgresUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = mkdtempSync(join(tmpdir(), 'forestry-test-'));
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  let databaseUrl;
  if (postgresUrl) {
    await onPostgres(postgresUrl, `create schema ${schema}`);
    const url = new URL(postgresUrl);
    url.searchParams.set('options', `-csearch_path=${schema}`);
    databaseUrl = url.href;
  }
  return {
    dataDir,
    databaseUrl,
    environment: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? '' },
    async remove() {
      if (postgresUrl) await onPostgres(postgresUrl, `drop schema ${schema} cascade`);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

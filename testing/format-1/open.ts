import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { Client } from 'pg';

import { sqlitePathIn } from '@/server/storage/open-database';
import { testStorage } from '@/server/testing/test-storage';

const read = (name) => readFileSync(join(__dirname, name), 'utf8');

export const SHOWN = JSON.parse(read('shown.json'));

/** Fills an empty device database as the first release left it. */
export async function releasedDevice(file) {
  await file.execAsync(read('device.sql'));
  return file;
}

/** A server's storage as the first release left it: PostgreSQL if the tests run on that. */
export async function releasedServer() {
  const storage = await testStorage();
  if (storage.databaseUrl) {
    const client = new Client(storage.databaseUrl);
    await client.connect();
    await client.query(read('server.sql')).finally(() => client.end());
  } else {
    const database = new DatabaseSync(sqlitePathIn(storage.dataDir));
    database.exec(read('server.sql'));
    database.close();
  }
  return storage;
}

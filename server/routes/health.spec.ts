import { chmodSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';

import { rowOfStands } from '@/domain/testing/fixtures';
import { openDatabase } from '@/server/storage/open-database';
import { newStands } from '@/server/testing/heavy-requests';
import { PASSWORD, startTestServer } from '@/server/testing/test-server';
import { testStorage } from '@/server/testing/test-storage';

let server, log;
async function start(options) {
  log = '';
  const storage = await testStorage('');
  chmodSync(storage.dataDir, 0o755);
  server = await startTestServer(
    { logStream: { write: (line) => (log += line) }, ...options },
    storage,
  );
}
afterEach(() => server.stop());

it('names a full disk in the answer, the log and /health, and gets well by itself', async () => {
  await start();
  const plan = rowOfStands();
  const { api } = await server.addPlanner('a@example.com', [await server.addPlan(plan)]);
  const health = () => fetch(`${server.url}/health`);
  const changes = newStands(plan.id, 100);

  await sql`pragma max_page_count = 1`.execute(server.db);
  const message = "The server's disk is full";
  await expect(api.postChanges(changes)).rejects.toMatchObject({ status: 503, message });
  expect(log).toContain(message);
  expect((await health()).status).toBe(503);

  await sql`pragma max_page_count = 1000000`.execute(server.db);
  expect((await api.postChanges(changes)).every(({ status }) => status === 'ok')).toBe(true);
  server.time.offsetMs = 60_000;
  expect((await health()).status).toBe(200);
});

it('keeps the database from other users, also in a folder or a file that was there', async () => {
  await start();
  const files = readdirSync(server.dataDir).map((name) => join(server.dataDir, name));
  const modes = () => files.map((file) => statSync(file).mode & 0o777);
  expect(modes()).toEqual([0o600, 0o600, 0o600]);

  files.forEach((file) => chmodSync(file, 0o644));
  await (await openDatabase(server.storage)).destroy();
  expect(modes()).toEqual([0o600, 0o600, 0o600]);
});

it('tells the operator once of a proxy that it does not trust', async () => {
  await start({ trustProxy: '192.0.2.1' });
  await server.addPlanner('a@example.com');
  expect(log).toBe('');
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': '198.51.100.7' };
  const body = JSON.stringify({ email: 'a@example.com', password: PASSWORD });
  for (let n = 0; n < 2; n++)
    await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body });
  expect(log.match(/TRUST_PROXY/g)).toHaveLength(1);
  expect(log).not.toContain('198.51');
});

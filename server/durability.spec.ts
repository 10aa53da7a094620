import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { rowOfStands } from '@/domain/testing/fixtures';
import { createApiClient } from '@/services/api/api-client';

import { addAccount } from './accounts/accounts';
import { startSignIn } from './accounts/tokens';
import { seededRandom } from './demo/seeded-random';
import { assignPlan, createPlan } from './plans/plans';
import { openDatabase } from './storage/open-database';
import { bundled } from './testing/processes';

const KILLS = process.env.LONG_RUNS ? 50 : 5;

let child;
afterEach(() => child?.kill('SIGKILL'));

it(`holds every acknowledged change exactly once after ${KILLS} SIGKILLs`, async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'forestry-kill-'));
  const plan = rowOfStands();
  const db = await openDatabase({ dataDir });
  const accountId = await addAccount(db, { email: 'a@example.com', password: 'long enough' });
  await assignPlan(db, await createPlan(db, plan), accountId);
  const tokens = await startSignIn(db, accountId, Date.now());
  await db.destroy();

  const program = bundled('server/serve.ts');

  async function start() {
    const env = {
      ...process.env,
      DATABASE_URL: '',
      DATA_DIR: dataDir,
      PORT: '0',
      HOST: '127.0.0.1',
    };
    child = spawn(process.execPath, [program], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(child, 'exit');
    const [line] = await Promise.race([once(child.stdout, 'data'), exited]);
    const api = createApiClient(String(line).match(/http:\S+/)[0]).signedIn({
      tokens,
      replace() {},
    });
    return { api, exited, kill: () => child.kill('SIGKILL') };
  }

  // Each group adds a note and raises one stand's version, so a loss, a double or a half shows.
  let acknowledged = 0;
  const groupNumbered = (number) => {
    const common = { groupId: `group-${number}`, op: 'upsert' };
    return [
      {
        ...common,
        id: `stand-${number}`,
        entity: 'stand',
        entityId: plan.standIds[0],
        baseVersion: 1,
        after: number ? [`stand-${number - 1}`] : [],
        payload: { stemsPerHa: number },
      },
      {
        ...common,
        id: `note-${number}`,
        entity: 'note',
        entityId: randomUUID(),
        baseVersion: 0,
        payload: { targetType: 'plan', targetId: plan.id, text: `${number}` },
      },
    ];
  };
  let unanswered = groupNumbered(0);
  async function sendNext(api) {
    expect((await api.postChanges(unanswered)).map(({ status }) => status)).toEqual(['ok', 'ok']);
    unanswered = groupNumbered(++acknowledged);
  }

  const random = seededRandom(5);
  for (let kill = 0; kill < KILLS; kill++) {
    const server = await start();
    await sendNext(server.api);
    setTimeout(server.kill, random.between(0, 40));
    const stream = async () => {
      for (;;) await sendNext(server.api);
    };
    await expect(stream()).rejects.toMatchObject({ failure: expect.any(String) });
    await server.exited;
  }

  const server = await start();
  await sendNext(server.api);
  const bundle = await server.api.fetchBundle(plan.id).finally(server.kill);
  await server.exited;
  expect(bundle.notes.map(({ text }) => Number(text)).sort((a, b) => a - b)).toEqual([
    ...Array(acknowledged).keys(),
  ]);
  expect(bundle.stands.find(({ id }) => id === plan.standIds[0]).version).toBe(1 + acknowledged);
  rmSync(dataDir, { recursive: true });
}, 300_000);

import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { upsert } from '@/domain/commands/command';
import { editStand } from '@/domain/commands/edit-stand';
import { deleteTreatment, saveTreatment } from '@/domain/commands/save-treatment';
import { splitStand } from '@/domain/commands/split-stand';
import { HISTORY_PAGE } from '@/domain/schema/history';
import { lastChangeOf } from '@/domain/sync/last-change';
import { at, rowOfStands, square, treatment } from '@/domain/testing/fixtures';
import { unassignPlan } from '@/server/plans/plans';
import { startTestServer } from '@/server/testing/test-server';
import { testDevice } from '@/services/testing/test-device';

const DAY_MS = 24 * 60 * 60 * 1000;

let server, plan, anna, bo;
beforeEach(async () => {
  server = await startTestServer();
  plan = rowOfStands();
  await server.addPlan(plan);
  [anna, bo] = await Promise.all(
    ['anna', 'bo'].map(async (name) => {
      const planner = await server.addPlanner(`${name}@example.com`, [plan.id]);
      return Object.assign(await testDevice({ ...planner, planId: plan.id }), planner);
    }),
  );
});
afterEach(() => server.stop());

async function save(device, ...commands) {
  await device.sync();
  for (const command of commands) expect((await device.run(command)).type).toBe('saved');
  await device.sync();
}
const history = (query) => anna.api.fetchHistory(plan.id, query);
const age = (index, ageYears) => editStand(plan.standIds[index], { ageYears });

it('keeps each action with its author, time and old and new values, newest first', async () => {
  const [standId] = plan.standIds;
  const started = new Date().toISOString();
  await save(anna, editStand(standId, { ageYears: 50, meanHeightM: 14 }));
  await save(bo, saveTreatment({ values: treatment(standId) }));
  const [{ id }] = (await bo.records()).all('treatment');
  await save(anna, deleteTreatment(id));

  const entries = await history();
  expect(entries).toMatchObject([
    {
      by: 'anna@example.com',
      changes: [{ entityId: id, op: 'delete', before: treatment(standId), after: null }],
    },
    {
      by: 'bo@example.com',
      changes: [{ entity: 'treatment', op: 'upsert', before: null, after: treatment(standId) }],
    },
    { by: 'anna@example.com' },
  ]);
  expect(entries[2].changes).toEqual([
    {
      id: expect.any(String),
      entity: 'stand',
      entityId: standId,
      op: 'upsert',
      before: { ageYears: 45, meanHeightM: null, status: 'unvisited' },
      after: { ageYears: 50, meanHeightM: 14, status: 'inProgress' },
      derived: ['status'],
    },
  ]);
  expect(entries.every((entry) => entry.at >= started)).toBe(true);
});

it('keeps a split as one entry, with the old outline, under both stands', async () => {
  await save(anna, age(1, 60), splitStand(plan.standIds[0], [at(40, -10), at(40, 110)]));
  const [split] = await history();
  const [kept, part] = split.changes.filter(({ entity }) => entity === 'stand');
  expect(split.kind).toBe('split');
  expect(kept).toMatchObject({ before: { geometry: square(0, 0) }, after: { areaHa: 0.6 } });
  expect(part).toMatchObject({ before: null, after: { areaHa: 0.4 } });
  for (const { entityId } of [kept, part])
    expect(await history({ standId: entityId })).toEqual([split]);
  expect(await history({ standId: plan.standIds[2] })).toEqual([]);
});

it('keeps nothing of a refusal or a repeat, and applies nothing that it cannot keep', async () => {
  const change = (baseVersion) => ({
    ...upsert('stand', plan.standIds[0], { ageYears: 70 + baseVersion }),
    id: randomUUID(),
    baseVersion,
  });
  const first = change(1);
  for (const each of [first, first, change(1)]) await anna.api.postChanges([each]);
  expect(await history()).toHaveLength(1);

  await sql`drop table stand_history`.execute(server.db);
  await expect(anna.api.postChanges([change(2)])).rejects.toMatchObject({ status: 500 });
  const { stands } = await anna.api.fetchBundle(plan.id);
  expect(stands.find(({ id }) => id === first.entityId).ageYears).toBe(71);
});

it('pages by count and by size, also for one stand', async () => {
  await save(anna, ...[1, 2, 3, 4, 5, 6].map((years) => age(years % 2, years)));
  const ages = (page) => page.map(({ changes }) => changes[0].after.ageYears);
  const first = await history({ limit: 4 });
  expect(ages(first)).toEqual([6, 5, 4, 3]);
  expect(ages(await history({ before: first[3].version }))).toEqual([2, 1]);
  const ofStand = { standId: plan.standIds[1], before: first[1].version, limit: 1 };
  expect(ages(await history(ofStand))).toEqual([3]);
  await expect(history({ limit: 501 })).rejects.toMatchObject({ status: 400 });

  const padding = ' '.repeat(HISTORY_PAGE.bytes * 0.4);
  await sql`update history set json = json || ${padding}`.execute(server.db);
  expect(ages(await history())).toEqual([6, 5]);
});

it("is shown to the plan's planners only", async () => {
  await save(bo, age(0, 50));
  const stranger = await server.addPlanner('stranger@example.com');
  await unassignPlan(server.db, plan.id, bo.userId);
  for (const { api } of [stranger, bo])
    await expect(api.fetchHistory(plan.id)).rejects.toMatchObject({ status: 404 });
  expect((await fetch(`${server.url}/plans/${plan.id}/history`)).status).toBe(401);
});

it('tells a device who changed a stand last, and lets no client name another', async () => {
  const [standId] = plan.standIds;
  const last = async () => lastChangeOf(standId, await anna.view());
  expect(await last()).toBeUndefined();
  await anna.run(age(0, 50));
  expect(await last()).toMatchObject({ by: null });
  await anna.sync();
  expect(await last()).toMatchObject({ by: 'anna@example.com' });

  const forged = { ...treatment(standId), updatedBy: 'anna@example.com' };
  await bo.api.postChanges([{ ...upsert('treatment', randomUUID(), forged), baseVersion: 0 }]);
  await anna.sync();
  await anna.restart();
  expect(await last()).toEqual({ by: 'bo@example.com', at: (await history())[0].at });
});

it("lets a device keep its acknowledged actions for 90 days by the server's clock", async () => {
  const kept = async () =>
    (await anna.replica.readSent(plan.id)).map(({ changes }) => changes[0].payload.ageYears);
  for (const day of [0, 2, 89]) {
    server.time.offsetMs = day * DAY_MS;
    await save(anna, age(0, day));
  }
  expect(await kept()).toEqual([0, 2, 89]);
  server.time.offsetMs = 91 * DAY_MS;
  await save(anna, age(0, 91));
  expect(await kept()).toEqual([2, 89, 91]);
});

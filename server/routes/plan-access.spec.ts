import { randomUUID } from 'node:crypto';

import { rowOfStands, square, treatment } from '@/domain/testing/fixtures';
import { startTestServer } from '@/server/testing/test-server';

let server, mine, theirs, me, owner, ownersBundle;
const treatmentId = randomUUID();
const upsert = (entity, entityId, baseVersion, payload, extra) => ({
  entity,
  entityId,
  op: 'upsert',
  baseVersion,
  payload,
  ...extra,
});

beforeAll(async () => {
  server = await startTestServer();
  [mine, theirs] = [rowOfStands(), rowOfStands()];
  me = await server.addPlanner('me@example.com', [await server.addPlan(mine)]);
  owner = await server.addPlanner('owner@example.com', [await server.addPlan(theirs)]);
  await owner.api.postChanges([
    upsert('stand', theirs.standIds[0], 1, { ageYears: 777 }, { id: 'their-change' }),
  ]);
  await me.api.postChanges([upsert('treatment', treatmentId, 0, treatment(mine.standIds[0]))]);
  ownersBundle = await owner.api.fetchBundle(theirs.id);
});
afterEach(async () => expect(await owner.api.fetchBundle(theirs.id)).toEqual(ownersBundle));
afterAll(() => server.stop());

const note = (targetType, targetId) =>
  upsert('note', randomUUID(), 0, { targetType, targetId, text: 'x' });
const marker = (fields) =>
  upsert('marker', randomUUID(), 0, { type: 'point', lat: 60, lon: 15, ...fields });

it.each([
  ['editing the stand', ({ standId }) => upsert('stand', standId, 2, { ageYears: 1 })],
  [
    'editing it in the name of my plan',
    ({ standId }) => upsert('stand', standId, 2, { planId: mine.id }),
  ],
  [
    'deleting it',
    ({ standId }) => ({ entity: 'stand', entityId: standId, op: 'delete', baseVersion: 2 }),
  ],
  [
    'giving it a treatment',
    ({ standId }) => upsert('treatment', randomUUID(), 0, treatment(standId)),
  ],
  ['giving it a note', ({ standId }) => note('stand', standId)],
  ['giving its plan a note', ({ planId }) => note('plan', planId)],
  ['hanging my marker on it', ({ standId }) => marker({ planId: mine.id, standId })],
  ['moving my treatment to it', ({ standId }) => upsert('treatment', treatmentId, 1, { standId })],
  ['moving my stand to its plan', ({ planId }) => upsert('stand', mine.standIds[1], 1, { planId })],
  [
    'drawing over it',
    ({ planId }) =>
      upsert('stand', randomUUID(), 0, { planId, number: '9', geometry: square(0, 0) }),
  ],
  [
    'building on its change',
    ({ changeId }) => upsert('stand', mine.standIds[1], 1, { ageYears: 1 }, { after: [changeId] }),
  ],
])('%s is refused just as for a record that does not exist', async (_, changeFor) => {
  const answerFor = async (ids) => {
    const [result] = await me.api.postChanges([changeFor(ids)]);
    expect(result.status).toBe('conflict');
    return JSON.stringify(result).replace(/[0-9a-f-]{36}/g, 'ID');
  };
  const foreign = await answerFor({
    planId: theirs.id,
    standId: theirs.standIds[0],
    changeId: 'their-change',
  });
  expect(foreign).toBe(
    await answerFor({ planId: randomUUID(), standId: randomUUID(), changeId: 'no-change' }),
  );
});

it("a reused change id gets nothing of its owner's receipt", async () => {
  const [result] = await me.api.postChanges([
    upsert('stand', theirs.standIds[0], 1, { ageYears: 777 }, { id: 'their-change' }),
  ]);
  expect(result).toMatchObject({ status: 'conflict', serverVersion: 0, serverRecord: null });
});

it('a new record with a foreign id is a record of its own', async () => {
  const [result] = await me.api.postChanges([
    upsert('stand', theirs.standIds[0], 0, {
      planId: mine.id,
      number: '9',
      geometry: square(0, 500),
    }),
  ]);
  expect(result).toMatchObject({ status: 'ok', serverRecord: { planId: mine.id, version: 1 } });
  expect(result.serverRecord.ageYears).toBeUndefined();
});

it('neither list nor bundle shows the plan', async () => {
  expect((await me.api.listPlans()).map(({ id }) => id)).toEqual([mine.id]);
  for (const since of [undefined, 0])
    await expect(me.api.fetchBundle(theirs.id, { since })).rejects.toMatchObject({
      failure: 'notFound',
    });
});

import { randomUUID } from 'node:crypto';

import { NOW, polygon, rowOfStands, square, treatment } from '@/domain/testing/fixtures';
import { startTestServer } from '@/server/testing/test-server';

import { createStandIn } from './stand-in';

const change = (entity, entityId, baseVersion, payload, extra = {}) => ({
  entity,
  entityId,
  op: 'upsert',
  baseVersion,
  payload,
  ...extra,
});
const outcomes = (results) => results.map((result) => result.reason ?? result.status);

const BACKENDS = {
  'the real server': async (plan) => {
    const server = await startTestServer();
    await server.addPlan(plan);
    return { api: (await server.addPlanner('a@example.com', [plan.id])).api, stop: server.stop };
  },
  'the stand-in': async (plan) => ({ api: createStandIn([plan], () => NOW), stop() {} }),
};

describe.each(Object.keys(BACKENDS))('%s', (name) => {
  let plan, api, stop, first, second;
  beforeEach(async () => {
    plan = rowOfStands();
    [first, second] = plan.standIds;
    ({ api, stop } = await BACKENDS[name](plan));
  });
  afterEach(() => stop());
  const stand = async (id) =>
    (await api.fetchBundle(plan.id)).stands.find((each) => each.id === id);

  it('lists the plan and gives its bundle', async () => {
    expect(await api.listPlans()).toMatchObject([{ id: plan.id, standCount: 3, version: 1 }]);
    const bundle = await api.fetchBundle(plan.id);
    expect(bundle.stands.map((each) => each.areaHa)).toEqual([1, 1, 1]);
    expect(bundle.landUseAreas).toHaveLength(3);
    await expect(api.fetchBundle(randomUUID())).rejects.toMatchObject({ failure: 'notFound' });
  });

  it("applies a change with only the spec's five fields, and refuses a stale one", async () => {
    const results = await api.postChanges([
      change('stand', first, 1, { ageYears: 50 }),
      change('stand', first, 1, { meanHeightM: 9 }),
    ]);
    expect(results).toMatchObject([
      { status: 'ok', serverVersion: 2 },
      {
        status: 'conflict',
        reason: 'stale',
        serverVersion: 2,
        serverRecord: { ageYears: 50, status: 'inProgress' },
      },
    ]);
  });

  it('sets version and area itself, clears on null, and keeps unknown fields', async () => {
    const id = randomUUID();
    const payload = {
      planId: plan.id,
      number: '4',
      geometry: square(0, 200, 200),
      areaHa: 99,
      version: 7,
      siteIndex: 't 24',
      soil: 'till',
    };
    const [created, cleared] = await api.postChanges([
      change('stand', id, 0, payload),
      change('stand', first, 1, { ageYears: null }),
    ]);
    expect(created.serverRecord).toMatchObject({
      version: 1,
      areaHa: 4,
      siteIndex: 'T24',
      soil: 'till',
      status: 'unvisited',
    });
    expect(cleared.serverRecord.ageYears).toBeNull();
  });

  it('reads upper-case ids, null for an absent field, and a stand that is sent back whole', async () => {
    const whole = { ...(await stand(first)), planId: plan.id.toUpperCase(), ageYears: 50 };
    const absent = { id: undefined, groupId: null, after: null };
    expect(
      await api.postChanges([change('stand', first.toUpperCase(), 1, whole, absent)]),
    ).toMatchObject([
      { status: 'ok', serverRecord: { id: first, planId: plan.id, status: 'inProgress' } },
    ]);
  });

  it('answers a repeat from its receipt and applies nothing twice', async () => {
    const changes = [
      change('stand', first, 1, { ageYears: 50 }, { id: 'a' }),
      change('stand', second, 9, { ageYears: 1 }, { id: 'b' }),
    ];
    const results = await api.postChanges(changes);
    expect(await api.postChanges(changes)).toEqual(results);
    expect(outcomes(results)).toEqual(['ok', 'stale']);
    expect((await api.listPlans())[0].version).toBe(2);
  });

  it('leaves out the records of applied changes when asked to', async () => {
    const changes = [first, first].map((id) => change('stand', id, 1, { ageYears: 50 }));
    expect(await api.postChanges(changes, { minimal: true })).toMatchObject([
      { status: 'ok', serverVersion: 2, serverRecord: null },
      { reason: 'stale', serverRecord: { ageYears: 50 } },
    ]);
  });

  it('refuses an id that was used for another record', async () => {
    await api.postChanges([change('stand', first, 1, { ageYears: 50 }, { id: 'a' })]);
    expect(
      outcomes(await api.postChanges([change('stand', second, 1, { ageYears: 50 }, { id: 'a' })])),
    ).toEqual(['invalid']);
  });

  it("takes a chained change's base from the receipt, and blocks it after a refusal", async () => {
    const results = await api.postChanges([
      change('stand', first, 1, { ageYears: 50 }, { id: 'a' }),
      change('stand', first, 1, { ageYears: 51 }, { id: 'b', after: ['a'] }),
      change('stand', first, 1, { ageYears: 52 }, { id: 'c', after: ['a'] }),
      change('stand', first, 3, { ageYears: 53 }, { id: 'd', after: ['c'] }),
    ]);
    expect(outcomes(results)).toEqual(['ok', 'ok', 'stale', 'blocked']);
    expect(await stand(first)).toMatchObject({ ageYears: 51, version: 3 });
  });

  it('applies a group whole or not at all, and lets unrelated changes through', async () => {
    const results = await api.postChanges([
      change('stand', first, 1, { ageYears: 50 }, { groupId: 'g' }),
      change('treatment', randomUUID(), 0, treatment(first, { season: 'monsoon' }), {
        groupId: 'g',
      }),
      { entity: 'tree' },
      change('stand', second, 1, { ageYears: 60 }),
    ]);
    expect(outcomes(results)).toEqual(['blocked', 'invalid', 'invalid', 'ok']);
    expect(results[1].message).toMatch(/^season: /);
    expect(await stand(first)).toMatchObject({ ageYears: 45, version: 1 });
  });

  it("derives a stand's status from its children without raising its version", async () => {
    await api.postChanges([change('treatment', randomUUID(), 0, treatment(first))]);
    const delta = await api.fetchBundle(plan.id, { since: 1 });
    expect(delta.stands).toMatchObject([{ id: first, status: 'inProgress', version: 1 }]);
    expect(delta.landUseAreas).toEqual([]);
  });

  it('refuses broken rules and stores nothing', async () => {
    await api.postChanges([
      change('treatment', randomUUID(), 0, treatment(first, { areaSharePct: 60 })),
    ]);
    const bowTie = polygon([
      [0, 200],
      [100, 300],
      [100, 200],
      [0, 300],
    ]);
    const results = await api.postChanges([
      change('treatment', randomUUID(), 0, treatment(first, { category: 'noAction' })),
      change('treatment', randomUUID(), 0, treatment(first, { areaSharePct: 41 })),
      change('treatment', randomUUID(), 0, treatment(randomUUID())),
      change('stand', randomUUID(), 0, { planId: plan.id, number: '4', geometry: square(50, 50) }),
      change('stand', second, 1, { geometry: bowTie }),
      { entity: 'stand', entityId: second, op: 'delete', baseVersion: 1 },
    ]);
    expect(results.map((result) => result.violation.rule)).toEqual([
      'noAction',
      'shareTotal',
      'parentMissing',
      'overlap',
      'outline',
      'childrenRemain',
    ]);
    expect((await api.listPlans())[0].version).toBe(2);
  });

  it('deletes softly, and restores parent and children in one group', async () => {
    const row = plan.records.children('landUseArea', first)[0];
    const both = [
      ['stand', first],
      ['landUseArea', row.id],
    ];
    await api.postChanges(
      both.map(([entity, entityId]) => ({
        entity,
        entityId,
        op: 'delete',
        baseVersion: 1,
        groupId: 'g',
      })),
    );
    expect(await stand(first)).toBeUndefined();
    expect((await api.fetchBundle(plan.id, { since: 1 })).stands).toMatchObject([
      { deleted: true },
    ]);
    await api.postChanges(
      both.map(([entity, id]) => change(entity, id, 2, { deleted: false }, { groupId: 'h' })),
    );
    expect(await stand(first)).toMatchObject({ version: 3, ageYears: 45 });
  });

  it('calls a record that it never had stale, at version 0', async () => {
    expect(
      await api.postChanges([change('stand', randomUUID(), 4, { ageYears: 1 })]),
    ).toMatchObject([{ reason: 'stale', serverVersion: 0, serverRecord: null }]);
  });
});

it.each(['unauthorized', 'network'])('the stand-in can fail one call as %s', async (failure) => {
  const api = createStandIn([rowOfStands()], () => NOW);
  api.failNextCall(failure);
  await expect(api.listPlans()).rejects.toMatchObject({ failure });
  expect(await api.listPlans()).toHaveLength(1);
});

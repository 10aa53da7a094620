import { randomUUID } from 'node:crypto';

import { NOW, rowOfStands, treatment } from '@/domain/testing/fixtures';
import { startTestServer } from '@/server/testing/test-server';

const plan = rowOfStands();
const [thinned, resting, bare] = plan.standIds;
const [smallId, largeId] = [randomUUID(), randomUUID()];

const add = (entity, payload, entityId = randomUUID()) => ({
  entity,
  entityId,
  op: 'upsert',
  baseVersion: 0,
  payload,
});
const addTreatment = (standId, fields, id?) => add('treatment', treatment(standId, fields), id);
const addPlot = (fields) =>
  add('samplePlot', {
    standId: bare,
    lat: 60,
    lon: 15,
    radiusM: 10,
    takenAt: NOW,
    basalAreas: [],
    ...fields,
  });
const OSLO = { planId: plan.id, lon: 10.75, lat: 59.91 };
const pines = (...values) => ({
  basalAreas: values.map((basalAreaM2) => ({ species: 'pine', basalAreaM2 })),
});

let server, api, changeSmall;
beforeAll(async () => {
  server = await startTestServer();
  await server.addPlan(plan);
  ({ api } = await server.addPlanner('a@example.com', [plan.id]));
  const [{ serverVersion }] = await api.postChanges([
    addTreatment(thinned, { areaSharePct: 20 }, smallId),
    addTreatment(thinned, { areaSharePct: 70 }, largeId),
    addTreatment(resting, { category: 'noAction' }),
  ]);
  changeSmall = (payload) => ({
    ...add('treatment', payload, smallId),
    baseVersion: serverVersion,
  });
});
afterAll(() => server.stop());

// prettier-ignore
it.each([
  ['"No action" beside a thinning', () => addTreatment(thinned, { category: 'noAction' }), 'rule', /No action/],
  ['a thinning beside "No action"', () => addTreatment(resting, { areaSharePct: 1 }), 'rule', /No action/],
  ['a second "No action"', () => addTreatment(resting, { category: 'noAction' }), 'rule', /No action/],
  ['a change to "No action"', () => changeSmall({ category: 'noAction' }), 'rule', /No action/],
  ['an added share past 100', () => addTreatment(thinned, { areaSharePct: 11 }), 'rule', /101%/],
  ['a raised share past 100', () => changeSmall({ areaSharePct: 31 }), 'rule', /101%/],
  ['a share of 0', () => addTreatment(bare, { areaSharePct: 0 }), 'invalid', /areaSharePct/],
  ['an unknown category', () => addTreatment(bare, { category: 'burning' }), 'invalid', /category/],
  ['an unknown season', () => addTreatment(bare, { season: 'monsoon' }), 'invalid', /season/],
  ['priority 4', () => addTreatment(bare, { priority: 4 }), 'invalid', /priority/],
  ['a basal area of 80.1', () => addPlot(pines(80.1)), 'invalid', /basalAreaM2.*80/],
  ['a basal area of -1', () => addPlot(pines(-1)), 'invalid', /basalAreaM2/],
  ['two decimals', () => addPlot(pines(1.25)), 'invalid', /decimals/],
  ['a repeated species', () => addPlot(pines(1, 2)), 'invalid', /only once/],
  ['a marker in Oslo', () => add('marker', { ...OSLO, type: 'point' }), 'rule', /Sweden/],
  ['a symbol in Oslo', () => add('planSymbol', { ...OSLO, symbolCode: 'cairn', rotationDeg: 0 }), 'rule', /Sweden/],
  ['a radius of 0', () => addPlot({ radiusM: 0 }), 'invalid', /radiusM/],
])('POST /sync refuses %s with its reason, and stores nothing', async (_, change, reason, message) => {
  const before = await api.fetchBundle(plan.id);
  expect(await api.postChanges([change()])).toMatchObject([
    { status: 'conflict', reason, message: expect.stringMatching(message) },
  ]);
  expect(await api.fetchBundle(plan.id)).toEqual(before);
});

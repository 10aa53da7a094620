import times from 'lodash/times';

import { star } from '@/domain/testing/extreme-shapes';
import { rowOfStands, square } from '@/domain/testing/fixtures';
import { planArea } from '@/server/maps/tile-area';
import { SWEDEN_BOX } from '@/server/maps/overview-limits';
import {
  edits,
  MOST_OF_SWEDEN,
  newStand,
  newStands,
  unknownKeys,
  zeros,
} from '@/server/testing/heavy-requests';
import { startTestServer } from '@/server/testing/test-server';

let server, plan, api;
beforeEach(async () => {
  server = await startTestServer();
  plan = rowOfStands(0);
  ({ api } = await server.addPlanner('a@example.com', [await server.addPlan(plan)]));
});
afterEach(() => server.stop());

const withFields = (fields) => newStand(plan.id, undefined, { payload: fields });

it.each([
  [
    () => [withFields({}), newStand(plan.id, zeros(100_001))],
    'Change 2 holds more than 100000 values',
  ],
  [() => times(21, () => newStand(plan.id, zeros(99_000))), 'more than 2000000 values'],
  [() => [withFields(unknownKeys(10_001))], 'Change 1 holds more than 10000 keys'],
  [() => Array(51).fill(withFields(unknownKeys(9_900))), 'more than 500000 keys'],
])('counts before it parses, and names the limit (%#)', async (changesOf, limit) => {
  await expect(api.postChanges(changesOf())).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining(limit),
  });
});

it('counts nothing inside text', async () => {
  const payload = { targetType: 'plan', targetId: plan.id, text: `\\"${':,[{'.repeat(2400)}\\` };
  const notes = times(220, () => newStand(plan.id, undefined, { entity: 'note', payload }));
  expect((await api.postChanges(notes)).filter(({ status }) => status === 'ok')).toHaveLength(220);
});

it('lets a colleague in while it applies a large request, and keeps order and groups', async () => {
  const colleague = await server.addPlanner('b@example.com', [plan.id]);
  const stands = newStands(plan.id, 1000);
  // The ends of the request form one group, whose last stand lies on its first.
  const changes = [...stands, newStand(plan.id, stands[0].payload.geometry)].map((change, index) =>
    index % 1000 === 0 ? { ...change, groupId: 'ends' } : change,
  );
  const reached = { planId: plan.id, ...(await api.listPlans())[0] };

  let results;
  const counts = new Set();
  const sent = api.postChanges(changes, { reached }).then((answer) => (results = answer));
  while (!results)
    counts.add((await Promise.race([colleague.api.listPlans(), sent]))[0].standCount);

  expect([...counts].some((count) => count > 0 && count < 999)).toBe(true);
  expect(results.map(({ reason }) => reason)).toEqual(['rule', ...Array(999), 'blocked']);
  const [{ version, standCount }] = await api.listPlans();
  expect([standCount, results[0].plan.version]).toEqual([999, version]);
  expect(results.filter((result) => result.plan)).toHaveLength(1);
});

it('finds a stored neighbour that begins far to the west, also late in a request', async () => {
  await api.postChanges([newStand(plan.id, square(-5000, -5000, 5000))]);
  const results = await api.postChanges([
    ...newStands(plan.id, 2),
    newStand(plan.id, square(-50, -50)),
  ]);
  expect(results.map(({ violation }) => violation?.rule)).toEqual([
    undefined,
    undefined,
    'overlap',
  ]);
});

it('tells a large record only a few times in one answer, but every other record too', async () => {
  const [large, small] = [newStand(plan.id, star(10_000)), ...newStands(plan.id, 1)];
  await api.postChanges([large, small]);
  const results = await api.postChanges([
    ...edits(large.entityId, 600, 9),
    ...edits(small.entityId, 1, 9),
  ]);
  expect(
    results.every(({ reason, serverVersion }) => reason === 'stale' && serverVersion === 1),
  ).toBe(true);
  expect([results[0], results[600]].map(({ serverRecord }) => serverRecord.id)).toEqual([
    large.entityId,
    small.entityId,
  ]);
  expect(JSON.stringify(results).length).toBeLessThan(6e6);
});

it('refuses a stand the size of Sweden, and a group with too many corners, but not the rest', async () => {
  const group = times(6, () => newStand(plan.id, star(10_000), { groupId: 'stars' }));
  const results = await api.postChanges([
    newStand(plan.id, MOST_OF_SWEDEN),
    ...newStands(plan.id, 1),
    ...group,
  ]);
  expect(results.slice(0, 3)).toMatchObject([
    { violation: { fault: 'tooWide' }, message: expect.stringContaining('50 km') },
    { status: 'ok' },
    { violation: { fault: 'tooIntricate' }, message: expect.stringContaining('50000 corners') },
  ]);
});

it('gives a coarser map to a plan that holds such a stand already', () => {
  const { cells, maxZoom } = planArea([SWEDEN_BOX]);
  expect(cells.length).toBeLessThanOrEqual(25_000);
  expect(maxZoom).toBe(11);
});

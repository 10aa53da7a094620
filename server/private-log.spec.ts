import { randomUUID } from 'node:crypto';

import { rowOfStands } from '@/domain/testing/fixtures';

import { PASSWORD, startTestServer } from './testing/test-server';

it('keeps every personal value of a whole journey out of the log, failures included', async () => {
  let log = '';
  const server = await startTestServer({ logStream: { write: (line) => (log += line) } });
  const plan = rowOfStands();
  const { api, holder } = await server.addPlanner('private.person@example.com', [
    await server.addPlan(plan),
  ]);
  const create = (entity, payload) => ({
    id: randomUUID(),
    entity,
    entityId: randomUUID(),
    op: 'upsert',
    baseVersion: 0,
    payload,
  });
  const changes = () => [
    create('marker', { planId: plan.id, type: 'hazard', lat: 60.123456, lon: 15.654321 }),
    create('note', { targetType: 'plan', targetId: plan.id, text: 'Eagle nest by the tarn' }),
  ];

  await expect(server.signIn('private.person@example.com', 'mistyped secret')).rejects.toThrow();
  await api.listPlans();
  await api.fetchBundle(plan.id);
  await api.postChanges(changes());
  await fetch(`${server.url}/auth/login?email=private.person@example.com`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"password":"mistyped secret',
  });
  const failure = jest.spyOn(server.db, 'transaction').mockImplementation(() => {
    throw new Error('The database refused "Eagle nest by the tarn"\n at 60.123456');
  });
  await expect(api.postChanges(changes())).rejects.toMatchObject({ failure: 'server' });
  failure.mockRestore();
  await server.stop();

  expect(log).toContain('"url":"/sync"');
  const { accessToken, refreshToken, userId } = holder.tokens;
  for (const value of [
    'private.person',
    PASSWORD,
    'mistyped',
    accessToken,
    refreshToken,
    userId,
    '127.0.0.1',
    '60.1234',
    '15.6543',
    'Eagle',
  ]) {
    expect(log).not.toContain(value);
  }
});

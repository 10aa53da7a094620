import { randomUUID } from 'node:crypto';

import { rowOfStands } from '@/domain/testing/fixtures';
import { findPlans } from '@/server/plans/plans';
import { startTestServer } from '@/server/testing/test-server';

let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.stop());

it.each(['a\0b', 'a\uD83Cb', 'a\\"b'])(
  'keeps the text %j, in a note and as an id',
  async (text) => {
    const plan = rowOfStands();
    await server.addPlan(plan);
    const { api } = await server.addPlanner('a@example.com', [plan.id]);
    const note = (id, targetId) => ({
      id,
      entity: 'note',
      entityId: randomUUID(),
      op: 'upsert',
      baseVersion: 0,
      payload: { targetType: 'stand', targetId, text },
    });
    const changes = [note(text, plan.standIds[0]), note('other', text)];
    const results = await api.postChanges(changes);
    expect(results.map((result) => result.reason ?? result.status)).toEqual(['ok', 'invalid']);
    expect(await api.postChanges(changes)).toEqual(results);
    expect((await api.fetchBundle(plan.id)).notes).toMatchObject([{ text }]);
  },
);

it('never shows a plan whose records were not all stored', async () => {
  const plan = rowOfStands(300);
  const broken = { entity: 'stand', record: { id: randomUUID(), geometry: {} } };
  await expect(server.addPlan({ ...plan, entries: [...plan.entries, broken] })).rejects.toThrow();
  expect(await findPlans(server.db, {})).toEqual([]);
});

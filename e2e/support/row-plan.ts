import { randomUUID } from 'node:crypto';

import { at, rowOfStands } from '@/domain/testing/fixtures';

import { expect } from './fixtures';

/** Opens a plan of three bare one-hectare stands, which a colleague edits through the API. */
export async function openRowPlan(server, planner, seed = (_standIds) => []) {
  const plan = rowOfStands();
  await server.addPlan(plan);
  await server.addPlanner('planner@example.com', [plan.id]);
  const { api } = await server.addPlanner('colleague@example.com', [plan.id]);

  async function post(changes) {
    const defaults = () => ({ entityId: randomUUID(), op: 'upsert', baseVersion: 0 });
    const results = await api.postChanges(changes.map((each) => ({ ...defaults(), ...each })));
    expect(results.map((result) => result.status)).toEqual(changes.map(() => 'ok'));
  }

  const seeded = seed(plan.standIds);
  if (seeded.length > 0) await post(seeded);
  await planner.start(plan.name, 'planner@example.com');

  const bundle = () => api.fetchBundle(plan.id);
  return {
    standIds: plan.standIds,
    post,
    bundle,
    tapFirstStand: () => planner.tapMap(at(50, 50)),
    /** Polls the server's live records of one kind. */
    expectOnServer: (key) =>
      expect.poll(async () => (await bundle())[key].filter((record) => !record.deleted)),
  };
}

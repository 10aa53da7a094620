import { at, rowOfStands } from '@/domain/testing/fixtures';
import { unassignPlan } from '@/server/plans/plans';
import { testDevice } from '@/services/testing/test-device';

import { expect, test as base } from './fixtures';

/** Tests on three one-hectare squares in a row, where places are given in metres. */
export const test = base.extend({
  async squares({ server }, provide) {
    const plan = rowOfStands(3);
    await server.addPlan(plan);
    const { api, userId } = await server.addPlanner('squares@example.com', [plan.id]);
    const bundle = () => api.fetchBundle(plan.id);
    const stands = async () => (await bundle()).stands.filter((stand) => !stand.deleted);
    let colleague;

    await provide({
      plan,
      bundle,
      unassign: () => unassignPlan(server.db, plan.id, userId),
      openOn: (planner) => planner.start(plan.name, 'squares@example.com'),
      /** A colleague's edit, straight to the server. */
      async change(entity, { id, version }, payload) {
        await api.postChanges([
          { entity, entityId: id, op: 'upsert', payload, baseVersion: version },
        ]);
      },
      /** A colleague's command, from a device of their own. */
      async run(command) {
        colleague ??= await server
          .addPlanner('colleague@example.com', [plan.id])
          .then((added) => testDevice({ ...added, planId: plan.id }));
        await colleague.sync();
        expect(await colleague.run(command)).toMatchObject({ type: 'saved' });
        await colleague.sync();
      },
      /** By stand number, to within what a finger can hit. */
      expectHectares: (hectares) =>
        expect
          .poll(async () => Object.fromEntries((await stands()).map((s) => [s.number, s.areaHa])))
          .toEqual(
            Object.fromEntries(
              Object.entries(hectares).map(([number, area]) => [number, expect.closeTo(area, 1)]),
            ),
          ),
    });
  },
});

export async function tapAt(planner, ...places) {
  for (const [x, y] of places) await planner.tapMap(at(x, y));
}

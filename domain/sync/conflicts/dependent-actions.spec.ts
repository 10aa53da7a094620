import { propose, upsert } from '@/domain/commands/command';
import { NOW, rowOfStands } from '@/domain/testing/fixtures';
import { createStandIn } from '@/services/api/stand-in';
import { testDevice } from '@/services/testing/test-device';

import { dependentActions } from './cards';

it.each([
  ['asks before "Use server" drops a plot that was saved with its stand', true],
  ['does not ask about the disputed edit alone', false],
])('%s', async (_, withPlot) => {
  const plan = rowOfStands();
  const [standId] = plan.standIds;
  const api = createStandIn([plan], () => NOW);
  const device = await testDevice({ api, planId: plan.id });
  const plot = { standId, lat: 60, lon: 15, radiusM: 10, takenAt: NOW, basalAreas: [] };
  await device.run((_records, { newId }) =>
    propose('edit', [
      upsert('stand', standId, { basalAreaM2: 20 }),
      ...(withPlot ? [upsert('samplePlot', newId(), plot)] : []),
    ]),
  );
  await api.postChanges([
    { entity: 'stand', entityId: standId, op: 'upsert', baseVersion: 1, payload: { ageYears: 70 } },
  ]);
  await device.sync();

  const actions = device.replica.queue;
  expect(actions).toMatchObject([{ state: 'conflict' }]);
  expect(dependentActions({ actions })).toEqual(withPlot ? actions : []);
});

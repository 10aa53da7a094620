import { propose, upsert } from '@/domain/commands/command';
import { addMarker } from '@/domain/commands/edit-point';
import { editStand, setStandStatus } from '@/domain/commands/edit-stand';
import { movePoint } from '@/domain/commands/move-point';
import { deleteTreatment, saveTreatment } from '@/domain/commands/save-treatment';
import { undo } from '@/domain/commands/undo';
import { at, NOW, rowOfStands, treatment } from '@/domain/testing/fixtures';
import { createStandIn } from '@/services/api/stand-in';
import { testDevice } from '@/services/testing/test-device';

let api, device, planId, standId;
beforeEach(async () => {
  const plan = rowOfStands();
  [planId, standId] = [plan.id, plan.standIds[0]];
  api = createStandIn([plan], () => NOW);
  device = await testDevice({ api, planId });
});
const shown = async () => (await device.records()).get('stand', standId);
const onServer = async () =>
  (await api.fetchBundle(planId)).stands.find(({ id }) => id === standId);
const addThinning = (_, { newId }) =>
  propose('edit', [upsert('treatment', newId(), treatment(standId))]);

it('keeps edits across a restart and sends them in order', async () => {
  await device.run(editStand(standId, { ageYears: 50 }));
  await device.run(setStandStatus(standId, 'done'));
  await device.restart();
  expect(await shown()).toMatchObject({ ageYears: 50, status: 'done' });
  await device.sync();
  expect(device.replica.queue).toEqual([]);
  expect(await shown()).toEqual(await onServer());
  expect(await onServer()).toMatchObject({ ageYears: 50, status: 'done', version: 3 });
});

it.each([
  ['unvisited', 'inProgress'],
  ['done', 'inProgress'],
  ['needsReview', 'needsReview'],
])('an edit takes a stand that is %s to %s on both sides', async (from, to) => {
  await device.run(setStandStatus(standId, from));
  await device.run(addThinning);
  expect((await shown()).status).toBe(to);
  await device.sync();
  expect([(await shown()).status, (await onServer()).status]).toEqual([to, to]);
});

it('queues nothing for an unchanged value, a bad value or a broken rule', async () => {
  await device.run(addThinning);
  expect(await device.run(editStand(standId, { ageYears: 45 }))).toEqual({ type: 'unchanged' });
  expect(await device.run(editStand(standId, { ageYears: -1 }))).toMatchObject({ type: 'invalid' });
  expect(await device.run(addThinning)).toMatchObject({
    violation: { rule: 'shareTotal', totalPct: 200 },
  });
  expect(device.replica.queue).toHaveLength(1);
});

it("lets a form's save follow this device's own later edits", async () => {
  const seen = (await device.view()).seen([standId]);
  await device.run(setStandStatus(standId, 'needsReview'));
  await device.sync();
  await device.run(editStand(standId, { ageYears: 50 }), { seen });
  await device.sync();
  expect(await onServer()).toMatchObject({ ageYears: 50, status: 'needsReview' });
});

it("conflicts when a colleague's edit arrived while the form was open, even behind an own edit", async () => {
  const seen = (await device.view()).seen([standId]);
  await api.postChanges([
    { entity: 'stand', entityId: standId, op: 'upsert', baseVersion: 1, payload: { ageYears: 70 } },
  ]);
  await device.sync();
  await device.run(setStandStatus(standId, 'needsReview'));
  await device.run(editStand(standId, { ageYears: 50 }), { seen });
  await device.sync();
  expect(device.replica.queue.map((action) => action.state)).toEqual(['conflict']);
  expect([(await shown()).ageYears, (await onServer()).ageYears]).toEqual([50, 70]);
});

it('undoes an action that has already synced, status included', async () => {
  const { action } = await device.run(addThinning);
  await device.sync();
  await device.run(undo(action));
  await device.sync();
  expect((await api.fetchBundle(planId)).treatments).toEqual([]);
  expect((await onServer()).status).toBe('unvisited');
});

it.each([false, true])('refuses a change to what I have removed (synced: %s)', async (isSynced) => {
  const { entityId: id } = (await device.run(addThinning)).action.changes[0];
  await device.run(deleteTreatment(id));
  if (isSynced) await device.sync();
  const outcome = await device.run(saveTreatment({ id, values: { comment: 'From a draft' } }));
  expect(outcome).toEqual({ type: 'removed' });
});

it('neither places a marker outside Sweden nor moves one there', async () => {
  const refused = { violation: { rule: 'outsideSweden' } };
  expect(await device.run(addMarker([10.75, 59.91], { type: 'point' }))).toMatchObject(refused);
  const { action } = await device.run(addMarker(at(50, 50), { type: 'point' }));
  const move = movePoint('marker', action.changes[0].entityId, [10.75, 59.91]);
  expect(await device.run(move)).toMatchObject(refused);
});

import { editStand } from '@/domain/commands/edit-stand';
import { environment, NOW, rowOfStands } from '@/domain/testing/fixtures';
import { ApiError } from '@/services/api/api-error';
import { createStandIn } from '@/services/api/stand-in';
import { setPlanWanted } from '@/services/replica/held-plans';
import { apiOver } from '@/services/testing/simulation/network';
import { testDevice } from '@/services/testing/test-device';

import { SyncRunner } from './sync-runner';

let plan, other, standIn, api, device, first;
beforeEach(async () => {
  [plan, other] = [rowOfStands(), rowOfStands()];
  [first] = plan.standIds;
  standIn = createStandIn([plan, other], () => NOW);
  api = { ...standIn, postChanges: jest.fn(standIn.postChanges) };
  device = await testDevice({ api, planId: plan.id });
});
afterEach(() => jest.useRealTimers());

const states = () => device.replica.queue.map((action) => action.state);
const failOn = (id, failure) =>
  api.postChanges.mockImplementation((changes) =>
    changes.some(({ entityId }) => entityId === id)
      ? Promise.reject(new ApiError(failure))
      : standIn.postChanges(changes),
  );

it('drains 1,000 edits in a few requests and under 300 kB', async () => {
  for (let edit = 0; edit < 1000; edit++) await device.run(editStand(first, { ageYears: edit }));
  await device.sync();
  const bodies = api.postChanges.mock.calls.map(([changes]) => JSON.stringify(changes));
  expect(states()).toEqual([]);
  expect(bodies.length).toBeLessThanOrEqual(5);
  expect(bodies.join('').length).toBeLessThan(300_000);
});

it('does not send what builds on a refused change', async () => {
  await standIn.postChanges([
    { entity: 'stand', entityId: first, op: 'upsert', baseVersion: 1, payload: { ageYears: 70 } },
  ]);
  for (let edit = 0; edit < 300; edit++) await device.run(editStand(first, { ageYears: edit }));
  await device.sync();
  expect(states()).toEqual(Array(300).fill('conflict'));
  expect(api.postChanges).toHaveBeenCalledTimes(1);
});

it('fails the one action that the server will not take, and sends the rest', async () => {
  for (const id of plan.standIds) await device.run(editStand(id, { ageYears: 50 }));
  failOn(plan.standIds[1], 'rejected');
  await device.sync();
  expect(device.replica.queue).toMatchObject([
    { state: 'failed', changes: [{ entityId: plan.standIds[1] }] },
  ]);
});

describe('with an answer of 500', () => {
  let runner;
  const failWhen = (isFailing, status = 500) =>
    api.postChanges.mockImplementation((changes) =>
      isFailing(changes)
        ? Promise.reject(new ApiError('server', 'It broke', status))
        : standIn.postChanges(changes),
    );
  beforeEach(async () => {
    for (const id of plan.standIds) await device.run(editStand(id, { ageYears: 50 }));
    runner = new SyncRunner({ replica: device.replica, api, ...environment, onStatus() {} });
  });
  afterEach(() => runner.stop());

  it('fails the action that always gets it in the third round, and sends the rest', async () => {
    failWhen((changes) => changes.some(({ entityId }) => entityId === plan.standIds[1]));
    await runner.syncNow();
    await runner.syncNow();
    expect(states()).toEqual(['pending', 'pending']);
    await runner.syncNow();
    expect(device.replica.queue).toMatchObject([
      {
        state: 'failed',
        changes: [{ entityId: plan.standIds[1], refusal: { message: 'It broke' } }],
      },
    ]);
  });

  it.each([
    ['for every request', () => true, 500],
    ['as 503, for a full disk', (changes) => changes.length > 0, 503],
  ])('blames no action when it comes %s', async (_, isFailing, status) => {
    failWhen(isFailing, status);
    for (let round = 0; round < 10; round++) await runner.syncNow();
    expect(states()).toEqual(['pending', 'pending', 'pending']);
  });
});

it('sends held work again only once while the server lists a plan that it forbids', async () => {
  await device.run(editStand(first, { ageYears: 50 }));
  const refusal = { status: 'conflict', reason: 'forbidden', serverVersion: 0, serverRecord: null };
  api.postChanges.mockImplementation(async (changes) =>
    changes.map(({ id }) => ({ id, ...refusal })),
  );
  await device.sync();
  expect([states(), api.postChanges.mock.calls.length]).toEqual([['failed'], 2]);
});

it('syncs other plans while one keeps failing', async () => {
  await setPlanWanted(device.replica, other.id, true);
  await device.sync();
  for (const { id: planId, standIds } of [plan, other])
    await device.run(editStand(standIds[0], { ageYears: 50 }), { planId });
  const [failing] = device.replica.plans.map((local) => (local.plan.id === plan.id ? plan : other));
  failOn(failing.standIds[0], 'server');
  await device.sync();
  expect(device.replica.queue).toMatchObject([{ planId: failing.id, state: 'pending' }]);
  expect(device.status.problem.failure).toBe('server');
});

it("fetches a colleague's edit by itself, but only while in front", async () => {
  jest.useFakeTimers();
  let inFront = true;
  const runner = new SyncRunner({
    replica: device.replica,
    api,
    ...environment,
    isInFront: () => inFront,
    onStatus() {},
  });
  await runner.syncNow();
  for (const [baseVersion, ageYears] of [
    [1, 70],
    [2, 80],
  ]) {
    await standIn.postChanges([
      { entity: 'stand', entityId: first, op: 'upsert', baseVersion, payload: { ageYears } },
    ]);
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await device.records()).get('stand', first).ageYears).toBe(70);
    inFront = false;
  }
});

it('lets a slow download go on, and cuts it 30 s after it stalls', async () => {
  jest.useFakeTimers({ now: 0 });
  const trickle = ({ signal, onDownloadProgress }) =>
    new Promise((_, reject) => {
      for (const second of [20, 40, 60])
        setTimeout(() => onDownloadProgress({ loaded: second }), second * 1000);
      signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  const ended = apiOver(trickle, { accessToken: 'token' })
    .fetchBundle(plan.id)
    .catch(({ failure }) => [failure, Date.now()]);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await ended).toEqual(['timeout', 90_000]);
});

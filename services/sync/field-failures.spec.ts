import { deleteStand } from '@/domain/commands/delete-stand';
import { drawStand } from '@/domain/commands/draw-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { environment, plotAt, square } from '@/domain/testing/fixtures';
import { ApiError } from '@/services/api/api-error';
import { setPlanWanted } from '@/services/replica/held-plans';
import { FAULTS } from '@/services/testing/simulation/network';
import { createdBy, twoPlanners } from '@/services/testing/two-planners';

import { SyncRunner } from './sync-runner';

// What users of other field apps have met from links, disks and kills, one test each.
let plan, server, me, colleague, bundle, stand, first, second;
beforeEach(async () => {
  ({ plan, server, me, colleague, bundle, stand } = await twoPlanners());
  [first, second] = plan.standIds;
});
afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

const states = () => me.replica.queue.map((action) => action.state);
const age = (id, ageYears) => editStand(id, { ageYears });
const onSync = (fault) => (deliver, request) =>
  request.url === '/sync' ? fault(deliver, request) : deliver();

it('drop the reply to a new stand and its plot, and send the batch three times: one of each', async () => {
  const id = createdBy(await me.run(drawStand(square(0, 200))));
  await me.run(savePlot({ values: plotAt(id, 50, 250) }));
  me.useLink(FAULTS.lostReply);
  await me.sync();
  await me.sync();
  expect(states()).toEqual(['pending', 'pending']);
  me.useLink(undefined);
  await me.sync();
  expect(states()).toEqual([]);
  expect((await bundle()).stands).toHaveLength(4);
  expect((await bundle()).samplePlots).toMatchObject([{ standId: id, version: 1 }]);
});

it('kill the app at each statement of a save, and while sending: whole or absent, and it drains', async () => {
  for (let statement = 0; states().length === 0; statement++) {
    me.file.failAfter(statement, 'killed');
    await me.run(drawStand(square(0, 200)), { draftKey: 'draft' }).catch(() => undefined);
    me.file.failAfter(Infinity);
    await me.restart();
    const records = await me.records();
    expect([records.all('stand').length, records.all('landUseArea').length]).toEqual(
      Array(2).fill(3 + states().length),
    );
  }
  for (let statement = 0; states().length > 0; statement++) {
    me.file.failAfter(statement, 'killed');
    await me.sync();
    await me.restart().catch(() => undefined);
    me.file.failAfter(Infinity);
    expect(states()).not.toContain('conflict');
  }
  expect((await bundle()).stands.map(({ version }) => version)).toEqual([1, 1, 1, 1]);
});

it('kill the server before its commit: no ok, and the retry applies it', async () => {
  me.useLink(FAULTS.serverDies);
  await me.runAndSync(age(first, 50));
  expect([states(), (await stand(first)).ageYears]).toEqual([['pending'], 45]);
  me.useLink(undefined);
  await me.sync();
  expect(await stand(first)).toMatchObject({ ageYears: 50, version: 2 });
});

it.each([
  ['500', FAULTS.status500, 'server'],
  ['HTML with 200', FAULTS.htmlWith200, 'badAnswer'],
  ["a captive portal's 401", FAULTS.portalWith401, 'badAnswer'],
  ['cut-off JSON', FAULTS.cutOffJson, 'badAnswer'],
  ['too few results', async () => ({ status: 200, data: '[]' }), 'badAnswer'],
])('answer %s: nothing leaves the queue', async (_, fault, failure) => {
  me.useLink(fault);
  await me.runAndSync(age(first, 50));
  expect([states(), me.status.problem.failure]).toEqual([['pending'], failure]);
});

it('the server refuses a plot, then refresh: it is still shown, marked failed', async () => {
  me.useLink(
    onSync((deliver, request) => {
      request.data = request.data.replace('"radiusM":10', '"radiusM":0');
      return deliver();
    }),
  );
  await me.runAndSync(savePlot({ values: plotAt(first) }));
  await colleague.runAndSync(age(first, 70));
  await me.sync();
  expect((await me.records()).all('samplePlot')).toHaveLength(1);
  expect(await me.cards()).toMatchObject([{ kind: 'failed', cause: { reason: 'invalid' } }]);
});

describe.each([
  ['the disk fills', (deliver) => (me.file.failAfter(2, 'disk is full'), deliver())],
  ['the link drops', FAULTS.cutOffJson],
])('%s during a download', (_, fault) => {
  beforeEach(() =>
    me.useLink((deliver, { url }) => (url.endsWith('bundle') ? fault(deliver) : deliver())),
  );

  it('the old plan is whole', async () => {
    await colleague.runAndSync(age(first, 70), deleteStand(second));
    await me.sync();
    await me.restart();
    expect((await me.records()).all('stand').map(({ ageYears }) => ageYears)).toEqual([45, 45, 45]);
  });

  it('nothing partial shows as ready', async () => {
    for (const wanted of [false, true]) await setPlanWanted(me.replica, plan.id, wanted);
    await me.sync();
    await me.restart();
    expect([me.replica.plan(plan.id).cursor, (await me.records()).all('stand')]).toEqual([
      null,
      [],
    ]);
  });
});

it('start offline, edit, reconnect, touch nothing: retries after 5 s, 30 s and 2 min drain the queue', async () => {
  jest.useFakeTimers({ now: 0 });
  const triedAt = [];
  me.useLink(() => FAULTS.lostRequest(triedAt.push(Date.now() / 1000)));
  await me.run(age(first, 50));
  const runner = new SyncRunner({
    replica: me.replica,
    api: me.api,
    ...environment,
    onStatus() {},
  });
  await runner.syncNow();
  await jest.advanceTimersByTimeAsync(280_000);
  expect(triedAt).toEqual([0, 5, 35, 155, 275]);
  me.useLink(undefined);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(states()).toEqual([]);
});

it('edit height while an age edit is in flight: both arrive, no conflict', async () => {
  me.useLink(async (deliver) => {
    me.useLink(undefined);
    const reply = await deliver();
    await me.run(editStand(first, { meanHeightM: 12 }));
    return reply;
  });
  await me.runAndSync(age(first, 50));
  expect(states()).toEqual([]);
  expect(await stand(first)).toMatchObject({ ageYears: 50, meanHeightM: 12 });
});

it('a week\'s queue on a 20 kbit/s link that drops: it drains, and is "Synced" only at the end', async () => {
  for (let edit = 0; edit < 600; edit++) await me.run(age(plan.standIds[edit % 3], edit));
  jest.useFakeTimers();
  const [bytesPerMs, upForMs] = [2.5, 5_000];
  async function postChanges(changes) {
    const takesMs = JSON.stringify(changes).length / bytesPerMs;
    await new Promise((resolve) => setTimeout(resolve, Math.min(takesMs, upForMs)));
    if (takesMs > upForMs) throw new ApiError('network');
    return me.api.postChanges(changes);
  }
  const leftWhenSynced = [];
  const onStatus = ({ finishedAt }) => finishedAt && leftWhenSynced.push(states().length);
  void new SyncRunner({
    replica: me.replica,
    api: { ...me.api, postChanges },
    ...environment,
    onStatus,
  }).syncNow();
  await jest.advanceTimersByTimeAsync(30 * 60_000);
  expect(leftWhenSynced).toEqual([0]);
  expect(await stand(first)).toMatchObject({ ageYears: 597, version: 201 });
});

it('drop the refresh reply, and retry days later: still signed in', async () => {
  const day = 24 * 3600 * 1000;
  server.time.ms += day;
  me.useLink((deliver, { url }) =>
    url === '/auth/refresh' ? FAULTS.lostReply(deliver) : deliver(),
  );
  await me.runAndSync(age(first, 50));
  expect(me.status.problem.failure).toBe('network');
  server.time.ms += 5 * day;
  me.useLink(undefined);
  await me.sync();
  expect([me.status.problem, states()]).toEqual([null, []]);
});
